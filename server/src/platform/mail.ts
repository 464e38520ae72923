import { createTransport } from 'nodemailer';
import type { Config } from './config';

export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<void>;

const SMTP_TIMEOUT_MS = 8000;

/** Undefined where no SMTP server is set, which only local mode allows. */
export function mailSender({ smtpUrl, mailFrom }: Config): SendMail | undefined {
  if (!smtpUrl) return undefined;
  // Given a URL, nodemailer takes its options from that URL alone.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return async (mail) => void (await transport.sendMail({ from: mailFrom, ...mail }));
}
