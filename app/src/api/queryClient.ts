import type { Endpoint } from '@squash/core/api/endpoint';
import { type Query, QueryClient } from '@tanstack/react-query';
import { ApiError } from './ApiError';
import { isOnline } from './online';
import { forgetStoredPersonalReplies } from './storedReplies';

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

export async function refreshQueriesWhere(predicate: (query: Query) => boolean): Promise<void> {
  // A first load is not restarted, and its reply may be older than the change.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries(
    { predicate: (query) => firstLoads.includes(query) },
    { cancelRefetch: false },
  );
}

/** Loads the given endpoints again, or everything on screen. */
export const refreshQueries = (endpoints?: Endpoint[]): Promise<void> =>
  refreshQueriesWhere(
    ({ queryKey }) => endpoints?.some(({ path }) => path === queryKey[1]) ?? true,
  );

/** Loads again whatever is on screen and has failed, leaving calls that are under way alone. */
export const retryFailedQueries = (): Promise<void> =>
  queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.status === 'error' },
    { cancelRefetch: false },
  );

/** Drops one account's cached replies. Whatever else the phone keeps, such as matches, stays. */
export async function forgetPersonalReplies(userId: string): Promise<void> {
  queryClient.removeQueries({ queryKey: [userId] });
  queryClient.getMutationCache().clear();
  await forgetStoredPersonalReplies();
}
