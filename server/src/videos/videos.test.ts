import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { matchesApi } from '@squash/core/matches/api';
import { MAX_VIDEO_MEGABYTES, UPLOADS_OFF, videosApi } from '@squash/core/videos/api';
import { readConfig } from '../platform/config';
import { sharedTestServer } from '../testing/testServer';
import { relayFor } from './relays';
import { youtubeAccessOf } from './youtube/account';
import { readYoutubeSettings } from './youtube/settings';

const file = { name: 'club_final.mp4', content: 'frames' };
const query = { consent: true };
const MAIL = { SMTP_URL: 'smtp://127.0.0.1:1', MAIL_FROM: 'app@test.example' };

describe('the local version', () => {
  const server = sharedTestServer({ now: '2027-01-06T06:00:00Z' });

  it('gives a fake ID, labels it and keeps no file', async () => {
    const asha = await server.newPlayer('Asha');
    expect(await asha.call(videosApi.access)).toEqual({ mode: 'local', connected: false });
    const video = await asha.call(videosApi.upload, { file, fields: { consent: 'true' } });
    expect(video).toMatchObject({ title: 'club final', status: 'ready', local: true });
    expect(video.youtubeId).toMatch(/^local-/);
    expect((await asha.call(videosApi.list)).items).toEqual([video]);
    expect(await readdir(server.context.config.dataDir)).toEqual([]);
  });

  it.each([
    [{ file }, /consent=true/],
    [{ file, query: { consent: false } }, /Agree/],
    [{ file, fields: { consent: 'false' } }, /Agree/],
    [{ file, query: { consent: true, title: '<b>Final</b>' } }, /< or >/],
    [{ file: { ...file, content: '' }, query }, /empty/],
    [{ query }, /multipart/],
  ])('refuses %j', async (input, message) => {
    const asha = await server.newPlayer('Asha');
    const { status, body } = await asha.attempt(videosApi.upload, input);
    expect([status, body.message]).toEqual([400, expect.stringMatching(message)]);
    expect((await asha.call(videosApi.list)).items).toEqual([]);
  });

  it.each([
    ['final.MOV', 'text/plain', 200],
    ['final', 'video/quicktime', 200],
    ['draw.pdf', 'application/pdf', 400],
  ])('answers %s sent as %s with %i', async (name, type, status) => {
    const { token } = await server.newPlayer('Asha');
    const payload = new FormData();
    payload.append('file', new Blob(['frames'], { type }), name);
    const headers = { authorization: `Bearer ${token}` };
    const url = '/videos/youtube?consent=true';
    expect((await server.http.inject({ method: 'POST', url, headers, payload })).statusCode).toBe(
      status,
    );
  });

  it('ties a video only to a match of one’s own', async () => {
    const asha = await server.newPlayer('Asha');
    const meera = await server.newPlayer('Meera');
    const kabir = await server.newPlayer('Kabir');
    const games = [1, 2, 3].map(() => ({ a: 11, b: 5 }));
    const match = await asha.call(matchesApi.record, {
      body: { opponentId: meera.id, date: '2027-01-05', games },
    });
    const input = { file, query: { ...query, matchId: match.id } };
    expect((await meera.call(videosApi.upload, input)).matchId).toBe(match.id);
    expect((await kabir.attempt(videosApi.upload, input)).status).toBe(403);
  });

  it('shows a video to nobody but its owner, who can remove it', async () => {
    const [asha, meera] = [await server.newPlayer('Asha'), await server.newPlayer('Meera')];
    const params = { id: randomUUID() };
    const input = { file, query: { ...query, ...params } };
    await asha.call(videosApi.upload, input);
    expect((await meera.attempt(videosApi.read, { params })).status).toBe(404);
    expect((await meera.attempt(videosApi.upload, input)).status).toBe(404);
    await meera.call(videosApi.remove, { params });
    expect((await asha.attempt(videosApi.read, { params })).status).toBe(200);
    await asha.call(videosApi.remove, { params });
    expect((await asha.attempt(videosApi.read, { params })).status).toBe(404);
  });

  async function startSending(token: string, length: number) {
    const sending = request(`${await server.listen()}/videos/youtube?consent=true`, {
      method: 'POST',
      agent: false,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'multipart/form-data; boundary=b',
        'content-length': length,
      },
    }).on('error', () => undefined);
    onTestFinished(() => void sending.destroy());
    sending.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n');
    sending.write('Content-Type: video/mp4\r\n\r\nfirst frames');
    return sending;
  }

  it('refuses a file past the limit before it is sent', async () => {
    const { token } = await server.newPlayer('Asha');
    const sending = await startSending(token, (MAX_VIDEO_MEGABYTES + 1) * 2 ** 20);
    const [reply] = await once(sending, 'response');
    expect(reply.statusCode).toBe(413);
  });

  it('holds three unnamed files at once for a person, and drops those that are cut off', async () => {
    const asha = await server.newPlayer('Asha');
    const sending = await Promise.all([1, 2, 3, 4].map(() => startSending(asha.token, 1000)));
    const [refusal] = await Promise.any(sending.map((one) => once(one, 'response')));
    expect(refusal.statusCode).toBe(429);
    await expect.poll(() => readdir(server.context.config.dataDir)).toEqual([]);

    for (const one of sending) one.destroy();
    await expect
      .poll(async () => (await asha.attempt(videosApi.upload, { file, query })).status)
      .toBe(200);
    expect((await asha.call(videosApi.list)).items).toHaveLength(1);
  });
});

describe('production without YouTube settings', () => {
  const server = sharedTestServer({ settings: { NODE_ENV: 'production', ...MAIL } });

  it('says that uploads are off, and fakes nothing', async () => {
    expect((await youtubeAccessOf(server.context, randomUUID())).mode).toBe('off');
    await expect(relayFor(server.context, randomUUID())).rejects.toThrow(UPLOADS_OFF);
  });
});

describe('YouTube settings', () => {
  const whole = {
    YOUTUBE_CLIENT_ID: 'id',
    YOUTUBE_CLIENT_SECRET: 'secret',
    YOUTUBE_TOKEN_KEY: '0'.repeat(64),
  };

  it.each([
    [{ YOUTUBE_CLIENT_ID: 'id' }, 'YOUTUBE_CLIENT_SECRET and YOUTUBE_TOKEN_KEY'],
    [{ ...whole, YOUTUBE_TOKEN_KEY: 'short' }, 'YOUTUBE_TOKEN_KEY: must be 64 hex'],
    [{ ...whole, YOUTUBE_UPLOAD_URL: 'upload' }, 'YOUTUBE_UPLOAD_URL'],
    [{ ...whole, ...MAIL, NODE_ENV: 'production' }, 'PUBLIC_URL'],
  ])('names what is wrong in %j', (environment, message) => {
    expect(() => readYoutubeSettings(readConfig(environment))).toThrow(message);
  });
});
