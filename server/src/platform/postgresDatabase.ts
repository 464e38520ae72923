import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from './config';
import { DRIZZLE_OPTIONS, type Database } from './database';
import { MIGRATIONS_FOLDER } from './paths';

// Counts are numbers on the embedded database; make them the same here.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((error: Error) => {
    throw new StartupError(`DATABASE_URL: cannot connect to PostgreSQL (${error.message})`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}

export async function openPostgresDatabase(url: string, log: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 20,
    connectionTimeoutMillis: 5000,
    options: '-c timezone=UTC',
  });
  // A dropped connection fails its own query; unheard, its error event would end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => log.warn({ reason: error.message }, 'database connection lost'));
  await migrateAlone(pool);
  return { db: drizzle(pool, DRIZZLE_OPTIONS), pool, close: () => pool.end() };
}
