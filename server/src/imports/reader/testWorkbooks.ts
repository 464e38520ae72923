import { strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';

const SHEET = 'xl/worksheets/sheet1.xml';
const STRINGS = 'xl/sharedStrings.xml';

export const workbookOf = (csv: string): Promise<Buffer> =>
  writeWorkbook(csv.split('\n').map((line) => line.split(','))).toBuffer();

/** A workbook of one tournament, with more XML after its rows and after its six shared strings. */
export async function workbookPlus(rows: string, strings = ''): Promise<Uint8Array> {
  const parts = unzipSync(await workbookOf('Name,City,Start Date\nLake Open,Pune,2031-03-05'));
  const before = (path: string, tag: string, xml: string): Uint8Array =>
    strToU8(
      Buffer.from(parts[path] ?? [])
        .toString()
        .replace(tag, xml + tag),
    );
  return zipSync({
    ...parts,
    [SHEET]: before(SHEET, '</sheetData>', rows),
    [STRINGS]: before(STRINGS, '</sst>', strings),
  });
}

export const rowWith = (row: number, column: string, sharedString: number): string =>
  `<row r="${row}"><c r="${column}${row}" t="s"><v>${sharedString}</v></c></row>`;
