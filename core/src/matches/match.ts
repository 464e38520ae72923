import { z } from 'zod';
import { day, instant, requiredText, uuid } from '../api/fields';
import { matchFormat, playerKey, serviceBox, type PlayerNames } from '../scoring/format';
import { matchEnding } from '../scoring/position';
import { clubSummary } from '../venues/api';
import { finalResult, gameScores } from './result';

/** The time to confirm a typed result, and to dispute a confirmed one. */
export const ANSWER_DAYS = 7;

export const MATCH_STATUS_LABELS = {
  live: 'Live',
  unfinished: 'Unfinished',
  pending: 'Pending',
  confirmed: 'Confirmed',
  disputed: 'Disputed',
  withdrawn: 'Withdrawn',
} as const;
export type MatchStatus = keyof typeof MATCH_STATUS_LABELS;
export const matchStatus = z.enum(Object.keys(MATCH_STATUS_LABELS) as MatchStatus[]);

export const matchSource = z.enum(['manual', 'console', 'rubber', 'federation']);
export type MatchSource = z.output<typeof matchSource>;

/** The scheduled contest that a match settles: a draw match, a rubber or a ladder challenge. */
export const fixtureRef = z.object({ kind: z.enum(['draw', 'rubber', 'challenge']), id: uuid });
export type FixtureRef = z.output<typeof fixtureRef>;
export type FixtureKind = FixtureRef['kind'];

/** A player with an account, or a guest. */
export const playerChoice = z.union(
  [z.object({ userId: uuid }), z.object({ name: requiredText('A guest’s name', 80) })],
  'A player is a userId, or a guest’s name of up to 80 characters',
);
export type PlayerChoice = z.output<typeof playerChoice>;

export const matchPlayer = z.object({
  /** Null for a guest. */
  userId: uuid.nullable(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  sample: z.boolean(),
});
export type MatchPlayer = z.output<typeof matchPlayer>;

export const liveScore = z.object({
  /** Finished games, then the current one once it has a point. */
  games: gameScores,
  winner: playerKey.nullable(),
  ending: matchEnding.nullable(),
  /** Null for a typed result. */
  server: playerKey.nullable(),
  side: serviceBox.nullable(),
  /** The server holds events 1 to this. */
  eventCount: z.number(),
});
export type LiveScore = z.output<typeof liveScore>;

export const matchDispute = z.object({
  id: uuid,
  raisedBy: z.string(),
  reason: z.string(),
  /** The result that arrived second, when two versions disagree. */
  otherResult: finalResult.nullable(),
  raisedAt: instant,
});
export type MatchDispute = z.output<typeof matchDispute>;

export const match = liveScore.extend({
  id: uuid,
  source: matchSource,
  status: matchStatus,
  date: day,
  playerAId: uuid.nullable(),
  playerBId: uuid.nullable(),
  playerA: matchPlayer,
  playerB: matchPlayer,
  format: matchFormat,
  firstServer: playerKey,
  venueId: uuid.nullable(),
  venue: clubSummary.nullable(),
  fixture: fixtureRef.extend({ label: z.string(), link: z.string() }).nullable(),
  enteredBy: uuid.nullable(),
  enteredByName: z.string().nullable(),
  /** When the opponent's time to confirm ends. Null unless the result waits for them. */
  confirmBy: instant.nullable(),
  /** That time has passed, so the result stays pending for good. */
  lapsed: z.boolean(),
  /** Null while the match has moved no rating. */
  ratingChange: z.object({ a: z.number(), b: z.number() }).nullable(),
  /** Open disputes, shown only to the people concerned. */
  disputes: z.array(matchDispute),
  /** What the caller may do now. */
  can: z.object({
    confirm: z.boolean(),
    dispute: z.boolean(),
    withdraw: z.boolean(),
    settle: z.boolean(),
  }),
});
export type Match = z.output<typeof match>;

export const playerNamesOf = (players: Pick<Match, 'playerA' | 'playerB'>): PlayerNames => ({
  A: players.playerA.name,
  B: players.playerB.name,
});
