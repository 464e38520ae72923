import type { TeamEntry } from '@squash/core/leagues/league';
import type { ReactNode } from 'react';
import { WhenLoaded } from '../../components/WhenLoaded';
import type { ScreenProps } from '../../navigation/params';
import { useTeam, useTeamChange } from '../../services/leagues';
import { TeamForm } from './TeamForm';

export default function ReviseTeam({
  route: { params },
  navigation,
}: ScreenProps<'ReviseTeam'>): ReactNode {
  const edit = useTeamChange('edit');
  async function save(body: TeamEntry): Promise<void> {
    await edit.mutateAsync({ params, body });
    navigation.popTo('TeamPage', params);
  }
  return (
    <WhenLoaded surface="light" query={useTeam(params.id)}>
      {(team) => <TeamForm league={team.league} start={team} onSave={save} />}
    </WhenLoaded>
  );
}
