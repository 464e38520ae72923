import { venueKind, venuePlace, type Club, type ClubType } from '@squash/core/venues/venue';
import type { ReactNode } from 'react';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { SampleTag } from '../../components/Pill';
import { Text } from '../../components/Text';

const ICONS: Record<ClubType, IconName> = {
  club: 'shield-outline',
  society: 'business-outline',
  school: 'school-outline',
  academy: 'ribbon-outline',
  public: 'people-outline',
};

export function VenueRow({ venue, onPress }: { venue: Club; onPress: () => void }): ReactNode {
  const kind = venueKind(venue);
  return (
    <ListRow
      icon={venue.type ? ICONS[venue.type] : 'location-outline'}
      title={venue.name}
      detail={[venue.address, venuePlace(venue)].filter(Boolean).join(' · ')}
      onPress={onPress}
    >
      <Row wrap>
        {kind ? (
          <Text variant="label" tone="accent">
            {kind}
          </Text>
        ) : null}
        {venue.sample && <SampleTag />}
      </Row>
    </ListRow>
  );
}
