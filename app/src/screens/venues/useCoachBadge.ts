import type { PlayerSummary } from '@squash/core/accounts/profile';
import { confirm } from '../../components/confirm';
import { showError, showToast } from '../../components/toast';
import { useSetCoachBadge } from '../../services/venues';

/** Gives a player the coach badge, or asks and then takes it away. */
export function useCoachBadge(): (player: PlayerSummary, isCoach: boolean) => Promise<void> {
  const { mutateAsync } = useSetCoachBadge();
  return async ({ id, name }, isCoach) => {
    const question = { title: `Remove the coach badge of ${name}?`, confirmLabel: 'Remove' };
    if (!isCoach && !(await confirm({ ...question, destructive: true }))) return;
    await mutateAsync({ params: { id }, body: { isCoach } }).then(
      () => showToast(isCoach ? `${name} is a verified coach` : 'Coach badge removed'),
      showError,
    );
  };
}
