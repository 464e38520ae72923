import { expect, it } from 'vitest';
import { Findings } from '../findings';
import { readTable } from './table';
import { rowWith, workbookPlus } from './testWorkbooks';

const columns = { headings: { name: ['Name'] }, required: [['name']] } as const;
const rowsSharing = (sharedString) =>
  Array.from({ length: 300 }, (_, at) => rowWith(at + 3, 'A', sharedString)).join('');
const fields = (length) => Array.from({ length }, (_, at) => `"f${at}":0`);

it.each([
  ['JSON nested too deep', '32 levels', () => `[{"name":${'['.repeat(31)}${']'.repeat(31)}}]`],
  ['JSON with too many values', '2,000,000 values', () => `[${'{},'.repeat(1e6)}{}]`],
  ['JSON with too many fields', '10,000 fields', () => `[{${fields(10_001)}}]`],
  [
    'dittos of a long cell',
    '20,000,000 characters',
    () => `Name\n${'x'.repeat(4000)}${'\nditto'.repeat(5000)}`,
  ],
  [
    'cells that share a long text',
    '20,000,000 characters',
    () => workbookPlus(rowsSharing(6), `<si><t>${'x'.repeat(1e5)}</t></si>`),
  ],
  ['one endless text', '500,000 characters', () => workbookPlus(' '.repeat(500_001))],
  ['too many rows with no number', '50,000 rows', () => workbookPlus('<row/>'.repeat(1.1e6))],
])('refuses %s, naming the limit', async (_, limit, make) => {
  await expect(readTable(Buffer.from(await make()), columns, new Findings())).rejects.toThrow(
    limit,
  );
});

it('does not count brackets inside text as nesting', async () => {
  const name = `\\"${'[{,'.repeat(50)}`;
  const { rows } = await readTable(
    Buffer.from(JSON.stringify([{ name }])),
    columns,
    new Findings(),
  );
  expect(rows[0]?.cells.name).toBe(name);
});
