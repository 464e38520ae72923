import { and, eq, not, type SQL } from 'drizzle-orm';
import type { Challenge } from '@squash/core/ladders/api';
import { challengeBar, CHALLENGE_DAYS } from '@squash/core/ladders/rules';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { only } from '../platform/sql';
import { tellPlayers } from './challengeAlerts';
import { changeChallenge, findChallenge, involving, isOpen, readChallenges } from './challengeRows';
import { ladderIdOf, lockLadder } from './positions';
import { placeOf } from './standings';
import { challenges } from './tables';

const hasLapsed = (context: Context): SQL | undefined =>
  and(eq(challenges.status, 'open'), not(isOpen(context)));

/** Locks a ladder, and closes the challenges on it that can no longer be played. */
export async function lockAndTidy(context: Context, ladderId: string): Promise<void> {
  await lockLadder(context, ladderId);
  const lapsed = and(eq(challenges.ladderId, ladderId), hasLapsed(context));
  for (const challenge of await readChallenges(context, lapsed)) {
    const expired = new Date(challenge.deadline) <= context.clock.now();
    await changeChallenge(context, challenge.id, { status: expired ? 'expired' : 'cancelled' });
    // Neither text says who or why, which could give away a block or a hidden profile.
    const news = expired
      ? 'your challenge expired with no confirmed result, so nobody moves.'
      : 'your challenge is off, because one of you is no longer available. Nobody moves.';
    await tellPlayers(context, challenge, news);
  }
}

export async function closeLapsedChallenges(context: Context): Promise<void> {
  const affected = await context.db
    .selectDistinct({ ladderId: challenges.ladderId })
    .from(challenges)
    .where(hasLapsed(context));
  for (const { ladderId } of affected) {
    await context.transaction((context) => lockAndTidy(context, ladderId));
  }
}

export const openChallengesOf = (context: Context, userId: string): Promise<Challenge[]> =>
  readChallenges(context, and(involving(userId), isOpen(context)));

export function makeChallenge(
  context: Context,
  challengerId: string,
  clubId: string,
  defenderId: string,
): Promise<Challenge> {
  return context.transaction(async (context) => {
    const ladderId = found(await ladderIdOf(context, clubId), 'Ladder');
    await lockAndTidy(context, ladderId);
    const view = { ladderId, viewerId: challengerId };
    const defender = await placeOf(context, view, defenderId);
    if (!defender?.player) throw new Refusal(404, 'That player is not on the ladder');
    const own = await placeOf(context, view, challengerId);
    const bar = challengeBar(own, defender);
    if (bar) throw new Refusal(own ? 409 : 403, bar);

    const deadline = context.clock.daysFromNow(CHALLENGE_DAYS);
    const { id } = only(
      await context.db
        .insert(challenges)
        .values({ ladderId, challengerId, defenderId, deadline })
        .returning(),
    );
    const challenge = only(await readChallenges(context, eq(challenges.id, id)));
    const news = `${challenge.challenger.name} challenges you for position ${defender.position}. Play within ${CHALLENGE_DAYS} days.`;
    await tellPlayers(context, challenge, news, challengerId);
    return challenge;
  });
}

export function withdrawChallenge(context: Context, userId: string, id: string): Promise<void> {
  return context.transaction(async (context) => {
    const { ladderId, challengerId } = found(await findChallenge(context, id), 'Challenge');
    if (userId !== challengerId) {
      throw new Refusal(403, 'Only the challenger can withdraw a challenge');
    }
    await lockAndTidy(context, ladderId);
    const challenge = found((await readChallenges(context, eq(challenges.id, id)))[0], 'Challenge');
    if (challenge.matchId) throw new Refusal(409, 'This challenge has a result already');
    if (challenge.status !== 'open') return;
    await changeChallenge(context, id, { status: 'cancelled' });
    const news = `${challenge.challenger.name} withdrew the challenge.`;
    await tellPlayers(context, challenge, news, userId);
  });
}
