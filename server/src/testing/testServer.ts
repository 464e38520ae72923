import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import type { Socket } from 'socket.io-client';
import { afterAll, beforeAll, inject } from 'vitest';
import { Clock } from '../platform/clock';
import { readConfig, type Environment } from '../platform/config';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import { migrateEmbedded } from '../platform/embeddedDatabase';
import { createServer, type Server } from '../server';
import { STAFF_EMAIL, testApi, type TestApi } from './apiClient';
import { scratchDatabase } from './scratchPostgres';
import { connectSocket } from './sockets';

export interface TestServer extends TestApi {
  context: Context;
  http: Server['http'];
  pool: Server['pool'];
  /** Starts listening on loopback, if it is not yet, and gives the origin. */
  listen(): Promise<string>;
  /** A connected socket, signed in if a user is given. It closes with the server. */
  connect(user?: { token: string }): Promise<Socket>;
  /** A new server on the same database and clock, with nothing in memory. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

export interface TestServerOptions {
  /** Where the clock starts. */
  now?: string;
  settings?: Environment;
  /** Keeps the embedded database in the data folder, as a real server does. Slower to start. */
  onDisk?: boolean;
}

async function embeddedFromDump(): Promise<Database> {
  const loadDataDir = new Blob([await readFile(inject('migratedDump'))]);
  return migrateEmbedded(await PGlite.create({ loadDataDir }));
}

/** The real server on an empty database: PostgreSQL if TEST_DATABASE_URL is set, else the embedded one. */
export async function startTestServer({
  now,
  settings,
  onDisk,
}: TestServerOptions = {}): Promise<TestServer> {
  const { TEST_DATABASE_URL } = process.env;
  const postgres = TEST_DATABASE_URL ? await scratchDatabase(TEST_DATABASE_URL) : undefined;
  const embedded = postgres || onDisk ? undefined : await embeddedFromDump();
  const config = readConfig({
    DATA_DIR: await mkdtemp(join(tmpdir(), 'squash-test-')),
    DATABASE_URL: postgres?.url,
    SEED: 'none',
    RATE_LIMIT: 'off',
    LOG_LEVEL: 'error',
    ADMIN_EMAILS: STAFF_EMAIL,
    ...settings,
  });
  const clock = new Clock();
  if (now) clock.set(new Date(now));
  // The embedded database is in memory, so it must outlive a restart.
  const database = embedded && { db: embedded.db, close: () => Promise.resolve() };

  let server = await createServer(config, { database, clock });
  let origin: Promise<string> | undefined;
  const sockets: Socket[] = [];
  const stop = async (): Promise<void> => {
    for (const socket of sockets.splice(0)) socket.close();
    origin = undefined;
    await server.close();
  };

  const testServer: TestServer = {
    ...testApi(async ({ body, ...request }) => {
      const response = await server.http.inject({ ...request, payload: body });
      return { status: response.statusCode, text: response.body };
    }),
    get context() {
      return server.context;
    },
    get pool() {
      return server.pool;
    },
    get http() {
      return server.http;
    },
    listen: () => (origin ??= server.http.listen({ host: '127.0.0.1', port: 0 })),
    async connect(user) {
      const socket = await connectSocket(await testServer.listen(), user);
      sockets.push(socket);
      return socket;
    },
    async restart() {
      await stop();
      server = await createServer(config, { database, clock });
    },
    async close() {
      await stop();
      await embedded?.close();
      await postgres?.drop();
      await rm(config.dataDir, { recursive: true });
    },
  };
  return testServer;
}

/** One server for the enclosing file or `describe`, usable inside its tests and hooks. */
export function sharedTestServer(options?: TestServerOptions): TestServer {
  const shared = {} as TestServer;
  beforeAll(async () => void Object.setPrototypeOf(shared, await startTestServer(options)));
  afterAll(() => shared.close());
  return shared;
}

/** The payload of the next event of that name. Call it before the action that causes the event. */
export const nextEvent = <Payload>(
  socket: Socket,
  event: { name: string; payload?: Payload },
): Promise<Payload> => new Promise((resolve) => socket.once(event.name, resolve));
