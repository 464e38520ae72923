import { and, eq, inArray } from 'drizzle-orm';
import type { FixtureKind, FixtureRef, LiveScore, MatchSource } from '@squash/core/matches/match';
import type { FinalResult } from '@squash/core/matches/result';
import type { MatchFormat } from '@squash/core/scoring/format';
import { perServer, type Caller, type Context } from '../platform/context';
import { takeTurn } from '../platform/sql';
import { matches, type MatchRow, type NewMatch } from './tables';

export interface FixturePlayer {
  /** Null for someone without an account, who plays as a guest and moves no rating. */
  userId: string | null;
  name: string;
}

/** A draw match, rubber or challenge. Every result for it names A and B in this order. */
export interface Fixture {
  playerA: FixturePlayer;
  playerB: FixturePlayer;
  bestOf: MatchFormat['bestOf'];
  /** Set when the competition prescribes it. */
  nextGameServer?: MatchFormat['nextGameServer'];
  /** Shown in the players' history, such as "Deccan Open · Women quarter-final". */
  label: string;
  /** The app's path to the competition. */
  link: string;
  /** By default `console` or `manual`, as it was entered. */
  source?: MatchSource;
  venueId?: string | null;
  /** The day of play, where it is known. */
  date?: string | null;
  /** Who, besides staff, settles its disputes. */
  organiserId: string | null;
  /** False keeps a result pending until the area calls `confirmFixtureResult`. */
  countsAtOnce: boolean;
  /** Either player may record the result through `POST /matches`, for the other to confirm. */
  playersMayRecord?: boolean;
}

export interface FixtureOutcome {
  matchId: string;
  result: FinalResult;
}

type Listener<Detail> = (context: Context, fixtureId: string, detail: Detail) => Promise<void>;

/** What an area tells of its fixtures. Listeners run inside the transaction, whoever began it. */
export interface FixtureRules {
  /**
   * Null when it is gone or its players are not known yet. This runs before any match or rating is
   * locked: take the competition's own lock here, and the two areas cannot deadlock.
   */
  load(context: Context, fixtureId: string): Promise<Fixture | null>;
  /** Staff always may. Keep saying yes once it has a result: an offline marker uploads late. */
  mayMark(context: Context, user: Caller, fixtureId: string): Promise<boolean>;
  /** The console's score moved, while the fixture has no result. */
  onProgress?: Listener<LiveScore & { matchId: string }>;
  /** A result was entered or corrected, whether or not it counts yet. Null when it was removed. */
  onResult?: Listener<FixtureOutcome | null>;
  /** The result counts from now on. */
  onConfirmed?: Listener<FixtureOutcome>;
  /** A result that counted was disputed, removed, or is about to be replaced. */
  onReversed?: Listener<FixtureOutcome>;
}

export interface OpenFixture extends Fixture, FixtureRef {
  rules: FixtureRules;
}

const rulesByKind = perServer(() => new Map<FixtureKind, FixtureRules>());

/** Call this from the area's `start`. */
export function registerFixtureKind(
  context: Context,
  kind: FixtureKind,
  rules: FixtureRules,
): void {
  rulesByKind(context).set(kind, rules);
}

/** Locks a fixture for the rest of the transaction. Locks go: competition, fixture, match, ratings. */
export async function openFixture(
  context: Context,
  { kind, id }: FixtureRef,
): Promise<OpenFixture | null> {
  const rules = rulesByKind(context).get(kind);
  const fixtureId = id.toLowerCase();
  const fixture = await rules?.load(context, fixtureId);
  await takeTurn(context, `fixture:${fixtureId}`);
  return rules && fixture ? { ...fixture, kind, id: fixtureId, rules } : null;
}

export const fixtureRefOf = ({ fixtureKind: kind, fixtureId: id }: MatchRow): FixtureRef | null =>
  kind && id ? { kind, id } : null;

/** The one match that holds a fixture's result, if it has one. */
export async function matchOfFixture(
  { db }: Context,
  { kind, id }: FixtureRef,
): Promise<MatchRow | undefined> {
  const hasResult = inArray(matches.status, ['pending', 'confirmed', 'disputed']);
  const [row] = await db
    .select()
    .from(matches)
    .where(and(eq(matches.fixtureKind, kind), eq(matches.fixtureId, id), hasResult));
  return row;
}

export type PlayerColumns = Pick<MatchRow, 'playerAId' | 'playerBId' | 'guestA' | 'guestB'>;

export const playerColumns = (a: FixturePlayer, b: FixturePlayer): PlayerColumns => ({
  playerAId: a.userId,
  playerBId: b.userId,
  guestA: a.userId ? null : a.name,
  guestB: b.userId ? null : b.name,
});

export const samePlayers = (one: PlayerColumns, other: PlayerColumns): boolean =>
  (['playerAId', 'playerBId', 'guestA', 'guestB'] as const).every((key) => one[key] === other[key]);

/** What a match takes from its fixture. */
export const fixtureColumns = (fixture: OpenFixture): PlayerColumns & Partial<NewMatch> => ({
  ...playerColumns(fixture.playerA, fixture.playerB),
  fixtureKind: fixture.kind,
  fixtureId: fixture.id,
  fixtureLabel: fixture.label,
  fixtureLink: fixture.link,
  organiserId: fixture.organiserId,
  ...(fixture.source && { source: fixture.source }),
  ...(fixture.venueId && { venueId: fixture.venueId }),
});

/** The status of a result that nobody has to confirm. */
export const acceptedStatus = (fixture: Fixture | null): 'confirmed' | 'pending' =>
  fixture?.countsAtOnce === false ? 'pending' : 'confirmed';
