import { z } from 'zod';
import { playerSummary } from '../accounts/profile';
import { endpoint } from '../api/endpoint';
import { idField, byId, day, optionalText, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { socketEvent, type Room } from '../api/socket';
import { eventBatch, rallyEvent, type RallyEvent } from '../scoring/events';
import { DEFAULT_FORMAT, matchFormat, playerKey } from '../scoring/format';
import { fixtureRef, match, playerChoice, type LiveScore, type MatchStatus } from './match';
import { typedResult } from './result';

export const matchSetup = z.object({
  playerA: playerChoice,
  playerB: playerChoice,
  format: matchFormat.default(DEFAULT_FORMAT),
  firstServer: playerKey.default('A'),
  fixture: fixtureRef.nullish(),
  /** Raise it with each correction, so that a late copy of an older set-up changes nothing. */
  revision: z.int32().min(0).optional(),
});
export type MatchSetup = z.output<typeof matchSetup>;

export const matchEntry = typedResult.extend({
  /** Makes the request safe to repeat after a lost reply. */
  id: uuid.optional(),
  opponentId: idField('Choose your opponent'),
  date: day,
  venueId: uuid.nullish(),
  bestOf: matchFormat.shape.bestOf,
  fixture: fixtureRef.nullish(),
});
export type MatchEntry = z.output<typeof matchEntry>;

export const settlement = z.discriminatedUnion(
  'decision',
  [
    z.object({ decision: z.literal('uphold') }),
    z.object({ decision: z.literal('correct'), result: typedResult }),
    z.object({ decision: z.literal('void') }),
  ],
  'The decision is uphold, correct or void',
);
export type Settlement = z.output<typeof settlement>;

export const disputeReason = optionalText('The reason', 500);

const wonAndLost = z.object({ won: z.number(), lost: z.number() });
export const headToHead = z.object({
  opponent: playerSummary,
  matches: wonAndLost,
  games: wonAndLost,
  points: wonAndLost,
});
export type HeadToHead = z.output<typeof headToHead>;

export const historyQuery = pageQuery.extend({ opponentId: uuid.optional() });

export const matchRoom = (matchId: string): Room => `match:${matchId}`;

/** `events` are the ones just added; they end at `eventCount`. */
export type ScoreUpdate = LiveScore & { matchId: string; events: RallyEvent[] };
export const scoreUpdated = socketEvent<ScoreUpdate>('score:update');

/** Sent when the status, the players or the result change. */
export const matchStatusChanged = socketEvent<{ matchId: string; status: MatchStatus }>(
  'match:status',
);

const onMatch = { access: 'user', params: byId, reply: match } as const;

export const matchesApi = {
  setUp: endpoint({
    ...onMatch,
    method: 'PUT',
    path: '/matches/:id',
    summary: 'Start a console match, or correct its set-up until it is finalised',
    body: matchSetup,
  }),
  addEvents: endpoint({
    ...onMatch,
    method: 'POST',
    path: '/matches/:id/events',
    summary: 'Add to the log. Repeats succeed; 409 means that it was finalised differently',
    body: z.object({ events: eventBatch }),
  }),
  finalise: endpoint({
    ...onMatch,
    method: 'POST',
    path: '/matches/:id/finalise',
    summary: 'Confirm a console match. 409 means that its fixture has a different result',
  }),
  leaveUnfinished: endpoint({
    ...onMatch,
    method: 'POST',
    path: '/matches/:id/leave',
    summary: 'Leave a console match unfinished. A further event takes it up again',
  }),
  read: endpoint({
    ...onMatch,
    method: 'GET',
    path: '/matches/:id',
    summary: 'A match, with its score so far',
  }),
  events: endpoint({
    ...onMatch,
    method: 'GET',
    path: '/matches/:id/events',
    summary: 'The whole log of a console match',
    reply: pageOf(rallyEvent),
  }),
  record: endpoint({
    method: 'POST',
    path: '/matches',
    summary: 'Record a match that you played, for your opponent to confirm',
    access: 'user',
    body: matchEntry,
    reply: match,
  }),
  confirm: endpoint({
    ...onMatch,
    method: 'POST',
    path: '/matches/:id/confirm',
    summary: 'Confirm a result that your opponent recorded',
  }),
  dispute: endpoint({
    ...onMatch,
    method: 'POST',
    path: '/matches/:id/dispute',
    summary: 'Dispute a result of yours',
    body: z.object({ reason: disputeReason.optional() }),
  }),
  withdraw: endpoint({
    ...onMatch,
    method: 'POST',
    path: '/matches/:id/withdraw',
    summary: 'Withdraw a result that you recorded and that was never confirmed',
  }),
  settle: endpoint({
    ...onMatch,
    method: 'POST',
    path: '/matches/:id/settle',
    summary: 'Settle a dispute, as staff or the organiser',
    body: settlement,
  }),
  history: endpoint({
    method: 'GET',
    path: '/matches',
    summary: 'Your matches, latest first',
    access: 'user',
    query: historyQuery,
    reply: pageOf(match),
  }),
  toConfirm: endpoint({
    method: 'GET',
    path: '/me/results-to-confirm',
    summary: 'Results that wait for your confirmation',
    access: 'user',
    query: pageQuery,
    reply: pageOf(match),
  }),
  recentOpponents: endpoint({
    method: 'GET',
    path: '/me/opponents',
    summary: 'The people you played or marked most recently',
    access: 'user',
    reply: pageOf(playerSummary),
  }),
  headToHead: endpoint({
    method: 'GET',
    path: '/me/head-to-head/:id',
    summary: 'Your totals against one player, from confirmed matches',
    access: 'user',
    params: byId,
    reply: headToHead,
  }),
  disputes: endpoint({
    method: 'GET',
    path: '/disputes',
    summary: 'Disputed matches that you may settle',
    access: 'user',
    query: pageQuery,
    reply: pageOf(match),
  }),
};
