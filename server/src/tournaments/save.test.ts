import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MAX_WATCHED, tournamentsApi } from '@squash/core/tournaments/api';
import { createServer } from '../server';
import { sharedTestServer } from '../testing/testServer';
import { tournamentsArea } from './area';
import { addLocalTournament } from './byHand';
import { calendarOf, refreshCalendar } from './calendarCopy';
import { federationTournaments } from './lookup';
import { markDrawOut, saveTournaments } from './save';
import { watches } from './tables';
import { testFacts } from './testFacts';
import { watchersOf } from './watchList';

const NOW = '2030-03-01T10:00:00+05:30';

describe('writing to the calendar', () => {
  const server = sharedTestServer({ now: NOW });
  const detail = (id) => server.call(tournamentsApi.detail, { params: { id } });
  const listed = async (q) => (await server.call(tournamentsApi.list, { query: { q } })).items;

  it('lets only staff add and edit', async () => {
    const player = await server.newPlayer('Player');
    const [id] = await saveTournaments(server.context, [{ facts: testFacts() }]);
    const input = { params: { id }, body: testFacts() };
    for (const endpoint of [tournamentsApi.add, tournamentsApi.edit]) {
      expect((await server.attempt(endpoint, input)).status).toBe(401);
      expect((await player.attempt(endpoint, input)).status).toBe(403);
    }
  });

  it('gives a city its one name, keeps an unknown town, and refuses a state', async () => {
    const staff = await server.staff();
    const add = async (changes) =>
      (await staff.attempt(tournamentsApi.add, { body: testFacts(changes) })).body;
    expect((await add({ city: 'gurgaon' })).city).toBe('Gurugram');
    expect((await add({ city: 'Malgudi' })).city).toBe('Malgudi');
    expect((await add({ city: 'Goa' })).message).toContain('Goa is a country, state or region');
    expect((await add({ countryCode: null })).message).toBe('Choose the country that Pune is in');
  });

  it('answers 404 for a tournament that does not exist', async () => {
    const staff = await server.staff();
    const input = { params: { id: randomUUID() }, body: testFacts() };
    for (const name of ['detail', 'calendarFile', 'watch', 'edit']) {
      expect((await staff.attempt(tournamentsApi[name], input)).status).toBe(404);
    }
  });

  it('records old and new, newest first, and nothing for an unchanged save', async () => {
    const [id] = await saveTournaments(server.context, [{ facts: testFacts() }]);
    await saveTournaments(server.context, [{ id, facts: testFacts({ venue: 'Hall' }) }]);
    const facts = testFacts({ venue: 'Hall', entryClose: '2030-03-10' });
    await saveTournaments(server.context, [{ id, facts }]);
    const edited = await detail(id);
    expect(edited.changes).toMatchObject([
      { field: 'entryClose', from: '9 Mar 2030', to: '10 Mar 2030' },
      { field: 'venue', from: null, to: 'Hall' },
    ]);
    await saveTournaments(server.context, [{ id, facts, externalId: 'T-1' }]);
    await saveTournaments(server.context, [{ id, facts }]);
    expect(await detail(id)).toEqual(edited);
    expect(await federationTournaments(server.context)).toContainEqual(
      expect.objectContaining({ id, externalId: 'T-1' }),
    );
  });

  it('shows nothing of a transaction that fails', async () => {
    const failing = server.context.transaction(async (context) => {
      await saveTournaments(context, [{ facts: testFacts({ name: 'Abandoned' }) }]);
      throw new Error('stop');
    });
    await expect(failing).rejects.toThrow('stop');
    await refreshCalendar(server.context);
    expect(await listed('Abandoned')).toEqual([]);
  });

  it('loses none of many writes made at once, here or on a second server', async () => {
    const { config, db, clock } = server.context;
    const shared = config.databaseUrl ? undefined : { db, close: async () => {} };
    const second = await createServer(config, { database: shared, clock });
    const facts = testFacts({ name: 'Rush' });
    const ids = await Promise.all(
      Array.from({ length: 12 }, () => saveTournaments(server.context, [{ facts }])),
    );
    expect(await listed('Rush')).toHaveLength(12);
    // Only PostgreSQL carries signals between servers.
    if (shared) await refreshCalendar(second.context);
    await expect
      .poll(() => ids.flat().every((id) => calendarOf(second.context).get(id)), { timeout: 20_000 })
      .toBe(true);
    await second.close();
  });

  it('makes a local tournament, and marks its draw out once', async () => {
    const organiser = await server.newPlayer('Organiser');
    const { id } = await addLocalTournament(
      server.context,
      organiser.id,
      testFacts({ name: 'Club Night' }),
    );
    expect([await markDrawOut(server.context, id), await markDrawOut(server.context, id)]).toEqual([
      true,
      false,
    ]);
    expect(await listed('Club Night')).toMatchObject([
      { source: 'local', organiserId: organiser.id, status: 'draw_out' },
    ]);
    expect((await federationTournaments(server.context)).map((found) => found.id)).not.toContain(
      id,
    );
  });

  it('purges one person’s watches and keeps the others', async () => {
    const [id] = await saveTournaments(server.context, [{ facts: testFacts() }]);
    const [leaver, stayer] = [await server.newPlayer('Leaver'), await server.newPlayer('Stayer')];
    for (const player of [leaver, stayer])
      await player.call(tournamentsApi.watch, { params: { id } });
    await tournamentsArea.purgeUser(server.context, leaver.id);
    expect((await watchersOf(server.context, [id])).get(id)).toEqual([stayer.id]);
  });

  it('limits the watch list', async () => {
    const { context } = server;
    const player = await server.newPlayer('Keen');
    const [spare, ...ids] = await saveTournaments(
      context,
      Array(MAX_WATCHED + 1).fill({ facts: testFacts() }),
    );
    await context.db.insert(watches).values(
      ids.map((tournamentId) => ({
        userId: player.id,
        tournamentId,
        armedAt: context.clock.now(),
      })),
    );
    expect((await player.attempt(tournamentsApi.watch, { params: { id: spare } })).status).toBe(
      409,
    );
    expect((await player.attempt(tournamentsApi.watch, { params: { id: ids[0] } })).status).toBe(
      200,
    );
  });
});

