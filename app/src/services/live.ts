import type { Endpoint } from '@squash/core/api/endpoint';
import { drawsApi } from '@squash/core/draws/api';
import {
  drawChanged,
  drawScoreUpdated,
  tournamentRoom,
  type DrawMatch,
  type DrawScoreUpdate,
} from '@squash/core/draws/drawMatch';
import { federationApi } from '@squash/core/federation/api';
import { liveApi } from '@squash/core/live/api';
import { useApiQuery } from '../api/hooks';
import { queryClient, refreshQueries } from '../api/queryClient';
import { usePollInterval, useRooms, useSocketEvent } from '../api/socket';

const CLOCK_CHECK_MS = 30_000;

const PLAY_ENDPOINTS: Endpoint[] = [
  ...Object.values(drawsApi),
  federationApi.followedMatches,
  federationApi.playerMatches,
];

/** One match, a list of them, or the pages of an endless list. */
type CachedPlay = Partial<DrawMatch> & { items?: CachedPlay[]; pages?: CachedPlay[] };

/** The same object when it does not hold the match, so that nothing else is drawn again. */
function withScore(cached: CachedPlay, update: DrawScoreUpdate): CachedPlay {
  const key = cached.pages ? 'pages' : 'items';
  const before = cached[key];
  if (before) {
    const after = before.map((part) => withScore(part, update));
    return after.some((part, at) => part !== before[at]) ? { ...cached, [key]: after } : cached;
  }
  const { drawMatchId, ...score } = update;
  return cached.id === drawMatchId && cached.status === 'live' ? { ...cached, ...score } : cached;
}

function showScore(update: DrawScoreUpdate): void {
  const queries = queryClient.getQueryCache().findAll({
    predicate: ({ queryKey }) => PLAY_ENDPOINTS.some(({ path }) => path === queryKey[1]),
  });
  for (const query of queries) {
    const patch = (): void => {
      const cached = query.state.data as CachedPlay | undefined;
      const patched = cached && withScore(cached, update);
      if (patched !== cached) queryClient.setQueryData(query.queryKey, patched);
    };
    patch();
    // A reply on its way may be older than this score, and will overwrite it.
    if (query.state.fetchStatus === 'fetching') query.promise?.then(patch, () => undefined);
  }
}

const reloadPlay = (): void => void refreshQueries(PLAY_ENDPOINTS);

/**
 * Keeps every loaded match of these tournaments up to date over the socket. It returns the
 * `refetchInterval` for their queries, which polls while the socket is down.
 */
export function useLiveTournaments(tournamentIds: readonly string[]): number | false {
  useRooms(tournamentIds.map(tournamentRoom), reloadPlay);
  const follows = ({ tournamentId }: { tournamentId: string }): boolean =>
    tournamentIds.includes(tournamentId);
  useSocketEvent(drawScoreUpdated, (update) => follows(update) && showScore(update));
  useSocketEvent(drawChanged, (change) => follows(change) && reloadPlay());
  return usePollInterval();
}

/** How far the server's clock is ahead of this device's, in milliseconds. */
export function useServerClockLead(): number {
  const timing = { staleTime: CLOCK_CHECK_MS, refetchInterval: CLOCK_CHECK_MS };
  const { data, dataUpdatedAt } = useApiQuery(liveApi.clock, {}, timing);
  return data ? Date.parse(data.now) - dataUpdatedAt : 0;
}
