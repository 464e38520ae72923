import { tidyCell } from '@squash/core/imports/cells/text';
import { MAX_IMPORT_ROWS, TOO_MANY_ROWS } from '@squash/core/imports/limits';
import { Unzip, UnzipInflate } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { columnNumber, fillMergedCells, tabsIn, type Tab, type WorkbookParts } from './workbookXml';
import {
  HEADER_SEARCH_ROWS,
  LAST_SHEET_ROW,
  textCounter,
  UnreadableFile,
  type Sheet,
} from './sheet';

const MAX_UNPACKED_MEGABYTES = 64;
/** The library fills every sheet out to a rectangle, however few of its cells are used. */
const MAX_CELLS = 5_000_000;
/** Excel's cells hold 32,767 characters, and the library slows quadratically on one long text. */
const MAX_TEXT_RUN = 500_000;
/** Deflate grows data about a thousandfold at most, so one step stays small. */
const STEP_BYTES = 8 * 1024;

const ROW_TAG = /<(?:\w+:)?row\b(?:[^<>]*?\sr=["'](\d+))?/g;
const FILLED_CELL_TAG = /<(?:\w+:)?c\b[^<>]*?\sr=["']([A-Z]+)(\d+)["'][^<>/]*>/g;

export const isWorkbook = (bytes: Uint8Array): boolean =>
  Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));

/** Counts what really comes out, since the sizes that an archive declares can be wrong. */
function unpackParts(bytes: Uint8Array): WorkbookParts {
  const parts: WorkbookParts = new Map();
  let unpacked = 0;
  const archive = new Unzip((file) => {
    if (!/\.(?:xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpacked += chunk.length;
      chunks.push(chunk);
      if (isLast) parts.set(file.name, Buffer.concat(chunks.splice(0)).toString());
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    if (unpacked > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
      throw new UnreadableFile(
        `The workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Save the sheet as CSV UTF-8 and import that.`,
      );
    }
  }
  return parts;
}

function refuseLongText(xml: string): void {
  for (let at = 0; at + MAX_TEXT_RUN < xml.length;) {
    const lastTagInReach = xml.lastIndexOf('<', at + MAX_TEXT_RUN);
    if (lastTagInReach <= at) {
      throw new UnreadableFile(
        `The workbook holds a text of more than ${MAX_TEXT_RUN.toLocaleString('en')} characters. Save the sheet as CSV UTF-8 and import that.`,
      );
    }
    at = lastTagInReach;
  }
}

function refuseIfHuge(parts: WorkbookParts): void {
  let cells = 0;
  for (const xml of parts.values()) {
    refuseLongText(xml);
    let [rows, columns, rowsWithEmpty] = [0, 0, 0];
    // A row with no number follows the one before it.
    for (const [, row = 0] of xml.matchAll(ROW_TAG)) {
      rowsWithEmpty = Math.max(rowsWithEmpty + 1, Number(row));
      if (rowsWithEmpty > LAST_SHEET_ROW) throw new UnreadableFile(TOO_MANY_ROWS);
    }
    for (const [, letters = '', row] of xml.matchAll(FILLED_CELL_TAG)) {
      rows = Math.max(rows, Number(row));
      columns = Math.max(columns, columnNumber(letters));
    }
    if (rows > MAX_IMPORT_ROWS + HEADER_SEARCH_ROWS) {
      throw new UnreadableFile(TOO_MANY_ROWS);
    }
    cells += Math.max(rows * columns, rowsWithEmpty);
  }
  if (cells > MAX_CELLS) {
    throw new UnreadableFile(
      `The workbook spans more than ${MAX_CELLS.toLocaleString('en')} cells. Delete the columns and sheets that are not needed.`,
    );
  }
}

/** "2027-02-05", "2027-02-05 18:30" or, for a time alone, "18:30", as the sheet shows them. */
function dateText(date: Date): string {
  const toTheMinute = new Date(Math.round(date.getTime() / 60_000) * 60_000).toISOString();
  const [day, time] = [toTheMinute.slice(0, 10), toTheMinute.slice(11, 16)];
  if (day < '1905') return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

function cellText(value: unknown, counted: (text: string) => string): string {
  if (value === null) return '';
  return value instanceof Date ? dateText(value) : tidyCell(counted(String(value ?? '')));
}

/** Apart, so that the unpacked XML is let go before the library unpacks its own copy. */
function inspect(bytes: Uint8Array): Tab[] {
  const parts = unpackParts(bytes);
  refuseIfHuge(parts);
  return tabsIn(parts);
}

export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const tabs = inspect(bytes);
    const counted = textCounter();
    const sheets = await readWorkbook(Buffer.from(bytes));
    // A tab that holds only a chart has no data.
    const named = sheets.filter(({ data }) => data?.length > 0).length > 1;
    return sheets.map(({ sheet, data = [] }, index) => {
      fillMergedCells(data, tabs[index]?.merged ?? []);
      const rows = data
        .map((cells, at) => ({
          number: at + 1,
          cells: cells.map((cell) => cellText(cell, counted)),
        }))
        .filter(({ cells }) => cells.some(Boolean));
      return { name: named ? tidyCell(sheet) : undefined, hidden: tabs[index]?.hidden, rows };
    });
  } catch (cause) {
    if (cause instanceof UnreadableFile) throw cause;
    throw new UnreadableFile(
      'The file is damaged, or is not an .xlsx workbook. Save it again as .xlsx or CSV UTF-8.',
      { cause },
    );
  }
}
