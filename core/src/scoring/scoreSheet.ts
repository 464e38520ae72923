import { decisionOf, rallyWinner, type PlayerAction } from './events';
import { opponentOf, type PlayerKey } from './format';
import { scoreOf, type GameScore } from './game';
import { isLoveAll, type Position } from './position';
import { endsGame, type MatchState, type Step } from './replay';

/** One column of a marker's sheet, such as "8L" in the row of the player who now serves. */
export interface SheetMark {
  /** The event that made the mark; 0 for the opening serve of a game. */
  seq: number;
  /** Null for a let, which is written in both rows. */
  player: PlayerKey | null;
  text: string;
  /** The decision behind the mark. */
  note: string | null;
}

export interface SheetGame {
  score: GameScore;
  marks: SheetMark[];
}

export const SHEET_NOTES: Partial<Record<PlayerAction, string>> = {
  stroke: 'S',
  noLet: 'NL',
  conductStroke: 'CS',
  conductGame: 'CG',
};

const PENALTY_MARKS: Partial<Record<PlayerAction, string>> = {
  conductWarning: 'CW',
  conductMatch: 'CM',
  retire: 'Ret',
  walkover: 'W/O',
};

const serveMark = ({ score, server, side }: Position, seq: number): SheetMark => ({
  seq,
  player: server,
  text: `${scoreOf(score, server)}${side}`,
  note: null,
});

function markOf(step: Step, score: GameScore): SheetMark {
  const { seq, outcome } = step.event;
  const { action, player } = decisionOf(outcome);
  if (action === 'serve') return serveMark(step.after, seq);
  if (!player) return { seq, player: null, text: 'Let', note: null };
  const penalty = PENALTY_MARKS[action];
  if (penalty) return { seq, player, text: penalty, note: null };
  const wonBy = rallyWinner(outcome);
  const scorer = wonBy ?? opponentOf(player);
  const box = wonBy && !endsGame(step) ? step.after.side : '';
  const note = SHEET_NOTES[action] ?? null;
  return { seq, player: scorer, text: `${scoreOf(score, scorer)}${box}`, note };
}

/** A choice of box, or of server at love-all, corrects the mark before it instead of adding one. */
function correctsLastMark({ event, before, after }: Step, last: SheetMark): boolean {
  const showsServe = last.player === before.server && last.text === serveMark(before, 0).text;
  const sameServer = after.server === before.server;
  return event.outcome === 'serve' && showsServe && (sameServer || isLoveAll(before));
}

/** The sheet, game by game. Undone events leave no trace. */
export function scoreSheet(state: MatchState): SheetGame[] {
  const open = (position: Position): SheetGame => ({
    score: position.score,
    marks: [serveMark(position, 0)],
  });
  let game = open(state.steps[0]?.before ?? state);
  const games = [game];
  for (const step of state.steps) {
    const closed = endsGame(step) ? step.after.finishedGames.at(-1) : undefined;
    game.score = closed ?? step.after.score;
    const mark = markOf(step, game.score);
    const last = game.marks.at(-1);
    if (last && correctsLastMark(step, last)) {
      Object.assign(last, { player: mark.player, text: mark.text });
    } else {
      game.marks.push(mark);
    }
    if (closed && !step.after.winner) {
      game = open(step.after);
      games.push(game);
    }
  }
  return games;
}
