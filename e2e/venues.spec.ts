import type { Page } from '@playwright/test';
import { venuesApi } from '@squash/core/venues/api';
import { aVenue } from '@squash/server/venues/testVenues';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const mapOf = (page: Page) => page.getByRole('region', { name: 'Map of venues' });

async function choose(page: Page, filter: string, option: string): Promise<void> {
  await button(page, new RegExp(`^${filter}:`)).click();
  await page.getByRole('radio', { name: option }).click();
}

test('acceptance 12: courts in Pune filtered by academy show only academies, in list and map', async ({
  openAs,
}) => {
  const page = await openAs(null, '/courts');
  const rows = button(page, /Pune, India/);
  await choose(page, 'City', 'Pune');
  await expect(rows).toHaveCount(6);
  await choose(page, 'Type', 'Academy');
  await expect(rows).toHaveText([/Double Dot.*Academy · \d/, /Riverside.*Academy · \d/]);
  await expect(page.getByText('2 venues')).toBeVisible();

  await page.getByRole('radio', { name: 'Map' }).click();
  const pins = mapOf(page).getByRole('button');
  await expect(pins).toHaveCount(2);
  await expect(mapOf(page).getByText('Double Dot Academy')).toBeVisible();
  await expect(mapOf(page).getByText('Riverside Academy')).toBeVisible();

  await button(page, 'Riverside Academy').click();
  await button(page, 'Open venue page').click();
  await expect(page.getByRole('heading', { name: 'Riverside Academy' })).toBeVisible();
  await expect(page.getByText('Sign in to see who plays here')).toBeVisible();
  await expect(page.getByText('Asha Rao')).toBeHidden();
});

test('Courts starts in the profile city, and a search looks everywhere', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.newPlayer('Searcher'), '/courts');
  await expect(button(page, 'City: Pune')).toBeVisible();
  const search = page.getByLabel('Search by city or venue');
  await search.fill('bombay');
  await expect(button(page, /Harbour Club/)).toBeVisible();
  await search.fill('zzz');
  await expect(page.getByText('No venue matches “zzz”')).toBeVisible();
  await button(page, 'Reset filters').click();
  await expect(button(page, /Riverside Academy/)).toBeVisible();
});

test('World leads from a country to a city and its venues', async ({ openAs }) => {
  const page = await openAs(null, '/courts');
  await button(page, /^World$/).click();
  await button(page, /Egypt/).click();
  await button(page, /Cairo/).click();
  await expect(button(page, 'City: Cairo')).toBeVisible();
  await expect(button(page, /Cairo, Egypt/)).toHaveCount(5);
});

test('the world map opens clusters down to a venue, with no other host', async ({
  server,
  openAs,
}) => {
  const page = await openAs(null, '/world');
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.getByRole('tab', { name: 'World map' }).click();
  const clusters = mapOf(page).getByRole('button', { name: /zoom in/ });
  const venues = mapOf(page).getByRole('button', { name: /^\D/ });
  await expect(clusters.first()).toBeVisible();
  await expect(async () => {
    if ((await clusters.count()) > 0) await clusters.first().press('Enter', { timeout: 1000 });
    await expect(clusters).toHaveCount(0, { timeout: 300 });
  }).toPass({ intervals: [0] });
  await venues.first().press('Enter');
  await expect(button(page, 'Open venue page')).toBeVisible();
  expect([...origins]).toEqual([server.origin]);
});

test('a member posts with a photo through two failures, then deletes the post', async ({
  server,
  openAs,
}) => {
  const { items } = await server.call(venuesApi.list, { query: { q: 'Marina School' } });
  const page = await openAs(await server.newPlayer('Poster'), `/clubs/${items[0]?.id}`);
  await button(page, 'Make this a home club').click();
  await button(page, 'Share an update').click();
  await page.getByRole('textbox', { name: 'Your update' }).fill('<b>Club night</b> on Friday');

  await page.route('**/media', (route) => route.abort(), { times: 1 });
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  const create = { width: 40, height: 30, channels: 3, background: 'teal' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  await (await chooser).setFiles({ name: 'court.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Retry upload')).toBeVisible();
  await button(page, /^Post$/).click();
  await expect(page.getByText('The photo is not uploaded')).toBeVisible();
  await button(page, 'Retry upload').click();
  await expect(button(page, 'Change photo')).toBeVisible();

  // The server stores the post, and its reply is lost.
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, /^Post$/).click();
  await button(page, 'Try again').click();
  await expect(page.getByRole('img', { name: 'Photo from Poster' })).toHaveCount(1);
  await expect(page.getByText('<b>Club night</b> on Friday')).toHaveCount(1);

  await button(page, 'Delete post by Poster').click();
  await button(page, /^Delete$/).click();
  await expect(page.getByText('No updates yet')).toBeVisible();
});

test.describe('staff', () => {
  test.use({ serverSettings: {} });

  test('add a venue and edit it', async ({ server, openAs }) => {
    const page = await openAs(await server.staff(), '/staff/venues/new');
    const fill = (name: string, text: string) => page.getByRole('textbox', { name }).fill(text);
    await fill('Name', '<i>Quay</i> Squash');
    await button(page, 'Add venue').click();
    await expect(page.getByText('Latitude must be a number')).toBeVisible();
    await page.getByRole('textbox', { name: 'Latitude' }).pressSequentially('-33.86');
    await fill('Longitude', '151.2');
    await fill('Licence', 'CC0');
    await button(page, 'Add venue').click();
    await button(page, 'Edit venue').click();
    await fill('Courts', '7');
    await button(page, 'Save changes').click();
    await expect(page.getByText('7', { exact: true })).toBeVisible();
    await expect(page.getByText('CC0')).toBeVisible();
    expect((await server.call(venuesApi.list)).items).toMatchObject([{ lat: -33.86, courts: 7 }]);

    await page.goto('/app/world?tab=map');
    await expect(mapOf(page).getByText('<i>Quay</i> Squash')).toBeVisible();
  });

  test('verify a coach, who then shows on the club page', async ({ server, openAs }) => {
    const staff = await server.staff();
    const { id } = await staff.call(venuesApi.add, { body: aVenue('Teak Club') });
    await server.newPlayer('Vera Kulkarni', { homeClubIds: [id] });
    const page = await openAs(staff, '/staff/coaches');
    await button(page, 'Verify a coach').click();
    await page.getByRole('radio', { name: 'Vera Kulkarni' }).click();
    await expect(button(page, 'Remove the badge of Vera Kulkarni')).toBeVisible();

    const visitor = await openAs(await server.newPlayer('Visitor'), `/clubs/${id}`);
    await visitor.getByRole('tab', { name: 'Coaches' }).click();
    await expect(button(visitor, /Vera Kulkarni.*Coach/)).toBeVisible();

    await button(page, /Vera Kulkarni.*Coach/).click();
    const badge = page.getByRole('switch', { name: 'Verified coach' });
    await badge.click();
    await button(page, /^Remove$/).click();
    await expect(badge).not.toBeChecked();
  });
});
