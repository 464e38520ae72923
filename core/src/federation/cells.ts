import { readMonth } from '../imports/cells/dateParts';
import { parseDay } from '../imports/cells/dates';
import { isUnknown, plainText, quoted, Unreadable } from '../imports/cells/text';

const MAX_RANK = 100_000;
const MAX_POINTS = 10_000_000;

/** "3", "3rd", "#3" and "3.0"; a shared rank may be "=3", "3=" or "T3". */
export function parseRank(text: string): number | Unreadable {
  if (text === '') return new Unreadable('The rank is missing');
  const rank = /^(?:[#=t]|no\.?)? ?(\d+)(?:\.0*|st|nd|rd|th)? ?=?$/.exec(plainText(text))?.[1];
  if (Number(rank) >= 1 && Number(rank) <= MAX_RANK) return Number(rank);
  return new Unreadable(`The rank ${quoted(text)} is not a whole number from 1`);
}

const POINT_FORMS: [form: RegExp, grouping: RegExp][] = [
  [/^\d+(\.\d+)?$/, / /g],
  [/^[1-9]\d{0,2}(,\d\d)*(,\d{3})+(\.\d+)?$/, /,/g],
  [/^[1-9]\d{0,2}([ ']\d{3})+([.,]\d+)?$/, /[ ']/g],
  [/^(\d+|[1-9]\d{0,2}(\.\d{3})+),\d\d?$/, /\./g],
];

/** Null when there are none. A comma before one or two last digits is a decimal comma. */
export function parsePoints(text: string): number | null | Unreadable {
  if (isUnknown(text)) return null;
  const plain = plainText(text);
  const grouping = POINT_FORMS.find(([form]) => form.test(plain))?.[1];
  const points = grouping && Number(plain.replace(grouping, '').replace(',', '.'));
  if (points !== undefined && points <= MAX_POINTS) return points;
  return new Unreadable(`The points ${quoted(text)} are not a number such as 1250.5`);
}

const monthCode = (year: number | string, month: number | string): string =>
  `${year}-${String(month).padStart(2, '0')}`;

/** `YYYY-MM` from "2027-01", "01/2027", "Jan 2027", or the date that a spreadsheet made of one. */
export function parseMonth(text: string): string | Unreadable {
  const plain = plainText(text);
  const numeric = (
    /^(?<year>(?:19|20)\d\d)[-/.](?<month>0?[1-9]|1[0-2])$/.exec(plain) ??
    /^(?<month>0?[1-9]|1[0-2])[-/.](?<year>(?:19|20)\d\d)$/.exec(plain)
  )?.groups;
  if (numeric?.year && numeric.month) return monthCode(numeric.year, numeric.month);
  const named = readMonth(text);
  if (named?.year) return monthCode(named.year, named.month);
  const [month, rival] = [parseDay(text), parseDay(text, { order: { monthFirst: text } })]
    .filter((day) => typeof day === 'string')
    .map((day) => day.slice(0, 7));
  if (rival && rival !== month) {
    return new Unreadable(`${quoted(text)} may be ${month} or ${rival}. Write the month that way`);
  }
  if (month) return month;
  return new Unreadable(`${quoted(text)} is not a month with its year. Write it as 2027-01`);
}

export function parseYear(text: string): number | Unreadable {
  const year = /^((?:19|20)\d\d)(?:\.0+)?$/.exec(plainText(text))?.[1];
  return year ? Number(year) : new Unreadable(`${quoted(text)} is not a year such as 2026`);
}
