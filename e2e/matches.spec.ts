import type { Page } from '@playwright/test';
import { matchesApi } from '@squash/core/matches/api';
import { logOf, type Tap } from '@squash/core/scoring/sampleLogs';
import {
  between,
  entryAgainst,
  markMatch,
  ratingsOf,
  STRAIGHT_WIN,
  tapsFor,
  twoPlayers,
} from '@squash/server/matches/testMatches';
import { expect, test } from './support/fixtures';
import { shown } from './support/shown';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function typeGame(page: Page, game: number, points: Record<string, number>) {
  for (const [name, value] of Object.entries(points))
    await page.getByLabel(`Game ${game}, ${name}`).fill(`${value}`);
}

test.describe('with a clock of its own', () => {
  test.use({ serverSettings: {} });

  test('acceptance 7: an unconfirmed manual match stays pending and moves no rating', async ({
    server,
    openAs,
  }) => {
    const [a, b] = await twoPlayers(server);
    const page = await openAs(a, '/matches');
    await expect(page.getByText('No matches recorded')).toBeVisible();
    await press(page, 'Record match');
    await press(page, 'Opponent: Choose a player');
    await page.getByLabel('Search players').fill('meera');
    await page.getByRole('radio', { name: /Meera Nair/ }).click();
    await typeGame(page, 1, { You: 11, Meera: 0 });
    await typeGame(page, 2, { You: 11, Meera: 10 });
    await typeGame(page, 3, { You: 11, Meera: 7 });
    await press(page, 'Send for confirmation');
    await expect(page.getByText(/Game 2: 11–10 is not a final score/)).toBeVisible();
    await typeGame(page, 2, { You: 17, Meera: 15 });
    await press(page, 'Send for confirmation');
    await expect(page.getByText(/It counts if Meera Nair confirms it/)).toBeVisible();

    await server.setClock(new Date(Date.now() + 8 * 86_400_000));
    await press(page, 'Back');
    await expect(shown(page, 'Pending', { exact: true })).toBeVisible();
    await press(page, /Asha Rao beat Meera Nair 3–0/);
    await expect(page.getByText(/not confirmed within 7 days/)).toBeVisible();
    await page.goto('/app/rankings');
    await expect(page.getByRole('heading', { name: '1,500' })).toBeVisible();
    expect(await ratingsOf(a, b)).toEqual([1500, 1500]);
  });
});

test('a result confirmed from Home reaches head-to-head and the city table', async ({
  server,
  openAs,
}) => {
  const [a, b] = await twoPlayers(server, 'Nashik');
  await a.call(matchesApi.record, { body: entryAgainst(b) });
  const page = await openAs(b);
  await press(page, /Asha Rao beat Meera Nair 3–0/);
  await press(page, 'Confirm');
  await expect(page.getByText('Meera Nair −19.2')).toBeVisible();
  await press(page, 'Head-to-head');
  await expect(shown(page, '0–3', { exact: true })).toBeVisible();

  await page.goto('/app/rankings');
  await expect(page.getByText('No. 2 in Nashik')).toBeVisible();
  await expect(page.getByRole('img', { name: /from 1,500 .* to 1,481/ })).toBeVisible();
  await expect(page.getByText('1,519')).toBeVisible();
});

test('a player disputes a marked match, and staff correct it', async ({ server, openAs }) => {
  const [a, b] = [await server.newPlayer('Tanvi Joshi'), await server.newPlayer('Uma Iyer')];
  const { id } = await a.call(
    matchesApi.finalise,
    await markMatch(a, between(a, b), tapsFor(STRAIGHT_WIN)),
  );
  const player = await openAs(b, `/matches/${id}`);
  await press(player, 'Dispute');
  await player.getByLabel('What is wrong?').fill('I won the third game');
  await press(player, 'Send dispute');
  await expect(shown(player, 'Disputed', { exact: true })).toBeVisible();
  expect(await ratingsOf(a, b)).toEqual([1500, 1500]);

  const staff = await openAs(await server.staff(), '/disputes');
  await press(staff, /Tanvi Joshi beat Uma Iyer/);
  await expect(staff.getByText('I won the third game')).toBeVisible();
  await press(staff, 'Settle dispute');
  await staff.getByRole('radio', { name: 'Correct it' }).click();
  await typeGame(staff, 3, { Tanvi: 7, Uma: 11 });
  await typeGame(staff, 4, { Tanvi: 11, Uma: 2 });
  await press(staff, 'Save decision');
  await expect(
    player.getByRole('heading', { name: 'Tanvi Joshi beat Uma Iyer 3–1' }),
  ).toBeVisible();
  expect(await ratingsOf(a, b)).toEqual([1517.6, 1482.4]);
});

test('an onlooker watches points, a change of box and the result as they happen', async ({
  server,
  openAs,
}) => {
  const [marker, onlooker] = await twoPlayers(server);
  const taps: Tap[] = [];
  const match = await markMatch(
    marker,
    { playerA: { name: 'Rao' }, playerB: { name: 'Nair' } },
    taps,
  );
  const tap = (...more: Tap[]) => {
    taps.push(...more);
    return marker.call(matchesApi.addEvents, { ...match, body: { events: logOf(taps) } });
  };
  const page = await openAs(onlooker, `/matches/${match.params.id}`);
  await expect(page.getByTestId('live-A')).toContainText('Serving right');

  await tap('pointB');
  await expect(page.getByTestId('live-B')).toContainText('1Serving right');
  await tap({ side: 'L' });
  await expect(page.getByTestId('live-B')).toContainText('1Serving left');
  await tap('retireB');
  await marker.call(matchesApi.finalise, match);
  await expect(shown(page, '0–1 retired', { exact: true })).toBeVisible();
  await expect(shown(page, 'Confirmed', { exact: true })).toBeVisible();
});

test('an onlooker without a socket gets the score by polling', async ({ server, openAs }) => {
  const [marker, onlooker] = await twoPlayers(server);
  const match = await markMatch(
    marker,
    { playerA: { name: 'Rao' }, playerB: { name: 'Nair' } },
    [],
  );
  const page = await openAs(onlooker);
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.clock.install();
  await page.goto(`/app/matches/${match.params.id}`);
  await expect(page.getByTestId('live-A')).toContainText('0Serving right');

  await marker.call(matchesApi.addEvents, { ...match, body: { events: logOf(['pointA']) } });
  await page.clock.fastForward(31_000);
  await expect(page.getByTestId('live-A')).toContainText('1Serving left');
});
