import { videosApi, type Video } from '@squash/core/videos/api';
import { ApiError, messageOf } from '../../api/ApiError';
import { callApi } from '../../api/client';
import { credentials } from '../../api/credentials';
import { refreshQueries } from '../../api/queryClient';
import { createStore } from '../../api/store';
import { discardKeptVideo, type KeptVideo } from './keptVideos';
import { keptFileUri } from './videoFiles';

const LONGEST_UPLOAD_MS = 12 * 60 * 60_000;

/** `share` runs from 0 to 1. At 1 the server has the file, and is passing it on. */
export type Sending = { share: number; stop(): void } | { failure: string };

/** What this run of the app has tried, by video. */
export const sendings = createStore<Record<string, Sending | undefined>>({});

const note = (id: string, sending: Sending | undefined): void =>
  sendings.set({ ...sendings.get(), [id]: sending });

async function serverCopy(id: string): Promise<Video | null> {
  try {
    return await callApi(videosApi.read, { params: { id } });
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  }
}

async function deliver(kept: KeptVideo, controller: AbortController): Promise<Video> {
  const { id, title, matchId, mimeType } = kept;
  const token = credentials.get()?.token;
  // An earlier try may have got through although its reply did not.
  const earlier = await serverCopy(id);
  if (earlier && earlier.status !== 'failed') return earlier;
  const { mode, connected } = await callApi(videosApi.access, {});
  if (mode === 'youtube' && !connected) throw new Error('Connect YouTube, then retry.');
  const uri = await keptFileUri(id);
  if (!uri) throw new Error('The file is no longer on this device. Remove this and add it again.');
  return callApi(
    videosApi.upload,
    { query: { id, title, matchId, consent: true }, file: { uri, name: id, mimeType } },
    {
      token,
      signal: controller.signal,
      timeoutMs: LONGEST_UPLOAD_MS,
      onProgress(share) {
        const sending = sendings.get()[id];
        if (sending && 'share' in sending) note(id, { ...sending, share });
      },
    },
  );
}

/** Goes on whichever screen is open. A failure is left in `sendings`. */
export async function sendVideo(kept: KeptVideo): Promise<void> {
  const controller = new AbortController();
  note(kept.id, { share: 0, stop: () => controller.abort() });
  let outcome: Sending | undefined;
  try {
    const { status } = await deliver(kept, controller);
    await refreshQueries([videosApi.list]);
    if (status === 'ready') await discardKeptVideo(kept.id);
  } catch (error) {
    outcome = { failure: controller.signal.aborted ? 'You stopped the upload.' : messageOf(error) };
    void refreshQueries([videosApi.list, videosApi.access]);
  }
  note(kept.id, outcome);
}
