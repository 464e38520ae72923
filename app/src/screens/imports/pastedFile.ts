import { File, Paths } from 'expo-file-system';

/** Keeps pasted text where an upload can read it, and gives its URI. */
export function storePasted(text: string): string {
  const file = new File(Paths.cache, 'pasted-cells.tsv');
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}
