import type { Endpoint } from '@squash/core/api/endpoint';
import {
  leagueChanged,
  leagueRoom,
  leaguesApi,
  teamsApi,
  tiesApi,
  type TieQuery,
} from '@squash/core/leagues/api';
import type { Viewer } from '@squash/core/leagues/league';
import type { TieDetail } from '@squash/core/leagues/tie';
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
import { useUser } from '../context/session';
import { useRefreshOnAlert } from './alerts';

type Leagues = typeof leaguesApi;
type Ties = typeof tiesApi;

const READS: Endpoint[] = [
  leaguesApi.read,
  leaguesApi.ties,
  leaguesApi.next,
  teamsApi.read,
  tiesApi.read,
];

export function useViewer(): Viewer {
  const { id, role } = useUser();
  return { id, staff: role === 'admin' };
}

export const useMyLeagues = (): ApiPages<Leagues['mine']> =>
  useApiPages(leaguesApi.mine, { query: {} }, { persist: true });

export const useNextSteps = (): ApiQuery<Leagues['next']> =>
  useApiQuery(leaguesApi.next, {}, { persist: true, ...useRefreshOnAlert(leaguesApi.next) });

export const useLeague = (id: string): ApiQuery<Leagues['read']> =>
  useApiQuery(
    leaguesApi.read,
    { params: { id } },
    { persist: true, refetchInterval: usePollInterval() },
  );

export const useLeagueTies = (
  id: string,
  query: Pick<TieQuery, 'teamId' | 'show'>,
): ApiPages<Leagues['ties']> =>
  useApiPages(leaguesApi.ties, { params: { id }, query }, { persist: true });

export const useTeam = (id: string): ApiQuery<typeof teamsApi.read> =>
  useApiQuery(teamsApi.read, { params: { id } });

/** Kept on the phone, so that its results can be typed on a court with no signal. */
export const useTie = (id: string): ApiQuery<Ties['read']> =>
  useApiQuery(
    tiesApi.read,
    { params: { id } },
    { persist: true, refetchInterval: usePollInterval() },
  );

export function useLeagueUpdates(leagueId: string | undefined): void {
  useRooms(leagueId ? [leagueRoom(leagueId)] : [], () => void refreshQueries(READS));
  useSocketEvent(leagueChanged, (change) => {
    if (change.leagueId === leagueId)
      void refreshQueries(change.scoreOnly ? [tiesApi.read] : READS);
  });
}

export function showTie(tie: TieDetail): void {
  queryClient.setQueryData(queryKeyOf(tiesApi.read, { params: { id: tie.id } }), tie);
}

export const useLeagueChange = <Name extends keyof Leagues>(
  name: Name,
): ApiMutation<Leagues[Name]> => useApiMutation(leaguesApi[name]);

export const useTeamChange = <Name extends keyof typeof teamsApi>(
  name: Name,
): ApiMutation<(typeof teamsApi)[Name]> => useApiMutation(teamsApi[name]);

export const useTieChange = <Name extends keyof Ties>(name: Name): ApiMutation<Ties[Name]> =>
  useApiMutation(tiesApi[name], { onSuccess: (tie) => showTie(tie as TieDetail) });
