import type { Page } from '@playwright/test';
import { accountsApi } from '@squash/core/accounts/api';
import { matchesApi } from '@squash/core/matches/api';
import { logOf, pointsTo } from '@squash/core/scoring/sampleLogs';
import { ConsolePage } from './support/consolePage';
import { expect, test } from './support/fixtures';
import { shown } from './support/shown';

test('acceptance 6: a match marked offline uploads on reconnecting, and both ratings change', async ({
  server,
  openAs,
}) => {
  const [rao, nair] = [
    await server.newPlayer('Anya Basement'),
    await server.newPlayer('Meher Cellar'),
  ];
  const page = await openAs(await server.newPlayer('Rohan Referee'), '/score');
  const marker = new ConsolePage(page);
  await marker.choosePlayer('A', rao.name);
  await marker.choosePlayer('B', nair.name);
  await page.evaluate(() => navigator.serviceWorker.ready);

  await page.context().setOffline(true);
  await marker.start();
  await marker.playGame(pointsTo(11, 4));
  await marker.play(pointsTo(5, 2));
  await page.reload();
  await marker.expectScore(5, 2);
  await expect(marker.banner).toContainText('Offline · 22 rallies saved on this phone');
  await marker.playGame(pointsTo(6, 0));
  await marker.play(pointsTo(11, 0));
  await marker.finalise();
  await expect(shown(page, 'Saved here', { exact: true })).toBeVisible();
  const params = { id: marker.matchId };
  expect((await marker.storedEvents()).map(({ synced }) => synced)).toEqual(Array(39).fill(false));
  expect((await rao.attempt(matchesApi.read, { params })).status).toBe(404);

  await page.context().setOffline(false);
  await expect(shown(page, 'Confirmed', { exact: true })).toBeVisible();
  await expect(shown(page, '+19.2', { exact: true })).toBeVisible();
  expect((await marker.storedEvents()).every(({ synced }) => synced)).toBe(true);
  expect(await rao.call(matchesApi.read, { params })).toMatchObject({
    status: 'confirmed',
    eventCount: 39,
  });
  expect((await rao.call(accountsApi.me)).rating).toBeCloseTo(1519.2);
  expect((await nair.call(accountsApi.me)).rating).toBeCloseTo(1480.8);
});

test('after a 500 and a lost reply, each event arrives once and the rating moves once', async ({
  server,
  openAs,
}) => {
  const [rao, nair] = [await server.newPlayer('Diya Flaky'), await server.newPlayer('Esha Patchy')];
  const marker = new ConsolePage(await openAs(rao, '/score'));
  const tries = { events: 0, finalise: 0 };
  await marker.page.context().route(/\/(events|finalise)$/, async (route) => {
    const attempt = (tries[route.request().url().endsWith('events') ? 'events' : 'finalise'] += 1);
    if (attempt === 1) return route.fulfill({ status: 500 });
    if (attempt > 2) return route.continue();
    await Promise.all([route.fetch(), route.fetch()]);
    return route.abort();
  });
  await marker.choosePlayer('A', rao.name);
  await marker.choosePlayer('B', nair.name);
  await marker.page.getByRole('radio', { name: 'Best of 3' }).click();
  await marker.start();
  await marker.playGame(pointsTo(11, 0));
  await marker.play(pointsTo(11, 0));
  await marker.finalise();

  await expect(shown(marker.page, 'Confirmed', { exact: true })).toBeVisible({ timeout: 30_000 });
  expect(tries.finalise).toBe(3);
  expect(
    (await rao.call(matchesApi.events, { params: { id: marker.matchId } })).items,
  ).toHaveLength(22);
  expect((await rao.call(accountsApi.me)).rating).toBeCloseTo(1517.6);
});

test('a match that was finalised elsewhere is flagged disputed', async ({ server, openAs }) => {
  const referee = await server.newPlayer('Farah Twice');
  const marker = await new ConsolePage(await openAs(referee, '/score')).start();
  await marker.point('A').click();
  await expect.poll(() => marker.storedEvents()).toMatchObject([{ synced: true }]);
  await marker.page.context().setOffline(true);
  const params = { id: marker.matchId };
  await referee.call(matchesApi.addEvents, {
    params,
    body: { events: logOf(['pointA', 'retireA']).slice(1) },
  });
  await referee.call(matchesApi.finalise, { params });

  await marker.chooseFromMenu('Retirement', 'Who retires? Player B');
  await marker.finalise();
  await marker.page.context().setOffline(false);
  await expect(shown(marker.page, 'Disputed', { exact: true })).toBeVisible();
  expect((await referee.call(matchesApi.read, { params })).status).toBe('disputed');
});

test('a match marked signed out uploads only once someone accepts it', async ({
  server,
  openAs,
}) => {
  const referee = await server.newPlayer('Gita Later');
  const marker = await new ConsolePage(await openAs(null, '/score')).start();
  const { page } = marker;
  const params = { id: marker.matchId };
  await marker.chooseFromMenu('Walkover', 'Who did not turn up? Player B');
  await marker.finalise();
  await marker.button('Sign in').click();
  await page.getByLabel(/E-mail/).fill(referee.email);
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', { name: /code/i }).fill('000000');
  await page.keyboard.press('Enter');

  await expect(marker.button('Upload from my account')).toBeVisible();
  expect((await referee.attempt(matchesApi.read, { params })).status).toBe(404);
  await marker.button('Upload from my account').click();
  await expect(shown(page, 'Confirmed', { exact: true })).toBeVisible();
});

test('a second tab opens on the same score, and neither loses a point of the other', async ({
  server,
  openAs,
}) => {
  const referee = await server.newPlayer('Hema Tabs');
  const first = await new ConsolePage(await openAs(referee, '/score')).start();
  await first.play(pointsTo(2, 1));
  const second = new ConsolePage(await first.page.context().newPage());
  await second.page.goto('/app/');
  await second.expectScore(2, 1);
  await second.play(pointsTo(0, 3));
  await first.expectScore(2, 4);
  await first.play(pointsTo(3, 0));
  await second.expectScore(5, 4);
  await expect
    .poll(() => referee.call(matchesApi.read, { params: { id: first.matchId } }))
    .toMatchObject({ status: 'live', games: [{ a: 5, b: 4 }], eventCount: 9 });
});

const fillStorage = (page: Page, key: string) =>
  page.evaluate((key) => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(key, (localStorage.getItem(key) ?? '') + 'x'.repeat(size));
      } catch {
        continue;
      }
    }
  }, key);

test('cached replies give way to a point when storage is full', async ({ openAs }) => {
  const marker = await new ConsolePage(await openAs(null, '/score')).start();
  await fillStorage(marker.page, 'cache.v1.public-large');
  await marker.point('A').click();
  await expect.poll(() => marker.storedEvents()).toHaveLength(1);
  await expect(marker.banner).toContainText('1 rally saved on this phone');
});

test('a full storage is shown, and the point is saved once there is room', async ({ openAs }) => {
  const marker = await new ConsolePage(await openAs(null, '/score')).start();
  await fillStorage(marker.page, 'filler');
  await marker.point('A').click();
  await expect(marker.banner).toContainText('Not saved');
  await marker.page.evaluate(() => localStorage.removeItem('filler'));
  await marker.banner.click();
  await expect(marker.banner).toContainText('1 rally saved on this phone');
  expect(await marker.storedEvents()).toHaveLength(1);
});
