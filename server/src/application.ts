import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server as SocketServer } from 'socket.io';
import { areas } from './areas';
import { Clock } from './platform/clock';
import type { Config } from './platform/config';
import { createContext, type Context } from './platform/context';
import type { Database } from './platform/database';
import { claimDemo, seedDemoOnce } from './platform/demo';
import { createLog } from './platform/log';
import { mailSender } from './platform/mail';
import { Signals } from './platform/signals';

export interface Application {
  context: Context;
  /** Present on PostgreSQL. */
  pool: Pool | undefined;
  close(): Promise<void>;
}

export interface Overrides {
  database?: Database;
  clock?: Clock;
}

// Each driver is loaded only when used: the embedded one takes much memory.
async function openDatabase({ databaseUrl, dataDir }: Config, log: Logger): Promise<Database> {
  return databaseUrl
    ? (await import('./platform/postgresDatabase')).openPostgresDatabase(databaseUrl, log)
    : (await import('./platform/embeddedDatabase')).openEmbeddedDatabase(dataDir);
}

/** The migrated database and every area's logic, with no HTTP: all that a command needs. */
export async function openApplication(
  config: Config,
  overrides: Overrides = {},
): Promise<Application> {
  const log = createLog(config);
  const database = overrides.database ?? (await openDatabase(config, log));
  const { pool } = database;
  const signals = new Signals(pool, log);
  const context = createContext({
    config,
    db: database.db,
    clock: overrides.clock ?? new Clock(),
    log,
    io: new SocketServer({ serveClient: false, maxHttpBufferSize: 10_000, cors: { origin: '*' } }),
    signals,
    sendMail: mailSender(config),
  });
  let closeRelay: (() => Promise<void>) | undefined;
  const close = async (): Promise<void> => {
    await Promise.all([signals.close(), closeRelay?.()]);
    await database.close();
  };

  try {
    // Commands too, so that an import from the command line reaches the servers' viewers.
    if (pool) {
      const { relaySockets } = await import('./platform/socketRelay');
      closeRelay = await relaySockets(context.io, pool, log);
    }
    await signals.listen();
    for (const area of areas) await area.start?.(context);
    if (config.seedDemo) await seedDemoOnce(context, areas);
    if (config.production) await claimDemo(context);
  } catch (error) {
    await close();
    throw error;
  }
  return { context, pool, close };
}
