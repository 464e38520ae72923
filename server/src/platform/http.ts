import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import { sql } from 'drizzle-orm';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { endpoint } from '@squash/core/api/endpoint';
import { DONE, done } from '@squash/core/api/fields';
import type { Area, Identify } from './area';
import { ignoreBlankQueryValues } from './blankQueryValues';
import type { Context } from './context';
import { closeWhenDrained } from './draining';
import { replyToError } from './errorReply';
import { acceptJsonBodies } from './jsonBodies';
import { logRequests } from './log';
import { mediaFolder } from './mediaFiles';
import { limitRequests, REQUESTS_PER_ADDRESS_MINUTE } from './rateLimits';
import { routeRegistrar } from './route';
import { serveWebApp } from './webApp';

const health = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server and its database are ready',
  access: 'public',
  reply: done,
});

export async function createHttpServer(
  context: Context,
  areas: Area[],
  identify: Identify,
): Promise<FastifyInstance> {
  const { trustedProxies } = context.config;
  const http = fastify({
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    loggerInstance: context.log as FastifyBaseLogger,
    // Fastify's own request lines quote the URL, which can hold coordinates and secrets.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: replyToError,
  });
  if (context.log.isLevelEnabled('info')) logRequests(http);
  closeWhenDrained(http);
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(replyToError);
  http.setNotFoundHandler((_, reply) => reply.code(404).send({ message: 'No such route' }));
  http.addHook('onRequest', (_, reply, next) => {
    void reply.header('x-content-type-options', 'nosniff');
    next();
  });

  // Sessions are bearer tokens, never cookies, so another origin gains nothing by calling.
  await http.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  await http.register(compress, {
    threshold: 2048,
    encodings: ['gzip'],
    globalDecompression: false,
  });
  acceptJsonBodies(http);
  ignoreBlankQueryValues(http);
  await http.register(multipart, { limits: { files: 1, fields: 20, fieldSize: 10_000 } });
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Squash Social API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  // Files come before the limit: a club installing the app on one Wi-Fi fetches thousands.
  await http.register(serveWebApp, { prefix: '/app/' });
  await http.register(staticFiles, {
    root: mediaFolder(context),
    prefix: '/media/',
    decorateReply: false,
    suppressWarning: true,
    maxAge: '1 day',
  });
  if (context.config.rateLimit) await limitRequests(http);

  const route = routeRegistrar(http, context, (token) => identify(context, token));
  // Counted apart, so that a busy address cannot make a load balancer drop the server.
  route(health, () => context.db.execute(sql`select 1`).then(() => DONE), {
    rateLimit: { max: REQUESTS_PER_ADDRESS_MINUTE, timeWindow: '1 minute' },
  });
  for (const area of areas) area.routes?.(route, context);

  http.get('/openapi.json', { schema: { hide: true } }, () => http.swagger());
  for (const path of ['/', '/app']) {
    http.get(path, { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));
  }
  return http;
}
