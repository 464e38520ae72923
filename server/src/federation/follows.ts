import { and, eq, type SQLWrapper } from 'drizzle-orm';
import { MAX_FOLLOWED } from '@squash/core/federation/api';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { takeTurn } from '../platform/sql';
import { federationPlayers, follows } from './tables';

/** A subquery. */
export const followedIds = ({ db }: Context, userId: string): SQLWrapper =>
  db.select({ id: follows.playerId }).from(follows).where(eq(follows.userId, userId));

export function followPlayer(context: Context, userId: string, playerId: string): Promise<void> {
  return context.transaction(async (context) => {
    const { db } = context;
    await takeTurn(context, `follows:${userId}`);
    if ((await db.$count(federationPlayers, eq(federationPlayers.id, playerId))) === 0) {
      throw new Refusal(404, 'Player not found');
    }
    await db.insert(follows).values({ userId, playerId }).onConflictDoNothing();
    if ((await db.$count(follows, eq(follows.userId, userId))) > MAX_FOLLOWED) {
      throw new Refusal(409, `You can follow up to ${MAX_FOLLOWED} players. Unfollow one first.`);
    }
  });
}

export async function unfollowPlayer(
  { db }: Context,
  userId: string,
  playerId: string,
): Promise<void> {
  await db.delete(follows).where(and(eq(follows.userId, userId), eq(follows.playerId, playerId)));
}

export async function purgeFollows({ db }: Context, userId: string): Promise<void> {
  await db.delete(follows).where(eq(follows.userId, userId));
}
