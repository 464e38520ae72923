import { beforeEach, describe, expect, test, vi } from 'vitest';
import { JOIN_ROOM } from '@squash/core/api/socket';
import { drawsApi } from '@squash/core/draws/api';
import { drawChanged, drawScoreUpdated, tournamentRoom } from '@squash/core/draws/drawMatch';
import { organiserApi } from '@squash/core/draws/organiserApi';
import { liveApi, type FeedMatch } from '@squash/core/live/api';
import { scoresDelayed } from '@squash/core/live/freshness';
import type { SquorePost } from '@squash/core/live/squorePost';
import { drawMatches } from '../draws/tables';
import { MINUTE_MS } from '../platform/clock';
import type { TestUser } from '../testing/apiClient';
import { nextEvent, sharedTestServer } from '../testing/testServer';
import { squoreResults } from './tables';
import { postFor, startFedEvent, WON_BY_A, type FedEvent } from './testFeed';

const server = sharedTestServer({
  now: '2030-03-20T05:00:00Z',
  settings: { PUBLIC_URL: 'https://squash.example' },
});
let event: FedEvent;
let staff: TestUser;
beforeEach(async () => {
  event = await startFedEvent(server);
  staff = await server.staff();
});

type Post = Partial<SquorePost>;
const score = (post: Post, match = event.quarters[0]) =>
  server.attempt(liveApi.postScore, postFor(event, match, post));
const submit = (post: Post, match = event.quarters[0]) =>
  server.call(liveApi.postResult, postFor(event, match, post));
const first = () => event.read(event.quarters[0]);
const semiFinal = async () => {
  const params = { id: event.id, category: 'GU15' } as const;
  const { items } = await staff.call(drawsApi.draw, { params });
  return items.find(({ roundNumber, slot }) => roundNumber === 2 && slot === 1)!;
};
const readFeed = () => server.attempt(liveApi.feed, { params: { secret: event.secret } });
const wait = (minutes: number) =>
  server.setClock(new Date(server.context.clock.now().getTime() + minutes * MINUTE_MS));
const REVERSED = { A: 'Bela Dixit', B: 'Anika Bapat' };

describe('the feed', () => {
  test('lists the matches whose players are known, by day and time, with where to post', async () => {
    const { config, ...days } = (await readFeed()).body;
    expect(config).toMatchObject({
      numberOfPointsToWinGame: 11,
      numberOfGamesToWinMatch: 3,
      LiveScoreUrl: `https://squash.example/squore/${event.secret}/live`,
      PostResult: `https://squash.example/squore/${event.secret}/result`,
      shareAction: 'PostResult',
      postDataPreference: 'JsonDetailsOnly',
    });
    expect(Object.keys(days)).toEqual(['Wed 20 Mar']);
    const matches = days['Wed 20 Mar'] as FeedMatch[];
    expect(matches.map(({ court }) => court)).toEqual(['4', '2', '1', '3']);
    expect(matches[2]).toMatchObject({
      id: event.quarters[0].id,
      date: '2030-03-20',
      time: '11:00',
      division: 'GU15',
      A: { name: 'Anika Bapat' },
      B: { name: 'Bela Dixit' },
    });
  });

  test('no longer offers a finished match, and offers the one that it decides', async () => {
    await submit(WON_BY_A);
    await submit(WON_BY_A, event.quarters[1]);
    const feed = JSON.stringify((await readFeed()).body);
    expect(feed).not.toContain(event.quarters[0].id);
    expect(feed).toContain((await semiFinal()).id);
  });

  test('closes to the old secret once staff rotate it, and only staff can see or rotate it', async () => {
    const params = { id: event.id };
    const player = await server.newPlayer('Asha Rao');
    expect((await player.attempt(liveApi.setUp, { params })).status).toBe(403);
    expect((await player.attempt(liveApi.rotateSecret, { params })).status).toBe(403);
    expect((await staff.call(liveApi.setUp, { params })).feedUrl).toContain(event.secret);

    await staff.call(liveApi.rotateSecret, { params });
    expect((await readFeed()).status).toBe(404);
    expect((await score({ gamescores: '1-0' })).status).toBe(404);
    expect((await first()).status).toBe('scheduled');
  });

  test('takes no score for another tournament’s match', async () => {
    const other = await startFedEvent(server);
    expect((await score({ gamescores: '1-0' }, other.quarters[0])).status).toBe(404);
    expect((await score({ metadata: { sourceID: 'm-17' } })).status).toBe(404);
  });
});

