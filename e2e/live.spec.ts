import type { Page } from '@playwright/test';
import { federationApi } from '@squash/core/federation/api';
import { importsApi } from '@squash/core/imports/api';
import { liveApi } from '@squash/core/live/api';
import { SCORES_DELAYED } from '@squash/core/live/freshness';
import { postFor, startFedEvent, WON_BY_A } from '@squash/server/live/testFeed';
import type { TestApi } from '@squash/server/testing/apiClient';
import { expect, test } from './support/fixtures';
import { shown } from './support/shown';

test.use({ serverSettings: {} });

const card = (page: Page, name: string) => page.getByRole('button', { name }).first();

/** Three live courts, and someone who follows a player on each. */
async function threeLiveCourts(server: TestApi) {
  const event = await startFedEvent(server);
  const fan = await server.newPlayer('Asha Rao');
  const post = (court: number, gamescores: string) =>
    server.call(liveApi.postScore, postFor(event, event.quarters[court - 1]!, { gamescores }));
  for (const court of [1, 2, 3]) {
    const id = event.quarters[court - 1]!.playerA!.federationPlayerId!;
    await fan.call(federationApi.follow, { params: { id } });
    await post(court, '1-0');
  }
  return { event, fan, post };
}

test('a parent follows a player, sees the match go live and is told the result', async ({
  server,
  openAs,
}) => {
  const event = await startFedEvent(server);
  const page = await openAs(await server.newPlayer('Asha Rao'), '/following');
  await page.getByRole('button', { name: 'Find players' }).click();
  await page.getByLabel('Find a player by name or ID').fill('anika');
  await page.getByRole('button', { name: 'Follow Anika Bapat', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Unfollow Anika Bapat' })).toBeVisible();
  await page.getByRole('tab', { name: 'Matches' }).click();
  const match = card(page, 'Anika Bapat');
  await expect(match).not.toContainText('Live');

  const players = { A: 'Bela Dixit', B: 'Anika Bapat' };
  const post = (body: object) => postFor(event, event.quarters[0], { players, ...body });
  await server.call(liveApi.postScore, post({ gamescores: '1-0' }));
  await expect(match).toContainText('Live');
  await server.call(liveApi.postScore, post({ gamescores: '13-15' }));
  await expect(match).toContainText(/15.*13/);

  await server.call(liveApi.postResult, post(WON_BY_A));
  await expect(page.getByText('No matches coming up')).toBeVisible();
  await page.goto('/app/alerts');
  await expect(shown(page, /Bela Dixit beat Anika Bapat 3–0/)).toBeVisible();
});

test('of three live courts, only the silent one reads "Live scores delayed"', async ({
  server,
  openAs,
}) => {
  const { fan, post } = await threeLiveCourts(server);
  await server.setClock(new Date(Date.now() + 6 * 60_000));
  await post(1, '7-5');
  await post(3, '7-5');
  const page = await openAs(fan, '/following');
  await expect(card(page, 'Charvi Gupte')).toContainText(SCORES_DELAYED);
  await expect(page.getByText(SCORES_DELAYED)).toHaveCount(1);
  await post(2, '2-0');
  await expect(page.getByText('Live', { exact: true })).toHaveCount(3);
});

test('with no socket the scores are polled, and with no network they are marked delayed', async ({
  server,
  openAs,
}) => {
  const { fan, post } = await threeLiveCourts(server);
  const page = await openAs(fan);
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.clock.install();
  await page.goto('/app/following');
  await expect(page.getByText('Live', { exact: true })).toHaveCount(3);
  await post(1, '15-13');
  await page.clock.fastForward(31_000);
  await expect(card(page, 'Anika Bapat')).toContainText(/15.*13/);

  await page.context().setOffline(true);
  await page.clock.fastForward('06:00');
  await expect(page.getByText(SCORES_DELAYED)).toHaveCount(3);
  await page.context().setOffline(false);
  await expect(page.getByText(SCORES_DELAYED)).toHaveCount(0);
});

test('staff replace the feed address and give one court a livestream', async ({
  server,
  openAs,
}) => {
  const { event, fan } = await threeLiveCourts(server);
  const viewer = await openAs(fan, '/following');
  const page = await openAs(await server.staff(), `/staff/live?tournamentId=${event.id}`);
  await expect(page.getByText(event.secret)).toBeVisible();
  await page.getByRole('button', { name: 'Replace address' }).click();
  await page.getByRole('button', { name: 'Replace', exact: true }).click();
  await expect(page.getByText(event.secret)).toHaveCount(0);

  await page.getByRole('button', { name: 'Court 2' }).click();
  await page.getByRole('textbox', { name: 'Livestream link' }).fill('video.example');
  await page.getByRole('button', { name: 'Save link' }).click();
  await expect(page.getByText('A link must start with http:// or https://')).toBeVisible();
  await page.getByRole('textbox', { name: 'Livestream link' }).fill('https://video.example/2');
  await page.getByRole('button', { name: 'Save link' }).click();
  await expect(page.getByRole('button', { name: 'Court 2' })).toContainText('video.example/2');
  await expect(viewer.getByRole('button', { name: 'Livestream of Court 2' })).toBeVisible();
  await expect(viewer.getByRole('button', { name: 'Livestream of' })).toHaveCount(1);
});

test('a rank is in the table at once, and on a profile once staff verify the ID', async ({
  server,
  openAs,
}) => {
  const staff = await server.staff();
  await staff.call(importsApi.run('rankings'), {
    query: { commit: true, month: '2027-01' },
    file: { name: 'ranks.csv', content: 'Category,Rank,ID,Player\nGU15,7,F1,Anika Bapat' },
  });
  const anika = await server.newPlayer('Anika B', { federationId: 'F1' });
  const page = await openAs(anika, '/rankings?tab=federation');
  await page.getByRole('button', { name: 'Anika Bapat' }).click();
  await expect(page.getByText('No. 7')).toBeVisible();
  await page.goto('/app/me');
  await expect(page.getByText('F1 · not verified yet')).toBeVisible();
  await expect(page.getByText('No. 7')).toHaveCount(0);

  const desk = await openAs(staff, '/staff/federation-ids');
  await desk.getByRole('button', { name: 'Verify: Anika B' }).click();
  await desk.getByRole('button', { name: 'Verify', exact: true }).click();
  await expect(desk.getByText('No ID is waiting')).toBeVisible();
  await desk.goto(`/app/players/${anika.id}`);
  await expect(desk.getByText('No. 7')).toBeVisible();
  await page.reload();
  await expect(page.getByText('No. 7')).toBeVisible();
});
