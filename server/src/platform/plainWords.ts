import type { FastifyError, FastifySchemaValidationError } from 'fastify';

const ZOD_WORDING = /^(Invalid|Too (big|small)|Unrecognized)/;
const MOST_CHOICES_NAMED = 8;

const KINDS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object with named fields',
};
const UNITS: Record<string, string> = { string: ' characters', array: ' items' };

function adviceFor({ keyword, params }: FastifySchemaValidationError): string {
  const { expected, origin, minimum, maximum, values } = params;
  const amount = (bound: unknown): string =>
    `${Number(bound).toLocaleString('en')}${UNITS[String(origin)] ?? ''}`;
  const kind = KINDS[String(expected)];
  if (keyword === 'invalid_type' && kind) return `It must be ${kind}`;
  if (keyword === 'too_big') return `The most is ${amount(maximum)}`;
  if (keyword === 'too_small') return `The least is ${amount(minimum)}`;
  if (Array.isArray(values) && values.length <= MOST_CHOICES_NAMED) {
    return `It must be one of: ${values.join(', ')}`;
  }
  return 'It is missing, or is not a value that is accepted here';
}

/** The schema's own message where it has one, else what the field has to be. */
export function plainValidationMessage(fault: FastifySchemaValidationError): string {
  if (fault.message && !ZOD_WORDING.test(fault.message)) return fault.message;
  const field = fault.instancePath.slice(1).replaceAll('/', '.') || 'the request';
  return `Check ${field}. ${adviceFor(fault)}`;
}

const UNREADABLE_ADDRESS = 'That link or ID cannot be read. Check it and try again.';

const FRAMEWORK_MESSAGES: Record<string, string> = {
  FST_ERR_CTP_BODY_TOO_LARGE: 'The request is over the limit of 1 MB',
  FST_ERR_CTP_INVALID_JSON_BODY: 'The request is not valid JSON',
  FST_ERR_CTP_INVALID_CONTENT_LENGTH: 'The request was cut short, or is not UTF-8 text',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'The type of the request cannot be read. Use application/json',
  FST_ERR_BAD_URL: UNREADABLE_ADDRESS,
  FST_ERR_MAX_PARAM_LENGTH: UNREADABLE_ADDRESS,
};

export const plainFrameworkMessage = ({ code, message }: FastifyError): string =>
  FRAMEWORK_MESSAGES[code] ?? message;
