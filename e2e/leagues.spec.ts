import type { Locator, Page } from '@playwright/test';
import { tiesApi } from '@squash/core/leagues/api';
import { AWAY_WIN, HOME_WIN, TestLeague } from '@squash/server/leagues/testLeagues';
import { gamesFrom, ratingsOf } from '@squash/server/matches/testMatches';
import { ConsolePage } from './support/consolePage';
import { expect, test } from './support/fixtures';
import { shown } from './support/shown';

const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
const textbox = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const rubber = (page: Page, order: number) => page.getByRole('group', { name: `Rubber ${order}` });

async function typeScores(page: Page, score: string) {
  for (const [index, { a, b }] of gamesFrom(score).entries()) {
    const boxes = page.getByRole('textbox', { name: `Game ${index + 1},` });
    await boxes.first().fill(`${a}`);
    await boxes.last().fill(`${b}`);
  }
}

async function onlyTie(server, rosterSize = 2) {
  const league = await TestLeague.create(server, {
    groups: [['Kites', 'Owls']],
    rubbersPerTie: 2,
    rosterSize,
  });
  const tie = await league.tieBetween('Kites', 'Owls');
  return { league, tie, home: league.team(tie.home.name) };
}

test('acceptance 9: only the captain can save a line-up', async ({ server, openAs }) => {
  const { tie, home } = await onlyTie(server, 3);
  const saved = async () =>
    (await home.captain.call(tiesApi.read, { params: { id: tie.id } })).home.lineUp;

  const teamMate = await openAs(home.players[1], `/ties/${tie.id}`);
  await expect(shown(teamMate, 'Kites 1, as captain, sets the line-up for Kites.')).toBeVisible();
  await expect(button(teamMate, 'Set line-up')).toHaveCount(0);
  await teamMate.goto(`/app/ties/${tie.id}/line-ups/home`);
  await button(teamMate, 'Save line-up').click();
  await expect(teamMate.getByRole('alert')).toHaveText(
    'Only the captain of Kites can set its line-up',
  );
  expect(await saved()).toBeNull();

  const captain = await openAs(home.captain, `/ties/${tie.id}`);
  await button(captain, 'Schedule tie').click();
  await captain.getByLabel('Date and time').fill(`${new Date().getFullYear() + 1}-03-09T19:30`);
  await button(captain, 'Save schedule').click();
  await button(captain, 'Set line-up').click();
  await captain.getByRole('checkbox', { name: 'Kites 3' }).click();
  await button(captain, 'Save line-up').click();
  await expect(shown(captain, 'Choose up to 2, one for each rubber')).toBeVisible();
  await captain.getByRole('checkbox', { name: 'Kites 2' }).click();
  await button(captain, 'Save line-up').click();
  await expect(rubber(captain, 2)).toContainText('Kites 3');
  expect(await saved()).toEqual([home.players[0].id, home.players[2].id]);

  const chosen = await openAs(home.players[2]);
  await expect(button(chosen, /Kites v Owls.*9 Mar, 19:30.*You play rubber 2/)).toBeVisible();
});

test('acceptance 10: standings follow points, then rubbers difference, and the top 2 reach the Cup', async ({
  server,
  openAs,
}) => {
  const league = await TestLeague.create(server, {
    groups: [['Kites', 'Owls', 'Swifts', 'Terns']],
    rubbersPerTie: 4,
  });
  const rubbersWon = [
    ['Swifts', 'Owls', 4],
    ['Swifts', 'Terns', 2],
    ['Swifts', 'Kites', 2],
    ['Owls', 'Terns', 3],
    ['Owls', 'Kites', 3],
    ['Terns', 'Kites', 4],
  ] as const;
  for (const [team, opponent, won] of rubbersWon) {
    const tie = await league.tieBetween(team, opponent);
    await league.play(
      tie,
      [0, 1, 2, 3].map((index) => (index < won === (tie.home.name === team) ? HOME_WIN : AWAY_WIN)),
    );
  }

  const page = await openAs(league.team('Kites').players[1], '/leagues');
  await button(page, /Winter League/).click();
  const rows = button(page, /played \d rubbers difference/);
  await expect(rows).toHaveCount(4);
  for (const [place, spoken] of [
    '1 Swifts Cup played 3 rubbers difference +4 games difference +12 points 10',
    '2 Owls Cup played 3 rubbers difference 0 games difference 0 points 10',
    '3 Terns Plate played 3 rubbers difference +2 games difference +6 points 9',
    '4 Kites Plate · Your team played 3 rubbers difference −6 games difference −18 points 3',
  ].entries()) {
    await expect(rows.nth(place)).toHaveAccessibleName(spoken);
  }
  await expect(page.getByRole('progressbar', { name: 'Season progress' })).toHaveAttribute(
    'aria-valuenow',
    '6',
  );
  await page.getByRole('tab', { name: 'Cup' }).click();
  await expect(button(page, /^Swifts v Owls/)).toBeVisible();
  await page.getByRole('tab', { name: 'Plate' }).click();
  await expect(button(page, /^Terns v Kites/)).toBeVisible();
});

