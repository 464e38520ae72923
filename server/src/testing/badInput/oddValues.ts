import type { Schema } from '../routeWalk';
import type { Dice } from './dice';

const nested = (depth: number): unknown => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

const WRONG_TYPES = [undefined, null, true, 0, -1, 1.5, '', 'x', [], [null], [[]], {}, nested(500)];

/** None is a web address, so none can make the server contact anything. */
// prettier-ignore
const TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '\u202eabc', '\u200b', 'a\r\nb', '🏸', 'पुणे', 'ß'.repeat(40),
  'İ', '%', '_', '\\', "'", '"', '(', '[', '.*', '$&', '=1+1', '<b>', '{}', '.', '-', '0', '-1', '1e999',
  '__proto__', 'constructor', 'toString', 'ZZ', 'AQ', '0000-01', '9999-12', 'x'.repeat(3000),
];
// prettier-ignore
const NUMBERS = [0, -0, -1, 0.5, 90, -90, 180, -180, 32_768, 2 ** 31, 2 ** 53 - 1, 2 ** 53, 1e308, -1e308, 5e-324];
// prettier-ignore
const DAYS = [
  '0000-01-01', '0001-01-01', '0099-12-31', '1582-10-10', '1900-01-01', '1969-12-31', '2027-02-29',
  '2028-02-29', '2027-13-01', '2199-12-31', '9999-12-31', '10000-01-01', '2027-1-9', '-2027-01-09',
];
const TIMES = [
  'T00:00:00Z',
  'T23:59:59.999999999-23:59',
  'T00:00:00+23:59',
  'T24:00:00Z',
  'T10:00Z',
  '',
];
const IDS = ['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff'];
const CURSOR_KEYS = [
  '',
  '0',
  '-1',
  '1e999',
  'NaN',
  'infinity',
  '\0',
  '9'.repeat(30),
  ...DAYS,
  ...IDS,
];

/** Shaped like a real cursor, so that it gets as far as the query. */
function oddCursor(dice: Dice): string {
  const keys = Array.from({ length: 1 + dice.below(4) }, () => dice.pick(CURSOR_KEYS));
  const content = dice.chance(80) ? keys : dice.pick(WRONG_TYPES);
  return Buffer.from(JSON.stringify(content ?? null)).toString('base64url');
}

function oddText(dice: Dice, name: string, schema: Schema, sound: string): unknown {
  if (name === 'cursor') return oddCursor(dice);
  if (schema.format === 'uuid') return dice.pick([sound.toUpperCase(), sound.slice(1), ...IDS]);
  if (schema.format === 'date-time') return dice.pick(DAYS) + dice.pick(TIMES);
  if (/^\d{4}-\d\d-\d\d$/.test(sound)) return dice.pick(DAYS);
  const longest = schema.maxLength ?? 100;
  const edges = ['x'.repeat(longest), 'x'.repeat(longest + 1), `${'x'.repeat(longest - 1)}🏸`];
  return dice.pick([dice.pick(TEXTS), sound + dice.pick(TEXTS), dice.pick(edges)]);
}

/** Something wrong, or right but rare, to put in place of a sound value. */
export function oddValue(dice: Dice, name: string, schema: Schema, sound: unknown): unknown {
  if (dice.chance(20)) return dice.pick(WRONG_TYPES);
  if (typeof sound === 'string') return oddText(dice, name, schema, sound);
  if (typeof sound === 'number') {
    const { minimum = 0, maximum = 0 } = schema;
    return dice.pick([dice.pick(NUMBERS), dice.pick([minimum - 1, minimum, maximum, maximum + 1])]);
  }
  if (!Array.isArray(sound)) return dice.pick(WRONG_TYPES);
  const most = Math.min(schema.maxItems ?? 60, 200);
  const inCapitals = sound.map((item) => (typeof item === 'string' ? item.toUpperCase() : item));
  const copies = (length: number): unknown[] => Array.from({ length }, () => sound[0]);
  return dice.pick([
    [],
    [...sound, ...sound],
    [...sound, ...inCapitals],
    copies(most),
    copies(most + 1),
  ]);
}

const part = (headers: string, content: string): string =>
  `--edge\r\nContent-Disposition: form-data; ${headers}\r\n\r\n${content}\r\n`;
const FILE = 'name="file"; filename="a.csv"\r\nContent-Type: application/octet-stream';
const END = '--edge--\r\n';
const MULTIPART = 'multipart/form-data; boundary=edge';

export type RawBody = [contentType: string | undefined, content: string | Buffer | undefined];

export const uploadOf = (content: string): RawBody => [MULTIPART, part(FILE, content) + END];

export const BROKEN_UPLOADS: RawBody[] = [
  ['multipart/form-data', part(FILE, 'a') + END],
  [MULTIPART, ''],
  [MULTIPART, END],
  [MULTIPART, 'no parts'],
  [MULTIPART, part(FILE, 'cut short')],
  [MULTIPART, part(FILE, 'cut short').slice(0, 40)],
  [MULTIPART, part('name="file"', 'a field') + END],
  [MULTIPART, part('name="__proto__"', 'x') + part(FILE, 'a') + END],
  [MULTIPART, part('name="title"', '\0').repeat(30) + part(FILE, 'a') + END],
  [MULTIPART, part('name="title"\r\nContent-Type: application/json', '{') + part(FILE, 'a') + END],
  [MULTIPART, part('name="file"; filename=""', 'a') + END],
  [MULTIPART, part(FILE, 'a').repeat(2) + END],
  ...['', '\0', 'PK\x03\x04', 'GIF89a', '"', '[{', '[{}]', '[{"name":{"name":null}}]'].map(
    uploadOf,
  ),
];

export const BROKEN_BODIES: RawBody[] = [
  [undefined, undefined],
  [undefined, '{}'],
  ['text/plain', '{}'],
  ['application/x-www-form-urlencoded', 'a=1'],
  ['not a type', '{}'],
  uploadOf('a'),
  ...['', ' ', '{', 'null', '[]', '7', '"x"', '\ufeff{}', '{"a":1e999}', '{"__proto__":{"a":1}}']
    .concat('['.repeat(100_000), `[${'0,'.repeat(100_000)}0]`, `"${'x'.repeat(1_100_000)}"`)
    .map((text): RawBody => ['application/json', text]),
  ['application/json', Buffer.from([0x22, 0xff, 0xfe, 0x22])],
];
