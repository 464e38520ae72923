import { and, eq } from 'drizzle-orm';
import type { Page } from '@squash/core/api/paging';
import { cityKey } from '@squash/core/places/cityKey';
import type { Club, ClubQuery } from '@squash/core/venues/api';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { contains } from '../platform/sql';
import { clubs } from './tables';

export async function searchClubs(
  { db }: Context,
  query: ClubQuery,
): Promise<Page<Club> & { total: number }> {
  const matching = and(
    query.city ? eq(clubs.cityKey, cityKey(query.city)) : undefined,
    query.type && eq(clubs.type, query.type),
    query.country ? eq(clubs.countryCode, query.country) : undefined,
    query.q ? contains(clubs.name, query.q) : undefined,
  );
  const paging = keyset(query, 'asc', [clubs.name, clubs.id]);
  const rows = await db
    .select({ club: clubs, cursor: paging.cursor })
    .from(clubs)
    .where(and(matching, paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return { ...paging.page(rows, (row) => row.club), total: await db.$count(clubs, matching) };
}
