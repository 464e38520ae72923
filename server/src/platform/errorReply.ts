import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { plainFrameworkMessage, plainValidationMessage } from './plainWords';
import { Refusal } from './refusal';

/** The SQLSTATE of a failed query, such as 23505 for a unique violation. */
export const sqlState = (error: unknown): string | undefined =>
  error instanceof DrizzleQueryError ? (error.cause as { code?: string }).code : undefined;

/** PostgreSQL is unreachable, stopping, starting or full. The driver's own errors have no code. */
const OUTAGE_CODE = /^(08...|57P0.|53300|E[A-Z_]+)$/;
const OUTAGE_MESSAGE = /^(Connection terminated|Client .* not queryable|timeout exceeded)/;

const isOutage = (error: unknown): boolean =>
  error instanceof DrizzleQueryError &&
  (OUTAGE_CODE.test(sqlState(error) ?? '') || OUTAGE_MESSAGE.test(error.cause?.message ?? ''));

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error) && error.validation[0]) {
    return new Refusal(400, plainValidationMessage(error.validation[0]));
  }
  // Class 22 is a value that the database cannot hold, such as a NUL character or the year 0.
  if (sqlState(error)?.startsWith('22')) {
    return new Refusal(400, 'A value is out of range or has a character that cannot be stored');
  }
  if (isOutage(error)) {
    return new Refusal(503, 'The service is unavailable just now. Try again in a moment.');
  }
  const { statusCode = 500 } = error;
  return statusCode < 500 ? new Refusal(statusCode, plainFrameworkMessage(error)) : undefined;
}

export function replyToError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({ err: error }, 'request failed');
  void reply
    .code(refusal?.statusCode ?? 500)
    .type('application/json')
    .send({ message: refusal?.message ?? 'Something went wrong on our side. Try again.' });
}
