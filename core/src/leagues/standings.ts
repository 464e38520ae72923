import { z } from 'zod';
import { opponentOf } from '../scoring/format';
import { scoreOf } from '../scoring/game';
import { teamName, type TeamName } from './league';
import type { TieTally } from './tally';

export const RUBBER_POINTS = 1;
export const TIE_BONUS = 2;

const wonAndLost = z.object({ won: z.number(), lost: z.number() });

export const standing = z.object({
  team: teamName,
  played: z.number(),
  ties: wonAndLost,
  rubbers: wonAndLost,
  games: wonAndLost,
  points: z.number(),
});
export type Standing = z.output<typeof standing>;

export interface PlayedTie {
  homeTeamId: string;
  awayTeamId: string;
  tally: TieTally;
}

export const difference = ({ won, lost }: Standing['games']): number => won - lost;

function standingOf({ id, name }: TeamName, ties: readonly PlayedTie[]): Standing {
  const row: Standing = {
    team: { id, name },
    played: 0,
    ties: { won: 0, lost: 0 },
    rubbers: { won: 0, lost: 0 },
    games: { won: 0, lost: 0 },
    points: 0,
  };
  for (const { homeTeamId, awayTeamId, tally } of ties) {
    if (id !== homeTeamId && id !== awayTeamId) continue;
    const own = id === homeTeamId ? 'A' : 'B';
    for (const measure of ['rubbers', 'games'] as const) {
      row[measure].won += scoreOf(tally[measure], own);
      row[measure].lost += scoreOf(tally[measure], opponentOf(own));
    }
    const lead = scoreOf(tally.rubbers, own) - scoreOf(tally.rubbers, opponentOf(own));
    row.played += 1;
    if (lead !== 0) row.ties[lead > 0 ? 'won' : 'lost'] += 1;
  }
  return { ...row, points: row.rubbers.won * RUBBER_POINTS + row.ties.won * TIE_BONUS };
}

const byRecord = (one: Standing, other: Standing): number =>
  other.points - one.points ||
  difference(other.rubbers) - difference(one.rubbers) ||
  difference(other.games) - difference(one.games);

/**
 * One group's table, from its finalised ties: points, rubbers difference, games difference, then
 * the points that level teams took from each other, then name.
 */
export function groupStandings(teams: readonly TeamName[], ties: readonly PlayedTie[]): Standing[] {
  const rows = teams.map((team) => standingOf(team, ties));
  const pointsAmongLevel = (row: Standing): number => {
    const level = rows.filter((other) => byRecord(row, other) === 0).map(({ team }) => team.id);
    const between = ties.filter(
      (tie) => level.includes(tie.homeTeamId) && level.includes(tie.awayTeamId),
    );
    return standingOf(row.team, between).points;
  };
  return rows
    .map((row) => ({ row, among: pointsAmongLevel(row) }))
    .sort(
      (one, other) =>
        byRecord(one.row, other.row) ||
        other.among - one.among ||
        one.row.team.name.localeCompare(other.row.team.name, 'en', { numeric: true }),
    )
    .map(({ row }) => row);
}
