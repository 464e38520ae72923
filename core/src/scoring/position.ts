import { z } from 'zod';
import { decisionOf, rallyWinner, type RallyEvent } from './events';
import {
  gamesToWin,
  opponentOf,
  type MatchFormat,
  type PlayerKey,
  type ServiceBox,
} from './format';
import {
  addOne,
  gameWinner,
  LOVE_ALL,
  pointsNeeded,
  scoreOf,
  withScore,
  type GameScore,
} from './game';

/** How a match ended. Anything but `played` cut it short against the loser. */
export const matchEnding = z.enum(['played', 'retired', 'walkover', 'conduct']);
export type MatchEnding = z.infer<typeof matchEnding>;

/** Where a match stands between two rallies. */
export interface Position {
  finishedGames: readonly GameScore[];
  /** Points in the current game. */
  score: GameScore;
  gamesWon: GameScore;
  server: PlayerKey;
  side: ServiceBox;
  winner: PlayerKey | null;
  ending: MatchEnding | null;
}

export const openingPosition = (firstServer: PlayerKey): Position => ({
  finishedGames: [],
  score: LOVE_ALL,
  gamesWon: LOVE_ALL,
  server: firstServer,
  side: 'R',
  winner: null,
  ending: null,
});

export const isLoveAll = ({ score }: Position): boolean => score.a + score.b === 0;

/** Finished games, then the current one once it has a point. */
export const gamesOf = (position: Position): GameScore[] =>
  isLoveAll(position) ? [...position.finishedGames] : [...position.finishedGames, position.score];

/** Sets the score, and closes the game and the match if that wins them. */
function reachScore(format: MatchFormat, position: Position, score: GameScore): Position {
  const winner = gameWinner(score);
  if (!winner) return { ...position, score };
  const gamesWon = addOne(position.gamesWon, winner);
  const closed = {
    ...position,
    finishedGames: [...position.finishedGames, score],
    score: LOVE_ALL,
    gamesWon,
  };
  if (scoreOf(gamesWon, winner) === gamesToWin(format)) {
    return { ...closed, winner, ending: 'played' };
  }
  const server = format.nextGameServer === 'winner' ? winner : opponentOf(winner);
  return { ...closed, server, side: 'R' };
}

/** The position after one event. Undo and refusals are the replay's business. */
export function advance(format: MatchFormat, position: Position, event: RallyEvent): Position {
  const { score } = position;
  const wonBy = rallyWinner(event.outcome);
  if (wonBy) {
    const side = wonBy === position.server && position.side === 'R' ? 'L' : 'R';
    return reachScore(format, { ...position, server: wonBy, side }, addOne(score, wonBy));
  }
  const { action, player } = decisionOf(event.outcome);
  if (action === 'serve') {
    const server = event.server ?? position.server;
    const usualSide = server === position.server ? position.side : 'R';
    return { ...position, server, side: event.side ?? usualSide };
  }
  if (!player) return position;
  const opponent = opponentOf(player);
  switch (action) {
    case 'conductStroke':
      return reachScore(format, position, addOne(score, opponent));
    case 'conductGame': {
      const awarded = withScore(score, opponent, pointsNeeded(scoreOf(score, player)));
      return reachScore(format, position, awarded);
    }
    case 'conductMatch':
      return { ...position, winner: opponent, ending: 'conduct' };
    case 'retire':
      return { ...position, winner: opponent, ending: 'retired' };
    case 'walkover':
      return { ...position, winner: opponent, ending: 'walkover' };
    default:
      return position;
  }
}
