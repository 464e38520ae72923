import { and, desc, eq, exists, gt, sql, type SQL } from 'drizzle-orm';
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

/** The players that a condition on `users` selects, best rating first. It must cover visibility. */
export async function ratingTable(
  context: Context,
  who: SQL | undefined,
  query: PageQuery,
): Promise<Page<RankedPlayer>> {
  const rank = sql`rank() over (order by ${users.rating} desc)`.mapWith(Number).as('rank');
  const ranked = context.db
    .select({ id: users.id, rating: users.rating, rank })
    .from(users)
    .where(who)
    .as('ranked');
  const paging = keyset(query, 'desc', [ranked.rating, ranked.id]);
  const rows = await context.db
    .select({
      ...summaryColumns,
      rating: ranked.rating,
      rank: ranked.rank,
      ratedMatches: ratedMatchesOf(context, ranked.id),
      cursor: paging.cursor,
    })
    .from(ranked)
    .innerJoin(users, eq(users.id, ranked.id))
    .where(paging.after)
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, ({ rank, rating, ratedMatches, ...player }) => ({
    rank,
    rating,
    ratedMatches,
    player: toPlayerSummary(player),
  }));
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
