import { randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { extract } from 'tar';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { mediaApi } from '@squash/core/media/api';
import { openApplication } from '../application';
import { readConfig } from '../platform/config';
import { storeMediaFile } from '../platform/mediaFiles';
import { MIGRATIONS_FOLDER } from '../platform/paths';
import { createServer } from '../server';
import { overHttp, testApi } from '../testing/apiClient';
import { scratchDatabase } from '../testing/scratchPostgres';
import { writeArchive } from './archive';
import { backUp } from './backUp';
import { restore } from './restore';
import { withDatabase, type Storage } from './storage';

const { TEST_DATABASE_URL } = process.env;
const AWKWARD_TEXT = ['', 'null', 'NULL', '\\N', '"a",\\\n\t{b}', "'; -- $1", 'स्क्वॉश 🏆'];

const folder = mkdtempSync(join(tmpdir(), 'squash-backup-'));
const newPath = () => join(folder, randomUUID());
const archive = newPath();
const source: Storage = { dataDir: newPath(), databaseUrl: undefined };
const target: Storage = { dataDir: newPath(), databaseUrl: undefined };
let postgres, original, photoUrl;

const settingsOf = ({ dataDir, databaseUrl }: Storage) => ({
  DATA_DIR: dataDir,
  DATABASE_URL: databaseUrl,
});

const query = (storage: Storage, text: string) =>
  withDatabase(storage, async (db) => (await db.execute(sql.raw(text))).rows);

/** Everything stored, read another way than a backup reads it. */
const contentsOf = (storage: Storage) =>
  withDatabase(storage, async (db) => {
    const read = async (text) => (await db.execute(sql.raw(text))).rows.map(({ x }) => x).sort();
    await db.execute(sql`set time zone 'UTC'`);
    const tables = {};
    for (const name of await read(
      `select table_name as x from information_schema.tables where table_schema = 'public'`,
    )) {
      tables[name] = await read(`select whole::text as x from "${name}" whole`);
    }
    const media = join(storage.dataDir, 'media');
    return {
      tables,
      sequences: await read(
        `select concat(sequencename, ' ', last_value) as x from pg_sequences where schemaname = 'public'`,
      ),
      keys: await read(
        `select conname as x from pg_constraint where contype in ('f', 'p', 'u') and connamespace = 'public'::regnamespace`,
      ),
      migrations: await read(
        `select concat(hash, created_at) as x from drizzle.__drizzle_migrations`,
      ),
      media: readdirSync(media).map((name) => [name, readFileSync(join(media, name), 'hex')]),
    };
  });

/** A well-formed archive with some of the good one's files changed, or left out. */
async function altered(change: (path: string, text: string) => string | undefined) {
  const [unpacked, file] = [newPath(), newPath()];
  mkdirSync(unpacked);
  await extract({ file: archive, cwd: unpacked });
  const entries = readdirSync(unpacked, { recursive: true })
    .filter((path) => statSync(join(unpacked, path)).isFile())
    .flatMap((path) => {
      const text = change(path, readFileSync(join(unpacked, path), 'utf8'));
      return text === undefined ? [] : [{ path, content: Buffer.from(text) }];
    });
  await writeArchive(file, entries);
  return file;
}

function fileOf(bytes: Buffer | string) {
  const file = newPath();
  writeFileSync(file, bytes);
  return file;
}

beforeAll(async () => {
  postgres = TEST_DATABASE_URL ? await scratchDatabase(TEST_DATABASE_URL) : undefined;
  target.databaseUrl = postgres?.url;
  const { context, close } = await openApplication(readConfig(settingsOf(source)));
  photoUrl = await storeMediaFile(context, Buffer.from('a photo'), 'jpg');
  for (const text of AWKWARD_TEXT)
    await context.db.execute(sql`insert into milestones values (${text})`);
  await context.db.execute(sql`insert into milestones select 'step ' || generate_series(1, 4500)`);
  await close();
  original = await contentsOf(source);
  await backUp(source, archive);
  await restore(target, archive);
});

afterAll(async () => {
  await postgres?.drop();
  rmSync(folder, { recursive: true });
});

describe('the full demo', () => {
  it('arrives table by table, with its sequences, keys and media', async () => {
    const filled = Object.values(original.tables).filter((rows) => rows.length > 0);
    expect(filled.length).toBeGreaterThan(25);
    expect(await contentsOf(target)).toEqual(original);
  });

  it('goes back to the embedded database unchanged', async () => {
    const second = newPath();
    await backUp(target, second);
    await restore(source, second, { replace: true });
    expect(await contentsOf(source)).toEqual(original);
  });

  it('is readable by its owner alone', () => {
    expect(statSync(archive).mode & 0o077).toBe(0);
  });
});

describe('a refused restore changes nothing', () => {
  const flipped = (bytes: Buffer, at: number) => bytes.fill(bytes[at] ^ 1, at, at + 1);
  const inManifest = (edit) =>
    altered((path, text) =>
      path === 'manifest.json'
        ? JSON.stringify({ ...JSON.parse(text), ...edit(JSON.parse(text)) })
        : text,
    );

  it.each([
    ['is cut short', () => fileOf(readFileSync(archive).subarray(0, 9000)), /is damaged/],
    ['lacks its last bytes', () => fileOf(readFileSync(archive).subarray(0, -3)), /is damaged/],
    ['has one bit wrong', () => fileOf(flipped(readFileSync(archive), 9000)), /is damaged/],
    ['is empty', () => fileOf(''), /is damaged/],
    ['is something else', () => fileOf('Name,City\n'.repeat(200)), /is not a backup/],
    ['is not there', newPath, /no such file/],
    [
      'lacks a photo',
      () => altered((path, text) => (path.endsWith('.jpg') ? undefined : text)),
      /media files are missing/,
    ],
    ['has a later format', () => inManifest(() => ({ format: 2 })), /later release/],
    [
      'has a later migration',
      () => inManifest(({ migrations }) => ({ migrations: [...migrations, 9e12] })),
      /later release/,
    ],
    [
      'lacks rows',
      () => altered((path, text) => (path.startsWith('tables/users/') ? '[]' : text)),
      /lacks rows of users/,
    ],
  ])('when the archive %s', async (_, makeFile, message) => {
    await expect(restore(target, await makeFile(), { replace: true })).rejects.toThrow(message);
  });

  it('when there are records and no --replace', async () => {
    await expect(restore(target, archive)).rejects.toThrow(/holds records.*--replace/);
  });

  afterAll(async () => {
    expect(await contentsOf(target)).toEqual(original);
    expect(readdirSync(target.dataDir).filter((name) => name.startsWith('restoring'))).toEqual([]);
  });
});

it('backs up neither over a file nor from a folder with no database', async () => {
  await expect(backUp(source, archive)).rejects.toThrow(/exists already/);
  const mistyped = { dataDir: newPath(), databaseUrl: undefined };
  await expect(backUp(mistyped, newPath())).rejects.toThrow(/no database in/);
  expect(existsSync(mistyped.dataDir)).toBe(false);
});

it('takes an archive through the migrations of a later release', async () => {
  const later = {
    sql: [
      'alter table milestones rename to landmarks',
      'alter table landmarks add shout text',
      'update landmarks set shout = upper(name)',
      'alter table landmarks alter shout set not null',
    ],
    folderMillis: 9e12,
    hash: 'later',
    bps: true,
  };
  const migrations = [...readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }), later];
  await restore(target, archive, { replace: true, migrations });
  expect(await query(target, `select shout from landmarks where name = 'demo'`)).toEqual([
    { shout: 'DEMO' },
  ]);
  await restore(target, archive, { replace: true });
});

it('serves what was restored, and --replace undoes what happened since', async () => {
  const server = await createServer(readConfig(settingsOf(target)));
  try {
    const origin = await server.http.listen({ host: '127.0.0.1', port: 0 });
    expect(await (await fetch(origin + photoUrl)).text()).toBe('a photo');
    const kiran = await testApi(overHttp(origin)).newPlayer('Kiran');
    expect(await kiran.call(accountsApi.me)).toMatchObject({ name: 'Kiran' });
    const content = Buffer.from('\0\0\0\x18ftypmp42 a rally');
    await kiran.call(mediaApi.upload, { file: { name: 'rally.mp4', content } });
    await expect(restore(target, archive, { replace: true })).rejects.toThrow(/Stop/);
  } finally {
    await server.close();
  }
  await restore(target, archive, { replace: true });
  expect(await contentsOf(target)).toEqual(original);
});
