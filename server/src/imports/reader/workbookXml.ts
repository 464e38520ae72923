import type { Row } from 'read-excel-file/node';

/** The XML of a workbook, by path in its archive. */
export type WorkbookParts = Map<string, string>;

const MERGED_RANGE = /<(?:\w+:)?mergeCell ref=["']([A-Z]+)(\d+):[A-Z]+(\d+)/g;

export const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

const tagsIn = (xml: string | undefined, name: string): string[] =>
  xml?.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];

const attribute = (tag: string, name: string): string | undefined =>
  new RegExp(`\\s${name}=["']([^"']*)`).exec(tag)?.[1];

/** A column from 0, and the first and last rows as a spreadsheet numbers them. */
type MergedCell = [column: number, first: number, last: number];

export interface Tab {
  hidden: boolean;
  merged: MergedCell[];
}

const mergedCellsIn = (worksheet = ''): MergedCell[] =>
  Array.from(worksheet.matchAll(MERGED_RANGE), ([, letters = '', first, last]) => [
    columnNumber(letters) - 1,
    Number(first),
    Number(last),
  ]);

/** What the reading library leaves out about each of a workbook's tabs, in their order. */
export function tabsIn(parts: WorkbookParts): Tab[] {
  const targets = new Map(
    tagsIn(parts.get('xl/_rels/workbook.xml.rels'), 'Relationship').map((tag) => [
      attribute(tag, 'Id'),
      attribute(tag, 'Target'),
    ]),
  );
  return tagsIn(parts.get('xl/workbook.xml'), 'sheet').map((tag) => {
    const target = targets.get(attribute(tag, '\\w+:id')) ?? '';
    return {
      hidden: /hidden/i.test(attribute(tag, 'state') ?? ''),
      merged: mergedCellsIn(parts.get(target.startsWith('/') ? target.slice(1) : `xl/${target}`)),
    };
  });
}

/** A cell merged down several rows is stored in the first alone, but speaks for them all. */
export function fillMergedCells(rows: Row[], merged: MergedCell[]): void {
  for (const [column, first, last] of merged) {
    const value = rows[first - 1]?.[column];
    if (value === null || value === undefined) continue;
    for (let at = first; at < last; at += 1) {
      const row = rows[at];
      if (row?.[column] !== null) break;
      row[column] = value;
    }
  }
}
