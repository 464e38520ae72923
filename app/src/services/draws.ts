import type { Category } from '@squash/core/categories/categories';
import { drawsApi, type OrderOfPlayQuery } from '@squash/core/draws/api';
import {
  useApiPages,
  useApiQuery,
  type ApiPages,
  type ApiQuery,
  type QueryOptions,
} from '../api/hooks';
import { usePollInterval } from '../api/socket';
import { useLiveTournaments } from './live';

const PAGE_SIZE = 50;
/** A player is in no tournament's room until a draw names them, so Home asks now and then. */
const NEXT_MATCH_CHECK_MS = 300_000;

/** Signal is poor in squash halls: what was seen once is kept on the phone. */
const usePlayOptions = (): QueryOptions => ({ persist: true, refetchInterval: usePollInterval() });

/** It also keeps the tournament's other queries up to date while it is mounted. */
export function usePlayOverview(id: string): ApiQuery<typeof drawsApi.overview> {
  const refetchInterval = useLiveTournaments([id]);
  return useApiQuery(drawsApi.overview, { params: { id } }, { persist: true, refetchInterval });
}

export const useDraw = (id: string, category: Category): ApiQuery<typeof drawsApi.draw> =>
  useApiQuery(drawsApi.draw, { params: { id, category } }, usePlayOptions());

export const useSchedule = (id: string): ApiQuery<typeof drawsApi.schedule> =>
  useApiQuery(drawsApi.schedule, { params: { id } }, usePlayOptions());

export const useOrderOfPlay = (
  id: string,
  query: Pick<OrderOfPlayQuery, 'day' | 'by' | 'category'>,
): ApiPages<typeof drawsApi.orderOfPlay> =>
  useApiPages(
    drawsApi.orderOfPlay,
    { params: { id }, query: { ...query, limit: PAGE_SIZE } },
    usePlayOptions(),
  );

export const useResults = (id: string, category?: Category): ApiPages<typeof drawsApi.results> =>
  useApiPages(
    drawsApi.results,
    { params: { id }, query: { category, limit: PAGE_SIZE } },
    usePlayOptions(),
  );

export const useEntries = (
  id: string,
  query: { category?: Category; q: string },
): ApiPages<typeof drawsApi.entries> =>
  useApiPages(
    drawsApi.entries,
    { params: { id }, query: { ...query, limit: PAGE_SIZE } },
    { keepPrevious: true },
  );

export function useDrawMatch(id: string): ApiQuery<typeof drawsApi.match> {
  const query = useApiQuery(drawsApi.match, { params: { id } }, usePlayOptions());
  useLiveTournaments(query.data ? [query.data.tournamentId] : []);
  return query;
}

export function useNextMatches(): ApiQuery<typeof drawsApi.nextMatches> {
  const refetchInterval = usePollInterval() || NEXT_MATCH_CHECK_MS;
  const query = useApiQuery(drawsApi.nextMatches, {}, { persist: true, refetchInterval });
  useLiveTournaments(query.data?.items.map(({ tournamentId }) => tournamentId) ?? []);
  return query;
}
