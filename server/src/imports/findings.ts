import type { ImportReport, ListedRow, RowNote } from '@squash/core/imports/api';
import { MAX_LISTED_ROWS } from '@squash/core/imports/limits';

export interface RowPlace {
  number: number;
  /** Set only where a workbook has several sheets. */
  sheet?: string;
}

export type RowSummary = Pick<ListedRow, 'title' | 'detail'>;

const MAX_UNREAD_COLUMNS = 50;

const noteOn = ({ number, sheet }: RowPlace, message: string): RowNote => ({
  row: number,
  message: sheet ? `Sheet “${sheet}”: ${message}` : message,
});

/** What an import found, row by row. It becomes the report. */
export class Findings {
  private readonly counts = { created: 0, updated: 0, unchanged: 0 };
  private readonly listed: ListedRow[] = [];
  private readonly problems: RowNote[] = [];
  private readonly warnings: [RowPlace, string][] = [];
  private readonly passedOver: RowNote[] = [];
  private readonly titles = new Map<RowPlace, string>();
  private readonly refused = new Set<RowPlace>();
  private readonly unreadColumns = new Set<string>();

  /** The row is not imported, and its warnings are left out. */
  problem(row: RowPlace, message: string): void {
    this.refused.add(row);
    this.problems.push(noteOn(row, message));
  }

  warning(row: RowPlace, message: string): void {
    this.warnings.push([row, message]);
  }

  /** The row holds no record: it is a title, a key or a footnote. */
  passOver(row: RowPlace, message: string): void {
    this.passedOver.push(noteOn(row, message));
  }

  leaveUnread(headings: string[]): void {
    for (const heading of headings) this.unreadColumns.add(heading);
  }

  created(row: RowPlace, summary: RowSummary): void {
    this.list(row, { outcome: 'created', ...summary, changes: [] });
  }

  /** The row was imported before. With no changes it counts as unchanged. */
  matched(row: RowPlace, summary: RowSummary, changes: ListedRow['changes']): void {
    const outcome = changes.length > 0 ? 'updated' : 'unchanged';
    this.list(row, { outcome, ...summary, changes });
  }

  report(committed: boolean): ImportReport {
    const byRow = (a: { row: number }, b: { row: number }): number => a.row - b.row;
    return {
      committed,
      ...this.counts,
      problems: this.problems.toSorted(byRow),
      warnings: this.warnings
        .filter(([row]) => !this.refused.has(row))
        .map(([row, message]) => ({ ...noteOn(row, message), title: this.titles.get(row) }))
        .sort(byRow),
      passedOver: this.passedOver,
      unreadColumns: [...this.unreadColumns].slice(0, MAX_UNREAD_COLUMNS),
      rows: this.listed,
    };
  }

  private list(row: RowPlace, found: Omit<ListedRow, 'row'>): void {
    this.titles.set(row, found.title);
    const count = (this.counts[found.outcome] += 1);
    if (count <= MAX_LISTED_ROWS) this.listed.push({ row: row.number, ...found });
  }
}
