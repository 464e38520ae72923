import type { FastifyInstance } from 'fastify';
import { identifySession } from './accounts/sessions';
import { openApplication, type Application, type Overrides } from './application';
import { areas } from './areas';
import type { Config } from './platform/config';
import { devClockArea } from './platform/devClock';
import { createHttpServer } from './platform/http';
import { limitSocketMessages } from './platform/rateLimits';
import { keepProductionDataFromLocalMode } from './platform/productionMark';
import { acceptSockets } from './platform/realtime';

export interface Server extends Application {
  http: FastifyInstance;
}

/** The application behind HTTP and Socket.IO, not yet listening. */
export async function createServer(config: Config, overrides?: Overrides): Promise<Server> {
  const { context, pool, close } = await openApplication(config, overrides);
  await keepProductionDataFromLocalMode(context).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  const served = config.production ? areas : [...areas, devClockArea(areas)];
  const http = await createHttpServer(context, served, identifySession);
  context.io.attach(http.server);
  acceptSockets(context, areas, identifySession);
  if (config.rateLimit) limitSocketMessages(context.io);
  // Closing the transports, rather than disconnecting, makes clients reconnect by themselves.
  http.addHook('preClose', async () => void context.io.engine.close());
  await http.ready();
  return { context, pool, http, close: () => http.close().then(close) };
}
