import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { countryCode, uuid } from '../api/fields';
import { IMPORT_KIND_FACTS, importKind, type ImportKind } from './kinds';

const YEAR_MESSAGE = 'Give the year as four digits, such as 2027';

export const importOptions = z.object({
  commit: z.union([z.boolean(), z.stringbool()], 'Give commit as true or false').default(false),
  country: countryCode.default('IN'),
  year: z.coerce
    .number<number | string>(YEAR_MESSAGE)
    .int(YEAR_MESSAGE)
    .min(1900, YEAR_MESSAGE)
    .max(2099, YEAR_MESSAGE)
    .optional(),
  month: z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Give the month as YYYY-MM, such as 2027-01')
    .optional(),
  tournamentId: uuid.optional(),
});
export type ImportOptions = z.output<typeof importOptions>;

/** `row` is the number that a spreadsheet shows, or the place in a JSON list from 1. */
const rowNote = z.object({ row: z.number(), message: z.string() });
export type RowNote = z.output<typeof rowNote>;

const factChange = z.object({ label: z.string(), from: z.string(), to: z.string() });
export type FactChange = z.output<typeof factChange>;

const listedRow = z.object({
  row: z.number(),
  outcome: z.enum(['created', 'updated', 'unchanged']),
  title: z.string(),
  detail: z.string(),
  changes: z.array(factChange),
});
export type ListedRow = z.output<typeof listedRow>;

export const importReport = z.object({
  committed: z.boolean(),
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  /** Rows that are not imported. */
  problems: z.array(rowNote),
  /** Rows that are imported, but deserve a look. */
  warnings: z.array(rowNote.extend({ title: z.string().optional() })),
  /** Titles, footnotes and other rows that hold no record. */
  passedOver: z.array(rowNote),
  unreadColumns: z.array(z.string()),
  rows: z.array(listedRow),
});
export type ImportReport = z.output<typeof importReport>;

const importOf = (kind: ImportKind): ImportEndpoint => ({
  method: 'POST',
  path: `/admin/imports/${kind}`,
  summary: `Preview or commit an import: ${IMPORT_KIND_FACTS[kind].description}`,
  access: 'staff',
  query: importOptions,
  upload: true,
  reply: importReport,
});

interface ImportEndpoint {
  method: 'POST';
  path: string;
  summary: string;
  access: 'staff';
  query: typeof importOptions;
  upload: true;
  reply: typeof importReport;
}

export const importsApi = {
  kinds: endpoint({
    method: 'GET',
    path: '/admin/imports',
    summary: 'List the kinds of file that this server imports, with their columns',
    access: 'staff',
    reply: z.object({
      items: z.array(z.object({ kind: importKind, columns: z.array(z.string()) })),
      nextCursor: z.null(),
    }),
  }),
  run: importOf,
};
