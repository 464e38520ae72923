import { tmpdir } from 'node:os';
import multipart from '@fastify/multipart';
import fastify from 'fastify';
import { expect, it } from 'vitest';
import type { Context } from '../platform/context';
import { openUpload } from '../platform/upload';
import { withSpooledFile } from './spool';

const context = { config: { dataDir: tmpdir() } } as Context;

it.each([
  [2 ** 20, 200],
  [2 ** 21, 413],
])('with a limit of 1 MB and no declared length, %i bytes give %i', async (size, status) => {
  const http = await fastify().register(multipart);
  http.post('/', async (request) =>
    withSpooledFile(context, await openUpload(request, 1), async (file) => file.size),
  );
  const payload = new FormData();
  payload.append('file', new Blob([Buffer.alloc(size)]), 'a.mp4');
  const reply = await http.inject({ method: 'POST', url: '/', payload });
  expect([reply.raw.req.headers['content-length'], reply.statusCode]).toEqual([undefined, status]);
});
