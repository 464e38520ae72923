import { z } from 'zod';
import { gamesToWin, opponentOf, playerKey, type MatchFormat } from '../scoring/format';
import {
  countGamesWon,
  gameWinner,
  isFinalScore,
  pointsNeeded,
  POINTS_TO_WIN,
  scoreOf,
  scoreText,
  type GameScore,
} from '../scoring/game';
import { matchEnding } from '../scoring/position';

const MAX_POINTS = 99;
const POINTS_RULE = `Points are whole numbers from 0 to ${MAX_POINTS}`;
const points = z.int(POINTS_RULE).min(0, POINTS_RULE).max(MAX_POINTS, POINTS_RULE);

/** A result as a person types it. `winner` is needed only when the games do not decide it. */
export const typedResult = z.object({
  games: z
    .array(z.object({ a: points, b: points }), 'Give the score of each game')
    .max(5, 'A match has up to 5 games'),
  ending: matchEnding.default('played'),
  winner: playerKey.nullish(),
});
export type TypedResult = z.input<typeof typedResult>;

export const gameScores = z.array(z.object({ a: z.number(), b: z.number() }));

export const finalResult = z.object({ games: gameScores, winner: playerKey, ending: matchEnding });
export type FinalResult = z.output<typeof finalResult>;

export interface ResultProblem {
  /** The game at fault, from 1, or null when it is the result as a whole. */
  game: number | null;
  message: string;
}

export type ResultCheck =
  { result: FinalResult; problem?: undefined } | { result?: undefined; problem: ResultProblem };

type BestOf = MatchFormat['bestOf'];

function whyNotFinal(game: GameScore): string {
  const [low, high] = [Math.min(game.a, game.b), Math.max(game.a, game.b)];
  if (high < POINTS_TO_WIN) return `a game is played to ${POINTS_TO_WIN}`;
  if (!gameWinner(game)) return 'a game must be won by two clear points';
  return `the game would have ended at ${pointsNeeded(low)}–${low}`;
}

function isDecided(games: GameScore[], bestOf: BestOf): boolean {
  const won = countGamesWon(games);
  return Math.max(won.a, won.b) >= gamesToWin({ bestOf });
}

function findBadGame(games: GameScore[], bestOf: BestOf, cutShort: boolean): ResultProblem | null {
  for (const [index, score] of games.entries()) {
    const game = index + 1;
    if (isDecided(games.slice(0, index), bestOf)) {
      return { game, message: `Game ${game}: the match was already over after game ${index}` };
    }
    const interrupted = cutShort && game === games.length && !gameWinner(score);
    if (!interrupted && !isFinalScore(score)) {
      const message = `Game ${game}: ${scoreText(score)} is not a final score, as ${whyNotFinal(score)}`;
      return { game, message };
    }
  }
  return null;
}

const refuse = (message: string): ResultCheck => ({ problem: { game: null, message } });

function checkPlayedOut({ games, winner }: TypedResult, bestOf: BestOf): ResultCheck {
  if (!isDecided(games, bestOf)) {
    const needed = gamesToWin({ bestOf });
    return refuse(`Nobody has won ${needed} games, which a best of ${bestOf} needs`);
  }
  const won = countGamesWon(games);
  const leader = won.a > won.b ? 'A' : 'B';
  if (winner && winner !== leader) return refuse('The games give the match to the other player');
  return { result: { games, winner: leader, ending: 'played' } };
}

/** The result in its one stored form, or the first reason why it cannot have happened. */
export function checkResult(typed: TypedResult, bestOf: BestOf): ResultCheck {
  const { ending = 'played', winner } = typed;
  const last = typed.games.at(-1);
  // The console keeps no game without a point, and both must give the same result.
  const endsOnLoveAll = ending !== 'played' && last?.a === 0 && last.b === 0;
  const games = endsOnLoveAll ? typed.games.slice(0, -1) : typed.games;

  if (ending === 'walkover' && games.length > 0) return refuse('A walkover has no game scores');
  const problem = findBadGame(games, bestOf, ending !== 'played');
  if (problem) return { problem };
  if (ending === 'played') return checkPlayedOut(typed, bestOf);
  if (!winner) return refuse('Say who won');
  if (isDecided(games, bestOf)) return refuse('These games complete the match: it was played out');
  return { result: { games, winner, ending } };
}

export const isSameResult = (one: FinalResult, other: FinalResult): boolean =>
  one.winner === other.winner &&
  one.ending === other.ending &&
  one.games.length === other.games.length &&
  one.games.every(({ a, b }, index) => a === other.games[index]?.a && b === other.games[index].b);

/** The same result with A and B exchanged. */
export const swapPlayers = ({ games, winner, ending }: FinalResult): FinalResult => ({
  games: games.map(({ a, b }) => ({ a: b, b: a })),
  winner: opponentOf(winner),
  ending,
});

/** How many more games the winner took than the loser. */
export function gamesDifference({ games, winner }: FinalResult): number {
  const won = countGamesWon(games);
  return scoreOf(won, winner) - scoreOf(won, opponentOf(winner));
}
