import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { deletionApi } from '@squash/core/deletion/api';
import { drawsApi } from '@squash/core/draws/api';
import { laddersApi } from '@squash/core/ladders/api';
import { leaguesApi } from '@squash/core/leagues/api';
import { historyOf } from '../matches/testMatches';
import { planWalk } from '../testing/routeWalk';
import { sharedTestServer } from '../testing/testServer';
import { youtubeAccounts, youtubeConsents } from '../videos/tables';
import { MockYoutube } from '../videos/youtube/mockYoutube';
import { Footprint } from './testFootprint';
import { searchFiles, searchTables, tablesAboutPeople } from './testSearch';

/** Where the empty account's ID may stay, because other people's records rest on it. */
const KEPT = [
  'deletion_requests.user_id',
  'league_teams.captain_id',
  'league_ties.away_line_up',
  'league_ties.home_line_up',
  'match_disputes.key',
  'match_disputes.raised_by',
  'matches.entered_by',
  'matches.organiser_id',
  'matches.player_a_id',
  'matches.player_b_id',
  'tournaments.organiser_id',
  'users.id',
];

const smtp = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  disabledCommands: ['STARTTLS'],
  onData: (message, _, done) => void message.on('end', done).resume(),
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
const youtube = await new MockYoutube().start();
const server = sharedTestServer({
  now: '2030-03-01T06:00:00Z',
  onDisk: true,
  settings: {
    ...youtube.settings,
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'squash@test.example',
  },
});
afterAll(() => Promise.all([youtube.stop(), new Promise((closed) => smtp.close(closed))]));

let footprint: Footprint;
let draws, league, resultsBefore;
const filled = new Set<string>();

async function columnsWithTheirId() {
  const { id = [] } = await searchTables(server.context, { id: footprint.leaver.id });
  for (const column of id) filled.add(column.split('.')[0]);
  return id;
}

const readDraw = async ({ id }) =>
  (await footprint.rival.call(drawsApi.draw, { params: { id, category: 'GU15' } })).items;

async function rivalsResults() {
  const { rival } = footprint;
  const result = ({ id, status, games, winner }) => ({ id, status, games, winner });
  return {
    rating: (await rival.call(accountsApi.me)).rating,
    matches: (await historyOf(rival)).map(result),
    draws: (await Promise.all(draws.map(readDraw))).flat().map(result),
    standings: (await rival.call(leaguesApi.read, { params: league })).groups,
  };
}

/** The routes that show the name, photo, phone number or address to the rival or to staff. */
async function routesShowingProfile() {
  const { name, phone, email, 'profile photo': photo } = footprint.traces;
  const openApi = (await server.http.inject('/openapi.json')).json();
  const reads = planWalk(openApi, footprint.ids, { q: '', category: 'GU15', limit: 200 });
  const showing = new Set<string>();
  for (const { token } of [footprint.rival, footprint.staff]) {
    for (const { path, calls } of reads.filter(({ method }) => method === 'GET')) {
      for (const { url } of calls) {
        const reply = await server.http.inject({
          url,
          headers: { authorization: `Bearer ${token}` },
        });
        if (reply.statusCode >= 500) throw new Error(`${path} fails`);
        if ([name, phone, email, photo].some((trace) => reply.body.includes(trace)))
          showing.add(path);
      }
    }
  }
  return [...showing];
}

beforeAll(async () => {
  footprint = await Footprint.begin(server);
  await footprint.profile();
  await footprint.conversations();
  await footprint.clubLife();
  await footprint.matches();
  draws = [await footprint.federationDraw(), await footprint.localDraw()];
  league = await footprint.league();
  await footprint.videos(youtube);

  const { db } = server.context;
  footprint.traces['YouTube token'] = (
    await db.select().from(youtubeAccounts)
  )[0].sealedRefreshToken;
  footprint.traces['YouTube consent'] = (await db.select().from(youtubeConsents))[0].codeVerifier;
  await db.execute('analyze');
  resultsBefore = await rivalsResults();
  await columnsWithTheirId();
});

describe('before the request', () => {
  test('the searches find every trace', async () => {
    const { traces } = footprint;
    expect(Object.keys(await searchTables(server.context, traces))).toEqual(Object.keys(traces));
    const onDisk = server.context.config.databaseUrl
      ? ['profile photo', 'post photo']
      : Object.keys(traces);
    expect(Object.keys(await searchFiles(server.context, traces)).sort()).toEqual(onDisk.sort());
    expect(await routesShowingProfile()).toEqual(
      expect.arrayContaining([
        '/players/{id}',
        '/requests',
        '/matches',
        '/alerts',
        '/admin/support',
      ]),
    );
  });
});

describe('straight after the request', () => {
  beforeAll(() => footprint.leaver.call(deletionApi.request).then(() => undefined));

  test('the person has rows in every table about people: fill a new one in testFootprint.ts', async () => {
    await columnsWithTheirId();
    const tables = await tablesAboutPeople(server.context);
    expect(tables.filter((table) => !filled.has(table))).toEqual([]);
  });

  test('no route shows the profile, even to a playing partner or to staff', async () => {
    expect(await routesShowingProfile()).toEqual([]);
  });
});

describe('30 days after the request', () => {
  beforeAll(() => server.setClock('2030-03-31T06:00:00Z'));

  test("no table holds a trace, apart from the federation's own record of its ID", async () => {
    expect(await searchTables(server.context, footprint.traces)).toEqual({
      federationId: ['federation_players.federation_id'],
    });
    expect((await columnsWithTheirId()).filter((column) => !KEPT.includes(column))).toEqual([]);
    expect([...youtube.refreshTokens]).toEqual([]);
  });

  test('no file holds a trace, the embedded database and its log included', async () => {
    const { federationId, ...traces } = footprint.traces;
    expect(await searchFiles(server.context, traces)).toEqual({});
  });

  test("an opponent's results, rating, draws and standings are whole", async () => {
    const { rival, club } = footprint;
    expect(resultsBefore.matches).toHaveLength(7);
    expect(await rivalsResults()).toEqual(resultsBefore);
    for (const { playerA, playerB } of await historyOf(rival)) {
      expect([playerA.name, playerB.name].sort()).toEqual(['Former player', 'Rival']);
    }
    const [{ playerA, playerB }] = await readDraw(draws[1]);
    expect([playerA.name, playerB.name].sort()).toEqual(['Former player', 'Rival']);
    expect((await rival.call(laddersApi.read, { params: club })).items).toMatchObject([
      { position: 1, player: { name: 'Rival' } },
    ]);
    expect(await routesShowingProfile()).toEqual([]);
  });
});
