import { tournamentFacts, type Tournament } from '@squash/core/tournaments/tournament';
import type { ReactNode } from 'react';
import { confirm } from '../../components/confirm';
import { showToast } from '../../components/toast';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useEditLocalTournament } from '../../services/drawsOrganiser';
import { useEditTournament, useTournamentDetail } from '../../services/tournaments';
import { TournamentForm } from './TournamentForm';

function Revision({ tournament }: { tournament: Tournament }): ReactNode {
  const { id } = tournament;
  const navigation = useAppNavigation();
  const editListed = useEditTournament();
  const editLocal = useEditLocalTournament();
  const local = tournament.source === 'local';

  const confirmCancelling = (): Promise<boolean> =>
    confirm({
      title: `Cancel ${tournament.name}?`,
      message: 'Everyone who watches it is told at once, and its reminders stop.',
      confirmLabel: 'Cancel it',
      cancelLabel: 'Keep it',
      destructive: true,
    });

  return (
    <TournamentForm
      listed
      local={local}
      initial={tournamentFacts.parse(tournament)}
      onSubmit={async (body) => {
        const cancelling = body.disruption === 'cancelled' && tournament.disruption !== 'cancelled';
        if (cancelling && !(await confirmCancelling())) throw new Error('Nothing was saved.');
        await (local ? editLocal : editListed).mutateAsync({ params: { id }, body });
        showToast('Changes saved');
        navigation.popTo('TournamentPage', { id });
      }}
    />
  );
}

export default function EditTournament({
  route,
}: ScreenProps<'EditTournament'> | ScreenProps<'EditLocalTournament'>): ReactNode {
  const query = useTournamentDetail(route.params.id);
  return (
    <WhenLoaded fresh surface="light" query={query}>
      {(tournament) => <Revision tournament={tournament} />}
    </WhenLoaded>
  );
}
