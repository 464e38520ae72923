import type { ReactNode } from 'react';
import { useUser } from '../../context/session';
import type { ScreenProps } from '../../navigation/params';
import { useCreateLocalTournament } from '../../services/drawsOrganiser';
import { TournamentForm } from '../tournaments/TournamentForm';

export default function NewLocalTournament({
  navigation,
}: ScreenProps<'NewLocalTournament'>): ReactNode {
  const { countryCode, city } = useUser();
  const create = useCreateLocalTournament();
  return (
    <TournamentForm
      local
      initial={{ name: '', countryCode, city, categories: [] }}
      onSubmit={async (body) => {
        const { id } = await create.mutateAsync({ body });
        navigation.replace('OrganiserDesk', { id });
      }}
    />
  );
}
