import type { VenueFilter } from '@squash/core/venues/api';
import { venueCount } from '@squash/core/venues/venue';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Column, Row } from '../../components/layout';
import { optionsFrom } from '../../components/option';
import { PagedList } from '../../components/PagedList';
import type { EmptyStateProps } from '../../components/states';
import { Text } from '../../components/Text';
import { SearchBox } from '../../components/TextBox';
import { useSettled } from '../../components/useSettled';
import { useSession } from '../../context/session';
import { LazyView } from '../../navigation/LazyView';
import type { TabProps } from '../../navigation/params';
import { useVenues } from '../../services/venues';
import { filterFrom, placeAddress, type Place } from './courtFilter';
import { CourtFilters } from './CourtFilters';
import { loadVenueMap } from './map/loadVenueMap';
import { VenueRow } from './VenueRow';

const VIEWS = optionsFrom({ list: 'List', map: 'Map' });

export default function CourtFinder({ route, navigation }: TabProps<'Courts'>): ReactNode {
  const { user } = useSession();
  const view = route.params?.view === 'map' ? 'map' : 'list';
  const chosen = filterFrom(route.params, user);

  // A search looks everywhere, and lasts until another place is chosen, here or in World.
  const placeKey = `${chosen.country} ${chosen.city}`;
  const [search, setSearch] = useState({ text: '', placeKey });
  const searchFor = (text: string): void => setSearch({ text, placeKey });
  if (search.placeKey !== placeKey) searchFor('');
  const settled = useSettled(search.text.trim());
  const q = search.text && settled;
  const filter: VenueFilter = q ? { q, type: chosen.type } : chosen;
  const venues = useVenues(filter);

  const goTo = (place: Place): void => {
    searchFor('');
    navigation.setParams(placeAddress(place));
  };
  const reset = (): void => {
    searchFor('');
    navigation.setParams({ city: undefined, country: undefined, type: undefined });
  };
  const openWorld = (): void => {
    searchFor('');
    navigation.navigate('WorldCourts');
  };

  const empty: EmptyStateProps = {
    icon: 'location-outline',
    title: q ? `No venue matches “${q}”` : 'No venues are listed here yet',
    ...(filter.type
      ? {
          message: 'Venues of another type, or of unknown type, may be listed.',
          action: {
            label: 'Show any type',
            onPress: () => navigation.setParams({ type: undefined }),
          },
        }
      : {
          message: 'Try another city, or see where courts are listed.',
          action: { label: 'Browse the world', onPress: openWorld },
        }),
  };

  const header = (
    <Column>
      <SearchBox label="Search by city or venue" value={search.text} onChangeText={searchFor} />
      <CourtFilters
        filter={filter}
        onPlace={goTo}
        onType={(picked) => navigation.setParams({ type: picked })}
        onReset={reset}
      />
      <Row wrap spread gap="xs">
        <Chips
          wrap
          label="View"
          options={VIEWS}
          value={view}
          onChange={(picked) => navigation.setParams({ view: picked })}
        />
        <Text variant="small" tone="quiet" aria-live="polite">
          {venues.firstPage && venueCount(venues.firstPage.total)}
        </Text>
        <Button kind="link" icon="earth-outline" label="World" onPress={openWorld} />
      </Row>
    </Column>
  );

  if (view === 'map') return <LazyView load={loadVenueMap} props={{ filter, empty, header }} />;
  return (
    <PagedList
      query={venues}
      header={header}
      empty={empty}
      renderItem={(venue) => (
        <VenueRow
          venue={venue}
          onPress={() => navigation.navigate('VenuePage', { id: venue.id })}
        />
      )}
    />
  );
}
