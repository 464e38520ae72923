import type { ReactNode } from 'react';
import { showToast } from '../../components/toast';
import { useUser } from '../../context/session';
import type { ScreenProps } from '../../navigation/params';
import { useAddVenue } from '../../services/venues';
import { VenueForm } from './VenueForm';

export default function AddVenue({ navigation }: ScreenProps<'AddVenue'>): ReactNode {
  const add = useAddVenue();
  return (
    <VenueForm
      initial={{ countryCode: useUser().countryCode }}
      submitLabel="Add venue"
      onSubmit={async (body) => {
        const { id } = await add.mutateAsync({ body });
        showToast('Venue added');
        navigation.replace('VenuePage', { id });
      }}
    />
  );
}
