import type { EnteredResult } from '@squash/core/draws/organiserApi';
import { opponentOf } from '@squash/core/scoring/format';
import { countGamesWon, type GameScore } from '@squash/core/scoring/game';
import type { MatchRow } from './matchRows';
import { refuseRow } from './rows';

const reversed = (games: GameScore[]): GameScore[] => games.map(({ a, b }) => ({ a: b, b: a }));

/** Player B won, yet the games lead with the winning points: the file gives the winner's first. */
export function leadsWithWinner({ score, winner }: MatchRow): boolean {
  const won = countGamesWon(score?.games ?? []);
  return winner === 'B' && score?.ending === 'played' && won.a > won.b;
}

/** A row's result in the draw's order. `swapped` means that the row names the two the other way round. */
export function resultOfRow(
  listed: MatchRow,
  { swapped, winnerFirst }: { swapped: boolean; winnerFirst: boolean },
): EnteredResult | undefined {
  const { score, winner } = listed;
  if (!score) return winner && refuseRow('A winner needs a score, or “w/o” for a walkover');
  const fromWinner =
    score.ending === 'played' ? leadsWithWinner(listed) : winnerFirst && winner === 'B';
  return {
    ending: score.ending,
    games: fromWinner === swapped ? score.games : reversed(score.games),
    winner: winner && swapped ? opponentOf(winner) : winner,
  };
}
