import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Page, PageQuery } from '@squash/core/api/paging';
import { Refusal } from './refusal';

export interface Keyset {
  /** Select this as `cursor`. */
  cursor: SQL<string>;
  /** Add this to `where`. */
  after: SQL | undefined;
  order: SQL[];
  limit: number;
  page<Row extends { cursor: string }, Item>(rows: Row[], toItem: (row: Row) => Item): Page<Item>;
}

export function readCursor(cursor: string, keyCount: number): string[] {
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.array(z.string()).length(keyCount).parse(values);
  } catch {
    throw new Refusal(400, 'That cursor is not one from this list');
  }
}

/** Paging that costs the same on every page. The keys must be non-null and together unique. */
export function keyset(query: PageQuery, direction: 'asc' | 'desc', keys: SQLWrapper[]): Keyset {
  const list = (parts: SQLWrapper[]): SQL => sql.join(parts, sql`, `);
  const last = query.cursor && readCursor(query.cursor, keys.length).map((value) => sql`${value}`);
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    cursor: sql<string>`json_build_array(${list(keys.map((key) => sql`(${key})::text`))})::text`,
    after: last ? sql`(${list(keys)}) ${beyond} (${list(last)})` : undefined,
    order: keys.map(direction === 'asc' ? asc : desc),
    limit: query.limit + 1,
    page(rows, toItem) {
      const final = rows.length > query.limit ? rows[query.limit - 1] : undefined;
      return {
        items: rows.slice(0, query.limit).map(toItem),
        nextCursor: final ? Buffer.from(final.cursor).toString('base64url') : null,
      };
    },
  };
}
