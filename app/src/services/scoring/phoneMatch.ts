import type { FixtureRef, Match } from '@squash/core/matches/match';
import type { RallyEvent } from '@squash/core/scoring/events';
import type { MatchRules, PlayerKey, PlayerNames } from '@squash/core/scoring/format';
import { replayMatch, type MatchState } from '@squash/core/scoring/replay';
import type { CourtTimer } from '@squash/core/scoring/timers';

/** A member, or with no `userId` a guest. */
export interface CourtPlayer {
  name: string;
  userId: string | null;
}

export interface MatchSetUp extends MatchRules {
  players: Record<PlayerKey, CourtPlayer>;
  /** Such as "Girls U15 quarter-final". */
  label: string | null;
  fixture: FixtureRef | null;
}

/** What the server is known to hold. Only its replies move this forward. */
export interface Receipt {
  /** Counts the changes to this receipt, so that two browser tabs can tell the later one. */
  stamp: number;
  revision: number;
  eventCount: number;
  status: Match['status'] | null;
  ratingChange: Match['ratingChange'];
  /** Why the server turned the last request down. Nothing more is sent until a retry. */
  problem: { kind: 'disputed' | 'refused'; reason: string } | null;
}

/** A match marked on this phone. */
export interface PhoneMatch extends MatchSetUp {
  id: string;
  createdAt: string;
  /** The only account that may upload it. Null when it was marked signed out. */
  ownerId: string | null;
  /** Counts the marker's changes of any kind. */
  stamp: number;
  /** Counts the changes to the set-up. */
  revision: number;
  events: readonly RallyEvent[];
  finalisedAt: string | null;
  leftUnfinished: boolean;
  timer: CourtTimer | null;
  receipt: Receipt;
}

export const NOTHING_SENT = {
  revision: 0,
  eventCount: 0,
  status: null,
  ratingChange: null,
  problem: null,
} as const;

export const namesOf = ({ players }: Pick<MatchSetUp, 'players'>): PlayerNames => ({
  A: players.A.name,
  B: players.B.name,
});

const replays = new WeakMap<PhoneMatch['events'], { revision: number; state: MatchState }>();

/** The replayed log. It is the same object until the log or the set-up changes. */
export function stateOf(match: PhoneMatch): MatchState {
  const known = replays.get(match.events);
  if (known?.revision === match.revision) return known.state;
  const state = replayMatch(match, match.events);
  replays.set(match.events, { revision: match.revision, state });
  return state;
}

export const isAhead = (match: PhoneMatch, other: PhoneMatch): boolean =>
  match.stamp > other.stamp || match.receipt.stamp > other.receipt.stamp;

/** The later marking with the later receipt. Where they are level, `stored` was there first. */
export function mergeCopies(stored: PhoneMatch, held: PhoneMatch): PhoneMatch {
  const marking = held.stamp > stored.stamp ? held : stored;
  const { receipt } = held.receipt.stamp > stored.receipt.stamp ? held : stored;
  return marking.receipt === receipt ? marking : { ...marking, receipt };
}
