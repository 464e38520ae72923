import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './database';
import type { SendMail } from './mail';
import type { Signals } from './signals';

/** Who is calling. */
export interface Caller {
  id: string;
  staff: boolean;
  sessionId: string;
}

interface Resources {
  config: Config;
  db: Db;
  clock: Clock;
  log: Logger;
  io: SocketServer;
  signals: Signals;
  sendMail: SendMail | undefined;
}

type Effect = () => unknown;

/** What every logic function takes first. Inside a transaction, `db` is that transaction. */
export interface Context extends Resources {
  /** The context outside any transaction. Querying it from inside one hangs the embedded database. */
  root: Context;
  /** Runs `work` in a transaction, or joins the one under way. */
  transaction<Result>(work: (context: Context) => Promise<Result>): Promise<Result>;
  /**
   * Runs `effect` after the commit and before the transaction resolves; outside a transaction it
   * starts at once. An effect that queries must use `root`.
   */
  afterCommit(effect: Effect): void;
}

export function createContext(resources: Resources): Context {
  // The write stands whatever becomes of its effects, so they must not fail the request.
  const run = async (effect: Effect): Promise<void> => {
    try {
      await effect();
    } catch (error) {
      resources.log.error({ err: error }, 'effect after commit failed');
    }
  };

  const root: Context = {
    ...resources,
    get root() {
      return root;
    },
    afterCommit: (effect) => void run(effect),
    async transaction(work) {
      const effects: Effect[] = [];
      const result = await resources.db.transaction((db) => {
        const inner: Context = {
          ...root,
          db,
          transaction: (nested) => nested(inner),
          afterCommit: (effect) => void effects.push(effect),
        };
        return work(inner);
      });
      for (const effect of effects) await run(effect);
      return result;
    },
  };
  return root;
}

/** State that lives as long as one server, such as a cache or a registry, made on first use. */
export function perServer<State>(create: (root: Context) => State): (context: Context) => State {
  const states = new WeakMap<Context, State>();
  return ({ root }) => {
    if (!states.has(root)) states.set(root, create(root));
    return states.get(root) as State;
  };
}
