import { opponentOf, type PlayerKey, type PlayerNames } from './format';
import { countGamesWon, scoreText, type GameScore } from './game';
import type { MatchEnding } from './position';

export interface MatchResult {
  games: readonly GameScore[];
  winner: PlayerKey | null;
  ending: MatchEnding | null;
}

const ENDING_NOTES: Record<MatchEnding, string> = {
  played: '',
  retired: 'retired',
  walkover: 'walkover',
  conduct: 'conduct match',
};

/** A match that was played out reads from the winner's side, and any other from A's. */
export const readFrom = ({ winner, ending }: MatchResult): PlayerKey =>
  ending === 'played' && winner ? winner : 'A';

/** "11–7, 5–3 retired". Every view uses this, so that they all show one result. */
export function gamesText(result: MatchResult, first: PlayerKey = readFrom(result)): string {
  const { games, ending } = result;
  const scores = games.map((game) => scoreText(game, first)).join(', ');
  return `${scores} ${ending ? ENDING_NOTES[ending] : ''}`.trim();
}

/** "Rao beat Nair 3–1", or "Rao v Nair" while nobody has won. */
export function resultHeadline({ games, winner, ending }: MatchResult, names: PlayerNames): string {
  if (!winner) return `${names.A} v ${names.B}`;
  const headline = `${names[winner]} beat ${names[opponentOf(winner)]}`;
  return ending === 'played' ? `${headline} ${scoreText(countGamesWon(games), winner)}` : headline;
}
