import {
  and,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  ne,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { PlayerSummary } from '@squash/core/accounts/profile';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { HeadToHead } from '@squash/core/matches/api';
import type { Match } from '@squash/core/matches/match';
import { totalsOf } from '@squash/core/matches/totals';
import { summaryColumns, toPlayerSummary } from '../accounts/playerSummaries';
import { users } from '../accounts/tables';
import { blockedBetween, visibleTo } from '../accounts/visibility';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { found } from '../platform/refusal';
import type { Actor } from './permissions';
import { presentMatches } from './presentation';
import { matches } from './tables';

const RECENT_MATCHES = 100;
const RECENT_OPPONENTS = 30;

export const playedBy = (userId: SQLWrapper | string): SQL =>
  sql`(${matches.playerAId} = ${userId} or ${matches.playerBId} = ${userId})`;

async function pageOfMatches(
  context: Context,
  viewer: Actor,
  which: SQL | undefined,
  query: PageQuery,
): Promise<Page<Match>> {
  const paging = keyset(query, 'desc', [matches.date, matches.createdAt, matches.id]);
  const rows = await context.db
    .select({ match: matches, cursor: paging.cursor })
    .from(matches)
    .where(and(which, paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  const { items, nextCursor } = paging.page(rows, ({ match }) => match);
  return { items: await presentMatches(context, viewer, items), nextCursor };
}

export function matchHistory(
  context: Context,
  user: Actor,
  query: PageQuery & { opponentId?: string },
): Promise<Page<Match>> {
  // A fixture can have a console log beside a typed result, so it is listed once it has its result.
  const listed = or(
    inArray(matches.status, ['pending', 'confirmed', 'disputed']),
    and(inArray(matches.status, ['live', 'unfinished']), isNull(matches.fixtureId)),
  );
  const against = query.opponentId ? playedBy(query.opponentId) : undefined;
  return pageOfMatches(context, user, and(playedBy(user.id), against, listed), query);
}

export function resultsToConfirm(
  context: Context,
  user: Actor,
  query: PageQuery,
): Promise<Page<Match>> {
  const waiting = and(eq(matches.status, 'pending'), gt(matches.confirmBy, context.clock.now()));
  return pageOfMatches(
    context,
    user,
    and(playedBy(user.id), ne(matches.enteredBy, user.id), waiting),
    query,
  );
}

export function disputedMatches(
  context: Context,
  user: Actor,
  query: PageQuery,
): Promise<Page<Match>> {
  const own = user.staff ? undefined : eq(matches.organiserId, user.id);
  return pageOfMatches(context, user, and(eq(matches.status, 'disputed'), own), query);
}

/** Someone who hides from search stays here, since the two have met. A block removes them. */
export async function recentOpponents(
  { db }: Context,
  userId: string,
): Promise<Page<PlayerSummary>> {
  const recent = await db
    .select({ a: matches.playerAId, b: matches.playerBId })
    .from(matches)
    .where(
      and(or(playedBy(userId), eq(matches.enteredBy, userId)), ne(matches.status, 'withdrawn')),
    )
    .orderBy(desc(matches.date), desc(matches.createdAt))
    .limit(RECENT_MATCHES);
  const ids = [...new Set(recent.flatMap(({ a, b }) => [a, b]))].filter(
    (id): id is string => id !== null && id !== userId,
  );
  const reachable = sql`${users.deletionRequestedAt} is null and not ${blockedBetween(users.id, userId)}`;
  const players = await db
    .select(summaryColumns)
    .from(users)
    .where(and(inArray(users.id, ids), reachable));
  players.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
  return { items: players.slice(0, RECENT_OPPONENTS).map(toPlayerSummary), nextCursor: null };
}

export async function headToHead(
  { db }: Context,
  userId: string,
  opponentId: string,
): Promise<HeadToHead> {
  const between = or(
    and(eq(matches.playerAId, userId), eq(matches.playerBId, opponentId)),
    and(eq(matches.playerAId, opponentId), eq(matches.playerBId, userId)),
  );
  const played = await db
    .select({
      playerAId: matches.playerAId,
      games: matches.games,
      winner: matches.winner,
      status: matches.status,
    })
    .from(matches)
    .where(between);
  const known = played.length > 0 ? undefined : visibleTo(userId);
  const [opponent] = await db
    .select(summaryColumns)
    .from(users)
    .where(and(eq(users.id, opponentId), known));
  const confirmed = played.filter(({ status }) => status === 'confirmed');
  return {
    opponent: toPlayerSummary(found(opponent, 'Player')),
    ...totalsOf(
      confirmed.map((match) => ({ ...match, own: match.playerAId === userId ? 'A' : 'B' })),
    ),
  };
}
