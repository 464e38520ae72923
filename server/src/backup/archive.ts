import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { extract, Header } from 'tar';
import { StartupError } from '../platform/config';
import { FORMAT, MANIFEST_PATH, manifestSchema, MEDIA_PATH, type Manifest } from './manifest';
import { fileNamesIn } from './storage';

export interface Entry {
  path: string;
  content: Buffer;
}

const BLOCK = 512;
const OWNER_ONLY = 0o600;

// tar's own writer takes only files on disk, and these entries come from a cursor.
async function* tarBlocks(entries: AsyncIterable<Entry> | Entry[]): AsyncGenerator<Buffer> {
  for await (const { path, content } of entries) {
    const size = content.length;
    const header = Buffer.alloc(BLOCK);
    new Header({ path, size, type: 'File', mode: OWNER_ONLY, mtime: new Date() }).encode(header);
    yield Buffer.concat([header, content], BLOCK + Math.ceil(size / BLOCK) * BLOCK);
  }
  yield Buffer.alloc(2 * BLOCK);
}

/** Written aside and then renamed, so that a file of this name is always whole. */
export async function writeArchive(
  file: string,
  entries: AsyncIterable<Entry> | Entry[],
): Promise<void> {
  const draft = `${file}.${randomUUID()}.partial`;
  try {
    const output = createWriteStream(draft, { mode: OWNER_ONLY, flush: true });
    await pipeline(tarBlocks(entries), createGzip(), output);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

export const damaged = (file: string, reason: string): StartupError =>
  new StartupError(`${file} is damaged, or is not a backup (${reason}). Nothing was changed.`);

export const tooNew = (file: string): StartupError =>
  new StartupError(`${file} comes from a later release. Upgrade, then restore it.`);

/** Unpacks the whole archive, which also checks gzip's checksum, before anything is restored. */
export async function unpackArchive(file: string, folder: string): Promise<Manifest> {
  await extract({
    file,
    cwd: folder,
    strict: true,
    preserveOwner: false,
    filter: (_path, entry) => 'type' in entry && entry.type === 'File',
  }).catch((error: NodeJS.ErrnoException) => {
    // A system call failed, as on a full disk, which says nothing against the archive.
    throw error.syscall ? error : damaged(file, error.message);
  });
  const given: { format?: number } | null = await readFile(join(folder, MANIFEST_PATH), 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  if ((given?.format ?? FORMAT) > FORMAT) throw tooNew(file);
  const { data: manifest } = manifestSchema.safeParse(given);
  if (!manifest) throw damaged(file, 'it has no readable manifest');
  if ((await fileNamesIn(join(folder, MEDIA_PATH))).length !== manifest.mediaFiles) {
    throw damaged(file, 'media files are missing');
  }
  return manifest;
}
