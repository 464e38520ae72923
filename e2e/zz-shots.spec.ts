import { requestsApi } from '@squash/core/players/requests';
import { sampleId } from '@squash/server/platform/demo';
import { test } from './support/fixtures';
test('shots', async ({ server, openAs }) => {
  test.setTimeout(180000);
  const asha = await server.signIn('asha@sample.example');
  const chat = (await asha.call(requestsApi.list, { query: { box: 'accepted' } })).items[0].id;
  const m = sampleId('Meera Nair');
  const page = await openAs(asha);
  const paths = [
    '/',
    '/play',
    '/play?view=games',
    '/open-games/new',
    '/requests',
    '/requests?box=accepted',
    `/requests/${chat}`,
    `/players/${m}`,
    `/players/${m}/ask`,
    `/players/${m}/report`,
    '/blocked',
  ];
  let i = 10;
  const shot = async (p, path) => {
    await p.goto('/app' + path);
    await p.waitForTimeout(1500);
    await p.screenshot({ path: `/tmp/players-shots/${i++}.png` });
  };
  for (const p of paths) await shot(page, p);
  await shot(await openAs(await server.staff()), '/staff/reports');
  await page.setViewportSize({ width: 320, height: 640 });
  for (const p of ['/play', `/requests/${chat}`, `/players/${sampleId('Rohan Kale')}`])
    await shot(page, p);
});
