import { expect, it } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { alertsApi } from '@squash/core/alerts/api';
import { openGamesApi } from '@squash/core/players/openGames';
import { safetyApi } from '@squash/core/players/safety';
import { sharedTestServer } from '../testing/testServer';
import { purgePlayer } from './purge';
import { addClub } from './testPlayers';

const NOW = '2031-03-01T06:00:00Z';
const server = sharedTestServer({ now: NOW });

async function postedGame(spots = 1) {
  const clubId = await addClub(server.context, 'Riverside');
  const member = (name, profile = {}) =>
    server.newPlayer(name, { homeClubIds: [clubId], ...profile });
  const host = await member('Host');
  const draft = { clubId, startsAt: '2031-03-02T13:00:00Z', level: 'advanced', spots } as const;
  const game = await host.call(openGamesApi.post, { body: draft });
  return { host, member, draft, game, on: { params: { id: game.id } } };
}
const gamesOf = async (user) => (await user.call(openGamesApi.list)).items;
const alertsOf = async (user) => (await user.call(alertsApi.list)).items.map(({ text }) => text);

it('gives the last spot to one of those who race for it, and frees it when they leave', async () => {
  const { host, member, on } = await postedGame(2);
  await (await member('First')).call(openGamesApi.join, on);
  const racers = await Promise.all(Array.from({ length: 6 }, () => member('Racer')));
  const replies = await Promise.all(racers.map((racer) => racer.attempt(openGamesApi.join, on)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);

  const winner = racers[replies.findIndex(({ status }) => status === 200)]!;
  const loser = racers.find((racer) => racer !== winner)!;
  expect((await winner.call(openGamesApi.join, on)).players).toHaveLength(2);
  expect(await gamesOf(loser)).toMatchObject([{ status: 'filled', spotsLeft: 0, players: [] }]);

  await winner.call(openGamesApi.leave, on);
  expect((await loser.call(openGamesApi.join, on)).joined).toBe(true);
  expect(await alertsOf(host)).toContain('Racer left your game at Riverside on Sun 2 Mar, 18:30.');
});

it('keeps a game to adult members of its club', async () => {
  const { host, member, draft, on } = await postedGame();
  const [outsider, child] = [await server.newPlayer('Out'), await member('Kid', { under18: true })];
  for (const [user, joining] of [
    [outsider, 404],
    [child, 403],
  ] as const) {
    expect(await gamesOf(user)).toEqual([]);
    expect((await user.attempt(openGamesApi.join, on)).status).toBe(joining);
    expect((await user.attempt(openGamesApi.post, { body: draft })).status).toBe(403);
  }
  expect((await host.attempt(openGamesApi.join, on)).status).toBe(409);
});

it('refuses a time that is past, far off or posted already', async () => {
  const { host, draft } = await postedGame();
  const post = async (startsAt) =>
    (await host.attempt(openGamesApi.post, { body: { ...draft, startsAt } })).body.message;
  expect(await post('2031-02-28T13:00:00Z')).toBe('Choose a time in the next 90 days');
  expect(await post('2032-03-02T13:00:00Z')).toBe('Choose a time in the next 90 days');
  expect(await post('2031-03-02T18:30:00+05:30')).toContain('already');
});

it('lets only the host cancel, and tells those who joined', async () => {
  const { host, member, on } = await postedGame(2);
  const [player, other] = [await member('Player'), await member('Other')];
  await player.call(openGamesApi.join, on);
  expect((await player.attempt(openGamesApi.cancel, on)).status).toBe(403);
  await host.call(openGamesApi.cancel, on);
  await host.call(openGamesApi.cancel, on);
  expect(await alertsOf(player)).toEqual([expect.stringContaining('Host cancelled the game')]);
  expect(await gamesOf(player)).toMatchObject([{ status: 'cancelled' }]);
  expect(await gamesOf(other)).toEqual([]);
});

it('frees the spot of a blocked player, who no longer sees the game', async () => {
  const { host, member, on } = await postedGame();
  const player = await member('Player');
  await player.call(openGamesApi.join, on);
  await host.call(safetyApi.block, { params: { id: player.id } });
  expect(await gamesOf(host)).toMatchObject([{ status: 'open', players: [] }]);
  expect(await gamesOf(player)).toEqual([]);
});

it('cancels the game of a host who turns out to be under 18, and purges it', async () => {
  const { host, member, on } = await postedGame();
  const player = await member('Player');
  await player.call(openGamesApi.join, on);
  await host.call(accountsApi.editProfile, { body: { under18: true } });
  await server.setClock(NOW);
  expect(await gamesOf(player)).toMatchObject([{ status: 'cancelled' }]);
  await purgePlayer(server.context, host.id);
  expect(await gamesOf(player)).toEqual([]);
});

it('closes a game at its start', async () => {
  const { member, on } = await postedGame();
  const late = await member('Late');
  await server.setClock('2031-03-02T13:00:00Z');
  expect(await gamesOf(late)).toEqual([]);
  expect((await late.attempt(openGamesApi.join, on)).body.message).toBe('This game has started');
});
