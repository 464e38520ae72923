import { and, eq, inArray, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { FinalResult } from '@squash/core/matches/result';
import { movesRatings, ratingChanges } from '@squash/core/rankings/rating';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { takeTurn } from '../platform/sql';
import { ratingLedger } from './tables';

/** One lock for all ratings orders the confirmations, and two of them cannot deadlock over players. */
export const lockLedger = (context: Context): Promise<void> => takeTurn(context, 'rating-ledger');

export const standingMovesOf = (userId: SQLWrapper | string): SQL =>
  sql`(${ratingLedger.userId} = ${userId} and ${ratingLedger.reversedAt} is null)`;

/** How many matches have moved a rating, as a column to select. */
export const ratedMatchesOf = ({ db }: Context, userId: SQLWrapper): SQL<number> =>
  db.$count(ratingLedger, standingMovesOf(userId));

async function addToRatings(
  { db }: Context,
  moves: { userId: string; change: number }[],
): Promise<void> {
  // In order of ID, as any other transaction that locks two players does.
  for (const { userId, change } of moves.toSorted((one, other) =>
    one.userId < other.userId ? -1 : 1,
  )) {
    // Nine places shed the error of binary fractions, so a reversal returns to the very same rating.
    const rating = sql`round((${users.rating} + ${change})::numeric, 9)`;
    await db.update(users).set({ rating }).where(eq(users.id, userId));
  }
}

/** Moves both ratings, unless a player is a guest or has left, or the match was cut short. */
export async function applyRatings(
  context: Context,
  match: {
    id: string;
    playerAId: string | null;
    playerBId: string | null;
    confirmedAt: Date | null;
  },
  result: FinalResult,
): Promise<void> {
  const { id: matchId, playerAId, playerBId } = match;
  if (!playerAId || !playerBId || !movesRatings(result)) return;
  await lockLedger(context);
  const players = await context.db
    .select({ id: users.id, rating: users.rating, ratedMatches: ratedMatchesOf(context, users.id) })
    .from(users)
    .where(and(inArray(users.id, [playerAId, playerBId]), isNull(users.deletionRequestedAt)));
  const [A, B] = [playerAId, playerBId].map((id) => players.find((player) => player.id === id));
  if (!A || !B) return;

  const changes = ratingChanges({ A, B }, result);
  const at = match.confirmedAt ?? context.clock.now();
  const moves = [
    { matchId, userId: A.id, change: changes.A, at },
    { matchId, userId: B.id, change: changes.B, at },
  ];
  await context.db.insert(ratingLedger).values(moves);
  await addToRatings(context, moves);
}

/** Takes back what one match gave. Later matches keep what they gave. */
export async function reverseRatings(context: Context, matchId: string): Promise<void> {
  await lockLedger(context);
  const moves = await context.db
    .update(ratingLedger)
    .set({ reversedAt: context.clock.now() })
    .where(and(eq(ratingLedger.matchId, matchId), isNull(ratingLedger.reversedAt)))
    .returning();
  await addToRatings(
    context,
    moves.map(({ userId, change }) => ({ userId, change: -change })),
  );
}

/** Loads the standing moves of some matches in one query, and returns a look-up. */
export async function loadRatingMoves(
  { db }: Context,
  matchIds: string[],
): Promise<(matchId: string, userId: string | null) => number | undefined> {
  const standing = and(inArray(ratingLedger.matchId, matchIds), isNull(ratingLedger.reversedAt));
  const moves = matchIds.length > 0 ? await db.select().from(ratingLedger).where(standing) : [];
  const changes = new Map(moves.map((move) => [`${move.matchId} ${move.userId}`, move.change]));
  return (matchId, userId) => changes.get(`${matchId} ${userId}`);
}

export async function purgeRatingMoves({ db }: Context, userId: string): Promise<void> {
  await db.delete(ratingLedger).where(eq(ratingLedger.userId, userId));
}
