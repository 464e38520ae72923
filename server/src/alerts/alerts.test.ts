import { expect, it } from 'vitest';
import { alertsApi, alertsChanged } from '@squash/core/alerts/api';
import { nextEvent, sharedTestServer } from '../testing/testServer';
import { raiseAlerts } from './alerts';

const server = sharedTestServer();

it('raises one alert per key, tells the socket, and counts what is unread', async () => {
  const player = await server.newPlayer('Alerted');
  const heard = nextEvent(await server.connect(player), alertsChanged);
  const alert = (key) => ({ userId: player.id, kind: 'result', text: key, key });
  await raiseAlerts(server.context, [alert('first'), alert('first'), alert('second')]);
  await heard;

  const { items, unread } = await player.call(alertsApi.list);
  expect([items.map(({ text }) => text), unread]).toEqual([['second', 'first'], 2]);
  await player.call(alertsApi.markRead, { body: { ids: [items[0].id] } });
  expect((await player.call(alertsApi.list)).unread).toBe(1);
});

it('raises nothing from a transaction that fails', async () => {
  const player = await server.newPlayer('Spared');
  const failing = server.context.transaction(async (context) => {
    await raiseAlerts(context, [{ userId: player.id, kind: 'result', text: 'Never' }]);
    throw new Error('Changed my mind');
  });
  await expect(failing).rejects.toThrow('Changed my mind');
  expect((await player.call(alertsApi.list)).items).toEqual([]);
});
