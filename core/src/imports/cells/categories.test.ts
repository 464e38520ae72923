import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CATEGORIES, categoryLabel, sortCategories } from '../../categories/categories';
import { summariseCategories } from '../../tournaments/categorySummary';
import { parseCategories } from './categories';

const seeded = { seed: 2027, numRuns: 500 };
const codes = (text: string) => CATEGORIES.filter((code) => text.split(' ').includes(code));

it.each([
  ['U13/U15 (B&G)', 'BU13 BU15 GU13 GU15'],
  ['Under-9 and under 11', 'BU9 BU11 GU9 GU11'],
  ['Girls U-11, U-13, Boys Under 17', 'GU11 GU13 BU17'],
  ['Girls and Boys U17, U19', 'BU17 BU19 GU17 GU19'],
  ['U11, U13 (Boys), U15 (Girls)', 'BU11 BU13 GU15'],
  ['U15 Boys U17 Girls', 'BU15 GU17'],
  ['Boys U13, U15 Girls', 'BU13 GU15'],
  ['Boys U13; U9', 'BU13 BU9 GU9'],
  ['Boys U/15', 'BU15'],
  ['Boys: U11, U13', 'BU11 BU13'],
  ['BU11/13/15', 'BU11 BU13 BU15'],
  ['U15G, U17B', 'GU15 BU17'],
  ['Girls U11 to U17', 'GU11 GU13 GU15 GU17'],
  ['U11-U13', 'BU11 BU13 GU11 GU13'],
  ['Girls 13 & under', 'GU13'],
  ['Men, U15', 'MEN BU15 GU15'],
  ["Women's U19", 'GU19'],
  ['U23 (B&G)', 'MU23 WU23'],
  ['Men Over 50, 55, MO-60, Ladies 40+', 'MO50 MO55 MO60 WO40'],
  ['Men & Women 35+', 'MO35 WO35'],
  ['Men, Women, Over 45', 'MEN WOMEN MO45 WO45'],
  ['Men 65 and above', 'MO65'],
  ['Masters 70+ to 80+ (Men)', 'MO70 MO75 MO80'],
  ['Men’s Open + Professional Coach', 'MEN COACH'],
  ['Open (professional)', 'MEN WOMEN'],
  ['U19 (B&G — 2 categories)', 'BU19 GU19'],
  ['All juniors', 'BU9 BU11 BU13 BU15 BU17 BU19 GU9 GU11 GU13 GU15 GU17 GU19'],
])('reads %s', (cell, expected) => {
  expect(parseCategories(cell)).toEqual({ categories: codes(expected), unknown: [] });
});

it.each([
  ['Women, Mother and Son', 'WOMEN', ['Mother and Son']],
  ["Men's Doubles, GU13", 'GU13', ["Men's Doubles"]],
  ['U12, U13', 'BU13 GU13', ['U12']],
  ['Under 35', '', ['Under 35']],
  ['Juniors, Boys', '', ['Juniors', 'Boys']],
])('names what it does not understand in %s', (cell, expected, unknown) => {
  expect(parseCategories(cell)).toEqual({ categories: codes(expected), unknown });
});

it('reads back any set of codes, of labels, or of its own summary', () => {
  const separator = fc.constantFrom(', ', '; ', ' | ');
  fc.assert(
    fc.property(fc.shuffledSubarray(CATEGORIES), separator, (chosen, between) => {
      const expected = { categories: sortCategories(chosen), unknown: [] };
      expect(parseCategories(chosen.join(' '))).toEqual(expected);
      expect(parseCategories(chosen.join(between).toLowerCase())).toEqual(expected);
      expect(parseCategories(chosen.map(categoryLabel).join(between))).toEqual(expected);
      expect(parseCategories(summariseCategories(chosen))).toEqual(expected);
    }),
    seeded,
  );
});

it('never passes over a word in silence', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 30 }), (cell) => {
      const { categories, unknown } = parseCategories(cell);
      if (/[a-z\d]/i.test(cell)) expect(categories.length + unknown.length).toBeGreaterThan(0);
    }),
    seeded,
  );
});
