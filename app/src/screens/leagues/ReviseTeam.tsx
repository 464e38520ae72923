import type { TeamEntry } from '@squash/core/leagues/league';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/params';
import { useTeam, useTeamChange } from '../../services/leagues';
import { TeamForm } from './TeamForm';
import { WhenLoaded } from './WhenLoaded';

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
    <WhenLoaded query={useTeam(params.id)}>
      {(team) => <TeamForm league={team.league} start={team} onSave={save} />}
    </WhenLoaded>
  );
}
