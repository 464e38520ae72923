import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@squash/core/imports/limits';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import writeWorkbook, { type SheetData } from 'write-excel-file/node';
import { Findings } from '../findings';
import { UnreadableFile } from './sheet';
import { readTable } from './table';

const columns = {
  headings: {
    name: ['Name', 'Player'],
    from: ['From'],
    to: ['To'],
    lat: ['Lat'],
    lng: ['Lng'],
  },
  required: [['name'], ['from', 'lat']],
} as const;

async function read(content: string | Uint8Array) {
  const findings = new Findings();
  const { rows } = await readTable(Buffer.from(content), columns, findings);
  const numbered = rows.map(({ number, cells }) => ({ number, ...cells }));
  return { rows: numbered, report: findings.report(false) };
}

const workbookOf = (...sheets: [string, SheetData][]) =>
  writeWorkbook(
    sheets.map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();

async function workbookWith(edit: (sheetXml: string) => string) {
  const parts = unzipSync(
    await workbookOf([
      'One',
      [
        ['Name', 'From'],
        ['Asha', 'Pune'],
      ],
    ]),
  );
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(edit(strFromU8(parts[path]!))) }, { level: 1 });
}

describe('text', () => {
  it('gives the same cells and true row numbers however the file was saved', async () => {
    const cell = fc.stringMatching(/^[a-zé][a-z,;|" ]{0,12}[0-9]$/);
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(cell, cell), { minLength: 1, maxLength: 6 }),
        fc.constantFrom(',', ';', '\t', '|'),
        fc.constantFrom('\n', '\r\n', '\r'),
        fc.subarray([['Season list, draft; 2'], [''], ['Updated', 'today']]),
        fc.constantFrom('', '\ufeff'),
        async (pairs, delimiter, newline, titles, mark) => {
          const grid = [...titles, [' PLAYER ', 'from'], ...pairs];
          const { rows } = await read(mark + Papa.unparse(grid, { delimiter, newline }));
          const squeezed = (text: string) => text.replace(/ /g, '');
          expect(rows.map((row) => [row.number, squeezed(row.name!), squeezed(row.from!)])).toEqual(
            pairs.map((pair, index) => [titles.length + 2 + index, ...pair.map(squeezed)]),
          );
        },
      ),
      { seed: 2027, numRuns: 200 },
    );
  });

  it('counts a cell of several lines as one row, and repeats the cell above a ditto', async () => {
    const { rows } = await read('sep=;\nName;From\n"Asha\nRao"; "Pune; MH"\n\nName;From\nDev;-do-');
    expect(rows).toEqual([
      { number: 2, name: 'Asha Rao', from: 'Pune; MH' },
      { number: 5, name: 'Dev', from: 'Pune; MH' },
    ]);
  });

  it('joins a header of two rows, and names the columns that it does not read', async () => {
    const { rows, report } = await read('Name,Dates,,Shoe\n,From,To,\nAsha,1,2,38');
    expect(rows).toEqual([{ number: 3, name: 'Asha', from: '1', to: '2' }]);
    expect(report.unreadColumns).toEqual(['Shoe']);
  });

  it('refuses a row whose cells have shifted', async () => {
    const { rows, report } = await read('Name,From\nRao, Asha,Pune\nDev,Agra');
    expect(rows.map(({ name }) => name)).toEqual(['Dev']);
    expect(report.problems).toEqual([{ row: 2, message: expect.stringMatching(/more cells/) }]);
  });
});

describe('JSON', () => {
  it('reads a list inside a wrapper, and tells a missing key from a null', async () => {
    const data = [
      { Name: 'Asha', From: { id: 4, name: 'Pune' }, To: null },
      { Name: 7, From: ['Agra', 'Goa'] },
    ];
    expect((await read(JSON.stringify({ errors: [], result: { data } }))).rows).toEqual([
      { number: 1, name: 'Asha', from: 'Pune', to: '' },
      { number: 2, name: '7', from: 'Agra, Goa', to: undefined },
    ]);
  });

  it('reads it inside the code fence of a chat', async () => {
    const { rows } = await read('```json\n[{"Name": "Asha", "From": "Pune"}]\n```\n');
    expect(rows).toEqual([{ number: 1, name: 'Asha', from: 'Pune' }]);
  });

  it('gives a GeoJSON feature its properties and its centre', async () => {
    const feature = (coordinates: unknown) => ({
      type: 'Feature',
      properties: { name: 'Court' },
      geometry: { coordinates },
    });
    const outline = [
      [
        [73, 18],
        [74, 18],
        [74, 19],
        [73, 18],
      ],
    ];
    const { rows } = await read(
      JSON.stringify({ features: [feature([77.5, 12]), feature(outline)] }),
    );
    expect(rows).toMatchObject([
      { name: 'Court', lat: '12', lng: '77.5' },
      { lat: '18.5', lng: '73.5' },
    ]);
  });
});

