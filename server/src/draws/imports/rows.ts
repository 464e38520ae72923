import { categoryLabel, type Category } from '@squash/core/categories/categories';
import { parseCategory, parsePlace, parsePlayer } from '@squash/core/draws/cells';
import type { ImportOptions } from '@squash/core/imports/api';
import { isUnknown, Unreadable } from '@squash/core/imports/cells/text';
import type { Tournament } from '@squash/core/tournaments/tournament';
import type { NamedPlayer } from '../../federation/players';
import type { Findings, RowPlace } from '../../imports/findings';
import type { TableRow } from '../../imports/reader/table';
import type { Context } from '../../platform/context';
import { found, Refusal } from '../../platform/refusal';
import { readTournament } from '../../tournaments/lookup';
import { lockDraws } from '../sheet';

const LONGEST_ID = 40;

export const CATEGORY_HEADINGS = [
  'Category',
  'Event',
  'Division',
  'Age group',
  'Age category',
  'Draw',
];

export interface ListedPlayer extends NamedPlayer {
  seed?: number;
}

/** The tournament that a file is for. A commit locks it from this read on. */
export async function importTarget(
  context: Context,
  { tournamentId, commit }: ImportOptions,
): Promise<Tournament> {
  const tournament = await readTournament(context, found(tournamentId, 'Tournament'));
  if (tournament.source === 'local')
    throw new Refusal(409, 'A local tournament’s players and draw are its organiser’s to make');
  if (commit) await lockDraws(context, tournament.id);
  return tournament;
}

export function refuseRow(message: string): never {
  throw new Refusal(422, message);
}

export const readable = <Value>(cell: Value | Unreadable): Value =>
  cell instanceof Unreadable ? refuseRow(cell.message) : cell;

/** Undefined for a cell that is missing, blank or "TBA". */
export const given = <Value>(
  text: string | undefined,
  parse: (text: string) => Value | Unreadable,
): Value | undefined => (text === undefined || isUnknown(text) ? undefined : readable(parse(text)));

/** A refusal becomes the row's problem, and the rest of the file goes on. */
export function attemptRow(findings: Findings, row: RowPlace, work: () => void): void {
  try {
    work();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    findings.problem(row, error.message);
  }
}

export function readPlayer(name = '', id = '', seed = ''): ListedPlayer | 'bye' | 'undecided' {
  const player = readable(parsePlayer(name));
  if (typeof player === 'string') return player;
  if (id.length > LONGEST_ID) refuseRow(`A federation ID can have up to ${LONGEST_ID} characters`);
  return {
    name: player.name,
    federationId: isUnknown(id) ? null : id.toUpperCase(),
    seed: given(seed, (text) => parsePlace(text, 'Seed')) ?? player.seed,
  };
}

/** The rows that hold a record. A blank category is the one above, or that of a heading row. */
export function rowsByCategory<Row extends TableRow<'category' | 'name'>>(
  rows: Row[],
  { categories }: Tournament,
  findings: Findings,
): Map<Category, Row[]> {
  const groups = new Map<Category, Row[]>();
  let current: Category | Unreadable = new Unreadable('Give the category');
  for (const [at, row] of rows.entries()) {
    if (row.filled.length < 2) {
      const heading = parseCategory(row.filled.join());
      const isHeading = !(heading instanceof Unreadable);
      const isNextName = row.cells.name && rows[at - 1]?.number === row.number - 1;
      if (isHeading) current = heading;
      if (isHeading || !isNextName) {
        findings.passOver(row, 'One cell alone is taken for a heading or a note');
        continue;
      }
    }
    if (row.cells.category) current = parseCategory(row.cells.category);
    if (current instanceof Unreadable) {
      findings.problem(row, current.message);
      continue;
    }
    const group = groups.get(current) ?? [];
    if (group.length === 0 && categories.length > 0 && !categories.includes(current)) {
      findings.warning(
        row,
        `${categoryLabel(current)} is not among the tournament’s listed categories`,
      );
    }
    group.push(row);
    groups.set(current, group);
  }
  return groups;
}
