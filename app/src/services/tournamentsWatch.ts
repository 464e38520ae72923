import { tournamentsApi } from '@squash/core/tournaments/api';
import { MutationObserver } from '@tanstack/react-query';
import { useMemo } from 'react';
import { callApi } from '../api/client';
import { type ApiQuery, queryKeyOf, useApiQuery } from '../api/hooks';
import { queryClient, refreshQueries } from '../api/queryClient';

const { watch, unwatch, watched, list, counts, outlook, reminders } = tournamentsApi;
const WATCHING = 'watching';

export interface WatchedIds {
  ids: ReadonlySet<string>;
  query: ApiQuery<typeof watched>;
}

export function useWatchedIds(): WatchedIds {
  const query = useApiQuery(watched, {}, { persist: true });
  const saved = query.data?.ids;
  return { ids: useMemo(() => new Set(saved), [saved]), query };
}

/** Shows the bookmark at once and takes it back if the save fails. Saves go in the order made. */
export async function setWatching(id: string, watching: boolean): Promise<void> {
  const queryKey = queryKeyOf(watched, {});
  const show = (shown: boolean): void => {
    queryClient.setQueryData<{ ids: string[] }>(queryKey, (saved) => {
      const others = saved?.ids.filter((other) => other !== id) ?? [];
      return { ids: shown ? [...others, id] : others };
    });
  };

  await queryClient.cancelQueries({ queryKey });
  show(watching);
  await new MutationObserver(queryClient, {
    mutationKey: [WATCHING],
    scope: { id: WATCHING },
    mutationFn: () => callApi(watching ? watch : unwatch, { params: { id } }),
    onError: () => show(!watching),
    onSettled() {
      // A reload would undo the bookmarks whose saves are still waiting.
      const isLast = queryClient.isMutating({ mutationKey: [WATCHING] }) === 1;
      if (isLast) void refreshQueries([watched, list, counts, outlook, reminders]);
    },
  }).mutate();
}
