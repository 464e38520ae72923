import { matchesApi } from '@squash/core/matches/api';
import type { Match } from '@squash/core/matches/match';
import { videosApi, type Video } from '@squash/core/videos/api';
import { useEffect } from 'react';
import { callApi } from '../../api/client';
import { useApiPages, useApiQuery, type ApiPages } from '../../api/hooks';
import { refreshQueries } from '../../api/queryClient';
import { useStore } from '../../api/store';
import { discardKeptVideo, keptVideos, loadKeptVideos, type KeptVideo } from './keptVideos';
import { sendings, type Sending } from './sending';

const RELAY_POLL_MS = 5000;

/** A video as the server, this device or both know it. */
export interface MyVideo extends Pick<Video, 'id' | 'title' | 'matchId' | 'createdAt'> {
  stored?: Video;
  kept?: KeptVideo;
  sending?: Sending;
}

type MyVideos = Omit<ApiPages<typeof videosApi.list>, 'items'> & { items: MyVideo[] };

/** Videos that are still on this device come first. */
export function useMyVideos(userId: string): MyVideos {
  const list = useApiPages(videosApi.list, { query: {} });
  const { items, refetch } = list;
  const onDevice = useStore(keptVideos).filter(({ ownerId }) => ownerId === userId);
  const tried = useStore(sendings);
  const storedById = new Map(items.map((video) => [video.id, video]));

  useEffect(() => void loadKeptVideos().catch(console.warn), []);

  const readyId = onDevice.find(({ id }) => storedById.get(id)?.status === 'ready')?.id;
  useEffect(() => {
    if (readyId) discardKeptVideo(readyId).catch(console.warn);
  }, [readyId]);

  const relaying = items.some(({ status }) => status === 'uploading');
  useEffect(() => {
    if (!relaying) return undefined;
    const timer = setInterval(() => void refetch(), RELAY_POLL_MS);
    return () => clearInterval(timer);
  }, [relaying, refetch]);

  const elsewhere = items.filter(({ id }) => !onDevice.some((kept) => kept.id === id));
  return {
    ...list,
    items: [
      ...onDevice.map((kept) => ({
        ...kept,
        kept,
        stored: storedById.get(kept.id),
        sending: tried[kept.id],
      })),
      ...elsewhere.map((stored) => ({ ...stored, stored })),
    ],
  };
}

export async function removeMyVideo({ id, stored, kept }: MyVideo): Promise<void> {
  if (stored) await callApi(videosApi.remove, { params: { id } });
  if (kept) await discardKeptVideo(id);
  await refreshQueries([videosApi.list]);
}

/** The matches that a video can be tied to. */
export const useLatestMatches = (): Match[] =>
  useApiQuery(matchesApi.history, { query: { limit: 100 } }).data?.items ?? [];
