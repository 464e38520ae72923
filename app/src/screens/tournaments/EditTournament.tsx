import { tournamentFacts } from '@squash/core/tournaments/tournament';
import type { ReactNode } from 'react';
import { confirm } from '../../components/confirm';
import { Page } from '../../components/Page';
import { ErrorState, Skeleton } from '../../components/states';
import { showToast } from '../../components/toast';
import type { ScreenProps } from '../../navigation/params';
import { useEditTournament, useTournamentDetail } from '../../services/tournaments';
import { TournamentForm } from './TournamentForm';

export default function EditTournament({
  route,
  navigation,
}: ScreenProps<'EditTournament'>): ReactNode {
  const { id } = route.params;
  const { data, error, refetch, isFetchedAfterMount } = useTournamentDetail(id);
  const edit = useEditTournament();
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
      initial={tournamentFacts.parse(data)}
      onSubmit={async (body) => {
        const cancelling = body.disruption === 'cancelled' && data.disruption !== 'cancelled';
        if (cancelling && !(await confirmCancelling())) throw new Error('Nothing was saved.');
        await edit.mutateAsync({ params: { id }, body });
        showToast('Changes saved');
        navigation.popTo('TournamentPage', { id });
      }}
    />
  );
}
