import type { Page } from '@playwright/test';
import { JOIN_ROOM } from '@squash/core/api/socket';
import { tiesApi } from '@squash/core/leagues/api';
import { matchesApi } from '@squash/core/matches/api';
import { supportApi } from '@squash/core/support/api';
import { TestLeague } from '@squash/server/leagues/testLeagues';
import { entryAgainst, twoPlayers } from '@squash/server/matches/testMatches';
import { expect, test } from './support/fixtures';
import { shown } from './support/shown';

async function writeToTeam(server, name: string) {
  const user = await server.newPlayer(name);
  await user.call(supportApi.send, { params: { id: user.id }, body: { text: 'Anyone there?' } });
}

function gate() {
  let open;
  return { opened: new Promise<void>((resolve) => (open = resolve)), open };
}

async function holdSocket(page: Page) {
  const line = gate();
  await page.routeWebSocket(/socket\.io/, (socket) =>
    line.opened.then(() => socket.connectToServer()),
  );
  return line.open;
}

test('the inbox gains a message sent before its socket connected', async ({ server, openAs }) => {
  const page = await openAs(await server.staff(), null);
  const connect = await holdSocket(page);
  await page.goto('/app/staff/support');
  await expect(page.getByRole('button', { name: /Meera Nair/ })).toBeVisible();
  await writeToTeam(server, 'Isha Early');
  connect();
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

test('Home gains a result recorded before its socket connected', async ({ server, openAs }) => {
  const [a, b] = await twoPlayers(server, 'Nagpur');
  const page = await openAs(b, null);
  const connect = await holdSocket(page);
  const read = page.waitForResponse((reply) => reply.url().includes(matchesApi.toConfirm.path));
  await page.goto('/app/');
  await read;
  await a.call(matchesApi.record, { body: entryAgainst(b) });
  connect();
  await expect(page.getByRole('heading', { name: 'Results to confirm' })).toBeVisible();
});

test('a tie gains a time set before the socket was let into its league', async ({
  server,
  openAs,
}) => {
  const league = await TestLeague.create(server, { groups: [['Kites', 'Owls']] });
  const { id } = await league.tieBetween('Kites', 'Owls');
  const page = await openAs(await server.newPlayer('Omar Onlooker'), null);
  const [asked, admitted] = [gate(), gate()];
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const toServer = socket.connectToServer();
    socket.onMessage(async (message) => {
      if (message.includes(JOIN_ROOM)) {
        asked.open();
        await admitted.opened;
      }
      toServer.send(message);
    });
  });
  await page.goto(`/app/ties/${id}`);
  await asked.opened;
  // Time for the read that follows connecting, which would hide the gap.
  await page.waitForTimeout(1000);
  const scheduledAt = `${new Date().getFullYear() + 1}-03-09T14:00:00Z`;
  await league.organiser.call(tiesApi.schedule, { params: { id }, body: { scheduledAt } });
  admitted.open();
  await expect(shown(page, '19:30')).toBeVisible();
});
