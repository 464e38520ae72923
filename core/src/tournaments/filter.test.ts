import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CATEGORIES } from '../categories/categories';
import { clashesWith, pendingDeadlines, suggestTournament } from './advice';
import { type CalendarFilter, calendarFilter } from './api';
import { type Choices, filterFor, fromAddress, plainChoices, toAddress } from './choices';
import { countOptions } from './counts';
import { DATE_PRESETS, presetRange } from './datePresets';
import { shiftDay } from './days';
import { byCalendarOrder, filterListings, NO_FILTER, toListing } from './filter';
import { sampleTournament } from './samples';
import { statusAt } from './status';
import type { StoredTournament } from './tournament';
import { waysOut } from './waysOut';

fc.configureGlobal({ seed: 2027, numRuns: 150 });

const TODAY = '2027-01-06';
const now = Date.parse('2027-01-06T12:00:00+05:30');
const viewpoint = { now, watched: new Set([1, 3, 5, 7].map((n) => sampleTournament(n).id)) };
const CITIES = ['Pune', 'Mumbai', 'Delhi', 'São Paulo', 'Kota, Rajasthan'];

const listed = (...given: Partial<StoredTournament>[]) =>
  given.map((facts, n) => toListing(sampleTournament(n, facts))).sort(byCalendarOrder);
const names = (listings: ReturnType<typeof listed>) => listings.map((one) => one.tournament.name);

const calendars = fc
  .array(
    fc
      .record({
        name: fc.constantFrom('Deccan Open', 'capital cup', 'Éclair Masters'),
        city: fc.option(fc.constantFrom(...CITIES)),
        countryCode: fc.constantFrom('IN', 'IN', 'BR'),
        categories: fc.subarray(CATEGORIES),
        disruption: fc.constantFrom(null, null, null, 'cancelled' as const),
        startsIn: fc.integer({ min: -20, max: 120 }),
        lasts: fc.nat(6),
      })
      .map(({ startsIn, lasts, ...facts }) => ({
        ...facts,
        startDate: shiftDay(TODAY, startsIn),
        endDate: shiftDay(TODAY, startsIn + lasts),
        entryClose: shiftDay(TODAY, startsIn - 10),
      })),
    { maxLength: 40, size: 'max' },
  )
  .map((all) => listed(...all));

const anyChoices: fc.Arbitrary<Choices> = fc
  .record({
    country: fc.constantFrom(undefined, 'IN'),
    city: fc.subarray(CITIES, { maxLength: 2 }),
    category: fc.subarray(CATEGORIES, { maxLength: 2 }),
    when: fc.constantFrom('any', 'any', 'weekend', 'month', 'quarter', 'past', 'range'),
    q: fc.constantFrom('', '', 'cup'),
    view: fc.constantFrom('all', 'all', 'entriesOpen', 'watching'),
  })
  .map((choices) =>
    choices.when === 'range' ? { ...choices, from: '2027-01-01', to: '2027-02-10' } : choices,
  );

function matchesPlainly(one: StoredTournament, filter: CalendarFilter) {
  const finished = one.endDate < TODAY;
  return (
    (filter.past ? finished : filter.from || filter.to || !finished) &&
    (!filter.from || one.endDate >= filter.from) &&
    (!filter.to || one.startDate <= filter.to) &&
    (filter.city.length === 0 || filter.city.includes(one.city!)) &&
    (filter.category.length === 0 || filter.category.some((c) => one.categories.includes(c))) &&
    (!filter.country || filter.country === one.countryCode) &&
    (!filter.q || one.name.includes(filter.q)) &&
    (!filter.entriesOpen || statusAt(one, now) === 'entries_open') &&
    (!filter.watching || viewpoint.watched.has(one.id))
  );
}

describe('the calendar filter', () => {
  it('agrees with a plain reading of the rules', () => {
    fc.assert(
      fc.property(calendars, anyChoices, (listings, choices) => {
        const filter = filterFor(choices, TODAY);
        const expected = listings.filter((one) => matchesPlainly(one.tournament, filter));
        expect(filterListings(listings, filter, viewpoint)).toEqual(
          filter.past ? expected.reverse() : expected,
        );
      }),
    );
  });

  it('orders by start date, then by name whatever its case or accents', () => {
    const listings = listed(
      { name: 'Zonal' },
      { name: 'Éclair' },
      { name: 'apex' },
      { name: 'Winter', startDate: '2027-01-20' },
    );
    expect(names(listings)).toEqual(['Winter', 'apex', 'Éclair', 'Zonal']);
  });

  it('knows a city by its former name, in the filter and in a search', () => {
    const listings = listed({ name: 'Harbour', city: 'Mumbai' }, { name: 'Deccan' });
    const found = (query: object) =>
      names(filterListings(listings, calendarFilter.parse(query), viewpoint));
    expect(found({ city: 'BOMBAY' })).toEqual(['Harbour']);
    expect(found({ q: 'poona dec' })).toEqual(['Deccan']);
  });

  it('reads a query with blanks and an age group, and names a backwards range', () => {
    expect(calendarFilter.parse({ city: '', from: '', category: ['u15', 'MEN'] })).toMatchObject({
      city: [],
      category: ['BU15', 'GU15', 'MEN'],
    });
    const backwards = calendarFilter.safeParse({ from: '2027-02-02', to: '2027-02-01' });
    expect(backwards.error?.issues[0]?.message).toBe('The last day is before the first');
  });
});

