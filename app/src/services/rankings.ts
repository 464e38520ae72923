import { rankingsApi } from '@squash/core/rankings/api';
import { useApiPages, useApiQuery, type ApiPages, type ApiQuery } from '../api/hooks';

export const useCityTable = (city: string): ApiPages<typeof rankingsApi.cityTable> =>
  useApiPages(rankingsApi.cityTable, { query: { city } });

export const useRatingHistory = (): ApiQuery<typeof rankingsApi.ratingHistory> =>
  useApiQuery(rankingsApi.ratingHistory, {});
