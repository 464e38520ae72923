import { laddersApi } from '@squash/core/ladders/api';
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiMutation,
  type ApiPages,
  type ApiQuery,
} from '../api/hooks';
import { useRefreshOnAlert } from './alerts';

type Api = typeof laddersApi;

const changesLadder = { refresh: [laddersApi.read, laddersApi.openChallenges] };

export const useClubTable = (id: string): ApiPages<Api['clubTable']> =>
  useApiPages(laddersApi.clubTable, { params: { id }, query: {} });

export const useLadder = (id: string): ApiPages<Api['read']> =>
  useApiPages(laddersApi.read, { params: { id }, query: {} }, useRefreshOnAlert(laddersApi.read));

/** Kept on the device, so that the console opens from Home on a court with no signal. */
export const useOpenChallenges = (): ApiQuery<Api['openChallenges']> =>
  useApiQuery(
    laddersApi.openChallenges,
    {},
    { persist: true, ...useRefreshOnAlert(laddersApi.openChallenges) },
  );

export const useJoinLadder = (): ApiMutation<Api['join']> =>
  useApiMutation(laddersApi.join, changesLadder);

export const useLeaveLadder = (): ApiMutation<Api['leave']> =>
  useApiMutation(laddersApi.leave, changesLadder);

export const useMakeChallenge = (): ApiMutation<Api['challenge']> =>
  useApiMutation(laddersApi.challenge, changesLadder);

export const useWithdrawChallenge = (): ApiMutation<Api['withdraw']> =>
  useApiMutation(laddersApi.withdraw, changesLadder);
