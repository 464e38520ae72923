import { beforeEach, describe, expect, it } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { alertsApi } from '@squash/core/alerts/api';
import { tournamentsApi } from '@squash/core/tournaments/api';
import { runJobs } from '../platform/jobs';
import { createServer } from '../server';
import { sharedTestServer } from '../testing/testServer';
import { tournamentsArea } from './area';
import { testFacts } from './testFacts';

const server = sharedTestServer();
const india = (day, time = '10:00') => `2030-${day}T${time}:00+05:30`;

beforeEach(() => server.setClock(india('03-01')));

async function watched(changes = {}, profile = {}) {
  const staff = await server.staff();
  const player = await server.newPlayer('Watcher', profile);
  const { id } = await staff.call(tournamentsApi.add, { body: testFacts(changes) });
  await player.call(tournamentsApi.watch, { params: { id } });
  return {
    id,
    player,
    edit: (more) =>
      staff.call(tournamentsApi.edit, { params: { id }, body: testFacts({ ...changes, ...more }) }),
    async heard(kind = 'entry_deadline') {
      const { items } = await player.call(alertsApi.list);
      return items
        .filter((alert) => alert.kind === kind)
        .map(({ text }) => text)
        .reverse();
    },
  };
}

const SEVEN = 'Test Open: Entries close in 7 days, on Sat 9 Mar.';
const THREE = 'Test Open: Entries close in 3 days, on Sat 9 Mar.';

describe('deadline reminders', () => {
  it('sends exactly two, across restarts and repeated watching', async () => {
    const { id, player, heard } = await watched();
    await server.setClock(india('03-02'));
    expect(await heard()).toEqual([SEVEN]);
    await server.restart();
    await player.call(tournamentsApi.watch, { params: { id } });
    for (const day of ['03-02', '03-06', '03-07', '03-09', '03-10'])
      await server.setClock(india(day));
    expect(await heard()).toEqual([SEVEN, THREE]);
  });

  it("waits for 09:00 in the watcher's zone, through a change to summer time", async () => {
    const { heard } = await watched(
      { entryClose: '2030-03-15' },
      { city: 'New York', countryCode: 'US' },
    );
    for (const [now, count] of [
      ['2030-03-08T13:59:00Z', 0],
      ['2030-03-08T14:00:00Z', 1],
      ['2030-03-12T12:59:00Z', 1],
      ['2030-03-12T13:00:00Z', 2],
    ]) {
      await server.setClock(now);
      expect(await heard()).toHaveLength(count);
    }
  });

  it('gives a late watcher no backlog', async () => {
    await server.setClock(india('03-04'));
    const { heard } = await watched();
    await server.setClock(india('03-05'));
    expect(await heard()).toEqual([]);
    await server.setClock(india('03-06', '09:00'));
    expect(await heard()).toEqual([THREE]);
  });

  it('sends one true reminder after downtime', async () => {
    const { heard } = await watched();
    await server.setClock(india('03-08'));
    await server.setClock(india('03-09'));
    expect(await heard()).toEqual(['Test Open: Entries close tomorrow, on Sat 9 Mar.']);
  });

  it('sends none when entries closed during the downtime', async () => {
    const { heard } = await watched();
    await server.setClock(india('03-10', '00:00'));
    expect(await heard()).toEqual([]);
  });

  it('starts afresh when the deadline moves', async () => {
    const { edit, heard } = await watched();
    await server.setClock(india('03-06'));
    await edit({ entryClose: '2030-03-16' });
    for (const day of ['03-07', '03-09', '03-13', '03-14']) await server.setClock(india(day));
    expect(await heard()).toEqual([
      THREE,
      'Test Open: Entries close in 7 days, on Sat 16 Mar.',
      'Test Open: Entries close in 3 days, on Sat 16 Mar.',
    ]);
  });

  it('is silent while cancelled, and resumes with no backlog', async () => {
    const { edit, heard } = await watched();
    await edit({ disruption: 'cancelled' });
    await server.setClock(india('03-03'));
    await edit({ disruption: null });
    await server.setClock(india('03-04'));
    expect(await heard()).toEqual([]);
    await server.setClock(india('03-06'));
    expect(await heard()).toEqual([THREE]);
  });

  it('stops when the watch is removed', async () => {
    const { id, player, heard } = await watched();
    await player.call(tournamentsApi.unwatch, { params: { id } });
    await server.setClock(india('03-02'));
    expect(await heard()).toEqual([]);
  });

  it('gives the phone the times, keys and texts that the server will use', async () => {
    const { player } = await watched();
    const { items: planned } = await player.call(tournamentsApi.reminders);
    expect(planned.map(({ at }) => at)).toEqual([
      '2030-03-02T03:30:00.000Z',
      '2030-03-06T03:30:00.000Z',
    ]);
    for (const { at } of planned) await server.setClock(at);
    const { items } = await player.call(alertsApi.list);
    expect(items.reverse()).toMatchObject(planned.map(({ at, ...alert }) => alert));
    expect((await player.call(tournamentsApi.reminders)).items).toEqual([]);
  });

  it('plans none for someone who muted them', async () => {
    const { player } = await watched();
    await player.call(accountsApi.editProfile, { body: { mutedAlertKinds: ['entry_deadline'] } });
    expect((await player.call(tournamentsApi.reminders)).items).toEqual([]);
  });

  it('sends one when two servers run the job at once', async () => {
    const { heard } = await watched();
    const { config, db, clock } = server.context;
    const shared = config.databaseUrl ? undefined : { db, close: async () => {} };
    const second = await createServer(config, { database: shared, clock });
    clock.set(new Date(india('03-02')));
    const failures = await Promise.all(
      [server, second].map(({ context }) => runJobs(context, [tournamentsArea])),
    );
    await second.close();
    expect(failures.flat()).toEqual([]);
    expect(await heard()).toEqual([SEVEN]);
  });
});

