import { readMonth } from '@squash/core/imports/cells/dateParts';
import {
  daysBetween,
  findDateOrder,
  parseDayPair,
  parseDayRange,
  type DateOrder,
  type DayRange,
} from '@squash/core/imports/cells/dates';
import { readDisruption, splitMarks } from '@squash/core/imports/cells/remarks';
import { Unreadable, isUnknown, quoted } from '@squash/core/imports/cells/text';
import { daySpan } from '@squash/core/tournaments/days';
import type { Table } from '../reader/table';
import type { CalendarField, CalendarRow } from './columns';

export interface RowDates extends DayRange {
  /** False where the file gives a start date and has no column for the end. */
  endStated: boolean;
}

const DATE_FIELDS = ['dates', 'start', 'end', 'entryClose', 'entryOpen'] as const;
/** A list that steps back this little is out of order, and has not reached a new year. */
const MONTHS_OUT_OF_ORDER = 2;
/** From this far back it has surely reached one. Between the two, a person should look. */
const MONTHS_TO_NEW_YEAR = 6;
const LONGEST_USUAL_DAYS = 31;
const INDIAN_MIDNIGHT_IN_UTC = /T18:30(?::00(?:\.0+)?)?Z$/;

const known = (cell = ''): string => {
  if (cell === '') return '';
  const { text } = splitMarks(cell);
  return isUnknown(text) ? '' : text;
};

/** Reads dates down the file, where headings and earlier rows supply what a cell leaves out. */
export class Season {
  readonly order: DateOrder;
  private year: number | undefined;
  private lastMonth: number | undefined;
  private headingMonth: number | undefined;
  private monthFirstTold = false;

  constructor({ rows, headings }: Table<CalendarField>, firstYear: number | undefined) {
    this.year = firstYear;
    this.order = findDateOrder(
      rows.flatMap(({ cells }) => DATE_FIELDS.map((field) => known(cells[field]))),
    );
    this.order.monthFirst ??= headings.find((heading) => /\bmm?[-/.]dd?[-/.]yy/i.test(heading));
  }

  /** Takes in a row such as "FEBRUARY", "March 2027" or "2028". False for any other row. */
  readHeading({ filled }: CalendarRow): boolean {
    const [text = ''] = filled;
    return filled.every((cell) => cell === text) && this.enter(text);
  }

  readDates({ cells }: CalendarRow, warn: (message: string) => void): RowDates | Unreadable {
    this.enter(cells.month ?? '');
    this.enter(cells.year ?? '');
    const [start, end] = [known(cells.start) || known(cells.dates), known(cells.end)];
    if (!start) return new Unreadable(end ? 'The start date is missing' : 'The dates are missing');

    if (readDisruption(start)) {
      const fix = 'Keep the dates as they were, and say so under Status or Remarks';
      return new Unreadable(`${quoted(start)} is not a date. ${fix}`);
    }

    const setting = {
      order: this.order,
      month: this.headingMonth,
      yearOf: (month: number) => this.yearOf(month, warn),
    };
    const range = end ? parseDayPair(start, end, setting) : parseDayRange(start, setting);
    if (range instanceof Unreadable) return range;
    [this.year, this.lastMonth] = range.start.split('-').map(Number);

    const lacksEnd = !end && range.start === range.end;
    if (lacksEnd && cells.end !== undefined)
      warn('No end date is given, so it is listed as one day');
    if (daysBetween(range.start, range.end) > LONGEST_USUAL_DAYS) {
      warn(`It lasts more than a month: ${daySpan(range.start, range.end)}`);
    }
    if (INDIAN_MIDNIGHT_IN_UTC.test(start)) {
      warn(`${quoted(start)} is taken as the day written, though in India it is the next day`);
    }
    if (this.order.monthFirst && !this.order.dayFirst && !this.monthFirstTold) {
      this.monthFirstTold = true;
      warn(`Numeric dates are read month-first, as the file has ${quoted(this.order.monthFirst)}`);
    }
    return { ...range, endStated: !lacksEnd || cells.end !== undefined || !known(cells.start) };
  }

  private enter(text: string): boolean {
    const heading = /^20\d\d$/.test(text) ? { year: Number(text), month: 0 } : readMonth(text);
    if (heading?.month) this.headingMonth = heading.month;
    if (heading?.year) [this.year, this.lastMonth] = [heading.year, undefined];
    return heading !== undefined;
  }

  private yearOf(month: number, warn: (message: string) => void): number | undefined {
    if (this.year === undefined) return undefined;
    // Under "January 2028", a first row of "28 Dec - 2 Jan" starts in 2027.
    if (this.lastMonth === undefined && this.headingMonth === 1 && month === 12)
      return this.year - 1;
    const monthsBack = (this.lastMonth ?? month) - month;
    const year = this.year + Number(monthsBack > MONTHS_OUT_OF_ORDER);
    if (monthsBack > 0 && monthsBack < MONTHS_TO_NEW_YEAR) {
      warn(`It has no year and its month is before that of the row above. It is read as ${year}`);
    }
    return year;
  }
}
