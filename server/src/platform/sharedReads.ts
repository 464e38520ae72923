import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { perServer, type Caller, type Context } from './context';

/** A second person asking so soon after a read is taken as a crowd, which gathers until then. */
const GATHERING_MS = 250;
/** Any other wording of the header is left to the compression plug-in. */
const PLAINLY_TAKES_GZIP = /(^|,) *gzip *(,|$)/;

interface Round {
  readers: Set<string>;
  begun: boolean;
  result: Promise<unknown>;
  /** Resolves a while after the read ends. */
  rested: Promise<void>;
}

const latestRounds = perServer(() => new Map<string, Round>());

/**
 * Lets callers who ask for the same thing at once share one read. Nobody joins a read that has
 * begun, so each sees every commit made before asking. Not for a transaction.
 */
export function sharedRead<Result>(
  context: Context,
  { key, readerId }: { key: string; readerId: string },
  read: () => Promise<Result>,
): Promise<Result> {
  const rounds = latestRounds(context);
  const latest = rounds.get(key);
  if (latest && !latest.begun) {
    latest.readers.add(readerId);
    return latest.result as Promise<Result>;
  }

  const crowd = latest && (latest.readers.size > 1 || !latest.readers.has(readerId));
  const result = (crowd ? latest.rested : nextTurn()).then(() => {
    round.begun = true;
    return read();
  });
  const rested = Promise.allSettled([result]).then(async () => {
    await pause(GATHERING_MS);
    if (rounds.get(key) === round) rounds.delete(key);
  });
  const round: Round = { readers: new Set([readerId]), begun: false, result, rested };
  rounds.set(key, round);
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
  { context, user, reply }: { context: Context; user: Caller; reply: FastifyReply },
  read: () => Promise<unknown>,
): Promise<FastifyReply> {
  const { url, headers } = reply.request;
  const zipped = PLAINLY_TAKES_GZIP.test(headers['accept-encoding'] ?? '');
  const bytes = await sharedRead(
    context,
    { key: `${zipped} ${url}`, readerId: user.id },
    async () => {
      const json = reply.serialize(await read()) as string;
      return zipped ? promisify(gzip)(json) : Buffer.from(json);
    },
  );
  if (zipped) void reply.headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
  return reply.type('application/json; charset=utf-8').send(bytes);
}
