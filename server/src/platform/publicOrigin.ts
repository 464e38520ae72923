import type { FastifyRequest } from 'fastify';
import type { Context } from './context';

/** How other programs reach this server, for the addresses that it hands out. */
export const publicOrigin = ({ config }: Context, { protocol, host }: FastifyRequest): string =>
  config.publicUrl ?? `${protocol}://${host}`;
