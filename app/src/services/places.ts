import { placesApi } from '@squash/core/places/api';
import { useApiQuery, type ApiQuery } from '../api/hooks';

export const useCities = (q: string, country?: string): ApiQuery<typeof placesApi.cities> =>
  useApiQuery(
    placesApi.cities,
    { query: { q, country } },
    { keepPrevious: true, staleTime: Infinity },
  );
