import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Endpoint } from '@squash/core/api/endpoint';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { credentials } from './credentials';

const KEPT_FOR_MS = 180 * 24 * 60 * 60_000;
const PREFIX = 'cache.v1';
const PUBLIC_PREFIX = `${PREFIX}.public`;
const PERSONAL_PREFIX = `${PREFIX}.personal`;

/** First part of the key of a reply to someone who is signed out. */
export const GUEST = 'guest';

type Persister = ReturnType<typeof experimental_createQueryPersister>['persisterFn'];

function persisterUnder(prefix: string, mayStore: (key: string) => boolean): Persister {
  const { persisterFn } = experimental_createQueryPersister({
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A full device costs only the offline copy.
      setItem: (key, value) =>
        mayStore(key) && AsyncStorage.setItem(key, value).catch(console.warn),
    },
    prefix,
    maxAge: KEPT_FOR_MS,
    // The library leaves the failure of this fetch unhandled, so it is made below instead.
    refetchOnRestore: false,
  });
  return async (load, context, query) => {
    let restored = true;
    const data = await persisterFn(
      (loadContext: typeof context) => {
        restored = false;
        return load(loadContext);
      },
      context,
      query,
    );
    if (restored) setTimeout(() => query.fetch().catch(() => undefined));
    return data;
  };
}

const publicPersister = persisterUnder(PUBLIC_PREFIX, () => true);
// A reply that arrives after its account has signed out is not kept.
const personalPersister = persisterUnder(PERSONAL_PREFIX, (key) =>
  key.startsWith(`${PERSONAL_PREFIX}-["${credentials.get()?.userId ?? GUEST}"`),
);

/** Answers a query from the device first, then from the server, and stores what the server says. */
export const persisterFor = (endpoint: Endpoint): Persister =>
  endpoint.access === 'public' ? publicPersister : personalPersister;

async function forgetStoredReplies(prefix: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}

export const forgetStoredPersonalReplies = (): Promise<void> =>
  forgetStoredReplies(PERSONAL_PREFIX);

/** Stores what exists nowhere else. In a full store, replies that can be fetched again give way. */
export async function storeUnsentWork(key: string, text: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, text);
  } catch {
    await forgetStoredReplies(PREFIX);
    await AsyncStorage.setItem(key, text);
  }
}
