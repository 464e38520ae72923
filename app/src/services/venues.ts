import { venuesApi } from '@squash/core/venues/api';
import { useApiQuery, type ApiQuery } from '../api/hooks';

const CHOICES_SHOWN = 100;

/** A city's clubs, or once a name is typed, clubs anywhere that match it. */
export const useClubChoices = (q: string, city?: string): ApiQuery<typeof venuesApi.list> =>
  useApiQuery(
    venuesApi.list,
    { query: { ...(q ? { q } : { city }), limit: CHOICES_SHOWN } },
    { keepPrevious: true },
  );
