import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { importOptions, type ImportOptions, type ImportReport } from '@squash/core/imports/api';
import { IMPORT_KINDS, importKind, type ImportKind } from '@squash/core/imports/kinds';
import { MAX_IMPORT_BYTES } from '@squash/core/imports/limits';
import { reportSections, reportTotals, type ReportLine } from '@squash/core/imports/report';
import { openApplication } from '../application';
import { runImport } from '../imports/runImport';
import { StartupError, readConfig } from '../platform/config';
import { Refusal } from '../platform/refusal';
import { misuse, readArguments } from './arguments';

const USAGE = `Usage: squash-social import [KIND] FILE [options]
  KIND               ${IMPORT_KINDS.join(', ')} (calendar if left out)
  FILE               CSV, TSV, XLSX or JSON
  --commit           Save the rows. Without it, nothing is changed
  --country CODE     The country of rows that give none (IN)
  --year YYYY        The year of the first row, for rows that give none
  --month YYYY-MM    The month of rankings that give none
  --tournament ID    The tournament that entries or draws are for
  --json             Print the report as the API returns it`;

const FLAGS = {
  commit: { type: 'boolean', default: false },
  country: { type: 'string' },
  year: { type: 'string' },
  month: { type: 'string' },
  tournament: { type: 'string' },
  json: { type: 'boolean', default: false },
} as const;

interface Request {
  kind: ImportKind;
  file: string;
  options: ImportOptions;
  json: boolean;
}

function readRequest(args: string[]): Request {
  const { values, positionals } = readArguments(args, FLAGS, USAGE);
  const [file, kindName = 'calendar', ...extra] = positionals.toReversed();
  if (file === undefined || extra.length > 0) throw misuse('Name one file to import.', USAGE);
  const kind = importKind.safeParse(kindName);
  if (!kind.success) throw misuse(`There is no kind of import called "${kindName}".`, USAGE);
  const { tournament: tournamentId, json, ...given } = values;
  const options = importOptions.safeParse({ ...given, tournamentId });
  if (!options.success) {
    const [issue] = options.error.issues;
    throw misuse(`${issue?.path.join('.')}: ${issue?.message}`, USAGE);
  }
  return { kind: kind.data, file, options: options.data, json };
}

/** Reads one byte past the limit, which is enough for the reader to refuse the file. */
const readUpToLimit = (file: string): Promise<Buffer> =>
  buffer(createReadStream(file, { end: MAX_IMPORT_BYTES })).catch((error: Error) => {
    throw new StartupError(`Cannot read ${file}: ${error.message}`);
  });

const lineText = ({ row, title, text, changes }: ReportLine): string[] => [
  `  Row ${row}: ${[title, text].filter(Boolean).join(' · ')}`,
  ...changes.map(({ label, from, to }) => `    ${label}: ${from} → ${to}`),
];

function reportText(report: ImportReport): string {
  const { committed, unreadColumns } = report;
  const sections = reportSections(report)
    .filter(({ name }) => name !== 'unchanged')
    .toReversed()
    .map(({ label, explanation, lines }) =>
      [`${label}. ${explanation}`, ...lines.flatMap(lineText)].join('\n'),
    );
  return [
    ...sections,
    ...(unreadColumns.length > 0 ? [`Columns not read: ${unreadColumns.join(', ')}`] : []),
    committed
      ? `Imported: ${reportTotals(report)}.`
      : `Preview: ${reportTotals(report)}. Nothing was saved; add --commit to import.`,
  ].join('\n\n');
}

export async function run(args: string[]): Promise<void> {
  if (args.includes('--help')) return console.log(USAGE);
  const { kind, file, options, json } = readRequest(args);
  const bytes = await readUpToLimit(file);
  const { context, close } = await openApplication({ ...readConfig(process.env), seedDemo: false });
  try {
    const report = await runImport(context, kind, bytes, options);
    console.log(json ? JSON.stringify(report) : reportText(report));
  } catch (error) {
    throw error instanceof Refusal ? new StartupError(error.message) : error;
  } finally {
    await close();
  }
}
