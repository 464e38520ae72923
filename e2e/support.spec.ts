import type { Page } from '@playwright/test';
import { alertsApi } from '@squash/core/alerts/api';
import { supportApi } from '@squash/core/support/api';
import { expect, test } from './support/fixtures';

async function send(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('');
}

test('a player and staff talk live, and the inbox follows', async ({ server, openAs }) => {
  const user = await server.newPlayer('Nandini Question');
  const player = await openAs(user, '/support');
  const staff = await openAs(await server.staff(), '/staff/support');
  await expect(player.getByText('Write to the team')).toBeVisible();
  await expect(staff.getByRole('tab', { name: 'Waiting' })).toBeVisible();

  await send(player, 'My club is missing <b>from</b> the map');
  const row = staff.getByRole('button', { name: /Nandini Question/ });
  await expect(row).toContainText('My club is missing <b>from</b> the map');
  await row.click();
  await send(staff, 'Thank you, it is there now');

  await expect(player.getByText('Thank you, it is there now')).toBeVisible();
  await expect(player.getByText('Squash Social team', { exact: true })).toBeVisible();
  await expect.poll(async () => (await user.call(alertsApi.list)).unread).toBe(0);

  await send(player, 'Thanks!');
  await staff.getByRole('button', { name: 'No reply needed' }).click();
  await expect(staff.getByRole('button', { name: 'No reply needed' })).toBeHidden();
  await staff.goBack();
  await expect(staff.getByRole('tab', { name: 'All' })).toBeVisible();
  await expect(row).toBeHidden();
  await staff.getByRole('tab', { name: 'All' }).click();
  await expect(row).toContainText('Thanks!');
});

test('the alert for a reply opens the chat', async ({ server, openAs }) => {
  const user = await server.newPlayer('Rhea Waiting');
  const params = { id: user.id };
  await user.call(supportApi.send, { params, body: { text: 'When is the draw out?' } });
  await (await server.staff()).call(supportApi.send, { params, body: { text: 'On Friday' } });

  const page = await openAs(user, '/alerts');
  await page.getByRole('button', { name: /The Squash Social team has replied/ }).click();
  await expect(page.getByText('On Friday')).toBeVisible();
});

test('a message that cannot be sent stays in the box', async ({ server, openAs }) => {
  const page = await openAs(await server.newPlayer('Omkar Offline'), '/support');
  const box = page.getByRole('textbox', { name: 'Message' });
  await box.fill('No signal at the club');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText(/^Not sent/)).toBeVisible();
  await expect(box).toHaveValue('No signal at the club');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(box).toHaveValue('');
  await expect(page.getByText('No signal at the club')).toBeVisible();
});
