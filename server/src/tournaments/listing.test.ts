import ICAL from 'ical.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { tournamentsApi } from '@squash/core/tournaments/api';
import { sharedTestServer } from '../testing/testServer';
import { saveTournaments } from './save';
import { testFacts } from './testFacts';

const NOW = '2030-03-01T10:00:00+05:30';
const days = (startDate, endDate) => ({
  startDate: `2030-${startDate}`,
  endDate: `2030-${endDate}`,
  entryClose: null,
});
const SEASON = [
  { name: 'Old Cup', ...days('01-10', '01-12') },
  { name: 'Recent Cup', city: 'Mumbai', ...days('02-10', '02-12') },
  { name: 'Running Open', city: 'Delhi', categories: ['MEN'], ...days('02-27', '03-02') },
  { name: 'Beta Juniors', city: 'Mumbai', categories: ['BU15', 'GU15'] },
  { name: 'alpha Juniors', fee: '₹2,500' },
  {
    name: 'Thames Open',
    city: 'London',
    countryCode: 'GB',
    categories: ['WO45'],
    ...days('04-05', '04-06'),
  },
  { name: 'Somewhere Cup', city: null, categories: [], ...days('05-01', '05-01') },
];

describe('the listing', () => {
  const server = sharedTestServer({ now: NOW });
  const list = (query) => server.call(tournamentsApi.list, { query });
  const names = async (query) => (await list(query)).items.map(({ name }) => name.split(' ')[0]);
  beforeAll(() =>
    saveTournaments(
      server.context,
      SEASON.map((facts) => ({ facts: testFacts(facts) })),
    ),
  );

  it.each([
    [{}, ['Running', 'alpha', 'Beta', 'Thames', 'Somewhere']],
    [{ city: 'BOMBAY' }, ['Beta']],
    [{ city: ['Bombay', 'Poona', 'Mumbai'] }, ['alpha', 'Beta']],
    [{ city: 'Atlantis' }, []],
    [{ category: ['BU15', 'GU15', 'MEN'] }, ['Running', 'alpha', 'Beta']],
    [{ country: 'gb' }, ['Thames']],
    [{ from: '2030-02-12', to: '2030-02-27' }, ['Recent', 'Running']],
    [{ to: '2030-01-31' }, ['Old']],
    [{ q: 'juniors bombay' }, ['Beta']],
    [{ entriesOpen: true }, ['alpha', 'Beta']],
    [{ past: true }, ['Recent', 'Old']],
  ])('filters by %j', async (query, expected) => {
    expect(await names(query)).toEqual(expected);
    expect((await list({ ...query, limit: 1 })).total).toBe(expected.length);
  });

  it('sends exactly the declared fields, with unknowns as null', async () => {
    const page = await list({});
    expect(page).toEqual(tournamentsApi.list.reply.parse(page));
    expect(page.items[1]).toMatchObject({
      fee: '₹2,500',
      entriesCloseAt: '2030-03-09T18:30:00.000Z',
    });
    expect(page.items[4]).toMatchObject({
      city: null,
      entryClose: null,
      venue: null,
      status: 'upcoming',
    });
  });

  it.each([[{}], [{ past: true }], [{ from: '2030-01-01' }]])('pages through %j', async (query) => {
    const paged = [];
    let cursor;
    do {
      const page = await list({ ...query, limit: 1, cursor });
      paged.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(paged).toEqual((await list(query)).items);
  });

  it.each([
    [{ cursor: 'nonsense' }],
    [{ from: '2030-02-30' }],
    [{ from: '2030-02-02', to: '2030-02-01' }],
    [{ category: 'GU14' }],
    [{ limit: 201 }],
  ])('refuses %j', async (query) => {
    const { status, body } = await server.attempt(tournamentsApi.list, { query });
    expect([status, typeof body.message]).toEqual([400, 'string']);
  });

  it('lists and counts a watch list only for its owner', async () => {
    const [owner, other] = [await server.newPlayer('Owner'), await server.newPlayer('Other')];
    const [{ id }] = (await list({ city: 'London' })).items;
    await owner.call(tournamentsApi.watch, { params: { id } });
    const query = { watching: true };
    expect((await owner.call(tournamentsApi.list, { query })).items).toMatchObject([{ id }]);
    expect((await owner.call(tournamentsApi.counts)).views).toEqual({
      all: 5,
      entriesOpen: 2,
      watching: 1,
    });
    expect((await other.call(tournamentsApi.list, { query })).total).toBe(0);
    expect((await server.attempt(tournamentsApi.list, { query })).status).toBe(401);
  });

  it('counts what each city would give', async () => {
    const { cities } = await server.call(tournamentsApi.counts, {
      query: { city: 'Delhi', category: 'GU15' },
    });
    expect(cities).toEqual([
      { city: 'Mumbai', count: 1 },
      { city: 'Pune', count: 1 },
    ]);
  });

  it('gives the season that is still to come, after a restart too', async () => {
    const { items } = await list({});
    await server.restart();
    expect(await server.call(tournamentsApi.season)).toMatchObject({ complete: true, items });
  });

  it("moves the status on at midnight in the tournament's own zone", async () => {
    for (const [now, status] of [
      ['03-09T23:59', 'entries_open'],
      ['03-10T00:00', 'upcoming'],
      ['03-20T00:00', 'live'],
      ['03-23T23:59', 'live'],
      ['03-24T00:00', 'finished'],
    ]) {
      await server.setClock(`2030-${now}:00+05:30`);
      expect((await list({ q: 'alpha', from: '2030-01-01' })).items).toMatchObject([{ status }]);
    }
    await server.setClock(NOW);
  });

  it('keeps its place when the last tournament shown is moved and another is added before it', async () => {
    const { items, nextCursor } = await list({ limit: 2 });
    await saveTournaments(server.context, [
      { id: items[1].id, facts: testFacts({ name: 'alpha Juniors', ...days('03-05', '03-06') }) },
      { facts: testFacts({ name: 'Early Cup', ...days('03-03', '03-04') }) },
    ]);
    expect(await names({ cursor: nextCursor })).toEqual(['Beta', 'Thames', 'Somewhere']);
  });
});

describe('iCalendar', () => {
  const server = sharedTestServer({ now: NOW, settings: { PUBLIC_URL: 'https://squash.example' } });
  const eventsIn = (text) => new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  const field = (event, name) => event.getFirstPropertyValue(name).toString();

  it('keeps the UID and raises the sequence when an event is cancelled', async () => {
    const [id] = await saveTournaments(server.context, [
      { facts: testFacts() },
      { facts: testFacts({ city: 'Delhi' }) },
    ]);
    const [before] = eventsIn(await server.call(tournamentsApi.calendarFile, { params: { id } }));
    expect(
      ['dtstart', 'dtend', 'sequence', 'location', 'url'].map((name) => field(before, name)),
    ).toEqual([
      '2030-03-20',
      '2030-03-24',
      '0',
      'Pune, India',
      `https://squash.example/app/tournaments/${id}`,
    ]);

    await saveTournaments(server.context, [{ id, facts: testFacts({ disruption: 'cancelled' }) }]);
    const feed = eventsIn(await server.call(tournamentsApi.feed, { query: { city: 'Poona' } }));
    expect(
      feed.map((event) =>
        ['uid', 'sequence', 'status', 'summary'].map((name) => field(event, name)),
      ),
    ).toEqual([[field(before, 'uid'), '1', 'CANCELLED', 'Cancelled: Test Open']]);
  });

  it('keeps typed text as text', async () => {
    const name = `A, B; C\\D\nEND:VEVENT\nBEGIN:VEVENT ${'पुणे'.repeat(30)}`;
    const [id] = await saveTournaments(server.context, [
      { facts: testFacts({ name, venue: 'Hall\rSTATUS:CANCELLED' }) },
    ]);
    const response = await server.http.inject(`/tournaments/${id}/calendar.ics`);
    expect(response.headers['content-type']).toBe('text/calendar; charset=utf-8');
    expect(
      eventsIn(response.body).map((event) => [field(event, 'summary'), field(event, 'status')]),
    ).toEqual([[name, 'CONFIRMED']]);
    expect(response.body).not.toMatch(/\r(?!\n)/);
  });
});
