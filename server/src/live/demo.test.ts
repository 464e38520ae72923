import { expect, test } from 'vitest';
import { federationApi } from '@squash/core/federation/api';
import { liveApi } from '@squash/core/live/api';
import { scoresDelayed } from '@squash/core/live/freshness';
import { MINUTE_MS } from '../platform/clock';
import { sharedTestServer } from '../testing/testServer';

const server = sharedTestServer({ settings: { SEED: 'demo' } });

test('the demo’s courts play on, one with a poor signal, until staff create the feed', async () => {
  const asha = await server.signIn('asha@sample.example');
  const now = () => server.context.clock.now().getTime();
  const liveAfter = async (minutes: number) => {
    await server.setClock(new Date(now() + minutes * MINUTE_MS));
    const { items } = await asha.call(federationApi.followedMatches);
    return items
      .filter(({ status }) => status === 'live')
      .sort((one, other) => `${one.court}`.localeCompare(`${other.court}`));
  };
  const before = await liveAfter(0);
  const after = await liveAfter(6);
  expect(after.map((match) => scoresDelayed(match, now()))).toEqual([false, false, true]);
  expect(after[0]?.games).not.toEqual(before[0]?.games);
  expect(after.map(({ streamUrl }) => streamUrl !== null)).toEqual([true, false, false]);

  const params = { id: after[0]!.tournamentId };
  await (await server.staff()).call(liveApi.rotateSecret, { params });
  expect(await liveAfter(10)).toEqual(after);
});