test('an organiser creates a league of three teams and generates its fixtures', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.newPlayer('New Organiser'), '/leagues');
  await expect(shown(page, 'No leagues yet')).toBeVisible();
  await button(page, 'New league').click();
  await textbox(page, 'League name').fill('Monsoon League');
  await textbox(page, 'Season').fill('2027');
  await textbox(page, 'Rubbers per tie').fill('2');
  await page.getByRole('radio', { name: 'Best of 3' }).click();
  await button(page, 'Create league').click();
  await expect(button(page, 'Generate fixtures')).toBeDisabled();

  const teams = {
    Herons: ['Dev Apte', 'Ira Bhide'],
    Kites: ['Omkar Sane', 'Gauri Lele'],
    Owls: ['Sana Wagh', 'Harsh Oak'],
  };
  for (const [name, players] of Object.entries(teams)) {
    await button(page, 'Add team').click();
    await textbox(page, 'Team name').fill(name);
    await button(page, 'Add players').click();
    for (const player of players) {
      await page.getByLabel('Search players').fill(player);
      await page.getByRole('checkbox', { name: player }).click();
    }
    await button(page, 'Done').click();
    await button(page, `Move ${players[1]} up`).click();
    await button(page, 'Save team').click();
    await expect(
      button(page, new RegExp(`${name}.*2 players · Captain ${players[0]}`)),
    ).toBeVisible();
  }

  await button(page, 'Generate fixtures').click();
  await button(page, 'Generate').click();
  await expect(shown(page, '0 of 4 ties played')).toBeVisible();
  await page.getByRole('tab', { name: 'Ties' }).click();
  await expect(button(page, /^Group A, round/)).toHaveCount(3);
  await page.getByRole('tab', { name: 'Teams' }).click();
  await button(page, /Herons/).click();
  await expect(button(page, /Ira Bhide.*Number 1/)).toBeVisible();
});

test('a captain enters results, one of them with no signal, and finalises the tie', async ({
  server,
  openAs,
}) => {
  const { league, tie, home } = await onlyTie(server);
  await league.start(tie);
  const page = await openAs(home.captain, `/ties/${tie.id}`);
  await button(page, 'Enter results').click();
  await typeScores(page, '11-5 11-10 11-7');
  await button(page, 'Save rubber').click();
  await expect(shown(page, /Game 2: 11–10 is not a final score/)).toBeVisible();
  await typeScores(page, HOME_WIN);
  await button(page, 'Save rubber').click();
  await expect(button(rubber(page, 1), 'Correct')).toBeVisible();

  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await button(page, 'Enter results').click();
  await page.getByRole('radio', { name: 'Walkover' }).click();
  await page.getByRole('radio', { name: 'Kites 2' }).click();
  await button(page, 'Save rubber').click();
  await expect(rubber(page, 2)).toContainText('Saved on this phone');
  await page.reload();
  await expect(rubber(page, 1)).toContainText('11–5, 11–6, 11–7');
  await expect(rubber(page, 2)).toContainText('Saved on this phone');
  await expect(button(page, 'Finalise tie')).toHaveCount(0);

  await page.context().setOffline(false);
  await button(page, 'Finalise tie').click();
  await button(page, 'Finalise').click();
  await expect(page.getByText('Finalised', { exact: true })).toBeVisible();
  expect(await ratingsOf(...home.players)).toEqual([1519.2, 1500]);
});

test('a referee whom the captain names marks a rubber on the console', async ({
  server,
  openAs,
}) => {
  const { league, tie, home } = await onlyTie(server);
  await league.start(tie);
  const referee = await server.newPlayer('Quentin Marker');
  const captain = await openAs(home.captain, `/ties/${tie.id}`);
  await button(captain, 'Name a referee').click();
  await captain.getByLabel('Search players').fill('Quentin');
  await captain.getByRole('radio', { name: referee.name }).first().click();
  await expect(button(captain, `Remove ${referee.name} as referee`)).toBeVisible();

  const page = await openAs(referee);
  await button(page, /You referee this tie/).click();
  await button(rubber(page, 1), 'Mark live').click();
  await new ConsolePage(page).play(['pointA', 'pointA']);
  await expect(rubber(captain, 1)).toContainText(/Live.*2–0/);
  await new ConsolePage(page).play(['pointB']);
  await expect(rubber(captain, 1)).toContainText(/Live.*2–1/);
});

test('the organiser corrects who played a level final, and awards it', async ({
  server,
  openAs,
}) => {
  const { league } = await onlyTie(server, 3);
  await league.playOpenTies();
  await league.play((await league.openTies())[0], [HOME_WIN, AWAY_WIN]);

  const page = await openAs(league.organiser);
  await button(page, /Decide who goes through/).click();
  await button(page, 'Correct who played for Owls').click();
  await page.getByRole('checkbox', { name: 'Owls 2' }).click();
  await page.getByRole('checkbox', { name: 'Owls 3' }).click();
  await button(page, 'Save correction').click();
  await expect(rubber(page, 2)).toContainText(/Owls 3.*5–11, 6–11, 7–11/);

  await button(page, 'Award to Owls').click();
  await button(page, 'Award').click();
  await expect(shown(page, 'The organiser awarded it to Owls')).toBeVisible();
  await button(page, 'Winter League').click();
  await expect(shown(page, 'Cup winners')).toBeVisible();
  await expect(shown(page, '2 of 2 ties played')).toBeVisible();
});
