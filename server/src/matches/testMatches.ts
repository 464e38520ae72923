import { randomUUID } from 'node:crypto';
import { accountsApi } from '@squash/core/accounts/api';
import { alertsApi, type Alert } from '@squash/core/alerts/api';
import { matchesApi, type MatchEntry, type MatchSetup } from '@squash/core/matches/api';
import type { Match } from '@squash/core/matches/match';
import type { GameScore } from '@squash/core/scoring/game';
import { logOf, pointsTo, type Tap } from '@squash/core/scoring/sampleLogs';
import type { TestApi, TestUser } from '../testing/apiClient';

/** "11-5 9-11" as game scores. */
export const gamesFrom = (text: string): GameScore[] =>
  [...text.matchAll(/(\d+)-(\d+)/g)].map(([, a, b]) => ({ a: Number(a), b: Number(b) }));

export const tapsFor = (text: string): Tap[] =>
  gamesFrom(text).flatMap(({ a, b }) => pointsTo(a, b));

export const STRAIGHT_WIN = '11-5 11-6 11-7';
export const CLOSE_LOSS = '11-5 11-6 9-11 8-11 10-12';

export const twoPlayers = (server: TestApi, city = 'Pune'): Promise<[TestUser, TestUser]> =>
  Promise.all([server.newPlayer('Asha Rao', { city }), server.newPlayer('Meera Nair', { city })]);

export const ratingsOf = (...players: TestUser[]): Promise<number[]> =>
  Promise.all(players.map(async (player) => (await player.call(accountsApi.me)).rating));

export const alertsOf = async (player: TestUser): Promise<Alert[]> =>
  (await player.call(alertsApi.list)).items;

export const historyOf = async (player: TestUser): Promise<Match[]> =>
  (await player.call(matchesApi.history)).items;

export const entryAgainst = (
  opponent: TestUser,
  score = STRAIGHT_WIN,
): Pick<MatchEntry, 'opponentId' | 'date' | 'games'> => ({
  opponentId: opponent.id,
  date: '2025-12-20',
  games: gamesFrom(score),
});

/** Recorded by the first player and confirmed by the second. */
export async function playMatch(a: TestUser, b: TestUser, score = STRAIGHT_WIN): Promise<Match> {
  const { id } = await a.call(matchesApi.record, { body: entryAgainst(b, score) });
  return b.call(matchesApi.confirm, { params: { id } });
}

export const between = (a: TestUser, b: TestUser): Pick<MatchSetup, 'playerA' | 'playerB'> => ({
  playerA: { userId: a.id },
  playerB: { userId: b.id },
});

/** Starts a console match and uploads its taps, without finalising. */
export async function markMatch(
  marker: TestUser,
  body: Pick<MatchSetup, 'playerA' | 'playerB'> & Partial<MatchSetup>,
  taps: Tap[],
): Promise<{ params: { id: string } }> {
  const params = { id: randomUUID() };
  await marker.call(matchesApi.setUp, { params, body });
  await marker.call(matchesApi.addEvents, { params, body: { events: logOf(taps) } });
  return { params };
}
