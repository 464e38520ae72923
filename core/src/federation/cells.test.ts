import { expect, test } from 'vitest';
import { Unreadable } from '../imports/cells/text';
import { parseMonth, parsePoints, parseRank, parseYear } from './cells';

test.each([
  [parseRank, ['3', '3rd', '#3', '=3', '3=', 'T3', '3.0', 'No. 3'], 3],
  [parsePoints, ['1250.5', '1,250.50', '1 250,5', '1.250,50', '1250,5', '1’250.5'], 1250.5],
  [parsePoints, ['1,25,000', '125,000'], 125_000],
  [parsePoints, ['', '-', 'n/a'], null],
  [
    parseMonth,
    ['2027-01', '1/2027', 'January 2027', 'Jan-27', '2027-01-01', '1/15/2027'],
    '2027-01',
  ],
  [parseYear, ['2026', '2026.0'], 2026],
])('%o reads %j as %j', (parse, cells, value) => {
  expect(cells.map((cell) => parse(cell))).toEqual(cells.map(() => value));
});

test.each([
  [parseRank, ['', '0', '2.5', '-1', 'first']],
  [parsePoints, ['-5', '12 points', '1,2,3']],
  [parseMonth, ['January', '2027-13', '2027', '01/02/2027']],
  [parseYear, ['26', '2025-26']],
])('%o refuses %j', (parse, cells) => {
  for (const cell of cells) expect(parse(cell), cell).toBeInstanceOf(Unreadable);
});
