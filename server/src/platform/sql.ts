import { ilike, sql, type Column, type SQL } from 'drizzle-orm';
import type { Context } from './context';

/** Both databases take at most 32,767 values in a statement: 500 rows leaves 65 columns. */
const ROWS_PER_STATEMENT = 500;

export function* inBatches<Row>(rows: readonly Row[], size = ROWS_PER_STATEMENT): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}

/** A search in any letter case, where `%` and `_` are plain characters. */
export const contains = (column: Column, text: string): SQL =>
  ilike(column, `%${text.replace(/[\\%_]/g, '\\$&')}%`);

/** One of any number of IDs, sent as a single value, so that a long list needs no batches. */
export const amongIds = (column: Column, ids: readonly string[]): SQL =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

/** Makes transactions that name the same thing take turns, across servers too. */
export async function takeTurn({ db }: Context, name: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/** The rows of a raw query, which both drivers return under `rows`. */
export async function rowsOf<Row>({ db }: Pick<Context, 'db'>, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

/** The one row that an insert, update or aggregate is certain to return. */
export function only<Row>(rows: Row[]): Row {
  if (rows[0] === undefined) throw new Error('The statement returned no row');
  return rows[0];
}
