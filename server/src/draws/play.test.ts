import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { alertsApi } from '@squash/core/alerts/api';
import { drawsApi } from '@squash/core/draws/api';
import { organiserApi, type EnteredResult } from '@squash/core/draws/organiserApi';
import { matchesApi } from '@squash/core/matches/api';
import { logOf, pointsTo } from '@squash/core/scoring/sampleLogs';
import { tournamentsApi } from '@squash/core/tournaments/api';
import { users } from '../accounts/tables';
import { follows } from '../federation/tables';
import type { TestUser } from '../testing/apiClient';
import { sharedTestServer } from '../testing/testServer';
import { reattachResults } from './fixture';
import { A_WINS, B_WINS, testEvent } from './testDraws';

const server = sharedTestServer({ now: '2030-03-01T06:00:00Z' });

/** Six players, One to Six by seed, in a draw of 8. Their federation IDs are new each time. */
async function sixPlayers() {
  const event = await testEvent(server);
  const idOf = (name: string) => `${event.id.slice(0, 8)}-${name}`.toUpperCase();
  const pairs = ['One Bye', 'Five Four', 'Three Six', 'Bye Two'].map((pair) => pair.split(' '));
  const rows = pairs.map(
    (pair, at) =>
      `GU15,QF,${pair.flatMap((name) => [name, idOf(name)])},2030-03-20,1${at}:00,${12 - at}`,
  );
  const content = ['Category,Round,Player A,ID A,Player B,ID B,Date,Time,Court', ...rows].join(
    '\n',
  );
  return {
    ...event,
    idOf,
    publish: () => event.load('draws', content),
    async claim(name: string, federationVerified = false) {
      const user = await server.newPlayer(name, { federationId: idOf(name) });
      await server.context.db
        .update(users)
        .set({ federationVerified })
        .where(eq(users.id, user.id));
      return user;
    },
    async enter(round: number, slot: number, body: EnteredResult) {
      await event.staff.call(organiserApi.enterResult, {
        params: await event.match(round, slot),
        body,
      });
    },
  };
}

async function published() {
  const event = await sixPlayers();
  await event.publish();
  return event;
}

const nextOf = async (user: TestUser) => (await user.call(drawsApi.nextMatches)).items;
const ratingOf = async (user: TestUser) => (await user.call(accountsApi.me)).rating;
const alertsOf = async (user: TestUser, kind: string) =>
  (await user.call(alertsApi.list)).items
    .filter((alert) => alert.kind === kind)
    .map(({ text }) => text);

