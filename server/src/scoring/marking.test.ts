import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { JOIN_ROOM } from '@squash/core/api/socket';
import { matchesApi, matchRoom, matchStatusChanged, scoreUpdated } from '@squash/core/matches/api';
import { MAX_EVENTS_PER_UPLOAD } from '@squash/core/scoring/events';
import { gamesText } from '@squash/core/scoring/resultText';
import { logOf, pointsTo, type Tap } from '@squash/core/scoring/sampleLogs';
import { disputes } from '../matches/tables';
import {
  alertsOf,
  between,
  CLOSE_LOSS,
  gamesFrom,
  historyOf,
  markMatch,
  ratingsOf,
  STRAIGHT_WIN,
  tapsFor,
  twoPlayers,
} from '../matches/testMatches';
import type { TestUser } from '../testing/apiClient';
import { nextEvent, sharedTestServer } from '../testing/testServer';

const { setUp, addEvents, finalise, read } = matchesApi;
const server = sharedTestServer({ now: '2027-01-12T06:00:00Z' });
const WIN = tapsFor(STRAIGHT_WIN);
let a: TestUser, b: TestUser, marker: TestUser;

beforeEach(async () => {
  [a, b] = await twoPlayers(server);
  marker = await server.newPlayer('Vikram Sethi');
});

const mark = (taps: Tap[]) => markMatch(marker, between(a, b), taps);
const upload = (match: { params: { id: string } }, taps: Tap[], from = 1) =>
  marker.attempt(addEvents, { ...match, body: { events: logOf(taps).slice(from - 1) } });

describe('finalising', () => {
  it('confirms the match on the day it was played, moves both ratings and names the marker', async () => {
    const match = await marker.call(finalise, await mark(WIN));
    expect(match).toMatchObject({
      status: 'confirmed',
      source: 'console',
      winner: 'A',
      date: '2027-01-09',
    });
    expect(match.ratingChange!.a).toBeCloseTo(19.2);
    expect(await ratingsOf(a, b, marker)).toEqual([1519.2, 1480.8, 1500]);
    for (const player of [a, b]) {
      expect((await alertsOf(player)).map(({ text }) => text)).toEqual([
        expect.stringContaining('Vikram Sethi marked your match: Asha Rao beat Meera Nair 3–0'),
      ]);
    }
  });

  it('stores each event once and moves the rating once when every request is sent twice at once', async () => {
    const params = { id: randomUUID() };
    const twice = <Reply>(send: () => Promise<Reply>) => Promise.all([send(), send()]);
    await twice(() => marker.call(setUp, { params, body: between(a, b) }));
    await twice(() => marker.call(addEvents, { params, body: { events: logOf(WIN) } }));
    await twice(() => marker.call(finalise, { params }));
    await marker.call(setUp, { params, body: between(a, b) });
    expect((await upload({ params }, WIN)).body.status).toBe('confirmed');
    expect((await a.call(matchesApi.events, { params })).items).toEqual(logOf(WIN));
    expect(await ratingsOf(a, b)).toEqual([1519.2, 1480.8]);
    expect(await alertsOf(a)).toHaveLength(1);
  });

  it('finalises matches in opposite orders of the same players at once, losing no move', async () => {
    const orders = [between(a, b), between(b, a), between(a, b), between(b, a)];
    const marked = await Promise.all(orders.map((players) => markMatch(marker, players, WIN)));
    const results = await Promise.all(marked.map((match) => marker.call(finalise, match)));
    const moved = results.reduce(
      (sum, { playerAId, ratingChange }) => sum + ratingChange![playerAId === a.id ? 'a' : 'b'],
      0,
    );
    const [ratingA, ratingB] = await ratingsOf(a, b);
    expect(ratingA).toBeCloseTo(1500 + moved);
    expect(ratingB).toBeCloseTo(1500 - moved);
  });

  it('refuses points after match point, and gives one result after an undo and a second win', async () => {
    const match = await mark(WIN);
    expect(await upload(match, [...WIN, 'pointA'])).toMatchObject({
      status: 422,
      body: { message: expect.stringMatching(/match is over/) },
    });
    await upload(match, [...WIN, 'undo']);
    expect((await marker.attempt(finalise, match)).status).toBe(422);
    await upload(match, [...WIN, 'undo', 'pointB', 'pointA']);
    await marker.call(finalise, match);
    expect((await historyOf(a)).map(({ games }) => games)).toEqual([gamesFrom('11-5 11-6 11-8')]);
  });

  it('gives the match to the opponent of a leader who retires, and moves no rating', async () => {
    const match = await mark([...tapsFor('11-7 5-3'), 'retireA']);
    for (const view of [
      await marker.call(finalise, match),
      ...(await historyOf(a)),
      ...(await historyOf(b)),
    ]) {
      expect([view.winner, gamesText(view), view.ratingChange]).toEqual([
        'B',
        '11–7, 5–3 retired',
        null,
      ]);
    }
    expect(await ratingsOf(a, b)).toEqual([1500, 1500]);
  });

  it('moves no rating against a guest', async () => {
    const match = await markMatch(
      a,
      { playerA: { userId: a.id }, playerB: { name: 'Uncle Raj' } },
      WIN,
    );
    expect(await a.call(finalise, match)).toMatchObject({
      status: 'confirmed',
      playerB: { name: 'Uncle Raj', userId: null },
    });
    expect(await ratingsOf(a)).toEqual([1500]);
  });
});

