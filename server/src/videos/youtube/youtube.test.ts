import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { alertsApi } from '@squash/core/alerts/api';
import { videosApi } from '@squash/core/videos/api';
import type { TestUser } from '../../testing/apiClient';
import { sharedTestServer } from '../../testing/testServer';
import { purgeVideos } from '../library';
import { videos, youtubeAccounts } from '../tables';
import { apiError, MockYoutube } from './mockYoutube';
import { CHUNK_BYTES } from './resumableUpload';
import { seal, unseal } from './sealing';
import { requireYoutube } from './settings';

const youtube = await new MockYoutube().start();
const server = sharedTestServer({ settings: youtube.settings });
afterAll(() => youtube.stop());

const twoChunks = randomBytes(CHUNK_BYTES + 1000);
const digest = (bytes: Uint8Array | string) => createHash('sha256').update(bytes).digest('hex');
const publishedDigests = () => youtube.published.map(({ hash }) => hash.copy().digest('hex'));
const outage = () => apiError(503, 'backendError');

let asha: TestUser;
let id: string;
beforeEach(async () => {
  youtube.reset();
  asha = await server.newPlayer('Asha');
  id = randomUUID();
});

const upload = (content: Uint8Array | string = 'frames') =>
  asha.attempt(videosApi.upload, {
    file: { name: 'a.mp4', content },
    query: { id, title: 'Club final', consent: true },
  });
const stored = () => asha.call(videosApi.read, { params: { id } });
const connected = async () => (await asha.call(videosApi.access)).connected;
const minutesOn = (minutes: number) => server.context.clock.daysFromNow(minutes / 1440);

describe('connecting', () => {
  it('is needed before an upload', async () => {
    expect(await upload()).toEqual({
      status: 403,
      body: { message: 'Connect your YouTube account first.' },
    });
  });

  it('stores the token encrypted, for its owner and this key alone', async () => {
    await youtube.connect(asha);
    const [token] = youtube.refreshTokens;
    expect(await connected()).toBe(true);
    const accounts = await server.context.db.select().from(youtubeAccounts);
    expect(JSON.stringify(accounts)).not.toContain(token);

    const settings = requireYoutube(server.context);
    const sealed = seal(settings, asha.id, 'secret');
    expect(unseal(settings, asha.id, sealed)).toBe('secret');
    expect(unseal(settings, randomUUID(), sealed)).toBeNull();
    expect(unseal({ ...settings, YOUTUBE_TOKEN_KEY: '0'.repeat(64) }, asha.id, sealed)).toBeNull();
  });

  it('takes an answer once, in time, from the account that asked', async () => {
    const meera = await server.newPlayer('Meera');
    const connect = async (user: TestUser, body: { code: string; state: string }) =>
      (await user.attempt(videosApi.connect, { body })).status;
    const late = await youtube.answerFor(asha);
    await server.setClock(minutesOn(31));
    expect(await connect(asha, late)).toBe(400);

    const answer = await youtube.answerFor(asha);
    expect(await connect(meera, answer)).toBe(400);
    expect(await connect(asha, { ...answer, state: 'browser.other' })).toBe(400);
    expect(await connect(asha, answer)).toBe(200);
    expect(await connect(asha, answer)).toBe(400);
  });

  it('does not count when uploading was unticked', async () => {
    youtube.consent = 'untick';
    await expect(youtube.connect(asha)).rejects.toThrow('Uploading was not allowed');
    expect(await connected()).toBe(false);
  });

  it.each([
    ['browser.x', '/app/youtube-consent?code=4%2Fa&state=browser.x'],
    ['phone.x', 'squashsocial://youtube-consent?code=4%2Fa&state=phone.x'],
  ])('sends the answer for %s back into the app', async (state, location) => {
    const reply = await server.http.inject(`/videos/youtube/callback?code=4/a&state=${state}`);
    expect(reply.headers.location).toBe(location);
  });

  it('ends with the token revoked', async () => {
    await youtube.connect(asha);
    await asha.call(videosApi.disconnect);
    expect([await connected(), youtube.refreshTokens.size]).toEqual([false, 0]);
  });
});

