import type { ServerResponse } from 'node:http';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { newsApi, type NewsFilter } from '@squash/core/news/api';
import type { TestUser } from '../testing/apiClient';
import { sharedTestServer } from '../testing/testServer';
import { addFeed } from './feeds';
import { newsFeeds } from './tables';
import { rss, rssItem, startFeedSite } from './testFeeds';

const site = await startFeedSite();
afterAll(() => site.stop());

const on = (day: number) => `<pubDate>2027-01-0${day}T00:00:00Z</pubDate>`;
const INDIA = 'India’s squash pair qualify for the Olympics';
const VENUE = 'Olympic squash venue opens';
const india = rssItem(INDIA, 'https://a.example/1', on(2));
const venue = rssItem(VENUE, 'https://a.example/2', on(3));

describe('the news feed', () => {
  const server = sharedTestServer({ now: '2027-01-06T06:00:00Z' });
  let staff: TestUser;
  beforeEach(async () => {
    staff = await server.staff();
    await server.context.db.delete(newsFeeds);
    site.requests.length = 0;
  });

  const add = (url: string) => staff.call(newsApi.addFeed, { body: { url } });
  const titles = async (query?: NewsFilter) =>
    (await server.call(newsApi.list, { query })).items.map(({ title }) => title);
  const wait = (minutes: number) =>
    server.setClock(server.context.clock.daysFromNow(minutes / 1440));

  it('keeps Olympic squash once, newest first, by region and topic', async () => {
    const cricket = rssItem('Cricket returns to the Olympics', 'https://a.example/3');
    expect(await add(site.serve('/a', rss(india, venue, cricket)))).toMatchObject({
      title: 'Test Wire',
      storyCount: 2,
      lastError: null,
    });
    const repeats = rss(
      rssItem(VENUE.toUpperCase(), 'https://b.example/9', on(4)),
      rssItem('Squash at LA28', 'https://www.a.example/1?utm_source=b'),
    );
    expect((await add(site.serve('/b', repeats))).storyCount).toBe(0);

    expect(await titles()).toEqual([VENUE, INDIA]);
    expect(await titles({ region: 'asia', topic: 'qualification' })).toEqual([INDIA]);
    expect(await titles({ topic: 'venue' })).toEqual([VENUE]);
    expect(await titles({ region: 'asia', topic: 'venue' })).toEqual([]);
    const { nextCursor } = await server.call(newsApi.list, { query: { limit: 1 } });
    const next = await server.call(newsApi.list, { query: { cursor: nextCursor! } });
    expect(next.items).toMatchObject([{ title: INDIA, source: 'Test Wire', sample: false }]);
  });

  it('reads a feed every half hour, until it is removed with its stories', async () => {
    const { id } = await add(site.serve('/a', rss(india)));
    site.serve('/a', rss(india, venue));
    await wait(29);
    expect(site.requests).toHaveLength(1);
    await wait(2);
    await expect.poll(titles).toEqual([VENUE, INDIA]);

    await staff.call(newsApi.removeFeed, { params: { id } });
    await wait(31);
    expect([await titles(), site.requests.length]).toEqual([[], 2]);
  });

  it('shows a feed’s last error until it works again, and keeps its stories', async () => {
    const params = { id: (await add(site.serve('/a', rss(india)))).id };
    site.serve('/a', '<rss><broken');
    await staff.call(newsApi.checkFeed, { params });
    expect((await staff.call(newsApi.feeds)).items).toMatchObject([
      { lastError: expect.stringContaining('not a valid RSS'), storyCount: 1 },
    ]);
    site.serve('/a', rss());
    expect((await staff.call(newsApi.checkFeed, { params })).lastError).toBeNull();
  });

  it('lets other feeds and jobs finish while one feed hangs', async () => {
    await add(site.serve('/slow', rss()));
    await add(site.serve('/quick', rss()));
    const hanging = new Promise<ServerResponse>((resolve) => site.serve('/slow', resolve));
    site.serve('/quick', rss(india));
    await wait(31);
    await expect.poll(titles).toEqual([INDIA]);
    (await hanging).end(rss(venue));
    await expect.poll(titles).toEqual([VENUE, INDIA]);
  });

  it('takes each web address once, from staff alone', async () => {
    const url = site.serve('/a', rss());
    const statusFor = async (user: TestUser, url: string) =>
      (await user.attempt(newsApi.addFeed, { body: { url } })).status;
    expect(await statusFor(await server.newPlayer('Asha'), url)).toBe(403);
    expect(await statusFor(staff, url.replace('http', 'ftp'))).toBe(400);
    expect(site.requests).toEqual([]);
    expect(await statusFor(staff, ` ${url} `)).toBe(200);
    expect(await statusFor(staff, url)).toBe(409);
  });
});

describe('in production', () => {
  const server = sharedTestServer({
    settings: { NODE_ENV: 'production', SMTP_URL: 'smtp://127.0.0.1:1', MAIL_FROM: 'a@b.example' },
  });

  it('fetches nothing from a loopback address', async () => {
    const feed = await addFeed(server.context, site.serve('/inside', rss(india)));
    expect(feed.lastError).toContain('private network');
    expect(site.requests).not.toContain('/inside');
  });
});
