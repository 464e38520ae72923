import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { laddersApi, type Challenge } from '@squash/core/ladders/api';
import { matchesApi } from '@squash/core/matches/api';
import { logOf } from '@squash/core/scoring/sampleLogs';
import { alertsOf, CLOSE_LOSS, gamesFrom, STRAIGHT_WIN, tapsFor } from '../matches/testMatches';
import type { TestUser } from '../testing/apiClient';
import { sharedTestServer } from '../testing/testServer';
import { findChallenge } from './challengeRows';
import { startLadder } from './testLadder';

const server = sharedTestServer({ now: '2027-01-06T06:00:00Z' });
const wait = (days: number) => server.setClock(server.context.clock.daysFromNow(days));
const statusOf = async ({ id }: Challenge) => (await findChallenge(server.context, id))?.status;

async function markWin(marker: TestUser, { id, challenger, defender }: Challenge, daysAgo = 0) {
  const params = { id: randomUUID() };
  const players = { playerA: { userId: challenger.id }, playerB: { userId: defender.id } };
  const at = server.context.clock.daysFromNow(-daysAgo).toISOString();
  const events = logOf(tapsFor(STRAIGHT_WIN)).map((event) => ({ ...event, at }));
  await marker.call(matchesApi.setUp, {
    params,
    body: { ...players, fixture: { kind: 'challenge', id } },
  });
  await marker.call(matchesApi.addEvents, { params, body: { events } });
  return marker.call(matchesApi.finalise, { params });
}

describe('a result', () => {
  it('swaps the players once, when the win of the challenger is confirmed', async () => {
    const { player, ...ladder } = await startLadder(server, 5);
    const challenge = await ladder.challenge(5, 2);
    const match = await ladder.recordWin(challenge, 5, 2);
    expect(await ladder.order()).toBe('12345');
    expect((await ladder.seenBy(2)).challenge?.matchId).toBe(match.params.id);
    await Promise.all([1, 2].map(() => player(2).call(matchesApi.confirm, match)));
    expect([await ladder.order(), await statusOf(challenge)]).toEqual(['15342', 'played']);
    const texts = (await alertsOf(player(5))).map(({ text }) => text);
    expect(texts).toContain('Lakeside ladder: P5 beat P2, so they swap positions.');
  });

  it('moves nobody when the defender wins, and frees both', async () => {
    const { player, ...ladder } = await startLadder(server, 3);
    const match = await ladder.recordWin(await ladder.challenge(3, 2), 2, 3);
    await player(3).call(matchesApi.confirm, match);
    expect(await ladder.order()).toBe('123');
    expect((await ladder.seenBy(3)).targets).toHaveLength(2);
  });

  it('counts at once from the console, which only the two players may use', async () => {
    const { player, ...ladder } = await startLadder(server, 3);
    const challenge = await ladder.challenge(3, 1);
    await expect(markWin(player(2), challenge)).rejects.toThrow(/403/);
    await markWin(player(1), challenge);
    expect(await ladder.order()).toBe('321');
  });

  it('moves nobody once the challenge was withdrawn', async () => {
    const { player, ...ladder } = await startLadder(server, 2);
    const challenge = await ladder.challenge(2, 1);
    await player(2).call(laddersApi.withdraw, { params: { id: challenge.id } });
    await markWin(player(2), challenge);
    expect(await ladder.order()).toBe('12');
  });
});

describe('two results confirmed at the same moment', () => {
  it('leave every player on the ladder exactly once', async () => {
    const { player, ...ladder } = await startLadder(server, 6);
    const matches = [];
    for (const challenger of [4, 5, 6]) {
      const challenge = await ladder.challenge(challenger, challenger - 3);
      matches.push(await ladder.recordWin(challenge, challenger, challenger - 3));
    }
    await Promise.all(matches.map((match, at) => player(at + 1).call(matchesApi.confirm, match)));
    expect(await ladder.order()).toBe('456123');
  });

  it('take turns when they share a player', async () => {
    const { player, ...ladder } = await startLadder(server, 3);
    const first = await ladder.climb(2, 1);
    await player(1).call(matchesApi.dispute, first);
    const second = await ladder.recordWin(await ladder.challenge(3, 1), 3, 1);
    const staff = await server.staff();
    await Promise.all([
      staff.call(matchesApi.settle, { ...first, body: { decision: 'uphold' } }),
      player(1).call(matchesApi.confirm, second),
    ]);
    expect(['231', '321']).toContain(await ladder.order());
  });
});

