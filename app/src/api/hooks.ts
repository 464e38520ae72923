import { endpointUrl, type Endpoint, type EndpointReply } from '@squash/core/api/endpoint';
import type { Page } from '@squash/core/api/paging';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import type { ApiError } from './ApiError';
import { callApi, type CallInput, type CallOptions } from './client';
import { credentials } from './credentials';
import { EVERYONE, refreshQueries } from './queryClient';
import { useStore } from './store';
import { GUEST, persisterFor } from './storedReplies';

export type ApiQuery<E extends Endpoint> = UseQueryResult<EndpointReply<E>, ApiError>;
export type ApiMutation<E extends Endpoint> = UseMutationResult<
  EndpointReply<E>,
  ApiError,
  CallInput<E>
>;

type PagedEndpoint = Endpoint & { reply: z.ZodType<Page<unknown>> };
type ItemOf<E extends Endpoint> = EndpointReply<E> extends Page<infer Item> ? Item : never;

/** An endless query with its rows joined, and its first reply for fields such as `total`. */
export type ApiPages<E extends Endpoint> = UseInfiniteQueryResult<
  InfiniteData<EndpointReply<E>>,
  ApiError
> & { items: ItemOf<E>[]; firstPage: EndpointReply<E> | undefined };

export interface QueryOptions {
  enabled?: boolean;
  /** Keep the reply on the device, so that it opens with no network. */
  persist?: boolean;
  /** Go on showing the last reply while one for a new input loads. */
  keepPrevious?: boolean;
  refetchInterval?: number | false;
  staleTime?: number;
}

/** The cache key of a call by the current account, for `queryClient.setQueryData`. */
export function queryKeyOf<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  userId: string | undefined = credentials.get()?.userId,
): QueryKey {
  const reader = endpoint.access === 'public' ? EVERYONE : (userId ?? GUEST);
  return [reader, endpoint.path, endpointUrl(endpoint, input as { query?: unknown })];
}

function useSharedOptions<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  { enabled = true, persist, keepPrevious, ...timing }: QueryOptions,
): { queryKey: QueryKey } {
  const userId = useStore(credentials)?.userId;
  const allowed = userId !== undefined || ['public', 'optional'].includes(endpoint.access);
  const options = {
    ...timing,
    queryKey: queryKeyOf(endpoint, input, userId),
    enabled: enabled && allowed,
    ...(persist && { persister: persisterFor(endpoint) }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
  return options;
}

/** Reads an endpoint. One that needs a session stays idle while signed out. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  options: QueryOptions = {},
): ApiQuery<E> {
  return useQuery<EndpointReply<E>, ApiError>({
    ...useSharedOptions(endpoint, input, options),
    queryFn: () => callApi(endpoint, input),
  });
}

export function useApiPages<E extends PagedEndpoint>(
  endpoint: E,
  input: CallInput<E>,
  options: QueryOptions = {},
): ApiPages<E> {
  const shared = useSharedOptions(endpoint, input, options);
  const { query } = input as { query?: object };
  const pages = useInfiniteQuery<EndpointReply<E>, ApiError>({
    ...shared,
    queryKey: [...shared.queryKey, 'pages'],
    queryFn: ({ pageParam }) =>
      callApi(endpoint, { ...input, query: { ...query, cursor: pageParam } }),
    initialPageParam: undefined,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
  });
  const loaded = pages.data?.pages;
  const items = useMemo(
    () => loaded?.flatMap((page) => (page as Page<ItemOf<E>>).items) ?? [],
    [loaded],
  );
  return {
    ...pages,
    items,
    firstPage: loaded?.[0],
    // By default a second call would abandon the page on its way and ask for it again.
    fetchNextPage: () => pages.fetchNextPage({ cancelRefetch: false }),
  };
}

/** The paging part of what `useApiPages` returns. */
export interface Paging {
  error: Error | null;
  hasNextPage?: boolean;
  isFetching?: boolean;
  fetchNextPage?: () => unknown;
}

export interface MutationOptions<E extends Endpoint> extends CallOptions {
  /** What the save changes. Left out, everything on screen is loaded again. */
  refresh?: Endpoint[];
  onSuccess?: (reply: EndpointReply<E>) => void;
  onError?: (error: ApiError) => void;
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { refresh, onSuccess, onError, ...call }: MutationOptions<E> = {},
): ApiMutation<E> {
  return useMutation<EndpointReply<E>, ApiError, CallInput<E>>({
    mutationFn: (input) => callApi(endpoint, input, call),
    onSuccess(reply) {
      onSuccess?.(reply);
      void refreshQueries(refresh);
    },
    onError: (error) => onError?.(error),
  });
}
