import { and, eq } from 'drizzle-orm';
import type { Challenge } from '@squash/core/ladders/api';
import {
  afterReversal,
  afterWin,
  CHALLENGE_BEST_OF,
  challengeLabel,
  ladderPath,
} from '@squash/core/ladders/rules';
import { ANSWER_DAYS } from '@squash/core/matches/match';
import { mayName } from '../matches/accountChecks';
import type { FixtureRules } from '../matches/fixtures';
import { findMatch } from '../matches/lifecycle';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { only } from '../platform/sql';
import { readLog } from '../scoring/eventLog';
import { tellPlayers } from './challengeAlerts';
import { changeChallenge, findChallenge, isPlayable, readChallenges } from './challengeRows';
import { lockLadder, movePlayers } from './positions';
import { challenges, type ChallengeRow } from './tables';

const storedChallenge = async (context: Context, id: string): Promise<ChallengeRow> =>
  found(await findChallenge(context, id), 'Challenge');

async function announce(
  context: Context,
  id: string,
  news: (challenge: Challenge) => string,
): Promise<void> {
  const challenge = only(await readChallenges(context, eq(challenges.id, id)));
  await tellPlayers(context, challenge, news(challenge));
}

/**
 * A typed result is only accepted before the deadline. A match marked with no signal arrives
 * later, so its first rally says when it was played; a phone's clock is trusted for a week only.
 */
async function playedInTime(
  context: Context,
  matchId: string,
  { status, deadline }: ChallengeRow,
): Promise<boolean> {
  const { marked } = found(await findMatch(context, matchId), 'Match');
  if (!marked || status === 'played' || context.clock.now() <= deadline) return true;
  if (context.clock.daysFromNow(-ANSWER_DAYS) > deadline) return false;
  const [first] = await readLog(context, matchId);
  return first !== undefined && new Date(first.at) <= deadline;
}

/** The challenger is always player A. */
export const challengeFixture: FixtureRules = {
  async load(context, id) {
    const stored = await findChallenge(context, id);
    if (!stored) return null;
    await lockLadder(context, stored.ladderId);
    const itself = eq(challenges.id, id);
    const [challenge] = await readChallenges(context, itself);
    if (!challenge) return null;
    const { club, challenger, defender } = challenge;
    return {
      playerA: { userId: challenger.id, name: challenger.name },
      playerB: { userId: defender.id, name: defender.name },
      bestOf: CHALLENGE_BEST_OF,
      label: challengeLabel(club.name),
      link: ladderPath(club.id),
      venueId: club.id,
      organiserId: null,
      countsAtOnce: true,
      playersMayRecord: (await context.db.$count(challenges, and(itself, isPlayable(context)))) > 0,
    };
  },

  async mayMark(context, user, id) {
    const { challengerId, defenderId } = await storedChallenge(context, id);
    const players = [challengerId, defenderId];
    return players.includes(user.id) && mayName(context, user.id, players);
  },

  async onResult(context, id, outcome) {
    if (outcome || (await storedChallenge(context, id)).status !== 'played') return;
    await changeChallenge(context, id, { status: 'cancelled' });
  },

  async onConfirmed(context, id, { matchId, result }) {
    const stored = await storedChallenge(context, id);
    if (stored.status === 'cancelled' || stored.awarded) return;
    if (!(await playedInTime(context, matchId, stored))) return;
    const won = result.winner === 'A';
    const awarded = won ? await movePlayers(context, stored, afterWin) : null;
    await changeChallenge(context, id, { status: 'played', awarded });
    await announce(context, id, ({ challenger, defender }) => {
      if (!won) return `${defender.name} beat ${challenger.name}, so nobody moves.`;
      return awarded
        ? `${challenger.name} beat ${defender.name}, so they swap positions.`
        : `${challenger.name} beat ${defender.name}, but is no longer below them, so nobody moves.`;
    });
  },

  async onReversed(context, id) {
    const stored = await storedChallenge(context, id);
    const { awarded } = stored;
    if (!awarded) return;
    if (!(await movePlayers(context, stored, (now) => afterReversal(now, awarded)))) return;
    await changeChallenge(context, id, { awarded: null });
    await announce(
      context,
      id,
      ({ challenger, defender }) =>
        `${challenger.name} and ${defender.name} swap back while their result does not count.`,
    );
  },
};
