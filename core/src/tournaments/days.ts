/** Arithmetic and wording for calendar days (`YYYY-MM-DD`). No time zone ever shifts one. */

export const DAY_MS = 86_400_000;

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const dayAt = (utc: number): string => new Date(utc).toISOString().slice(0, 10);

export const shiftDay = (day: string, days: number): string =>
  dayAt(Date.parse(day) + days * DAY_MS);

/** Sunday is 0. */
export const weekdayOf = (day: string): number => new Date(day).getUTCDay();

export function monthEnd(day: string, monthsLater = 0): string {
  const date = new Date(day);
  return dayAt(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthsLater + 1, 0));
}

const yearOf = (day: string): string => day.slice(0, 4);
const dayNumber = (day: string): number => Number(day.slice(8));
const monthName = (day: string): string => `${MONTHS[Number(day.slice(5, 7)) - 1]}`;
const weekdayName = (day: string): string => `${WEEKDAYS[weekdayOf(day)]}`;

export const sameMonth = (a: string, b: string): boolean => a.slice(0, 7) === b.slice(0, 7);

/** "Jan" */
export const shortMonth = (day: string): string => monthName(day).slice(0, 3);
/** "January 2027" */
export const monthHeading = (day: string): string => `${monthName(day)} ${yearOf(day)}`;
/** "9 Jan" */
export const shortDay = (day: string): string => `${dayNumber(day)} ${shortMonth(day)}`;
/** "Sat 9 Jan" */
export const dayWithWeekday = (day: string): string => `${weekdayName(day)} ${shortDay(day)}`;
/** "9 Jan 2027" */
export const fullDay = (day: string): string => `${shortDay(day)} ${yearOf(day)}`;

/** The first day of a span, without what the last day says anyway. */
function spanStart(first: string, last: string): string {
  if (sameMonth(first, last)) return `${dayNumber(first)}`;
  return yearOf(first) === yearOf(last) ? shortDay(first) : fullDay(first);
}

/** "21–25 Jan 2027", "26 Feb – 2 Mar 2027" */
export function daySpan(first: string, last: string): string {
  if (first === last) return fullDay(first);
  return `${spanStart(first, last)}${sameMonth(first, last) ? '–' : ' – '}${fullDay(last)}`;
}

/** "Thu 21 – Mon 25 Jan 2027" */
export function daySpanWithWeekdays(first: string, last: string): string {
  const end = `${weekdayName(last)} ${fullDay(last)}`;
  return first === last ? end : `${weekdayName(first)} ${spanStart(first, last)} – ${end}`;
}
