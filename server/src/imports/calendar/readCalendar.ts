import type { ImportOptions } from '@squash/core/imports/api';
import { readDateCell } from '@squash/core/imports/cells/dateParts';
import { splitMarks } from '@squash/core/imports/cells/remarks';
import { Unreadable, isUnknown, nameKey, quoted } from '@squash/core/imports/cells/text';
import { draftFields, type TournamentFacts } from '@squash/core/tournaments/tournament';
import type { Findings } from '../findings';
import { readPlace } from '../place';
import type { Table } from '../reader/table';
import type { CalendarField, CalendarRow } from './columns';
import {
  optionalFact,
  readCategoriesAndLevel,
  readEntryDays,
  readEntryTerms,
  readStatus,
} from './rowFacts';
import { Season } from './season';

/** A fact that the file does not speak of is undefined, and keeps its stored value. */
export type StatedFacts = Pick<TournamentFacts, 'name' | 'startDate' | 'endDate' | 'countryCode'> &
  Partial<TournamentFacts>;

export interface ListedTournament {
  row: CalendarRow;
  externalId: string | null;
  facts: StatedFacts;
  countryStated: boolean;
  endStated: boolean;
}

export interface ReadCalendar {
  tournaments: ListedTournament[];
  /** The name keys of rows that could not be read. */
  unreadNames: Set<string>;
}

const LONGEST_CELL = 2000;
const LONGEST_ID = 100;
const MOST_CELLS_IN_A_FOOTNOTE = 2;

/** Without the stars and daggers that point to a footnote. */
const nameIn = ({ cells }: CalendarRow): string =>
  splitMarks((cells.name ?? '').replace(/^[★☆*†‡ ]+|(?<![\d★☆*†‡ ])[★☆*†‡ ]+$| [★☆*†‡ ]+$/g, ''))
    .text;

function isFootnote(row: CalendarRow): boolean {
  const { name, dates, start } = row.cells;
  const isDated = readDateCell(start || dates || '') !== undefined;
  return !name && !isDated && row.filled.length <= MOST_CELLS_IN_A_FOOTNOTE;
}

/** IDs that count 1, 2, 3… are serial numbers, which shift when a row is added. */
function hasSerialIds(rows: CalendarRow[]): boolean {
  const ids = rows.map(({ cells }) => cells.externalId ?? '').filter(Boolean);
  const sorted = ids.map(Number).sort((a, b) => a - b);
  return sorted.every((id, index) => id === index + 1);
}

function readRow(
  row: CalendarRow,
  season: Season,
  country: string,
  findings: Findings,
): Omit<ListedTournament, 'externalId'> | Unreadable {
  const warn = (message: string): void => findings.warning(row, message);
  const { cells } = row;
  const name = nameIn(row);
  const dates = season.readDates(row, warn);
  if (isUnknown(name)) return new Unreadable('The tournament has no name');
  const badName = draftFields.shape.name.safeParse(name).error?.issues[0];
  if (badName) return new Unreadable(badName.message);
  if (dates instanceof Unreadable) return dates;

  const { city, venue, countryCode, countryStated, warnings } = readPlace(cells, country);
  warnings.forEach(warn);
  const facts = {
    name,
    startDate: dates.start,
    endDate: dates.end,
    countryCode,
    city: optionalFact('city', city, warn),
    venue: optionalFact('venue', venue, warn),
    ...readCategoriesAndLevel(cells, warn),
    ...readEntryDays(cells, dates.start, season.order, warn),
    ...readEntryTerms(cells, countryCode, warn),
    ...readStatus(cells, warn),
  };
  return { row, facts, countryStated, endStated: dates.endStated };
}

/** Every row becomes a tournament, a problem or a line under "passed over", unless it is a month. */
export function readCalendar(
  table: Table<CalendarField>,
  { country, year }: Pick<ImportOptions, 'country' | 'year'>,
  findings: Findings,
): ReadCalendar {
  for (const { cells } of table.rows) {
    for (const field of Object.keys(cells) as CalendarField[]) {
      cells[field] = cells[field]?.slice(0, LONGEST_CELL);
    }
  }
  const season = new Season(table, year);
  const serialIds = hasSerialIds(table.rows);
  const read: ReadCalendar = { tournaments: [], unreadNames: new Set() };

  for (const row of table.rows) {
    if (season.readHeading(row)) continue;
    if (isFootnote(row)) {
      findings.passOver(row, `${quoted(row.filled.join(', '))} has no tournament name or dates`);
      continue;
    }
    const tournament = readRow(row, season, country, findings);
    if (tournament instanceof Unreadable) {
      findings.problem(row, tournament.message);
      read.unreadNames.add(nameKey(nameIn(row)));
      continue;
    }
    const id = row.cells.externalId ?? '';
    const externalId = serialIds || isUnknown(id) ? null : id.slice(0, LONGEST_ID);
    read.tournaments.push({ ...tournament, externalId });
  }
  return read;
}
