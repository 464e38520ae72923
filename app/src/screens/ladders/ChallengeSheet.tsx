import type { PlayerSummary } from '@squash/core/accounts/profile';
import type { Ladder, LadderPlace } from '@squash/core/ladders/api';
import { challengeBar, CHALLENGE_DAYS } from '@squash/core/ladders/rules';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { ErrorText } from '../../components/states';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { openPath } from '../../navigation/navigate';
import { useMakeChallenge } from '../../services/ladders';

interface ChallengeSheetProps {
  ladder: Ladder;
  place: LadderPlace;
  player: PlayerSummary;
  onClose: () => void;
}

export function ChallengeSheet({ ladder, place, player, onClose }: ChallengeSheetProps): ReactNode {
  const challenge = useMakeChallenge();
  const bar = challengeBar(ladder.own, place);

  function sent(): void {
    onClose();
    showToast(`Challenge sent to ${player.name}`);
  }

  function viewProfile(): void {
    onClose();
    openPath(`/players/${player.id}`);
  }

  const request = { params: { id: ladder.club.id }, body: { defenderId: player.id } };
  return (
    <Sheet title={`${player.name}, position ${place.position}`} onClose={onClose}>
      <Text tone="quiet">
        {bar ?? `Play within ${CHALLENGE_DAYS} days. If you win, you swap positions.`}
      </Text>
      <ErrorText error={challenge.error} />
      <Button
        label="Send challenge"
        disabled={bar !== null}
        busy={challenge.isPending}
        onPress={() => challenge.mutate(request, { onSuccess: sent })}
      />
      <Button kind="outline" label="View profile" onPress={viewProfile} />
    </Sheet>
  );
}
