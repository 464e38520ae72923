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

/** What the reading library leaves out about each of a workbook's tabs, in their order. */
export function tabsIn(parts: WorkbookParts): { hidden: boolean; xml: string }[] {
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
      xml: parts.get(target.startsWith('/') ? target.slice(1) : `xl/${target}`) ?? '',
    };
  });
}

/** A cell merged down several rows is stored in the first alone, but speaks for them all. */
export function fillMergedCells(rows: Row[], worksheet: string): void {
  for (const [, letters = '', first, last] of worksheet.matchAll(MERGED_RANGE)) {
    const column = columnNumber(letters) - 1;
    const value = rows[Number(first) - 1]?.[column];
    if (value === null || value === undefined) continue;
    for (let at = Number(first); at < Number(last); at += 1) {
      const row = rows[at];
      if (row?.[column] !== null) break;
      row[column] = value;
    }
  }
}
