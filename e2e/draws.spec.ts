import type { Page } from '@playwright/test';
import { drawsApi } from '@squash/core/draws/api';
import { organiserApi } from '@squash/core/draws/organiserApi';
import { pointsTo } from '@squash/core/scoring/sampleLogs';
import { A_WINS, sampleFile, testEvent } from '@squash/server/draws/testDraws';
import { sampleId } from '@squash/server/platform/demo';
import type { TestApi } from '@squash/server/testing/apiClient';
import { ConsolePage } from './support/consolePage';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

async function sampleEvent(server: TestApi) {
  const event = await testEvent(server, { name: 'Monsoon Juniors' });
  await event.load('entries', sampleFile('entries'));
  await event.load('draws', sampleFile('draws'));
  return event;
}

test('a parent reads the draw, schedule, players, order of play and results', async ({
  server,
  openAs,
}) => {
  const event = await sampleEvent(server);
  const page = await openAs(await server.newPlayer('Parent'), `/tournaments/${event.id}?tab=draws`);
  await page.getByRole('radio', { name: 'Quarter-final' }).click();
  await expect(button(page, 'Anika Bapat, seed 1, winner v Bye')).toBeVisible();
  await expect(button(page, 'Charvi Dixit v Jiya Juneja, winner walkover')).toBeVisible();

  await openTab(page, 'Schedule');
  await button(page, /Girls U15 semi-final.*14:30 to 15:10/).click();
  await expect(page.getByRole('heading', { level: 3 })).toHaveText(['14:30', '15:10']);
  await page.getByRole('radio', { name: 'Wed 20 Mar' }).click();
  await page.getByRole('radio', { name: 'By court' }).click();
  await expect(page.getByRole('heading', { level: 3 })).toHaveText(['Court 1', 'Court 2']);

  await openTab(page, 'Players');
  await page.getByLabel('Search the entries').fill('chitale');
  await expect(button(page, /Anika Bapat/)).toBeHidden();
  await expect(button(page, /Bela Chitale.*Seed 2/)).toBeVisible();

  await openTab(page, 'Results');
  await expect(button(page, /Heer Hegde.*11–7, 9–11, 11–5, 11–8/)).toBeVisible();
  await event.staff.call(organiserApi.enterResult, {
    params: await event.match(2, 1),
    body: A_WINS,
  });
  await expect(button(page, /semi-final.*Anika Bapat/)).toBeVisible();
});

test('Home shows the next match, with no signal too', async ({ server, openAs }) => {
  const page = await openAs(await server.signIn('asha@sample.example'));
  const card = button(page, /NEXT MATCH.*v Meera Nair.*Girls U15 quarter-final.*19:20.*Court 2/);
  await expect(card).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('next-matches')),
  );
  await page.context().setOffline(true);
  await page.reload();
  await expect(card).toBeVisible();
});

test('a draw of 128 scrolls from its first seed to its second, on the last line', async ({
  server,
  openAs,
}) => {
  const id = sampleId('Deccan Junior Classic');
  const page = await openAs(await server.newPlayer('Reader'), `/tournaments/${id}?tab=draws`);
  await page.getByRole('radio', { name: 'Boys U15' }).click();
  await page.getByRole('radio', { name: 'Round of 128' }).click();
  await expect(button(page, /, seed 1,/).first()).toBeVisible();
  const lastLine = button(page, /, seed 2,/);
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(lastLine.first()).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('staff correct a winner, and the next round follows', async ({ server, openAs }) => {
  const event = await sampleEvent(server);
  await event.staff.call(organiserApi.enterResult, {
    params: await event.match(2, 2),
    body: A_WINS,
  });
  const page = await openAs(event.staff, `/draw-matches/${(await event.match(1, 3)).id}`);
  await button(page, 'Correct the result').click();
  await page.getByRole('radio', { name: 'Charvi Dixit' }).click();
  await button(page, 'Save result').click();
  await expect(page.getByText('The score of 1 later match will be cleared.')).toBeVisible();
  await button(page, 'Change the winner').click();
  await button(page, 'See the draw').click();
  await expect(button(page, /^Charvi Dixit v Bela Chitale, seed 2/)).toBeVisible();
});

test('a named referee marks a match, which is then no longer offered', async ({
  server,
  openAs,
}) => {
  const event = await testEvent(server);
  await event.load(
    'draws',
    'Category,Round,Player A,Player B,Best of\nGU15,Final,Ira Sen,Mia Roy,3',
  );
  const referee = await server.newPlayer('Referee');
  await event.staff.call(organiserApi.nameReferee, {
    params: { id: event.id, userId: referee.id },
  });
  const params = await event.match(1, 1);
  const page = await openAs(referee, `/draw-matches/${params.id}`);
  await button(page, 'Mark this match').click();
  const marker = new ConsolePage(page);
  await marker.playGame(pointsTo(11, 0));
  await marker.expectServe('A', 'Right');
  await marker.playGame(pointsTo(11, 0));
  await marker.finalise();
  await expect.poll(async () => (await referee.call(drawsApi.match, { params })).winner).toBe('A');
  await page.goto(`/app/draw-matches/${params.id}`);
  await expect(page.getByText('11–0, 11–0')).toBeVisible();
  await expect(button(page, 'Mark this match')).toBeHidden();
});

test('an organiser runs a local tournament with a friend', async ({ server, openAs }) => {
  const friend = await server.newPlayer('Quentin Friend');
  const page = await openAs(await server.newPlayer('Quentin Host'), '/local-tournaments');
  await button(page, 'New local tournament').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Society Cup');
  await page.getByLabel('First day').fill('2031-02-08');
  await page.getByLabel('Last day').fill('2031-02-09');
  await button(page, 'Add tournament').click();
  await expect(page.getByText('Choose at least one category')).toBeVisible();
  await button(page, /^Categories/).click();
  await page.getByRole('checkbox', { name: 'Men', exact: true }).click();
  await button(page, 'Done').click();
  await button(page, 'Add tournament').click();

  await button(page, 'Invite players').click();
  await page.getByLabel('Search players').fill('Quentin');
  for (const name of [/Quentin Host/, /Quentin Friend/]) {
    await page.getByRole('checkbox', { name }).click();
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
  }
  await button(page, 'Done').click();

  const guest = await openAs(friend, '/alerts');
  await guest.getByText(/invites you to play in Society Cup/).click();
  await button(guest, 'Accept').click();
  await button(guest, /Quentin Host/).click();
  await expect(guest).toHaveURL(/\/players\/[\da-f-]{36}$/);

  await button(page, 'Make the draw').click();
  await button(page, 'Publish the draw').click();
  await button(page, /^Quentin .* v Quentin/).click();
  await button(page, 'Set time and court').click();
  await page.getByLabel('Day', { exact: true }).fill('2031-02-08');
  await page.getByRole('textbox', { name: 'Time' }).fill('930');
  await page.getByRole('textbox', { name: 'Court' }).fill('1');
  await button(page, 'Save').click();
  await expect(button(page, 'Enter the result')).toBeVisible();
  await guest.goto('/app/');
  await expect(button(guest, /v Quentin Host.*Sat 8 Feb 09:30.*Court 1/)).toBeVisible();
});
