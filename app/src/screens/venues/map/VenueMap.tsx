import type { VenueFilter } from '@squash/core/venues/api';
import type { MapView } from '@squash/core/venues/map';
import type { Club } from '@squash/core/venues/venue';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Column } from '../../../components/layout';
import { PageFrame, usePageMargins } from '../../../components/pageFrame';
import {
  EmptyState,
  ErrorState,
  Loading,
  StaleNote,
  type EmptyStateProps,
} from '../../../components/states';
import { useVenuePins } from '../../../services/venues';
import { PinMap } from './PinMap';
import { VenueSheet } from './VenueSheet';

const LEAST_MAP_HEIGHT = 240;

interface PinsProps {
  filter: VenueFilter;
  empty: EmptyStateProps;
}

function Pins({ filter, empty }: PinsProps): ReactNode {
  const [view, setView] = useState<MapView>();
  const [opened, setOpened] = useState<Club[]>();
  const query = useVenuePins(filter, view);
  // A view that fails to load must not take the map away.
  const [reply, setReply] = useState(query.data);
  if (query.data && query.data !== reply) setReply(query.data);

  if (!reply) {
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Loading />;
  }
  if (!reply.bounds) return <EmptyState {...empty} />;
  return (
    <Column grow style={styles.map}>
      <PinMap
        start={reply.bounds}
        pins={reply.pins}
        towns={reply.towns}
        onMove={setView}
        onOpen={setOpened}
      />
      <StaleNote query={{ data: reply, error: query.error, refetch: query.refetch }} />
      {opened && <VenueSheet venues={opened} onClose={() => setOpened(undefined)} />}
    </Column>
  );
}

/** A whole screen: the venues that a filter finds, on a map that fills what the header leaves. */
export default function VenueMap({
  header,
  ...pins
}: PinsProps & { header: ReactNode }): ReactNode {
  const margins = usePageMargins();
  return (
    <PageFrame>
      <ScrollView
        contentContainerStyle={[margins, styles.page]}
        keyboardShouldPersistTaps="handled"
      >
        {header}
        <Pins key={JSON.stringify(pins.filter)} {...pins} />
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  map: { minHeight: LEAST_MAP_HEIGHT },
});
