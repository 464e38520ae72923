import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const SWEEP_MS = 100;

/**
 * Lets `close` end with the last request in flight. By itself it also waits for connections that
 * fall idle after it began, for those that never spoke, and for WebSockets whose phone has gone.
 */
export function closeWhenDrained(http: FastifyInstance): void {
  const open = new Set<Socket>();
  const webSockets = new WeakSet<object>();
  http.server.on('connection', (connection: Socket) => {
    open.add(connection);
    connection.once('close', () => open.delete(connection));
  });
  http.server.on('upgrade', (_, connection) => webSockets.add(connection));

  http.addHook('preClose', async () => {
    const sweep = setInterval(() => {
      http.server.closeIdleConnections();
      for (const connection of open) {
        if (connection.bytesRead === 0 || webSockets.has(connection)) connection.destroy();
      }
      if (open.size === 0) clearInterval(sweep);
    }, SWEEP_MS).unref();
  });
}
