import { nameKey, quoted } from '@squash/core/imports/cells/text';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  TOO_LARGE,
  TOO_MANY_ROWS,
} from '@squash/core/imports/limits';
import type { Findings, RowPlace } from '../findings';
import { findHeader, layoutFinder, missingFields, type Columns, type Header } from './columns';
import { readDelimited } from './delimited';
import { isJson, readRecords, type JsonRecord } from './json';
import { textCounter, UnreadableFile, type Sheet } from './sheet';
import { isWorkbook, readSheets } from './workbook';

export type Cells<Field extends string> = Partial<Record<Field, string>>;

export interface TableRow<Field extends string> extends RowPlace {
  /** Tidied text. A blank cell is '', and a field that the file has no column for is undefined. */
  cells: Cells<Field>;
  /** Every cell that is not blank, in read and unread columns alike. */
  filled: string[];
}

export interface Table<Field extends string> {
  rows: TableRow<Field>[];
  /** As typed in the file. */
  headings: string[];
}

/** Longer than any fact may be, so a cut cell is still refused as too long. */
const LONGEST_CELL = 4000;
/** Around text copied from a chat. */
const CODE_FENCE = /^```\w*\r?\n(.*)```\s*$/s;
const DITTO = /^(?:-+ ?do ?-+|ditto|〃|["”]|same as above)$/i;

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new UnreadableFile(
      'The file is neither UTF-8 text nor an .xlsx workbook. In your spreadsheet, save it as “CSV UTF-8” or as .xlsx.',
      { cause },
    );
  }
}

function missingColumns<Field extends string>(
  { layout, headings }: Omit<Header<Field>, 'bodyStart'>,
  columns: Columns<Field>,
): UnreadableFile {
  const needed = missingFields(layout, columns).map((group) =>
    group.map((field) => `“${columns.headings[field][0]}”`).join(' or '),
  );
  const found = headings.filter(Boolean).slice(0, 12).map(quoted).join(', ');
  return new UnreadableFile(
    `The file needs a column headed ${needed.join(', and one headed ')}. The likeliest header row has: ${found || 'nothing'}.`,
  );
}

function rowsUnder<Field extends string>(
  { bodyStart, headings, layout }: Header<Field>,
  sheet: Sheet,
  findings: Findings,
): TableRow<Field>[] {
  const rows: TableRow<Field>[] = [];
  const fields = [...layout];
  const counted = textCounter();
  const isHeaderAgain = (cells: string[]): boolean =>
    fields.every(([, at]) => nameKey(cells[at] ?? '') === nameKey(headings[at] ?? ''));

  for (const { number, cells } of sheet.rows.slice(bodyStart)) {
    if (isHeaderAgain(cells)) continue;
    const filled = cells.filter(Boolean);
    const row: TableRow<Field> = { number, sheet: sheet.name, cells: {}, filled };
    for (const [field, at] of fields) {
      const text = cells[at]?.slice(0, LONGEST_CELL) ?? '';
      row.cells[field] = counted(DITTO.test(text) ? (rows.at(-1)?.cells[field] ?? '') : text);
    }
    if (cells.slice(headings.length).some(Boolean)) {
      const fix = 'Put quotation marks around a cell that contains the separator';
      findings.problem(row, `This row has more cells than the header. ${fix}`);
    } else {
      rows.push(row);
    }
  }
  return rows;
}

function fromSheets<Field extends string>(
  sheets: Sheet[],
  columns: Columns<Field>,
  findings: Findings,
): Table<Field> {
  for (const { name } of sheets.filter(({ hidden }) => hidden)) {
    findings.passOver({ number: 1, sheet: name }, 'This sheet is hidden, and was not read');
  }
  const found = sheets
    .filter(({ rows, hidden }) => rows.length > 0 && !hidden)
    .map((sheet) => ({ sheet, header: findHeader(sheet.rows, columns) }));
  const usable = found.filter(({ header }) => missingFields(header.layout, columns).length === 0);
  if (!found[0]) throw new UnreadableFile('The file is empty.');
  if (usable.length === 0) throw missingColumns(found[0].header, columns);

  const bodyRows = usable.map(({ sheet, header }) => sheet.rows.length - header.bodyStart);
  const rowCount = bodyRows.reduce((sum, count) => sum + count);
  if (rowCount > MAX_IMPORT_ROWS) throw new UnreadableFile(TOO_MANY_ROWS);
  if (rowCount === 0) throw new UnreadableFile('The file has no rows under its header.');

  for (const { sheet } of found.filter((one) => !usable.includes(one))) {
    const message = 'This sheet was not read, as it lacks the columns that are needed';
    findings.passOver({ number: 1, sheet: sheet.name }, message);
  }
  for (const { header } of usable) noteUnread(header, findings);
  return {
    rows: usable.flatMap(({ sheet, header }) => rowsUnder(header, sheet, findings)),
    headings: usable.flatMap(({ header }) => header.headings),
  };
}

function noteUnread<Field extends string>(
  { headings, layout }: Omit<Header<Field>, 'bodyStart'>,
  findings: Findings,
): void {
  const read = new Set(layout.values());
  findings.leaveUnread(headings.filter((heading, at) => heading && !read.has(at)));
}

function fromRecords<Field extends string>(
  records: JsonRecord[],
  columns: Columns<Field>,
  findings: Findings,
): Table<Field> {
  const headings = [...new Set(records.flatMap((record) => [...record.keys()]))];
  const header = { headings, layout: layoutFinder(columns)(headings) };
  if (missingFields(header.layout, columns).length > 0) throw missingColumns(header, columns);
  noteUnread(header, findings);
  const rows = records.map((record, index) => {
    const cells: Cells<Field> = {};
    for (const [field, at] of header.layout)
      cells[field] = record.get(headings[at] ?? '')?.slice(0, LONGEST_CELL);
    return { number: index + 1, cells, filled: [...record.values()].filter(Boolean) };
  });
  return { rows, headings };
}

/** Reads CSV, TSV, pasted cells, XLSX, JSON or GeoJSON. The content decides, not the file name. */
export async function readTable<Field extends string>(
  bytes: Uint8Array,
  columns: Columns<Field>,
  findings: Findings,
): Promise<Table<Field>> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new UnreadableFile(TOO_LARGE);
  if (isWorkbook(bytes)) return fromSheets(await readSheets(bytes), columns, findings);
  const text = decode(bytes).replace(CODE_FENCE, '$1');
  return isJson(text)
    ? fromRecords(readRecords(text), columns, findings)
    : fromSheets([readDelimited(text, columns)], columns, findings);
}
