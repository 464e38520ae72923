import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Access, Endpoint, RequestPart } from '@squash/core/api/endpoint';
import type { Caller, Context } from './context';
import { Refusal } from './refusal';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

type UserFor<A extends Access> = A extends 'user' | 'staff' ? Caller : Caller | null;

export type RouteCall<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>;
} & {
  context: Context;
  user: UserFor<E['access']>;
  request: FastifyRequest;
  /** For replies that are not JSON or are serialised already: `return reply.type(…).send(…)`. */
  reply: FastifyReply;
};

type Answer<E extends Endpoint> = z.output<E['reply']> | FastifyReply;

export interface RouteOptions {
  /** A tighter limit than the server-wide one, per account or, signed out, per address. */
  rateLimit?: { max: number; timeWindow: string };
  /** In bytes, for a JSON body. The default is 1 MB. */
  bodyLimit?: number;
}

export type RegisterRoute = <E extends Endpoint>(
  endpoint: E,
  handle: (call: RouteCall<E>) => Answer<E> | Promise<Answer<E>>,
  options?: RouteOptions,
) => void;

const refusalReply = z.object({ message: z.string() });

function requireAccess(access: Access, { caller, headers }: FastifyRequest): void {
  if (!caller && headers.authorization) {
    throw new Refusal(401, 'Your session has ended. Sign in again.');
  }
  if (!caller && access !== 'optional') throw new Refusal(401, 'Sign in to do this');
  if (access === 'staff' && !caller?.staff) throw new Refusal(403, 'Only staff can do this');
}

export function routeRegistrar(
  http: FastifyInstance,
  context: Context,
  identify: (token: string) => Promise<Caller | null>,
): RegisterRoute {
  http.decorateRequest('caller', null);

  const findCaller = async (request: FastifyRequest): Promise<void> => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token) request.caller = await identify(token);
  };

  return (endpoint, handle, { rateLimit, bodyLimit } = {}) => {
    const { access, params, query, body } = endpoint;
    const guarded = access !== 'public';
    http.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit,
      config: { rateLimit },
      schema: {
        summary: endpoint.summary,
        ...(guarded && {
          security: access === 'optional' ? [{}, { session: [] }] : [{ session: [] }],
        }),
        ...(access === 'staff' && { description: 'Staff only.' }),
        ...(endpoint.upload && { consumes: ['multipart/form-data'] }),
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { 200: endpoint.reply, '4xx': refusalReply },
      },
      // The rate limit runs between these two, so it knows the account and counts refusals too.
      onRequest: guarded ? [findCaller] : [],
      preParsing: guarded ? [async (request) => requireAccess(access, request)] : [],
      handler: (request, reply) => {
        const { caller: user, params, query, body } = request;
        const call = { context, user, params, query, body, request, reply };
        return handle(call as unknown as RouteCall<typeof endpoint>);
      },
    });
  };
}
