import type { LocalFile } from './filePart';

export async function filePart({ uri, name, mimeType }: LocalFile): Promise<Blob> {
  const picked = await fetch(uri);
  return new File([await picked.blob()], name, { type: mimeType });
}
