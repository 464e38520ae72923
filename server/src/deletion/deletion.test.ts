import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accountsApi, STAND_IN_CODE } from '@squash/core/accounts/api';
import { deletionApi } from '@squash/core/deletion/api';
import { readUser } from '../accounts/profiles';
import { openSession } from '../accounts/sessions';
import type { Area } from '../platform/area';
import { DAY_MS } from '../platform/clock';
import { nextEvent, sharedTestServer } from '../testing/testServer';
import { dueBefore, purgeDueAccounts } from './purge';
import { deletionRequests } from './tables';

const server = sharedTestServer({ settings: { LOG_LEVEL: 'silent' } });

const statusOf = async (userId: string) =>
  (
    await server.context.db
      .select()
      .from(deletionRequests)
      .where(eq(deletionRequests.userId, userId))
  )[0]?.status;

test('a request falls due after one day and before two, whenever it is made', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1.7e12, max: 2.5e12 }), (requestedAt) => {
      const dueAfter = (days: number) =>
        requestedAt < dueBefore(new Date(requestedAt + days * DAY_MS)).getTime();
      return !dueAfter(1) && dueAfter(2);
    }),
    { seed: 30 },
  );
});

test('a request ends every session and socket, and the account cannot be opened again', async () => {
  const leaver = await server.newPlayer('Leaver');
  await openSession(server.context, leaver.id, 'second-phone');
  const dropped = nextEvent(await server.connect({ token: 'second-phone' }), {
    name: 'disconnect',
  });
  expect((await server.attempt(deletionApi.request)).status).toBe(401);
  await leaver.call(deletionApi.request);

  await dropped;
  await expect(server.connect({ token: 'second-phone' })).rejects.toThrow('session has ended');
  expect((await leaver.attempt(accountsApi.me)).status).toBe(401);
  const again = await server.attempt(accountsApi.verify, {
    body: { email: leaver.email, code: STAND_IN_CODE },
  });
  expect(again.body.message).toContain('being deleted');
});

test('the purge leaves an empty row, and the address starts a new account', async () => {
  const leaver = await server.newPlayer('Leaver', { level: 'pro', categories: ['MEN'] });
  await leaver.call(deletionApi.request);
  await server.setClock(server.context.clock.daysFromNow(2));

  expect(await statusOf(leaver.id)).toBe('done');
  expect(await readUser(server.context, leaver.id)).toMatchObject({
    name: 'Former player',
    email: null,
    city: '',
    level: 'intermediate',
    categories: [],
    deletionRequestedAt: expect.any(Date),
  });
  const newcomer = await server.signIn(leaver.email);
  expect(newcomer.id).not.toBe(leaver.id);
  expect(newcomer.name).toBe('');
});

test('a failed purge holds up no other person or area, and is finished later', async () => {
  const [stuck, next] = [await server.newPlayer('Stuck'), await server.newPlayer('Next')];
  await stuck.call(deletionApi.request);
  await next.call(deletionApi.request);
  server.context.clock.set(server.context.clock.daysFromNow(2));
  const reached: string[] = [];
  const working: Area = { purgeUser: async (_, userId) => void reached.push(userId) };
  const failing: Area = {
    async purgeUser(_, userId) {
      if (userId === stuck.id) throw new Error('The disk is read-only');
    },
  };

  await expect(purgeDueAccounts(server.context, [working, failing])).rejects.toThrow('1 of 2');
  expect(reached).toEqual([stuck.id, next.id]);
  expect([await statusOf(stuck.id), await statusOf(next.id)]).toEqual(['open', 'done']);

  await purgeDueAccounts(server.context, [working]);
  expect(await statusOf(stuck.id)).toBe('done');
});
