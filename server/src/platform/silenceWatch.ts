import { Socket } from 'node:net';
import pg from 'pg';
import type { Logger } from 'pino';

const SILENT_SECONDS = 5;

/**
 * A PostgreSQL that hangs, or whose machine has gone, closes no connection, and TCP takes a quarter
 * of an hour to give up. This asks it something every second, and after a silence cuts every
 * connection made with `stream`, so that queries fail and listeners reconnect.
 */
export function watchForSilence(
  options: pg.PoolConfig,
  log: Logger,
): { stream(): Socket; close(): Promise<void> } {
  const open = new Set<Socket>();
  const stream = (): Socket => {
    const socket = new Socket();
    open.add(socket);
    return socket.once('close', () => open.delete(socket));
  };

  // A connection of its own, since a busy pool is not a silent database.
  const probe = new pg.Pool({ ...options, stream, max: 1 }).on('error', () => undefined);
  let unanswered = 0;
  const answered = (): void => void (unanswered = 0);
  // Counting ticks, not time, keeps a long pause of this process from looking like a silence.
  const tick = (): void => {
    if (unanswered++ === 0) probe.query('select 1').then(answered, answered);
    if (unanswered <= SILENT_SECONDS) return;
    log.warn('database is silent');
    for (const socket of open) socket.destroy();
  };
  const timer = setInterval(tick, 1000).unref();
  tick();

  return {
    stream,
    close() {
      clearInterval(timer);
      return probe.end();
    },
  };
}
