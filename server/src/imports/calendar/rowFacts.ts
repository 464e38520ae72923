import type { CategoriesRead } from '@squash/core/imports/cells/categories';
import { parseDeadline, findStatedDeadline } from '@squash/core/imports/cells/deadline';
import type { DateOrder } from '@squash/core/imports/cells/dates';
import {
  parseFee,
  parseLevel,
  parseLink,
  parseYesNo,
  readStars,
} from '@squash/core/imports/cells/facts';
import { isProvisional, readDisruption, splitMarks } from '@squash/core/imports/cells/remarks';
import { Unreadable, isUnknown, quoted } from '@squash/core/imports/cells/text';
import { FIELD_LABELS } from '@squash/core/tournaments/changes';
import { fullDay } from '@squash/core/tournaments/days';
import { draftFields, type TournamentFacts } from '@squash/core/tournaments/tournament';
import type { CalendarRow } from './columns';

type Cells = CalendarRow['cells'];
type Warn = (message: string) => void;
type Stated<Fact extends keyof TournamentFacts> = Partial<Pick<TournamentFacts, Fact>>;
type OptionalFact = 'entryOpen' | 'entryClose' | 'level' | 'fee' | 'entryUrl' | 'city' | 'venue';

/** A blank cell says "not announced". A missing column or an unreadable cell says nothing. */
export function optionalFact(
  fact: OptionalFact,
  cell: string | null | undefined,
  warn: Warn,
  parse: (text: string) => string | Unreadable = (text) => text,
): string | null | undefined {
  if (cell === undefined) return undefined;
  if (cell === null || isUnknown(cell)) return null;
  const value = parse(cell);
  const cause =
    value instanceof Unreadable ? value : draftFields.shape[fact].safeParse(value).error?.issues[0];
  if (!cause) return value as string;
  warn(`${FIELD_LABELS[fact]} left out: ${cause.message}`);
  return undefined;
}

export function readEntryDays(
  cells: Cells,
  startDate: string,
  order: DateOrder,
  warn: Warn,
): Stated<'entryOpen' | 'entryClose'> {
  const parse = (text: string): string | Unreadable => parseDeadline(text, startDate, order);
  const deadlineCell = isUnknown(cells.entryClose ?? '')
    ? (findStatedDeadline(`${cells.notes ?? ''}; ${cells.status ?? ''}`) ?? cells.entryClose)
    : cells.entryClose;
  const entryClose = optionalFact('entryClose', deadlineCell, warn, parse);
  if (entryClose && entryClose > startDate) {
    warn(`The entry deadline, ${fullDay(entryClose)}, is after the start, ${fullDay(startDate)}`);
  }
  return { entryOpen: optionalFact('entryOpen', cells.entryOpen, warn, parse), entryClose };
}

export function readCategoriesAndLevel(
  cells: Cells,
  categoriesOf: (cell: string) => CategoriesRead,
  warn: Warn,
): Stated<'categories' | 'level'> {
  const { categories: cell } = cells;
  // Some federations head the star rating "Category".
  if (cell && cells.level === undefined && readStars(cell) !== undefined) {
    return { level: optionalFact('level', cell, warn, parseLevel) };
  }
  const isStatus = readDisruption(cells.level ?? '') !== undefined;
  const level = isStatus ? undefined : optionalFact('level', cells.level, warn, parseLevel);
  if (cell === undefined) return { level };
  if (isUnknown(cell)) return { level, categories: [] };

  const { categories, unknown } = categoriesOf(cell);
  if (unknown.length === 0) return { level, categories };
  warn(`Category not understood, and left out: ${unknown.map(quoted).join(', ')}`);
  return { level, categories: categories.length > 0 ? categories : undefined };
}

export function readEntryTerms(
  cells: Cells,
  countryCode: string | null,
  warn: Warn,
): Stated<'fee' | 'entryUrl'> {
  return {
    fee: optionalFact('fee', cells.fee, warn, (text) => parseFee(text, countryCode)),
    entryUrl: optionalFact('entryUrl', cells.entryUrl, warn, parseLink),
  };
}

/** Any remark can call a tournament off. Only a status column can put it back on. */
export function readStatus(cells: Cells, warn: Warn): Stated<'disruption'> {
  const { name, dates, start, end, status, confirmed, level, notes, cancelled } = cells;
  const marks = [name, dates, start, end].flatMap((cell) => splitMarks(cell ?? '').marks);
  const remarks = [...marks, status, confirmed, level, notes].filter(Boolean) as string[];
  if (remarks.some(isProvisional) || parseYesNo(confirmed ?? '') === false) {
    warn('The file marks its dates as not confirmed');
  }

  const readings = remarks.map(readDisruption);
  const flag = isUnknown(cancelled ?? '') ? false : parseYesNo(cancelled ?? '');
  if (flag === true || readings.includes('cancelled') || readDisruption(cancelled ?? '')) {
    return { disruption: 'cancelled' };
  }
  if (readings.includes('postponed')) return { disruption: 'postponed' };

  const unclear = flag instanceof Unreadable ? cancelled : remarks[readings.indexOf('unclear')];
  if (unclear !== undefined) {
    warn(`${quoted(unclear)} does not plainly call off the whole event, so its status is left`);
    return {};
  }
  return status === undefined && cancelled === undefined ? {} : { disruption: null };
}
