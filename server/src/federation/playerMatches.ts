import { and, eq, gt, inArray, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { DrawMatch } from '@squash/core/draws/drawMatch';
import type { FollowedMatchesQuery } from '@squash/core/federation/api';
import { presentMatches } from '../draws/presentation';
import { drawMatches, entries } from '../draws/tables';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { tournaments } from '../tournaments/tables';
import { followedIds } from './follows';

/** With no time given, a match in play has started, and any other goes last in its day or event. */
const startTime = sql`coalesce(${drawMatches.scheduledAt},
  case when ${drawMatches.status} = 'live' then ${tournaments.startsAt} end,
  ${tournaments.startsAt} + (${drawMatches.day} - ${tournaments.startDate} + 1) * interval '24 hours'
    - interval '1 second',
  ${tournaments.endsAt})`;

interface MatchListing {
  /** A condition on `entries`. */
  players: SQL;
  where?: SQL;
  direction: 'asc' | 'desc';
}

async function listMatches(
  context: Context,
  query: PageQuery,
  { players, where, direction }: MatchListing,
): Promise<Page<DrawMatch>> {
  const { db } = context;
  const playedAs = (side: 'entryAId' | 'entryBId'): SQL =>
    sql`select ${drawMatches.id} from ${drawMatches}
      join ${entries} on ${entries.id} = ${drawMatches[side]} where ${players}`;
  const court = sql`coalesce(${drawMatches.court}, '')`;
  const paging = keyset(query, direction, [startTime, drawMatches.round, court, drawMatches.id]);
  const rows = await db
    .select({ match: drawMatches, cursor: paging.cursor })
    .from(drawMatches)
    .innerJoin(tournaments, eq(tournaments.id, drawMatches.tournamentId))
    .where(
      and(
        sql`${drawMatches.id} in (${playedAs('entryAId')} union ${playedAs('entryBId')})`,
        or(isNull(drawMatches.ending), ne(drawMatches.ending, 'bye')),
        where,
        paging.after,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  const { items, nextCursor } = paging.page(rows, ({ match }) => match);
  return { items: await presentMatches(context, items), nextCursor };
}

export const listPlayerMatches = (
  context: Context,
  playerId: string,
  query: PageQuery,
): Promise<Page<DrawMatch>> =>
  listMatches(context, query, { players: eq(entries.playerId, playerId), direction: 'desc' });

export function listFollowedMatches(
  context: Context,
  userId: string,
  query: FollowedMatchesQuery,
): Promise<Page<DrawMatch>> {
  const players = inArray(entries.playerId, followedIds(context, userId));
  if (query.show === 'results') {
    const where = eq(drawMatches.status, 'done');
    return listMatches(context, query, { players, where, direction: 'desc' });
  }
  // A day's grace, since a final can run past midnight.
  const going = and(
    isNull(tournaments.disruption),
    gt(tournaments.endsAt, context.clock.daysFromNow(-1)),
  );
  const where = and(ne(drawMatches.status, 'done'), going);
  return listMatches(context, query, { players, where, direction: 'asc' });
}
