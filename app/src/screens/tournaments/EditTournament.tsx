import { tournamentFacts } from '@squash/core/tournaments/tournament';
import type { ReactNode } from 'react';
import { confirm } from '../../components/confirm';
import { Page } from '../../components/Page';
import { ErrorState, Skeleton } from '../../components/states';
import { showToast } from '../../components/toast';
import { useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useEditLocalTournament } from '../../services/drawsOrganiser';
import { useEditTournament, useTournamentDetail } from '../../services/tournaments';
import { TournamentForm } from './TournamentForm';

export default function EditTournament({
  route,
}: ScreenProps<'EditTournament'> | ScreenProps<'EditLocalTournament'>): ReactNode {
  const { id } = route.params;
  const { data, error, refetch, isFetchedAfterMount } = useTournamentDetail(id);
  const navigation = useAppNavigation();
  const editListed = useEditTournament();
  const editLocal = useEditLocalTournament();
  const local = data?.source === 'local';
  // A save replaces every fact, so the form must not start from a cached copy.
  if (!data || !isFetchedAfterMount) {
    return (
      <Page surface="light">
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
      </Page>
    );
  }

  const confirmCancelling = (): Promise<boolean> =>
    confirm({
      title: `Cancel ${data.name}?`,
      message: 'Everyone who watches it is told at once, and its reminders stop.',
      confirmLabel: 'Cancel it',
      cancelLabel: 'Keep it',
      destructive: true,
    });

  return (
    <TournamentForm
      listed
      local={local}
      initial={tournamentFacts.parse(data)}
      onSubmit={async (body) => {
        const cancelling = body.disruption === 'cancelled' && data.disruption !== 'cancelled';
        if (cancelling && !(await confirmCancelling())) throw new Error('Nothing was saved.');
        await (local ? editLocal : editListed).mutateAsync({ params: { id }, body });
        showToast('Changes saved');
        navigation.popTo('TournamentPage', { id });
      }}
    />
  );
}