describe('the log', () => {
  it('takes an overlapping batch, and refuses a gap or a changed event without storing any of it', async () => {
    const match = await mark(WIN.slice(0, 5));
    expect((await upload(match, WIN.slice(0, 8), 3)).body.eventCount).toBe(8);
    expect(await upload(match, WIN, 10)).toMatchObject({
      status: 422,
      body: { message: expect.stringMatching(/Event 9 is missing/) },
    });
    expect((await upload(match, ['let', ...WIN])).status).toBe(422);
    expect(await a.call(read, match)).toMatchObject({
      eventCount: 8,
      status: 'live',
      games: gamesFrom('4-4'),
    });
  });

  it('takes a full batch and refuses a larger one', async () => {
    const lets = Array<Tap>(MAX_EVENTS_PER_UPLOAD).fill('let');
    const match = await mark(lets);
    expect(await upload(match, [...lets, 'let'])).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(/up to 1000/) },
    });
  });

  it('belongs to the account that started it', async () => {
    const match = await mark(WIN);
    const attempts = await Promise.all([
      a.attempt(setUp, { ...match, body: between(b, a) }),
      a.attempt(addEvents, { ...match, body: { events: [] } }),
      a.attempt(finalise, match),
      a.attempt(matchesApi.leaveUnfinished, match),
      server.attempt(read, match),
      marker.attempt(finalise, { params: { id: randomUUID() } }),
    ]);
    expect(attempts.map(({ status }) => status)).toEqual([403, 403, 403, 403, 401, 404]);
  });

  it('can be left unfinished, by the marker or by silence, and taken up again', async () => {
    const match = await mark(pointsTo(3, 2));
    expect((await marker.call(matchesApi.leaveUnfinished, match)).status).toBe('unfinished');
    expect((await upload(match, [...pointsTo(3, 2), 'let'])).body.status).toBe('live');
    await server.setClock(server.context.clock.daysFromNow(0.2));
    expect((await a.call(read, match)).status).toBe('unfinished');
  });
});

describe('the set-up', () => {
  it('can be corrected until finalising, and a late copy of the first one changes nothing', async () => {
    const guests = { playerA: { name: 'Player A' }, playerB: { name: 'Player B' }, revision: 1 };
    const match = await markMatch(marker, guests, WIN);
    await marker.call(setUp, { ...match, body: { ...between(a, b), revision: 2 } });
    await marker.call(setUp, { ...match, body: guests });
    await marker.call(finalise, match);
    expect(
      (await marker.attempt(setUp, { ...match, body: { ...between(b, a), revision: 3 } })).status,
    ).toBe(422);
    expect(await ratingsOf(a, b)).toEqual([1519.2, 1480.8]);
  });

  it('refuses one player twice, an unknown player, and a format that the log has outrun', async () => {
    const match = await mark(WIN);
    const bodies = [
      between(a, a),
      { ...between(a, b), playerB: { userId: randomUUID() } },
      { ...between(a, b), format: { bestOf: 3 as const } },
    ];
    for (const body of bodies)
      expect((await marker.attempt(setUp, { ...match, body })).status).toBe(422);
  });
});

describe('different events for a finalised match', () => {
  it('are a 409 that stores the flag and both versions, once, and takes the rating back', async () => {
    const match = await mark(WIN);
    await marker.call(finalise, match);
    const other = tapsFor(CLOSE_LOSS);
    expect([(await upload(match, other)).status, (await upload(match, other)).status]).toEqual([
      409, 409,
    ]);

    await server.restart();
    expect(await b.call(read, match)).toMatchObject({
      status: 'disputed',
      games: gamesFrom(STRAIGHT_WIN),
      ratingChange: null,
      disputes: [{ otherResult: { winner: 'B', games: gamesFrom(CLOSE_LOSS) } }],
    });
    const kept = await server.context.db
      .select()
      .from(disputes)
      .where(eq(disputes.matchId, match.params.id));
    expect(kept.map(({ otherEvents }) => otherEvents)).toEqual([logOf(other)]);
    expect(await ratingsOf(a, b)).toEqual([1500, 1500]);

    await (
      await server.staff()
    ).call(matchesApi.settle, { ...match, body: { decision: 'uphold' } });
    await upload(match, other);
    expect(await ratingsOf(a, b)).toEqual([1519.2, 1480.8]);
  });
});

describe('watching live', () => {
  it('sends points, changes of box and the status to signed-in viewers', async () => {
    const match = await mark([]);
    const room = matchRoom(match.params.id);
    const [viewer, stranger] = [await server.connect(b), await server.connect()];
    expect([
      await viewer.emitWithAck(JOIN_ROOM, room),
      await stranger.emitWithAck(JOIN_ROOM, room),
    ]).toEqual([true, false]);

    const boxChange = nextEvent(viewer, scoreUpdated);
    await upload(match, [{ side: 'L' }]);
    expect(await boxChange).toMatchObject({ server: 'A', side: 'L', games: [], eventCount: 1 });

    const points = nextEvent(viewer, scoreUpdated);
    await upload(match, [{ side: 'L' }, ...WIN]);
    expect(await points).toMatchObject({ winner: 'A', events: { length: WIN.length } });

    const status = nextEvent(viewer, matchStatusChanged);
    await marker.call(finalise, match);
    expect(await status).toEqual({ matchId: match.params.id, status: 'confirmed' });
  });
});
