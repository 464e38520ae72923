import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Context } from './context';

export const mediaFolder = ({ config }: { config: { dataDir: string } }): string =>
  join(config.dataDir, 'media');

/** Stores a file under a name that cannot be guessed, and returns the path it is served at. */
export async function storeMediaFile(
  context: Context,
  bytes: Buffer,
  extension: string,
): Promise<string> {
  const name = `${randomUUID()}.${extension}`;
  await mkdir(mediaFolder(context), { recursive: true });
  await writeFile(join(mediaFolder(context), name), bytes, { flush: true });
  return `/media/${name}`;
}

export const removeMediaFile = (context: Context, url: string): Promise<void> =>
  rm(join(mediaFolder(context), basename(url)), { force: true });
