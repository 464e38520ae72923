import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Context } from './context';

/** `detail` is undefined when signals may have been missed, so everything must be read again. */
type Listener = (detail: string | undefined) => void | Promise<void>;

const CHANNEL = 'squash_signals';
const RETRY_MS = 1000;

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

  /**
   * Call inside the transaction that makes the change. PostgreSQL then sends the signal with the
   * commit, so a crash cannot come between the two. Keep `detail` under 7 kB.
   */
  async announce(context: Context, topic: string, detail?: string): Promise<void> {
    const message = JSON.stringify({ origin: this.origin, topic, detail });
    if (this.pool) await context.db.execute(sql`select pg_notify(${CHANNEL}, ${message})`);
    context.afterCommit(() => this.deliver(topic, detail));
  }

  /** Starts hearing other processes, and keeps reconnecting until closed. */
  async listen(): Promise<void> {
    if (!this.pool || this.closed) return;
    const connection = new pg.Client(this.pool.options);
    this.connection = connection;
    connection.on('error', () => void connection.end());
    connection.once('end', () => setTimeout(() => void this.listen(), RETRY_MS).unref());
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
    if (this.closed) return;
    let failed = false;
    for (const listener of this.listeners.get(topic) ?? []) {
      try {
        await listener(detail);
      } catch (error) {
        this.log.error({ err: error, topic }, 'signal listener failed');
        failed = true;
      }
    }
    // Otherwise the cache would stay stale until the next change.
    if (failed) setTimeout(() => void this.deliver(topic, detail), RETRY_MS).unref();
  }
}
