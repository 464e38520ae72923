import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { byId, done, instant, requiredText, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';

/** About an hour of 1080p from a phone. */
export const MAX_VIDEO_MEGABYTES = 8192;
export const MAX_TITLE_LENGTH = 100;

export const UPLOADS_OFF = 'Video uploads are off on this server.';

export const video = z.object({
  id: uuid,
  ownerId: uuid,
  matchId: uuid.nullable(),
  title: z.string(),
  status: z.enum(['uploading', 'ready', 'failed']),
  /** Null until it is ready. */
  youtubeId: z.string().nullable(),
  /** From the local version: the ID is fake, and nothing went to YouTube. */
  local: z.boolean(),
  /** YouTube made it private, so it will not play in the app. */
  keptPrivate: z.boolean(),
  failure: z.string().nullable(),
  createdAt: instant,
});
export type Video = z.output<typeof video>;

/** The title's limits are YouTube's. */
export const videoDetails = z.object({
  title: requiredText('A title', MAX_TITLE_LENGTH).regex(/^[^<>]*$/, 'A title cannot hold < or >'),
  matchId: uuid.nullish(),
  consent: z
    .union([z.boolean(), z.stringbool()], 'Send consent=true in the query, or before the file')
    .refine((given) => given, 'Agree to the upload first'),
});
export type VideoDetails = z.output<typeof videoDetails>;

/** The sender makes the ID, and sends the same one again to retry. */
export const videoUpload = videoDetails.extend({ id: uuid.optional() });

export const youtubeAccess = z.object({
  mode: z.enum(['youtube', 'local', 'off']),
  connected: z.boolean(),
});
export type YoutubeAccess = z.output<typeof youtubeAccess>;

const returnTo = z.enum(['browser', 'phone']);
export type ReturnTo = z.output<typeof returnTo>;

const oauthValue = z.string().max(2000);
const consentAnswer = z.object({ code: oauthValue, state: oauthValue });
export type ConsentAnswer = z.output<typeof consentAnswer>;

export const videosApi = {
  list: endpoint({
    method: 'GET',
    path: '/videos',
    summary: 'Your videos, newest first',
    access: 'user',
    query: pageQuery,
    reply: pageOf(video),
  }),
  read: endpoint({
    method: 'GET',
    path: '/videos/:id',
    summary: 'One of your videos',
    access: 'user',
    params: byId,
    reply: video,
  }),
  upload: endpoint({
    method: 'POST',
    path: '/videos/youtube',
    summary:
      'Relay a video to your YouTube channel. The details may be form fields before the file',
    access: 'user',
    upload: true,
    query: videoUpload.partial(),
    reply: video,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/videos/:id',
    summary: 'Take a video off your list. It stays on YouTube',
    access: 'user',
    params: byId,
    reply: done,
  }),
  access: endpoint({
    method: 'GET',
    path: '/me/youtube',
    summary: 'Where uploads go, and whether your YouTube account is connected',
    access: 'user',
    reply: youtubeAccess,
  }),
  askConsent: endpoint({
    method: 'POST',
    path: '/me/youtube/consent',
    summary: 'The address of the Google page on which you allow uploads',
    access: 'user',
    body: z.object({ returnTo }),
    reply: z.object({ url: z.string() }),
  }),
  consentReturn: endpoint({
    method: 'GET',
    path: '/videos/youtube/callback',
    summary: 'Where Google sends the browser back. Redirects into the app',
    access: 'public',
    query: consentAnswer.partial(),
    reply: z.string(),
  }),
  connect: endpoint({
    method: 'PUT',
    path: '/me/youtube',
    summary: 'Connect your YouTube account with the answer from Google',
    access: 'user',
    body: consentAnswer,
    reply: done,
  }),
  disconnect: endpoint({
    method: 'DELETE',
    path: '/me/youtube',
    summary: 'Forget your YouTube token, and ask Google to revoke it',
    access: 'user',
    reply: done,
  }),
};
