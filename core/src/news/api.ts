import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { byId, done, instant, uuid, webLink } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';

export const REGION_LABELS = {
  asia: 'Asia',
  europe: 'Europe',
  americas: 'Americas',
  africa: 'Africa',
  oceania: 'Oceania',
  global: 'Global',
} as const;
export type Region = keyof typeof REGION_LABELS;

export const TOPIC_LABELS = {
  qualification: 'Qualification',
  athletes: 'Athletes',
  venue: 'Venue',
  rules: 'Rules',
} as const;
export type Topic = keyof typeof TOPIC_LABELS;

export const FEED_INTERVAL_MINUTES = 30;

const region = z.enum(Object.keys(REGION_LABELS) as Region[]);
const topic = z.enum(Object.keys(TOPIC_LABELS) as Topic[]);

export const newsItem = z.object({
  id: uuid,
  title: z.string(),
  url: z.string(),
  source: z.string(),
  region,
  topic,
  publishedAt: instant,
  sample: z.boolean(),
});
export type NewsItem = z.output<typeof newsItem>;

const newsFilter = z.object({ region: region.optional(), topic: topic.optional() });
export type NewsFilter = z.output<typeof newsFilter>;

export const newsFeed = z.object({
  id: uuid,
  url: z.string(),
  /** The feed's own title, once it has been read. */
  title: z.string().nullable(),
  checkedAt: instant.nullable(),
  /** Why the last check failed. Null if it worked. */
  lastError: z.string().nullable(),
  storyCount: z.number(),
});
export type NewsFeed = z.output<typeof newsFeed>;

export const feedAddress = z.object({ url: webLink });

export const newsApi = {
  list: endpoint({
    method: 'GET',
    path: '/news',
    summary: 'Stories about squash at the Olympics, newest first',
    access: 'public',
    query: pageQuery.extend(newsFilter.shape),
    reply: pageOf(newsItem),
  }),
  feeds: endpoint({
    method: 'GET',
    path: '/admin/news-feeds',
    summary: 'The listed feeds, with how the last check of each went',
    access: 'staff',
    query: pageQuery,
    reply: pageOf(newsFeed),
  }),
  addFeed: endpoint({
    method: 'POST',
    path: '/admin/news-feeds',
    summary: 'List an RSS or Atom feed, and check it at once',
    access: 'staff',
    body: feedAddress,
    reply: newsFeed,
  }),
  checkFeed: endpoint({
    method: 'POST',
    path: '/admin/news-feeds/:id/check',
    summary: 'Check a feed now',
    access: 'staff',
    params: byId,
    reply: newsFeed,
  }),
  removeFeed: endpoint({
    method: 'DELETE',
    path: '/admin/news-feeds/:id',
    summary: 'Remove a feed and its stories',
    access: 'staff',
    params: byId,
    reply: done,
  }),
};