describe('the relay', () => {
  beforeEach(() => youtube.connect(asha));

  it('uploads the same bytes as unlisted, once however often it is asked', async () => {
    const { body } = await upload(twoChunks);
    expect(youtube.published[0]?.video).toMatchObject({
      id: body.youtubeId,
      snippet: { title: 'Club final' },
      status: { privacyStatus: 'unlisted' },
    });
    expect(body).toMatchObject({ status: 'ready', local: false, keptPrivate: false });
    expect((await upload()).body).toEqual(body);
    expect(publishedDigests()).toEqual([digest(twoChunks)]);
    expect((await asha.call(alertsApi.list)).items).toMatchObject([{ kind: 'video' }]);
  });

  it('notes a video that YouTube made private', async () => {
    youtube.unaudited = true;
    expect((await upload()).body.keptPrivate).toBe(true);
  });

  it('resumes by itself after a passing fault and a dropped connection', async () => {
    const faults = [() => Promise.reject(new Error('dropped')), outage];
    youtube.afterPut = () => faults.shift()?.();
    expect((await upload(twoChunks)).body.status).toBe('ready');
    expect([youtube.uploads.size, publishedDigests()]).toEqual([1, [digest(twoChunks)]]);
  });

  it('makes no second copy when YouTube got the file but its replies were lost', async () => {
    youtube.afterPut = outage;
    expect((await upload()).status).toBe(502);
    expect(await stored()).toMatchObject({ status: 'failed', youtubeId: null });
    expect(JSON.stringify(await server.context.db.select().from(videos))).not.toContain(
      'upload_id',
    );

    youtube.afterPut = undefined;
    await server.restart();
    expect((await upload()).body).toMatchObject({ status: 'ready', failure: null });
    expect(youtube.uploads.size).toBe(1);
  });

  it('starts afresh when the earlier upload has expired, or was of another file', async () => {
    youtube.afterPut = outage;
    await upload(twoChunks);
    youtube.uploads.clear();
    await upload(twoChunks);
    expect(youtube.uploads.size).toBe(1);
    youtube.afterPut = undefined;
    await upload('other frames');
    expect(publishedDigests()).toEqual([digest('other frames')]);
  });

  it.each([
    [403, 'quotaExceeded', 429, 'allows this app today'],
    [400, 'uploadLimitExceeded', 429, 'Your channel has reached'],
    [401, 'youtubeSignupRequired', 403, 'no YouTube channel'],
    [403, 'forbidden', 502, 'YouTube refused (forbidden)'],
  ])('explains %i %s, and can be retried', async (theirs, reason, status, words) => {
    youtube.refuseOpening = apiError(theirs, reason);
    const message = expect.stringContaining(words);
    expect(await upload()).toEqual({ status, body: { message } });
    expect(await stored()).toMatchObject({ status: 'failed', failure: message });
    youtube.refuseOpening = undefined;
    expect((await upload()).body.status).toBe('ready');
  });

  it('asks to connect again when consent is revoked part-way', async () => {
    youtube.afterPut = () => void youtube.refreshTokens.clear();
    expect((await upload(twoChunks)).body.message).toContain('Connect YouTube again');
    expect(await connected()).toBe(false);
    youtube.afterPut = undefined;
    await youtube.connect(asha);
    await upload(twoChunks);
    expect(publishedDigests()).toEqual([digest(twoChunks)]);
  });

  it('refuses a retry while one runs, and allows it once that one is abandoned', async () => {
    youtube.afterPut = async () => {
      youtube.afterPut = undefined;
      during.push((await upload()).status);
      await server.setClock(minutesOn(6));
      during.push((await stored()).failure, (await upload()).body.status);
      return undefined;
    };
    const during: unknown[] = [];
    expect((await upload()).status).toBe(409);
    expect(during).toEqual([409, 'The upload was interrupted.', 'ready']);
    expect([youtube.uploads.size, (await stored()).status]).toEqual([1, 'ready']);
  });

  it('stops, and leaves nothing, when its owner is purged', async () => {
    youtube.afterPut = () => purgeVideos(server.context, asha.id).then(() => undefined);
    expect((await upload(twoChunks)).status).toBe(409);
    expect((await asha.call(videosApi.list)).items).toEqual([]);
    expect([await connected(), youtube.refreshTokens.size]).toEqual([false, 0]);
    expect(youtube.published).toEqual([]);
  });
});
