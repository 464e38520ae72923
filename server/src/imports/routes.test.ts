import { alertsApi } from '@squash/core/alerts/api';
import { importsApi } from '@squash/core/imports/api';
import { MAX_IMPORT_BYTES } from '@squash/core/imports/limits';
import { tournamentsApi } from '@squash/core/tournaments/api';
import { beforeAll, expect, it } from 'vitest';
import type { TestUser } from '../testing/apiClient';
import { sharedTestServer } from '../testing/testServer';
import { calendarImporter } from './calendar/importer';
import { registerImporter } from './importers';

const server = sharedTestServer({ now: '2027-01-06T06:00:00Z' });
const calendarImport = importsApi.run('calendar');
let staff: TestUser;

beforeAll(async () => {
  staff = await server.staff();
});

const fileOf = (...rows: string[]) => ({
  name: 'calendar.csv',
  content: ['Tournament,City,Dates,Entries close,Status', ...rows].join('\n'),
});
const commit = (...rows: string[]) =>
  staff.call(calendarImport, { file: fileOf(...rows), query: { commit: 'true' } });
const listed = async (q: string) =>
  (await server.call(tournamentsApi.list, { query: { q, limit: 200 } })).items;

it('previews without saving, then commits what it previewed', async () => {
  const rows = ['Banyan Open,Poona,5-8 Feb 2027,22/01/2027,', 'Banyan Cup,Pune,30 Feb 2027,,'];
  const preview = await staff.call(calendarImport, { file: fileOf(...rows) });
  expect(preview).toMatchObject({ committed: false, created: 1, problems: [{ row: 3 }] });
  expect(await listed('Banyan')).toEqual([]);

  expect(await commit(...rows)).toEqual({ ...preview, committed: true });
  expect(await listed('Banyan')).toMatchObject([
    { city: 'Pune', countryCode: 'IN', source: 'federation', entryClose: '2027-01-22' },
  ]);
});

it('gives rows the country and year of the options', async () => {
  const query = { commit: 'true', country: 'eg', year: 2027 };
  await staff.call(calendarImport, { file: fileOf('Nile Open,Cairo,MAR 19 - MAR 23,,'), query });
  expect(await listed('Nile')).toMatchObject([{ countryCode: 'EG', endDate: '2027-03-23' }]);
});

it('alerts watchers to a change only, and never deletes a missing row', async () => {
  const rows = ['Teak Open,Agra,5-8 Mar 2027,,', 'Teak Cup,Agra,2 Apr 2027,,'];
  await commit(...rows);
  const before = await listed('Teak');
  const watcher = await server.newPlayer('Asha Rao');
  await watcher.call(tournamentsApi.watch, { params: { id: before[0]!.id } });

  expect(await commit(...rows)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  expect(await listed('Teak')).toEqual(before);
  expect((await watcher.call(alertsApi.list)).items).toEqual([]);

  expect(await commit('Teak Open,Agra,12-15 Mar 2027,,')).toMatchObject({ created: 0, updated: 1 });
  expect((await listed('Teak')).map(({ id }) => id)).toEqual(before.map(({ id }) => id));
  expect((await watcher.call(alertsApi.list)).items).toMatchObject([
    { kind: 'tournament_changed' },
  ]);
});

it('creates each tournament once when one file is committed several times at once', async () => {
  const rows = Array.from({ length: 30 }, (_, day) => `Lotus ${day},Agra,${day + 1} May 2027,,`);
  const reports = await Promise.all([commit(...rows), commit(...rows), commit(...rows)]);
  expect(reports.map(({ created }) => created).sort()).toEqual([0, 0, 30]);
  expect(await listed('Lotus')).toHaveLength(30);
});

it('keeps nothing of a commit that fails part-way', async () => {
  registerImporter(server.context, {
    ...calendarImporter,
    async plan(context, input) {
      const save = await calendarImporter.plan(context, input);
      return () => save().then(() => Promise.reject(new Error('The disk is full')));
    },
  } satisfies typeof calendarImporter);
  server.context.log.level = 'silent';
  await expect(commit('Neem Open,Agra,5 Jun 2027,,')).rejects.toThrow(/500/);
  await server.restart();
  expect(await listed('Neem')).toEqual([]);
});

it('is for staff only, and lists the kinds that it serves', async () => {
  const player = await server.newPlayer('Dev Shah');
  const file = fileOf('Peepal Open,Agra,5 Jun 2027,,');
  expect((await server.attempt(calendarImport, { file })).status).toBe(401);
  expect((await player.attempt(calendarImport, { file })).status).toBe(403);
  expect((await player.attempt(importsApi.kinds)).status).toBe(403);
  expect((await staff.call(importsApi.kinds)).items[0]).toMatchObject({ kind: 'calendar' });
});

it.each([
  [{}, 400, /file/],
  [{ file: fileOf() }, 422, /no rows/],
  [{ file: fileOf('A,,1 May,,'), query: { year: '27' } }, 400, /four digits/],
  [{ file: fileOf('A,,1 May,,'), query: { country: 'ZZ' } }, 400, /ZZ/],
  [{ file: { name: 'big.csv', content: 'x'.repeat(MAX_IMPORT_BYTES + 1) } }, 413, /10 MB/],
])('refuses a bad request with its cause (%#)', async (input, status, cause) => {
  expect(await staff.attempt(calendarImport, input)).toEqual({
    status,
    body: { message: expect.stringMatching(cause) },
  });
});
