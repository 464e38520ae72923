import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { StartupError } from '../platform/config';
import type { Db } from '../platform/database';
import { mediaFolder } from '../platform/mediaFiles';
import { rowsOf } from '../platform/sql';
import { writeArchive, type Entry } from './archive';
import { listSequences, listTables, type Table } from './catalogue';
import { FORMAT, MANIFEST_PATH, MEDIA_PATH, partPath, type Manifest } from './manifest';
import { listMigrationsRun } from './migrations';
import { fileNamesIn, reasonOf, withDatabase, type Storage } from './storage';

const ROWS_PER_PART = 2000;

/** Values are saved as text, which must read the same on any other server. */
const SETTINGS = [
  "datestyle = 'ISO'",
  "intervalstyle = 'iso_8601'",
  "timezone = 'UTC'",
  'extra_float_digits = 3',
];

async function* tableEntries(db: Db, table: Table, manifest: Manifest): AsyncGenerator<Entry> {
  const columns = table.columns.map(({ name }) => name);
  const saved = { name: table.name, columns, parts: 0, rows: 0 };
  manifest.tables.push(saved);
  const values = columns.map((name) => sql`${sql.identifier(name)}::text`);
  await db.execute(sql`declare saving no scroll cursor for
    select to_json(array[${sql.join(values, sql`, `)}])::text as line from ${sql.identifier(table.name)}`);
  for (;;) {
    const rows = await rowsOf<{ line: string }>({ db }, sql.raw(`fetch ${ROWS_PER_PART} saving`));
    if (rows.length === 0) break;
    saved.rows += rows.length;
    const content = Buffer.from(`[${rows.map(({ line }) => line).join(',\n')}]\n`);
    yield { path: partPath(table.name, saved.parts++), content };
  }
  await db.execute(sql`close saving`);
}

/** A file is stored before any row names it and never changes, so a later listing has them all. */
async function* mediaEntries(folder: string, manifest: Manifest): AsyncGenerator<Entry> {
  for (const name of await fileNamesIn(folder)) {
    const content = await readFile(join(folder, name)).catch((error: NodeJS.ErrnoException) => {
      // Its owner has deleted it since the listing.
      if (error.code !== 'ENOENT') throw error;
    });
    if (!content) continue;
    manifest.mediaFiles += 1;
    yield { path: `${MEDIA_PATH}/${name}`, content };
  }
}

/** Fills in the manifest on the way, and ends with it. */
async function* entries(db: Db, storage: Storage, manifest: Manifest): AsyncGenerator<Entry> {
  for (const table of await listTables(db)) yield* tableEntries(db, table, manifest);
  yield* mediaEntries(mediaFolder({ config: storage }), manifest);
  yield { path: MANIFEST_PATH, content: Buffer.from(JSON.stringify(manifest, null, 2)) };
}

async function saveSnapshot(db: Db, storage: Storage, file: string): Promise<Manifest> {
  for (const setting of SETTINGS) await db.execute(sql.raw(`set local ${setting}`));
  const manifest: Manifest = {
    format: FORMAT,
    createdAt: new Date().toISOString(),
    migrations: await listMigrationsRun(db),
    tables: [],
    // Sequences ignore snapshots. Read after this one began, they are past every row in it.
    sequences: await listSequences(db),
    mediaFiles: 0,
  };
  if (manifest.migrations.length === 0) {
    throw new StartupError('DATABASE_URL: no server has used this database yet.');
  }
  await writeArchive(file, entries(db, storage, manifest));
  return manifest;
}

/** Saves the database as it was at one moment, and the media. Servers on PostgreSQL may keep running. */
export async function backUp(storage: Storage, file: string): Promise<Manifest> {
  if (existsSync(file)) throw new StartupError(`${file} exists already. Choose another name.`);
  if (!storage.databaseUrl && !existsSync(join(storage.dataDir, 'database'))) {
    throw new StartupError(`DATA_DIR: there is no database in ${storage.dataDir}.`);
  }
  try {
    return await withDatabase(storage, (db) =>
      db.transaction((db) => saveSnapshot(db, storage, file), {
        isolationLevel: 'repeatable read',
        accessMode: 'read only',
      }),
    );
  } catch (error) {
    if (error instanceof StartupError) throw error;
    throw new StartupError(`Cannot back up to ${file}: ${reasonOf(error)}`);
  }
}
