import { expect, it } from 'vitest';
import { readPlace, type PlaceCells } from './place';

type Case = [PlaceCells, string | null | undefined, string | null | undefined, string | null];

const factsOf = (cells: PlaceCells) => {
  const { city, venue, countryCode, warnings } = readPlace(cells, 'IN');
  return { facts: [city, venue, countryCode], warnings };
};

it.each<Case>([
  [{ venue: 'Teak Club, POONA' }, 'Pune', 'Teak Club', 'IN'],
  [{ venue: 'Teak Club - Cochin, Kerala, India' }, 'Kochi', 'Teak Club', 'IN'],
  [{ venue: 'Teak Club, Fort, Bombay - 400001' }, 'Mumbai', 'Teak Club, Fort', 'IN'],
  [{ venue: 'Teak Club, Chennai (TN)' }, 'Chennai', 'Teak Club', 'IN'],
  [{ city: 'Pune India' }, 'Pune', undefined, 'IN'],
  [{ venue: 'indore' }, 'Indore', null, 'IN'],
  [{ venue: 'Teak Club, Cairo, Egypt' }, 'Cairo', 'Teak Club', 'EG'],
  [{ venue: 'Boston, MA' }, 'Boston', null, 'US'],
  [{ venue: 'Cairo, EGY' }, 'Cairo', null, 'EG'],
  [{ venue: 'Singapore' }, 'Singapore', null, 'SG'],
  [{ city: 'zurich', country: 'SUI' }, 'Zürich', undefined, 'CH'],
  [{ city: 'Madras', venue: 'Teak Club, Chennai' }, 'Chennai', 'Teak Club', 'IN'],
  [{ city: 'Pune', venue: 'Teak Club, Baner' }, 'Pune', 'Teak Club, Baner', 'IN'],
  [{ city: 'Pune', venue: 'Teak Club' }, 'Pune', 'Teak Club', 'IN'],
  [{ city: 'TBA', venue: '' }, null, null, 'IN'],
  [{}, undefined, undefined, 'IN'],
])('reads %j', (cells, ...facts) => {
  expect(factsOf(cells)).toEqual({ facts, warnings: [] });
});

it.each<[...Case, RegExp]>([
  [{ city: 'Goa' }, null, undefined, 'IN', /names no city/],
  [{ city: 'North Zone' }, null, undefined, 'IN', /names no city/],
  [{ venue: 'Egypt (venue TBC)' }, null, null, 'EG', /names no city/],
  [{ venue: 'Delhi Model School' }, undefined, 'Delhi Model School', 'IN', /names no city/],
  [{ venue: 'Bank of Baroda' }, undefined, 'Bank of Baroda', 'IN', /names no city/],
  [{ venue: 'Teak Club, Kerala' }, undefined, 'Teak Club', 'IN', /names no city/],
  [{ city: 'Pune / Mumbai' }, null, 'Pune / Mumbai', 'IN', /choice of cities/],
  [{ venue: 'Teak Club (Pune)' }, 'Pune', 'Teak Club (Pune)', 'IN', /listed under Pune/],
  [{ venue: 'Teak Club, Chotagaon' }, 'Chotagaon', 'Teak Club', 'IN', /kept as typed/],
  [{ venue: 'Doha' }, 'Doha', null, 'IN', /the one in Qatar/],
  [{ city: 'Oz', country: 'Narnia' }, 'Oz', undefined, null, /country “Narnia”/],
])('guesses nothing and warns for %j', (cells, city, venue, countryCode, warning) => {
  const { facts, warnings } = factsOf(cells);
  expect(facts).toEqual([city, venue, countryCode]);
  expect(warnings[0]).toMatch(warning);
});