describe('live scores', () => {
  test('land on the right people when the feed names them in the opposite order', async () => {
    await score({ players: REVERSED, gamescores: '11-7,4-2', server: 'A', serveSide: 'L' });
    expect(await first()).toMatchObject({
      status: 'live',
      playerA: { name: 'Anika Bapat' },
      games: [
        { a: 7, b: 11 },
        { a: 2, b: 4 },
      ],
      server: 'B',
      side: 'L',
    });
    await submit({ ...WON_BY_A, players: REVERSED });
    expect((await semiFinal()).playerA?.name).toBe('Bela Dixit');
  });

  test('are refused when they name other players, or are no score', async () => {
    const strangers = await score({ players: { A: 'Anika Bapat', B: 'Esha Hegde' } });
    expect(strangers.body.message).toBe(
      'The draw has Anika Bapat against Bela Dixit in this match.',
    );
    expect((await score({ gamescores: 'eleven-7' })).body.message).toMatch(/such as 11-7,4-2/);
    expect((await first()).status).toBe('scheduled');
  });

  test('go down after an undo, and reach viewers each time', async () => {
    const socket = await server.connect(await server.newPlayer('Asha Rao'));
    await socket.emitWithAck(JOIN_ROOM, tournamentRoom(event.id));
    const began = nextEvent(socket, drawChanged);
    for (const a of [5, 4]) {
      const heard = nextEvent(socket, drawScoreUpdated);
      await score({ gamescores: `${a}-2` });
      expect(await heard).toMatchObject({
        drawMatchId: event.quarters[0].id,
        games: [{ a, b: 2 }],
      });
    }
    expect(await began).toEqual({ tournamentId: event.id });
  });

  test('of three live courts, only the one that is silent for 6 minutes is delayed', async () => {
    const courts = event.quarters.slice(0, 3);
    const delayed = async () => {
      const now = Date.parse((await server.call(liveApi.clock)).now);
      return (await Promise.all(courts.map(event.read))).map((one) => scoresDelayed(one, now));
    };
    for (const match of courts) await score({ gamescores: '1-0' }, match);
    await wait(6);
    for (const match of [courts[0], courts[2]]) await score({ gamescores: '7-5' }, match);
    expect(await delayed()).toEqual([false, true, false]);
    await score({ gamescores: '1-0' }, courts[1]);
    expect(await delayed()).toEqual([false, false, false]);
  });

  test('leave neither the secret nor the phone’s network in the log or the database', async () => {
    const logged = (['info', 'warn', 'error'] as const).map((level) =>
      vi.spyOn(server.context.log, level),
    );
    const metadata = { sourceID: event.quarters[0].id, wifi: { ssid: 'ClubhouseWifi' } };
    await score({ metadata, gamescores: '1-0' });
    await score({ metadata, gamescores: 'none' });
    await submit({ metadata, ...WON_BY_A });
    expect(logged.flatMap((spy) => spy.mock.calls)).toEqual([]);
    const { db } = server.context;
    const stored = [await db.select().from(drawMatches), await db.select().from(squoreResults)];
    expect(JSON.stringify(stored)).not.toContain('ClubhouseWifi');
  });
});

