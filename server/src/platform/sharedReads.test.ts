import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { drawsApi } from '@squash/core/draws/api';
import { sampleFile, testEvent } from '../draws/testDraws';
import { sharedTestServer } from '../testing/testServer';
import { sharedLookup, sharedRead } from './sharedReads';

const server = sharedTestServer();
const share = <Result>(key: string, read: () => Promise<Result>) =>
  sharedRead(server.context, { key, readerId: randomUUID() }, read);

describe('shared reads', () => {
  it('reads once for a crowd, and apart for another key', async () => {
    let reads = 0;
    const ask = (key: string) => share(key, async () => (reads += 1));
    expect(await Promise.all(['a', 'a', 'b', 'a'].map(ask))).toEqual([1, 1, 2, 1]);
  });

  it('never hands a latecomer a read that began before they asked', async () => {
    let stored = 'old';
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    const ask = () =>
      share('late', async () => {
        const seen = stored;
        await held;
        return seen;
      });
    const early = ask();
    await nextTurn();
    stored = 'new';
    const late = ask();
    release();
    expect(await Promise.all([early, late])).toEqual(['old', 'new']);
  });

  it('looks up keys that arrive together in one query, and later ones afresh', async () => {
    const queries: string[][] = [];
    const lookUp = sharedLookup(async (keys) => {
      queries.push(keys);
      return new Map(keys.filter((key) => key !== 'absent').map((key) => [key, key.length]));
    });
    expect(await Promise.all(['a', 'bb', 'a', 'absent'].map(lookUp))).toEqual([1, 2, 1, undefined]);
    await lookUp('a');
    expect(queries).toEqual([['a', 'bb', 'absent'], ['a']]);
  });

  it('keeps no failure', async () => {
    const failing = share('fails', () => Promise.reject(new Error('down')));
    await expect(failing).rejects.toThrow('down');
    expect(await share('fails', async () => 'up')).toBe('up');
  });

  it('gives each of a crowd the declared fields in their own encoding, and a stranger nothing', async () => {
    const event = await testEvent(server);
    await event.load('draws', sampleFile('draws'));
    const url = `/tournaments/${event.id}/draws/GU15`;
    const authorization = `Bearer ${event.staff.token}`;
    const [plain, zipped, stranger] = await Promise.all([
      server.http.inject({ url, headers: { authorization } }),
      server.http.inject({ url, headers: { authorization, 'accept-encoding': 'gzip, br' } }),
      server.http.inject({ url }),
    ]);
    expect(plain.json().items).toHaveLength(7);
    expect(plain.json()).toEqual(drawsApi.draw.reply.parse(plain.json()));
    expect(zipped.headers['content-encoding']).toBe('gzip');
    expect(gunzipSync(zipped.rawPayload).toString()).toBe(plain.body);
    expect(stranger.statusCode).toBe(401);
  });
});
