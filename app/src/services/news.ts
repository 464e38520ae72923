import { newsApi, type NewsFilter } from '@squash/core/news/api';
import { useApiMutation, useApiPages, type ApiMutation, type ApiPages } from '../api/hooks';

type Api = typeof newsApi;

const refresh = [newsApi.feeds, newsApi.list];

export const useNews = (filter: NewsFilter): ApiPages<Api['list']> =>
  useApiPages(newsApi.list, { query: filter }, { keepPrevious: true });

export const useNewsFeeds = (): ApiPages<Api['feeds']> => useApiPages(newsApi.feeds, { query: {} });

export const useAddFeed = (): ApiMutation<Api['addFeed']> =>
  useApiMutation(newsApi.addFeed, { refresh });
export const useCheckFeed = (): ApiMutation<Api['checkFeed']> =>
  useApiMutation(newsApi.checkFeed, { refresh });
export const useRemoveFeed = (): ApiMutation<Api['removeFeed']> =>
  useApiMutation(newsApi.removeFeed, { refresh });
