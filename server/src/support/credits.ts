import { and, count, isNotNull, sql } from 'drizzle-orm';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { VenueSource } from '@squash/core/support/credits';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { clubs } from '../venues/tables';

export async function listVenueSources(
  { db }: Context,
  query: PageQuery,
): Promise<Page<VenueSource>> {
  const paging = keyset(query, 'asc', [clubs.source, sql`coalesce(${clubs.licence}, '')`]);
  const rows = await db
    .select({
      source: sql<string>`${clubs.source}`,
      licence: clubs.licence,
      venues: count(),
      cursor: paging.cursor,
    })
    .from(clubs)
    .where(and(isNotNull(clubs.source), paging.after))
    .groupBy(clubs.source, clubs.licence)
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, ({ source, licence, venues }) => ({ source, licence, venues }));
}
