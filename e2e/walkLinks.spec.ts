import type { Page } from '@playwright/test';
import { alertsApi } from '@squash/core/alerts/api';
import { sampleId } from '@squash/server/platform/demo';
import { areas } from './support/appAreas';
import { ConsolePage } from './support/consolePage';
import { expect, test } from './support/fixtures';
import { WatchedPage } from './support/watchedPage';

test.use({ serviceWorkers: 'block', viewport: { width: 320, height: 568 } });

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const goBack = (page: Page) => page.getByRole('button', { name: 'Back', exact: true }).click();

async function expectOpen(phone: WatchedPage, path: string): Promise<void> {
  await expect(phone.page).toHaveURL(`/app${path}`);
  await phone.settle();
  await expect(phone.trouble, path).toHaveCount(0);
}

test.describe('on an empty server', () => {
  test.use({ serverSettings: {} });

  test('a new account taps through every tab, menu entry and staff tool', async ({
    server,
    openAs,
  }) => {
    const phone = await WatchedPage.of(await openAs(await server.staff(), null));
    await phone.open('/');
    const { page } = phone;
    for (const name of ['Tournaments', 'Score', 'Play', 'Courts', 'Me', 'Home']) {
      await page.getByRole('tab', { name, exact: true }).click();
      await expectOpen(phone, name === 'Home' ? '/' : `/${name.toLowerCase()}`);
    }
    for (const { label, path } of areas.flatMap(({ menu = [] }) => menu)) {
      await button(page, 'Menu').click();
      await page.getByRole('menuitem', { name: label }).click();
      await expectOpen(phone, path);
      await goBack(page);
      await expect(page).toHaveURL('/app/');
    }
    await button(page, 'Staff tools').click();
    for (const { label, path } of areas.flatMap(({ staffTools = [] }) => staffTools)) {
      await button(page, new RegExp(`^${label}`)).click();
      await expectOpen(phone, path);
      await goBack(page);
      await expect(page).toHaveURL('/app/staff');
    }
  });
});

test('each alert opens what it is about, and Back returns to the list', async ({
  server,
  openAs,
}) => {
  const asha = await server.signIn('asha@sample.example');
  const { items } = await asha.call(alertsApi.list);
  const linked = new Map(items.flatMap(({ link, text }) => (link ? [[link, text] as const] : [])));
  expect(linked.size).toBeGreaterThan(3);

  const phone = await WatchedPage.of(await openAs(asha, null));
  await phone.open('/alerts');
  await phone.resize(320, 4000);
  for (const [link, text] of linked) {
    await button(phone.page, text).first().click();
    await expectOpen(phone, link);
    await goBack(phone.page);
    await expect(phone.page).toHaveURL('/app/alerts');
  }
});

test('a shared link shows its tab, and Back leads into the app', async ({ server, openAs }) => {
  const path = `/tournaments/${sampleId('Deccan Junior Classic')}?tab=results`;
  const page = await openAs(await server.signIn('asha@sample.example'), path);
  await expect(page.getByRole('tab', { name: 'Results' })).toBeInViewport({ ratio: 0.9 });
  await goBack(page);
  await expect(page.getByRole('heading', { name: 'Entry deadlines' })).toBeVisible();
});

test('a link to something that is gone offers the way Home', async ({ server, openAs }) => {
  const page = await openAs(await server.newPlayer('Lata Gone'), `/ties/${sampleId('No tie')}`);
  await expect(page.getByText('Tie not found')).toBeVisible();
  await button(page, 'Go to Home').click();
  await expect(page.getByRole('heading', { name: 'Lata Gone' })).toBeVisible();
});

test('a match starts in a browser with no randomUUID, as on plain HTTP', async ({ openAs }) => {
  const page = await openAs(null, null);
  await page.addInitScript('delete Crypto.prototype.randomUUID');
  await page.goto('/app/score');
  const { matchId } = await new ConsolePage(page).start();
  expect(matchId).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});

test('a date is also given in words, since 06/01 reads two ways', async ({ server, openAs }) => {
  const page = await openAs(await server.newPlayer('Dara Dated'), '/record-match');
  await page.getByLabel('Date', { exact: true }).fill('2026-06-01');
  await expect(page.getByText('Mon 1 Jun 2026')).toBeVisible();
});
