import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { laddersApi } from '@squash/core/ladders/api';
import { matchesApi } from '@squash/core/matches/api';
import { blocks, users } from '../accounts/tables';
import { alertsOf, playMatch } from '../matches/testMatches';
import { addClub } from '../players/testPlayers';
import { sharedTestServer } from '../testing/testServer';
import { involving } from './challengeRows';
import { purgeLadderPlayer } from './membership';
import { challenges, ladderPlayers } from './tables';
import { startLadder } from './testLadder';

const server = sharedTestServer({ now: '2027-01-06T06:00:00Z' });
const positions = (places: { position: number }[]) => places.map(({ position }) => position);

describe('joining and leaving', () => {
  it('starts one ladder when the first players join together', async () => {
    const params = { id: await addClub(server.context, 'Fresh') };
    const join = { homeClubIds: [params.id] };
    const [a, b] = [await server.newPlayer('A', join), await server.newPlayer('B', join)];
    expect(await a.call(laddersApi.read, { params })).toMatchObject({ total: 0, joined: false });
    await Promise.all([a, b, a].map((player) => player.call(laddersApi.join, { params })));
    expect(positions((await a.call(laddersApi.read, { params })).items)).toEqual([1, 2]);
  });

  it.each([
    [{ homeClubIds: [] }, /home clubs/],
    [{ under18: true }, /18 and over/],
    [{ hidden: true }, /hidden/],
  ])('refuses a player with %j', async (profile, message) => {
    const params = { id: await addClub(server.context, 'Strict') };
    const player = await server.newPlayer('A', { homeClubIds: [params.id], ...profile });
    const { status, body } = await player.attempt(laddersApi.join, { params });
    expect([status, body.message]).toEqual([403, expect.stringMatching(message)]);
  });

  it('closes the gap, calls off the challenge, and puts a returning player last', async () => {
    const { params, player, ...ladder } = await startLadder(server, 4);
    await ladder.challenge(4, 2);
    await player(2).call(laddersApi.leave, { params });
    expect(await ladder.seenBy(4)).toMatchObject({ own: { position: 3 }, challenge: null });
    expect((await alertsOf(player(4)))[0]?.text).toMatch(/opponent left/);
    await player(2).call(laddersApi.join, { params });
    expect(await ladder.order()).toBe('1342');
  });
});

describe('challenging', () => {
  it('lets position 5 challenge position 2 but not position 1', async () => {
    const { player, ...ladder } = await startLadder(server, 6);
    const { items } = await ladder.seenBy(5);
    expect(positions(items.filter((place) => place.canChallenge))).toEqual([2, 3, 4]);
    await expect(ladder.challenge(5, 1)).rejects.toThrow(/409: .* up to 3 positions/);
    await expect(ladder.challenge(5, 6)).rejects.toThrow(/409: .* above you/);
    await expect(ladder.challenge(5, 5)).rejects.toThrow(/409: .* above you/);
    await expect(ladder.challenge(0, 6)).rejects.toThrow(/403/);
    const challenge = await ladder.challenge(5, 2);
    expect(challenge.deadline).toMatch(/^2027-01-20T06/);
    expect((await player(2).call(laddersApi.openChallenges)).items).toEqual([challenge]);
    expect((await alertsOf(player(2)))[0]?.text).toMatch(/P5 challenges you for position 2/);
  });

  it('gives a player one open challenge, made or received, even in a race', async () => {
    const ladder = await startLadder(server, 4);
    const race = await Promise.allSettled([
      ladder.challenge(3, 2),
      ladder.challenge(2, 1),
      ladder.challenge(4, 2),
    ]);
    expect(race.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    expect((await ladder.seenBy(2)).targets).toEqual([]);
  });

  it('lets only the challenger withdraw, and only before there is a result', async () => {
    const { player, ...ladder } = await startLadder(server, 2);
    const params = { id: (await ladder.challenge(2, 1)).id };
    expect((await player(1).attempt(laddersApi.withdraw, { params })).status).toBe(403);
    await player(2).call(laddersApi.withdraw, { params });
    const again = await ladder.challenge(2, 1);
    await ladder.recordWin(again, 1, 2);
    const late = await player(2).attempt(laddersApi.withdraw, { params: { id: again.id } });
    expect(late.status).toBe(409);
  });

  it('names the targets of a player who is on a later page', async () => {
    const { params, player } = await startLadder(server, 6);
    const first = await player(6).call(laddersApi.read, { params, query: { limit: 2 } });
    expect([first.total, positions(first.targets)]).toEqual([6, [3, 4, 5]]);
    const query = { limit: 2, cursor: first.nextCursor ?? '' };
    const second = await player(6).call(laddersApi.read, { params, query });
    expect(positions(second.items)).toEqual([3, 4]);
  });
});

describe('visibility', () => {
  it.each([{ hidden: true }, { under18: true }, { homeClubIds: [] }])(
    'sits out a player with %j, and gives their place back afterwards',
    async (body) => {
      const { params, player, ...ladder } = await startLadder(server, 5);
      await ladder.challenge(5, 2);
      await player(2).call(accountsApi.editProfile, { body });
      expect(await ladder.order()).toBe('1345');
      expect(await ladder.seenBy(2)).toMatchObject({ joined: true, own: null, challenge: null });
      const table = await player(1).call(laddersApi.clubTable, { params });
      expect(table.items.map((entry) => entry.player.name)).not.toContain('P2');
      await expect(ladder.challenge(3, 2)).rejects.toThrow(/404/);
      await ladder.challenge(5, 1);

      const listed = { hidden: false, under18: false, homeClubIds: [params.id] };
      await player(2).call(accountsApi.editProfile, { body: listed });
      expect(await ladder.order()).toBe('12345');
      expect((await ladder.seenBy(2)).challenge).toBeNull();
    },
  );

  it('keeps a blocked position nameless and out of reach, without widening the reach', async () => {
    const { player, ...ladder } = await startLadder(server, 5);
    await ladder.challenge(5, 3);
    const block = { blockerId: player(3).id, blockedId: player(5).id, createdAt: new Date() };
    await server.context.db.insert(blocks).values(block);
    const seen = await ladder.seenBy(5);
    expect(seen.items[2]).toMatchObject({ position: 3, player: null, canChallenge: false });
    expect([positions(seen.targets), seen.challenge]).toEqual([[2, 4], null]);
    await expect(ladder.challenge(5, 3)).rejects.toThrow(/404/);
  });

  it('drops a deleting player at once, and purges them while the opponent keeps the match', async () => {
    const { db } = server.context;
    const { player, ...ladder } = await startLadder(server, 3);
    const match = await ladder.climb(3, 2);
    await ladder.challenge(3, 1);
    const { id } = player(3);
    await db.update(users).set({ deletionRequestedAt: new Date() }).where(eq(users.id, id));
    expect(await ladder.order()).toBe('12');
    expect((await player(1).call(laddersApi.openChallenges)).items).toEqual([]);
    await purgeLadderPlayer(server.context, id);
    expect(await db.$count(challenges, involving(id))).toBe(0);
    expect(await db.$count(ladderPlayers, eq(ladderPlayers.userId, id))).toBe(0);
    expect((await player(2).call(matchesApi.read, match)).status).toBe('confirmed');
  });
});

it('ranks the members of a club by rating', async () => {
  const { params, player } = await startLadder(server, 3);
  await playMatch(player(3), player(1));
  const { items } = await player(0).call(laddersApi.clubTable, { params });
  expect(items.map((entry) => `${entry.rank} ${entry.player.name}`)).toEqual([
    '1 P3',
    '2 P2',
    '3 P1',
  ]);
});
