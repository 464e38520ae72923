import { describe, expect, it } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { matchesApi } from '@squash/core/matches/api';
import { rankingsApi } from '@squash/core/rankings/api';
import { CLOSE_LOSS, playMatch, ratingsOf, twoPlayers } from '../matches/testMatches';
import { sharedTestServer } from '../testing/testServer';

describe('ratings', () => {
  const server = sharedTestServer();

  it('ranks the visible, rated players of one city across pages, with shared ranks', async () => {
    const [[a, b], [c, d]] = [
      await twoPlayers(server, 'Mumbai'),
      await twoPlayers(server, 'Mumbai'),
    ];
    await Promise.all([
      playMatch(a, b),
      playMatch(c, d),
      playMatch(...(await twoPlayers(server, 'Delhi'))),
    ]);
    await server.newPlayer('Not yet rated', { city: 'Mumbai' });
    await d.call(accountsApi.editProfile, { body: { hidden: true } });

    const first = await b.call(rankingsApi.cityTable, { query: { limit: 1 } });
    const rest = await b.call(rankingsApi.cityTable, {
      query: { city: 'bombay', cursor: first.nextCursor! },
    });
    const rows = [...first.items, ...rest.items];
    expect(rest.city).toBe('Mumbai');
    expect(rows.map(({ rank, rating, ratedMatches }) => [rank, rating, ratedMatches])).toEqual([
      [1, 1519.2, 1],
      [1, 1519.2, 1],
      [3, 1480.8, 1],
    ]);
    expect(new Set(rows.map(({ player }) => player.id))).toEqual(new Set([a.id, b.id, c.id]));
    expect((await b.call(rankingsApi.ratingHistory)).rank).toBe(3);
  });

  it('halves a player’s K from their 21st match', async () => {
    const [veteran, regular] = await twoPlayers(server);
    for (let played = 0; played < 20; played += 1) await playMatch(veteran, regular);
    const { ratingChange } = await playMatch(veteran, await server.newPlayer('Newcomer'));
    expect(ratingChange!.b).toBeCloseTo(-2 * ratingChange!.a);
  });

  it('charts only the matches that stand, ending on today’s rating', async () => {
    const [a, b] = await twoPlayers(server);
    expect(await a.call(rankingsApi.ratingHistory)).toEqual({
      rating: 1500,
      rank: null,
      points: [],
    });
    const [first, second] = [await playMatch(a, b), await playMatch(a, b, CLOSE_LOSS)];
    await b.call(matchesApi.dispute, { params: first });
    const [rating] = await ratingsOf(a);
    expect(rating).toBeCloseTo(1500 + second.ratingChange!.a);
    expect((await a.call(rankingsApi.ratingHistory)).points).toMatchObject([
      { rating, change: second.ratingChange!.a },
    ]);
  });
});

describe('the demo', () => {
  const server = sharedTestServer({ settings: { SEED: 'demo' } });

  it('has a chart, a city table, a marked match and a result to confirm', async () => {
    const asha = await server.signIn('asha@sample.example');
    expect((await asha.call(rankingsApi.ratingHistory)).points.length).toBeGreaterThan(10);
    expect((await asha.call(rankingsApi.cityTable)).items).toHaveLength(20);
    expect(
      (await asha.call(matchesApi.history)).items.some(({ eventCount }) => eventCount > 0),
    ).toBe(true);
    expect((await asha.call(matchesApi.toConfirm)).items).toHaveLength(1);
  });
});
