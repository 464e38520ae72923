import { CLUB_TYPE_LABELS, venuePlace, type Club } from '@squash/core/venues/venue';
import type { ReactNode } from 'react';
import { Fact } from '../../components/Fact';
import { Column, Row } from '../../components/layout';
import { SampleTag } from '../../components/Pill';
import { Text } from '../../components/Text';

export const NOT_KNOWN = 'Not known';

export function VenueFacts({ venue }: { venue: Club }): ReactNode {
  return (
    <Column>
      <Text selectable tone="quiet">
        {[venue.address, venuePlace(venue)].filter(Boolean).join(', ')}
      </Text>
      <Row wrap gap="xl">
        <Fact label="Type" value={venue.type ? CLUB_TYPE_LABELS[venue.type] : NOT_KNOWN} />
        <Fact label="Courts" value={venue.courts ?? NOT_KNOWN} />
        {venue.sample && <SampleTag />}
      </Row>
    </Column>
  );
}
