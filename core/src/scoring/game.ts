import { opponentOf, type PlayerKey } from './format';

/** A count for each player: points in a game, or games in a match. */
export interface GameScore {
  a: number;
  b: number;
}

export const POINTS_TO_WIN = 11;
export const WINNING_LEAD = 2;
export const LOVE_ALL: GameScore = { a: 0, b: 0 };

export const scoreOf = (score: GameScore, player: PlayerKey): number =>
  player === 'A' ? score.a : score.b;

export const withScore = (score: GameScore, player: PlayerKey, value: number): GameScore =>
  player === 'A' ? { a: value, b: score.b } : { a: score.a, b: value };

export const addOne = (score: GameScore, player: PlayerKey): GameScore =>
  withScore(score, player, scoreOf(score, player) + 1);

/** The points at which a game ends against an opponent who has `opponentPoints`. */
export const pointsNeeded = (opponentPoints: number): number =>
  Math.max(POINTS_TO_WIN, opponentPoints + WINNING_LEAD);

/** Null while the game goes on. It does not say that the score is a possible one. */
export function gameWinner({ a, b }: GameScore): PlayerKey | null {
  if (a >= pointsNeeded(b)) return 'A';
  return b >= pointsNeeded(a) ? 'B' : null;
}

/** True for a score that a game can end on: 11–0 and 17–15, but neither 11–10 nor 12–5. */
export const isFinalScore = ({ a, b }: GameScore): boolean =>
  Math.max(a, b) === pointsNeeded(Math.min(a, b));

/** Games won by each player. An unfinished game counts for neither. */
export const countGamesWon = (games: readonly GameScore[]): GameScore =>
  games.reduce((won, game) => {
    const winner = gameWinner(game);
    return winner ? addOne(won, winner) : won;
  }, LOVE_ALL);

/** "11–7", with the count of `first` in front. */
export const scoreText = (score: GameScore, first: PlayerKey = 'A'): string =>
  `${scoreOf(score, first)}–${scoreOf(score, opponentOf(first))}`;