describe('a dispute', () => {
  it.each([
    [{ decision: 'uphold' }, '321'],
    [{ decision: 'void' }, '123'],
    [{ decision: 'correct', result: { games: gamesFrom(CLOSE_LOSS) } }, '123'],
  ] as const)('takes the swap back until staff decide %j', async (body, order) => {
    const { player, ...ladder } = await startLadder(server, 3);
    const match = await ladder.climb(3, 1);
    await player(1).call(matchesApi.dispute, match);
    expect(await ladder.order()).toBe('123');
    await (await server.staff()).call(matchesApi.settle, { ...match, body });
    expect(await ladder.order()).toBe(order);
  });

  it('leaves the ladder alone once one of the two has moved again', async () => {
    const { player, ...ladder } = await startLadder(server, 4);
    const match = await ladder.climb(4, 3);
    await ladder.climb(3, 1);
    expect(await ladder.order()).toBe('3241');
    await player(3).call(matchesApi.dispute, match);
    expect(await ladder.order()).toBe('3241');
    await (
      await server.staff()
    ).call(matchesApi.settle, { ...match, body: { decision: 'uphold' } });
    expect(await ladder.order()).toBe('3241');
  });

  it('swaps nobody when the upheld challenger is no longer below', async () => {
    const { player, ...ladder } = await startLadder(server, 3);
    const match = await ladder.climb(3, 2);
    await player(2).call(matchesApi.dispute, match);
    await ladder.climb(3, 1);
    await (
      await server.staff()
    ).call(matchesApi.settle, { ...match, body: { decision: 'uphold' } });
    expect(await ladder.order()).toBe('321');
  });
});

describe('the 14 days', () => {
  it('end with nobody moved, one alert each, and no late result', async () => {
    const { player, ...ladder } = await startLadder(server, 2);
    const challenge = await ladder.challenge(2, 1);
    await wait(13.9);
    expect(await statusOf(challenge)).toBe('open');
    await wait(0.2);
    await wait(1);
    expect(await statusOf(challenge)).toBe('expired');
    const told = (await alertsOf(player(1))).filter(({ text }) => text.includes('expired'));
    expect(told).toHaveLength(1);
    await expect(ladder.recordWin(challenge, 2, 1)).rejects.toThrow(/403/);
    expect((await markWin(player(2), challenge)).status).toBe('confirmed');
    expect(await ladder.order()).toBe('12');
  });

  it('cover a result recorded in time and confirmed later', async () => {
    const { player, ...ladder } = await startLadder(server, 3);
    const challenge = await ladder.challenge(2, 1);
    await wait(13);
    const match = await ladder.recordWin(challenge, 2, 1);
    await wait(4);
    await expect(ladder.challenge(3, 1)).rejects.toThrow(/open challenge/);
    await player(1).call(matchesApi.confirm, match);
    expect(await ladder.order()).toBe('213');
  });

  it('free the players when that result is never confirmed', async () => {
    const ladder = await startLadder(server, 2);
    const challenge = await ladder.challenge(2, 1);
    await wait(13);
    await ladder.recordWin(challenge, 2, 1);
    await wait(7.1);
    expect([await statusOf(challenge), await ladder.order()]).toEqual(['expired', '12']);
  });

  it.each([
    [15, 'played', '21'],
    [22, 'expired', '12'],
  ])('make a match marked on day 13 and uploaded on day %i %s', async (day, status, order) => {
    const { player, ...ladder } = await startLadder(server, 2);
    const challenge = await ladder.challenge(2, 1);
    await wait(day);
    await markWin(player(2), challenge, day - 13);
    expect([await statusOf(challenge), await ladder.order()]).toEqual([status, order]);
  });
});
