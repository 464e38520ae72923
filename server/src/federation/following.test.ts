import { beforeAll, expect, test } from 'vitest';
import { alertsApi } from '@squash/core/alerts/api';
import { federationApi, MAX_FOLLOWED } from '@squash/core/federation/api';
import { liveApi } from '@squash/core/live/api';
import { postFor, startFedEvent, WON_BY_A, type FedEvent } from '../live/testFeed';
import type { TestUser } from '../testing/apiClient';
import { sharedTestServer } from '../testing/testServer';
import { federationArea } from './area';
import { findOrCreatePlayers } from './players';
import { follows } from './tables';

const server = sharedTestServer({ now: '2030-03-20T05:00:00Z' });
let event: FedEvent;
beforeAll(async () => void (event = await startFedEvent(server)));

const find = async (user: TestUser, q: string) =>
  (await user.call(federationApi.search, { query: { q } })).items;

async function fanOf(...federationIds: string[]) {
  const fan = await server.newPlayer('Asha Rao');
  for (const id of federationIds) {
    await fan.call(federationApi.follow, { params: (await find(fan, id))[0] });
  }
  return fan;
}

test('players are found by any part of the name, in any order, or by ID', async () => {
  const user = await fanOf('T1B');
  for (const q of ['dixit BÉLA', 't1b']) {
    expect(await find(user, q)).toMatchObject([{ name: 'Bela Dixit', following: true }]);
  }
  expect(await find(user, '%')).toEqual([]);
  expect((await server.attempt(federationApi.search)).status).toBe(401);
});

test('matches come in order of start time, page by page, and once when both are followed', async () => {
  const fan = await fanOf('T1A', 'T1B', 'T3A', 'T4B');
  await server.call(liveApi.postScore, postFor(event, event.quarters[3], { gamescores: '3-1' }));
  const start = await fan.call(federationApi.followedMatches, { query: { limit: 2 } });
  const rest = await fan.call(federationApi.followedMatches, {
    query: { cursor: start.nextCursor! },
  });
  expect([...start.items, ...rest.items].map(({ time, status }) => [time, status])).toEqual([
    ['09:00', 'live'],
    ['11:00', 'scheduled'],
    ['12:00', 'scheduled'],
  ]);
});

test('a result alerts a follower once, moves to results and brings up the next round', async () => {
  const [fan, former] = [await fanOf('T2A'), await fanOf('T2A')];
  await former.call(federationApi.unfollow, { params: (await find(former, 'T2A'))[0] });
  const post = postFor(event, event.quarters[1], WON_BY_A);
  await server.call(liveApi.postScore, post);
  await server.call(liveApi.postResult, post);

  expect((await fan.call(alertsApi.list)).items).toMatchObject([
    { kind: 'result', text: expect.stringContaining('Charvi Gupte beat Esha Hegde') },
  ]);
  expect((await former.call(alertsApi.list)).items).toEqual([]);
  const rounds = async (show: 'coming' | 'results') =>
    (await fan.call(federationApi.followedMatches, { query: { show } })).items.map(
      ({ roundNumber }) => roundNumber,
    );
  expect([await rounds('coming'), await rounds('results')]).toEqual([[2], [1]]);
  const own = await fan.call(federationApi.playerMatches, { params: (await find(fan, 'T2A'))[0] });
  expect(own.items.map(({ roundNumber }) => roundNumber)).toEqual([2, 1]);
});

test('following is repeatable, has a limit, and goes with the account', async () => {
  const fan = await fanOf('T1A', 'T1A');
  const crowd = Array.from({ length: MAX_FOLLOWED - 1 }, (_, at) => ({
    name: `Player ${at}`,
    federationId: `X${at}`,
  }));
  const idOf = await findOrCreatePlayers(server.context, crowd);
  const rows = crowd.map((player) => ({ userId: fan.id, playerId: idOf(player) }));
  await server.context.db.insert(follows).values(rows);
  const refused = await fan.attempt(federationApi.follow, { params: (await find(fan, 'T1B'))[0] });
  expect(refused.body.message).toBe('You can follow up to 200 players. Unfollow one first.');
  expect((await fan.attempt(federationApi.follow, { params: { id: fan.id } })).status).toBe(404);

  await federationArea.purgeUser?.(server.context, fan.id);
  expect((await fan.call(federationApi.followed)).items).toEqual([]);
});

test('matches that were never played leave the list after the tournament', async () => {
  const fan = await fanOf('T3A');
  await server.setClock('2030-03-25T00:00:00Z');
  expect((await fan.call(federationApi.followedMatches)).items).toEqual([]);
});
