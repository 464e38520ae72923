import {
  type CalendarFilter,
  type OptionCounts,
  tournamentsApi,
} from '@squash/core/tournaments/api';
import { type Choices, filterFor } from '@squash/core/tournaments/choices';
import { counterFor, countOptions, countViews } from '@squash/core/tournaments/counts';
import { filterListings, type Viewpoint } from '@squash/core/tournaments/filter';
import type { StoredTournament } from '@squash/core/tournaments/tournament';
import { type WayOut, waysOut } from '@squash/core/tournaments/waysOut';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { ApiError } from '../api/ApiError';
import { callApi } from '../api/client';
import { type Paging, useApiPages, useApiQuery } from '../api/hooks';
import { refreshQueries } from '../api/queryClient';
import { type SeasonView, useSeason } from './tournamentsSeason';
import { useWatchedIds } from './tournamentsWatch';

const { list, counts, watched } = tournamentsApi;

export interface Calendar {
  choices: Choices;
  filter: CalendarFilter;
  season: SeasonView;
  viewpoint: Viewpoint;
  /** Whether the rows come page by page from the server, or all at once from the season. */
  fromServer: boolean;
  /** The server could not be asked, so the season stands in although it may lack some. */
  partial: boolean;
  /** Undefined while loading, or when loading failed. */
  tournaments: StoredTournament[] | undefined;
  total: number | undefined;
  error: ApiError | null;
  paging: Paging;
}

/** The season holds nothing that has finished. */
function seasonAnswers({ past, from, to }: CalendarFilter, season: SeasonView): boolean {
  const reachesBack = past || (from ? from < season.today : to !== undefined);
  return season.complete && !reachesBack;
}

export const reloadCalendar = (): Promise<void> =>
  refreshQueries([tournamentsApi.season, list, counts, watched]);

export function useCalendar(choices: Choices): Calendar {
  const season = useSeason();
  const { ids, query: watchList } = useWatchedIds();
  const { listings, now, today } = season;
  const filter = useMemo(() => filterFor(choices, today), [choices, today]);
  const viewpoint = useMemo(() => ({ now, watched: ids }), [now, ids]);

  const needsServer = !seasonAnswers(filter, season);
  const pages = useApiPages(list, { query: needsServer ? filter : {} }, { enabled: needsServer });
  const partial = needsServer && !filter.past && pages.isLoadingError && listings !== undefined;
  const fromServer = needsServer && !partial;
  const awaitsWatchList = filter.watching && watchList.data === undefined;

  const fromSeason = useMemo(() => {
    if (fromServer || awaitsWatchList || !listings) return undefined;
    return filterListings(listings, filter, viewpoint).map((listing) => listing.tournament);
  }, [fromServer, awaitsWatchList, listings, filter, viewpoint]);

  return {
    choices,
    filter,
    season,
    viewpoint,
    fromServer,
    partial,
    tournaments: fromServer ? pages.firstPage && pages.items : fromSeason,
    total: fromServer ? pages.firstPage?.total : fromSeason?.length,
    error: needsServer ? pages.error : (season.error ?? (awaitsWatchList ? watchList.error : null)),
    paging: {
      error: pages.error,
      isFetching: pages.isFetching,
      hasNextPage: fromServer && pages.hasNextPage,
      fetchNextPage: pages.fetchNextPage,
    },
  };
}

function useServerCounts({ filter, season }: Calendar, enabled: boolean): OptionCounts | undefined {
  const query = enabled ? { ...filter, today: season.today } : {};
  return useApiQuery(counts, { query }, { enabled, keepPrevious: true }).data;
}

export function useViewCounts(calendar: Calendar): OptionCounts['views'] | undefined {
  const { filter, viewpoint, fromServer } = calendar;
  const { listings } = calendar.season;
  const served = useServerCounts(calendar, fromServer);
  const local = useMemo(
    () =>
      fromServer ? undefined : listings && countViews(counterFor(listings, filter, viewpoint)),
    [fromServer, listings, filter, viewpoint],
  );
  return fromServer ? served?.views : local;
}

/**
 * For a sheet that changes one group of options. A group's counts do not depend on its own choice,
 * so they are worked out for the filter as it was when the sheet opened, and not on every tick.
 */
export function useOptionCounts(calendar: Calendar): OptionCounts | undefined {
  const { viewpoint, fromServer } = calendar;
  const { listings, today } = calendar.season;
  const [filter] = useState(calendar.filter);
  const served = useServerCounts({ ...calendar, filter }, fromServer);
  const local = useMemo(
    () => (fromServer ? undefined : listings && countOptions(listings, filter, viewpoint, today)),
    [fromServer, listings, filter, viewpoint, today],
  );
  return fromServer ? served : local;
}

/** Only the server knows the past. */
export const usePastCount = (calendar: Calendar): number | undefined =>
  useServerCounts(calendar, true)?.dates.past;

export interface OfferedWay extends WayOut {
  count: number;
}

async function nearestWayOut({ choices, season, viewpoint }: Calendar): Promise<OfferedWay | null> {
  for (const way of waysOut(choices)) {
    const filter = filterFor(way.choices, season.today);
    const inSeason = filterListings(season.listings ?? [], filter, viewpoint).length;
    const count =
      seasonAnswers(filter, season) && season.listings
        ? inSeason
        : await callApi(list, { query: { ...filter, limit: 1 } }).then(
            ({ total }) => total,
            () => inSeason,
          );
    if (count > 0) return { ...way, count };
  }
  return null;
}

/** The nearest looser filter that gives something: undefined while looking, null if none does. */
export function useWayOut(calendar: Calendar): OfferedWay | null | undefined {
  return useQuery({
    queryKey: ['way out', list.path, calendar.choices],
    queryFn: () => nearestWayOut(calendar),
    gcTime: 0,
  }).data;
}
