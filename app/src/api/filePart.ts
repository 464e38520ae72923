/** A file on this device, as the photo and document pickers describe one. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** React Native streams a form part from its URI. */
export async function filePart({ uri, name, mimeType }: LocalFile): Promise<Blob> {
  return { uri, name, type: mimeType } as unknown as Blob;
}
