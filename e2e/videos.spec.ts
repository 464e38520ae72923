import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import { matchesApi } from '@squash/core/matches/api';
import { videosApi } from '@squash/core/videos/api';
import { startServerProcess } from '@squash/server/testing/serverProcess';
import { apiError, MockYoutube } from '@squash/server/videos/youtube/mockYoutube';
import { expect, test } from './support/fixtures';

const FRAMES = Buffer.alloc(300_000, 'frames');

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function chooseVideo(page: Page) {
  await button(page, 'Add a video').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose').click();
  await (await chooser).setFiles({ name: 'Club final.mp4', mimeType: 'video/mp4', buffer: FRAMES });
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Club final');
}

async function agreeAndUpload(page: Page) {
  await page.getByRole('switch', { name: 'Upload to my YouTube channel' }).click();
  await button(page, 'Upload').click();
}

const keptKeys = (page: Page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('video.')));

test('the local version takes a match video with consent, and says that it is not on YouTube', async ({
  server,
  openAs,
}) => {
  const [ira, dev] = [await server.newPlayer('Ira Sen'), await server.newPlayer('Dev Shah')];
  const games = [5, 6, 7].map((b) => ({ a: 11, b }));
  const match = await ira.call(matchesApi.record, {
    body: { opponentId: dev.id, date: '2025-01-05', games },
  });
  const page = await openAs(ira, '/videos');
  await expect(page.getByText('No videos yet')).toBeVisible();
  await chooseVideo(page);
  await page.getByRole('button', { name: /^Match/ }).click();
  await page.getByRole('radio', { name: /Ira Sen v Dev Shah/ }).click();
  await button(page, 'Upload').click();
  await expect(page.getByText('Agree to the upload first')).toBeVisible();
  await agreeAndUpload(page);

  await expect(page.getByText('Local version: not on YouTube')).toBeVisible();
  expect((await ira.call(videosApi.list)).items).toMatchObject([{ matchId: match.id }]);
  await button(page, 'Remove').click();
  await button(page, 'Remove video').click();
  await expect(page.getByText('No videos yet')).toBeVisible();
});

const withYoutube = test.extend<{ youtube: MockYoutube }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies
  youtube: async ({}, use) => {
    const youtube = await new MockYoutube().start();
    await use(youtube);
    youtube.stop();
  },
  server: async ({ youtube }, use) => {
    const server = await startServerProcess(youtube.settings);
    await use(server);
    await server.stop();
  },
});

withYoutube(
  'a player connects YouTube, retries a refused upload after a restart, and plays it',
  async ({ server, youtube, openAs }) => {
    const page = await openAs(await server.newPlayer('Ira Sen'), '/videos');
    await page
      .context()
      .route(/youtube(-nocookie)?\.com/, (route) =>
        route.fulfill({ contentType: 'text/html', body: `Playing ${route.request().url()}` }),
      );
    youtube.consent = 'deny';
    await button(page, 'Connect YouTube').click();
    await expect(page.getByText('YouTube is not connected')).toBeVisible();
    youtube.consent = 'allow';
    await button(page, 'Connect YouTube').click();
    await expect(page.getByText('YouTube connected')).toBeVisible();

    youtube.refuseOpening = apiError(403, 'quotaExceeded');
    await chooseVideo(page);
    await agreeAndUpload(page);
    await expect(page.getByText(/try again tomorrow/)).toBeVisible();

    await page.reload();
    youtube.refuseOpening = undefined;
    const arrived = new Promise<(reply: undefined) => void>((resolve) => {
      youtube.afterPut = () => new Promise(resolve);
    });
    await button(page, 'Retry upload').click();
    const letYoutubeReply = await arrived;
    await expect(page.getByRole('progressbar', { name: /Passing it to YouTube/ })).toBeVisible();
    expect(await keptKeys(page)).toHaveLength(1);
    letYoutubeReply(undefined);

    await button(page, 'Play').click();
    const [upload, second] = youtube.published;
    expect(second).toBeUndefined();
    expect(upload!.hash.digest()).toEqual(createHash('sha256').update(FRAMES).digest());
    await expect(page.frameLocator('iframe').getByText(`/embed/${upload!.video.id}`)).toBeVisible();
    await expect.poll(() => keptKeys(page)).toEqual([]);

    await button(page, 'Disconnect').click();
    await button(page, 'Disconnect YouTube').click();
    await expect(button(page, 'Connect YouTube')).toBeVisible();
    expect(youtube.refreshTokens.size).toBe(0);
  },
);
