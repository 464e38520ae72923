import { venuesApi, type VenueFilter } from '@squash/core/venues/api';
import { clubLifeApi } from '@squash/core/venues/clubLife';
import type { MapView } from '@squash/core/venues/map';
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiMutation,
  type ApiPages,
  type ApiQuery,
} from '../api/hooks';

const CHOICES_SHOWN = 100;

/** A city's clubs, or once a name is typed, clubs anywhere that match it. */
export const useClubChoices = (q: string, city?: string): ApiQuery<typeof venuesApi.list> =>
  useApiQuery(
    venuesApi.list,
    { query: { ...(q ? { q } : { city }), limit: CHOICES_SHOWN } },
    { keepPrevious: true },
  );

export const useVenues = (filter: VenueFilter): ApiPages<typeof venuesApi.list> =>
  useApiPages(venuesApi.list, { query: filter });

/** With no view yet, the reply says where the venues are. The last pins stay while the map moves. */
export const useVenuePins = (filter: VenueFilter, view?: MapView): ApiQuery<typeof venuesApi.map> =>
  useApiQuery(venuesApi.map, { query: { ...filter, ...view } }, { keepPrevious: true });

export const useVenueCountries = (): ApiPages<typeof venuesApi.countries> =>
  useApiPages(venuesApi.countries, {});

export const useTopCities = (country?: string): ApiPages<typeof venuesApi.cities> =>
  useApiPages(venuesApi.cities, { query: { country } });

export const useVenueCityChoices = (
  q: string,
  country?: string,
): ApiQuery<typeof venuesApi.cities> =>
  useApiQuery(
    venuesApi.cities,
    { query: { ...(q ? { q } : { country }), limit: CHOICES_SHOWN } },
    { keepPrevious: true },
  );

export const useVenue = (id: string): ApiQuery<typeof venuesApi.read> =>
  useApiQuery(venuesApi.read, { params: { id } });

export const useAddVenue = (): ApiMutation<typeof venuesApi.add> => useApiMutation(venuesApi.add);

export const useEditVenue = (): ApiMutation<typeof venuesApi.edit> =>
  useApiMutation(venuesApi.edit);

export const useClubPeople = (
  id: string,
  which: 'members' | 'coaches',
): ApiPages<(typeof clubLifeApi)[typeof which]> =>
  useApiPages(clubLifeApi[which], { params: { id }, query: {} });

export const useClubFeed = (id: string): ApiPages<typeof clubLifeApi.feed> =>
  useApiPages(clubLifeApi.feed, { params: { id }, query: {} });

export const usePublishPost = (): ApiMutation<typeof clubLifeApi.post> =>
  useApiMutation(clubLifeApi.post, { refresh: [clubLifeApi.feed] });

export const useDeletePost = (): ApiMutation<typeof clubLifeApi.deletePost> =>
  useApiMutation(clubLifeApi.deletePost, { refresh: [clubLifeApi.feed] });

export const useVerifiedCoaches = (): ApiPages<typeof clubLifeApi.verifiedCoaches> =>
  useApiPages(clubLifeApi.verifiedCoaches, { query: {} });

export const useSetCoachBadge = (): ApiMutation<typeof clubLifeApi.setCoachBadge> =>
  useApiMutation(clubLifeApi.setCoachBadge);