describe('the demo season', () => {
  const server = sharedTestServer({ now: NOW, settings: { SEED: 'demo' } });

  it('is marked as sample and shows each status', async () => {
    const { items } = await server.call(tournamentsApi.list, {
      query: { from: '2029-01-01', limit: 200, source: 'federation' },
    });
    expect(items.every(({ sample }) => sample)).toBe(true);
    expect(items.map(({ status }) => status)).toEqual(
      expect.arrayContaining([
        'finished',
        'live',
        'entries_open',
        'upcoming',
        'cancelled',
        'postponed',
      ]),
    );
  });

  it('suggests the soonest open event in the city, else in the country, else none', async () => {
    const suggested = async (profile) => {
      const player = await server.newPlayer('Parent', { categories: ['GU15'], ...profile });
      return (await player.call(tournamentsApi.outlook)).suggestion?.name;
    };
    expect(await suggested({ city: 'Poona' })).toBe('Sahyadri Girls Open');
    expect(await suggested({ city: 'Surat' })).toBe('Rock Garden Cup');
    expect(await suggested({ city: 'Cairo', countryCode: 'EG' })).toBeUndefined();
  });

  it('shows watched deadlines, soonest first, in place of a suggestion', async () => {
    const parent = await server.signIn('asha@sample.example');
    expect(await parent.call(tournamentsApi.outlook)).toMatchObject({
      deadlines: [{ name: 'Marina Junior Classic' }, { name: 'Peshwa Junior Trophy' }],
      suggestion: null,
    });
  });
});