describe('option counts', () => {
  it('are what choosing the option gives', () => {
    fc.assert(
      fc.property(calendars, anyChoices, (listings, choices) => {
        const counts = countOptions(listings, filterFor(choices, TODAY), viewpoint, TODAY);
        const gives = (change: Partial<Choices>) =>
          filterListings(listings, filterFor({ ...choices, ...change }, TODAY), viewpoint).length;
        for (const city of CITIES) {
          const counted = counts.cities.find((one) => one.city === city)?.count ?? 0;
          expect(counted).toBe(gives({ city: [city] }));
        }
        for (const { countryCode, count } of counts.countries) {
          expect(count).toBe(gives({ country: countryCode, city: [] }));
        }
        for (const code of ['BU9', 'WO80', 'COACH'] as const) {
          expect(counts.categories[code] ?? 0).toBe(gives({ category: [code] }));
        }
        for (const when of ['any', 'past', ...DATE_PRESETS] as const) {
          expect(counts.dates[when]).toBe(gives({ when, from: undefined, to: undefined }));
        }
        for (const view of ['all', 'entriesOpen', 'watching'] as const) {
          expect(counts.views[view]).toBe(gives({ view }));
        }
      }),
    );
  });
});

describe('date presets', () => {
  it.each([
    ['weekend', '2027-01-06', '2027-01-09', '2027-01-10'],
    ['weekend', '2027-01-09', '2027-01-09', '2027-01-10'],
    ['weekend', '2027-01-10', '2027-01-10', '2027-01-10'],
    ['month', '2028-02-03', '2028-02-03', '2028-02-29'],
    ['quarter', '2026-11-30', '2026-11-30', '2027-02-28'],
    ['quarter', '2027-01-06', '2027-01-06', '2027-04-06'],
  ] as const)('%s on %s', (preset, today, from, to) => {
    expect(presetRange(preset, today)).toEqual({ from, to });
  });
});

describe('choices in a link', () => {
  it('come back as they were', () => {
    fc.assert(
      fc.property(anyChoices, (choices) => {
        expect(fromAddress(toAddress(choices))).toEqual(choices);
      }),
    );
  });

  it('lose only the parts that make no sense', () => {
    expect(
      fromAddress({ city: ['Pune', 'Delhi'], category: 'gu15,U99', from: 'soon', view: 'x' }),
    ).toEqual({ ...plainChoices(undefined), city: ['Pune', 'Delhi'], category: ['GU15'] });
  });
});

describe('ways out of an empty list', () => {
  it('look elsewhere in the country first', () => {
    const [nearest] = waysOut({ ...plainChoices('IN'), city: ['Pune'], category: ['GU15'] });
    expect(nearest?.describe(3)).toBe('None in Pune; 3 elsewhere in India');
    expect(nearest?.choices).toMatchObject({ city: [], category: ['GU15'], country: 'IN' });
  });

  it('lead somewhere whenever anything is to come', () => {
    fc.assert(
      fc.property(calendars, anyChoices, (listings, choices) => {
        fc.pre(filterListings(listings, NO_FILTER, viewpoint).length > 0);
        const tried = [choices, ...waysOut(choices).map((way) => way.choices)];
        const found = tried.flatMap((one) =>
          filterListings(listings, filterFor(one, TODAY), viewpoint),
        );
        expect(found).not.toEqual([]);
      }),
    );
  });
});

describe('advice', () => {
  const later = { startDate: '2027-03-01', endDate: '2027-03-02', entryClose: '2027-02-20' };
  const listings = listed(
    { name: 'Closed', entryClose: '2027-01-05' },
    { name: 'Called off', disruption: 'cancelled' },
    { name: 'Masters', categories: ['MO45'], startDate: '2027-01-25', entryClose: '2027-01-12' },
    { name: 'Away', city: 'Delhi' },
    { name: 'Home', ...later },
  );

  it('suggests the own city before a sooner event elsewhere, then the country', () => {
    const suggest = (city: string, countryCode = 'IN') =>
      suggestTournament(listings, { city, countryCode, categories: ['GU15'] }, now)?.tournament
        .name;
    expect(suggest('Poona')).toBe('Home');
    expect(suggest('Chennai')).toBe('Away');
    expect(suggest('London', 'GB')).toBeUndefined();
  });

  it('lists deadlines that can still be met, soonest first', () => {
    expect(names(pendingDeadlines(listings, now))).toEqual(['Away', 'Masters', 'Home']);
  });

  it('finds a clash on a single shared day, but none with a cancelled event', () => {
    const masters = listings.find((one) => one.tournament.name === 'Masters')!;
    expect(names(clashesWith(masters, listings, now))).toEqual(['Away', 'Closed']);
  });
});
