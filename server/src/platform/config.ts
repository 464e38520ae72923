import { resolve } from 'node:path';
import { z } from 'zod';
import { emailAddress } from '@squash/core/accounts/api';

const urlWith = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();

const PORT_RULE = 'must be a whole number from 0 to 65535';

const PROXY_RULE =
  'must list your proxies, as addresses, ranges such as 10.0.0.0/8, loopback or uniquelocal';
const proxyAddress = z
  .union(
    [z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    PROXY_RULE,
  )
  // Trusting everyone would let any caller choose the address that it is limited by.
  .refine((range) => !range.endsWith('/0'), PROXY_RULE);

const commaSeparated = z
  .string()
  .default('')
  .transform((list) =>
    list
      .split(',')
      .map((entry) => entry.trim())
      .filter((entry) => entry !== ''),
  );

const settings = z.object({
  NODE_ENV: z
    .enum(['development', 'test', 'production'], 'must be development, test or production')
    .default('development'),
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65_535, PORT_RULE)
    .default(4000),
  HOST: z
    .string()
    .regex(/^[\w.:-]+$/, 'must be a host name or an IP address')
    .optional(),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: urlWith(/^postgres(ql)?$/, 'postgres://user@host/database'),
  SEED: z.enum(['demo', 'none'], 'must be demo or none').optional(),
  ADMIN_EMAILS: commaSeparated.pipe(z.array(emailAddress)),
  SMTP_URL: urlWith(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  PUBLIC_URL: urlWith(/^https?$/, 'https://squash.example'),
  TRUST_PROXY: commaSeparated.pipe(z.array(proxyAddress)),
  RATE_LIMIT: z.enum(['on', 'off'], 'must be on or off').default('on'),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .optional(),
});

export type Environment = Record<string, string | undefined>;

export interface Config {
  production: boolean;
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  seedDemo: boolean;
  adminEmails: string[];
  smtpUrl: string | undefined;
  mailFrom: string;
  /** Without a trailing slash. */
  publicUrl: string | undefined;
  /** Only these may say, in X-Forwarded headers, whom they call for. */
  trustedProxies: string[];
  rateLimit: boolean;
  logLevel: string;
  /** For settings that only one area knows; read them with `readSettings`. */
  environment: Environment;
}

/** A fault that the operator can fix, shown without a stack trace. */
export class StartupError extends Error {}

/** Validates settings, naming each bad one. A blank setting counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new StartupError(faults.join('\n'));
}

export function readConfig(environment: Environment): Config {
  const read = readSettings(settings, environment);
  const production = read.NODE_ENV === 'production';
  if (production && !(read.SMTP_URL && read.MAIL_FROM)) {
    throw new StartupError('SMTP_URL and MAIL_FROM: production needs both, to send sign-in codes');
  }
  if (production && read.SEED === 'demo') {
    throw new StartupError('SEED: production takes no demo records');
  }
  return {
    production,
    port: read.PORT,
    host: read.HOST ?? (production ? '0.0.0.0' : '127.0.0.1'),
    dataDir: resolve(read.DATA_DIR),
    databaseUrl: read.DATABASE_URL,
    seedDemo: !production && read.SEED !== 'none',
    adminEmails: read.ADMIN_EMAILS,
    smtpUrl: read.SMTP_URL,
    mailFrom: read.MAIL_FROM ?? 'Squash Social <no-reply@localhost>',
    publicUrl: read.PUBLIC_URL?.replace(/\/+$/, ''),
    trustedProxies: read.TRUST_PROXY,
    rateLimit: read.RATE_LIMIT === 'on',
    logLevel: read.LOG_LEVEL ?? (production ? 'info' : 'warn'),
    environment,
  };
}
