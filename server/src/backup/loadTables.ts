import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Db } from '../platform/database';
import { only, rowsOf } from '../platform/sql';
import { listForeignKeys, listTables, type Table } from './catalogue';
import { partPath, type Manifest, type SavedTable } from './manifest';

async function loadTable(db: Db, folder: string, table: Table, saved: SavedTable): Promise<void> {
  const target = sql.identifier(table.name);
  const names = table.columns.map(({ name }) => sql.identifier(name));
  const values = table.columns.map(({ name, type }) => {
    if (!saved.columns.includes(name)) throw new Error(`it lacks ${table.name}.${name}`);
    return sql.raw(`(line ->> ${saved.columns.indexOf(name)})::${type}`);
  });
  // A migration may have put in rows of its own, and the archive holds those too.
  await db.execute(sql`delete from ${target}`);
  for (let part = 0; part < saved.parts; part += 1) {
    const lines = await readFile(join(folder, partPath(table.name, part)), 'utf8');
    await db.execute(sql`insert into ${target} (${sql.join(names, sql`, `)}) overriding system value
      select ${sql.join(values, sql`, `)} from jsonb_array_elements(${lines}::text::jsonb) as line`);
  }
  const counted = sql`select count(*)::text as rows from ${target}`;
  if (only(await rowsOf<{ rows: string }>({ db }, counted)).rows !== String(saved.rows)) {
    throw new Error(`it lacks rows of ${table.name}`);
  }
}

/** Fills a schema that is at the archive's own migration from the unpacked archive. */
export async function loadTables(db: Db, folder: string, manifest: Manifest): Promise<void> {
  const tables = await listTables(db);
  for (const { name, columns } of manifest.tables) {
    const known = tables.find((table) => table.name === name)?.columns.length;
    if (known !== columns.length)
      throw new Error(`its table ${name} does not match the migrations`);
  }
  // Without the keys, tables load in any order. Adding them back checks every row.
  const foreignKeys = await listForeignKeys(db);
  for (const { drop } of foreignKeys) await db.execute(sql.raw(drop));
  for (const table of tables) {
    const saved = manifest.tables.find(({ name }) => name === table.name);
    if (!saved) throw new Error(`it lacks the table ${table.name}`);
    await loadTable(db, folder, table, saved);
    await db.execute(sql`analyze ${sql.identifier(table.name)}`);
  }
  for (const { add } of foreignKeys) await db.execute(sql.raw(add));
  for (const { name, lastValue } of manifest.sequences) {
    if (lastValue === null) continue;
    await db.execute(sql`select setval(quote_ident(${name}), ${lastValue}::text::bigint)`);
  }
}
