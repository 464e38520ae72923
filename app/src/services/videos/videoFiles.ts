import { Directory, File, Paths } from 'expo-file-system';

// Found afresh each time, because iOS moves the app's folder on an update.
const folder = (): Directory => new Directory(Paths.document, 'videos');

const fileFor = (id: string): File => new File(folder(), `${id}.video`);

/** Moves the picker's copy out of the cache, which the system empties when it likes. */
export async function keepFile(id: string, pickedUri: string): Promise<void> {
  folder().create({ idempotent: true });
  if (!fileFor(id).exists) await new File(pickedUri).move(fileFor(id));
}

export async function keptFileUri(id: string): Promise<string | null> {
  const file = fileFor(id);
  return file.exists ? file.uri : null;
}

export async function discardFile(id: string): Promise<void> {
  const file = fileFor(id);
  if (file.exists) file.delete();
}
