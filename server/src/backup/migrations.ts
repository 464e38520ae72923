// Drizzle's migrator cannot stop part of the way or join a transaction, and a restore needs both.
// This keeps the same record of what has run.
import { sql } from 'drizzle-orm';
import type { MigrationMeta } from 'drizzle-orm/migrator';
import type { Db } from '../platform/database';
import { only, rowsOf } from '../platform/sql';

const RECORD = 'drizzle.__drizzle_migrations';
const record = sql.raw(RECORD);

export async function listMigrationsRun(db: Db): Promise<number[]> {
  const query = sql`select to_regclass(${RECORD}) is not null as kept`;
  if (!only(await rowsOf<{ kept: boolean }>({ db }, query)).kept) return [];
  const rows = await rowsOf<{ at: string }>(
    { db },
    sql`select created_at::text as at from ${record} order by created_at`,
  );
  return rows.map(({ at }) => Number(at));
}

export async function forgetMigrations(db: Db): Promise<void> {
  await db.execute(sql`create schema if not exists drizzle`);
  await db.execute(sql`drop table if exists ${record}`);
  await db.execute(
    sql`create table ${record} (id serial primary key, hash text not null, created_at bigint)`,
  );
}

export async function runMigrations(db: Db, migrations: MigrationMeta[]): Promise<void> {
  for (const { sql: statements, hash, folderMillis } of migrations) {
    for (const statement of statements) await db.execute(sql.raw(statement));
    await db.execute(
      sql`insert into ${record} (hash, created_at) values (${hash}, ${folderMillis})`,
    );
  }
}
