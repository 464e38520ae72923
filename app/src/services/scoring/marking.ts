import { isRally, MAX_EVENTS_PER_MATCH, type RallyEvent } from '@squash/core/scoring/events';
import { endsGame, whyNotAllowed, type MatchState } from '@squash/core/scoring/replay';
import type { CourtTimer } from '@squash/core/scoring/timers';
import { NOTHING_SENT, stateOf, type MatchSetUp, type PhoneMatch } from './phoneMatch';

/** No rally is this short, so a tap that follows game point so closely is a double tap. */
export const DOUBLE_TAP_MS = 1200;

export type Mark = Pick<RallyEvent, 'outcome' | 'server' | 'side'>;

export const newMatch = (
  id: string,
  setUp: MatchSetUp,
  ownerId: string | null,
  now: number,
): PhoneMatch => ({
  id,
  createdAt: new Date(now).toISOString(),
  ownerId,
  ...setUp,
  stamp: 1,
  revision: 1,
  events: [],
  finalisedAt: null,
  leftUnfinished: false,
  timer: null,
  receipt: { stamp: 0, ...NOTHING_SENT },
});

function isDoubleTap(match: PhoneMatch, { outcome }: Mark, now: number): boolean {
  const last = stateOf(match).steps.at(-1);
  if (!last || !endsGame(last) || !(isRally(outcome) || outcome === 'serve')) return false;
  return (
    last.event === match.events.at(-1) && Math.abs(now - Date.parse(last.event.at)) < DOUBLE_TAP_MS
  );
}

function changesNothing(state: MatchState, { outcome, server, side }: Mark): boolean {
  const sameServer = (server ?? state.server) === state.server;
  return outcome === 'serve' && sameServer && (side ?? state.side) === state.side;
}

/** The end of a game starts the interval. Play, or taking that game back, stops any timer. */
function timerAfter(
  before: PhoneMatch,
  after: MatchState,
  mark: Mark,
  now: number,
): CourtTimer | null {
  const gamesClosed = after.finishedGames.length - stateOf(before).finishedGames.length;
  if (after.winner || gamesClosed < 0) return null;
  if (gamesClosed > 0) return { kind: 'interval', startedAt: now };
  return isRally(mark.outcome) ? null : before.timer;
}

/** The match with one more event, or the same object if the tap is not allowed. */
export function withMark(match: PhoneMatch, mark: Mark, now: number): PhoneMatch {
  const state = stateOf(match);
  const closed = match.finalisedAt !== null || match.events.length >= MAX_EVENTS_PER_MATCH;
  if (closed || whyNotAllowed(state, mark.outcome)) return match;
  if (changesNothing(state, mark) || isDoubleTap(match, mark, now)) return match;
  const event = {
    seq: match.events.length + 1,
    at: new Date(now).toISOString(),
    ...(isRally(mark.outcome) && { server: state.server, side: state.side }),
    ...mark,
  };
  const marked = { ...match, leftUnfinished: false, events: [...match.events, event] };
  return { ...marked, timer: timerAfter(match, stateOf(marked), mark, now) };
}

/** Until finalising, and again if the server refused the match, perhaps because of a player. */
export const mayCorrectPlayers = ({ fixture, finalisedAt, receipt }: PhoneMatch): boolean =>
  !fixture && (!finalisedAt || receipt.problem?.kind === 'refused');

export const withPlayers = (match: PhoneMatch, players: PhoneMatch['players']): PhoneMatch =>
  mayCorrectPlayers(match) ? { ...match, players, revision: match.revision + 1 } : match;

export const finalised = (match: PhoneMatch, now: number): PhoneMatch =>
  stateOf(match).winner && !match.finalisedAt
    ? { ...match, finalisedAt: new Date(now).toISOString() }
    : match;
