import { beforeAll, describe, expect, test } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { federationApi } from '@squash/core/federation/api';
import { importsApi } from '@squash/core/imports/api';
import { liveApi } from '@squash/core/live/api';
import { postFor, startFedEvent, WON_BY_A } from '../live/testFeed';
import type { TestUser } from '../testing/apiClient';
import { sharedTestServer } from '../testing/testServer';

const server = sharedTestServer();
let staff: TestUser;

const RANKINGS = `Month,Category,Rank,Federation ID,Player,Points
2027-01,Girls U15,1,F1,Anika Bapat,"1,250.5"
2027-01,Girls U15,=2,f2,Bela Dixit,900
2027-01,Girls U15,=2,F3,Charvi Gupte,900
2026-12,Girls U15,4,F1,Anika Bapat,700
2027-01,Women,31,F1,Anika Bapat,`;
const TITLES = `Year,Tournament,Category,Federation ID,Winner
2026,Monsoon Open,GU15,F1,Anika Bapat
2024,Monsoon Open,GU13,F1,Anika Bapat`;

const load = (kind: 'rankings' | 'titles', content: string, query = {}) =>
  staff.call(importsApi.run(kind), {
    query: { commit: true, ...query },
    file: { name: `${kind}.csv`, content },
  });
const table = (query = {}) => staff.call(federationApi.rankings, { query });

beforeAll(async () => {
  staff = await server.staff();
  expect(await table()).toMatchObject({ items: [], category: null, months: [] });
  await load('rankings', RANKINGS);
  await load('titles', TITLES);
});

describe('imports', () => {
  test('the latest month opens first, in the reader’s own category if it has one', async () => {
    const first = await table({ limit: 2 });
    expect(first).toMatchObject({ category: 'GU15', months: ['2027-01', '2026-12'] });
    const rest = await table({ cursor: first.nextCursor });
    expect([...first.items, ...rest.items]).toMatchObject([
      { rank: 1, points: 1250.5, player: { name: 'Anika Bapat' } },
      { rank: 2, player: { federationId: 'F2' } },
      { rank: 2, player: { federationId: 'F3' } },
    ]);
    const woman = await server.newPlayer('Meera Nair', { categories: ['WOMEN'] });
    expect((await woman.call(federationApi.rankings)).items).toMatchObject([
      { rank: 31, points: null },
    ]);
  });

  test('the same files again change nothing, and a preview stores nothing', async () => {
    expect(await load('rankings', RANKINGS)).toMatchObject({ created: 0, unchanged: 5 });
    expect(await load('titles', TITLES)).toMatchObject({ created: 0, unchanged: 2 });
    const preview = 'Category,Rank,ID,Name\nMEN,1,M1,Dev Apte';
    expect((await load('rankings', preview, { commit: false, month: '2027-01' })).created).toBe(1);
    expect((await staff.call(federationApi.search, { query: { q: 'M1' } })).items).toEqual([]);
  });

  test('a corrected rank keeps the points that the file has no column for', async () => {
    const options = { month: '2026-11' };
    await load('rankings', 'Category;Rank;ID;Name;Points\nBU11;5;B1;Kian Nene;12,5', options);
    const report = await load('rankings', 'Category,Rank,ID,Name\nBU11,4,B1,Kian Nane', options);
    expect(report.rows[0]?.changes).toEqual([{ label: 'Rank', from: '5', to: '4' }]);
    expect(report.warnings[0]?.message).toBe('B1 is “Kian Nene”, and keeps that name');
    expect((await table({ category: 'BU11' })).items).toMatchObject([{ rank: 4, points: 12.5 }]);
  });

  test('a bad row is named with its cause, and the others go in', async () => {
    const report = await load(
      'rankings',
      `Month,Category,Rank,ID,Player
2027-01,BU13,1,C1,Jeet Kamat
2027-01,BU13,2,C1,Jeet Kamat
2027-01,U13,first,C2,Ojas Dixit
,BU13,3,C3,Parth Hegde
Provisional list`,
    );
    expect(report.created).toBe(1);
    expect(report.problems).toEqual([
      { row: 3, message: 'Row 2 ranks this player in the same category and month' },
      { row: 4, message: expect.stringMatching(/“U13” is not one category.*rank “first”/) },
      { row: 5, message: expect.stringContaining('The month is missing') },
    ]);
    expect(report.passedOver).toMatchObject([{ row: 6 }]);
  });

  test('a title has one winner, so a correction moves it', async () => {
    const title = (winner: string) =>
      load('titles', `Tournament,Category,ID,Winner\nWinter Cup,MEN,${winner}`, { year: 2025 });
    await title('W1,Dev Apte');
    expect((await title('W2,Harsh Oak')).rows[0]?.changes).toEqual([
      { label: 'Winner', from: 'Dev Apte (W1)', to: 'Harsh Oak (W2)' },
    ]);
    const [loser] = (await staff.call(federationApi.search, { query: { q: 'W1' } })).items;
    expect((await staff.call(federationApi.player, { params: loser })).records).toEqual([]);
  });
});

