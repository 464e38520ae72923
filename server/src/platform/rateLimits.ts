import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Server as SocketServer } from 'socket.io';
import { MINUTE_MS } from './clock';
import { Refusal } from './refusal';

const REQUESTS_PER_ACCOUNT_MINUTE = 1200;
/** Higher, because a whole club may browse signed out from one address. */
export const REQUESTS_PER_ADDRESS_MINUTE = 6000;
const CALLERS_REMEMBERED = 50_000;
/** The app sends only joins and leaves, and at most 200 of them after a reconnection. */
export const MESSAGES_PER_SOCKET_MINUTE = 1000;

/** An IPv6 address counts as its /64, all of which one subscriber holds. A closed connection has none. */
const accountOrAddress = ({ caller, ip = '' }: FastifyRequest): string =>
  caller?.id ?? normalizeIP(ip);

/** Limits the routes that are registered after it. */
export async function limitRequests(http: FastifyInstance): Promise<void> {
  await http.register(rateLimit, {
    timeWindow: MINUTE_MS,
    cache: CALLERS_REMEMBERED,
    max: ({ caller }) => (caller ? REQUESTS_PER_ACCOUNT_MINUTE : REQUESTS_PER_ADDRESS_MINUTE),
    keyGenerator: accountOrAddress,
    errorResponseBuilder: (_, { after }) =>
      new Refusal(429, `Too many requests. Try again in ${after}.`),
  });
}

/** Counts on the connection, below Socket.IO, so that repeated handshakes count too. */
export function limitSocketMessages({ engine }: SocketServer): void {
  engine.on('connection', (connection) => {
    let minuteEndsAt = 0;
    let messages = 0;
    connection.on('message', () => {
      if (Date.now() >= minuteEndsAt) [minuteEndsAt, messages] = [Date.now() + MINUTE_MS, 0];
      if (++messages > MESSAGES_PER_SOCKET_MINUTE) connection.close(true);
    });
  });
}
