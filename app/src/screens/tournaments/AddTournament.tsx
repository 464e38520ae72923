import type { ReactNode } from 'react';
import { showToast } from '../../components/toast';
import { useUser } from '../../context/session';
import type { ScreenProps } from '../../navigation/params';
import { useAddTournament } from '../../services/tournaments';
import { TournamentForm } from './TournamentForm';

export default function AddTournament({ navigation }: ScreenProps<'AddTournament'>): ReactNode {
  const { countryCode } = useUser();
  const add = useAddTournament();
  return (
    <TournamentForm
      initial={{ name: '', countryCode, categories: [] }}
      onSubmit={async (body) => {
        const { id } = await add.mutateAsync({ body });
        showToast('Tournament added');
        navigation.replace('TournamentPage', { id });
      }}
    />
  );
}
