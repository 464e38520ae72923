import type { Category } from '@squash/core/categories/categories';
import { parseCategory } from '@squash/core/draws/cells';
import { isUnknown, nameKey, quoted, Unreadable } from '@squash/core/imports/cells/text';
import type { Findings } from '../imports/findings';
import type { Cells, TableRow } from '../imports/reader/table';
import { remembering } from '../imports/remembering';
import type { Context } from '../platform/context';
import { findPlayers, identityOf, type NamedPlayer } from './players';

const MAX_NAME_LENGTH = 80;
const MAX_ID_LENGTH = 40;
const NO_CATEGORY = new Unreadable('The category is missing');

export const PLAYER_HEADINGS = {
  federationId: ['Federation ID', 'Player ID', 'Member ID', 'Membership number', 'SRFI ID', 'ID'],
  name: ['Player', 'Player name', 'Name of player', 'Name of the player', 'Full name', 'Name'],
  category: ['Category', 'Age group', 'Age category', 'Division', 'Event'],
};
type PlayerField = keyof typeof PLAYER_HEADINGS;

/** A row of a rankings or titles file, read. */
export type RecordRow<Facts> = Facts & {
  row: TableRow<PlayerField>;
  player: NamedPlayer;
  /** Null for a player who is new. */
  playerId: string | null;
  category: Category;
  /** What two rows share when they state the same thing. */
  key: string;
};

export function parseName(label: string, text: string, max: number): string | Unreadable {
  if (isUnknown(text) || nameKey(text) === '') return new Unreadable(`The ${label} is missing`);
  return text.length > max ? new Unreadable(`The ${label} has over ${max} characters`) : text;
}

function parseId(text: string): string | null | Unreadable {
  return isUnknown(text) ? null : parseName('federation ID', text.toUpperCase(), MAX_ID_LENGTH);
}

type CellsRead<Facts> = { [Key in keyof Facts]: Facts[Key] | Unreadable };

interface RecordReader<Field extends string, Facts> {
  read(cells: Cells<Field>): CellsRead<Facts>;
  keyOf(record: Facts & { player: NamedPlayer; category: Category }): string;
  /** The problem of a row whose key an earlier row has. */
  repeated(earlierRow: number): string;
}

function readRows<Field extends string, Facts>(
  rows: TableRow<Field | PlayerField>[],
  findings: Findings,
  reader: RecordReader<Field, Facts>,
): RecordRow<Facts>[] {
  const records = new Map<string, RecordRow<Facts>>();
  const readCategory = remembering(parseCategory);
  for (const row of rows) {
    if (row.filled.length === 1) {
      findings.passOver(row, `${quoted(row.filled.join())} is a heading or a note`);
      continue;
    }
    const cells = {
      name: parseName('player’s name', row.cells.name ?? '', MAX_NAME_LENGTH),
      federationId: parseId(row.cells.federationId ?? ''),
      category: row.cells.category ? readCategory(row.cells.category) : NO_CATEGORY,
      ...reader.read(row.cells),
    };
    const faults = Object.values(cells).filter((cell) => cell instanceof Unreadable);
    if (faults.length > 0) {
      findings.problem(row, faults.map(({ message }) => message.replace(/\.$/, '')).join('. '));
      continue;
    }
    const read = cells as Facts & NamedPlayer & { category: Category };
    const record = { ...read, player: { name: read.name, federationId: read.federationId } };
    const key = reader.keyOf(record);
    const earlier = records.get(key);
    if (earlier) findings.problem(row, reader.repeated(earlier.row.number));
    else records.set(key, { ...record, row, key, playerId: null });
  }
  return [...records.values()];
}

/** Reads the rows, reports those at fault, and finds the players who are known already. */
export async function readRecordRows<Field extends string, Facts>(
  context: Context,
  rows: TableRow<Field | PlayerField>[],
  findings: Findings,
  reader: RecordReader<Field, Facts>,
): Promise<RecordRow<Facts>[]> {
  const records = readRows(rows, findings, reader);
  const known = await findPlayers(
    context,
    records.map(({ player }) => player),
  );
  const firstNames = new Map<string, string>();
  return records.map((record) => {
    const { row, player } = record;
    const identity = identityOf(player);
    const stored = known.get(identity);
    const name = stored?.name ?? firstNames.get(identity) ?? player.name;
    firstNames.set(identity, name);
    if (!player.federationId) {
      findings.warning(row, 'With no federation ID, this cannot show on a member’s profile');
    } else if (nameKey(name) !== nameKey(player.name)) {
      findings.warning(row, `${player.federationId} is ${quoted(name)}, and keeps that name`);
    }
    return { ...record, player: { ...player, name }, playerId: stored?.id ?? null };
  });
}
