import { format } from 'date-fns/format';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { shiftDay } from '../../tournaments/days';
import { findDateOrder, parseDay, parseDayPair, parseDayRange } from './dates';
import { findStatedDeadline, parseDeadline } from './deadline';
import { Unreadable } from './text';

const seeded = { seed: 2027, numRuns: 500 };
const anyDay = fc.integer({ min: 0, max: 3000 }).map((days) => shiftDay('2024-01-01', days));
const written = (day: string, pattern: string) => format(new Date(`${day}T12:00`), pattern);
const refusal = (cause: RegExp) => ({ message: expect.stringMatching(cause) });

// prettier-ignore
const DAY_PATTERNS = [
  'yyyy-MM-dd', 'yyyy/M/d', 'yyyyMMdd', 'dd/MM/yyyy', 'd/M/yy', 'dd.MM.yyyy', 'dd-MM-yyyy',
  'dd-MM-yy', 'd MMM yyyy', 'do MMMM, yyyy', 'dd-MMM-yy', 'd MMM yy', "d MMM ''yy", 'ddMMMyyyy',
  'MMMM d, yyyy', 'MMM. do yyyy', 'EEE d MMM yyyy', 'EEEE, MMMM d, yyyy', 'd MMM yyyy (EEE)',
  "'the' do 'of' MMMM yyyy", "yyyy-MM-dd'T00:00:00'", "yyyy-MM-dd'T23:30:00.000+05:30'",
  'dd/MM/yyyy HH:mm', "d MMM yyyy, h a 'IST'", "d MMM yyyy 'at' h.mm a",
];

