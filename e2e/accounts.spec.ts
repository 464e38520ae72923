import type { Page } from '@playwright/test';
import { accountsApi } from '@squash/core/accounts/api';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

async function signIn(page: Page, email: string, code = '000000') {
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send code').click();
  await page.getByLabel('6-digit code').fill(code);
  await button(page, 'Sign in').click();
}

test('acceptance 1: a new profile takes 3 home clubs and refuses a 4th', async ({ openAs }) => {
  const page = await openAs(null);
  await button(page, 'Sign in or join').click();
  await signIn(page, `${randomUUID()}@example.com`);

  await page.getByLabel('Name', { exact: true }).fill('Nandini Joshi');
  await button(page, /^City/).click();
  await page.getByLabel('Search cities').fill('Poona');
  await page.getByRole('radio', { name: 'Pune', exact: true }).click();

  await button(page, /^Home clubs/).click();
  const club = (name: string) => page.getByRole('checkbox', { name });
  for (const name of ['Riverside Academy', 'Banyan Racquet Club', 'Lantern School']) {
    await club(name).click();
  }
  await expect(page.getByText('Up to 3 home clubs')).toBeHidden();
  await club('Double Dot Academy').click();
  await expect(page.getByText('Up to 3 home clubs')).toBeVisible();
  await expect(club('Double Dot Academy')).not.toBeChecked();
  await button(page, 'Done').click();
  await button(page, 'Save and continue').click();

  await expect(page.getByText('Pune · rating 1,500')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/$/);
  await page.reload();
  await tab(page, 'Me').click();
  await expect(
    page.getByText('Riverside Academy Banyan Racquet Club Lantern School'),
  ).toBeVisible();
});

test('a wrong code is explained, and the right one opens the wanted screen', async ({ openAs }) => {
  const page = await openAs(null, '/alerts');
  await expect(page.getByText(/This is a demo/)).toBeVisible();
  await signIn(page, 'meera@sample.example', '123456');
  await expect(page.getByRole('alert')).toContainText(/code/);

  await page.getByLabel('6-digit code').fill('000000');
  await button(page, 'Sign in').click();
  await expect(page.getByLabel('6-digit code')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Alerts', exact: true })).toBeVisible();
});

test('a slow sign-in call ends in a retry', async ({ openAs }) => {
  const page = await openAs(null, '/me');
  await page.route('**/auth/request-code', () => undefined, { times: 1 });
  await page.getByLabel('E-mail address').fill('slow@example.com');
  await button(page, 'Send code').click();

  await expect(page.getByText(/taking too long/)).toBeVisible({ timeout: 60_000 });
  await button(page, 'Try again').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
});

test('the sample staff account reaches the staff tools', async ({ openAs }) => {
  const page = await openAs(null, '/sign-in');
  await button(page, /Sample Staff/).click();
  await button(page, 'Menu').click();
  await page.getByRole('menuitem', { name: 'Staff tools' }).click();
  await expect(page).toHaveURL(/\/app\/staff$/);

  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Sample Staff' })).toBeVisible();
});

test('a photo that fails to upload is kept and can be sent again', async ({ openAs, server }) => {
  const player = await server.newPlayer('Nandini Joshi');
  const page = await openAs(player, '/me/edit');
  const buffer = await sharp({
    create: { width: 2400, height: 1800, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  await page.route('**/media', (route) => route.abort(), { times: 1 });

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(page.getByText(/Cannot reach the server/)).toBeVisible();
  await button(page, 'Retry upload').click();
  await expect(button(page, 'Change photo')).toBeVisible();
  await button(page, 'Save profile').click();

  await expect(page.getByText('Profile saved')).toBeVisible();
  expect((await player.call(accountsApi.me)).photoUrl).toMatch(/^\/media\//);
});

test('an edit is not lost to a stray Back or a failed save', async ({ openAs, server }) => {
  const page = await openAs(await server.newPlayer('Nandini Joshi'), '/me');
  await button(page, 'Edit profile').click();
  await page.getByLabel('Name', { exact: true }).fill('Renamed Player');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.goBack();
  await button(page, 'Keep editing').click();

  await page.context().setOffline(true);
  await button(page, 'Save profile').click();
  await expect(page.getByText(/Cannot reach the server/)).toBeVisible();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Renamed Player');

  await page.context().setOffline(false);
  await button(page, 'Save profile').click();
  await expect(page.getByRole('heading', { name: 'Renamed Player' })).toBeVisible();
});

test('with no network the app reloads signed in, at any address', async ({ openAs, server }) => {
  const player = await server.newPlayer('Nandini Joshi');
  const page = await openAs(player);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  await page.context().setOffline(true);
  await page.goto('/app/me/edit');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(player.name);

  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/app\/$/);
  await page.reload();
  await expect(page.getByRole('heading', { name: player.name })).toBeVisible();
});

test('signing out revokes the session and leaves nothing personal', async ({ openAs, server }) => {
  const player = await server.newPlayer('Nandini Joshi');
  const page = await openAs(player, '/me');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expect.poll(async () => (await player.attempt(accountsApi.me)).status).toBe(401);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toMatch(/session|personal/);
});
