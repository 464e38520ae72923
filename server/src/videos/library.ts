import { and, eq } from 'drizzle-orm';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { Video } from '@squash/core/videos/api';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { found } from '../platform/refusal';
import { videos, type VideoRow } from './tables';
import { disconnectYoutube } from './youtube/account';

export const presentVideo = (row: VideoRow): Video => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export async function listVideos(
  { db }: Context,
  ownerId: string,
  query: PageQuery,
): Promise<Page<Video>> {
  const paging = keyset(query, 'desc', [videos.createdAt, videos.id]);
  const rows = await db
    .select({ video: videos, cursor: paging.cursor })
    .from(videos)
    .where(and(eq(videos.ownerId, ownerId), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, ({ video }) => presentVideo(video));
}

export async function findVideo({ db }: Context, id: string): Promise<VideoRow | undefined> {
  return (await db.select().from(videos).where(eq(videos.id, id)))[0];
}

/** Someone else's video is as good as missing. */
export const ownVideo = (row: VideoRow | undefined, ownerId: string): VideoRow =>
  found(row?.ownerId === ownerId ? row : undefined, 'Video');

export async function readVideo(context: Context, ownerId: string, id: string): Promise<Video> {
  return presentVideo(ownVideo(await findVideo(context, id), ownerId));
}

export async function removeVideo({ db }: Context, ownerId: string, id: string): Promise<void> {
  await db.delete(videos).where(and(eq(videos.ownerId, ownerId), eq(videos.id, id)));
}

export async function purgeVideos(context: Context, userId: string): Promise<void> {
  await context.db.delete(videos).where(eq(videos.ownerId, userId));
  await disconnectYoutube(context, userId);
}
