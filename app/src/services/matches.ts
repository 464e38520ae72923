import { accountsApi } from '@squash/core/accounts/api';
import {
  matchesApi,
  matchRoom,
  matchStatusChanged,
  scoreUpdated,
  type ScoreUpdate,
} from '@squash/core/matches/api';
import type { Match } from '@squash/core/matches/match';
import type { Page } from '@squash/core/api/paging';
import type { RallyEvent } from '@squash/core/scoring/events';
import { useEffect } from 'react';
import {
  queryKeyOf,
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiMutation,
  type ApiPages,
  type ApiQuery,
} from '../api/hooks';
import { queryClient, refreshQueries } from '../api/queryClient';
import { usePollInterval, useRooms, useSocketEvent } from '../api/socket';
import { useRefreshOnAlert } from './alerts';

type Api = typeof matchesApi;

export const useMatchHistory = (opponentId?: string): ApiPages<Api['history']> =>
  useApiPages(matchesApi.history, { query: { opponentId } });

export const useResultsToConfirm = (): ApiQuery<Api['toConfirm']> =>
  useApiQuery(
    matchesApi.toConfirm,
    { query: { limit: 3 } },
    useRefreshOnAlert(matchesApi.toConfirm),
  );

export const useDisputedMatches = (): ApiPages<Api['disputes']> =>
  useApiPages(matchesApi.disputes, { query: {} });

export const useHeadToHead = (id: string | undefined): ApiQuery<Api['headToHead']> =>
  useApiQuery(matchesApi.headToHead, { params: { id: id ?? '' } }, { enabled: id !== undefined });

export const useRecentOpponents = (): ApiQuery<Api['recentOpponents']> =>
  useApiQuery(matchesApi.recentOpponents, {}, { persist: true });

export const usePlayerSearch = (
  q: string,
  enabled: boolean,
): ApiQuery<typeof accountsApi.searchPlayers> =>
  useApiQuery(accountsApi.searchPlayers, { query: { q } }, { enabled, keepPrevious: true });

export const useRecordMatch = (): ApiMutation<Api['record']> => useApiMutation(matchesApi.record);
export const useConfirmMatch = (): ApiMutation<Api['confirm']> =>
  useApiMutation(matchesApi.confirm);
export const useDisputeMatch = (): ApiMutation<Api['dispute']> =>
  useApiMutation(matchesApi.dispute);
export const useWithdrawMatch = (): ApiMutation<Api['withdraw']> =>
  useApiMutation(matchesApi.withdraw);
export const useSettleDispute = (): ApiMutation<Api['settle']> => useApiMutation(matchesApi.settle);

export const useMatch = (
  id: string,
  refetchInterval: number | false = false,
): ApiQuery<Api['read']> => useApiQuery(matchesApi.read, { params: { id } }, { refetchInterval });

export const reloadMatch = (): Promise<void> =>
  refreshQueries([matchesApi.read, matchesApi.events]);

/** Adds an update to the cache if it follows on from what is there. After a gap, reads it all again. */
function applyUpdate({ matchId, events, ...score }: ScoreUpdate): void {
  const params = { id: matchId };
  const [matchKey, logKey] = [
    queryKeyOf(matchesApi.read, { params }),
    queryKeyOf(matchesApi.events, { params }),
  ];
  const match = queryClient.getQueryData<Match>(matchKey);
  const log = queryClient.getQueryData<Page<RallyEvent>>(logKey)?.items ?? [];
  // A reply on its way may be older than this update, and would overwrite it.
  const reading = [matchKey, logKey].some((queryKey) => queryClient.isFetching({ queryKey }) > 0);
  if (!match || reading || log.length + events.length !== score.eventCount)
    return void reloadMatch();
  queryClient.setQueryData(logKey, { items: [...log, ...events], nextCursor: null });
  queryClient.setQueryData(matchKey, { ...match, ...score });
}

/** A match and its log, kept up to date by the socket, or by polling while that is down. */
export function useWatchedMatch(id: string): {
  match: ApiQuery<Api['read']>;
  log: ApiQuery<Api['events']>;
} {
  const match = useMatch(id, usePollInterval());
  const eventCount = match.data?.eventCount ?? 0;
  const log = useApiQuery(matchesApi.events, { params: { id } }, { enabled: eventCount > 0 });

  useRooms([matchRoom(id)], () => void reloadMatch());
  useSocketEvent(scoreUpdated, (update) => update.matchId === id && applyUpdate(update));
  useSocketEvent(matchStatusChanged, ({ matchId }) => matchId === id && void refreshQueries());

  const logIsBehind = log.data !== undefined && log.data.items.length < eventCount;
  const { refetch } = log;
  useEffect(() => {
    if (logIsBehind) void refetch();
  }, [logIsBehind, eventCount, refetch]);

  return { match, log };
}
