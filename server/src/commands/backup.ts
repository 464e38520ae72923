import { backUp } from '../backup/backUp';
import { describeContents } from '../backup/manifest';
import { readStorage } from '../backup/storage';
import { onlyFile, readArguments } from './arguments';

const USAGE = `Usage: squash-social backup FILE
  FILE    The archive to write, such as squash.tar.gz. It must not exist yet
Reads DATA_DIR, and DATABASE_URL if it is set.`;

export async function run(args: string[]): Promise<void> {
  if (args.includes('--help')) return console.log(USAGE);
  const file = onlyFile(readArguments(args, {}, USAGE).positionals, USAGE);
  const manifest = await backUp(readStorage(process.env), file);
  console.log(`Saved ${describeContents(manifest)} to ${file}.`);
}
