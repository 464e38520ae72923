import { matchesApi } from '@squash/core/matches/api';
import { pointsTo } from '@squash/core/scoring/sampleLogs';
import { ConsolePage } from './support/consolePage';
import { expect, test } from './support/fixtures';
import { accessFaults } from './support/scan';
import { shown } from './support/shown';

test.describe('signed out', () => {
  let marker: ConsolePage;

  test.beforeEach(async ({ openAs }) => {
    marker = await new ConsolePage(await openAs(null, '/score')).start();
  });

  test('acceptance 4: at 10–9 A wins the rally, the game ends 11–9 and B serves next', async () => {
    await marker.play(pointsTo(10, 9));
    await marker.expectServe('A', 'Right');
    await expect(marker.call).toContainText('Hand out, 10–9, game ball');
    await marker.point('A').click();
    await expect(marker.games).toHaveText('11–9');
    await marker.expectScore(0, 0);
    await marker.expectServe('B', 'Right');
  });

  test('acceptance 5: a let at 3–3 keeps score and server, and is logged', async () => {
    await marker.play(pointsTo(3, 3));
    await marker.expectServe('B', 'Right');
    await marker.button('Let').click();
    await expect(marker.call).toContainText('Yes let, 3-all');
    await marker.expectScore(3, 3);
    await marker.expectServe('B', 'Right');
    await expect(marker.page.getByRole('img', { name: /^Score sheet.*Let$/ })).toBeVisible();
    expect((await marker.storedEvents()).at(-1)).toMatchObject({
      seq: 7,
      outcome: 'let',
      synced: false,
    });
  });

  test('two quick taps at 10–5 end the game 11–5 and no more', async () => {
    await marker.play(pointsTo(10, 5));
    await marker.point('A').dblclick();
    await expect(marker.games).toHaveText('11–5');
    await marker.expectScore(0, 0);
    expect(await marker.storedEvents()).toHaveLength(16);
  });

  test('a tap or a long press is one point, and a swipe is none', async () => {
    const { page } = marker;
    const box = (await marker.point('A').boundingBox())!;
    const at = { x: box.x + box.width / 2, y: box.y + 150 };
    const devtools = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints });

    await marker.point('A').tap();
    await marker.expectScore(1, 0);

    await touch('touchStart', at);
    await page.waitForTimeout(1200);
    await touch('touchEnd');
    await marker.expectScore(2, 0);

    await touch('touchStart', at);
    for (const down of [20, 60, 100]) await touch('touchMove', { ...at, y: at.y + down });
    await touch('touchEnd');
    await marker.button('Let').tap();
    await expect(marker.call).toContainText('Yes let, 2–love');
    expect(await marker.storedEvents()).toHaveLength(3);

    await test.step('a palm that brushes the screen meanwhile takes nothing away', async () => {
      const call = (await marker.call.boundingBox())!;
      const [finger, palm] = [
        { ...at, id: 0 },
        { x: call.x + 5, y: call.y + 5, id: 1 },
      ];
      await touch('touchStart', finger);
      await touch('touchStart', finger, palm);
      await touch('touchEnd');
      await marker.expectScore(3, 0);
    });
  });

  test('undo at 11–10 restores score, server and box together', async () => {
    await marker.play(pointsTo(10, 10));
    await expect(marker.call).toContainText('10-all, a player must win by two');
    await marker.page.getByRole('radio', { name: 'Left box' }).click();
    await marker.point('A').click();
    await marker.expectServe('A', 'Right');
    await marker.button('Undo').click();
    await marker.expectScore(10, 10);
    await marker.expectServe('B', 'Left');
  });

  test('a near miss on the box chooser awards nothing', async () => {
    const box = (await marker.page.getByRole('radio', { name: 'Left box' }).boundingBox())!;
    const [middleX, middleY] = [box.x + box.width / 2, box.y + box.height / 2];
    await marker.page.mouse.click(middleX, box.y - 6);
    await marker.page.mouse.click(middleX, box.y + box.height + 6);
    await marker.page.mouse.click(box.x - 6, middleY);
    expect(await marker.storedEvents()).toEqual([]);
  });

  test('keys mark a match, except while the menu is open', async () => {
    for (const key of ['a', 'ArrowRight', 'l', '1', '2', 'y', 'b', 'u'])
      await marker.page.keyboard.press(key);
    await marker.button('Match menu').click();
    await marker.page.keyboard.press('a');
    const outcomes = (await marker.storedEvents()).map(({ outcome }) => outcome);
    expect(outcomes.join(' ')).toBe('pointA pointB serve strokeA noLetA let pointB undo');
  });

  test('the warm-up keeps time while the app is closed, and blocks no tap', async () => {
    await marker.button('Start warm-up').click();
    await marker.page.clock.setFixedTime(Date.now() + 150_000);
    await marker.page.reload();
    await expect(marker.page.getByRole('timer')).toContainText('Half-time');
    await marker.point('B').click();
    await marker.expectScore(0, 1);
    await expect(marker.page.getByRole('timer')).toBeHidden();
  });

  test('the console, its result check and the summary pass an accessibility scan', async () => {
    await marker.play(pointsTo(2, 1));
    expect(await accessFaults(marker.page)).toEqual([]);
    await marker.chooseFromMenu('Retirement', 'Who retires? Player B');
    await marker.button('Finalise').click();
    expect(await accessFaults(marker.page)).toEqual([]);
    await marker.button('Confirm result').click();
    expect(await accessFaults(marker.page)).toEqual([]);
  });

  for (const [width, height] of [
    [320, 568],
    [568, 320],
    [844, 390],
  ]) {
    test(`every control is in view and thumb-sized at ${width}×${height}`, async () => {
      await marker.page.setViewportSize({ width, height });
      await marker.playGame(pointsTo(11, 0));
      const names = /^(Point|Stroke|No Let|Let$|Undo|Give serve)/;
      const controls = marker.button(names).or(marker.page.getByRole('radio', { name: /box$/ }));
      await expect(controls).toHaveCount(11);
      for (const control of await controls.all()) {
        await expect(control).toBeInViewport({ ratio: 0.99 });
        const box = (await control.boundingBox())!;
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
      }
    });
  }
});

