import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { rowsOf } from '../platform/sql';

/** What to look for, under the name that a failure should give it. */
export type Traces = Record<string, string | number>;

/** Every value in the database, as JSON, with its `table.column`. */
async function everyValue(context: Context): Promise<{ place: string; value: string }[]> {
  const tables = await rowsOf<{ schema: string; name: string }>(
    context,
    sql`select schemaname as schema, tablename as name from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const fromEach = tables.map(
    ({ schema, name }) => sql`select ${name}::text || '.' || cell.key as place, cell.value::text
      from ${sql.identifier(schema)}.${sql.identifier(name)} stored, jsonb_each(to_jsonb(stored)) cell`,
  );
  return rowsOf(context, sql.join(fromEach, sql` union `));
}

/** For each trace that is found, the columns that hold it. */
export async function searchTables(
  context: Context,
  traces: Traces,
): Promise<Record<string, string[]>> {
  const values = await everyValue(context);
  const found = Object.entries(traces).map(([name, trace]) => {
    const holding = values.filter(({ value }) =>
      typeof trace === 'number'
        ? Number(value) === trace
        : value.toLowerCase().includes(trace.toLowerCase()),
    );
    return [name, [...new Set(holding.map(({ place }) => place))].sort()] as const;
  });
  return Object.fromEntries(found.filter(([, places]) => places.length > 0));
}

/** The tables with a key to `users`, or with a list of IDs, which can have no key. */
export async function tablesAboutPeople(context: Context): Promise<string[]> {
  const tables = await rowsOf<{ name: string }>(
    context,
    sql`select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass
      union select table_name from information_schema.columns where udt_name = '_uuid'`,
  );
  return tables.map(({ name }) => name);
}

const bytesOf = (trace: string | number): Buffer =>
  typeof trace === 'string' ? Buffer.from(trace) : Buffer.from(Float64Array.of(trace).buffer);

/** For each trace that is found, the files of the data folder with it in their name or bytes. */
export async function searchFiles(
  { config }: Context,
  traces: Traces,
): Promise<Record<string, string[]>> {
  const found: Record<string, string[]> = {};
  for (const entry of await readdir(config.dataDir, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const path = join(entry.parentPath, entry.name);
    const bytes = await readFile(path);
    for (const [name, trace] of Object.entries(traces)) {
      if (entry.name === trace || bytes.includes(bytesOf(trace))) {
        (found[name] ??= []).push(relative(config.dataDir, path));
      }
    }
  }
  return found;
}
