import { z } from 'zod';
import type { FinalResult } from '../matches/result';
import { gamesToWin, type MatchFormat } from '../scoring/format';
import { addOne, countGamesWon, LOVE_ALL, withScore, type GameScore } from '../scoring/game';
import type { TieStage } from './league';

export const tieSide = z.enum(['home', 'away'], 'A side is home or away');
export type TieSide = z.output<typeof tieSide>;
export const SIDES = tieSide.options;

export const otherSide = (side: TieSide): TieSide => (side === 'home' ? 'away' : 'home');

const count = z.object({ a: z.number(), b: z.number() });

/** A tie's totals. The home team is A, as its players are in every rubber. */
export const tieTally = z.object({ rubbers: count, games: count, points: count });
export type TieTally = z.output<typeof tieTally>;

export const NO_TALLY: TieTally = { rubbers: LOVE_ALL, games: LOVE_ALL, points: LOVE_ALL };

const plus = (one: GameScore, other: GameScore): GameScore => ({
  a: one.a + other.a,
  b: one.b + other.b,
});

/** The winner of a rubber that was cut short gets the games of a full win, but no extra points. */
export const tallyOf = (
  results: readonly (FinalResult | null)[],
  bestOf: MatchFormat['bestOf'],
): TieTally =>
  results
    .filter((result) => result !== null)
    .reduce(
      (tally, { games, winner }) => ({
        rubbers: addOne(tally.rubbers, winner),
        games: plus(tally.games, withScore(countGamesWon(games), winner, gamesToWin({ bestOf }))),
        points: games.reduce(plus, tally.points),
      }),
      NO_TALLY,
    );

export interface TieDecision {
  winner: TieSide;
  by: keyof TieTally | 'organiser';
}

/** Null for a drawn group tie, and for a knockout tie that waits for the organiser's word. */
export function decideTie(
  stage: TieStage,
  tally: TieTally,
  awardedTo: TieSide | null,
): TieDecision | null {
  const measures: (keyof TieTally)[] =
    stage === 'group' ? ['rubbers'] : ['rubbers', 'games', 'points'];
  const by = measures.find((measure) => tally[measure].a !== tally[measure].b);
  if (by) return { by, winner: tally[by].a > tally[by].b ? 'home' : 'away' };
  return stage !== 'group' && awardedTo ? { by: 'organiser', winner: awardedTo } : null;
}
