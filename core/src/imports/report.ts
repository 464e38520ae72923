import { counted } from '../wording/counted';
import type { FactChange, ImportReport } from './api';
import { MAX_LISTED_ROWS } from './limits';

export type SectionName =
  'problems' | 'warnings' | 'updated' | 'created' | 'unchanged' | 'passedOver';

export interface ReportLine {
  row: number;
  title?: string;
  text: string;
  changes: FactChange[];
}

export interface ReportSection {
  name: SectionName;
  label: string;
  explanation: string;
  count: number;
  lines: ReportLine[];
}

const SECTIONS: [SectionName, string, string][] = [
  ['problems', 'Problems', 'These rows are not imported. Mend them and import the file again.'],
  ['warnings', 'Warnings', 'These rows are imported, but deserve a look.'],
  ['updated', 'Changed', 'These rows change what is stored.'],
  ['created', 'New', 'These rows are new.'],
  ['unchanged', 'Unchanged', 'These rows agree with what is stored.'],
  ['passedOver', 'Passed over', 'These rows look like titles, keys or footnotes.'],
];

function linesOf(report: ImportReport, name: SectionName): ReportLine[] {
  const notes = report[name];
  return Array.isArray(notes)
    ? notes.map(({ message, ...note }) => ({ ...note, text: message, changes: [] }))
    : report.rows
        .filter(({ outcome }) => outcome === name)
        .map(({ row, title, detail, changes }) => ({ row, title, text: detail, changes }));
}

/** The parts of a report that hold anything, the most urgent first. */
export const reportSections = (report: ImportReport): ReportSection[] =>
  SECTIONS.map(([name, label, explanation]) => {
    const lines = linesOf(report, name);
    const total = report[name];
    const count = Array.isArray(total) ? total.length : total;
    const cut = ` The first ${MAX_LISTED_ROWS.toLocaleString('en')} are listed.`;
    return {
      name,
      label,
      count,
      lines,
      explanation: explanation + (count > lines.length ? cut : ''),
    };
  }).filter(({ count }) => count > 0);

/** "8 new, 1 changed, 0 unchanged, 1 problem, 2 warnings" */
export const reportTotals = (report: ImportReport): string =>
  [
    `${report.created.toLocaleString('en')} new`,
    `${report.updated.toLocaleString('en')} changed`,
    `${report.unchanged.toLocaleString('en')} unchanged`,
    counted(report.problems.length, 'problem'),
    counted(report.warnings.length, 'warning'),
  ].join(', ');
