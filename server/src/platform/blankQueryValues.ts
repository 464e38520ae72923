import type { FastifyInstance } from 'fastify';

/** A query key with no value, as a form sends for a field left empty, counts as left out. */
export function ignoreBlankQueryValues(http: FastifyInstance): void {
  http.addHook('preValidation', (request, _, next) => {
    const query = request.query as Record<string, unknown>;
    for (const key in query) if (query[key] === '') Reflect.deleteProperty(query, key);
    next();
  });
}
