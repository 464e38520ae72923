import { randomUUID } from 'node:crypto';
import { and, eq, lt } from 'drizzle-orm';
import { raiseAlerts } from '../alerts/alerts';
import { MINUTE_MS } from '../platform/clock';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { videos, type VideoRow } from './tables';

/** Well above the longest that a running relay goes between two requests to YouTube. */
const ABANDONED_AFTER_MS = 5 * MINUTE_MS;

export type NewVideo = Pick<typeof videos.$inferInsert, 'ownerId' | 'title' | 'matchId'> & {
  id: string;
};

export const alreadyUnderWay = (): Refusal =>
  new Refusal(409, 'This video is already on its way to YouTube.');

/** Of two requests for one video, on any servers, only one gets to relay it. */
export async function beginAttempt({ db, clock }: Context, video: NewVideo): Promise<VideoRow> {
  const attempt = {
    status: 'uploading',
    failure: null,
    attemptId: randomUUID(),
    activeAt: clock.now(),
  } as const;
  const [row] = await db
    .insert(videos)
    .values({ ...video, ...attempt, createdAt: clock.now() })
    .onConflictDoUpdate({
      target: videos.id,
      set: { ...video, ...attempt },
      setWhere: and(eq(videos.ownerId, video.ownerId), eq(videos.status, 'failed')),
    })
    .returning();
  if (!row) throw alreadyUnderWay();
  return row;
}

/** Refuses once the video has been removed, or a later attempt has taken over. */
export async function recordAttempt(
  { db, clock }: Context,
  { id, attemptId }: VideoRow,
  changes: Partial<VideoRow>,
): Promise<VideoRow> {
  const [row] = await db
    .update(videos)
    .set({ ...changes, activeAt: clock.now() })
    .where(and(eq(videos.id, id), eq(videos.attemptId, attemptId)))
    .returning();
  if (!row) throw new Refusal(409, 'The upload was stopped.');
  return row;
}

/** Frees the uploads whose server went down, so that they can be retried. */
export const failAbandonedAttempts = (context: Context): Promise<void> =>
  context.transaction(async (context) => {
    const cutOff = new Date(context.clock.now().getTime() - ABANDONED_AFTER_MS);
    const abandoned = await context.db
      .update(videos)
      .set({ status: 'failed', failure: 'The upload was interrupted.', attemptId: randomUUID() })
      .where(and(eq(videos.status, 'uploading'), lt(videos.activeAt, cutOff)))
      .returning();
    await raiseAlerts(
      context,
      abandoned.map(({ ownerId, title }) => ({
        userId: ownerId,
        kind: 'video',
        text: `The upload of “${title}” was interrupted. Retry it in My Videos.`,
        link: '/videos',
      })),
    );
  });
