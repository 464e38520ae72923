import { expect, it } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { mediaApi } from '@squash/core/media/api';
import { sharedTestServer } from '../testing/testServer';
import { discardUploadsOf } from './photos';

const server = sharedTestServer();
const fileOf = (start: string) => ({ name: 'rally', content: Buffer.from(start, 'latin1') });

it.each([
  ['video/mp4', '\0\0\0\x18ftypmp42 frames'],
  ['video/quicktime', '\0\0\0\x14ftypqt   frames'],
  ['video/webm', '\x1a\x45\xdf\xa3 frames'],
])('stores a short %s until its owner is purged, but not as a photo', async (type, start) => {
  const asha = await server.newPlayer('Asha');
  const file = fileOf(start);
  const { url } = await asha.call(mediaApi.upload, { file });
  const served = await server.http.inject(url);
  expect([served.headers['content-type'], served.rawPayload]).toEqual([type, file.content]);
  expect((await asha.attempt(accountsApi.editProfile, { body: { photoUrl: url } })).status).toBe(
    400,
  );

  await server.context.transaction((context) => discardUploadsOf(context, asha.id));
  expect((await server.http.inject(url)).statusCode).toBe(404);
});

function box(name: string, ...content: string[]) {
  const size = Buffer.alloc(4);
  size.writeUInt32BE(8 + content.join('').length);
  return size.toString('latin1') + name + content.join('');
}

it('blanks the place where a clip was filmed, and moves no frame', async () => {
  const place = '+18.5204+073.8567/';
  const clip = (tag) =>
    box('ftyp', 'mp42') +
    tag('uuid', `XMP ${place}`) +
    // A box with a 64-bit size, whose frames happen to look like a tag.
    `\0\0\0\x01mdat\0\0\0\0\0\0\0\x1e${box('udta', 'frames')}` +
    box(
      'moov',
      box('trak', box('mdia', 'offsets'), tag('udta', box('loci', place))),
      tag('udta', box('©xyz', place)),
      tag('meta', box('ilst', place)),
    );
  const asha = await server.newPlayer('Asha');
  const { url } = await asha.call(mediaApi.upload, { file: fileOf(clip(box)) });
  expect((await server.http.inject(url)).rawPayload.toString('latin1')).toBe(
    clip((_, content) => box('free', '\0'.repeat(content.length))),
  );
});

it('does not take a HEIC photo for a video, which would keep its GPS tags', async () => {
  const asha = await server.newPlayer('Asha');
  const file = fileOf('\0\0\0\x18ftypheic pixels');
  expect((await asha.attempt(mediaApi.upload, { file })).status).toBe(400);
});
