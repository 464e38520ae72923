import { expect, it, vi } from 'vitest';
import { sharedTestServer } from '../testing/testServer';

const server = sharedTestServer({ settings: { LOG_LEVEL: 'silent' } });

it('tells of a change only if it commits', async () => {
  const { signals, transaction } = server.context;
  const listener = vi.fn();
  signals.subscribe('courts', listener);
  const undone = transaction(async (context) => {
    await signals.announce(context, 'courts', 'undone');
    throw new Error('Changed my mind');
  });
  await expect(undone).rejects.toThrow('Changed my mind');
  await transaction((context) => signals.announce(context, 'courts', 'kept'));
  expect(listener.mock.calls).toEqual([['kept']]);
});

it('tells a listener again if it could not catch up', async () => {
  const listener = vi.fn().mockRejectedValueOnce(new Error('The database is away'));
  server.context.signals.subscribe('nets', listener);
  await server.context.signals.announce(server.context, 'nets');
  await expect.poll(() => listener.mock.calls.length, { timeout: 30_000 }).toBe(2);
});
