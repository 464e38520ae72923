import { existsSync } from 'node:fs';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_FOLDER } from './paths';

const HASHED_FILE = /[.-][\da-f]{32}[@.]/;
const FILE_REQUEST = /^[^?]*\.\w{2,5}(\?|$)/;

/** Serves the browser app. Any path that is not a file gets its page, which routes by itself. */
export async function serveWebApp(scope: FastifyInstance): Promise<void> {
  await scope.register(helmet, {
    // YouTube's player refuses to play without the embedding site's origin.
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        frameSrc: ['https://www.youtube-nocookie.com'],
        // Local mode is plain HTTP, also on a home network.
        upgradeInsecureRequests: null,
      },
    },
  });
  await scope.register(staticFiles, {
    root: WEB_APP_FOLDER,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      void reply.header(
        'cache-control',
        HASHED_FILE.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
  scope.setNotFoundHandler((request, reply) => {
    if (!existsSync(join(WEB_APP_FOLDER, 'index.html'))) {
      return reply.code(404).send({ message: 'The browser app is not built. Run npm start.' });
    }
    if (FILE_REQUEST.test(request.url)) return reply.code(404).send({ message: 'No such file' });
    return reply.code(200).sendFile('index.html');
  });
}
