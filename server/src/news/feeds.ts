import { and, eq, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { NewsFeed } from '@squash/core/news/api';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { found, Refusal } from '../platform/refusal';
import { checkFeed, nextCheckAt } from './checking';
import { newsFeeds, newsItems } from './tables';

const MAX_FEEDS = 200;

export async function listFeeds(
  { db }: Context,
  query: PageQuery,
  which?: SQL,
): Promise<Page<NewsFeed>> {
  const paging = keyset(query, 'desc', [newsFeeds.createdAt, newsFeeds.id]);
  const storyCount = db.$count(newsItems, eq(newsItems.feedId, newsFeeds.id));
  const rows = await db
    .select({ feed: newsFeeds, storyCount, cursor: paging.cursor })
    .from(newsFeeds)
    .where(and(which, paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, ({ feed, storyCount }) => ({
    ...feed,
    storyCount,
    checkedAt: feed.checkedAt?.toISOString() ?? null,
  }));
}

export async function checkFeedNow(context: Context, id: string): Promise<NewsFeed> {
  const which = eq(newsFeeds.id, id);
  const [feed] = await context.db.select().from(newsFeeds).where(which);
  await checkFeed(context, found(feed, 'Feed'));
  return found((await listFeeds(context, { limit: 1 }, which)).items[0], 'Feed');
}

/** A feed that fails its first check is still listed, with the reason. */
export async function addFeed(context: Context, address: string): Promise<NewsFeed> {
  if ((await context.db.$count(newsFeeds)) >= MAX_FEEDS) {
    throw new Refusal(409, `Up to ${MAX_FEEDS} feeds. Remove one first.`);
  }
  const url = new URL(address).href;
  const [feed] = await context.db
    .insert(newsFeeds)
    .values({ url, dueAt: nextCheckAt(context), createdAt: context.clock.now() })
    .onConflictDoNothing()
    .returning();
  if (!feed) throw new Refusal(409, 'That feed is already listed');
  return checkFeedNow(context, feed.id);
}

export async function removeFeed({ db }: Context, id: string): Promise<void> {
  await db.delete(newsFeeds).where(eq(newsFeeds.id, id));
}
