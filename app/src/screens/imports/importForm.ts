import { importOptions } from '@squash/core/imports/api';
import { IMPORT_KIND_FACTS, importKind, type ImportOptionName } from '@squash/core/imports/kinds';
import { MAX_IMPORT_BYTES, TOO_LARGE } from '@squash/core/imports/limits';
import { z } from 'zod';
import type { ImportRequest } from '../../services/imports';
import { storePasted } from './pastedFile';

const fields = z.object({
  kind: importKind,
  source: z.enum(['file', 'paste']),
  file: z
    .object({ uri: z.string(), name: z.string(), mimeType: z.string(), size: z.number() })
    .nullable(),
  pasted: z.string(),
  tournamentId: z.string(),
  country: z.string(),
  year: z.string(),
  month: z.string(),
});
export type ImportFormValues = z.output<typeof fields>;

/** Only the options of the chosen kind count, so a hidden field never blocks the form. */
const typedOptions = (values: ImportFormValues): Partial<Record<ImportOptionName, string>> =>
  Object.fromEntries(
    IMPORT_KIND_FACTS[values.kind].options.map((name) => [name, values[name].trim() || undefined]),
  );

export const importForm = fields.superRefine((values, check) => {
  const refuse = (field: PropertyKey, message: string): void =>
    check.addIssue({ code: 'custom', path: [field], message });
  const { source, file, pasted } = values;
  const options = typedOptions(values);

  if (source === 'file' && !file) refuse('file', 'Choose a file');
  if (source === 'file' && file && file.size > MAX_IMPORT_BYTES) refuse('file', TOO_LARGE);
  if (source === 'paste' && !pasted.trim()) refuse('pasted', 'Paste the cells with their header');
  if ('tournamentId' in options && !options.tournamentId) {
    refuse('tournamentId', 'Choose a tournament');
  }
  for (const { path, message } of importOptions.safeParse(options).error?.issues ?? []) {
    refuse(path[0] ?? 'kind', message);
  }
});

export function requestFrom(values: ImportFormValues): ImportRequest {
  const { kind, source, file, pasted } = values;
  const { commit, ...options } = importOptions.parse(typedOptions(values));
  return {
    kind,
    options,
    file:
      source === 'file' && file
        ? file
        : { uri: storePasted(pasted), name: 'Pasted cells', mimeType: 'text/plain' },
  };
}
