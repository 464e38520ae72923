import { rss, rssItem, startFeedSite } from '@squash/server/news/testFeeds';
import { expect, test } from './support/fixtures';

test('a visitor narrows the sample news by region and topic', async ({ openAs }) => {
  const page = await openAs(null, '/news');
  const stories = page.getByRole('link').filter({ hasText: 'Sample' });
  await expect(stories).toHaveCount(7);
  await page.getByRole('radio', { name: 'Asia' }).click();
  await expect(stories).toHaveText([/Asian qualifier/]);
  await page.getByRole('radio', { name: 'Venue' }).click();
  await page.getByRole('button', { name: 'Show all stories' }).click();
  await expect(stories).toHaveCount(7);
});

test('staff add a feed and see its error, and its story opens the source', async ({
  server,
  openAs,
}) => {
  const site = await startFeedSite();
  const page = await openAs(await server.staff(), '/staff/news-feeds');
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await press('Add a feed');
  const url = site.serve('/feed', (response) => response.writeHead(503).end());
  await page.getByRole('textbox', { name: 'Feed address' }).fill(url);
  await press('Add and check');
  await expect(page.getByText('The site answered with HTTP 503.')).toBeVisible();

  const story = site.serve('/story', 'The whole story');
  site.serve('/feed', rss(rssItem('&lt;b&gt;Squash&lt;/b&gt; at the Olympics', story)));
  await press('Check now');
  await expect(page.getByText(/^1 story/)).toBeVisible();

  const reader = await openAs(null, '/news');
  const opened = reader.context().waitForEvent('page');
  await reader.getByRole('link', { name: /^Squash at the Olympics/ }).click();
  await expect(await opened).toHaveURL(story);

  await press('Remove');
  await press('Remove feed');
  await expect(page.getByText('No feeds yet')).toBeVisible();
  site.stop();
});
