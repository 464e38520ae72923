import { areas } from './support/appAreas';
import { expect, test } from './support/fixtures';
import { accessFaults, overflowFaults } from './support/scan';
import { addressOf, findDemoIds, VISITS, type Visitor } from './support/visits';
import { WatchedPage } from './support/watchedPage';

// Each phone would otherwise fetch the whole app in the background.
test.use({ serviceWorkers: 'block' });
test.describe.configure({ mode: 'parallel', timeout: 360_000 });

const VISITORS: Visitor[] = ['guest', 'asha', 'kabir', 'staff'];
const PHONES = [
  [390, 844],
  [320, 568],
] as const;

const visitsBy = (visitor: Visitor) =>
  Object.entries(VISITS).flatMap(([screen, visits]) =>
    visits.filter(({ as }) => as === visitor).map((visit) => ({ screen, ...visit })),
  );

test('every registered tab and screen has a visit', () => {
  const registered = areas.flatMap(({ tabs, screens }) => Object.keys({ ...tabs, ...screens }));
  const visited = VISITORS.flatMap(visitsBy).map(({ screen }) => screen);
  expect(new Set(visited)).toEqual(new Set(registered));
});

for (const visitor of VISITORS) {
  const signIn = (server) =>
    visitor === 'guest' ? null : server.signIn(`${visitor}@sample.example`);

  test(`the screens of ${visitor} fit both phones with long names, and pass axe`, async ({
    server,
    openAs,
  }) => {
    const ids = await findDemoIds(server);
    const phone = await WatchedPage.of(await openAs(await signIn(server), null));
    await phone.lengthenNames();
    for (const visit of visitsBy(visitor)) {
      await phone.open(addressOf(visit, ids));
      await visit.taps?.(phone.page);
      await phone.settle();
      expect.soft(await phone.trouble.allTextContents(), visit.path).toEqual([]);
      for (const [width, height] of PHONES) {
        await phone.resize(width, height);
        const faults = [...(await overflowFaults(phone.page)), ...(await accessFaults(phone.page))];
        expect.soft(faults, `${visit.screen} (${visit.path}) at ${width} px`).toEqual([]);
      }
    }
  });

  test(`the screens of ${visitor} say so when the server fails`, async ({ server, openAs }) => {
    const ids = await findDemoIds(server);
    const user = await signIn(server);
    // Each call is tried twice, a second apart, so a few phones share the waiting.
    const waiting = visitsBy(visitor).filter(({ taps }) => !taps);
    const walk = async () => {
      const phone = await WatchedPage.of(await openAs(user, null));
      await phone.failEveryCall();
      for (let visit = waiting.pop(); visit; visit = waiting.pop()) {
        await phone.open(addressOf(visit, ids));
        const retry = phone.page.getByRole('button', { name: /Try again/ }).first();
        if (visit.standalone) await expect.soft(phone.trouble, visit.path).toHaveCount(0);
        else await expect.soft(retry, visit.path).toBeVisible();
      }
    };
    await Promise.all([walk(), walk(), walk()]);
  });
}
