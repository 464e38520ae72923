import { decisionOf, isRally, rallyWinner } from './events';
import type { PlayerKey } from './format';
import { scoreOf } from './game';
import type { MatchState } from './replay';

export interface PlayerFigures {
  points: number;
  ralliesWon: number;
  /** A let names nobody, so it is counted for the player who was serving. */
  letsOnServe: number;
  strokesWon: number;
  appealsRefused: number;
  /** Most rallies won in a row, across games. Lets do not break a run. */
  longestRun: number;
}

export interface MatchFigures {
  /** Lets included. */
  rallies: number;
  lets: number;
  durationMs: number;
  players: Record<PlayerKey, PlayerFigures>;
}

/** Twice the longest break that the rules allow. A longer one means that play was suspended. */
const LONGEST_BREAK_MS = 30 * 60_000;

/** Time on court from the first rally to the last event, or to `now` while the match goes on. */
export function playDuration({ steps, winner }: MatchState, now?: number): number {
  const first = steps.findIndex(({ event }) => isRally(event.outcome));
  if (first < 0) return 0;
  const moments = steps.slice(first).map(({ event }) => Date.parse(event.at));
  if (now !== undefined && !winner) moments.push(now);
  return moments
    .map((moment, index) => moment - (moments[index - 1] ?? moment))
    .reduce((total, gap) => (gap > 0 && gap < LONGEST_BREAK_MS ? total + gap : total), 0);
}

export const countRallies = ({ steps }: MatchState): number =>
  steps.filter(({ event }) => isRally(event.outcome)).length;

export function matchFigures(state: MatchState): MatchFigures {
  const blank = (player: PlayerKey): PlayerFigures => ({
    points: state.games.reduce((sum, game) => sum + scoreOf(game, player), 0),
    ralliesWon: 0,
    letsOnServe: 0,
    strokesWon: 0,
    appealsRefused: 0,
    longestRun: 0,
  });
  const players = { A: blank('A'), B: blank('B') };
  let runner: PlayerKey | null = null;
  let run = 0;
  for (const { event, before } of state.steps) {
    const { action, player } = decisionOf(event.outcome);
    if (action === 'let') players[before.server].letsOnServe += 1;
    if (action === 'stroke') players[player].strokesWon += 1;
    if (action === 'noLet') players[player].appealsRefused += 1;
    const wonBy = rallyWinner(event.outcome);
    if (!wonBy) continue;
    run = wonBy === runner ? run + 1 : 1;
    runner = wonBy;
    players[wonBy].ralliesWon += 1;
    players[wonBy].longestRun = Math.max(players[wonBy].longestRun, run);
  }
  return {
    rallies: countRallies(state),
    lets: players.A.letsOnServe + players.B.letsOnServe,
    durationMs: playDuration(state),
    players,
  };
}
