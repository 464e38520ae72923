import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { byId, done, instant, webLink } from '../api/fields';
import { courtField } from '../draws/organiserApi';
import { squorePost } from './squorePost';

export const courtStream = z.object({
  court: courtField.pipe(z.string().min(1, 'Court is needed')),
  /** Null takes the link away. */
  streamUrl: z.string().trim().pipe(webLink).nullable(),
});
export type CourtStream = z.output<typeof courtStream>;

export const liveSetUp = z.object({
  /** It holds the secret. Null until staff switch the feed on. */
  feedUrl: z.string().nullable(),
  /** The courts in the schedule, and any other that has a link. */
  courts: z.array(z.object({ court: z.string(), streamUrl: z.string().nullable() })),
});
export type LiveSetUp = z.output<typeof liveSetUp>;

const feedPlayer = z.object({ name: z.string() });
export const feedMatch = z.object({
  id: z.string(),
  date: z.string().optional(),
  time: z.string().optional(),
  court: z.string().optional(),
  division: z.string(),
  round: z.string(),
  numberOfGamesToWinMatch: z.number(),
  A: feedPlayer,
  B: feedPlayer,
});
export type FeedMatch = z.output<typeof feedMatch>;

const feedConfig = z.object({
  name: z.string(),
  numberOfPointsToWinGame: z.number(),
  numberOfGamesToWinMatch: z.number(),
  LiveScoreUrl: z.string(),
  PostResult: z.string(),
  shareAction: z.literal('PostResult'),
  postDataPreference: z.literal('JsonDetailsOnly'),
});

/** `config`, and a list of matches under the name of each day. */
export const squoreFeed = z.record(z.string(), z.union([feedConfig, z.array(feedMatch)]));
export type SquoreFeed = z.output<typeof squoreFeed>;

export const squoreReply = z.object({
  result: z.enum(['OK', 'NOK']),
  title: z.string(),
  message: z.string(),
  sourceFeedbackState: z.enum([
    'SourceAcceptedFinalResult',
    'SourceAcceptedIntermediateResult',
    'SourceRejectedResult',
  ]),
});
export type SquoreReply = z.output<typeof squoreReply>;

const bySecret = { access: 'public', params: z.object({ secret: z.string() }) } as const;
const fromSquore = { ...bySecret, method: 'POST', body: squorePost, reply: squoreReply } as const;
const forStaff = { access: 'staff', params: byId } as const;

export const liveApi = {
  clock: endpoint({
    method: 'GET',
    path: '/live/clock',
    summary: 'The server’s time, by which a live score’s age is judged',
    access: 'public',
    reply: z.object({ now: instant }),
  }),
  setUp: endpoint({
    ...forStaff,
    method: 'GET',
    path: '/admin/tournaments/:id/live',
    summary: 'A tournament’s Squore feed address and livestream links',
    reply: liveSetUp,
  }),
  rotateSecret: endpoint({
    ...forStaff,
    method: 'POST',
    path: '/admin/tournaments/:id/live/secret',
    summary: 'Give the Squore feed a new secret. The old one stops working at once',
    reply: liveSetUp,
  }),
  setStream: endpoint({
    ...forStaff,
    method: 'PUT',
    path: '/admin/tournaments/:id/live/stream',
    summary: 'Set or remove the livestream link of one court',
    body: courtStream,
    reply: done,
  }),
  feed: endpoint({
    ...bySecret,
    method: 'GET',
    path: '/squore/:secret/matches',
    summary: 'The matches that can be marked, as a Squore feed',
    reply: squoreFeed,
  }),
  postScore: endpoint({
    ...fromSquore,
    path: '/squore/:secret/live',
    summary: 'Take a live score from Squore',
  }),
  postResult: endpoint({
    ...fromSquore,
    path: '/squore/:secret/result',
    summary: 'Take a result from Squore. A refusal is a 200 with NOK, which Squore shows',
  }),
};
