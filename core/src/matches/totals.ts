import { opponentOf, type PlayerKey } from '../scoring/format';
import { countGamesWon, scoreOf, type GameScore } from '../scoring/game';
import type { HeadToHead } from './api';

type Totals = Omit<HeadToHead, 'opponent'>;

/** One player's matches, games and points. `own` is their side in each match. */
export function totalsOf(
  played: { games: GameScore[]; winner: PlayerKey | null; own: PlayerKey }[],
): Totals {
  const totals: Totals = {
    matches: { won: 0, lost: 0 },
    games: { won: 0, lost: 0 },
    points: { won: 0, lost: 0 },
  };
  for (const { games, winner, own } of played) {
    const add = (total: Totals['games'], score: GameScore): void => {
      total.won += scoreOf(score, own);
      total.lost += scoreOf(score, opponentOf(own));
    };
    add(totals.matches, { a: Number(winner === 'A'), b: Number(winner === 'B') });
    add(totals.games, countGamesWon(games));
    for (const game of games) add(totals.points, game);
  }
  return totals;
}
