import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';
import { setUpAlone } from './postgresDatabase';

/** NOTIFY takes under 8,000 bytes, and the adapter's default lets exactly 8,000 through. */
const LONGEST_NOTIFICATION = 7999;

/** Longer events wait here for up to a minute. Like the job queue, it is no part of the product's data. */
const ATTACHMENTS = 'sockets.attachments';
const CREATE_ATTACHMENTS = `
  create schema if not exists sockets;
  create unlogged table if not exists ${ATTACHMENTS} (
    id bigserial primary key, created_at timestamptz not null default now(), payload bytea
  )`;

const NOTIFY_IN_ORDER = `
  select pg_notify(channel, payload) from unnest($1::text[], $2::text[]) as batch(channel, payload)`;

/** The part of a pool that the adapter uses, mending what a plain pool would let go wrong. */
class RelayConnections {
  private listener?: pg.Client;
  private waiting: string[][] = [];
  private sent = Promise.resolve();
  private closed = false;

  constructor(
    private readonly pool: pg.Pool,
    private readonly onListening: () => void,
    private readonly onError: (error: Error) => void,
  ) {}

  /** The adapter neither hears a connection's errors nor gives a dead one back, so it gets its own. */
  async connect(): Promise<pg.Client & { release(): void }> {
    // It asks again for as long as it is refused.
    if (this.closed) return new Promise(() => undefined);
    // It asks twice if a connection drops during LISTEN, and two would deliver everything twice.
    void this.dropListener();
    const listener = new pg.Client(this.pool.options);
    this.listener = listener;
    listener.on('error', () => void listener.end());
    listener.once('drain', this.onListening);
    await listener.connect();
    return Object.assign(listener, { release: () => undefined });
  }

  /**
   * The adapter holds an event back from this server's own sockets until its NOTIFY returns, and a
   * pool would let two overtake each other. So they are queued, and sent in batches.
   */
  async query(text: string, values: string[] = []): Promise<unknown> {
    if (!text.startsWith('SELECT pg_notify')) return this.pool.query(text, values);
    if (this.waiting.push(values) === 1) this.sent = this.sent.then(() => this.sendWaiting());
    return undefined;
  }

  async close(): Promise<void> {
    this.closed = true;
    await Promise.all([this.sent, this.dropListener()]);
  }

  private async sendWaiting(): Promise<void> {
    const batch = this.waiting.splice(0);
    const columns = [batch.map(([channel]) => channel), batch.map(([, payload]) => payload)];
    await this.pool.query(NOTIFY_IN_ORDER, columns).catch(this.onError);
  }

  private async dropListener(): Promise<void> {
    await this.listener?.removeAllListeners('end').end();
  }
}

/** Carries socket events to and from the other processes on the database. Returns the way to stop. */
export async function relaySockets(
  io: SocketServer,
  pool: pg.Pool,
  log: Logger,
): Promise<() => Promise<void>> {
  await setUpAlone(pool, (client) => client.query(CREATE_ATTACHMENTS));
  const errorHandler = (err: Error): void => log.warn({ err }, 'socket relay failed');

  const connections = await new Promise<RelayConnections>((resolve) => {
    const onListening = (): void => {
      // Scores and sign-outs may have been missed. A client that is cut off comes back by itself,
      // shows its token and reads its screen again.
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
      resolve(opened);
    };
    const opened = new RelayConnections(pool, onListening, errorHandler);
    const options = {
      tableName: ATTACHMENTS,
      payloadThreshold: LONGEST_NOTIFICATION,
      errorHandler,
    };
    io.adapter(createAdapter(opened as unknown as pg.Pool, options));
  });

  return async () => {
    await io.sockets.adapter.close();
    await connections.close();
  };
}