describe('results', () => {
  test('are answered in Squore’s exact format, also when sent again', async () => {
    const { body } = postFor(event, event.quarters[0], WON_BY_A);
    const url = `/squore/${event.secret}/result`;
    for (const attempt of ['first', 'second']) {
      const reply = await server.http.inject({ method: 'POST', url, payload: body });
      expect(reply.body, attempt).toBe(
        '{"result":"OK","title":"Result received","message":"The result is in the draw.","sourceFeedbackState":"SourceAcceptedFinalResult"}',
      );
    }
    expect(await first()).toMatchObject({ status: 'done', winner: 'A', ending: 'played' });
  });

  test('sent before the end count as a live score', async () => {
    const reply = await submit({ gamescores: '11-7,4-2', lockState: 'LockedIdleTime' });
    expect(reply.sourceFeedbackState).toBe('SourceAcceptedIntermediateResult');
    expect((await first()).status).toBe('live');
  });

  test('give a retirement to the other player, and keep the points', async () => {
    const lockState = 'LockedEndOfMatchRetired';
    await score({ players: REVERSED, gamescores: '11-7,5-3', winnerBecauseOf: 'B', lockState });
    const games = [
      { a: 7, b: 11 },
      { a: 3, b: 5 },
    ];
    expect(await first()).toMatchObject({ winner: 'A', ending: 'retired', games });
  });

  test('that cannot have happened are rejected with the reason', async () => {
    expect(await submit({ ...WON_BY_A, gamescores: '11-7,11-10,11-2' })).toMatchObject({
      result: 'NOK',
      message: expect.stringContaining('two clear points'),
      sourceFeedbackState: 'SourceRejectedResult',
    });
  });

  test('are taken back by an undo of match ball, but not by unlocking', async () => {
    await score(WON_BY_A);
    await score({ ...WON_BY_A, lockState: 'Unlocked' });
    expect((await semiFinal()).playerA?.name).toBe('Anika Bapat');
    await score({ gamescores: '11-7,11-5,10-9', lockState: 'Unlocked' });
    expect(await first()).toMatchObject({ status: 'live', winner: null });
    expect((await semiFinal()).playerA).toBeNull();
  });

  test('once submitted, outlast a late live score, and can be corrected for 10 minutes', async () => {
    await score(WON_BY_A);
    await submit(WON_BY_A);
    expect((await score({ gamescores: '11-7,11-5,10-9' })).status).toBe(409);
    expect((await submit({ ...WON_BY_A, gamescores: '11-7,11-5,11-8' })).result).toBe('OK');
    await wait(11);
    expect((await submit(WON_BY_A)).message).toBe(
      'This match has a result. Ask staff to correct it.',
    );
    expect((await first()).games[2]).toEqual({ a: 11, b: 8 });
  });

  test('stand once the winner is on court again', async () => {
    await score(WON_BY_A);
    await score(WON_BY_A, event.quarters[1]);
    await score({ gamescores: '1-0' }, await semiFinal());
    expect((await score({ gamescores: '11-7,11-5,10-9' })).status).toBe(409);
    expect((await semiFinal()).status).toBe('live');
  });

  test('never replace what staff entered', async () => {
    await score(WON_BY_A);
    await staff.call(organiserApi.enterResult, {
      params: { id: event.quarters[0].id },
      body: { games: [], ending: 'walkover', winner: 'B' },
    });
    expect((await submit(WON_BY_A)).result).toBe('NOK');
    expect(await first()).toMatchObject({ winner: 'B', ending: 'walkover' });
  });
});

test('a livestream link shows on its own court’s matches only, until it is removed', async () => {
  const setLink = (streamUrl: string | null) =>
    staff.attempt(liveApi.setStream, {
      params: { id: event.id },
      body: { court: 'Court 2', streamUrl },
    });
  const links = async () =>
    (await Promise.all(event.quarters.map(event.read))).map(({ streamUrl }) => streamUrl);
  expect((await setLink('javascript:void(0)')).body.message).toMatch(/must start with http/);
  await setLink('https://video.example/2');
  expect(await links()).toEqual([null, 'https://video.example/2', null, null]);
  await setLink(null);
  expect(await links()).toEqual([null, null, null, null]);
});
