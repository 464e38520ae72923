import type { Club } from '@squash/core/venues/venue';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/layout';
import { useAppNavigation } from '../../../navigation/navigate';
import { VenueFacts } from '../VenueFacts';
import { VenueRow } from '../VenueRow';
import { PinSheet } from './PinSheet';

interface VenueSheetProps {
  /** One venue, or several that share a spot. */
  venues: Club[];
  onClose: () => void;
}

export function VenueSheet({ venues, onClose }: VenueSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const only = venues.length === 1 ? venues[0] : undefined;
  const open = ({ id }: Club): void => {
    onClose();
    navigation.navigate('VenuePage', { id });
  };
  return (
    <PinSheet title={only?.name ?? 'Venues at this spot'} onClose={onClose}>
      <Column gap="md">
        {only ? (
          <>
            <VenueFacts venue={only} />
            <Button label="Open venue page" onPress={() => open(only)} />
          </>
        ) : (
          venues.map((venue) => (
            <VenueRow key={venue.id} venue={venue} onPress={() => open(venue)} />
          ))
        )}
      </Column>
    </PinSheet>
  );
}
