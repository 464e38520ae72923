import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { destination, pino, type Logger } from 'pino';
import type { Config } from './config';

const LONGEST_MESSAGE = 300;
const DEEPEST_CAUSE = 3;
/** Past this, lines are dropped: a log reader that has stalled must not fill the memory. */
const MAX_UNWRITTEN_BYTES = 16 * 1024 * 1024;

/** Quoted text, and any word that could be an address, a path, a number or a token. */
const MAYBE_PERSONAL = /["'`].*["'`]|["'`].*|\S*(?:[@/=]|\d\d|\d\.\d|[\w-]{24})\S*/gs;

/** Libraries quote the values that they fail on, so a message keeps only its plain words. */
export const withoutValues = (message: unknown): string =>
  String(message).slice(0, LONGEST_MESSAGE).replace(MAYBE_PERSONAL, '…');

/** Names what is kept, because errors carry URLs, rows and whole requests in fields of their own. */
export function describeError(error: unknown, depth = 0): object {
  if (error instanceof DrizzleQueryError) return describeError(error.cause, depth);
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack = '', cause } = error;
  const { code, table, column, constraint } = error as Error & Record<string, unknown>;
  return {
    type: name,
    message: withoutValues(message),
    ...{ code, table, column, constraint },
    stack: stack.replace(message, '').match(/(?<=^ {4}at ).*/gm),
    cause: cause && depth < DEEPEST_CAUSE ? describeError(cause, depth + 1) : undefined,
  };
}

export function createLog({ logLevel, production }: Config): Logger {
  const serializers = {
    err: describeError,
    msg: withoutValues,
    req: ({ method }: { method?: string }) => ({ method }),
  };
  const output = destination({ sync: !production, maxLength: MAX_UNWRITTEN_BYTES });
  return pino({ level: logLevel, serializers }, output);
}

/** One line for each request. It has the route's pattern: a URL can hold coordinates and secrets. */
export function logRequests(http: FastifyInstance): void {
  http.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, next) => {
    const ms = Math.round(elapsedTime * 10) / 10;
    log.info({ method, route: routeOptions.url ?? null, status: statusCode, ms }, 'request');
    next();
  });
}