describe('workbooks', () => {
  it('reads every sheet that has the columns, with dates as days', async () => {
    const { rows, report } = await read(
      await workbookOf(
        ['Cover', [['Read me']]],
        ['Spring', [['Title'], [], ['Name', 'From'], [], ['Asha', new Date('2027-02-05')]]],
        [
          'Autumn',
          [
            ['From', 'Name'],
            [new Date('2027-10-01T18:30Z'), 'Dev'],
          ],
        ],
      ),
    );
    expect(rows).toEqual([
      { number: 5, name: 'Asha', from: '2027-02-05' },
      { number: 2, name: 'Dev', from: '2027-10-01 18:30' },
    ]);
    expect(report.passedOver[0]?.message).toMatch(/^Sheet “Cover”/);
  });

  it('passes over a hidden sheet, and says so', async () => {
    const listOf = (name: string) => [
      ['Name', 'From'],
      [name, 'Pune'],
    ];
    const parts = unzipSync(await workbookOf(['Draft', listOf('Dev')], ['Final', listOf('Asha')]));
    const tabs = strFromU8(parts['xl/workbook.xml']!).replace('name="Draft"', '$& state="hidden"');
    const { rows, report } = await read(zipSync({ ...parts, 'xl/workbook.xml': strToU8(tabs) }));
    expect(rows.map(({ name }) => name)).toEqual(['Asha']);
    expect(report.passedOver[0]?.message).toMatch(/“Draft”.*hidden/);
  });

  it('gives a merged cell to every row that it spans', async () => {
    const merged = { value: 'Pune', rowSpan: 2 };
    const body = [
      ['Name', 'From'],
      ['Asha', merged],
      ['Dev', null],
      ['Ira', null],
    ];
    const { rows } = await read(await workbookOf(['Cover', [['Read me']]], ['List', body]));
    expect(rows.map(({ from }) => from)).toEqual(['Pune', 'Pune', '']);
  });

  it('refuses a small file that unpacks to something huge', async () => {
    const file = await workbookWith((xml) => xml + ' '.repeat(70_000_000));
    expect(file.length).toBeLessThan(MAX_IMPORT_BYTES);
    await expect(read(file)).rejects.toThrow(/unpacks to more than 64 MB/);
  });

  it.each([
    ['A', 900_000, /50,000 rows/],
    ['XFD', 40_000, /5,000,000 cells/],
  ])('refuses a stray cell at %s%i', async (column, row, limit) => {
    const stray = `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row></sheetData>`;
    const file = await workbookWith((xml) => xml.replace('</sheetData>', stray));
    await expect(read(file)).rejects.toThrow(limit);
  });
});

describe('refusals', () => {
  it.each([
    ['nothing', ' \n\n', /empty/],
    ['a header alone', 'Name,From\n', /no rows/],
    ['other columns', 'Name,Town\nAsha,Pune', /headed “From” or “Lat”.*“Town”/],
    ['an open quote', 'Name,From\nAsha,Pune\n"Dev,Agra\nIra,Goa', /Row 3.*quotation mark/],
    ['text that is not UTF-8', Buffer.from('Name,From\nZoë,Pune', 'latin1'), /CSV UTF-8/],
    ['broken JSON', '[{"Name": "Asha",', /not valid JSON/],
    ['JSON with no list', '{"Name": "Asha"}', /no list/],
    ['another archive', zipSync({ 'a.txt': strToU8('a') }), /not an .xlsx/],
    ['too many bytes', new Uint8Array(MAX_IMPORT_BYTES + 1), /10 MB/],
    ['too many rows', `Name,From\n${'a,b\n'.repeat(MAX_IMPORT_ROWS + 1)}`, /50,000 rows/],
  ])('names the cause for %s', async (_, content, cause) => {
    await expect(read(content)).rejects.toThrow(cause);
  });

  it('takes a file with exactly the most rows', async () => {
    const { rows } = await read(`Title\nName,From\n${'a,b\n'.repeat(MAX_IMPORT_ROWS)}`);
    expect(rows).toHaveLength(MAX_IMPORT_ROWS);
  });

  it('reads or refuses a damaged file, and never crashes', async () => {
    const files = [
      Buffer.from('Name,From\n"Asha",Pune\nDev,Agra'),
      Buffer.from('[{"Name":"Asha","From":["Pune"]}]'),
      Buffer.from(await workbookWith((xml) => xml)),
    ];
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...files), damage, async (file, changes) => {
        const bytes = Buffer.from(file);
        for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
        const outcome = await read(bytes).catch((error: unknown) => error);
        if (outcome instanceof Error) expect(outcome).toBeInstanceOf(UnreadableFile);
        else expect(outcome).toHaveProperty('rows');
      }),
      { seed: 2027, numRuns: 300 },
    );
  });
});
