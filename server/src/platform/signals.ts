import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Logger } from 'pino';
import { withoutQueryValues } from './errorReply';

/** `detail` is undefined when signals may have been missed, so everything must be read again. */
type Listener = (detail: string | undefined) => void | Promise<void>;

const CHANNEL = 'squash_signals';
const RECONNECT_MS = 1000;

/** Tells every process on the database, this one included, that something it caches has changed. */
export class Signals {
  private readonly origin = randomUUID();
  private readonly listeners = new Map<string, Listener[]>();
  private connection?: pg.Client;
  private closed = false;

  constructor(
    private readonly pool: pg.Pool | undefined,
    private readonly log: Logger,
  ) {}

  subscribe(topic: string, listener: Listener): void {
    this.listeners.set(topic, [...(this.listeners.get(topic) ?? []), listener]);
  }

  /** Call after the commit. Resolves once this process's listeners have run. Keep `detail` under 7 kB. */
  async publish(topic: string, detail?: string): Promise<void> {
    const message = JSON.stringify({ origin: this.origin, topic, detail });
    await Promise.all([
      this.deliver(topic, detail),
      this.pool?.query('select pg_notify($1, $2)', [CHANNEL, message]),
    ]);
  }

  /** Starts hearing other processes, and keeps reconnecting until closed. */
  async listen(): Promise<void> {
    if (!this.pool || this.closed) return;
    const connection = new pg.Client({ ...this.pool.options, keepAlive: true });
    this.connection = connection;
    connection.on('error', () => void connection.end());
    connection.once('end', () => setTimeout(() => void this.listen(), RECONNECT_MS).unref());
    connection.on('notification', ({ payload = '{}' }) => {
      const { origin, topic, detail } = JSON.parse(payload) as Record<string, string | undefined>;
      if (topic && origin !== this.origin) void this.deliver(topic, detail);
    });
    try {
      await connection.connect();
      await connection.query(`listen ${CHANNEL}`);
    } catch {
      return void connection.end();
    }
    await Promise.all([...this.listeners.keys()].map((topic) => this.deliver(topic, undefined)));
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.connection?.end();
  }

  private async deliver(topic: string, detail: string | undefined): Promise<void> {
    for (const listener of this.listeners.get(topic) ?? []) {
      try {
        await listener(detail);
      } catch (error) {
        this.log.error({ err: withoutQueryValues(error), topic }, 'signal listener failed');
      }
    }
  }
}
