import {
  parseBestOf,
  parsePlace,
  parseRound,
  parseScore,
  parseTime,
  type RoundRef,
  type ScoreCell,
} from '@squash/core/draws/cells';
import type { BestOf } from '@squash/core/draws/drawMatch';
import { courtField, type MatchSlot } from '@squash/core/draws/organiserApi';
import { daysBetween, parseDay, type DateOrder } from '@squash/core/imports/cells/dates';
import { isUnknown, nameKey, quoted } from '@squash/core/imports/cells/text';
import type { PlayerKey } from '@squash/core/scoring/format';
import { daySpan, fullDay } from '@squash/core/tournaments/days';
import type { Tournament } from '@squash/core/tournaments/tournament';
import type { Findings } from '../../imports/findings';
import type { TableRow } from '../../imports/reader/table';
import {
  attemptRow,
  CATEGORY_HEADINGS,
  given,
  readable,
  readPlayer,
  refuseRow,
  type ListedPlayer,
} from './rows';

const forSide = (letter: string, digit: string, ...words: string[]): string[] =>
  words.flatMap((word) => [word.replace('#', letter), word.replace('#', digit)]);

export const matchHeadings = {
  category: CATEGORY_HEADINGS,
  round: ['Round', 'Stage', 'Rd'],
  slot: ['Slot', 'Position', 'Draw position', 'Match in round'],
  playerA: forSide('A', '1', 'Player #', 'Player # name', 'Name #'),
  idA: forSide('A', '1', 'ID #', 'Player # ID', 'Federation ID #'),
  seedA: forSide('A', '1', 'Seed #', 'Player # seed'),
  playerB: forSide('B', '2', 'Player #', 'Player # name', 'Name #'),
  idB: forSide('B', '2', 'ID #', 'Player # ID', 'Federation ID #'),
  seedB: forSide('B', '2', 'Seed #', 'Player # seed'),
  day: ['Date', 'Match date', 'Day'],
  time: ['Time', 'Start time', 'Match time', 'Start'],
  court: ['Court', 'Court no', 'Court number', 'Court name'],
  score: ['Score', 'Scores', 'Game scores', 'Games', 'Result'],
  winner: ['Winner', 'Won by'],
  bestOf: ['Best of', 'Format'],
};
export type MatchField = keyof typeof matchHeadings;

/** Undefined is a blank cell, which leaves the draw as it is. */
export type PlayerCell = ListedPlayer | 'bye' | 'undecided' | undefined;

export interface MatchRow {
  row: TableRow<MatchField>;
  round: RoundRef;
  slot: number | undefined;
  a: PlayerCell;
  b: PlayerCell;
  /** Only what the row sets or clears. */
  schedule: Partial<MatchSlot>;
  score: ScoreCell | undefined;
  winner: PlayerKey | undefined;
  bestOf: BestOf | undefined;
}

export interface FileSetting {
  tournament: Tournament;
  order: DateOrder;
  findings: Findings;
}

/** Qualifying and rain days fall a little outside a tournament's dates. More is a slip. */
const DAYS_OF_GRACE = 7;
const TIME_IN_DATE = /\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]m)?/i;

function readDay(text: string, { tournament: { startDate, endDate }, order }: FileSetting): string {
  const yearOf = (month: number): number =>
    Number((month >= Number(startDate.slice(5, 7)) - 1 ? startDate : endDate).slice(0, 4));
  const fits = (day: unknown): boolean =>
    typeof day === 'string' &&
    Math.max(daysBetween(day, startDate), daysBetween(endDate, day)) <= DAYS_OF_GRACE;
  // The tournament's own dates say whether 03/04 is in March or in April.
  const readings = [order, { monthFirst: text }, { dayFirst: text }].map((order) =>
    parseDay(text, { order, yearOf }),
  );
  const day = readable(readings.find(fits) ?? readings[0] ?? text);
  return fits(day)
    ? day
    : refuseRow(
        `${fullDay(day)} is far from the tournament’s dates, ${daySpan(startDate, endDate)}`,
      );
}

function readCourt(text: string): string {
  const { data, error } = courtField.safeParse(text);
  return data ?? refuseRow(`${error?.issues[0]?.message}`);
}

/** A blank leaves what is stored, and "TBA" clears it. */
function readSchedule(
  { day, time, court }: TableRow<MatchField>['cells'],
  setting: FileSetting,
): Partial<MatchSlot> {
  const besideDay = TIME_IN_DATE.exec(day ?? '')?.[0];
  const start =
    time || (besideDay && !/^0?0:00|^12:00(:00)? ?am/i.test(besideDay) ? besideDay : '');
  return {
    ...(day && { day: isUnknown(day) ? null : readDay(day, setting) }),
    ...(start && { time: given(start, parseTime) ?? null }),
    ...(court && { court: given(court, readCourt) ?? null }),
  };
}

function readWinner(text: string, a: PlayerCell, b: PlayerCell): PlayerKey {
  const named = readPlayer(text.replace(/^[12]$/, 'Player $&'));
  const key = typeof named === 'string' ? '' : nameKey(named.name);
  const means = (player: PlayerCell, label: RegExp): boolean =>
    label.test(key) ||
    (typeof player === 'object' &&
      [player.name, player.federationId ?? player.name].map(nameKey).includes(key));
  const [isA, isB] = [means(a, /^(player)?[a1]$/), means(b, /^(player)?[b2]$/)];
  if (isA === isB)
    refuseRow(
      `The winner ${quoted(text)} is not one of the row’s players. Give the name, or A or B.`,
    );
  return isA ? 'A' : 'B';
}

/** One category's rows. `placed` also holds unreadable rows of a known round, to keep their order. */
export function readMatchRows(
  rows: TableRow<MatchField>[],
  setting: FileSetting,
): { read: MatchRow[]; placed: Pick<MatchRow, 'row' | 'round'>[] } {
  const read: MatchRow[] = [];
  const placed: Pick<MatchRow, 'row' | 'round'>[] = [];
  let roundText = '';
  for (const row of rows) {
    const { cells } = row;
    roundText = cells.round || roundText;
    attemptRow(setting.findings, row, () => {
      const round = roundText ? readable(parseRound(roundText)) : refuseRow('Give the round');
      placed.push({ row, round });
      const a = cells.playerA ? readPlayer(cells.playerA, cells.idA, cells.seedA) : undefined;
      const b = cells.playerB ? readPlayer(cells.playerB, cells.idB, cells.seedB) : undefined;
      const played = a !== 'bye' && b !== 'bye';
      read.push({
        row,
        round,
        slot: given(cells.slot, (text) => parsePlace(text, 'Slot')),
        a,
        b,
        schedule: readSchedule(cells, setting),
        score: played ? given(cells.score, parseScore) : undefined,
        winner: played ? given(cells.winner, (text) => readWinner(text, a, b)) : undefined,
        bestOf: given(cells.bestOf, parseBestOf),
      });
    });
  }
  return { read, placed };
}
