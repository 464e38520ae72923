/** A row that is not empty, with the number that a spreadsheet shows beside it. */
export interface SheetRow {
  number: number;
  cells: string[];
}

export interface Sheet {
  /** Set only where a workbook has several. */
  name?: string;
  hidden?: boolean;
  rows: SheetRow[];
}

/** The header may lie under this many rows of titles. */
export const HEADER_SEARCH_ROWS = 50;

/** The last row that a spreadsheet can have. */
export const LAST_SHEET_ROW = 1_048_576;

/** The file as a whole cannot be read. The message names the cause and the way out. */
export class UnreadableFile extends Error {}

const MAX_CHARACTERS = 20_000_000;

/** Adds up the text of cells, since shared, merged and ditto cells let a small file repeat a long text. */
export function textCounter(): (text: string) => string {
  let total = 0;
  return (text) => {
    total += text.length;
    if (total <= MAX_CHARACTERS) return text;
    throw new UnreadableFile(
      `The cells hold more than ${MAX_CHARACTERS.toLocaleString('en')} characters in all. Split the file and import the parts.`,
    );
  };
}
