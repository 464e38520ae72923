import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { perServer, type Context } from './context';

/** After a read that served a crowd, the rest of that crowd gathers for this long. */
const GATHERING_MS = 100;
/** Any other wording of the header is left to the compression plug-in. */
const PLAINLY_TAKES_GZIP = /(^|,) *gzip *(,|$)/;

interface Round {
  readers: number;
  result: Promise<unknown>;
}

const roundsOf = perServer(() => ({
  gathering: new Map<string, Round>(),
  latestOver: new Map<string, Promise<void>>(),
}));

/**
 * Lets callers who ask for the same thing at once share one read. Nobody joins a read that has
 * begun, so each sees every commit made before asking. Not for a transaction.
 */
export function sharedRead<Result>(
  context: Context,
  key: string,
  read: () => Promise<Result>,
): Promise<Result> {
  const { gathering, latestOver } = roundsOf(context);
  const gathered = gathering.get(key);
  if (gathered) {
    gathered.readers += 1;
    return gathered.result as Promise<Result>;
  }

  const result = (latestOver.get(key) ?? nextTurn()).then(() => {
    gathering.delete(key);
    return read();
  });
  const round = { readers: 1, result };
  const over: Promise<void> = Promise.allSettled([result]).then(async () => {
    if (round.readers > 1 || gathering.has(key)) await pause(GATHERING_MS);
    if (latestOver.get(key) === over) latestOver.delete(key);
  });
  gathering.set(key, round);
  latestOver.set(key, over);
  return result;
}

/**
 * A look-up by key whose callers in one turn of the event loop share one query. `load` leaves out
 * the keys that it does not find.
 */
export function sharedLookup<Value>(
  load: (keys: string[]) => Promise<Map<string, Value>>,
): (key: string) => Promise<Value | undefined> {
  let gathering: { keys: Set<string>; found: Promise<Map<string, Value>> } | undefined;
  return async (key) => {
    if (!gathering) {
      const keys = new Set<string>();
      const found = nextTurn().then(() => {
        gathering = undefined;
        return load([...keys]);
      });
      gathering = { keys, found };
    }
    gathering.keys.add(key);
    return (await gathering.found).get(key);
  };
}

/** For a reply that depends on the address alone: a crowd shares its read, JSON and compression. */
export async function sharedReply(
  { context, reply }: { context: Context; reply: FastifyReply },
  read: () => Promise<unknown>,
): Promise<FastifyReply> {
  const { url, headers } = reply.request;
  const zipped = PLAINLY_TAKES_GZIP.test(headers['accept-encoding'] ?? '');
  const bytes = await sharedRead(context, `${zipped} ${url}`, async () => {
    const json = reply.serialize(await read()) as string;
    return zipped ? promisify(gzip)(json) : Buffer.from(json);
  });
  if (zipped) void reply.headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
  return reply.type('application/json; charset=utf-8').send(bytes);
}
