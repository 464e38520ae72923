import { setImmediate } from 'node:timers/promises';
import type { ImportOptions } from '@squash/core/imports/api';
import { parseCategories } from '@squash/core/imports/cells/categories';
import { readDateCell } from '@squash/core/imports/cells/dateParts';
import { splitMarks } from '@squash/core/imports/cells/remarks';
import { Unreadable, isUnknown, nameKey, quoted } from '@squash/core/imports/cells/text';
import { draftFields, type TournamentFacts } from '@squash/core/tournaments/tournament';
import type { Findings } from '../findings';
import { placeReader } from '../place';
import { remembering } from '../remembering';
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

interface Readers {
  season: Season;
  placeOf: ReturnType<typeof placeReader>;
  categoriesOf: typeof parseCategories;
}

const ROWS_BETWEEN_PAUSES = 250;
const LONGEST_ID = 100;
const MOST_CELLS_IN_A_FOOTNOTE = 2;

/** Stars and daggers that point to a footnote. The one in "Open 3★" is a level, and stays. */
const FOOTNOTE_MARKS = /^[★☆*†‡ ]+|(?<!\b\d|[★☆*†‡ ])[★☆*†‡ ]+$/g;

const nameIn = ({ cells }: CalendarRow): string =>
  splitMarks((cells.name ?? '').replace(FOOTNOTE_MARKS, '')).text;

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
  { season, placeOf, categoriesOf }: Readers,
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

  const { city, venue, countryCode, countryStated, warnings } = placeOf(cells);
  warnings.forEach(warn);
  if (city === null && !cells.city && !cells.venue) warn('No city is given');
  const facts = {
    name,
    startDate: dates.start,
    endDate: dates.end,
    countryCode,
    city: optionalFact('city', city, warn),
    venue: optionalFact('venue', venue, warn),
    ...readCategoriesAndLevel(cells, categoriesOf, warn),
    ...readEntryDays(cells, dates.start, season.order, warn),
    ...readEntryTerms(cells, countryCode, warn),
    ...readStatus(cells, warn),
  };
  return { row, facts, countryStated, endStated: dates.endStated };
}

/** Every row becomes a tournament, a problem or a line under "passed over", unless it is a month. */
export async function readCalendar(
  table: Table<CalendarField>,
  { country, year }: Pick<ImportOptions, 'country' | 'year'>,
  findings: Findings,
): Promise<ReadCalendar> {
  const season = new Season(table, year);
  const serialIds = hasSerialIds(table.rows);
  const read: ReadCalendar = { tournaments: [], unreadNames: new Set() };

  const readers = {
    season,
    placeOf: placeReader(country),
    categoriesOf: remembering(parseCategories),
  };

  for (const [index, row] of table.rows.entries()) {
    // A long file must not keep the server from its other callers.
    if (index % ROWS_BETWEEN_PAUSES === 0) await setImmediate();
    if (season.readHeading(row)) continue;
    if (isFootnote(row)) {
      findings.passOver(row, `${quoted(row.filled.join(', '))} has no tournament name or dates`);
      continue;
    }
    const tournament = readRow(row, readers, findings);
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
