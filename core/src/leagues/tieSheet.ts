import { z } from 'zod';
import { instant, uuid } from '../api/fields';
import { finalResult, type FinalResult } from '../matches/result';
import { hasRepeats, leagueSummary, teamName } from './league';
import { tallyOf, type TieSide, type TieTally } from './tally';

const sheetTeam = teamName.extend({
  captainId: uuid,
  playerIds: z.array(uuid),
  /** Null until it is set. Its first player plays rubber 1. */
  lineUp: z.array(uuid).nullable(),
});

export const sheetRubber = z.object({
  id: uuid,
  order: z.number(),
  result: finalResult.nullable(),
  /** The match that holds the result, or that is being marked. */
  matchId: uuid.nullable(),
});
type SheetRubber = z.output<typeof sheetRubber>;

/** All that the rules of one tie need. The phone keeps it, and applies them with no signal. */
export const tieSheet = z.object({
  league: leagueSummary,
  scheduledAt: instant.nullable(),
  finalised: z.boolean(),
  refereeIds: z.array(uuid),
  home: sheetTeam,
  away: sheetTeam,
  rubbers: z.array(sheetRubber),
});
export type TieSheet = z.output<typeof tieSheet>;

export const hasBegun = ({ finalised, rubbers }: TieSheet): boolean =>
  finalised || rubbers.some(({ matchId }) => matchId !== null);

export const lineUpsClosed = (sheet: TieSheet, now: number): boolean =>
  hasBegun(sheet) || (sheet.scheduledAt !== null && now >= Date.parse(sheet.scheduledAt));

export const topOfRoster = (sheet: TieSheet, side: TieSide): string[] =>
  sheet[side].playerIds.slice(0, sheet.league.rubbersPerTie);

/** A team whose captain let the time pass plays the top of its roster. */
export const lineUpAt = (sheet: TieSheet, side: TieSide, now: number): string[] | null =>
  sheet[side].lineUp ?? (lineUpsClosed(sheet, now) ? topOfRoster(sheet, side) : null);

/** Why these players cannot be a line-up, or null when they can. */
export function lineUpProblem(
  lineUp: readonly string[],
  roster: readonly string[],
  rubbersPerTie: number,
): string | null {
  if (hasRepeats(lineUp)) return 'A player can play only one rubber';
  if (lineUp.length > rubbersPerTie) return `Choose up to ${rubbersPerTie}, one for each rubber`;
  if (lineUp.some((id) => !roster.includes(id))) return 'Every player must be on the team’s roster';
  const inTeamOrder = roster.filter((id) => lineUp.includes(id));
  return inTeamOrder.every((id, index) => id === lineUp[index])
    ? null
    : 'The line-up must follow the team order';
}

/** The roster, with anyone who played this tie and has left since, so that a correction can keep them. */
export function eligiblePlayers({ playerIds, lineUp }: TieSheet[TieSide]): string[] {
  const eligible = [...playerIds];
  let place = 0;
  for (const id of lineUp ?? []) {
    if (!eligible.includes(id)) eligible.splice(place, 0, id);
    place = eligible.indexOf(id) + 1;
  }
  return eligible;
}

export interface RubberPairing {
  playerAId: string | null;
  playerBId: string | null;
  /** `forfeited` when a short line-up leaves a side, or both, without a player. */
  state: 'unpaired' | 'paired' | 'forfeited';
  result: FinalResult | null;
}

export function pairRubber(sheet: TieSheet, rubber: SheetRubber, now: number): RubberPairing {
  const [home, away] = [lineUpAt(sheet, 'home', now), lineUpAt(sheet, 'away', now)];
  const playerAId = home?.[rubber.order - 1] ?? null;
  const playerBId = away?.[rubber.order - 1] ?? null;
  const players = { playerAId, playerBId };
  if (!home || !away) return { ...players, state: 'unpaired', result: null };
  if (playerAId && playerBId) return { ...players, state: 'paired', result: rubber.result };
  const walkover: FinalResult = { games: [], ending: 'walkover', winner: playerAId ? 'A' : 'B' };
  return { ...players, state: 'forfeited', result: playerAId || playerBId ? walkover : null };
}

/** The numbers of the rubbers that have no result yet. */
export const openRubbers = (sheet: TieSheet, now: number): number[] =>
  sheet.rubbers
    .filter((rubber) => {
      const { state, result } = pairRubber(sheet, rubber, now);
      return state !== 'forfeited' && !result;
    })
    .map(({ order }) => order);

export const sheetTally = (sheet: TieSheet, now: number): TieTally =>
  tallyOf(
    sheet.rubbers.map((rubber) => pairRubber(sheet, rubber, now).result),
    sheet.league.bestOf,
  );
