import AsyncStorage from '@react-native-async-storage/async-storage';
import { videosApi, type Video } from '@squash/core/videos/api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { keptVideos } from '../../services/videos/keptVideos';
import { sendings } from '../../services/videos/sending';
import { fakeApi, refusal } from '../../testing/fakeApi';
import { aUser, renderApp } from '../../testing/render';

const mockFiles = new Set<string>();
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    create() {}
    delete = () => mockFiles.delete(this.uri);
    move = async (to: Entry) => mockFiles.add(to.uri);
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'documents' } };
});

const user = aUser();
const id = '00000000-0000-4000-8000-0000000000aa';
const details = {
  id,
  ownerId: user.id,
  title: 'Club final',
  matchId: null,
  createdAt: user.createdAt,
};
const ready: Video = {
  ...details,
  status: 'ready',
  youtubeId: 'abc',
  local: false,
  keptPrivate: false,
  failure: null,
};
const listOf = (...items: Video[]) => ({ items, nextCursor: null });

async function press(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function leftFromLastRun(ownerId = user.id) {
  const kept = { ...details, ownerId, mimeType: 'video/mp4' };
  await AsyncStorage.setItem(`video.v1.${id}`, JSON.stringify(kept));
  mockFiles.add(`documents/videos/${id}.video`);
}

beforeEach(() => {
  mockFiles.clear();
  keptVideos.set([]);
  sendings.set({});
  fakeApi
    .on(videosApi.list, listOf())
    .on(videosApi.access, { mode: 'youtube', connected: true })
    .on(videosApi.read, () => Promise.reject(refusal(404, 'Video not found')));
});

async function film(fileSize: number) {
  const asset = { uri: 'cache/1.mov', fileName: 'Final.mov', width: 1, height: 1, fileSize };
  jest.mocked(picker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest.mocked(picker.launchCameraAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await renderApp('/videos/new', { user });
  await press('Record');
}

it('keeps a filmed video through a failure, and deletes it once it is ready', async () => {
  await film(1000);
  await screen.findByText('Final.mov');
  fireEvent.press(screen.getByRole('switch'));
  await press('Upload');
  await screen.findByText(/Cannot reach the server/);
  expect([...mockFiles]).toEqual([expect.stringMatching(/^documents\/videos\//)]);

  fakeApi.on(videosApi.upload, ready).on(videosApi.list, listOf(ready));
  await press('Retry upload');
  await press('Play');
  expect(fakeApi.callsTo(videosApi.upload)[0]?.query).toMatchObject({
    title: 'Final',
    consent: 'true',
  });
  await waitFor(() => expect(mockFiles.size).toBe(0));
});

it('refuses a video past the limit without sending it', async () => {
  await film(9 * 2 ** 30);
  expect(await screen.findByText(/over the limit of 8 GB/)).toBeOnTheScreen();
});

it('does not send again what got through before the app was closed', async () => {
  await leftFromLastRun();
  fakeApi.on(videosApi.read, ready).on(videosApi.upload, ready);
  await renderApp('/videos', { user });
  await press('Retry upload');
  await waitFor(() => expect(mockFiles.size).toBe(0));
  expect(fakeApi.callsTo(videosApi.upload)).toEqual([]);
});

it('hides another account’s kept video, and says when uploads are off', async () => {
  await leftFromLastRun('someone else');
  fakeApi.on(videosApi.access, { mode: 'off', connected: false });
  await renderApp('/videos', { user });
  expect(await screen.findByText('Video uploads are off on this server.')).toBeOnTheScreen();
  expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a video' })).toBeNull();
});
