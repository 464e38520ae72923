import type { z } from 'zod';

/** `optional` serves strangers too, and knows the caller when a token is sent. */
export type Access = 'public' | 'optional' | 'user' | 'staff';

/** One route, declared once: the server validates by it and the app is typed by it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart, with the file in a part named `file`. */
  upload?: true;
  reply: z.ZodType;
}

export const endpoint = <const Declared extends Endpoint>(declared: Declared): Declared => declared;

export type RequestPart = 'params' | 'query' | 'body';

/** What a caller sends: only the parts that the endpoint declares. */
export type EndpointInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.input<E[Part]>;
};

export type EndpointReply<E extends Endpoint> = z.output<E['reply']>;

/** The path with its parameters and query string. A list repeats its key; blanks are left out. */
export function endpointUrl(
  { path }: Endpoint,
  input: { params?: unknown; query?: unknown },
): string {
  const params = input.params as Record<string, string>;
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(`${params[name]}`),
  );
  const pairs = Object.entries(input.query ?? {}).flatMap(([key, values]: [string, unknown]) =>
    [values]
      .flat()
      .filter((value) => value !== undefined && value !== null && value !== '')
      .map((value) => `${key}=${encodeURIComponent(String(value))}`),
  );
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}
