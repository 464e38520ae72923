import type { ImportOptions } from '@squash/core/imports/api';
import { IMPORT_KINDS, type ImportKind } from '@squash/core/imports/kinds';
import { perServer, type Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import type { Findings } from './findings';
import type { Columns } from './reader/columns';
import type { Table } from './reader/table';

export interface ImportInput<Field extends string> {
  table: Table<Field>;
  options: ImportOptions;
  findings: Findings;
}

/** Writes what was planned. It is called on a commit only, in the transaction of its plan. */
export type Save = () => Promise<unknown>;

/** One kind of import. Register it in its area's `start`. */
export interface Importer<Field extends string = string> {
  kind: ImportKind;
  columns: Columns<Field>;
  /** Compares the rows with what is stored and tells `findings` of each. It writes nothing. */
  plan(context: Context, input: ImportInput<Field>): Promise<Save>;
}

const importersOf = perServer(() => new Map<ImportKind, Importer>());

export function registerImporter<Field extends string>(
  context: Context,
  importer: Importer<Field>,
): void {
  importersOf(context).set(importer.kind, importer);
}

export function importerFor(context: Context, kind: ImportKind): Importer {
  const importer = importersOf(context).get(kind);
  if (!importer) throw new Refusal(404, `This server does not import ${kind}`);
  return importer;
}

export const registeredKinds = (context: Context): { kind: ImportKind; columns: string[] }[] =>
  IMPORT_KINDS.filter((kind) => importersOf(context).has(kind)).map((kind) => ({
    kind,
    columns: Object.values(importerFor(context, kind).columns.headings).flatMap((headings) =>
      headings.slice(0, 1),
    ),
  }));
