import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it, vi } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { startServerProcess } from '../testing/serverProcess';
import { openEmbeddedDatabase } from './embeddedDatabase';
import { milestones } from './tables';

const folder = fs.mkdtempSync(join(tmpdir(), 'squash-embedded-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

it('syncs each commit to disk', async () => {
  const { db, close } = await openEmbeddedDatabase(folder);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await db.insert(milestones).values({ name: 'synced' });
  expect(fsync).toHaveBeenCalled();
  await close();
});

it('refuses a second process, and reopens whole after the first is killed', async () => {
  const first = await startServerProcess({ DATA_DIR: folder });
  const { email } = await first.newPlayer('Survivor');
  await expect(openEmbeddedDatabase(folder)).rejects.toThrow('another process is using');
  await first.stop('SIGKILL');

  const second = await startServerProcess({ DATA_DIR: folder });
  const profile = await (await second.signIn(email)).call(accountsApi.me);
  await second.stop();
  expect(profile.name).toBe('Survivor');
});
