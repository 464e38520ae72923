import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { StartupError } from '../platform/config';
import type { Db } from '../platform/database';
import { mediaFolder } from '../platform/mediaFiles';
import { MIGRATIONS_FOLDER } from '../platform/paths';
import { rowsOf } from '../platform/sql';
import { tooNew, unpackArchive } from './archive';
import { dropEverything, holdsRows } from './catalogue';
import { loadTables } from './loadTables';
import { MEDIA_PATH, type Manifest } from './manifest';
import { forgetMigrations, runMigrations } from './migrations';
import { fileNamesIn, reasonOf, withDatabase, type Storage } from './storage';

export interface RestoreOptions {
  /** Allows the records and media that are there now to be discarded. */
  replace?: boolean;
  migrations?: MigrationMeta[];
}

const occupied = (what: string): StartupError =>
  new StartupError(`${what}. Nothing was changed; add --replace to discard them.`);

/** A running server would go on answering from what it holds in memory. */
async function refuseWhileInUse(db: Db): Promise<void> {
  const others = await rowsOf(
    { db },
    sql`select from pg_stat_activity where datname = current_database() and usename = current_user
        and backend_type = 'client backend' and pid <> pg_backend_pid()`,
  );
  if (others.length > 0) {
    throw new StartupError('DATABASE_URL: the database is in use. Stop every server first.');
  }
}

/** The rows load into the schema they were saved from, and later migrations then run as in an upgrade. */
async function rebuild(
  db: Db,
  folder: string,
  manifest: Manifest,
  migrations: MigrationMeta[],
): Promise<void> {
  await dropEverything(db);
  await forgetMigrations(db);
  await runMigrations(db, migrations.slice(0, manifest.migrations.length));
  await loadTables(db, folder, manifest);
  await runMigrations(db, migrations.slice(manifest.migrations.length));
}

/** Copied, because the media folder may be on another disk, and renamed, so that none is cut short. */
async function copyFiles(names: string[], from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true });
  for (const name of names) {
    const draft = join(to, `${name}.partial`);
    await writeFile(draft, await readFile(join(from, name)), { flush: true });
    await rename(draft, join(to, name));
  }
}

async function removeFiles(names: string[], folder: string): Promise<void> {
  for (const name of names) await rm(join(folder, name), { force: true });
}

const without = (names: string[], unwanted: Set<string>): string[] =>
  names.filter((name) => !unwanted.has(name));

/**
 * The commit is the one step that counts. Before it files are only added, and a name always means
 * the same content, so a failure or a crash leaves the old data whole. Old files go after it.
 */
async function restoreUnpacked(
  storage: Storage,
  folder: string,
  manifest: Manifest,
  { replace, migrations }: Required<RestoreOptions>,
): Promise<void> {
  const [unpackedMedia, media] = [join(folder, MEDIA_PATH), mediaFolder({ config: storage })];
  const wanted = await fileNamesIn(unpackedMedia);

  await withDatabase(storage, async (db) => {
    await refuseWhileInUse(db);
    const present = await fileNamesIn(media);
    const surplus = without(present, new Set(wanted));
    if (!replace && (await holdsRows(db))) throw occupied('The database holds records already');
    if (!replace && surplus.length > 0) throw occupied(`${media} holds other files`);

    await db.transaction(async (db) => {
      await rebuild(db, folder, manifest, migrations);
      await copyFiles(wanted, unpackedMedia, media).catch(async (error: unknown) => {
        await removeFiles(without(await fileNamesIn(media), new Set(present)), media);
        throw error;
      });
    });
    await removeFiles(surplus, media);
  });
}

/** Restores all of an archive, or nothing. */
export async function restore(
  storage: Storage,
  file: string,
  {
    replace = false,
    migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }),
  }: RestoreOptions = {},
): Promise<Manifest> {
  let folder: string | undefined;
  try {
    await mkdir(storage.dataDir, { recursive: true });
    folder = await mkdtemp(join(storage.dataDir, 'restoring-'));
    const manifest = await unpackArchive(file, folder);
    if (manifest.migrations.some((at, index) => migrations[index]?.folderMillis !== at)) {
      throw tooNew(file);
    }
    await restoreUnpacked(storage, folder, manifest, { replace, migrations });
    return manifest;
  } catch (error) {
    if (error instanceof StartupError) throw error;
    throw new StartupError(`Cannot restore ${file}: ${reasonOf(error)}`);
  } finally {
    if (folder) await rm(folder, { recursive: true, force: true, maxRetries: 5 });
  }
}
