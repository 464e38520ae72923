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

/** When the first rally was marked, in epoch milliseconds; null until then. */
export function playBeganAt({ steps }: MatchState): number | null {
  const first = steps.find(({ event }) => isRally(event.outcome));
  return first ? Date.parse(first.event.at) : null;
}

/** From the first rally to the latest standing event. */
export function playDuration(state: MatchState): number {
  const began = playBeganAt(state);
  const last = state.steps.at(-1);
  return began !== null && last ? Math.max(0, Date.parse(last.event.at) - began) : 0;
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
