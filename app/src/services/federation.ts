import type { Category } from '@squash/core/categories/categories';
import {
  federationApi,
  type ClaimsQuery,
  type FollowedMatchesQuery,
} from '@squash/core/federation/api';
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiMutation,
  type ApiPages,
  type ApiQuery,
} from '../api/hooks';
import { usePollInterval } from '../api/socket';

type Api = typeof federationApi;

export const useFederationSearch = (q: string, enabled: boolean): ApiPages<Api['search']> =>
  useApiPages(federationApi.search, { query: { q } }, { enabled, keepPrevious: true });

export const useFollowedPlayers = (): ApiPages<Api['followed']> =>
  useApiPages(federationApi.followed, { query: {} });

export const useFollowedMatches = (
  show: FollowedMatchesQuery['show'],
): ApiPages<Api['followedMatches']> =>
  useApiPages(
    federationApi.followedMatches,
    { query: { show } },
    { refetchInterval: usePollInterval() },
  );

export const useFederationPlayer = (id: string): ApiQuery<Api['player']> =>
  useApiQuery(federationApi.player, { params: { id } });

export const useFederationPlayerMatches = (id: string): ApiPages<Api['playerMatches']> =>
  useApiPages(
    federationApi.playerMatches,
    { params: { id }, query: {} },
    { refetchInterval: usePollInterval() },
  );

export const useVerifiedRecord = (userId: string): ApiQuery<Api['ofAccount']> =>
  useApiQuery(federationApi.ofAccount, { params: { id: userId } });

export const useFollowChange = (following: boolean): ApiMutation<Api['follow' | 'unfollow']> =>
  useApiMutation(following ? federationApi.unfollow : federationApi.follow);

export const useFederationRanking = (query: {
  category?: Category;
  month?: string;
}): ApiPages<Api['rankings']> =>
  useApiPages(federationApi.rankings, { query }, { keepPrevious: true });

export const useClaims = (status: ClaimsQuery['status'], q: string): ApiPages<Api['claims']> =>
  useApiPages(federationApi.claims, { query: { status, q } });

export const useDecideClaim = (): ApiMutation<Api['decideClaim']> =>
  useApiMutation(federationApi.decideClaim);
