import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { matchesApi } from '@squash/core/matches/api';
import { blocks, users } from '../accounts/tables';
import type { TestUser } from '../testing/apiClient';
import { sharedTestServer } from '../testing/testServer';
import { purgeMatches } from './purge';
import {
  alertsOf,
  between,
  CLOSE_LOSS,
  entryAgainst,
  gamesFrom,
  historyOf,
  markMatch,
  playMatch,
  ratingsOf,
  STRAIGHT_WIN,
  tapsFor,
  twoPlayers,
} from './testMatches';

const { record, confirm, dispute, withdraw, settle, read } = matchesApi;
const server = sharedTestServer({ now: '2026-01-10T06:00:00Z' });
let a: TestUser, b: TestUser;

beforeEach(async () => {
  [a, b] = await twoPlayers(server);
});

const recorded = async () => ({ params: await a.call(record, { body: entryAgainst(b) }) });
const marked = async () => ({
  params: await a.call(
    matchesApi.finalise,
    await markMatch(a, between(a, b), tapsFor(STRAIGHT_WIN)),
  ),
});
const passDays = (days: number) => server.setClock(server.context.clock.daysFromNow(days));

describe('a recorded match', () => {
  it('stays pending and does not count when the opponent lets 7 days pass', async () => {
    const match = await recorded();
    expect((await alertsOf(b)).map(({ kind }) => kind)).toEqual(['match_to_confirm']);
    expect((await b.call(matchesApi.toConfirm)).items).toHaveLength(1);
    expect((await a.call(matchesApi.toConfirm)).items).toEqual([]);
    await passDays(7.01);
    expect(await b.attempt(confirm, match)).toMatchObject({
      status: 409,
      body: { message: expect.stringMatching(/7 days/) },
    });
    expect(await historyOf(b)).toMatchObject([
      { status: 'pending', lapsed: true, can: { confirm: false, dispute: false } },
    ]);
    expect((await b.call(matchesApi.toConfirm)).items).toEqual([]);
    expect(await ratingsOf(a, b)).toEqual([1500, 1500]);
  });

  it('counts once when the opponent confirms on the last day, twice at once', async () => {
    const match = await recorded();
    await passDays(6.9);
    expect((await a.attempt(confirm, match)).status).toBe(403);
    expect((await (await server.staff()).attempt(confirm, match)).status).toBe(403);
    await Promise.all([b.call(confirm, match), b.call(confirm, match)]);
    expect(await ratingsOf(a, b)).toEqual([1519.2, 1480.8]);
    expect((await alertsOf(a)).map(({ kind }) => kind)).toEqual(['match_confirmed']);
  });

  it('can be withdrawn by the one who recorded it, until it is confirmed', async () => {
    const match = await recorded();
    expect((await b.attempt(withdraw, match)).status).toBe(403);
    await a.call(withdraw, match);
    expect((await b.attempt(confirm, match)).status).toBe(409);
    expect(await historyOf(b)).toEqual([]);
    expect((await a.attempt(withdraw, { params: await playMatch(a, b) })).status).toBe(409);
  });

  it('is stored once after a lost reply, or when both players record it', async () => {
    const body = { ...entryAgainst(b), id: randomUUID() };
    await Promise.all([a.call(record, { body }), a.call(record, { body })]);
    const mirrored = await b.attempt(record, { body: entryAgainst(a, '5-11 6-11 7-11') });
    expect(mirrored.body.message).toMatch(/opponent has recorded this match/);
    expect(await historyOf(a)).toHaveLength(1);
  });

  it('is refused, with the reason, when it cannot have happened', async () => {
    const blocker = await server.newPlayer('Kabir Shah');
    await server.context.db
      .insert(blocks)
      .values({ blockerId: blocker.id, blockedId: a.id, createdAt: new Date() });
    const cases = [
      [entryAgainst(b, '11-0 11-10 11-3'), /Game 2: 11–10 .* two clear/],
      [entryAgainst(a), /other than yourself/],
      [entryAgainst(blocker), /Opponent not found/],
      [{ ...entryAgainst(b), date: '2030-01-01' }, /future/],
      [{ ...entryAgainst(b), venueId: randomUUID() }, /Venue not found/],
    ] as const;
    for (const [body, reason] of cases)
      expect((await a.attempt(record, { body })).body.message).toMatch(reason);
    expect((await a.call(record, { body: entryAgainst(b, '11-0 17-15 11-9') })).winner).toBe('A');
  });
});

