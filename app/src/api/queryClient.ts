import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Endpoint } from '@squash/core/api/endpoint';
import { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { ApiError } from './ApiError';
import { isOnline } from './online';

const KEPT_FOR_MS = 180 * 24 * 60 * 60_000;
const PERSONAL_PREFIX = 'cache.v1.personal';

/** First part of the key of a reply that is the same for everyone. Others start with the caller. */
export const EVERYONE = 'everyone';

export const queryClient = new QueryClient({
  defaultOptions: {
    // By default a call waits for a network, which shows as a spinner that never ends.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) =>
        failures < 1 && isOnline() && error instanceof ApiError && error.retryable,
    },
    mutations: { networkMode: 'always' },
  },
});

type Persister = ReturnType<typeof experimental_createQueryPersister>;

const persisterUnder = (prefix: string): Persister =>
  experimental_createQueryPersister({
    storage: AsyncStorage,
    prefix,
    maxAge: KEPT_FOR_MS,
    refetchOnRestore: 'always',
  });

const publicPersister = persisterUnder('cache.v1.public');
const personalPersister = persisterUnder(PERSONAL_PREFIX);

export const persisterFor = (endpoint: Endpoint): Persister['persisterFn'] =>
  (endpoint.access === 'public' ? publicPersister : personalPersister).persisterFn;

/** Loads the given endpoints again, or everything on screen. */
export const refreshQueries = (endpoints?: Endpoint[]): Promise<void> =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => endpoints?.some(({ path }) => path === queryKey[1]) ?? true,
  });

/** Drops one account's cached replies. Whatever else the phone keeps, such as matches, stays. */
export async function forgetPersonalReplies(userId: string): Promise<void> {
  queryClient.removeQueries({ queryKey: [userId] });
  queryClient.getMutationCache().clear();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PERSONAL_PREFIX)));
}
