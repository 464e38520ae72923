import type { ImportOptions, ImportReport } from '@squash/core/imports/api';
import { IMPORT_KIND_FACTS, type ImportKind } from '@squash/core/imports/kinds';
import { findCountry } from '../places/cities';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { takeTurn } from '../platform/sql';
import { Findings } from './findings';
import { importerFor } from './importers';
import { UnreadableFile } from './reader/sheet';
import { readTable } from './reader/table';

function checkOptions(kind: ImportKind, { tournamentId, country }: ImportOptions): void {
  if (IMPORT_KIND_FACTS[kind].options.includes('tournamentId') && !tournamentId) {
    throw new Refusal(400, 'Choose the tournament that the file is for');
  }
  if (findCountry(country) !== country) throw new Refusal(400, `${country} is not a country code`);
}

/** Previews a file or, with `commit`, imports it in one transaction. */
export async function runImport(
  context: Context,
  kind: ImportKind,
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<ImportReport> {
  const importer = importerFor(context, kind);
  checkOptions(kind, options);
  const findings = new Findings();
  const table = await readTable(bytes, importer.columns, findings).catch((error: unknown) => {
    throw error instanceof UnreadableFile ? new Refusal(422, error.message) : error;
  });
  const input = { table, options, findings };

  if (options.commit) {
    await context.transaction(async (context) => {
      // Planned after the wait, so that the second of two commits sees the rows of the first.
      await takeTurn(context, 'import');
      const save = await importer.plan(context, input);
      await save();
    });
  } else {
    await importer.plan(context, input);
  }
  return findings.report(options.commit);
}
