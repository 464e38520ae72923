import sharp from 'sharp';
import { expect, it } from 'vitest';
import { mediaApi } from '@squash/core/media/api';
import { sharedTestServer } from '../testing/testServer';

const server = sharedTestServer();

it('takes a large photo only if it can be read a strip at a time', async () => {
  const player = await server.newPlayer('Ann');
  const upload = async (progressive) => {
    const blank = sharp({ create: { width: 5000, height: 5001, channels: 3, background: 'teal' } });
    const content = await blank.jpeg({ progressive }).toBuffer();
    return player.attempt(mediaApi.upload, { file: { name: 'photo.jpg', content } });
  };
  expect((await upload(false)).status).toBe(200);
  expect((await upload(true)).body.message).toContain('25 megapixels');
});
