import { parseArgs, type ParseArgsConfig } from 'node:util';
import { StartupError } from '../platform/config';

type Flags = NonNullable<ParseArgsConfig['options']>;
type Arguments<Options extends Flags> = ReturnType<
  typeof parseArgs<{ options: Options; allowPositionals: true }>
>;

export const misuse = (cause: string, usage: string): StartupError =>
  new StartupError(`${cause}\n${usage}`);

export function readArguments<Options extends Flags>(
  args: string[],
  options: Options,
  usage: string,
): Arguments<Options> {
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    throw misuse((error as Error).message, usage);
  }
}

export function onlyFile([file, ...extra]: string[], usage: string): string {
  if (!file || extra.length > 0) throw misuse('Name one file.', usage);
  return file;
}
