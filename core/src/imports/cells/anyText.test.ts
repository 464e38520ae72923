import fc from 'fast-check';
import { expect, it } from 'vitest';
import { day } from '../../api/fields';
import { CATEGORIES, sortCategories } from '../../categories/categories';
import { parseScore } from '../../draws/cells';
import { checkResult } from '../../matches/result';
import { parseCategories } from './categories';
import { parseDayPair, parseDayRange } from './dates';
import { CELL_PARSERS, CELL_PIECES } from './sampleCells';
import { tidyCell, Unreadable } from './text';

const seeded = { seed: 11, numRuns: Number(process.env.PARSER_RUNS ?? 1000) };

const cellOf = (pieces) =>
  fc
    .array(fc.tuple(fc.constantFrom(...pieces), fc.constantFrom('', ' ', ' ')), { maxLength: 7 })
    .map((pairs) => tidyCell(pairs.flat().join('')));
const { dates, categories, scores, marks } = CELL_PIECES;
const anyCell = fc.oneof(
  cellOf([...dates, ...marks]),
  cellOf([...categories, ...marks]),
  cellOf([...scores, ...marks]),
  cellOf(Object.values(CELL_PIECES).flat()),
  fc.string({ unit: 'binary' }).map(tidyCell),
);

it.each(Object.entries(CELL_PARSERS))(
  '%s gives a value or a short reason for any text',
  (_, parse) => {
    const property = fc.property(anyCell, (cell) => {
      const read = parse(cell);
      if (read instanceof Unreadable) {
        expect(read.message).toMatch(/^.{10,400}$/s);
        expect(read.message).not.toMatch(/undefined|NaN|Invalid|\[object/);
      }
      JSON.stringify(read, (__, value) => (expect(value).not.toBeNaN(), value));
    });
    fc.assert(property, seeded);
  },
);

it('reads only real days, in order, whatever the file says of the year and the order', () => {
  const cell = cellOf([...dates, '-', '/', '.', ',']);
  const setting = fc.record(
    {
      order: fc.constantFrom({}, { dayFirst: '13/1/27' }, { monthFirst: '1/13/27' }),
      month: fc.integer({ min: 1, max: 12 }),
      yearOf: fc.constantFrom(1900, 2027, 2028, 2099).map((year) => () => year),
    },
    { requiredKeys: [] },
  );
  let readCount = 0;
  const property = fc.property(cell, cell, setting, (first, second, given) => {
    for (const range of [parseDayRange(first, given), parseDayPair(first, second, given)]) {
      if (range instanceof Unreadable) continue;
      readCount += 1;
      expect(day.parse(range.start) <= day.parse(range.end)).toBe(true);
    }
  });
  fc.assert(property, seeded);
  expect(readCount).toBeGreaterThan(20);
});

it('reads only known categories, once each, and the same in capitals', () => {
  const property = fc.property(cellOf([...categories, ...marks]), (cell) => {
    const read = parseCategories(cell).categories;
    expect(CATEGORIES).toEqual(expect.arrayContaining(read));
    expect(read).toEqual(sortCategories(read));
    expect(parseCategories(cell.toUpperCase()).categories).toEqual(read);
  });
  fc.assert(property, seeded);
});

it('reads back any games, however they are punctuated', () => {
  const game = fc.record({ a: fc.integer({ min: 4, max: 30 }), b: fc.nat(30) });
  const dash = fc.constantFrom('-', '–', '/', ':', ' - ');
  const between = fc.constantFrom(', ', ' ', '; ', ',', ' | ');
  const games = fc.array(game, { minLength: 1, maxLength: 5 });
  const property = fc.property(games, dash, between, (played, mark, gap) => {
    const cell = played.map(({ a, b }) => `${a}${mark}${b}`).join(gap);
    expect(parseScore(cell)).toEqual({ games: played, ending: 'played' });
  });
  fc.assert(property, seeded);
});

it('lets no text become a played result unless its winner took three games', () => {
  const property = fc.property(cellOf([...scores, '11-7', '11-9', ',']), (cell) => {
    const score = parseScore(cell);
    if (score instanceof Unreadable || score.ending !== 'played') return;
    const { result, problem } = checkResult({ games: score.games }, 5);
    if (problem) return void expect(problem.message).not.toMatch(/undefined|NaN/);
    const won = result.games.filter(({ a, b }) => a > b === (result.winner === 'A'));
    expect(won).toHaveLength(3);
  });
  fc.assert(property, seeded);
});
