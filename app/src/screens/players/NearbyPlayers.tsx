import type { ClubGroup, NearbyPlayer } from '@squash/core/players/api';
import { NEARBY_KM } from '@squash/core/players/location';
import { useMemo, useState, type ReactNode } from 'react';
import { Chips } from '../../components/Chips';
import { Column } from '../../components/layout';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useUser } from '../../context/session';
import { useAppNavigation } from '../../navigation/navigate';
import { useNearbyPlayers } from '../../services/players';
import { useWhereabouts } from '../../services/playersLocation';
import { NearbyPlayerCard } from './NearbyPlayerCard';

const LOCATION_NOTES = {
  found: 'Your location is kept to about 1 km and shown to nobody.',
  locating: 'Showing your city until your location is known.',
  denied: 'Location is off for this app, so this is your city. Allow it in your settings.',
  unavailable: 'Your location could not be found, so this is your city.',
};

type ListedPlayer = NearbyPlayer & { heading?: string };

/** A heading goes above the first player of each club, also where a club spans two pages. */
function underHeadings(groups: ClubGroup[]): ListedPlayer[] {
  const rows = groups.flatMap(({ club, players }) => players.map((player) => ({ club, player })));
  return rows.map(({ club, player }, index) => {
    const first = index === 0 || rows[index - 1]?.club?.id !== club?.id;
    return first ? { ...player, heading: club?.name ?? 'No home club' } : player;
  });
}

export function NearbyPlayers({ header }: { header: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const user = useUser();
  const { whereabouts, retry } = useWhereabouts(user.id);
  const [prefersCity, setPrefersCity] = useState(false);
  const here = !prefersCity && whereabouts.state === 'found' ? whereabouts.coordinates : undefined;
  const nearby = useNearbyPlayers(here);
  const items = useMemo(() => underHeadings(nearby.items), [nearby.items]);

  return (
    <PagedList
      query={{ ...nearby, items }}
      header={
        <>
          {header}
          <Column gap="xs">
            <Chips
              wrap
              label="Where to look"
              options={[
                { value: 'here', label: `Within ${NEARBY_KM} km` },
                { value: 'city', label: `In ${user.city}` },
              ]}
              value={here ? 'here' : 'city'}
              onChange={(place) => {
                setPrefersCity(place === 'city');
                if (place === 'here') retry();
              }}
            />
            {!prefersCity && (
              <Text variant="small" tone="quiet">
                {LOCATION_NOTES[whereabouts.state]}
              </Text>
            )}
          </Column>
        </>
      }
      renderItem={({ heading, ...player }) => (
        <Column>
          {heading ? (
            <Text variant="heading" role="heading" aria-level={2}>
              {heading}
            </Text>
          ) : null}
          <NearbyPlayerCard player={player} />
        </Column>
      )}
      empty={{
        icon: 'people-outline',
        title: 'No players nearby yet — post an open game',
        action: { label: 'Post open game', onPress: () => navigation.navigate('PostOpenGame') },
      }}
    />
  );
}
