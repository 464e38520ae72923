import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import type { Environment } from '../platform/config';

export interface Mailbox {
  /** Production mode, with its mail sent here. */
  settings: Environment;
  lastCodeFor(email: string): string;
  close(): void;
}

/** A real SMTP server on loopback. It refuses addresses that start with "bounce". */
export async function openMailbox(): Promise<Mailbox> {
  const inbox = new Map<string | undefined, string>();
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('bounce') ? new Error(`No such user: ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      inbox.set(envelope.rcptTo[0]?.address, await text(stream));
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  return {
    settings: {
      NODE_ENV: 'production',
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'squash@test.example',
    },
    lastCodeFor: (email) => /Your code is (\d{6})/.exec(inbox.get(email) ?? '')?.[1] ?? '',
    close: () => smtp.close(),
  };
}