describe('a dispute', () => {
  it('takes the rating back until staff settle it, and is shown only to those concerned', async () => {
    const match = await marked();
    const [staff, outsider] = [await server.staff(), await server.newPlayer('Kabir Shah')];
    expect((await outsider.attempt(dispute, match)).status).toBe(403);
    await b.call(dispute, { ...match, body: { reason: 'I won that one' } });
    await b.call(dispute, match);
    expect(await ratingsOf(a, b)).toEqual([1500, 1500]);
    expect((await outsider.call(read, match)).disputes).toEqual([]);
    expect((await b.call(matchesApi.disputes)).items).toEqual([]);
    expect((await staff.call(matchesApi.disputes)).items).toMatchObject([
      { disputes: [{ raisedBy: 'Meera Nair', reason: 'I won that one' }], can: { settle: true } },
    ]);

    const body = { decision: 'correct', result: { games: gamesFrom(CLOSE_LOSS) } } as const;
    expect((await b.attempt(settle, { ...match, body })).status).toBe(403);
    await staff.call(settle, { ...match, body });
    expect((await staff.attempt(settle, { ...match, body })).status).toBe(409);
    expect((await a.attempt(dispute, match)).status).toBe(409);
    expect(await ratingsOf(a, b)).toEqual([1484, 1516]);
  });

  it('can end with the result struck out', async () => {
    const match = await recorded();
    await b.call(dispute, match);
    await (await server.staff()).call(settle, { ...match, body: { decision: 'void' } });
    expect(await historyOf(a)).toEqual([]);
    expect(await ratingsOf(a, b)).toEqual([1500, 1500]);
  });

  it('comes too late after 7 days', async () => {
    const match = await marked();
    await passDays(7.01);
    expect((await b.attempt(dispute, match)).status).toBe(409);
  });
});

describe('history', () => {
  it('pages latest first, and totals confirmed matches from either side', async () => {
    const other = await server.newPlayer('Kabir Shah');
    const played = [
      await playMatch(a, b),
      await playMatch(b, a, CLOSE_LOSS),
      await playMatch(a, other),
    ];
    const pending = (await recorded()).params;

    const first = await a.call(matchesApi.history, { query: { limit: 2, opponentId: b.id } });
    const second = await a.call(matchesApi.history, {
      query: { opponentId: b.id, cursor: first.nextCursor! },
    });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([
      pending.id,
      played[1]!.id,
      played[0]!.id,
    ]);
    expect(await a.call(matchesApi.headToHead, { params: b })).toMatchObject({
      matches: { won: 2, lost: 0 },
      games: { won: 6, lost: 2 },
      points: { won: 78, lost: 67 },
    });
    expect((await a.call(matchesApi.recentOpponents)).items.map(({ id }) => id)).toEqual([
      b.id,
      other.id,
    ]);
  });

  it('counts confirmed matches of the last 90 days, also when two are confirmed at once', async () => {
    const { context } = server;
    const count = () =>
      context.db.select({ played: users.recentMatches }).from(users).where(eq(users.id, b.id));
    await Promise.all([playMatch(a, b), playMatch(b, a, CLOSE_LOSS)]);
    await recorded();
    expect(await count()).toEqual([{ played: 2 }]);
    await passDays(90);
    expect(await count()).toEqual([{ played: 0 }]);
  });

  it('survives a purge as a result against "Former player", and loses what was theirs alone', async () => {
    await playMatch(a, b);
    await recorded();
    const withGuest = await markMatch(
      a,
      { playerA: { userId: a.id }, playerB: { name: 'Uncle Raj' } },
      [],
    );
    await server.context.db
      .update(users)
      .set({ deletionRequestedAt: new Date() })
      .where(eq(users.id, a.id));
    await purgeMatches(server.context, a.id);
    expect(await historyOf(b)).toMatchObject([
      { status: 'confirmed', playerA: { name: 'Former player' }, enteredByName: 'Former player' },
    ]);
    expect((await b.attempt(read, withGuest)).status).toBe(404);
    expect(await ratingsOf(b)).toEqual([1480.8]);
  });
});
