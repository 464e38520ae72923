import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isInView } from '@squash/core/venues/map';
import { CLUB_TYPES } from '@squash/core/venues/venue';
import { VenueDirectory } from './directory';
import { MAX_PINS, pinsInView } from './pins';
import { aVenue } from './testVenues';

const WORLD = { west: -180, south: -90, east: 180, north: 90 };
const WORDS = ['nick', 'nickel', 'boast', 'boat', 'lob'];
const seeded = { seed: 5, numRuns: 60 };

const directoryOf = (venues: object[]) =>
  new VenueDirectory(
    venues.map((facts, at) => ({ ...aVenue('Court', facts), id: `v${at}`, sample: false })),
  );

const anyVenues = fc.array(
  fc.record({
    name: fc.subarray(WORDS, { minLength: 1 }).map((words) => words.join(' ')),
    type: fc.constantFrom(null, ...CLUB_TYPES),
    city: fc.constantFrom(null, 'Pune', 'Hyderabad'),
    countryCode: fc.constantFrom('IN', 'PK'),
    lat: fc.integer({ min: -80, max: 80 }),
    lng: fc.integer({ min: -179, max: 179 }),
  }),
  { maxLength: 40, size: 'max' },
);
const maybe = <Value>(...values: Value[]) => fc.constantFrom(undefined, ...values);
const anyFilter = fc.record({
  city: maybe('Pune', 'Hyderabad'),
  type: maybe(...CLUB_TYPES),
  country: maybe('IN', 'PK'),
  q: maybe('n', 'nick', 'nicke', 'boa lob', 'ick'),
});

test('pages and pins hold exactly the venues that a plain scan finds', () => {
  fc.assert(
    fc.property(anyVenues, anyFilter, fc.nat(17), (venues, filter, zoom) => {
      const directory = directoryOf(venues);
      const expected = venues.flatMap(({ name, city, type, countryCode }, at) =>
        (filter.city ?? city) === city &&
        (filter.type ?? type) === type &&
        (filter.country ?? countryCode) === countryCode &&
        (filter.q?.split(' ') ?? []).every((start) => ` ${name}`.includes(` ${start}`))
          ? [`v${at}`]
          : [],
      );
      const listed: string[] = [];
      let cursor: string | undefined;
      do {
        const page = directory.search({ ...filter, limit: 7, cursor });
        expect(page.total).toBe(expected.length);
        listed.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      expect(listed.toSorted()).toEqual(expected.toSorted());

      const { pins } = pinsInView(directory, { ...filter, ...WORLD, zoom });
      expect(pins.reduce((sum, { count }) => sum + count, 0)).toBe(expected.length);
    }),
    seeded,
  );
});

test('a search knows former city names, accents and addresses', () => {
  const directory = directoryOf([
    { name: 'Café Courts', city: 'Mumbai', address: '4 Marine Drive' },
    { name: 'Other' },
  ]);
  for (const filter of [{ q: 'bomb' }, { q: 'CAFE marine' }, { city: 'BOMBAY' }]) {
    expect(directory.find(filter).map(({ name }) => name)).toEqual(['Café Courts']);
  }
});

test('a close view of the whole world is clustered until it is small', () => {
  const scattered = Array.from({ length: 3000 }, (_, at) => ({
    lat: (at % 50) * 2 - 50,
    lng: Math.floor(at / 50) * 5 - 150,
  }));
  const { pins } = pinsInView(directoryOf(scattered), { ...WORLD, zoom: 17 });
  expect(pins.length).toBeLessThanOrEqual(MAX_PINS);
  expect(pins.reduce((sum, { count }) => sum + count, 0)).toBe(3000);
});

test('venues at one spot come in one pin, since no zoom parts them', () => {
  const directory = directoryOf([{ name: 'Upstairs' }, { name: 'Downstairs' }]);
  const { pins } = pinsInView(directory, { ...WORLD, zoom: 12 });
  expect(pins).toMatchObject([{ count: 2, city: 'Pune', splitsAt: null, venues: [{}, {}] }]);
});

test('a view may cross the date line', () => {
  const pacific = { west: 170, south: -50, east: 200, north: 0 };
  const places = [174, -171, 73].map((lng) => ({ lat: -20, lng }));
  expect(places.map((place) => isInView(place, pacific))).toEqual([true, true, false]);
  expect(pinsInView(directoryOf(places), { ...pacific, zoom: 5 }).pins).toHaveLength(2);
});
