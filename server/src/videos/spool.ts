import { createHash, randomUUID } from 'node:crypto';
import { mkdir, open, unlink } from 'node:fs/promises';
import { join } from 'node:path';
import type { MultipartFile } from '@fastify/multipart';
import { MAX_VIDEO_MEGABYTES } from '@squash/core/videos/api';
import { MINUTE_MS } from '../platform/clock';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { tooLarge } from '../platform/upload';

/** A phone that loses its signal does not close the connection. */
const LONGEST_SILENCE_MS = 2 * MINUTE_MS;

export interface SpooledFile {
  size: number;
  /** One of the types that YouTube takes. */
  type: string;
  hash: string;
  /** Fills the buffer from that position, and gives the filled part. */
  read(buffer: Buffer, position: number): Promise<Buffer>;
}

async function* arrivingChunks({ file }: MultipartFile): AsyncGenerator<Buffer> {
  const silence = setTimeout(() => file.destroy(), LONGEST_SILENCE_MS);
  file.once('limit', () => file.destroy());
  try {
    for await (const chunk of file) {
      silence.refresh();
      yield chunk as Buffer;
    }
  } catch {
    if (!file.truncated) throw new Refusal(400, 'The video did not arrive whole. Try again.');
  } finally {
    clearTimeout(silence);
  }
  if (file.truncated) throw tooLarge(MAX_VIDEO_MEGABYTES);
}

/**
 * Streams an upload to disk for as long as `use` runs. The file loses its name before its first
 * byte, so nothing can serve it or back it up, and the system frees it even after a crash.
 */
export async function withSpooledFile<Result>(
  { config }: Context,
  upload: MultipartFile,
  use: (file: SpooledFile) => Promise<Result>,
): Promise<Result> {
  // Not the system's temporary folder, which is often held in memory.
  await mkdir(config.dataDir, { recursive: true });
  const path = join(config.dataDir, `${randomUUID()}.spool`);
  const handle = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    const hash = createHash('sha256');
    for await (const chunk of arrivingChunks(upload)) {
      hash.update(chunk);
      await handle.appendFile(chunk);
    }
    const { size } = await handle.stat();
    if (size === 0) throw new Refusal(400, 'The video file is empty');
    return await use({
      size,
      type: upload.mimetype.startsWith('video/') ? upload.mimetype : 'application/octet-stream',
      hash: hash.digest('hex'),
      async read(buffer, position) {
        const { bytesRead } = await handle.read(buffer, 0, buffer.length, position);
        return buffer.subarray(0, bytesRead);
      },
    });
  } finally {
    await handle.close();
  }
}
