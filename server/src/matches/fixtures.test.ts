import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { matchesApi } from '@squash/core/matches/api';
import type { FixtureRef } from '@squash/core/matches/match';
import type { TestUser } from '../testing/apiClient';
import { sharedTestServer } from '../testing/testServer';
import { confirmFixtureResult, enterFixtureResult, removeFixtureResult } from './fixtureResults';
import { registerFixtureKind, type Fixture } from './fixtures';
import {
  between,
  CLOSE_LOSS,
  entryAgainst,
  gamesFrom,
  historyOf,
  markMatch,
  ratingsOf,
  STRAIGHT_WIN,
  tapsFor,
  twoPlayers,
} from './testMatches';

const { setUp, finalise } = matchesApi;
const server = sharedTestServer();
let a: TestUser, b: TestUser, organiser: TestUser;
let ref: FixtureRef, fixture: Fixture, heard: string[];

beforeEach(async () => {
  [a, b] = await twoPlayers(server);
  organiser = await server.newPlayer('Kabir Shah');
  ref = { kind: 'rubber', id: randomUUID() };
  heard = [];
  fixture = {
    playerA: { userId: a.id, name: a.name },
    playerB: { userId: b.id, name: b.name },
    bestOf: 5,
    label: 'Winter League',
    link: '/leagues/winter',
    source: 'rubber',
    organiserId: organiser.id,
    countsAtOnce: true,
  };
  registerFixtureKind(server.context, 'rubber', {
    load: async () => fixture,
    mayMark: async (_, user) => user.id === organiser.id,
    onProgress: async () => void heard.push('progress'),
    onResult: async (_, __, outcome) =>
      void heard.push(`result ${outcome?.result.winner ?? 'removed'}`),
    onConfirmed: async () => void heard.push('confirmed'),
    onReversed: async () => void heard.push('reversed'),
  });
});

const enter = (score: string) =>
  enterFixtureResult(server.context, ref, {
    result: { games: gamesFrom(score) },
    by: { id: organiser.id, staff: false },
  });
const mark = (score: string) =>
  markMatch(organiser, { ...between(a, b), fixture: ref }, tapsFor(score));

it('moves history and ratings once through entry, repeat, correction and removal', async () => {
  const [id, again] = await Promise.all([enter(STRAIGHT_WIN), enter(STRAIGHT_WIN)]);
  expect(await ratingsOf(a, b)).toEqual([1519.2, 1480.8]);
  expect([again, await enter(CLOSE_LOSS)]).toEqual([id, id]);
  expect(await ratingsOf(a, b)).toEqual([1484, 1516]);
  expect(await historyOf(a)).toMatchObject([
    { source: 'rubber', winner: 'B', fixture: { label: 'Winter League' } },
  ]);

  await removeFixtureResult(server.context, ref);
  expect([await ratingsOf(a, b), await historyOf(a)]).toEqual([[1500, 1500], []]);
  expect(heard).toEqual([
    'result A',
    'confirmed',
    'reversed',
    'result B',
    'confirmed',
    'reversed',
    'result removed',
  ]);
});

it('holds a marked rubber until its area confirms it', async () => {
  fixture.countsAtOnce = false;
  const match = await organiser.call(finalise, await mark(STRAIGHT_WIN));
  expect(match.status).toBe('pending');
  expect((await b.attempt(matchesApi.confirm, { params: match })).status).toBe(409);
  expect(await enter(STRAIGHT_WIN)).toBe(match.id);
  expect(await ratingsOf(a, b)).toEqual([1500, 1500]);

  await Promise.all([
    confirmFixtureResult(server.context, ref),
    confirmFixtureResult(server.context, ref),
  ]);
  expect(await ratingsOf(a, b)).toEqual([1519.2, 1480.8]);
  expect(heard).toEqual(['progress', 'result A', 'confirmed']);
});

it('is one match when two consoles and a typed result agree', async () => {
  const consoles = [await mark(STRAIGHT_WIN), await mark(STRAIGHT_WIN)];
  const [, ...replies] = await Promise.all([
    enter(STRAIGHT_WIN),
    ...consoles.map((match) => organiser.call(finalise, match)),
  ]);
  expect(replies).toMatchObject(consoles.map(({ params }) => ({ ...params, status: 'confirmed' })));
  expect(await historyOf(a)).toHaveLength(1);
  expect(await ratingsOf(a, b)).toEqual([1519.2, 1480.8]);
});

it('answers 409 to a console that disagrees, and lets the organiser choose its version', async () => {
  await enter(STRAIGHT_WIN);
  const match = await mark(CLOSE_LOSS);
  expect((await organiser.attempt(finalise, match)).status).toBe(409);
  expect((await organiser.attempt(finalise, match)).status).toBe(409);
  expect(await ratingsOf(a, b)).toEqual([1500, 1500]);

  const [disputed, ...others] = (await organiser.call(matchesApi.disputes)).items;
  expect([disputed!.winner, disputed!.disputes.length, others]).toEqual(['A', 1, []]);
  const result = disputed!.disputes[0]!.otherResult!;
  await organiser.call(matchesApi.settle, {
    params: disputed!,
    body: { decision: 'correct', result },
  });
  expect(await organiser.call(finalise, match)).toMatchObject({ status: 'confirmed', winner: 'B' });
  expect(await ratingsOf(a, b)).toEqual([1484, 1516]);
  expect(heard).not.toContain('progress');
});

it('is marked only by those allowed, and only as it was scheduled', async () => {
  const body = { ...between(a, b), fixture: ref };
  const params = { id: randomUUID() };
  expect((await a.attempt(setUp, { params, body })).status).toBe(403);
  for (const wrong of [between(b, a), { format: { bestOf: 3 as const } }]) {
    expect((await organiser.attempt(setUp, { params, body: { ...body, ...wrong } })).status).toBe(
      422,
    );
  }
  const match = await mark(STRAIGHT_WIN);
  fixture.playerB = { userId: null, name: 'A reserve' };
  expect((await organiser.attempt(finalise, match)).body.message).toMatch(
    /players of this fixture changed/,
  );
});

it('lets a player record it where that is allowed, in the fixture’s order and only once', async () => {
  const body = { ...entryAgainst(a), fixture: ref };
  expect((await b.attempt(matchesApi.record, { body })).status).toBe(403);
  fixture.playersMayRecord = true;
  expect((await organiser.attempt(matchesApi.record, { body })).status).toBe(403);
  const match = await b.call(matchesApi.record, { body });
  expect(match).toMatchObject({ playerBId: b.id, winner: 'B', games: gamesFrom('5-11 6-11 7-11') });
  expect((await b.attempt(matchesApi.record, { body })).status).toBe(409);
  await a.call(matchesApi.confirm, { params: match });
  expect(heard).toEqual(['result B', 'confirmed']);
});
