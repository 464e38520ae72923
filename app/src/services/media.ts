import { mediaApi } from '@squash/core/media/api';
import { callApi } from '../api/client';
import type { LocalFile } from '../api/filePart';

const WIDEST_PHOTO = 1600;

/** Lets the person pick a photo, as a JPEG: the server cannot read a phone's HEIC. */
export async function pickPhoto({ square }: { square: boolean }): Promise<LocalFile | null> {
  const { launchImageLibraryAsync } = await import('expo-image-picker');
  const { assets } = await launchImageLibraryAsync({ allowsEditing: square, aspect: [1, 1] });
  const picked = assets?.[0];
  if (!picked) return null;

  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  try {
    const editing = ImageManipulator.manipulate(picked.uri);
    if (picked.width > WIDEST_PHOTO) editing.resize({ width: WIDEST_PHOTO });
    const image = await editing.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    return { uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
  } catch (cause) {
    throw new Error('This photo cannot be read here. Choose a JPEG or PNG.', { cause });
  }
}

/** Resolves to the photo's path on the server. */
export async function uploadPhoto(
  file: LocalFile,
  onProgress: (share: number) => void,
): Promise<string> {
  const { url } = await callApi(mediaApi.upload, { file }, { onProgress });
  return url;
}
