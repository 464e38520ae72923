import { randomUUID } from 'node:crypto';
import type { MultipartFile } from '@fastify/multipart';
import { videoUpload, type Video } from '@squash/core/videos/api';
import { titleFromFileName } from '@squash/core/videos/title';
import { raiseAlerts } from '../alerts/alerts';
import { findMatch } from '../matches/lifecycle';
import { plays } from '../matches/permissions';
import { perServer, type Caller, type Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { alreadyUnderWay, beginAttempt, recordAttempt, type NewVideo } from './attempts';
import { findVideo, ownVideo, presentVideo } from './library';
import { relayFor, type Relay } from './relays';
import { withSpooledFile, type SpooledFile } from './spool';

/** Bounds the disk that one person can fill. */
const MAX_UPLOADS_AT_ONCE = 3;
/** A part that names no type arrives as text/plain, so a video's file name counts too. */
const VIDEO_TYPE = /^(video\/|application\/octet-stream$)/;
const VIDEO_NAME = /\.(mp4|m4v|mov|webm|mkv|avi|3gp)$/i;

const uploadsUnderWay = perServer(() => new Set<{ ownerId: string }>());

function describedVideo(ownerId: string, upload: MultipartFile, query: object): NewVideo {
  if (!VIDEO_TYPE.test(upload.mimetype) && !VIDEO_NAME.test(upload.filename)) {
    throw new Refusal(400, 'Choose a video file');
  }
  const fields = Object.values(upload.fields)
    .flat()
    .flatMap((part) =>
      part?.type === 'field' && part.value ? [[part.fieldname, part.value]] : [],
    );
  const { data, error } = videoUpload.safeParse({
    title: titleFromFileName(upload.filename ?? ''),
    ...Object.fromEntries(fields),
    ...query,
  });
  if (error) throw new Refusal(400, error.issues.map(({ message }) => message).join('. '));
  return { id: data.id ?? randomUUID(), ownerId, title: data.title, matchId: data.matchId };
}

async function requireOwnMatch(context: Context, user: Caller, matchId: string): Promise<void> {
  const match = found(await findMatch(context, matchId), 'Match');
  if (!plays(match, user) && match.enteredBy !== user.id) {
    throw new Refusal(403, 'Choose a match that you played or marked');
  }
}

async function relayOnce(
  context: Context,
  relay: Relay,
  video: NewVideo,
  file: SpooledFile,
): Promise<Video> {
  const attempt = await beginAttempt(context, video);
  const relayed = await relay(attempt, file).catch(async (error: unknown) => {
    const failure = error instanceof Refusal ? error.message : 'Something went wrong on our side.';
    await recordAttempt(context, attempt, { status: 'failed', failure });
    throw error;
  });
  return context.transaction(async (context) => {
    const ready = { ...relayed, status: 'ready', sealedUploadUrl: null, fileHash: null } as const;
    const row = await recordAttempt(context, attempt, ready);
    if (!row.local) {
      const text = `“${row.title}” is on YouTube.`;
      await raiseAlerts(context, [{ userId: row.ownerId, kind: 'video', text, link: '/videos' }]);
    }
    return presentVideo(row);
  });
}

/** Everything that can be refused is refused before the file is read. */
export async function receiveVideo(
  context: Context,
  user: Caller,
  upload: MultipartFile,
  query: object,
): Promise<Video> {
  const video = describedVideo(user.id, upload, query);
  const stored = await findVideo(context, video.id);
  const earlier = stored && ownVideo(stored, user.id);
  if (earlier?.status === 'ready') return presentVideo(earlier);
  if (earlier?.status === 'uploading') throw alreadyUnderWay();
  if (video.matchId) await requireOwnMatch(context, user, video.matchId);
  const relay = await relayFor(context, user.id);

  const underWay = uploadsUnderWay(context);
  if ([...underWay].filter(({ ownerId }) => ownerId === user.id).length >= MAX_UPLOADS_AT_ONCE) {
    throw new Refusal(429, `Up to ${MAX_UPLOADS_AT_ONCE} uploads at once. Retry when one is done.`);
  }
  underWay.add(video);
  try {
    return await withSpooledFile(context, upload, (file) => relayOnce(context, relay, video, file));
  } finally {
    underWay.delete(video);
  }
}
