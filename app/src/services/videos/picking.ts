import { MAX_VIDEO_MEGABYTES } from '@squash/core/videos/api';
import type { LocalFile } from '../../api/filePart';

export const VIDEO_LIMIT = `${MAX_VIDEO_MEGABYTES / 1024} GB`;

/** Null if the person backs out. */
export async function pickVideo(from: 'camera' | 'library'): Promise<LocalFile | null> {
  const picker = await import('expo-image-picker');
  if (from === 'camera' && !(await picker.requestCameraPermissionsAsync()).granted) {
    throw new Error('To film, allow the camera for this app in your phone’s settings.');
  }
  const launch = from === 'camera' ? picker.launchCameraAsync : picker.launchImageLibraryAsync;
  const picked = (await launch({ mediaTypes: ['videos'] })).assets?.[0];
  if (!picked) return null;
  if (picked.type === 'image') throw new Error('That is a photo. Choose a video.');
  if ((picked.fileSize ?? 0) > MAX_VIDEO_MEGABYTES * 2 ** 20) {
    throw new Error(`This video is over the limit of ${VIDEO_LIMIT}. Trim it, or film in parts.`);
  }
  return {
    uri: picked.uri,
    name: picked.fileName ?? 'Squash match.mp4',
    mimeType: picked.mimeType ?? 'video/mp4',
  };
}
