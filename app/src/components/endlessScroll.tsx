import { type ReactNode, useEffect, useRef } from 'react';
import type { FlatListProps, ViewToken } from 'react-native';
import type { Paging } from '../api/hooks';
import { Button } from './Button';
import { Loading } from './states';
import { useSteadyHandler } from './useSteadyHandler';

/** Undefined while a page cannot be asked for. After a failure, the reader decides when to retry. */
export const nextPageLoader = (paging: Paging): Paging['fetchNextPage'] =>
  paging.hasNextPage && !paging.isFetching && !paging.error ? paging.fetchNextPage : undefined;

/** Ends a list that has more pages. */
export function NextPage({ paging }: { paging: Paging }): ReactNode {
  const { hasNextPage, isFetching, error, fetchNextPage } = paging;
  if (!hasNextPage) return null;
  if (isFetching) return <Loading />;
  if (!error) return null;
  return (
    <Button kind="link" label="Could not load more. Try again" onPress={() => fetchNextPage?.()} />
  );
}

type EndWatchers = Pick<FlatListProps<unknown>, 'onEndReached' | 'onViewableItemsChanged'>;

/** Calls `addRows` once the reader nears the end of a list, or as soon after as there is one to call. */
export function useEndlessScroll(rowCount: number, addRows?: () => unknown): EndWatchers {
  const reachedAt = useRef<number>(undefined);
  const onEndReached = useSteadyHandler(() => {
    reachedAt.current = rowCount;
    addRows?.();
  });
  // A list skips `onEndReached` if it is scrolled to its end before it has counted its rows as drawn.
  const onViewableItemsChanged = useSteadyHandler((info: { viewableItems: ViewToken[] }) => {
    if (info.viewableItems.at(-1)?.index === rowCount - 1 && reachedAt.current !== rowCount)
      onEndReached();
  });
  const canAdd = addRows !== undefined;
  useEffect(() => {
    if (reachedAt.current === rowCount) onEndReached();
    else reachedAt.current = undefined;
  }, [rowCount, canAdd, onEndReached]);
  return { onEndReached, onViewableItemsChanged };
}
