import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { and, eq, gt, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { OpenGame } from '@squash/core/players/openGames';
import { summaryColumns, toPlayerSummary } from '../accounts/playerSummaries';
import { readUser } from '../accounts/profiles';
import { users } from '../accounts/tables';
import { blockedBetween, meetableBy } from '../accounts/visibility';
import { zoneFor } from '../places/cities';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { found } from '../platform/refusal';
import { clubs, homeClubs } from '../venues/tables';
import { openGamePlayers, openGames } from './tables';

/** Those in a game keep seeing it even if the host hides. Others need a shared club and a host in view. */
function shownTo(viewerId: string): SQL | undefined {
  const joined = sql`${openGames.id} in (select ${openGamePlayers.gameId} from ${openGamePlayers}
    where ${openGamePlayers.userId} = ${viewerId})`;
  const atOwnClub = sql`${openGames.clubId} in (select ${homeClubs.clubId} from ${homeClubs}
    where ${homeClubs.userId} = ${viewerId})`;
  return or(
    eq(openGames.hostId, viewerId),
    joined,
    and(atOwnClub, isNull(openGames.cancelledAt), meetableBy(viewerId)),
  );
}

async function gamesWhere(
  { db }: Context,
  viewerId: string,
  which: SQL,
  query: PageQuery,
): Promise<Page<OpenGame>> {
  const paging = keyset(query, 'asc', [openGames.startsAt, openGames.id]);
  const rows = await db
    .select({ game: openGames, club: clubs, host: summaryColumns, cursor: paging.cursor })
    .from(openGames)
    .innerJoin(clubs, eq(clubs.id, openGames.clubId))
    .innerJoin(users, eq(users.id, openGames.hostId))
    .where(and(which, shownTo(viewerId), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  const gameIds = rows.map(({ game }) => game.id);
  const spots = await db
    .select({
      gameId: openGamePlayers.gameId,
      player: summaryColumns,
      blocked: blockedBetween(users.id, viewerId).mapWith(Boolean),
    })
    .from(openGamePlayers)
    .innerJoin(users, eq(users.id, openGamePlayers.userId))
    .where(inArray(openGamePlayers.gameId, gameIds))
    .orderBy(openGamePlayers.joinedAt);

  return paging.page(rows, ({ game, club, host }) => {
    const taken = spots.filter(({ gameId }) => gameId === game.id);
    const joined = taken.some(({ player }) => player.id === viewerId);
    const named = joined || game.hostId === viewerId ? taken.filter(({ blocked }) => !blocked) : [];
    const spotsLeft = game.spots - taken.length;
    const start = new TZDate(game.startsAt, zoneFor(club.city, club.countryCode));
    return {
      ...game,
      club,
      host: toPlayerSummary(host),
      startsAt: game.startsAt.toISOString(),
      localStart: format(start, 'EEE d MMM, HH:mm'),
      spotsLeft,
      status: game.cancelledAt ? 'cancelled' : spotsLeft > 0 ? 'open' : 'filled',
      joined,
      players: named.map(({ player }) => toPlayerSummary(player)),
    };
  });
}

export async function listOpenGames(
  context: Context,
  viewerId: string,
  query: PageQuery,
): Promise<Page<OpenGame>> {
  if ((await readUser(context, viewerId)).under18) return { items: [], nextCursor: null };
  return gamesWhere(context, viewerId, gt(openGames.startsAt, context.clock.now()), query);
}

export async function readOpenGame(
  context: Context,
  viewerId: string,
  id: string,
): Promise<OpenGame> {
  const { items } = await gamesWhere(context, viewerId, eq(openGames.id, id), { limit: 1 });
  return found(items[0], 'Game');
}
