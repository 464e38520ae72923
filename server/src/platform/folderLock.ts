import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { realpath, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { StartupError } from './config';

const LONGEST_SOCKET_PATH = 100;

function lockAddress(folder: string): string {
  const name = `squash-${createHash('sha256').update(folder).digest('hex').slice(0, 20)}`;
  if (process.platform === 'win32') return `\\\\.\\pipe\\${name}`;
  const inFolder = join(folder, 'lock');
  return Buffer.byteLength(inFolder) <= LONGEST_SOCKET_PATH ? inFolder : join(tmpdir(), name);
}

async function isHeld(address: string): Promise<boolean> {
  const probe = connect(address);
  try {
    await once(probe, 'connect');
    return true;
  } catch (error) {
    return !['ENOENT', 'ECONNREFUSED'].includes(`${(error as NodeJS.ErrnoException).code}`);
  } finally {
    probe.destroy();
  }
}

/**
 * Keeps a folder to one process, and returns the release. The lock is a listening socket: the
 * system drops it at a crash, and unlike a heartbeat it cannot lapse during a long import.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const address = lockAddress(await realpath(folder));
  // Two processes that both find a dead lock must not both take it over.
  const endTakeover = await lockfile.lock(folder, {
    lockfilePath: join(folder, 'lock.takeover'),
    retries: { retries: 60, factor: 1, minTimeout: 250 },
  });
  try {
    if (await isHeld(address)) {
      throw new StartupError(
        `DATA_DIR: another process is using ${folder}. Stop it first, or share a PostgreSQL through DATABASE_URL.`,
      );
    }
    if (process.platform !== 'win32') await rm(address, { force: true });
    const holder = createServer((probe) => probe.destroy()).unref();
    await once(holder.listen(address), 'listening');
    return async () => void (await once(holder.close(), 'close'));
  } finally {
    await endTakeover();
  }
}
