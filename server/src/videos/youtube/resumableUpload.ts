// YouTube's resumable protocol. The library's own `media` option sends one request, which
// cannot be resumed and, if its reply is lost, cannot be repeated without a second copy.
import { setTimeout as pause } from 'node:timers/promises';
import type { youtube_v3 } from '@googleapis/youtube';
import { MINUTE_MS } from '../../platform/clock';
import type { SpooledFile } from '../spool';
import type { GoogleClient } from './client';
import { fromGoogle, isPassing, YoutubeRefusal, type Fault } from './faults';

/** The protocol wants a multiple of 256 KB. */
export const CHUNK_BYTES = 8 * 1024 * 1024;
const CHUNK_TIMEOUT_MS = MINUTE_MS;
const MAX_RETRIES = 5;
const LONGEST_PAUSE_SECONDS = 30;
const RESUME_INCOMPLETE = 308;
const SPORTS_CATEGORY = '17';

export type UploadedVideo = youtube_v3.Schema$Video;

export interface Upload {
  client: GoogleClient;
  serviceUrl: string;
  file: SpooledFile;
  title: string;
  /** The address of an earlier attempt at this file, which YouTube may hold in part or in whole. */
  earlierUrl: string | null;
  /** Called before each request with the address in use. It stops the upload by throwing. */
  beforeRequest(uploadUrl: string | null): Promise<void>;
}

async function openUploadUrl({ client, serviceUrl, file, title }: Upload): Promise<string | null> {
  const data: UploadedVideo = {
    snippet: { title, categoryId: SPORTS_CATEGORY },
    status: { privacyStatus: 'unlisted', embeddable: true },
  };
  const { headers } = await fromGoogle(
    client.request({
      method: 'POST',
      url: serviceUrl,
      params: { uploadType: 'resumable', part: 'snippet,status' },
      headers: { 'x-upload-content-length': `${file.size}`, 'x-upload-content-type': file.type },
      data,
    }),
  );
  return headers.get('location');
}

/** Sends a chunk from `start`, or with null only asks. Gives the video, or the bytes that YouTube holds. */
async function put(
  { client, file }: Upload,
  url: string,
  start: number | null,
  buffer: Buffer,
): Promise<UploadedVideo | number> {
  const chunk = start === null ? undefined : await file.read(buffer, start);
  const range = chunk && start !== null ? `${start}-${start + chunk.length - 1}` : '*';
  const reply = await fromGoogle(
    client.request<UploadedVideo>({
      method: 'PUT',
      url,
      headers: { 'content-range': `bytes ${range}/${file.size}`, 'content-type': file.type },
      data: chunk,
      timeout: CHUNK_TIMEOUT_MS,
      redirect: 'manual',
      // The redactor would walk the chunk byte by byte, and `fromGoogle` drops the error anyway.
      errorRedactor: false,
      validateStatus: (status) => [200, 201, RESUME_INCOMPLETE].includes(status),
    }),
  );
  if (reply.status !== RESUME_INCOMPLETE) return reply.data;
  const lastByte = /-(\d+)$/.exec(reply.headers.get('range') ?? '')?.[1];
  return lastByte ? Number(lastByte) + 1 : 0;
}

const NO_PROGRESS: Fault = { status: undefined, reason: 'noProgress', retryAfter: undefined };

function pauseSeconds({ retryAfter = '' }: Fault, retries: number): number {
  const seconds = /^\d+$/.test(retryAfter) ? Number(retryAfter) : 2 ** retries * Math.random();
  return Math.min(seconds, LONGEST_PAUSE_SECONDS);
}

export async function uploadResumably(upload: Upload): Promise<UploadedVideo> {
  const buffer = Buffer.allocUnsafe(Math.min(CHUNK_BYTES, upload.file.size));
  let url = upload.earlierUrl;
  /** Null when only YouTube knows how much arrived. */
  let held: number | null = null;
  let furthest = 0;

  for (let retries = 0; ;) {
    await upload.beforeRequest(url);
    try {
      if (!url) {
        url = await openUploadUrl(upload);
        if (!url) throw new YoutubeRefusal(NO_PROGRESS);
        held = 0;
        continue;
      }
      const start = held !== null && held < upload.file.size ? held : null;
      const reply = await put(upload, url, start, buffer);
      if (typeof reply !== 'number') return reply;
      if (held !== null && reply <= held) throw new YoutubeRefusal(NO_PROGRESS);
      held = reply;
      if (held > furthest) [furthest, retries] = [held, 0];
    } catch (error) {
      if (!(error instanceof YoutubeRefusal)) throw error;
      const expired = url !== null && [404, 410].includes(error.fault.status ?? 0);
      if (!(expired || isPassing(error.fault)) || ++retries > MAX_RETRIES) throw error;
      if (expired) url = null;
      else await pause(pauseSeconds(error.fault, retries) * 1000);
      held = null;
    }
  }
}
