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

async function writeToTeam(server, name: string) {
  const user = await server.newPlayer(name);
  await user.call(supportApi.send, { params: { id: user.id }, body: { text: 'Anyone there?' } });
}

function gate() {
  let open;
  return { opened: new Promise<void>((resolve) => (open = resolve)), open };
}

test('the inbox gains a message sent before its socket connected', async ({ server, openAs }) => {
  const page = await openAs(await server.staff(), null);
  const line = gate();
  await page.routeWebSocket(/socket\.io/, (socket) =>
    line.opened.then(() => socket.connectToServer()),
  );
  await page.goto('/app/staff/support');
  await expect(page.getByRole('button', { name: /Meera Nair/ })).toBeVisible();
  await writeToTeam(server, 'Isha Early');
  line.open();
  await expect(page.getByRole('button', { name: /Isha Early/ })).toBeVisible();
});

test('the inbox gains a message sent while it first loads', async ({ server, openAs }) => {
  const page = await openAs(await server.staff(), null);
  const [read, reply] = [gate(), gate()];
  await page.route(
    ({ pathname }) => pathname === supportApi.inbox.path,
    async (route) => {
      const response = await route.fetch();
      read.open();
      await reply.opened;
      await route.fulfill({ response });
    },
  );
  await page.goto('/app/staff/support');
  await read.opened;
  await writeToTeam(server, 'Dev Meanwhile');
  // Time for the socket to tell of it before the older reply arrives.
  await page.waitForTimeout(1000);
  reply.open();
  await expect(page.getByRole('button', { name: /Dev Meanwhile/ })).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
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
