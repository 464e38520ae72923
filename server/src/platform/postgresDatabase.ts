import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from './config';
import { DRIZZLE_OPTIONS, type Database, type Db } from './database';
import { MIGRATIONS_FOLDER } from './paths';
import { watchForSilence } from './silenceWatch';

// Counts are numbers on the embedded database; make them the same here.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Runs set-up that servers starting together must do one after the other. */
export async function setUpAlone(
  pool: pg.Pool,
  setUp: (client: pg.PoolClient) => Promise<unknown>,
): Promise<void> {
  const client = await pool.connect().catch((error: Error) => {
    throw new StartupError(`DATABASE_URL: cannot connect to PostgreSQL (${error.message})`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await setUp(client);
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}

/** Drizzle's own version never gives a connection back if BEGIN fails, so outages use up the pool. */
function transactionsOn(pool: pg.Pool): Db['transaction'] {
  const sessions = new WeakMap<pg.PoolClient, Db>();
  return async (work, options) => {
    const client = await pool.connect().catch((error: Error) => {
      throw new DrizzleQueryError('begin', [], error);
    });
    try {
      const session = sessions.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
      sessions.set(client, session);
      return await session.transaction(work, options);
    } finally {
      client.release();
    }
  };
}

export async function openPostgresDatabase(url: string, log: Logger): Promise<Database> {
  const options = {
    connectionString: url,
    connectionTimeoutMillis: 5000,
    options: '-c timezone=UTC',
  };
  const watch = watchForSilence(options, log);
  const pool = new pg.Pool({
    ...options,
    max: 20,
    stream: watch.stream,
    // A firewall drops a connection that only listens, unless it is kept alive.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  const close = (): Promise<void> => pool.end().finally(watch.close);
  // A dropped connection fails its own query; unheard, its error event would end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => log.warn({ reason: error.message }, 'database connection lost'));
  await setUpAlone(pool, (client) =>
    migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER }),
  ).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  const db: Db = drizzle(pool, DRIZZLE_OPTIONS);
  db.transaction = transactionsOn(pool);
  return { db, pool, close };
}
