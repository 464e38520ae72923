import type { LeagueOverview } from '@squash/core/leagues/api';
import type { TeamEntry } from '@squash/core/leagues/league';
import type { ReactNode } from 'react';
import { WhenLoaded } from '../../components/WhenLoaded';
import type { ScreenProps } from '../../navigation/params';
import { useLeague, useTeamChange } from '../../services/leagues';
import { TeamForm } from './TeamForm';

const smallestGroup = ({ groups }: LeagueOverview): number =>
  groups.reduce((least, next) => (next.standings.length < least.standings.length ? next : least))
    .group;

export default function NewTeam({
  route: { params },
  navigation,
}: ScreenProps<'NewTeam'>): ReactNode {
  const add = useTeamChange('add');
  async function save(body: TeamEntry): Promise<void> {
    await add.mutateAsync({ params, body });
    navigation.popTo('LeaguePage', params, { merge: true });
  }
  return (
    <WhenLoaded surface="light" query={useLeague(params.id)}>
      {(league) => (
        <TeamForm
          league={league}
          start={{ name: '', group: smallestGroup(league), captainId: '', players: [] }}
          onSave={save}
        />
      )}
    </WhenLoaded>
  );
}