describe('advancing', () => {
  it('takes both byes of six players to the semi-finals, and a bye is nobody’s next match', async () => {
    const event = await published();
    expect(await event.pairs(2)).toEqual(['One v To be decided', 'To be decided v Two']);
    expect(await nextOf(await event.claim('One'))).toMatchObject([
      { round: 'Semi-final', playingAs: 'A', playerB: null },
    ]);
    expect(await nextOf(await event.claim('Four'))).toMatchObject([
      { round: 'Quarter-final', playingAs: 'B', time: '11:00', court: '11' },
    ]);
    const order = await event.staff.call(drawsApi.orderOfPlay, {
      params: event,
      query: { day: '2030-03-20' },
    });
    expect(order.items.map(({ slot }) => slot)).toEqual([2, 3]);
  });

  it('advances a walkover with no scores, and neither of two absent players', async () => {
    const event = await published();
    await event.enter(1, 2, { games: [], ending: 'walkover', winner: 'B' });
    await event.enter(1, 3, { games: [], ending: 'absent' });
    expect(await event.match(1, 2)).toMatchObject({ status: 'done', games: [], winner: 'B' });
    expect(await event.match(1, 3)).toMatchObject({ status: 'done', games: [], winner: null });
    expect(await event.pairs(2)).toEqual(['One v Four', 'Bye v Two']);
    expect(await event.pairs(3)).toEqual(['To be decided v Two']);
    expect(await nextOf(await event.claim('Three'))).toEqual([]);
  });

  it('corrects what follows a new winner, ratings included, and nothing else', async () => {
    const event = await published();
    const [one, five] = [await event.claim('One', true), await event.claim('Five', true)];
    for (const [round, slot] of [
      [1, 2],
      [1, 3],
      [2, 1],
      [2, 2],
      [3, 1],
    ] as const)
      await event.enter(round, slot, A_WINS);
    expect(await ratingOf(five)).toBeCloseTo(1480.8);
    expect(
      (await event.staff.call(drawsApi.match, { params: await event.match(1, 2) })).laterMatches,
    ).toBe(2);

    await event.enter(1, 2, { games: [{ a: 5, b: 11 }, ...A_WINS.games] });
    expect(await event.match(3, 1)).toMatchObject({ status: 'done' });
    await event.enter(1, 2, B_WINS);
    expect(await event.pairs(2)).toEqual(['One v Four', 'Three v Two']);
    expect(await event.pairs(3)).toEqual(['To be decided v Three']);
    expect(await event.match(2, 1)).toMatchObject({ status: 'scheduled', games: [] });
    expect([await ratingOf(one), await ratingOf(five)]).toEqual([1500, 1500]);
    expect((await one.call(matchesApi.history)).items).toEqual([]);
  });

  it('refuses a result from a stranger, for a bye, for undecided players, or that cannot be', async () => {
    const event = await published();
    const stranger = await server.newPlayer('Stranger');
    const attempt = async (
      user: TestUser,
      round: number,
      slot: number,
      body: EnteredResult = A_WINS,
    ) =>
      (
        await user.attempt(organiserApi.enterResult, {
          params: await event.match(round, slot),
          body,
        })
      ).status;
    expect(await attempt(stranger, 1, 2)).toBe(403);
    expect(await attempt(event.staff, 1, 1)).toBe(409);
    expect(await attempt(event.staff, 2, 1)).toBe(409);
    expect(await attempt(event.staff, 1, 2, { games: [{ a: 11, b: 10 }] })).toBe(400);
    expect((await server.attempt(drawsApi.entries, { params: event })).status).toBe(401);
  });

  it('pages the order of play court by court, and the results latest first', async () => {
    const event = await published();
    await event.staff.call(organiserApi.reschedule, {
      params: await event.match(2, 1),
      body: { day: '2030-03-20', time: '9.05', court: 'Court 02' },
    });
    const read = (cursor?: string) =>
      event.staff.call(drawsApi.orderOfPlay, {
        params: event,
        query: { by: 'court', limit: 2, cursor },
      });
    const first = await read();
    const second = await read(first.nextCursor!);
    expect([...first.items, ...second.items].map(({ court, time }) => `${court} ${time}`)).toEqual([
      '2 09:05',
      '10 12:00',
      '11 11:00',
      'null null',
    ]);
    await event.enter(1, 3, A_WINS);
    await event.enter(1, 2, A_WINS);
    expect(
      (await event.staff.call(drawsApi.results, { params: event })).items.map(({ slot }) => slot),
    ).toEqual([3, 2]);
    expect((await event.staff.call(drawsApi.schedule, { params: event })).items[1]).toMatchObject({
      round: 'Quarter-final',
      firstTime: '11:00',
      matches: 2,
      finished: 2,
    });
  });
});

