import { tidyCell } from '@squash/core/imports/cells/text';
import { MAX_IMPORT_ROWS, TOO_MANY_ROWS } from '@squash/core/imports/limits';
import { jsonShapeFault } from '../../platform/jsonShape';
import { UnreadableFile } from './sheet';

export type JsonRecord = Map<string, string>;
type JsonObject = Record<string, unknown>;

const MAX_DEPTH = 4;
const MAX_VALUES = 2_000_000;
const MAX_FIELDS = 10_000;

const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isJson = (text: string): boolean =>
  /^\s*(?:\/\/.*\n\s*)?(?:\{|\[\s*[[{\]])/.test(text);

/** The list itself, or the longest one inside a wrapper such as `{"data": […]}`. */
function findList(value: unknown, depth = 0): unknown[] {
  if (Array.isArray(value)) return value.some(isObject) ? value : [];
  if (!isObject(value) || depth === MAX_DEPTH) return [];
  return Object.values(value)
    .map((inner) => findList(inner, depth + 1))
    .reduce((longest, list) => (list.length > longest.length ? list : longest), []);
}

/** A GeoJSON point, or the middle of a line or an outline. */
function centreOf(geometry: unknown): JsonObject {
  if (!isObject(geometry)) return {};
  const positions = positionsIn(geometry.coordinates);
  const middle = (axis: number): number | null => {
    const values = positions.map((position) => Number(position[axis])).sort((a, b) => a - b);
    const sum = (values[0] ?? NaN) + (values.at(-1) ?? NaN);
    return Number.isNaN(sum) ? null : Number((sum / 2).toFixed(7));
  };
  return { lng: middle(0), lat: middle(1) };
}

function positionsIn(value: unknown, depth = 0): unknown[][] {
  if (!Array.isArray(value) || depth > MAX_DEPTH) return [];
  return Array.isArray(value[0])
    ? value.flatMap((inner) => positionsIn(inner, depth + 1))
    : [value];
}

function valueText(value: unknown, depth = 0): string {
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  if (depth === MAX_DEPTH) return '';
  // `{"name": "Pune", "id": 4}` is known by its name.
  const parts = isObject(value) && 'name' in value ? [value.name] : Object.values(value);
  return parts
    .map((part) => valueText(part, depth + 1))
    .filter(Boolean)
    .join(', ');
}

function toRecord(item: unknown): JsonRecord {
  if (!isObject(item)) return new Map();
  const fields: JsonObject =
    item.type === 'Feature' && 'geometry' in item
      ? { id: item.id, ...(item.properties as JsonObject), ...centreOf(item.geometry) }
      : item;
  const keys = Object.keys(fields);
  if (keys.length > MAX_FIELDS) {
    throw new UnreadableFile(
      `An object in the JSON has more than ${MAX_FIELDS.toLocaleString('en')} fields. Give one object for each row.`,
    );
  }
  return new Map(keys.map((key) => [key, tidyCell(valueText(fields[key]))]));
}

function parse(text: string): unknown {
  const fault = jsonShapeFault(text, MAX_VALUES);
  if (fault) throw new UnreadableFile(`The JSON ${fault}. Give a plain list of rows.`);
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new UnreadableFile(`The file is not valid JSON: ${tidyCell((cause as Error).message)}`, {
      cause,
    });
  }
}

/** A list of objects. A GeoJSON feature gives its `id`, its properties, `lat` and `lng`. */
export function readRecords(text: string): JsonRecord[] {
  const list = findList(parse(text));
  if (list.length > MAX_IMPORT_ROWS) throw new UnreadableFile(TOO_MANY_ROWS);
  if (list.length === 0) {
    throw new UnreadableFile('The JSON holds no list of objects. Give one object for each row.');
  }
  return list.map(toRecord);
}
