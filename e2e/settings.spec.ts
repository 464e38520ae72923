import type { Page } from '@playwright/test';
import { accountsApi } from '@squash/core/accounts/api';
import { importsApi } from '@squash/core/imports/api';
import { tournamentsApi } from '@squash/core/tournaments/api';
import type { TestUser } from '@squash/server/testing/apiClient';
import { expect, test } from './support/fixtures';

const press = (page: Page, name: string) => page.getByRole('button', { name }).click();
const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });
const search = async (viewer: TestUser, q: string) =>
  (await viewer.call(accountsApi.searchPlayers, { query: { q } })).items;

test('kinds of notification are turned off one by one, and stay off', async ({
  server,
  openAs,
}) => {
  const user = await server.newPlayer('Quiet Player');
  const page = await openAs(user, '/settings');
  await press(page, 'Notifications by kind');
  for (const kind of ['Ladder', 'Result', 'Video', 'Result']) await toggle(page, kind).click();
  await expect
    .poll(async () => (await user.call(accountsApi.me)).mutedAlertKinds)
    .toEqual(['ladder', 'video']);

  await page.reload();
  await expect(toggle(page, 'Ladder')).not.toBeChecked();
  await expect(toggle(page, 'Result')).toBeChecked();
});

test('"Hide me" takes a player out of search, and moves back if it is not saved', async ({
  server,
  openAs,
}) => {
  const other = await server.newPlayer('Searcher');
  const page = await openAs(await server.newPlayer('Shy Tendulkar'), '/settings');
  expect(await search(other, 'Shy Tendulkar')).toHaveLength(1);
  await toggle(page, 'Hide me').click();
  await expect.poll(() => search(other, 'Shy Tendulkar')).toEqual([]);

  await page.context().setOffline(true);
  await toggle(page, 'Hide me').click();
  await expect(page.getByRole('status')).not.toBeEmpty();
  await expect(toggle(page, 'Hide me')).toBeChecked();
});

test.describe('on a server of its own', () => {
  test.use({ serverSettings: {} });

  test('a planned reminder moves to the sent alerts when its time comes', async ({
    server,
    openAs,
  }) => {
    await server.setClock('2031-03-01T06:00:00Z');
    const content =
      'Name,City,Start,End,Entries close\nQueue Open,Pune,2031-03-20,2031-03-22,2031-03-10';
    const file = { name: 'calendar.csv', content };
    await (
      await server.staff()
    ).call(importsApi.run('calendar'), { file, query: { commit: true } });
    const user = await server.newPlayer('Watcher');
    const { items } = await user.call(tournamentsApi.list);
    await user.call(tournamentsApi.watch, { params: { id: items[0]!.id } });

    const page = await openAs(user, '/settings');
    await press(page, 'Queued alerts');
    const rows = page.getByRole('button', { name: /Queue Open/ });
    await expect(rows).toHaveCount(2);
    await server.setClock('2031-03-03T06:00:00Z');
    await expect(rows).toHaveCount(1);
    await page.getByRole('tab', { name: 'Sent' }).click();
    await expect(rows).toContainText('Entry deadline');
  });

  test('deletion signs out, hides the profile and later frees the address', async ({
    server,
    openAs,
  }) => {
    const [user, other] = [await server.newPlayer('Leaving Soon'), await server.newPlayer('Other')];
    const page = await openAs(user, '/settings');
    await press(page, 'Request data deletion');
    await expect(page.getByText('What stays')).toBeVisible();
    await press(page, 'Request data deletion');
    await press(page, 'Keep account');
    expect(await search(other, 'Leaving')).toHaveLength(1);

    await press(page, 'Request data deletion');
    await press(page, 'Delete account');
    await expect(page.getByText('will be erased within 30 days')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Sign in or join' })).toBeVisible();
    expect(await search(other, 'Leaving')).toEqual([]);
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain(user.email);
    await expect(server.signIn(user.email)).rejects.toThrow('being deleted');

    await server.setClock(new Date(Date.now() + 30 * 24 * 3600_000));
    expect((await server.signIn(user.email)).id).not.toBe(user.id);
  });

  test('settings lead to blocked players, privacy, credits and signing out', async ({
    server,
    openAs,
  }) => {
    const content =
      'Name,City,Lat,Lng,Source,Licence\nHill Courts,Pune,18.5,73.8,Town register,ODbL';
    const file = { name: 'venues.csv', content };
    await (await server.staff()).call(importsApi.run('venues'), { file, query: { commit: true } });
    const user = await server.newPlayer('Reader');
    const page = await openAs(user, '/settings');

    await press(page, 'Blocked players');
    await expect(page).toHaveURL(/\/blocked$/);
    await page.goBack();
    await press(page, 'What we collect');
    await expect(page.getByText('rounded to about 1 km')).toBeVisible();
    await page.goBack();
    await press(page, 'Credits for data');
    for (const credit of ['GeoNames', 'CC BY 4.0', 'Natural Earth', 'Town register']) {
      await expect(page.getByText(credit, { exact: true })).toBeVisible();
    }
    await page.goBack();

    await press(page, 'Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByLabel('E-mail address')).toBeVisible();
    await expect.poll(async () => (await user.attempt(accountsApi.me)).status).toBe(401);
    await press(page, 'What we collect');
    await expect(page.getByText('rounded to about 1 km')).toBeVisible();
  });
});
