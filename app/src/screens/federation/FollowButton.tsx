import type { FollowablePlayer } from '@squash/core/federation/records';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { showError } from '../../components/toast';
import { allowNotifications } from '../../services/alertDelivery';
import { useFollowChange } from '../../services/federation';

export function FollowButton({ player }: { player: FollowablePlayer }): ReactNode {
  const { id, name, following } = player;
  const change = useFollowChange(following);
  const askForResultAlerts = (): void => void (following || allowNotifications());
  return (
    <Button
      kind={following ? 'outline' : 'primary'}
      label={following ? 'Unfollow' : 'Follow'}
      aria-label={`${following ? 'Unfollow' : 'Follow'} ${name}`}
      busy={change.isPending}
      onPress={() =>
        change.mutate({ params: { id } }, { onSuccess: askForResultAlerts, onError: showError })
      }
    />
  );
}
