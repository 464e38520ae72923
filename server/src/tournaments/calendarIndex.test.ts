import fc from 'fast-check';
import { expect, it } from 'vitest';
import { shiftDay } from '@squash/core/tournaments/days';
import { byCalendarOrder, filterListings, toListing } from '@squash/core/tournaments/filter';
import { CalendarIndex } from './calendarIndex';
import { toStored } from './lookup';
import { momentsOf } from './moments';
import { testFacts } from './testFacts';

const day = fc.integer({ min: 0, max: 40 }).map((days) => shiftDay('2030-03-01', days));
const rarely = (value, unset) => fc.oneof(fc.constant(unset), fc.constant(unset), value);
const categories = fc.subarray(['BU15', 'GU15', 'WO80']);

const listing = fc
  .record({
    id: fc.integer({ min: 1, max: 40 }).map(String),
    name: fc.constantFrom('A', 'B'),
    city: fc.constantFrom('Pune', 'Mumbai', 'London', null),
    countryCode: fc.constantFrom('IN', 'GB', 'NZ'),
    categories,
    startDate: day,
    length: fc.integer({ min: 0, max: 12 }),
  })
  .map(({ id, length, ...draft }) => {
    const facts = testFacts({ ...draft, endDate: shiftDay(draft.startDate, length) });
    return toListing(toStored({ id, ...facts, ...momentsOf(facts), updatedAt: new Date(0) }));
  });

const filter = fc.record({
  city: rarely(fc.subarray(['Poona', 'Pune', 'Mumbai', 'Nowhere']), []),
  category: rarely(categories, []),
  q: rarely(fc.constant('b')),
  country: rarely(fc.constantFrom('IN', 'GB', 'FR')),
  from: rarely(day),
  to: rarely(day),
  entriesOpen: rarely(fc.boolean(), false),
  watching: fc.constant(false),
  past: rarely(fc.constant(true), false),
});

it('finds what a scan of every tournament finds, after any edits', () => {
  const listings = fc.array(listing, { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(
      listings,
      listings,
      fc.array(filter, { minLength: 30 }),
      day,
      (first, edits, filters, today) => {
        const latest = new Map([...first, ...edits].map((each) => [each.tournament.id, each]));
        const all = [...latest.values()].sort(byCalendarOrder);
        const index = new CalendarIndex().with(first).with(edits);
        const viewpoint = { now: Date.parse(`${today}T22:00Z`), watched: new Set() };
        const ids = (found) => found.map(({ tournament }) => tournament.id);
        for (const each of filters) {
          expect(ids(index.search(each, viewpoint))).toEqual(
            ids(filterListings(all, each, viewpoint)),
          );
        }
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
