import { and, eq, max } from 'drizzle-orm';
import { ladderBar } from '@squash/core/ladders/rules';
import { readOwnProfile } from '../accounts/profiles';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { only } from '../platform/sql';
import { readVenue } from '../venues/records';
import { tellPlayers } from './challengeAlerts';
import { changeChallenge, involving, readChallenges } from './challengeRows';
import { lockAndTidy } from './challenges';
import { entriesOf, ladderIdOf, lockLadder } from './positions';
import { challenges, ladderPlayers, ladders } from './tables';

/** The first to join starts the ladder. Joining again changes nothing. */
export function joinLadder(context: Context, userId: string, clubId: string): Promise<void> {
  return context.transaction(async (context) => {
    const { db } = context;
    const club = await readVenue(context, clubId);
    const bar = ladderBar(await readOwnProfile(context, userId), club.id);
    if (bar) throw new Refusal(403, bar);
    await db.insert(ladders).values({ clubId }).onConflictDoNothing();
    const ladderId = found(await ladderIdOf(context, clubId), 'Ladder');
    await lockLadder(context, ladderId);
    const { lowest } = only(
      await db
        .select({ lowest: max(ladderPlayers.rung) })
        .from(ladderPlayers)
        .where(eq(ladderPlayers.ladderId, ladderId)),
    );
    await db
      .insert(ladderPlayers)
      .values({ ladderId, userId, rung: (lowest ?? 0) + 1 })
      .onConflictDoNothing();
  });
}

export function leaveLadder(context: Context, userId: string, clubId: string): Promise<void> {
  return context.transaction(async (context) => {
    const ladderId = found(await ladderIdOf(context, clubId), 'Ladder');
    await lockAndTidy(context, ladderId);
    await context.db.delete(ladderPlayers).where(entriesOf(ladderId, userId));
    const [challenge] = await readChallenges(
      context,
      and(eq(challenges.ladderId, ladderId), eq(challenges.status, 'open'), involving(userId)),
    );
    if (!challenge) return;
    await changeChallenge(context, challenge.id, { status: 'cancelled' });
    await tellPlayers(context, challenge, 'your opponent left, so the challenge is off.', userId);
  });
}

export function purgeLadderPlayer(context: Context, userId: string): Promise<void> {
  return context.transaction(async (context) => {
    const { db } = context;
    const own = eq(ladderPlayers.userId, userId);
    const entries = await db
      .select()
      .from(ladderPlayers)
      .where(own)
      .orderBy(ladderPlayers.ladderId);
    for (const { ladderId } of entries) await lockAndTidy(context, ladderId);
    await db.delete(challenges).where(involving(userId));
    await db.delete(ladderPlayers).where(own);
  });
}
