import type { PlayerSummary } from '@squash/core/accounts/profile';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { useCoachBadge } from './useCoachBadge';

/** For staff, on a player's page. */
export default function CoachBadgeSwitch({ player }: { player: PlayerSummary }): ReactNode {
  const setBadge = useCoachBadge();
  return (
    <Card>
      <SwitchRow
        label="Verified coach"
        hint="Only staff see this switch."
        value={player.isCoach}
        onChange={(isCoach) => void setBadge(player, isCoach)}
      />
    </Card>
  );
}
