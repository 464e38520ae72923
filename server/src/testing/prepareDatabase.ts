import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import type { TestProject } from 'vitest/node';
import { migrateEmbedded } from '../platform/embeddedDatabase';

declare module 'vitest' {
  interface ProvidedContext {
    migratedDump: string;
  }
}

/** Migrates once; each test server then starts from the dump, which is several times quicker. */
export default async function prepareDatabase(project: TestProject): Promise<() => Promise<void>> {
  const folder = await mkdtemp(join(tmpdir(), 'squash-dump-'));
  const dump = join(folder, 'database.tar');
  if (!process.env.TEST_DATABASE_URL) {
    const client = await PGlite.create();
    await migrateEmbedded(client);
    await writeFile(dump, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
    await client.close();
  }
  project.provide('migratedDump', dump);
  return () => rm(folder, { recursive: true });
}
