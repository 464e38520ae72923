import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { importsApi } from '@squash/core/imports/api';
import { matchesApi, matchRoom, scoreUpdated } from '@squash/core/matches/api';
import { mediaApi } from '@squash/core/media/api';
import { logOf } from '@squash/core/scoring/sampleLogs';
import { tournamentsApi } from '@squash/core/tournaments/api';
import { venuesApi } from '@squash/core/venues/api';
import { alertsOf, between, twoPlayers } from './matches/testMatches';
import { DUE_WORK } from './platform/jobQueue';
import { callerFor, overHttp } from './testing/apiClient';
import { scratchDatabase } from './testing/scratchPostgres';
import { startServerProcess } from './testing/serverProcess';
import { connectSocket, stayInRoom } from './testing/sockets';
import { nextEvent } from './testing/testServer';

let database, dataDir, inspector, first, second;

// Both start at once on an empty database, and both want to seed it.
beforeAll(async () => {
  database = await scratchDatabase(process.env.TEST_DATABASE_URL);
  dataDir = await mkdtemp(join(tmpdir(), 'squash-shared-'));
  const settings = { DATABASE_URL: database.url, DATA_DIR: dataDir, SEED: 'demo' };
  [first, second] = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
  inspector = new pg.Client(database.url);
  await inspector.connect();
});
afterAll(async () => {
  await Promise.all([first?.stop(), second?.stop(), inspector?.end()]);
  await database.drop();
  await rm(dataDir, { recursive: true });
});

const eventually = (read) => expect.poll(read, { timeout: 30_000 });
const onSecond = ({ token }) => callerFor(overHttp(second.origin), token);

async function socketOnSecond(user) {
  const socket = await connectSocket(second.origin, user);
  onTestFinished(() => void socket.close());
  return socket;
}

async function importOnFirst(kind, content) {
  const file = { name: `${kind}.csv`, content };
  const staff = await first.staff();
  const report = await staff.call(importsApi.run(kind), { file, query: { commit: true } });
  expect(report).toMatchObject({ created: 1, problems: [] });
}

/** A match to mark on the first server, with a viewer on the second. */
async function watchedMatch() {
  const [asha, meera] = await twoPlayers(first);
  const params = { id: randomUUID() };
  await asha.call(matchesApi.setUp, { params, body: between(asha, meera) });
  const viewer = await socketOnSecond(meera);
  await stayInRoom(viewer, matchRoom(params.id));
  const post = (events) => asha.call(matchesApi.addEvents, { params, body: { events } });
  return { viewer, post };
}

it('brings both up, with one demo', async () => {
  for (const server of [first, second]) {
    expect((await fetch(`${server.origin}/health`)).status).toBe(200);
    const query = { q: 'Peshwa Junior Trophy' };
    await eventually(() => server.call(tournamentsApi.list, { query })).toMatchObject({ total: 1 });
  }
});

it('carries each score to a viewer on the other server, once and in order', async () => {
  const { viewer, post } = await watchedMatch();
  const heard = [];
  viewer.on(scoreUpdated.name, ({ events }) => heard.push(...events.map(({ seq }) => seq)));
  const log = logOf(Array(10).fill('pointA'));
  for (const event of log) await post([event]);
  await eventually(() => heard).toEqual(log.map(({ seq }) => seq));
});

it('carries an update that is too long for a notification', async () => {
  const { viewer, post } = await watchedMatch();
  const update = nextEvent(viewer, scoreUpdated);
  await post(logOf(Array(300).fill('let')));
  expect((await update).events).toHaveLength(300);
});

it('shows an import on the other server', async () => {
  const venues = () => second.call(venuesApi.list, { query: { q: 'Twin Courts' } });
  expect((await venues()).total).toBe(0);
  await importOnFirst('venues', 'Name,City,Type,Lat,Lng\nTwin Courts,Pune,club,18.5,73.8');
  await importOnFirst('calendar', 'Name,City,Start,End\nTwin Open,Pune,2040-03-20,2040-03-23');
  await eventually(venues).toMatchObject({ total: 1 });
  const query = { q: 'Twin Open' };
  await eventually(() => second.call(tournamentsApi.list, { query })).toMatchObject({ total: 1 });
});

it("serves one server's photo from the other", async () => {
  const create = { width: 8, height: 8, channels: 3, background: 'white' };
  const file = { name: 'photo.png', content: await sharp({ create }).png().toBuffer() };
  const { url } = await (
    await first.newPlayer('Keen Photographer')
  ).call(mediaApi.upload, { file });
  expect((await fetch(second.origin + url)).status).toBe(200);
});

it('holds a sign-out on the other server, for the socket too', async () => {
  const player = await first.newPlayer('Leaving Player');
  expect((await onSecond(player).attempt(accountsApi.me)).status).toBe(200);
  const socket = await socketOnSecond(player);
  await player.call(accountsApi.signOut);
  expect((await onSecond(player).attempt(accountsApi.me)).status).toBe(401);
  await eventually(() => socket.connected).toBe(false);
  await expect(socketOnSecond(player)).rejects.toThrow('Your session has ended');
});

it('catches up on what it missed while its listening connections were down', async () => {
  const { viewer, post } = await watchedMatch();
  const leaver = await first.newPlayer('Unheard Leaver');
  const leaverSocket = await socketOnSecond(leaver);
  const back = nextEvent(viewer, { name: 'connect' });
  await inspector.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query ilike 'listen %'`);
  await leaver.call(accountsApi.signOut);
  await importOnFirst('calendar', 'Name,City,Start,End\nUnheard Cup,Pune,2040-04-20,2040-04-23');

  const query = { q: 'Unheard Cup' };
  await eventually(() => second.call(tournamentsApi.list, { query })).toMatchObject({ total: 1 });
  await eventually(() => leaverSocket.active).toBe(false);
  await back;
  // Acknowledged after the join that the reconnection sent.
  await stayInRoom(viewer, matchRoom(randomUUID()));
  const update = nextEvent(viewer, scoreUpdated);
  await post(logOf(['pointB']));
  expect((await update).games).toEqual([{ a: 0, b: 1 }]);
});

it('shares the runs of the jobs, one to a minute', async () => {
  const runs = async () => {
    const { rows } = await inspector.query('select * from pgboss.job where name = $1', [DUE_WORK]);
    return rows;
  };
  await eventually(runs).toContainEqual(expect.objectContaining({ state: 'completed' }));
  const minutes = (await runs()).map((run) => Math.floor(run.created_on / 60_000));
  expect(new Set(minutes).size).toBe(minutes.length);
});

it('sends each reminder once, even if both servers run the jobs together', async () => {
  await importOnFirst(
    'calendar',
    'Name,City,Start,End,Entries close\nReminder Cup,Pune,2040-05-25,2040-05-27,2040-05-20',
  );
  const { items } = await first.call(tournamentsApi.list, { query: { q: 'Reminder Cup' } });
  const watcher = await first.newPlayer('Watchful Parent');
  await watcher.call(tournamentsApi.watch, { params: { id: items[0].id } });
  const reminders = async () =>
    (await alertsOf(watcher)).filter(({ kind }) => kind === 'entry_deadline');

  for (const [day, sent] of [
    ['13', 1],
    ['14', 1],
    ['17', 2],
    ['18', 2],
  ]) {
    await Promise.all([first, second].map((server) => server.setClock(`2040-05-${day}T06:00:00Z`)));
    expect(await reminders()).toHaveLength(sent);
  }
});