describe('alerts about a watched tournament', () => {
  it('says once that entries are open and once that play starts', async () => {
    const { heard } = await watched({ entryOpen: '2030-03-03' });
    await server.setClock(india('03-02', '23:59'));
    expect(await heard('entries_open')).toEqual([]);
    for (const day of ['03-03', '03-04', '03-20', '03-21']) await server.setClock(india(day));
    expect(await heard('entries_open')).toEqual(['Test Open: Entries are open until Sat 9 Mar.']);
    expect(await heard('tournament_started')).toEqual([
      'Test Open: Play starts in Pune, 20–23 Mar 2030.',
    ]);
  });

  it('does not announce what was so when watching began', async () => {
    const { heard } = await watched();
    await server.setClock(india('03-02'));
    expect(await heard('entries_open')).toEqual([]);
  });

  it('announces the start again when play is put back', async () => {
    const { edit, heard } = await watched();
    await server.setClock(india('03-20'));
    await edit({ startDate: '2030-04-01', endDate: '2030-04-02' });
    await server.setClock(india('04-01'));
    expect(await heard('tournament_started')).toHaveLength(2);
  });

  it('gives old and new for dates, city and deadline, and names a cancellation', async () => {
    const { edit, heard } = await watched();
    const moved = { city: 'Bombay', endDate: '2030-03-24', entryClose: '2030-03-11' };
    await edit(moved);
    await edit({ ...moved, fee: '₹900' });
    await edit({ ...moved, disruption: 'cancelled' });
    await server.setClock(india('03-20'));
    expect(await heard('tournament_changed')).toEqual([
      'Test Open: Dates moved from 20–23 Mar 2030 to 20–24 Mar 2030. City moved from Pune to Mumbai. ' +
        'Entry deadline moved from 9 Mar 2030 to 11 Mar 2030.',
      'Test Open: Cancelled.',
    ]);
    expect(await heard('tournament_started')).toEqual([]);
  });

  it('keeps quiet about a correction to an event that is over', async () => {
    const { edit, heard } = await watched();
    await server.setClock(india('04-01'));
    await edit({ city: 'Nashik' });
    expect(await heard('tournament_changed')).toEqual([]);
  });
});
