import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { readConfig, StartupError, type Config, type Environment } from '../platform/config';
import type { Database } from '../platform/database';

/** Where a server keeps its data. */
export type Storage = Pick<Config, 'dataDir' | 'databaseUrl'>;

/** Reads these two settings alone, so that a backup job needs no mail password. */
export const readStorage = ({ DATA_DIR, DATABASE_URL }: Environment): Storage =>
  readConfig({ DATA_DIR, DATABASE_URL });

export async function fileNamesIn(folder: string): Promise<string[]> {
  const entries = existsSync(folder) ? await readdir(folder, { withFileTypes: true }) : [];
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

/** Unlike a server's pool, this has no time limits and runs no migration. */
async function connectPlainly(url: string): Promise<Database> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its own query; unheard, its error event would end the process.
  client.on('error', () => undefined);
  await client.connect().catch((error: Error) => {
    throw new StartupError(`DATABASE_URL: cannot connect to PostgreSQL (${error.message})`);
  });
  return { db: drizzle(client), close: () => client.end() };
}

export async function withDatabase<Result>(
  { dataDir, databaseUrl }: Storage,
  work: (db: Database['db']) => Promise<Result>,
): Promise<Result> {
  const { db, close } = databaseUrl
    ? await connectPlainly(databaseUrl)
    : await (await import('../platform/embeddedDatabase')).openEmbeddedDatabase(dataDir);
  return work(db).finally(close);
}

/** What a driver or the file system said. Drizzle's own message would quote the rows. */
export const reasonOf = (error: unknown): string =>
  ((error as Error).cause as Error | undefined)?.message ?? (error as Error).message;