describe('dates', () => {
  it('reads a day in every usual spelling', () => {
    fc.assert(
      fc.property(anyDay, (day) => {
        for (const pattern of DAY_PATTERNS) expect(parseDay(written(day, pattern))).toBe(day);
      }),
      { ...seeded, numRuns: 200 },
    );
  });

  it('reads a range of any two spellings, with any mark between them', () => {
    const pattern = fc.constantFrom(...DAY_PATTERNS.slice(0, 19));
    const mark = fc.constantFrom(' - ', ' to ', ' – ', ' TILL ');
    fc.assert(
      fc.property(anyDay, fc.nat(20), pattern, pattern, mark, (start, length, left, right, to) => {
        const end = shiftDay(start, length);
        const text = written(start, left) + to + written(end, right);
        expect(parseDayRange(text), text).toEqual({ start, end });
      }),
      seeded,
    );
  });

  it.each([
    ['3rd - 6th Sept 2027', '2027-09-03', '2027-09-06'],
    ['3 -6 SEP 2027', '2027-09-03', '2027-09-06'],
    ['September 3–6, 2027', '2027-09-03', '2027-09-06'],
    ['Aug 30 - Sep 2, 2027', '2027-08-30', '2027-09-02'],
    ['30 Aug-2 Sep 27', '2027-08-30', '2027-09-02'],
    ['30 Dec – 3 Jan 2028', '2027-12-30', '2028-01-03'],
    ['30 Dec 2027 - 3 Jan', '2027-12-30', '2028-01-03'],
    ['3-6/9/2027', '2027-09-03', '2027-09-06'],
    ['3.-6.9.2027', '2027-09-03', '2027-09-06'],
    ['30/08 - 02/09/2027', '2027-08-30', '2027-09-02'],
    ['03-09-2027-06-09-2027', '2027-09-03', '2027-09-06'],
    ['3rd, 4th & 5th Sep 2027', '2027-09-03', '2027-09-05'],
    ['Fri 3 - Mon 6 Sep 2027', '2027-09-03', '2027-09-06'],
    ['3-6 Sep 2027 (Fri-Mon)', '2027-09-03', '2027-09-06'],
    ['From 3 to 6 Sep 2027', '2027-09-03', '2027-09-06'],
    ['Sat 4th & Sun 5th Sep 2027', '2027-09-04', '2027-09-05'],
    ['31 Aug and 1 Sep 2027', '2027-08-31', '2027-09-01'],
    ['2027-09-03/2027-09-06', '2027-09-03', '2027-09-06'],
    ['46633', '2027-09-03', '2027-09-03'],
  ])('reads %s', (text, start, end) => {
    expect(parseDayRange(text)).toEqual({ start, end });
  });

  it('takes two digits after a month for a day, and the year from the file', () => {
    expect(parseDayRange('DEC 19 - DEC 23', { yearOf: () => 2026 })).toEqual({
      start: '2026-12-19',
      end: '2026-12-23',
    });
    expect(parseDayPair('28 Dec', '2 Jan', { yearOf: () => 2026 })).toEqual({
      start: '2026-12-28',
      end: '2027-01-02',
    });
  });

  it.each([
    ['27-31 April 2027', /no 31 April 2027/],
    ['29 Feb 2027', /no 29 February 2027/],
    ['13/13/2027', /no month 13/],
    ['9-4 Apr 2027', /ends before it starts/],
    ['8 Mar - 5 Feb 2027', /ends before it starts/],
    ['October 2027', /no days/],
    ['Feb-27', /no days/],
    ['5-8 Feb', /no year/],
    ['5-8', /no month/],
    ['Sat 3 Sep 2027', /wrong weekday.*Friday/],
    ['5 & 12 Feb 2027', /separate days/],
    ['5 Feb - 27', /not a date/],
    ['2nd week of March 2027', /not a date/],
  ])('refuses %s and names the cause', (text, cause) => {
    expect(parseDayRange(text)).toMatchObject(refusal(cause));
  });

  it('reads digits day-first unless the file proves otherwise', () => {
    const among = (...cells: string[]) => parseDay('03/04/2027', { order: findDateOrder(cells) });
    expect(among('2027-01-31', '5-18 Feb 2027')).toBe('2027-04-03');
    expect(among('1/31/2027')).toBe('2027-03-04');
    expect(among('1/31/2027', '31/1/2027')).toMatchObject(refusal(/both day-first.*month-first/));
  });

  it('gives real days in order, or a refusal, for any jumble', () => {
    const piece = fc.constantFrom(
      ...'0 1 05 12 29 31 99 2027 feb Dec - - / . , to & th Sat ( ) 12:00 pm'.split(' '),
      ' ',
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
        const range = parseDayRange(pieces.join(''), { month: 2, yearOf: () => 2027 });
        if (range instanceof Unreadable) {
          expect(range.message).not.toMatch(/undefined|NaN/);
          return;
        }
        expect(range.start <= range.end).toBe(true);
        expect([range.start, range.end].map((day) => shiftDay(day, 0))).toEqual([
          range.start,
          range.end,
        ]);
      }),
      { ...seeded, numRuns: 5000 },
    );
  });
});

describe('deadlines', () => {
  it('dates a deadline with no year from the start of the tournament', () => {
    expect(parseDeadline('20 Dec', '2028-01-06')).toBe('2027-12-20');
    expect(parseDeadline('2 Jan', '2028-01-06')).toBe('2028-01-02');
    expect(parseDeadline('2 Jan', '2027-12-30')).toBe('2028-01-02');
  });

  it.each([
    'Gold tier. Entry deadline: 9 Mar 2027. Ask the club',
    'Entry deadline: 9 Mar 2027 17:00 Nepal Time. Ask the club',
    'Entries close on 9th March, 2027 at 5pm',
    'Glass court (last date of entry - 09.03.2027)',
    'Enter by March 9',
    'Deadline extended to 9 Mar',
  ])('finds the one in “%s”', (note) => {
    expect(parseDeadline(findStatedDeadline(note)!, '2027-04-01')).toBe('2027-03-09');
  });

  it.each([
    'Withdrawal deadline: 9 Mar 2027',
    'Early entry deadline: 9 Mar 2027',
    'Entries close 2 weeks before',
    'Finals on 9 Mar 2027',
  ])('finds none in “%s”', (note) => {
    expect(findStatedDeadline(note)).toBeUndefined();
  });
});
