import { describeContents } from '../backup/manifest';
import { restore } from '../backup/restore';
import { readStorage } from '../backup/storage';
import { onlyFile, readArguments } from './arguments';

const USAGE = `Usage: squash-social restore FILE [--replace]
  FILE         An archive that squash-social backup wrote
  --replace    Discard the records and media that are there now
Writes to DATA_DIR, and to DATABASE_URL if it is set. Stop the servers first.`;

const FLAGS = { replace: { type: 'boolean', default: false } } as const;

export async function run(args: string[]): Promise<void> {
  if (args.includes('--help')) return console.log(USAGE);
  const { values, positionals } = readArguments(args, FLAGS, USAGE);
  const file = onlyFile(positionals, USAGE);
  const manifest = await restore(readStorage(process.env), file, values);
  console.log(`Restored ${describeContents(manifest)}, as of ${manifest.createdAt}.`);
}
