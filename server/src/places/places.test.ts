import { describe, expect, it } from 'vitest';
import { placesApi } from '@squash/core/places/api';
import { sharedTestServer } from '../testing/testServer';
import { cityName, findCity, findCountry, findWellKnownCity, isRegion, zoneFor } from './cities';

describe('cities', () => {
  it.each([
    ['BOMBAY', 'IN', 'Mumbai'],
    [' poona ', 'IN', 'Pune'],
    ['Bangalore', 'IN', 'Bengaluru'],
    ['Gurgaon', 'IN', 'Gurugram'],
    ['Gurugram', 'IN', 'Gurugram'],
    ['Madras', 'IN', 'Chennai'],
    ['Calcutta', 'IN', 'Kolkata'],
    ['New Delhi', 'IN', 'Delhi'],
    ['Chandigarh', 'IN', 'Chandigarh'],
    ['sao paulo', 'BR', 'São Paulo'],
    ['Washington, D.C.', 'US', 'Washington'],
    ['Singapore', 'SG', 'Singapore'],
    ['South Bend', 'US', 'South Bend'],
  ])('reads %s in %s as %s', (typed, country, name) => {
    expect(findCity(typed, country)?.name).toBe(name);
  });

  it.each([
    ['Goa', 'IN'],
    ['India (West)', 'IN'],
    ['North Zone', 'IN'],
    ['Jammu & Kashmir', 'IN'],
    ['Penang', 'MY'],
    ['Texas', 'US'],
    ['South Korea', 'KR'],
  ])('never turns %s into a city', (typed, country) => {
    expect([isRegion(typed, country), findCity(typed, country)]).toEqual([true, null]);
  });

  it('keeps a town that the list lacks as typed', () => {
    expect(cityName('Malgudi', 'IN')).toBe('Malgudi');
  });

  it('needs no country only for a city that has no rival', () => {
    const names = ['Doha', 'London', 'Valencia', 'Victoria', 'Goa'];
    expect(names.map((name) => findWellKnownCity(name)?.countryCode ?? null)).toEqual([
      'QA',
      'GB',
      null,
      null,
      null,
    ]);
  });

  it("takes the city's zone, else the country's", () => {
    expect([
      zoneFor('Perth', 'AU'),
      zoneFor(null, 'AU'),
      zoneFor('Malgudi', 'IN'),
      zoneFor(null, 'ZZ'),
    ]).toEqual(['Australia/Perth', 'Australia/Sydney', 'Asia/Kolkata', 'UTC']);
  });
});

it.each([
  ['England', 'GB'],
  ['U.S.A.', 'US'],
  ['UAE', 'AE'],
  ['Chinese Taipei', 'TW'],
  ['Hong Kong, China', 'HK'],
  ['The Netherlands', 'NL'],
  ['ind', 'IN'],
  ['MAS', 'MY'],
  ['Pune', null],
])('reads the country %s as %s', (text, code) => {
  expect(findCountry(text)).toBe(code);
});

describe('GET /cities', () => {
  const server = sharedTestServer();
  const names = async (query) =>
    (await server.call(placesApi.cities, { query })).items.map(({ name }) => name);

  it('finds the largest cities by the start of a name or a former name', async () => {
    expect(await names({ q: 'bomb', country: 'IN' })).toEqual(['Mumbai']);
    expect(await names({ q: 'mum', country: 'IN', limit: 2 })).toEqual(['Mumbai', 'Navi Mumbai']);
    expect(await names({ country: 'IN', limit: 2 })).toEqual(['Mumbai', 'Delhi']);
  });

  it('puts an exact name before larger cities that start with it', async () => {
    expect(await names({ q: 'Bath', limit: 1 })).toEqual(['Bath']);
  });
});
