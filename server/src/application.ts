import { pino, type Logger } from 'pino';
import { Server as SocketServer } from 'socket.io';
import { areas } from './areas';
import { Clock } from './platform/clock';
import type { Config } from './platform/config';
import { createContext, type Context } from './platform/context';
import type { Database } from './platform/database';
import { seedDemoOnce } from './platform/demo';
import { mailSender } from './platform/mail';
import { Signals } from './platform/signals';

export interface Application {
  context: Context;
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
  const log = pino({ level: config.logLevel, redact: ['err.detail', 'err.params', 'err.where'] });
  const database = overrides.database ?? (await openDatabase(config, log));
  const signals = new Signals(database.pool, log);
  const context = createContext({
    config,
    db: database.db,
    clock: overrides.clock ?? new Clock(),
    log,
    io: new SocketServer({ serveClient: false, maxHttpBufferSize: 10_000, cors: { origin: '*' } }),
    signals,
    sendMail: mailSender(config),
  });
  const close = (): Promise<void> => signals.close().then(() => database.close());

  try {
    await signals.listen();
    for (const area of areas) await area.start?.(context);
    if (config.seedDemo) await seedDemoOnce(context, areas);
  } catch (error) {
    await close();
    throw error;
  }
  return { context, close };
}
