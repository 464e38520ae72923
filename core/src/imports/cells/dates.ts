import { DAY_MS, weekdayOf } from '../../tournaments/days';
import {
  MONTH_NAMES,
  WEEKDAY_NAMES,
  readDateCell,
  readMonth,
  type DateCell,
  type DateParts,
} from './dateParts';
import { Unreadable, quoted } from './text';

/** The first cells of a file that prove each way of writing numeric dates. */
export interface DateOrder {
  dayFirst?: string;
  monthFirst?: string;
}

/** What the file says around a cell, for the parts that the cell leaves out. */
export interface DateSetting {
  order?: DateOrder;
  month?: number;
  yearOf?: (month: number) => number | undefined;
}

export interface DayRange {
  start: string;
  end: string;
}

/** Past this, "8 Mar - 5 Feb" is a slip and not an event that runs into the next year. */
const LONGEST_NEW_YEAR_SPAN_MONTHS = 3;

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export function findDateOrder(cells: Iterable<string>): DateOrder {
  const order: DateOrder = {};
  for (const cell of cells) {
    if (!/(?<!\d)\d{1,2} ?[-/.] ?\d/.test(cell) || /^\d{4}-\d\d-\d\d$/.test(cell)) continue;
    const read = readDateCell(cell);
    for (const { day, month = 0, numeric } of [read?.first, read?.last].filter((side) => !!side)) {
      if (numeric && day > 12 && day <= 31 && month <= 12) order.dayFirst ??= cell;
      if (numeric && month > 12 && month <= 31 && day <= 12) order.monthFirst ??= cell;
    }
  }
  return order;
}

function inOrder(parts: DateParts, { dayFirst, monthFirst }: DateOrder): DateParts | Unreadable {
  const { day, month = day, numeric } = parts;
  if (!numeric || !monthFirst || day === month || day > 12) return parts;
  if (!dayFirst) return { ...parts, day: month, month: day };
  return new Unreadable(
    `is in doubt, as the file has dates both day-first (${quoted(dayFirst)}) and month-first (${quoted(monthFirst)}). Write them all one way`,
  );
}

function toDay(year: number, month: number, day: number): string | Unreadable {
  const monthName = MONTH_NAMES[month - 1];
  if (!monthName) return new Unreadable(`is not a real date: there is no month ${month}`);
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCDate() === day
    ? date.toISOString().slice(0, 10)
    : new Unreadable(`is not a real date: there is no ${day} ${monthName} ${year}`);
}

function checkWeekdays(range: DayRange, weekdays: number[]): DayRange | Unreadable {
  const actual = [range.start, range.end].map(weekdayOf);
  const agrees =
    weekdays.length > 1
      ? weekdays[0] === actual[0] && weekdays.at(-1) === actual[1]
      : weekdays.every((weekday) => actual.includes(weekday));
  if (agrees) return range;
  const names = [...new Set(actual)].map((weekday) => WEEKDAY_NAMES[weekday]).join(' to ');
  return new Unreadable(`names the wrong weekday: in ${range.start.slice(0, 4)} that is ${names}`);
}

function toRange(cell: DateCell, setting: DateSetting): DayRange | Unreadable {
  const first = inOrder(cell.first, setting.order ?? {});
  const last = inOrder(cell.last ?? cell.first, setting.order ?? {});
  if (first instanceof Unreadable) return first;
  if (last instanceof Unreadable) return last;

  const startMonth = first.month ?? last.month ?? setting.month;
  if (startMonth === undefined) return new Unreadable('has no month');
  const endMonth = last.month ?? startMonth;
  const newYears = Number(endMonth + 12 - startMonth <= LONGEST_NEW_YEAR_SPAN_MONTHS);
  const startYear =
    first.year ?? (last.year === undefined ? setting.yearOf?.(startMonth) : last.year - newYears);
  if (startYear === undefined) {
    return new Unreadable('has no year. Add it, or give the year of the first row as an option');
  }

  const start = toDay(startYear, startMonth, first.day);
  const end = toDay(last.year ?? startYear + newYears, endMonth, last.day);
  if (start instanceof Unreadable) return start;
  if (end instanceof Unreadable) return end;
  if (end < start) return new Unreadable('ends before it starts');
  if (cell.twoDays && daysBetween(start, end) > 1)
    return new Unreadable('names separate days. Give each its own row, or write a range with “to”');
  return checkWeekdays({ start, end }, cell.weekdays);
}

function readCell(text: string): DateCell | Unreadable {
  const cause = (): string =>
    readMonth(text)
      ? 'names a month but no days'
      : 'is not a date that can be read. Write it like 5 Feb 2027';
  return readDateCell(text) ?? new Unreadable(`${quoted(text)} ${cause()}`);
}

function resolve(text: string, cell: DateCell, setting: DateSetting): DayRange | Unreadable {
  const range = toRange(cell, setting);
  return range instanceof Unreadable ? new Unreadable(`${quoted(text)} ${range.message}`) : range;
}

/** One cell that holds a day or a range of days. */
export function parseDayRange(text: string, setting: DateSetting = {}): DayRange | Unreadable {
  const cell = readCell(text);
  return cell instanceof Unreadable ? cell : resolve(text, cell, setting);
}

/** A first and a last day from two cells, each lending the other its month or year. */
export function parseDayPair(
  startText: string,
  endText: string,
  setting: DateSetting = {},
): DayRange | Unreadable {
  const start = readCell(startText);
  const end = readCell(endText);
  if (start instanceof Unreadable) return start;
  if (end instanceof Unreadable) return end;
  const weekdays = [...start.weekdays, ...end.weekdays];
  const cell = { first: start.first, last: end.last ?? end.first, weekdays };
  return resolve(`${startText} to ${endText}`, cell, setting);
}

/** One day, as `YYYY-MM-DD`. A time of day beside it is left out, and never shifts it. */
export function parseDay(text: string, setting: DateSetting = {}): string | Unreadable {
  const range = parseDayRange(text, setting);
  if (range instanceof Unreadable) return range;
  return range.start === range.end
    ? range.start
    : new Unreadable(`${quoted(text)} is more than one day`);
}
