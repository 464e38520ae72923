import { sql } from 'drizzle-orm';
import type { Endpoint } from '@squash/core/api/endpoint';
import type { Context } from '../platform/context';
import { rowsOf } from '../platform/sql';

export interface Schema {
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  const?: unknown;
  anyOf?: Schema[];
  oneOf?: Schema[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  items?: Schema;
  required?: string[];
  properties?: Record<string, Schema>;
}

export interface Operation {
  parameters?: { name: string; in: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema } | undefined> };
}

export interface OpenApi {
  paths: Record<string, Record<string, Operation>>;
}

export interface Call {
  url: string;
  payload: object | undefined;
}

/** Values for the fields that cannot be made up from a schema alone. */
export type Examples = Record<string, unknown>;

/** A few IDs from every table that has them, so that a new table is walked with no change here. */
export async function storedIds(context: Context, perTable: number): Promise<string[]> {
  const tables = await rowsOf<{ name: string }>(
    context,
    sql`select table_name as name from information_schema.columns
      where table_schema = 'public' and column_name = 'id' and data_type = 'uuid'`,
  );
  const fromEach = tables.map(
    ({ name }) => sql`(select id from ${sql.identifier(name)} limit ${perTable})`,
  );
  const rows = await rowsOf<{ id: string }>(context, sql.join(fromEach, sql` union `));
  return rows.map(({ id }) => id);
}

function valueFor(name: string, schema: Schema, examples: Examples, id: string): unknown {
  if (schema.anyOf?.[0]) return valueFor(name, schema.anyOf[0], examples, id);
  if (schema.format === 'uuid') return id;
  if (schema.enum) return schema.enum[0];
  if (name in examples) return examples[name];
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? {})
      .filter(([field]) => schema.required?.includes(field))
      .map(([field, part]) => [field, valueFor(field, part, examples, id)]);
    return Object.fromEntries(fields);
  }
  const number = Math.max(1, schema.minimum ?? 1);
  const byFormat: Examples = { date: '2027-01-09', 'date-time': '2027-01-09T10:00:00Z' };
  const byType: Examples = { string: 'Pune', integer: number, number, boolean: true, array: [] };
  return schema.const ?? byFormat[schema.format ?? ''] ?? byType[String(schema.type ?? 'string')];
}

function callsFor(path: string, operation: Operation, examples: Examples, id: string): Call[] {
  const { parameters = [], requestBody } = operation;
  const values = new Map(
    parameters.map(({ name, schema }) => [name, String(valueFor(name, schema, examples, id))]),
  );
  const filled = path.replace(/\{(\w+)\}/g, (_, name: string) => values.get(name) ?? '');
  const body = requestBody?.content['application/json']?.schema;
  const payload = body && (valueFor('', body, examples, id) as object);

  const inQuery = parameters.filter((parameter) => parameter.in === 'query');
  const least = inQuery.filter(({ required }) => required);
  const most = inQuery.filter(
    ({ required, name, schema }) => required || name in examples || schema.format === 'uuid',
  );
  return [least, most].map((given) => {
    const query = new URLSearchParams(given.map(({ name }) => [name, values.get(name) ?? '']));
    return { url: `${filled}?${query.toString()}`, payload };
  });
}

export interface Route {
  method: Endpoint['method'];
  path: string;
  operation: Operation;
}

/** Reads come first. */
export const routesIn = ({ paths }: OpenApi): Route[] =>
  Object.entries(paths)
    .flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => ({
        method: method.toUpperCase() as Endpoint['method'],
        path,
        operation,
      })),
    )
    .sort((a, b) => Number(b.method === 'GET') - Number(a.method === 'GET'));

/** Every route with its calls: once if it takes no ID, else once for each ID. */
export const planWalk = (
  openApi: OpenApi,
  ids: string[],
  examples: Examples,
): (Route & { calls: Call[] })[] =>
  routesIn(openApi).map((route) => {
    const calls = ids.flatMap((id) => callsFor(route.path, route.operation, examples, id));
    const distinct = new Map(calls.map((call) => [JSON.stringify(call), call]));
    return { ...route, calls: [...distinct.values()] };
  });
