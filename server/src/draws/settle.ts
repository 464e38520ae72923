import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import {
  BYE,
  entrantOf,
  playOut,
  positionKey,
  roundCount,
  sideFor,
  UNDECIDED,
  type Side,
} from '@squash/core/draws/bracket';
import type { EnteredResult, MatchSlot } from '@squash/core/draws/organiserApi';
import { checkResult } from '@squash/core/matches/result';
import { Refusal } from '../platform/refusal';
import type { DrawMatchRow } from './tables';

/** All the matches of one category's draw, round by round from the top down. */
export type Sheet = readonly DrawMatchRow[];

const NO_SCORE = {
  status: 'scheduled',
  games: [],
  winner: null,
  ending: null,
  server: null,
  side: null,
  scoreAt: null,
  matchId: null,
} satisfies Partial<DrawMatchRow>;

export const sideOf = (entryId: string | null, bye: boolean): Side<string> =>
  entryId ? sideFor(entryId) : bye ? BYE : UNDECIDED;

/** The match with these players. A score between other players does not carry over. */
export function withPlayers(row: DrawMatchRow, a: Side<string>, b: Side<string>): DrawMatchRow {
  const players = {
    entryAId: entrantOf(a),
    entryBId: entrantOf(b),
    byeA: a.kind === 'bye',
    byeB: b.kind === 'bye',
  };
  if (players.byeA || players.byeB) {
    const winner = players.entryAId ? 'A' : players.entryBId ? 'B' : null;
    return { ...row, ...players, ...NO_SCORE, status: 'done', ending: 'bye', winner };
  }
  const same =
    row.entryAId === players.entryAId && row.entryBId === players.entryBId && row.ending !== 'bye';
  return same ? row : { ...row, ...players, ...NO_SCORE };
}

/** Null takes the result, or the live score, away. An impossible result is refused. */
export function withResult(row: DrawMatchRow, entered: EnteredResult | null): DrawMatchRow {
  if (row.ending === 'bye') throw new Refusal(409, 'A bye has no result');
  if (!entered) return { ...row, ...NO_SCORE };
  if (!row.entryAId || !row.entryBId)
    throw new Refusal(409, 'The players of this match are not decided yet');
  const { ending } = entered;
  if (ending === 'absent') {
    if (entered.games.length > 0 || entered.winner) {
      throw new Refusal(400, 'When both are absent there is no score and no winner');
    }
    return { ...row, ...NO_SCORE, status: 'done', ending };
  }
  const { result, problem } = checkResult({ ...entered, ending }, row.bestOf);
  if (problem) throw new Refusal(400, problem.message);
  return { ...row, ...result, status: 'done', server: null, side: null };
}

export function withSlot(row: DrawMatchRow, slot: MatchSlot, zone: string): DrawMatchRow {
  if (!slot.day || !slot.time) return { ...row, ...slot, scheduledAt: null };
  const [year = 0, month = 0, date = 0, hour = 0, minute = 0] = `${slot.day}-${slot.time}`
    .split(/\D/)
    .map(Number);
  const scheduledAt = new Date(new TZDate(year, month - 1, date, hour, minute, zone).getTime());
  return { ...row, ...slot, scheduledAt };
}

/** Carries winners and byes forward, and clears the matches whose players have changed. */
export function settle(sheet: Sheet): Sheet {
  const lines = sheet
    .filter(({ round }) => round === 1)
    .flatMap((row) => [sideOf(row.entryAId, row.byeA), sideOf(row.entryBId, row.byeB)]);
  const results = sheet.flatMap(({ round, slot, entryAId: a, entryBId: b, status, winner }) =>
    status === 'done' && a && b ? [{ round, slot, a, b, winner }] : [],
  );
  const played = new Map(
    playOut(lines, results).matches.map((match) => [positionKey(match), match]),
  );
  return sheet.map((row) => {
    const match = played.get(positionKey(row));
    return match ? withPlayers(row, match.a, match.b) : row;
  });
}

type DrawFacts = Pick<DrawMatchRow, 'tournamentId' | 'category' | 'bestOf'>;

export function newSheet(facts: DrawFacts, lines: readonly Side<string>[]): Sheet {
  return playOut(lines, []).matches.map(({ round, slot, a, b }) => {
    const blank = {
      ...facts,
      ...NO_SCORE,
      id: randomUUID(),
      round,
      rounds: roundCount(lines.length),
      slot,
      entryAId: null,
      entryBId: null,
      byeA: false,
      byeB: false,
      court: null,
      day: null,
      time: null,
      scheduledAt: null,
      recorded: false,
    };
    return withPlayers(blank, a, b);
  });
}

export const hasBegun = (row: DrawMatchRow): boolean =>
  row.status !== 'scheduled' && row.ending !== 'bye';

/** How many begun or finished matches a change of this one's winner would clear. */
export function laterMatches(sheet: Sheet, row: DrawMatchRow): number {
  if (row.status !== 'done' || row.ending === 'bye') return 0;
  const without = settle(
    sheet.map((other) => (other.id === row.id ? withResult(other, null) : other)),
  );
  return sheet.filter(hasBegun).length - without.filter(hasBegun).length - 1;
}
