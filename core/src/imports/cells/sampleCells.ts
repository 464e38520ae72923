import * as draws from '../../draws/cells';
import * as federation from '../../federation/cells';
import { parseCategories } from './categories';
import { readMonth } from './dateParts';
import { findDateOrder, parseDayRange } from './dates';
import { findStatedDeadline, parseDeadline } from './deadline';
import { parseFee, parseLevel, parseLink, parseYesNo } from './facts';
import { isProvisional, readDisruption, splitMarks } from './remarks';
import { isUnknown } from './text';

/** Every reader of a cell's text, for tests and benchmarks that try them all. */
export const CELL_PARSERS: Record<string, (cell: string) => unknown> = {
  ...draws,
  ...federation,
  parsePlace: (cell) => draws.parsePlace(cell, 'The seed'),
  parseDayRange: (cell) => parseDayRange(cell, { yearOf: () => 2027 }),
  parseDeadline: (cell) => parseDeadline(cell, '2027-03-05'),
  parseFee: (cell) => parseFee(cell, 'IN'),
  findDateOrder: (cell) => findDateOrder([cell]),
  findStatedDeadline,
  readMonth,
  parseCategories,
  parseLevel,
  parseLink,
  parseYesNo,
  readDisruption,
  isProvisional,
  splitMarks,
  isUnknown,
};

/** What cells are made of, so that made-up text gets deep into each parser. */
export const CELL_PIECES = {
  dates: [
    ...'0 00 1 5 12 13 29 30 31 32 99 1900 2027 2099 0000 9999 46400 5th'.split(' '),
    ...'Feb Dec jan sept Sun Friday to and 9pm 18:30 2027-02-28 31/12 1.3.27'.split(' '),
  ],
  categories: [
    ...'U u15 U-11 U23 U99 BU GU B/G MO WO O 9 13 19 35 45+ 80 0 Boys Girls'.split(' '),
    ...'Men Women under over above to and masters junior open all coach'.split(' '),
  ],
  scores:
    '11-7 9-11 12-10 0-0 3-1 99-97 100-98 11 7 - / : ret w/o conduct (42m) [1] QF R16 bye'.split(
      ' ',
    ),
  marks: [
    ...`-–/,.;:&+*()[]'★₹`,
    'constructor',
    '__proto__',
    'cancelled',
    'deadline',
    'tbc',
    '१५',
    '１５',
    'ﷺ',
  ],
};