test('after match point no point counts, and undoing and winning again gives one result', async ({
  server,
  openAs,
}) => {
  const [rao, nair] = [await server.newPlayer('Ira Undoer'), await server.newPlayer('Mira Redoer')];
  const marker = new ConsolePage(await openAs(rao, '/score'));
  await marker.choosePlayer('A', rao.name);
  await marker.choosePlayer('B', nair.name);
  await marker.page.getByRole('radio', { name: 'Best of 3' }).click();
  await marker.start();
  await marker.playGame(pointsTo(11, 0));
  await marker.playGame(pointsTo(11, 1));
  await expect(marker.point('B')).toBeDisabled();
  await marker.page.keyboard.press('b');
  await marker.button('Undo').click();
  await expect(marker.call).toContainText('10–1, match ball');
  await marker.point('A').click();
  await marker.finalise();
  await expect(marker.page.getByText('+17.6')).toBeVisible();
  expect((await nair.call(matchesApi.history, { query: {} })).items).toMatchObject([
    {
      status: 'confirmed',
      winner: 'A',
      games: [
        { a: 11, b: 0 },
        { a: 11, b: 1 },
      ],
    },
  ]);
});

test('a leader who retires loses, with the same scores in every view', async ({
  server,
  openAs,
}) => {
  const [rao, nair] = [
    await server.newPlayer('Tara Retiring'),
    await server.newPlayer('Zoya Staying'),
  ];
  const marker = await new ConsolePage(await openAs(rao, '/score')).start();
  const { page } = marker;
  await marker.playGame(pointsTo(11, 7));
  await marker.play(pointsTo(5, 3));
  await marker.chooseFromMenu('Correct the players');
  await marker.choosePlayer('A', rao.name);
  await marker.choosePlayer('B', nair.name);
  await marker.button('Done').click();
  await marker.chooseFromMenu('Retirement', `Who retires? ${rao.name}`);
  await marker.finalise();
  await expect(shown(page, 'Confirmed', { exact: true })).toBeVisible();

  const id = marker.matchId;
  for (const path of [`/score/${id}`, '/score', `/matches/${id}`, '/matches']) {
    await page.goto(`/app${path}`);
    await expect(shown(page, '11–7, 5–3 retired')).toBeVisible();
  }
  expect(await nair.call(matchesApi.read, { params: { id } })).toMatchObject({
    winner: 'B',
    ratingChange: null,
  });
});

test('an onlooker sees each point and change of box from the console', async ({
  server,
  openAs,
}) => {
  const marker = await new ConsolePage(
    await openAs(await server.newPlayer('Uma Marker'), '/score'),
  ).start();
  await marker.point('B').click();
  await expect(marker.banner).toContainText('Live');
  const onlooker = await openAs(
    await server.newPlayer('Veer Onlooker'),
    `/matches/${marker.matchId}`,
  );
  await expect(onlooker.getByTestId('live-B')).toContainText('1Serving right');
  await marker.page.getByRole('radio', { name: 'Left box' }).click();
  await expect(onlooker.getByTestId('live-B')).toContainText('1Serving left');
});
