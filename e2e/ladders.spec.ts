import type { Page } from '@playwright/test';
import { laddersApi } from '@squash/core/ladders/api';
import { pointsTo } from '@squash/core/scoring/sampleLogs';
import { sampleId } from '@squash/server/platform/demo';
import { ConsolePage } from './support/consolePage';
import { expect, test } from './support/fixtures';
import { shown } from './support/shown';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name });

test('acceptance 11: position 5 can challenge position 2 but not position 1', async ({
  server,
  openAs,
}) => {
  const asha = await server.signIn('asha@sample.example');
  const page = await openAs(asha, '/rankings');
  await page.getByRole('tab', { name: 'Ladder' }).click();
  await expect(heading(page, /^Position 5 of/)).toBeVisible();
  await expect(button(page, /Can challenge$/)).toHaveText([/^2Kabir/, /^3Meera/, /^4Rohan/]);

  await button(page, /^1 Vikram Sethi/).click();
  await expect(page.getByText('You can challenge up to 3 positions above you')).toBeVisible();
  await expect(button(page, 'Send challenge')).toBeDisabled();
  await button(page, 'Close').click();
  const refused = await asha.attempt(laddersApi.challenge, {
    params: { id: sampleId('Riverside Academy') },
    body: { defenderId: sampleId('Vikram Sethi') },
  });
  expect(refused.status).toBe(409);

  await button(page, /^2 Kabir Shah/).click();
  await button(page, 'Send challenge').click();
  await expect(shown(page, 'You challenged Kabir Shah')).toBeVisible();
  await expect(page.getByText('Can challenge')).toHaveCount(0);

  await button(page, 'Withdraw challenge').click();
  await button(page, 'Withdraw').click();
  await expect(button(page, /Can challenge$/)).toHaveCount(3);
});

test('two members start a ladder, and the challenger climbs when the win is confirmed', async ({
  server,
  openAs,
}) => {
  const clubId = sampleId('Lantern School');
  const member = (name: string) => server.newPlayer(name, { homeClubIds: [clubId] });
  const first = await openAs(await member('Tanvi Joshi'), `/clubs/${clubId}/ladder`);
  await button(first, 'Start ladder').click();
  await expect(heading(first, 'Position 1 of 1')).toBeVisible();

  const second = await openAs(await member('Uma Iyer'), `/clubs/${clubId}/ladder`);
  await button(second, 'Join ladder').click();
  await button(second, 'Challenge 1 · Tanvi Joshi').click();
  await button(second, 'Send challenge').click();
  await expect(shown(first, 'Uma Iyer challenged you')).toBeVisible();
  await button(second, 'Record result').click();
  for (const game of [1, 2, 3]) {
    await second.getByLabel(`Game ${game}, You`).fill('11');
    await second.getByLabel(`Game ${game}, Tanvi`).fill('6');
  }
  await button(second, 'Send for confirmation').click();

  await button(first, 'View result').click();
  await button(first, 'Confirm').click();
  await button(first, 'Back').click();
  await expect(heading(first, 'Position 2 of 2')).toBeVisible();
  await first.getByRole('tab', { name: 'Rankings' }).click();
  await expect(button(first, /^1 Uma Iyer/)).toBeVisible();

  await button(second, 'Back').click();
  await expect(heading(second, 'Position 1 of 2')).toBeVisible();
  await button(second, 'Leave ladder').click();
  await button(second, 'Leave').click();
  await expect(button(second, 'Join ladder')).toBeVisible();
});

test('a challenge on Home is marked on the console, and swaps the players', async ({
  server,
  openAs,
}) => {
  const params = { id: sampleId('Marina School') };
  const join = async (name: string) => {
    const player = await server.newPlayer(name, { homeClubIds: [params.id] });
    await player.call(laddersApi.join, { params });
    return player;
  };
  const [defender, challenger] = [await join('Veda Rajan'), await join('Wasim Ali')];
  await challenger.call(laddersApi.challenge, { params, body: { defenderId: defender.id } });

  const page = await openAs(defender);
  await expect(shown(page, 'Wasim Ali challenged you')).toBeVisible();
  await button(page, 'Score live').click();
  const marker = new ConsolePage(page);
  for (let game = 0; game < 3; game += 1) await marker.playGame(pointsTo(11, 0));
  await marker.finalise();
  await expect
    .poll(async () => (await challenger.call(laddersApi.read, { params })).own?.position)
    .toBe(1);
});
