import { countryName } from '@squash/core/places/countries';
import { venueCount } from '@squash/core/venues/venue';
import type { ReactNode } from 'react';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { optionsFrom } from '../../components/option';
import { PagedList } from '../../components/PagedList';
import { TabStrip } from '../../components/TabStrip';
import { Text } from '../../components/Text';
import { LazyView } from '../../navigation/LazyView';
import type { ScreenProps } from '../../navigation/params';
import { useVenueCountries } from '../../services/venues';
import { loadVenueMap } from './map/loadVenueMap';
import { NO_VENUES, TopCities } from './TopCities';

const TABS = optionsFrom({ countries: 'Countries', cities: 'Top cities', map: 'World map' });

export default function WorldCourts({ route, navigation }: ScreenProps<'WorldCourts'>): ReactNode {
  const tab = TABS.find(({ value }) => value === route.params?.tab)?.value ?? 'countries';
  const countries = useVenueCountries();
  const { length } = countries.items;
  const total = countries.items.reduce((sum, { venues }) => sum + venues, 0);
  const header = (
    <Column>
      <Text variant="heading" role="heading" aria-level={2}>
        {length > 1 ? `${venueCount(total)} in ${length} countries` : 'Courts of the world'}
      </Text>
      <TabStrip
        options={TABS}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
    </Column>
  );

  if (tab === 'cities') return <TopCities header={header} />;
  if (tab === 'map') {
    return <LazyView load={loadVenueMap} props={{ filter: {}, empty: NO_VENUES, header }} />;
  }
  return (
    <PagedList
      query={countries}
      header={header}
      empty={NO_VENUES}
      keyOf={({ countryCode }) => countryCode}
      renderItem={({ countryCode, venues }) => (
        <ListRow
          icon="flag-outline"
          title={countryName(countryCode)}
          detail={venueCount(venues)}
          onPress={() => navigation.navigate('CountryCourts', { country: countryCode })}
        />
      )}
    />
  );
}
