import { and, eq, gt, inArray, isNotNull, isNull, lt, or, type SQL } from 'drizzle-orm';
import {
  MAX_DAYS_AHEAD,
  MAX_HOSTED_GAMES,
  type OpenGame,
  type OpenGameDraft,
} from '@squash/core/players/openGames';
import { readUser } from '../accounts/profiles';
import { users, type UserRow } from '../accounts/tables';
import { raiseAlerts } from '../alerts/alerts';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { only } from '../platform/sql';
import { homeClubsOf } from '../venues/homeClubs';
import { readOpenGame } from './openGameList';
import { lockPlayers } from './requestRows';
import { barToMeeting } from './requests';
import { openGamePlayers, openGames } from './tables';

async function requireAdult(context: Context, userId: string): Promise<UserRow> {
  const user = await readUser(context, userId);
  const bar = barToMeeting(user);
  if (bar) throw bar;
  return user;
}

const stillOn = ({ clock }: Context): SQL | undefined =>
  and(gt(openGames.startsAt, clock.now()), isNull(openGames.cancelledAt));

/** The game as it stands once nothing else can change it. Call it inside a transaction. */
async function lockGame(context: Context, viewerId: string, id: string): Promise<OpenGame> {
  await context.db.select().from(openGames).where(eq(openGames.id, id)).for('update');
  const game = await readOpenGame(context, viewerId, id);
  if (new Date(game.startsAt) <= context.clock.now())
    throw new Refusal(409, 'This game has started');
  return game;
}

function tell(
  context: Context,
  userIds: string[],
  game: OpenGame,
  actor: { id: string; name: string },
  deed: string,
): Promise<void> {
  const text = `${actor.name} ${deed} at ${game.club.name} on ${game.localStart}.`;
  const alert = { kind: 'open_game', text, link: '/play?view=games' } as const;
  return raiseAlerts(
    context,
    userIds.map((userId) => ({ ...alert, userId, mentions: [actor.id] })),
  );
}

export function postOpenGame(
  context: Context,
  hostId: string,
  draft: OpenGameDraft,
): Promise<OpenGame> {
  return context.transaction(async (context) => {
    const { db, clock } = context;
    await lockPlayers(context, [hostId]);
    if ((await requireAdult(context, hostId)).hidden) {
      throw new Refusal(409, 'Your profile is hidden, so nobody would see this game');
    }
    if (!(await homeClubsOf(context, hostId)).some(({ id }) => id === draft.clubId)) {
      throw new Refusal(403, 'You can post games only at your home clubs');
    }
    const startsAt = new Date(draft.startsAt);
    if (startsAt <= clock.now() || startsAt > clock.daysFromNow(MAX_DAYS_AHEAD)) {
      throw new Refusal(400, `Choose a time in the next ${MAX_DAYS_AHEAD} days`);
    }
    const hosted = await db
      .select()
      .from(openGames)
      .where(and(eq(openGames.hostId, hostId), stillOn(context)));
    if (hosted.some((game) => game.startsAt.getTime() === startsAt.getTime())) {
      throw new Refusal(409, 'You have posted a game at that time already');
    }
    if (hosted.length >= MAX_HOSTED_GAMES) {
      throw new Refusal(409, `You can have up to ${MAX_HOSTED_GAMES} games posted at once`);
    }
    const posted = await db
      .insert(openGames)
      .values({ ...draft, hostId, startsAt })
      .returning();
    return readOpenGame(context, hostId, only(posted).id);
  });
}

export function joinOpenGame(context: Context, userId: string, id: string): Promise<OpenGame> {
  return context.transaction(async (context) => {
    const player = await requireAdult(context, userId);
    const game = await lockGame(context, userId, id);
    if (game.status === 'cancelled') throw new Refusal(409, 'This game was cancelled');
    if (game.joined) return game;
    if (game.hostId === userId) throw new Refusal(409, 'You are the host of this game');
    if (game.status === 'filled') throw new Refusal(409, 'The last spot has been taken');
    await context.db
      .insert(openGamePlayers)
      .values({ gameId: id, userId, joinedAt: context.clock.now() });
    await tell(context, [game.hostId], game, player, 'joined your game');
    return readOpenGame(context, userId, id);
  });
}

export function leaveOpenGame(context: Context, userId: string, id: string): Promise<void> {
  return context.transaction(async (context) => {
    const game = await lockGame(context, userId, id);
    if (!game.joined) return;
    await context.db
      .delete(openGamePlayers)
      .where(and(eq(openGamePlayers.gameId, id), eq(openGamePlayers.userId, userId)));
    if (game.status === 'cancelled') return;
    await tell(context, [game.hostId], game, await readUser(context, userId), 'left your game');
  });
}

export function cancelOpenGame(context: Context, userId: string, id: string): Promise<OpenGame> {
  return context.transaction(async (context) => {
    const game = await lockGame(context, userId, id);
    if (game.hostId !== userId) throw new Refusal(403, 'Only the host can cancel a game');
    if (game.status === 'cancelled') return game;
    await context.db
      .update(openGames)
      .set({ cancelledAt: context.clock.now() })
      .where(eq(openGames.id, id));
    const playerIds = game.players.map((player) => player.id);
    await tell(context, playerIds, game, game.host, 'cancelled the game');
    return { ...game, status: 'cancelled' };
  });
}

/** After a block, neither keeps a spot in a game that the other hosts. */
export async function partInOpenGames({ db }: Context, one: string, other: string): Promise<void> {
  const spotIn = (userId: string, hostId: string): SQL | undefined => {
    const hosted = db
      .select({ id: openGames.id })
      .from(openGames)
      .where(eq(openGames.hostId, hostId));
    return and(eq(openGamePlayers.userId, userId), inArray(openGamePlayers.gameId, hosted));
  };
  await db.delete(openGamePlayers).where(or(spotIn(one, other), spotIn(other, one)));
}

/** Drops past games, and takes out anyone who is deleting their account or now says under 18. */
export async function tidyOpenGames(context: Context): Promise<void> {
  const { db, clock } = context;
  await db.delete(openGames).where(lt(openGames.startsAt, clock.daysFromNow(-1)));

  const gone = or(eq(users.under18, true), isNotNull(users.deletionRequestedAt));
  const spotHolders = db
    .select({ id: users.id })
    .from(openGamePlayers)
    .innerJoin(users, and(eq(users.id, openGamePlayers.userId), gone));
  await db.delete(openGamePlayers).where(inArray(openGamePlayers.userId, spotHolders));
  const hostless = await db
    .select({ id: openGames.id, hostId: openGames.hostId })
    .from(openGames)
    .innerJoin(users, and(eq(users.id, openGames.hostId), gone))
    .where(stillOn(context));
  for (const { id, hostId } of hostless) await cancelOpenGame(context, hostId, id);
}
