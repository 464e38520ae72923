import { and, eq, inArray, or } from 'drizzle-orm';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { NewsFilter, NewsItem } from '@squash/core/news/api';
import { regionOf, topicOf, type Story } from '@squash/core/news/curation';
import { fingerprintOf, withoutDuplicates } from '@squash/core/news/duplicates';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { takeTurn } from '../platform/sql';
import { newsItems } from './tables';

export async function listNews(
  { db }: Context,
  { region, topic, ...query }: PageQuery & NewsFilter,
): Promise<Page<NewsItem>> {
  const paging = keyset(query, 'desc', [newsItems.publishedAt, newsItems.id]);
  const rows = await db
    .select({ item: newsItems, cursor: paging.cursor })
    .from(newsItems)
    .where(
      and(
        region && eq(newsItems.region, region),
        topic && eq(newsItems.topic, topic),
        paging.after,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, ({ item }) => ({
    ...item,
    publishedAt: item.publishedAt.toISOString(),
  }));
}

/** Tags and stores the stories that are new. */
export const addStories = (
  context: Context,
  stories: Story[],
  origin: { feedId: string } | { sample: true },
): Promise<void> =>
  context.transaction(async (context) => {
    await takeTurn(context, 'news');
    const arrivals = stories.map((story) => ({ ...story, ...fingerprintOf(story) }));
    const sharesKey = (['linkKey', 'titleKey'] as const).map((key) =>
      inArray(
        newsItems[key],
        arrivals.map((arrival) => arrival[key]),
      ),
    );
    const known = await context.db
      .select()
      .from(newsItems)
      .where(or(...sharesKey));
    const fresh = withoutDuplicates(arrivals, known).map((story) => ({
      ...story,
      ...origin,
      region: regionOf(story),
      topic: topicOf(story),
    }));
    if (fresh.length > 0) await context.db.insert(newsItems).values(fresh);
  });
