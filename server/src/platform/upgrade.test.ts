import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pglite';
import { expect, it, onTestFinished } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { playersApi } from '@squash/core/players/api';
import { forgetMigrations, runMigrations } from '../backup/migrations';
import { withDatabase } from '../backup/storage';
import { createServer } from '../server';
import { overHttp, testApi } from '../testing/apiClient';
import { scratchDatabase } from '../testing/scratchPostgres';
import { readConfig } from './config';
import { MIGRATIONS_FOLDER } from './paths';

const { TEST_DATABASE_URL } = process.env;

/** Today's server, started on a database that had run only the first migrations and held these rows. */
async function upgradedFrom(migrationCount: number, rows) {
  const dataDir = mkdtempSync(join(tmpdir(), 'squash-upgrade-'));
  const postgres = TEST_DATABASE_URL ? await scratchDatabase(TEST_DATABASE_URL) : undefined;
  const fill = async (db) => {
    const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER });
    await forgetMigrations(db);
    await runMigrations(db, migrations.slice(0, migrationCount));
    for (const statement of rows) await db.execute(statement);
  };
  if (postgres) await withDatabase({ dataDir, databaseUrl: postgres.url }, fill);
  else {
    const client = await PGlite.create(join(dataDir, 'database'));
    await fill(drizzle(client)).finally(() => client.close());
  }

  const server = await createServer(
    readConfig({ DATA_DIR: dataDir, DATABASE_URL: postgres?.url, SEED: 'none' }),
  );
  onTestFinished(async () => {
    await server.close();
    await postgres?.drop();
    rmSync(dataDir, { recursive: true });
  });
  return testApi(overHttp(await server.http.listen({ host: '127.0.0.1', port: 0 })));
}

it('keeps the home clubs of 0.1.0, and lists each player under their first', async () => {
  const [first, second, member] = [randomUUID(), randomUUID(), randomUUID()];
  const api = await upgradedFrom(1, [
    sql`insert into clubs (id, name, city, city_key, country_code, lat, lng) values
      (${first}, 'First', 'Pune', 'pune', 'IN', 18.5, 73.8),
      (${second}, 'Second', 'Pune', 'pune', 'IN', 18.5, 73.8)`,
    sql`insert into users (id, email, name, city, city_key, created_at) values
      (${member}, 'member@example.com', 'Member', 'Pune', 'pune', now()),
      (${randomUUID()}, 'loner@example.com', 'Loner', 'Pune', 'pune', now())`,
    sql`insert into home_clubs values (${member}, ${second}, 1), (${member}, ${first}, 0)`,
  ]);

  const viewer = await api.newPlayer('Viewer', { city: 'Pune' });
  expect((await viewer.call(playersApi.nearby)).items).toMatchObject([
    { club: { name: 'First' }, players: [{ name: 'Member' }] },
    { club: null, players: [{ name: 'Loner' }] },
  ]);
  const profile = await (await api.signIn('member@example.com')).call(accountsApi.me);
  expect(profile.homeClubs.map(({ name }) => name)).toEqual(['First', 'Second']);
});
