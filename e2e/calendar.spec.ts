import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { alertsApi } from '@squash/core/alerts/api';
import { tournamentsApi } from '@squash/core/tournaments/api';
import { shiftDay } from '@squash/core/tournaments/days';
import type { TournamentDraft } from '@squash/core/tournaments/tournament';
import type { ServerProcess } from '@squash/server/testing/serverProcess';
import { expect, test } from './support/fixtures';

test.use({ serverSettings: {} });

const NOON = 'T12:00:00+05:30';

const event = (
  name: string,
  city: string,
  startDate: string,
  more: Partial<TournamentDraft> = {},
) => ({
  name,
  city,
  countryCode: 'IN',
  categories: ['BU15' as const, 'GU15' as const],
  startDate,
  endDate: shiftDay(startDate, 3),
  entryClose: shiftDay(startDate, -12),
  ...more,
});

const SEASON = [
  event('Monsoon Cup', 'Pune', '2030-12-05'),
  event('Marina Classic', 'Chennai', '2031-01-23', { entryUrl: 'https://entries.example/marina' }),
  event('Deccan Juniors', 'Pune', '2031-01-26'),
  event('Harbour Masters', 'Mumbai', '2031-02-07', { categories: ['MO45'] }),
  event('Gateway Girls Open', 'Mumbai', '2031-06-12'),
  event('Lion City Open', 'Singapore', '2031-03-06', { countryCode: 'SG' }),
];

/** Today becomes Monday 6 January 2031. Gives each tournament's ID by its name. */
async function publish(server: ServerProcess, drafts = SEASON) {
  await server.setClock(`2031-01-06${NOON}`);
  const staff = await server.staff();
  const ids: Record<string, string> = {};
  for (const body of drafts) ids[body.name] = (await staff.call(tournamentsApi.add, { body })).id;
  return ids;
}

// Home stays in the page under the calendar, and may hold a card too.
const cards = (page: Page) => page.getByTestId('tournament-list').getByTestId('tournament-card');
const expectCards = (page: Page, ...names: string[]) =>
  expect(cards(page)).toHaveText(names.map((name) => new RegExp(name)));
const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

test('a parent narrows the calendar by city, category and date', async ({ server, openAs }) => {
  await publish(server);
  const page = await openAs(
    await server.newPlayer('Parent', { categories: ['GU15'] }),
    '/tournaments',
  );
  await expectCards(page, 'Marina Classic', 'Deccan Juniors', 'Gateway Girls Open');
  await expect(page.getByRole('heading', { name: 'June 2031' })).toBeVisible();
  await expect(cards(page).first()).toContainText('Entries close in 5 days');

  await press(page, 'City: All India');
  await page.getByRole('checkbox', { name: 'Pune, Your city, 1' }).click();
  await page.getByLabel('Search cities').fill('bombay');
  await page.getByRole('checkbox', { name: 'Mumbai, 1' }).click();
  await press(page, 'Show 2 tournaments');
  await press(page, 'Category: Girls U15');
  await page.getByRole('checkbox', { name: 'Men 45+, 1', exact: true }).click();
  await press(page, 'Show 3 tournaments');
  await press(page, 'Date: Any date');
  await page.getByRole('radio', { name: /^Next 3 months.*, 2$/ }).click();
  await expectCards(page, 'Deccan Juniors', 'Harbour Masters');

  await test.step('the address carries the filters to a stranger', async () => {
    await expect(page).toHaveURL(/when=quarter/);
    const stranger = await openAs(null, `/tournaments${new URL(page.url()).search}`);
    await expectCards(stranger, 'Deccan Juniors', 'Harbour Masters');
  });

  await test.step('they are remembered, and reset in one tap', async () => {
    await page.goto('/app/tournaments');
    await expectCards(page, 'Deccan Juniors', 'Harbour Masters');
    await press(page, 'Reset filters');
    await expect(cards(page)).toHaveCount(4);
  });

  await test.step('a range and past events reach back before today', async () => {
    await press(page, 'Date: Any date');
    await press(page, 'Choose dates');
    await page.getByLabel('From', { exact: true }).fill('2030-12-08');
    await page.getByLabel('To', { exact: true }).fill('2030-12-01');
    await expect(page.getByText('The last day is before the first')).toBeVisible();
    await page.getByLabel('To', { exact: true }).fill('2031-01-23');
    await press(page, 'Show 2 tournaments');
    await expectCards(page, 'Monsoon Cup', 'Marina Classic');
    await press(page, /^Date: /);
    await page.getByRole('radio', { name: 'Past events, 1' }).click();
    await expectCards(page, 'Monsoon Cup');
  });
});

