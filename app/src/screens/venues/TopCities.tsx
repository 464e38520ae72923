import { countryName } from '@squash/core/places/countries';
import { venueCount } from '@squash/core/venues/venue';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import type { EmptyStateProps } from '../../components/states';
import { useTopCities } from '../../services/venues';
import { showCourtsIn } from './courtFilter';

export const NO_VENUES: EmptyStateProps = {
  icon: 'earth-outline',
  title: 'No venues are listed here yet',
  message: 'Know of a court? Tell us through Support, and we will add it.',
};

export function TopCities({ country, header }: { country?: string; header: ReactNode }): ReactNode {
  return (
    <PagedList
      query={useTopCities(country)}
      header={header}
      empty={NO_VENUES}
      keyOf={({ city, countryCode }) => countryCode + city}
      renderItem={({ city, countryCode, venues }) => (
        <ListRow
          icon="business-outline"
          title={city}
          detail={[!country && countryName(countryCode), venueCount(venues)]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => showCourtsIn({ city, country: countryCode })}
        />
      )}
    />
  );
}
