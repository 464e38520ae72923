import { plainText } from './text';

/** What one side of a date cell states. The rest comes from the other side, or from the file. */
export interface DateParts {
  day: number;
  month?: number;
  year?: number;
  /** Typed in digits alone, so that `day` and `month` may stand the other way round. */
  numeric?: boolean;
}

export interface DateCell {
  first: DateParts;
  last?: DateParts;
  /** Joined by "and", so a range only if one day follows the other. */
  twoDays?: boolean;
  /** 0 is Sunday. */
  weekdays: number[];
}

// prettier-ignore
export const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];
// prettier-ignore
export const WEEKDAY_NAMES = [
  'Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday',
];

const MAX_LENGTH = 100;
const MONTH =
  '(?<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\.?';
const DAY = '(?<day>\\d{1,2})';
const YEAR = '(?<year>(?:19|20)\\d\\d)';
const SHORT_YEAR = '(?<year>\\d\\d)';
const MONTH_NUMBER = '(?<month>\\d{1,2})';
const GAP = '[-/., ]*';
const whole = (pattern: string): RegExp => new RegExp(`^${pattern}$`);

const PLAIN_FORMS = [
  `${YEAR}(?<gap>[-/.])${MONTH_NUMBER}\\k<gap>${DAY}`,
  `${YEAR}(?<month>\\d\\d)(?<day>\\d\\d)`,
  `${YEAR}${GAP}${MONTH}${GAP}${DAY}`,
  `${DAY}${GAP}${MONTH}(?:${GAP}'?${YEAR})?`,
  // Two digits are a year only where they cannot be the last day of a range.
  `${DAY}(?<gap>[-/. ]?)${MONTH},?\\k<gap>${SHORT_YEAR}`,
  `${DAY}${GAP}${MONTH},? ?'${SHORT_YEAR}`,
  `${MONTH}${GAP}${DAY}(?:[-/., ]+${YEAR})?`,
  `${MONTH} ?${DAY},? ?'${SHORT_YEAR}`,
  `${DAY}(?:[, ]+${YEAR})?`,
].map(whole);

const NUMERIC_FORMS = [
  `${DAY} ?(?<gap>[-/.]) ?${MONTH_NUMBER} ?\\k<gap> ?(?<year>(?:19|20)?\\d\\d)`,
  `${DAY}[/.]${MONTH_NUMBER}`,
].map(whole);

const MONTH_ALONE = whole(`${MONTH}(?:[-/,' ]*(?<year>(?:20)?\\d\\d))?`);
const WEEKDAY =
  /\b(sun|mon|tue|wed|thu|fri|sat)(?:s|r|rs|day|sday|nesday|rsday|urday)?\b\.?,?(?: ?(?:-|to|&) ?(?=sun|mon|tue|wed|thu|fri|sat))?/g;
const CLOCK_TIME =
  /(?:(?<=\d)t|,? (?:at |by |@ ?)?\(?)(?:\d{1,2}(?:[:.]\d\d){0,2} ?[ap]\.?m\b\.?|\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?:z|[+-]\d\d:?\d\d(?![-/.\d]))?|(?:12 )?(?:noon|midnight))(?: ?(?:hrs|noon)\b)?(?: \(?(?:[a-z]{1,3}[sd]?t|utc|(?:[a-z]+ ){1,2}time)\b(?! \d))?\)?/g;
const DAY_LIST = /(?<![-/.\d])\d{1,2}(?: ?(?:,|&|and) ?\d{1,2}(?![\d:]))+/g;
const RANGE_MARK = /-+|[~→&]|\b(?:to|till|until|through|thru|and)\b|\/(?=\d{4}-\d\d-)/g;

const monthNumber = (text: string): number =>
  /^\d/.test(text)
    ? Number(text)
    : MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(text)) + 1;

const fullYear = (text: string): number => Number(text) + (text.length === 2 ? 2000 : 0);

function readSide(side: string): DateParts | undefined {
  const text = side.replace(/^[,. ]+|[,. ]+$/g, '');
  for (const form of [...PLAIN_FORMS, ...NUMERIC_FORMS]) {
    const { day, month, year } = form.exec(text)?.groups ?? {};
    if (day === undefined) continue;
    return {
      day: Number(day),
      month: month === undefined ? undefined : monthNumber(month),
      year: year === undefined ? undefined : fullYear(year),
      numeric: NUMERIC_FORMS.includes(form),
    };
  }
  return undefined;
}

/** Spreadsheets count days from 30 December 1899. Only 2000 to 2099 is taken for a date. */
function readSerial(text: string): DateParts | undefined {
  const serial = /^\d{5}(?:\.\d+)?$/.test(text) ? Math.floor(Number(text)) : 0;
  if (serial < 36_526 || serial > 73_050) return undefined;
  const date = new Date(Date.UTC(1899, 11, 30 + serial));
  return { day: date.getUTCDate(), month: date.getUTCMonth() + 1, year: date.getUTCFullYear() };
}

/** "5, 6 & 7" is a range. "5 & 12" is not. */
function listToRange(list: string): string {
  const days = list.split(/\D+/).map(Number);
  const unbroken = days.every((day, index) => day - index === days[0]);
  return unbroken ? `${days[0]}-${days.at(-1)}` : list;
}

function readRange(text: string): Omit<DateCell, 'weekdays'> | undefined {
  const readings = [...text.matchAll(RANGE_MARK)].flatMap(({ 0: mark, index }) => {
    const first = readSide(text.slice(0, index));
    const last = first && readSide(text.slice(index + mark.length));
    // In "5 Feb - 27" the last number could as well be the year.
    const endsInDoubt = first?.month && !last?.month && /^\W*\d/.test(text);
    return first && last && !endsInDoubt ? [{ first, last, twoDays: /&|and/.test(mark) }] : [];
  });
  return readings.length === 1 ? readings[0] : undefined;
}

/** A month with no day: "FEBRUARY", "May 2027", "Feb-27". */
export function readMonth(cell: string): { month: number; year?: number } | undefined {
  const { month, year } = MONTH_ALONE.exec(plainText(cell).replace(/:$/, ''))?.groups ?? {};
  if (month === undefined) return undefined;
  return { month: monthNumber(month), year: year === undefined ? undefined : fullYear(year) };
}

/** Splits a date or a range into what it states, by strict patterns and with no calendar yet. */
export function readDateCell(cell: string): DateCell | undefined {
  if (cell.length > MAX_LENGTH) return undefined;
  const weekdays: number[] = [];
  const text = plainText(cell)
    .replace(CLOCK_TIME, '')
    .replace(WEEKDAY, (_, name: string) => {
      weekdays.push(WEEKDAY_NAMES.findIndex((full) => full.toLowerCase().startsWith(name)));
      return ' ';
    })
    .replace(/(?<=\d) ?(?:st|nd|rd|th)\b|\( *\)|\b(?:from|the|of|on|by)\b|\*/g, '')
    .replace(/ +/g, ' ')
    .replace(DAY_LIST, listToRange)
    .trim();
  // Spreadsheets write February 2027 as "Feb-27".
  if (/^[a-z]+-\d\d$/.test(text)) return undefined;
  const first = readSerial(text) ?? readSide(text);
  const sides = first ? { first } : readRange(text);
  return sides && { ...sides, weekdays };
}
