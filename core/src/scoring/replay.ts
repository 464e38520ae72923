import { decisionOf, type Outcome, type RallyEvent } from './events';
import type { MatchFormat, MatchRules } from './format';
import type { GameScore } from './game';
import { advance, gamesOf, openingPosition, type Position } from './position';

/** An event that no undo has cancelled, with the position on either side of it. */
export interface Step {
  event: RallyEvent;
  before: Position;
  after: Position;
}

export interface MatchState extends Position {
  format: MatchFormat;
  /** Finished games, then the current one once it has a point. */
  games: GameScore[];
  steps: readonly Step[];
  /** The first event that was not allowed. The replay stopped in front of it. */
  refused: { seq: number; message: string } | null;
}

export const endsGame = ({ before, after }: Step): boolean =>
  after.finishedGames.length > before.finishedGames.length;

function objection(position: Position, standing: number, outcome: Outcome): string | null {
  if (outcome === 'undo') return standing === 0 ? 'There is nothing to undo' : null;
  if (position.winner) return 'The match is over';
  if (decisionOf(outcome).action === 'walkover' && gamesOf(position).length > 0) {
    return 'Play has begun, so this is a retirement, not a walkover';
  }
  return null;
}

/** Why `outcome` cannot be the next event, or null if it can. */
export const whyNotAllowed = (state: MatchState, outcome: Outcome): string | null =>
  objection(state, state.steps.length, outcome);

/** Replays a log, in the order given, in one pass. The phone and the server both trust only this. */
export function replayMatch(
  { format, firstServer }: MatchRules,
  events: readonly RallyEvent[],
): MatchState {
  const steps: Step[] = [];
  let position = openingPosition(firstServer);
  let refused: MatchState['refused'] = null;
  for (const event of events) {
    const message = objection(position, steps.length, event.outcome);
    if (message) {
      refused = { seq: event.seq, message };
      break;
    }
    if (event.outcome === 'undo') {
      position = steps.pop()?.before ?? position;
    } else {
      const after = advance(format, position, event);
      steps.push({ event, before: position, after });
      position = after;
    }
  }
  return { ...position, format, games: gamesOf(position), steps, refused };
}
