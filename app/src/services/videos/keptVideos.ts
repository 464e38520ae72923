import AsyncStorage from '@react-native-async-storage/async-storage';
import type { LocalFile } from '../../api/filePart';
import { createStore } from '../../api/store';
import { storeUnsentWork } from '../../api/storedReplies';
import { discardFile, keepFile } from './videoFiles';

/** One key a video, so that two browser tabs cannot overwrite each other's. */
const KEY_PREFIX = 'video.v1.';

/** A video whose file this device holds until the server says that it is ready. */
export interface KeptVideo {
  id: string;
  ownerId: string;
  title: string;
  matchId: string | null;
  mimeType: string;
  createdAt: string;
}

/** Every account's, newest first. */
export const keptVideos = createStore<KeptVideo[]>([]);

export async function loadKeptVideos(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const stored = (await AsyncStorage.multiGet(keys)).flatMap(([, json]) =>
    json ? [JSON.parse(json) as KeptVideo] : [],
  );
  keptVideos.set(stored.sort((a, b) => b.createdAt.localeCompare(a.createdAt)));
}

export async function keepVideo(video: KeptVideo, file: LocalFile): Promise<void> {
  try {
    await keepFile(video.id, file.uri);
    await storeUnsentWork(KEY_PREFIX + video.id, JSON.stringify(video));
  } catch (cause) {
    throw new Error('The video could not be saved here. Free some space and try again.', { cause });
  }
  await loadKeptVideos();
}

export async function discardKeptVideo(id: string): Promise<void> {
  await discardFile(id);
  await AsyncStorage.removeItem(KEY_PREFIX + id);
  await loadKeptVideos();
}

/** For an account that is being deleted. */
export async function discardKeptVideosOf(userId: string): Promise<void> {
  await loadKeptVideos();
  for (const { id, ownerId } of keptVideos.get()) {
    if (ownerId === userId) await discardKeptVideo(id);
  }
}