test('an empty result offers the nearest way out', async ({ server, openAs }) => {
  await publish(server);
  const page = await openAs(null, '/tournaments?country=IN&city=Poona&category=MO45');
  await expect(page.getByText('None in Pune; 1 elsewhere in India')).toBeVisible();
  await press(page, 'Show 1 tournament');
  await expectCards(page, 'Harbour Masters');

  await press(page, 'Reset filters');
  await press(page, 'Search');
  await page.getByLabel('Search by name').pressSequentially('lion city');
  await expect(page.getByText('None in India; 1 in other countries')).toBeVisible();
  await press(page, 'Show 1 tournament');
  await expectCards(page, 'Lion City Open');
});

test('the list scrolls on through the season and through the past', async ({ server, openAs }) => {
  const weekly = Array.from({ length: 90 }, (_, week) =>
    event(`Weekly ${week + 1}`, 'Pune', shiftDay('2031-01-07', (week - 45) * 7)),
  );
  await publish(server, weekly);
  for (const [query, last] of Object.entries({
    'when=any': 'Weekly 90',
    'when=past': 'Weekly 1',
  })) {
    const page = await openAs(null, `/tournaments?${query}`);
    await expect(async () => {
      await page.getByTestId('tournament-list').evaluate((list) => (list.scrollTop += 1500));
      await expect(page.getByText(last, { exact: true })).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [100] });
  }
});