describe('claims', () => {
  const decide = (user: TestUser, federationId: string, verified = true, by = staff) =>
    by.attempt(federationApi.decideClaim, { params: user, body: { federationId, verified } });
  const recordOf = async (user: TestUser) =>
    (await staff.call(federationApi.ofAccount, { params: user })).player;

  test('ranks and titles join a profile only once staff verify, and only while it is visible', async () => {
    const anika = await server.newPlayer('Anika B', { federationId: 'f1' });
    expect(await recordOf(anika)).toBeNull();
    expect((await decide(anika, 'F1', true, anika)).status).toBe(403);
    expect((await staff.call(federationApi.claims, { query: { q: 'f1' } })).items).toMatchObject([
      { account: { name: 'Anika B' }, player: { name: 'Anika Bapat' }, verified: false },
    ]);

    await decide(anika, 'F1');
    const record = await recordOf(anika);
    expect(record?.records).toMatchObject([
      { category: 'GU15', ranks: [{ rank: 1 }, { rank: 4 }], titles: [{ year: 2026 }] },
      { category: 'WOMEN', ranks: [{ rank: 31, month: '2027-01' }], titles: [] },
      { category: 'GU13', ranks: [], titles: [{ tournamentName: 'Monsoon Open', year: 2024 }] },
    ]);

    await anika.call(accountsApi.editProfile, { body: { hidden: true } });
    expect(await recordOf(anika)).toBeNull();
    expect((await staff.call(federationApi.player, { params: record! })).userId).toBeNull();
  });

  test('one ID has one verified account, even when two are verified at once', async () => {
    const claimants = [
      await server.newPlayer('Bela One', { federationId: 'F2' }),
      await server.newPlayer('Bela Two', { federationId: 'F2' }),
    ];
    const statuses = (await Promise.all(claimants.map((user) => decide(user, 'F2')))).map(
      ({ status }) => status,
    );
    expect(statuses.toSorted()).toEqual([200, 409]);
    await decide(claimants[statuses.indexOf(200)]!, 'F2', false);
    expect((await decide(claimants[statuses.indexOf(409)]!, 'F2')).status).toBe(200);
  });

  test('an ID that was changed after staff looked at it is not verified', async () => {
    const user = await server.newPlayer('Charvi Gupte', { federationId: 'F3' });
    await user.call(accountsApi.editProfile, { body: { federationId: 'F1' } });
    expect((await decide(user, 'F3')).body.message).toMatch(/no longer names F3/);
    expect((await user.call(accountsApi.me)).federationVerified).toBe(false);
  });

  test('a result moves the rating only while both claims are verified', async () => {
    const event = await startFedEvent(server);
    const winner = await server.newPlayer('Anika Bapat', { federationId: 'T1A' });
    const loser = await server.newPlayer('Bela Dixit', { federationId: 'T1B' });
    const rating = async () => (await winner.call(accountsApi.me)).rating;
    await server.call(liveApi.postResult, postFor(event, event.quarters[0], WON_BY_A));
    expect(await rating()).toBe(1500);
    await decide(winner, 'T1A');
    await decide(loser, 'T1B');
    expect(await rating()).toBeCloseTo(1519.2);
    await decide(loser, 'T1B', false);
    expect(await rating()).toBeCloseTo(1500);
  });
});
