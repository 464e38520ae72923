import { nameKey } from '@squash/core/imports/cells/text';
import { HEADER_SEARCH_ROWS, type SheetRow } from './sheet';

export interface Columns<Field extends string> {
  /**
   * Each field's headings, the likeliest first; people are shown the first. Case, spaces and
   * punctuation do not count. A heading listed twice goes to the first field that lacks a column.
   */
  headings: Record<Field, readonly string[]>;
  /** A file needs one field from each of these groups. */
  required: readonly (readonly NoInfer<Field>[])[];
}

/** Where each field is, by column index. */
export type Layout<Field extends string> = Map<Field, number>;

export interface Header<Field extends string> {
  /** The index of the first row under the header. */
  bodyStart: number;
  headings: string[];
  layout: Layout<Field>;
}

const LONGEST_HEADING = 80;

/** "Entry fee (INR)" and "Level / Status" are also known by their parts. */
function partKeys(heading: string): string[] {
  const bare = heading.replace(/\(.*?\)/g, '');
  return [bare, ...bare.split(/[/&]| and /i)].map(nameKey);
}

/** Prepares the known headings once, since a search for the header tries many rows. */
export function layoutFinder<Field extends string>(
  columns: Columns<Field>,
): (headings: string[]) => Layout<Field> {
  const known = (Object.entries(columns.headings) as [Field, readonly string[]][]).flatMap(
    ([field, headings]) => headings.map((heading) => ({ field, key: nameKey(heading) })),
  );
  return (headings) => {
    const layout: Layout<Field> = new Map();
    const taken = new Set<number>();
    for (const keysOf of [(heading: string) => [nameKey(heading)], partKeys]) {
      const columnByKey = new Map<string, number>();
      headings.forEach((heading, at) => {
        if (!heading || heading.length > LONGEST_HEADING || taken.has(at)) return;
        for (const key of keysOf(heading)) if (!columnByKey.has(key)) columnByKey.set(key, at);
      });
      for (const { field, key } of known) {
        const at = columnByKey.get(key);
        if (at === undefined || layout.has(field) || taken.has(at)) continue;
        layout.set(field, at);
        taken.add(at);
      }
    }
    return layout;
  };
}

export const missingFields = <Field extends string>(
  layout: Layout<Field>,
  { required }: Columns<Field>,
): (readonly Field[])[] => required.filter((group) => !group.some((field) => layout.has(field)));

/** The row that names the most fields. Under a group name ("Dates"), "From" and "To" count too. */
export function findHeader<Field extends string>(
  rows: SheetRow[],
  columns: Columns<Field>,
): Header<Field> {
  const layoutOf = layoutFinder(columns);
  const top = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }, index) => ({
    bodyStart: index + 1,
    headings: cells,
    layout: layoutOf(cells),
  }));
  const twoRowHeaders = top.slice(1).flatMap((lower, index) => {
    const upper = top[index];
    const filled = lower.headings.filter(Boolean).length;
    if (!upper?.layout.size || filled < 2 || lower.layout.size < filled) return [];
    const width = Math.max(upper.headings.length, lower.headings.length);
    const headings = Array.from(
      { length: width },
      (_, at) => lower.headings[at] || upper.headings[at] || '',
    );
    return [{ ...lower, headings, layout: layoutOf(headings) }];
  });
  return [...top, ...twoRowHeaders].reduce(
    (best, header) => (header.layout.size > best.layout.size ? header : best),
    { bodyStart: 0, headings: rows[0]?.cells ?? [], layout: new Map() },
  );
}