describe('history, alerts and Home', () => {
  it('counts a result only once both claims are verified', async () => {
    const event = await published();
    const [five, four] = [await event.claim('Five', true), await event.claim('Four')];
    await event.enter(1, 2, A_WINS);
    expect((await four.call(matchesApi.history)).items).toEqual([]);
    expect((await five.call(matchesApi.history)).items).toMatchObject([
      { source: 'federation', playerBId: null },
    ]);
    expect(await ratingOf(five)).toBe(1500);

    await server.context.db
      .update(users)
      .set({ federationVerified: true })
      .where(eq(users.id, four.id));
    await reattachResults(server.context, event.idOf('Four'));
    expect(await ratingOf(five)).toBeCloseTo(1519.2);
    expect((await five.call(matchesApi.history)).items).toHaveLength(1);
  });

  it('announces the draw once to players and watchers, and a result once to each fan', async () => {
    const event = await sixPlayers();
    const [player, fan, follower] = [
      await event.claim('Five'),
      await server.newPlayer('Fan'),
      await server.newPlayer('Follower'),
    ];
    for (const user of [player, fan]) await user.call(tournamentsApi.watch, { params: event });
    await event.publish();
    await event.publish();
    for (const user of [player, fan])
      expect(await alertsOf(user, 'draw_published')).toEqual(['Test Open: The draw is published.']);
    expect((await server.call(tournamentsApi.detail, { params: event })).status).toBe('draw_out');

    const { playerA, playerB } = await event.match(1, 2);
    const followed = [fan, follower].flatMap(({ id }) =>
      [playerA, playerB].map((entry) => ({ userId: id, playerId: entry!.federationPlayerId! })),
    );
    await server.context.db.insert(follows).values(followed);
    await event.enter(1, 2, A_WINS);
    await event.enter(1, 2, A_WINS);
    for (const user of [fan, follower]) {
      expect(await alertsOf(user, 'result')).toEqual([
        'Test Open, Girls U15 quarter-final: Five beat Four 3–0 (11–7, 11–5, 11–9).',
      ]);
    }
  });

  it('suggests a tournament only when the player has nothing coming up', async () => {
    await testEvent(server, {
      name: 'Later Open',
      startDate: '2030-05-01',
      endDate: '2030-05-02',
      entryClose: '2030-04-20',
    });
    const event = await published();
    const four = await event.claim('Four');
    expect((await four.call(tournamentsApi.outlook)).suggestion).toBeNull();
    await event.enter(1, 2, A_WINS);
    expect((await four.call(tournamentsApi.outlook)).suggestion).not.toBeNull();
  });
});

describe('marking on the console', () => {
  async function markedEvent() {
    const event = await published();
    const referee = await server.newPlayer('Referee');
    const match = await event.match(1, 2);
    const offered = async () => (await referee.call(drawsApi.match, { params: match })).marking;
    expect(await offered()).toBeNull();
    await event.staff.call(organiserApi.nameReferee, {
      params: { id: event.id, userId: referee.id },
    });
    const { format, players } = (await offered())!;
    const params = { id: randomUUID() };
    const events = logOf([...pointsTo(11, 0), ...pointsTo(11, 0), ...pointsTo(11, 0)]);
    const body = {
      playerA: { name: players.A.name },
      playerB: { name: players.B.name },
      format,
      firstServer: 'A',
      fixture: { kind: 'draw', id: match.id },
    } as const;
    const upload = async (count: number) => {
      await referee.call(matchesApi.setUp, { params, body });
      await referee.call(matchesApi.addEvents, {
        params,
        body: { events: events.slice(0, count) },
      });
    };
    return {
      event,
      format,
      offered,
      upload,
      params,
      finalise: () => referee.attempt(matchesApi.finalise, { params }),
    };
  }

  it('shows the score live, advances the winner, and no longer offers the finished match', async () => {
    const { event, format, offered, upload, finalise, params } = await markedEvent();
    expect(format.nextGameServer).toBe('winner');
    await upload(13);
    expect(await event.match(1, 2)).toMatchObject({
      status: 'live',
      games: [
        { a: 11, b: 0 },
        { a: 2, b: 0 },
      ],
      matchId: params.id,
    });
    await upload(33);
    expect((await finalise()).status).toBe(200);
    expect(await event.match(1, 2)).toMatchObject({
      status: 'done',
      winner: 'A',
      matchId: params.id,
    });
    expect((await event.pairs(2))[0]).toBe('One v Five');
    expect(await offered()).toBeNull();
  });

  it('disputes a late upload that differs from the result entered meanwhile', async () => {
    const { event, upload, finalise } = await markedEvent();
    await event.enter(1, 2, B_WINS);
    await upload(33);
    expect((await finalise()).status).toBe(409);
    const { winner, matchId } = await event.match(1, 2);
    expect(winner).toBe('B');

    await event.staff.call(matchesApi.settle, {
      params: { id: matchId! },
      body: { decision: 'correct', result: A_WINS },
    });
    expect((await event.pairs(2))[0]).toBe('One v Five');
  });
});
