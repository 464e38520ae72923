import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { mediaApi } from '@squash/core/media/api';
import { readConfig } from '../platform/config';
import { createServer } from '../server';
import { callerFor, overHttp } from '../testing/apiClient';
import { openMailbox } from '../testing/mailbox';
import { startServerProcess } from '../testing/serverProcess';
import { connectSocket } from '../testing/sockets';

const EMAIL = 'private.person@test.example';
const PHONE = '9876543210';
const [LAT, LNG] = ['18.52043', '73.85674'];
const FEED_SECRET = 'quiteSecretWordsOfThisFeed';

describe('a day in the life of a production process', () => {
  let mailbox, dataDir, server, code, token, lastReply, socketEnd;

  async function useIt() {
    const { origin } = server;
    await server.attempt(accountsApi.requestCode, { body: { email: `bounce.${EMAIL}` } });
    await server.call(accountsApi.requestCode, { body: { email: EMAIL } });
    code = mailbox.lastCodeFor(EMAIL);
    ({ token } = await server.call(accountsApi.verify, { body: { email: EMAIL, code } }));
    const player = callerFor(overHttp(origin), token);
    await player.call(accountsApi.editProfile, {
      body: { name: 'Private Person', city: 'Pune', phone: `+91${PHONE}` },
    });
    for (const path of [
      `/players/nearby?lat=${LAT}&lng=${LNG}`,
      `/squore/${FEED_SECRET}/matches`,
      `/nowhere/${EMAIL}?token=${token}`,
      `/players/%E0${PHONE}`,
    ]) {
      await fetch(origin + path, { headers: { authorization: `Bearer ${token}` } });
    }
    // With a file in the way of the media folder, the upload is a failure on the server's side.
    await writeFile(join(dataDir, 'media'), '');
    const create = { width: 8, height: 8, channels: 3, background: 'white' };
    const content = await sharp({ create }).png().toBuffer();
    await player.attempt(mediaApi.upload, { file: { name: `${EMAIL}.png`, content } });
  }

  async function stopItDuringARequest() {
    const { port } = new URL(server.origin);
    const socket = await connectSocket(server.origin, { token });
    const dropped = new Promise((resolve) => socket.once('disconnect', resolve));
    await once(connect(Number(port), '127.0.0.1'), 'connect');
    const slow = request(`${server.origin}/me`, {
      method: 'PATCH',
      agent: new Agent({ keepAlive: true }),
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(slow, 'continue');
    const stopped = server.stop('SIGTERM');
    socketEnd = await dropped;
    socket.close();
    const [response] = await once(slow.end('{"level":"pro"}'), 'response');
    lastReply = await json(response);
    await stopped;
  }

  beforeAll(async () => {
    mailbox = await openMailbox();
    dataDir = await mkdtemp(join(tmpdir(), 'squash-production-'));
    server = await startServerProcess({ ...mailbox.settings, DATA_DIR: dataDir, RATE_LIMIT: 'on' });
    await useIt();
    await stopItDuringARequest();
  });
  afterAll(async () => {
    await server.stop('SIGKILL');
    mailbox.close();
    await rm(dataDir, { recursive: true });
  });

  const logLines = () =>
    server
      .output()
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));

  it('logs requests by their route, and errors, as JSON', () => {
    const lines = [
      { method: 'GET', route: '/players/nearby', status: 200, ms: expect.any(Number) },
      { route: '/squore/:secret/matches' },
      { route: null, status: 404 },
      { msg: 'sign-in mail failed' },
      { msg: 'request failed', err: expect.objectContaining({ code: 'EEXIST' }) },
    ];
    for (const line of lines) expect(logLines()).toContainEqual(expect.objectContaining(line));
  });

  it('logs nothing private', () => {
    // Six digits of a time could be the code by chance.
    const logged = JSON.stringify(logLines().map((line) => ({ ...line, time: 0, pid: 0 })));
    for (const secret of [EMAIL, PHONE, LAT, LNG, FEED_SECRET, code, token, 'Private Person']) {
      expect(logged).not.toContain(secret);
    }
  });

  it('leaves a database that local mode refuses to serve', async () => {
    await expect(createServer(readConfig({ DATA_DIR: dataDir }))).rejects.toThrow(
      'Set NODE_ENV=production',
    );
  });

  it('finishes the request in flight on SIGTERM, and waits for no idle connection', () => {
    expect(lastReply).toMatchObject({ level: 'pro' });
    // After this reason, unlike "io server disconnect", a client reconnects by itself.
    expect(socketEnd).toBe('transport close');
    expect(logLines().at(-1).msg).toBe('stopped');
    expect(server.child.exitCode).toBe(0);
  });
});
