import { and, count, desc, eq, exists, gt, sql, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@squash/core/api/paging';
import { cityKey } from '@squash/core/places/cityKey';
import {
  CHART_MATCHES,
  type CityTableQuery,
  type RankedPlayer,
  type RatingHistory,
} from '@squash/core/rankings/api';
import { summaryColumns, toPlayerSummary } from '../accounts/playerSummaries';
import { users, type UserRow } from '../accounts/tables';
import { visibleTo } from '../accounts/visibility';
import { cityName } from '../places/cities';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { only } from '../platform/sql';
import { ratedMatchesOf, standingMovesOf } from './ledger';
import { ratingLedger } from './tables';

/** How many stand before a player in the table, and how many of those are rated higher. */
async function countAhead(
  { db }: Context,
  who: SQL | undefined,
  { id, rating }: { id: string; rating: number },
): Promise<{ before: number; higher: number }> {
  const counts = await db
    .select({ before: count(), higher: count(sql`nullif(${users.rating}, ${rating})`) })
    .from(users)
    .where(and(who, sql`(${users.rating}, ${users.id}) > (${rating}, ${id})`));
  return only(counts);
}

/**
 * The players that a condition on `users` selects, best rating first. It must cover visibility.
 * Level players share a rank. A page reads nobody who stands after it.
 */
export async function ratingTable(
  context: Context,
  who: SQL | undefined,
  query: PageQuery,
): Promise<Page<RankedPlayer>> {
  const paging = keyset(query, 'desc', [users.rating, users.id]);
  const rows = await context.db
    .select({
      ...summaryColumns,
      rating: users.rating,
      ratedMatches: ratedMatchesOf(context, users.id),
      cursor: paging.cursor,
    })
    .from(users)
    .where(and(who, paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  const { before, higher } =
    query.cursor && rows[0] ? await countAhead(context, who, rows[0]) : { before: 0, higher: 0 };
  return paging.page(rows, ({ rating, ratedMatches, ...player }) => {
    const firstLevel = rows.findIndex((row) => row.rating === rating);
    return {
      rank: 1 + (firstLevel === 0 ? higher : before + firstLevel),
      rating,
      ratedMatches,
      player: toPlayerSummary(player),
    };
  });
}

const ratedInCity = (
  { db }: Context,
  viewerId: string,
  city: string,
  countryCode: string,
): SQL | undefined =>
  and(
    eq(users.countryCode, countryCode),
    eq(users.cityKey, cityKey(city)),
    visibleTo(viewerId),
    exists(
      db
        .select({ one: sql`1` })
        .from(ratingLedger)
        .where(standingMovesOf(users.id)),
    ),
  );

const accountOf = async ({ db }: Context, userId: string): Promise<UserRow> =>
  only(await db.select().from(users).where(eq(users.id, userId)));

export async function cityTable(
  context: Context,
  viewerId: string,
  query: CityTableQuery,
): Promise<Page<RankedPlayer> & { city: string }> {
  const viewer = await accountOf(context, viewerId);
  const country = query.country ?? viewer.countryCode;
  const city = query.city ? cityName(query.city, country) : viewer.city;
  return {
    city,
    ...(await ratingTable(context, ratedInCity(context, viewerId, city, country), query)),
  };
}

export async function ratingHistory(context: Context, userId: string): Promise<RatingHistory> {
  const { rating, city, countryCode } = await accountOf(context, userId);
  const latestFirst = await context.db
    .select()
    .from(ratingLedger)
    .where(standingMovesOf(userId))
    .orderBy(desc(ratingLedger.position))
    .limit(CHART_MATCHES);
  if (latestFirst.length === 0) return { rating, rank: null, points: [] };

  // Counting back from today keeps the line true after an earlier match is taken back.
  let reached = rating;
  const points = latestFirst.map(({ at, change }) => {
    const point = { at: at.toISOString(), rating: reached, change };
    reached -= change;
    return point;
  });
  const ahead = and(ratedInCity(context, userId, city, countryCode), gt(users.rating, rating));
  return { rating, rank: 1 + (await context.db.$count(users, ahead)), points: points.reverse() };
}
