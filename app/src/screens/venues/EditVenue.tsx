import type { ReactNode } from 'react';
import { showToast } from '../../components/toast';
import { WhenLoaded } from '../../components/WhenLoaded';
import type { ScreenProps } from '../../navigation/params';
import { useEditVenue, useVenue } from '../../services/venues';
import { VenueForm } from './VenueForm';

export default function EditVenue({ route, navigation }: ScreenProps<'EditVenue'>): ReactNode {
  const { id } = route.params;
  const query = useVenue(id);
  const edit = useEditVenue();
  return (
    <WhenLoaded fresh surface="light" query={query}>
      {(venue) => (
        <VenueForm
          initial={venue}
          submitLabel="Save changes"
          onSubmit={async (body) => {
            await edit.mutateAsync({ params: { id }, body });
            showToast('Changes saved');
            navigation.popTo('VenuePage', { id });
          }}
        />
      )}
    </WhenLoaded>
  );
}
