import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Region, Topic } from '@squash/core/news/api';
import { idColumn, instantColumn } from '../platform/columns';

export const newsFeeds = pgTable('news_feeds', {
  id: idColumn(),
  url: text().notNull().unique(),
  title: text(),
  dueAt: instantColumn().notNull(),
  checkedAt: instantColumn(),
  lastError: text(),
  createdAt: instantColumn().notNull(),
});
export type FeedRow = typeof newsFeeds.$inferSelect;

export const newsItems = pgTable(
  'news_items',
  {
    id: idColumn(),
    feedId: uuid().references(() => newsFeeds.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    url: text().notNull(),
    source: text().notNull(),
    region: text().$type<Region>().notNull(),
    topic: text().$type<Topic>().notNull(),
    publishedAt: instantColumn().notNull(),
    linkKey: text().notNull(),
    titleKey: text().notNull(),
    sample: boolean().notNull().default(false),
  },
  (item) => [
    index().on(item.publishedAt, item.id),
    index().on(item.feedId),
    // Hash indexes, because a long link would not fit in a B-tree's entry.
    index().using('hash', item.linkKey),
    index().using('hash', item.titleKey),
  ],
);
