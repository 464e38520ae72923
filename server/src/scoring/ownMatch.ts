import type { LiveScore } from '@squash/core/matches/match';
import type { RallyEvent } from '@squash/core/scoring/events';
import type { MatchRules } from '@squash/core/scoring/format';
import { replayMatch } from '@squash/core/scoring/replay';
import { lockMatch, type LockedMatch } from '../matches/lifecycle';
import type { Caller, Context } from '../platform/context';
import { Refusal } from '../platform/refusal';

/** The phone reads 409 as "disputed", so whatever else cannot be accepted is a 422. */
export const unacceptable = (message: string): Refusal => new Refusal(422, message);

export async function lockOwnMatch(
  context: Context,
  user: Caller,
  id: string,
): Promise<LockedMatch> {
  const locked = await lockMatch(context, id);
  if (locked.row.enteredBy !== user.id)
    throw new Refusal(403, 'Only the account that started a match can add to it');
  if (!locked.row.marked) throw unacceptable('This result was typed in, so it has no rallies');
  return locked;
}

/** The score that a log leads to. A log with an event that the rules forbid is refused. */
export function scoreOfLog(rules: MatchRules, log: RallyEvent[]): LiveScore {
  const { games, winner, ending, server, side, refused } = replayMatch(rules, log);
  if (refused) throw unacceptable(`Event ${refused.seq} is not allowed. ${refused.message}`);
  return { games, winner, ending, server, side, eventCount: log.length };
}
