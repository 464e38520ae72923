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
