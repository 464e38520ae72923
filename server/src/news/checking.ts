import { setTimeout as pause } from 'node:timers/promises';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { FEED_INTERVAL_MINUTES } from '@squash/core/news/api';
import { isOlympicSquash } from '@squash/core/news/curation';
import { MINUTE_MS } from '../platform/clock';
import type { Context } from '../platform/context';
import { downloadFeed, FeedFault } from './download';
import { parseFeed } from './parseFeed';
import { isPublicAddress } from './publicAddress';
import { addStories } from './stories';
import { newsFeeds, type FeedRow } from './tables';

const FEEDS_PER_RUN = 10;
/** The job waits no longer than this. Slower feeds finish on their own. */
const PATIENCE_MS = 1000;

export const nextCheckAt = ({ clock }: Context): Date =>
  new Date(clock.now().getTime() + FEED_INTERVAL_MINUTES * MINUTE_MS);

const noteCheck = (
  { db, clock }: Context,
  id: string,
  outcome: Partial<FeedRow>,
): Promise<unknown[]> =>
  db
    .update(newsFeeds)
    .set({ ...outcome, checkedAt: clock.now() })
    .where(eq(newsFeeds.id, id))
    .returning();

/** Reads one feed. What goes wrong is noted on the feed, and its earlier stories stay. */
export async function checkFeed(context: Context, { id, url }: FeedRow): Promise<void> {
  try {
    const xml = await downloadFeed(url, context.config.production ? isPublicAddress : () => true);
    const { title, stories } = await parseFeed(xml, url, context.clock.now());
    const wanted = stories.filter((story) => isOlympicSquash(story, title));
    await context.transaction(async (context) => {
      const [stillListed] = await noteCheck(context, id, { title, lastError: null });
      if (stillListed) await addStories(context, wanted, { feedId: id });
    });
  } catch (error) {
    const expected = error instanceof FeedFault;
    await noteCheck(context, id, {
      lastError: expected ? error.message : 'It could not be stored.',
    });
    if (!expected) throw error;
  }
}

export async function checkDueFeeds(context: Context): Promise<void> {
  const { db, clock, log } = context;
  const isDue = lte(newsFeeds.dueAt, clock.now());
  const longestDue = db
    .select({ id: newsFeeds.id })
    .from(newsFeeds)
    .where(isDue)
    .orderBy(newsFeeds.dueAt)
    .limit(FEEDS_PER_RUN);
  // Moving the due time first means that only one server reads each feed.
  const claimed = await db
    .update(newsFeeds)
    .set({ dueAt: nextCheckAt(context) })
    .where(and(isDue, inArray(newsFeeds.id, longestDue)))
    .returning();
  const checks = claimed.map((feed) =>
    checkFeed(context, feed).catch((error: unknown) =>
      log.error({ err: error, feedId: feed.id }, 'feed check failed'),
    ),
  );
  await Promise.race([Promise.all(checks), pause(PATIENCE_MS, undefined, { ref: false })]);
}
