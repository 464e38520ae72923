import type { ReactNode } from 'react';
import { Page } from '../../components/Page';
import { ErrorState, Skeleton } from '../../components/states';
import { showToast } from '../../components/toast';
import type { ScreenProps } from '../../navigation/params';
import { useEditVenue, useVenue } from '../../services/venues';
import { VenueForm } from './VenueForm';

export default function EditVenue({ route, navigation }: ScreenProps<'EditVenue'>): ReactNode {
  const { id } = route.params;
  const venue = useVenue(id);
  const edit = useEditVenue();
  // Saving replaces every fact, so wait for a fresh copy.
  if (venue.data && venue.isFetchedAfterMount) {
    return (
      <VenueForm
        initial={venue.data}
        submitLabel="Save changes"
        onSubmit={async (body) => {
          await edit.mutateAsync({ params: { id }, body });
          showToast('Changes saved');
          navigation.popTo('VenuePage', { id });
        }}
      />
    );
  }
  return (
    <Page surface="light">
      {venue.error ? <ErrorState error={venue.error} onRetry={venue.refetch} /> : <Skeleton />}
    </Page>
  );
}
