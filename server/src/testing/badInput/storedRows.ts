import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { rowsOf } from '../../platform/sql';

export interface StoredRow {
  table: string;
  id: string | undefined;
  columns: Record<string, unknown>;
  text: string;
}

export async function storedRows(context: Context): Promise<StoredRow[]> {
  const tables = await rowsOf<{ name: string }>(
    context,
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const fromEach = tables.map(
    ({ name }) =>
      sql`select ${name}::text as "table", to_jsonb(stored)::text as text from ${sql.identifier(name)} stored`,
  );
  const rows = await rowsOf<{ table: string; text: string }>(
    context,
    sql.join(fromEach, sql` union all `),
  );
  return rows.map((row) => {
    const columns = JSON.parse(row.text) as Record<string, unknown>;
    return { ...row, columns, id: columns.id as string | undefined };
  });
}

const mentionsAny = ({ text }: StoredRow, ids: Set<string | undefined>): boolean =>
  (text.match(/[\da-f-]{36}/g) ?? []).some((id) => ids.has(id));

/** The rows that name these people, and the rows that name those: a captain's team and its ties. */
export function rowsAround(rows: StoredRow[], userIds: string[]): StoredRow[] {
  const direct = rows.filter((row) => mentionsAny(row, new Set(userIds)));
  const ids = new Set([...userIds, ...direct.map(({ id }) => id)]);
  return rows.filter((row) => mentionsAny(row, ids));
}

/** As "table.column", "table loses a row" or "table gains a row", leaving out these people's own. */
export function changesToOthers(
  before: StoredRow[],
  after: StoredRow[],
  userIds: string[],
): string[] {
  const [was, is] = [before, after].map((rows) => new Set(rows.map(({ text }) => text)));
  const oldIds = new Set(before.flatMap(({ table, id }) => (id ? `${table} ${id}` : [])));
  const added = after.filter(
    ({ text, table, id }) => !was?.has(text) && !oldIds.has(`${table} ${id}`),
  );
  const own = new Set(rowsAround(added, userIds));

  const altered = before
    .filter(({ text }) => !is?.has(text))
    .filter(({ id, columns }) => !userIds.includes(String(columns.user_id ?? id)))
    .flatMap(({ table, id, columns }) => {
      const now = id && after.find((row) => row.table === table && row.id === id);
      if (!now) return `${table} loses a row`;
      return Object.keys(columns)
        .filter((name) => JSON.stringify(columns[name]) !== JSON.stringify(now.columns[name]))
        .map((name) => `${table}.${name}`);
    });
  const gained = added.filter((row) => !own.has(row)).map(({ table }) => `${table} gains a row`);
  return [...new Set([...altered, ...gained])];
}
