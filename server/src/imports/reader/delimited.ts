import { tidyCell } from '@squash/core/imports/cells/text';
import { MAX_IMPORT_ROWS, TOO_MANY_ROWS } from '@squash/core/imports/limits';
import Papa from 'papaparse';
import { findHeader, type Columns } from './columns';
import {
  HEADER_SEARCH_ROWS,
  LAST_SHEET_ROW,
  UnreadableFile,
  type Sheet,
  type SheetRow,
} from './sheet';

const SEPARATORS = [',', '\t', ';', '|'];
const HEADER_SEARCH_LENGTH = 64 * 1024;
const MAX_COLUMNS = 1000;

function splitRows(
  text: string,
  delimiter: string,
  take: (row: SheetRow, hasBadQuote: boolean) => void,
): void {
  let number = 0;
  // A quote opens a cell only straight after the separator, and people type a space there.
  Papa.parse<string[]>(text.replace(new RegExp(`([${delimiter}]) +"(?!")`, 'g'), '$1"'), {
    delimiter,
    newline: '\n',
    fastMode: false,
    step: ({ data, errors }) => {
      number += 1;
      if (number > LAST_SHEET_ROW) throw new UnreadableFile(TOO_MANY_ROWS);
      const cells = data.slice(0, MAX_COLUMNS).map(tidyCell);
      if (cells.some(Boolean)) take({ number, cells }, errors.length > 0);
    },
  });
}

/** Titles above the header mislead a count of separators, so the header itself decides. */
function findSeparator<Field extends string>(text: string, columns: Columns<Field>): string {
  const fieldsFound = SEPARATORS.map((separator) => {
    const rows: SheetRow[] = [];
    splitRows(text.slice(0, HEADER_SEARCH_LENGTH), separator, (row) => rows.push(row));
    return findHeader(rows, columns).layout.size;
  });
  return SEPARATORS[fieldsFound.indexOf(Math.max(...fieldsFound))] ?? ',';
}

/** CSV, TSV or cells pasted from a spreadsheet. */
export function readDelimited<Field extends string>(typed: string, columns: Columns<Field>): Sheet {
  // A spreadsheet obeys a first line of "sep=;" and does not show it as a row.
  const text = typed.replace(/\r\n?/g, '\n').replace(/^sep=.\n/i, '');
  const rows: SheetRow[] = [];
  splitRows(text, findSeparator(text, columns), (row, hasBadQuote) => {
    if (hasBadQuote) {
      throw new UnreadableFile(
        `Row ${row.number} has a cell that starts with a quotation mark (") and does not end with one. Close or remove it.`,
      );
    }
    if (rows.push(row) > MAX_IMPORT_ROWS + HEADER_SEARCH_ROWS) {
      throw new UnreadableFile(TOO_MANY_ROWS);
    }
  });
  return { rows };
}
