import { z } from 'zod';

/** Raise it when the archive's layout changes, and keep reading the older layouts. */
export const FORMAT = 1;
export const MANIFEST_PATH = 'manifest.json';
export const MEDIA_PATH = 'media';

const count = z.int().nonnegative();

export const manifestSchema = z.object({
  format: z.literal(FORMAT),
  createdAt: z.iso.datetime(),
  /** The journal time of each migration that the database had run. */
  migrations: z.array(z.int()).min(1),
  tables: z.array(
    z.object({ name: z.string(), columns: z.array(z.string()), parts: count, rows: count }),
  ),
  sequences: z.array(z.object({ name: z.string(), lastValue: z.string().nullable() })),
  mediaFiles: count,
});

export type Manifest = z.infer<typeof manifestSchema>;
export type SavedTable = Manifest['tables'][number];

/** A part is a JSON array of rows. A row is an array of PostgreSQL's text for each value, or null. */
export const partPath = (table: string, part: number): string => `tables/${table}/${part}.json`;

export function describeContents({ tables, mediaFiles }: Manifest): string {
  const rows = tables.reduce((sum, table) => sum + table.rows, 0);
  return `${rows} rows of ${tables.length} tables and ${mediaFiles} media file${mediaFiles === 1 ? '' : 's'}`;
}
