import type { OwnProfile } from '@squash/core/accounts/profile';
import { HOME_COUNTRY } from '@squash/core/places/countries';
import { venueFilter, type VenueFilter } from '@squash/core/venues/api';
import { openTab } from '../../navigation/navigate';

/** The value that lifts a filter. As the country in an address, it means the whole world. */
export const ALL = 'all';

export type Place = Pick<VenueFilter, 'city' | 'country'>;

/** The filters live in the tab's address. With no place there, it is the profile's city. */
export function filterFrom(
  address: Record<string, string | undefined> = {},
  user: OwnProfile | null,
): VenueFilter {
  const { shape } = venueFilter;
  const type = shape.type.safeParse(address.type).data;
  if (!address.city && !address.country) {
    return { type, city: user?.city || undefined, country: user?.countryCode ?? HOME_COUNTRY };
  }
  return {
    type,
    city: shape.city.safeParse(address.city).data,
    country: shape.country.safeParse(address.country).data,
  };
}

export const placeAddress = ({ city, country }: Place): Place => ({
  city,
  country: country ?? ALL,
});

export const showCourtsIn = (place: Place): void => openTab('Courts', placeAddress(place));
