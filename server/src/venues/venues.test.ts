import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { venuesApi } from '@squash/core/venues/api';
import { CLUB_TYPES } from '@squash/core/venues/venue';
import { sharedTestServer } from '../testing/testServer';
import { aVenue } from './testVenues';

const server = sharedTestServer({ settings: { SEED: 'demo' } });

test('the demo has every type in Pune, and more than 20 countries, for a stranger to see', async () => {
  const { items } = await server.call(venuesApi.list, { query: { city: 'Poona' } });
  expect(new Set(items.map(({ type }) => type))).toEqual(new Set(CLUB_TYPES));
  expect(items.every(({ sample }) => sample)).toBe(true);

  const countries = await server.call(venuesApi.countries);
  expect(countries.items.length).toBeGreaterThan(20);
  expect(countries.items[0]?.countryCode).toBe('IN');
  const cities = await server.call(venuesApi.cities, { query: { country: 'EG' } });
  expect(cities.items).toEqual([
    { city: 'Cairo', countryCode: 'EG', venues: 5 },
    { city: 'Alexandria', countryCode: 'EG', venues: 3 },
  ]);
});

test('what staff add and edit shows at once in the list, the counts and the map', async () => {
  const staff = await server.staff();
  const query = { city: 'Mysuru' };
  expect((await server.call(venuesApi.map, { query })).bounds).toBeNull();

  const body = aVenue('Palace Courts', { city: 'mysore', lat: 12.3, lng: 76.65, source: 'Visit' });
  const { id, city } = await staff.call(venuesApi.add, { body });
  expect(city).toBe('Mysuru');
  expect((await staff.attempt(venuesApi.add, { body })).status).toBe(409);
  expect((await server.call(venuesApi.cities, { query: { q: 'mys' } })).items).toHaveLength(1);

  await staff.call(venuesApi.edit, { params: { id }, body: { ...body, courts: 6, type: null } });
  const edited = { id, courts: 6, type: null };
  expect((await server.call(venuesApi.list, { query })).items).toMatchObject([edited]);
  expect((await server.call(venuesApi.map, { query })).pins).toMatchObject([{ venues: [edited] }]);
  expect(await server.call(venuesApi.read, { params: { id } })).toMatchObject({ source: 'Visit' });
});

test('a map names the towns in view', async () => {
  const query = { west: 73.7, south: 18.4, east: 74, north: 18.7, zoom: 11 };
  const { towns } = await server.call(venuesApi.map, { query });
  expect(towns[0]).toEqual({ name: 'Pune', lat: expect.any(Number), lng: expect.any(Number) });
});

test('only staff write venues, and bad facts are named', async () => {
  const player = await server.newPlayer('Asha');
  const staff = await server.staff();
  const params = { id: randomUUID() };
  const body = aVenue('Nowhere');
  expect((await player.attempt(venuesApi.add, { body })).status).toBe(403);
  expect((await player.attempt(venuesApi.edit, { params, body })).status).toBe(403);
  expect((await staff.attempt(venuesApi.edit, { params, body })).status).toBe(404);
  expect((await server.attempt(venuesApi.list, { query: { cursor: 'x' } })).status).toBe(400);
  for (const [change, message] of [
    [{ lat: 91 }, 'Latitude must be'],
    [{ courts: 0 }, 'number of courts'],
    [{ countryCode: 'ZZ' }, 'ZZ is not a country code'],
  ] as const) {
    const refused = await staff.attempt(venuesApi.add, { body: { ...body, ...change } });
    expect(refused.body.message).toContain(message);
  }
});