test('a new filter replaces every card, however far the list was scrolled', async ({
  server,
  openAs,
}) => {
  const daily = Array.from({ length: 60 }, (_, day) =>
    event(`Daily ${day + 1}`, day % 2 ? 'Pune' : 'Delhi', shiftDay('2031-02-01', day)),
  );
  await publish(server, daily);
  const page = await openAs(null, '/tournaments');
  await expect(async () => {
    await page.getByTestId('tournament-list').evaluate((list) => (list.scrollTop += 1500));
    await expect(page.getByText('Daily 60')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await press(page, /^City: /);
  // A keyboard can tick it too.
  await page.getByRole('checkbox', { name: 'Pune, 30' }).press('Space');
  await press(page, 'Show 30 tournaments');
  await expect(page.getByText('Daily 2', { exact: true })).toBeInViewport();
  await expect(cards(page).filter({ hasText: 'Delhi' })).toHaveCount(0);
  await expect(cards(page).nth(9)).toContainText('Daily 20');
});

test('the season reopens and filters with no network', async ({ server, openAs }) => {
  await publish(server);
  const page = await openAs(await server.newPlayer('Traveller'), '/tournaments');
  await expect(cards(page)).toHaveCount(4);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  await page.context().setOffline(true);
  await page.clock.setFixedTime(Date.now() + 2 * 24 * 60 * 60_000);
  await page.reload();
  await expect(page.getByText('Offline · calendar saved 2 days ago')).toBeVisible();
  await press(page, 'City: All India');
  await page.getByRole('checkbox', { name: 'Chennai, 1' }).click();
  await press(page, 'Show 1 tournament');
  await expect(cards(page)).toContainText('Entries close in 3 days');

  await press(page, 'Watch Marina Classic');
  await expect(page.getByRole('status')).toContainText('Cannot reach the server');
  await expect(page.getByRole('button', { name: 'Watch Marina Classic' })).toBeVisible();
  await page.getByText('Marina Classic').click();
  await expect(page.getByText('Thu 23 – Sun 26 Jan 2031')).toBeVisible();
});

test('a shared link opens with no account, and watching asks for one', async ({
  server,
  openAs,
}) => {
  const ids = await publish(server);
  const player = await server.newPlayer('Parent');
  await player.call(tournamentsApi.watch, { params: { id: ids['Deccan Juniors']! } });
  const sender = await openAs(player, `/tournaments/${ids['Marina Classic']}`);
  await expect(sender.getByText('Clashes with Deccan Juniors')).toBeVisible();
  await sender.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(sender, 'Share');
  await expect(sender.getByText('Link copied')).toBeVisible();

  const page = await openAs(null);
  await page.goto(await sender.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByRole('heading', { name: 'Marina Classic' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open entry page' })).toBeVisible();

  const download = page.waitForEvent('download');
  await press(page, 'Add to calendar');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'DTSTART;VALUE=DATE:20310123',
  );

  await press(page, 'Watch');
  await page.getByLabel('E-mail address').fill(player.email);
  await press(page, 'Send code');
  await page.getByLabel('6-digit code').fill('000000');
  await press(page, 'Sign in');
  await expect(page.getByRole('button', { name: 'Watching', exact: true })).toBeVisible();
});

test('a filter can be subscribed to as a feed', async ({ server, openAs }) => {
  await publish(server);
  const page = await openAs(null, '/tournaments?city=Mumbai&category=GU15');
  await press(page, 'Subscribe to this list');
  const feed = await page.request.get(await page.getByText('/tournaments.ics').innerText());
  expect((await feed.text()).match(/^SUMMARY:.*/gm)).toEqual(['SUMMARY:Gateway Girls Open']);
});

test('acceptance 8: a watched tournament brings exactly two reminders', async ({
  server,
  openAs,
}) => {
  await publish(server);
  const player = await server.newPlayer('Parent', { categories: ['GU15'] });
  const page = await openAs(player);
  await expect(page.getByRole('heading', { name: 'Suggested for you' })).toBeVisible();
  await press(page, 'Watch Deccan Juniors');
  await expect(page.getByText('Entries close in 8 days, on Tue 14 Jan')).toBeVisible();

  const reminders = async () =>
    (await player.call(alertsApi.list)).items.filter(({ kind }) => kind === 'entry_deadline');
  for (const [day, count] of Object.entries({ '01-07': 1, '01-11': 2, '01-15': 2 })) {
    await server.setClock(`2031-${day}${NOON}`);
    expect(await reminders()).toHaveLength(count);
  }
  await page.goto('/app/alerts');
  await expect(page.getByRole('button', { name: /Entry deadline.*Deccan Juniors/ })).toHaveCount(2);
});

test('staff add, move and cancel a tournament, and its watcher sees each change', async ({
  server,
  openAs,
}) => {
  await publish(server, []);
  const page = await openAs(await server.staff(), '/staff/tournaments/new');
  await page.getByRole('textbox', { name: 'Name' }).fill('Capital Cup');
  await page.getByLabel('First day').fill('2031-02-06');
  await page.getByLabel('Last day').fill('2031-02-05');
  await page.getByLabel('Entry deadline').fill('2031-01-20');
  await press(page, 'Add tournament');
  await expect(page.getByText('The tournament ends before it starts')).toBeVisible();
  await page.getByLabel('Last day').fill('2031-02-09');
  await press(page, 'Add tournament');
  await expect(page.getByRole('heading', { name: 'Capital Cup' })).toBeVisible();

  const watcher = await openAs(await server.newPlayer('Watcher'), '/watch-list');
  await expect(watcher.getByText('Watch list empty — browse tournaments')).toBeVisible();
  await press(watcher, 'Browse tournaments');
  await cards(watcher).getByText('Capital Cup').click();
  await press(watcher, 'Watch');
  await expect(watcher.getByText('Added to your watch list')).toBeVisible();

  await press(page, 'Edit or cancel');
  await page.getByLabel('Entry deadline').fill('2031-01-22');
  await press(page, 'Save changes');
  const moved = 'Entry deadline moved from 20 Jan 2031 to 22 Jan 2031';
  await expect(watcher.getByText(moved, { exact: true })).toBeVisible();

  await press(page, 'Edit or cancel');
  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await press(page, 'Save changes');
  await press(page, 'Cancel it');
  await expect(watcher.getByText('This tournament is cancelled')).toBeVisible();
  await press(watcher, 'Back');
  await expect(cards(watcher)).toContainText('Cancelled');
});
