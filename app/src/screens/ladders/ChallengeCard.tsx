import type { Challenge } from '@squash/core/ladders/api';
import { CHALLENGE_BEST_OF, challengeLabel } from '@squash/core/ladders/rules';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { deviceTime } from '../../components/deviceTime';
import { Row } from '../../components/layout';
import { Pill, SampleTag } from '../../components/Pill';
import { ErrorText } from '../../components/states';
import { Text } from '../../components/Text';
import { showError } from '../../components/toast';
import { useUser } from '../../context/session';
import { openPath } from '../../navigation/navigate';
import { useWithdrawChallenge } from '../../services/ladders';
import { usualFormat } from '../../services/scoring/usualFormat';
import { openConsole } from '../scoring/openConsole';

function markChallenge({ id, club, challenger, defender }: Challenge): void {
  openConsole({
    players: {
      A: { name: challenger.name, userId: challenger.id },
      B: { name: defender.name, userId: defender.id },
    },
    format: { ...usualFormat.get(), bestOf: CHALLENGE_BEST_OF },
    label: challengeLabel(club.name),
    fixture: { kind: 'challenge', id },
  }).catch(showError);
}

export function ChallengeCard({ challenge }: { challenge: Challenge }): ReactNode {
  const { id, challenger, defender, deadline, matchId } = challenge;
  const made = challenger.id === useUser().id;
  const opponent = made ? defender : challenger;
  const withdraw = useWithdrawChallenge();

  async function askToWithdraw(): Promise<void> {
    const agreed = await confirm({
      title: 'Withdraw your challenge?',
      message: `${opponent.name} is told, and nobody moves.`,
      confirmLabel: 'Withdraw',
      destructive: true,
    });
    if (agreed) withdraw.mutate({ params: { id } });
  }

  return (
    <Card highlighted>
      <Text variant="strong">
        {made ? `You challenged ${opponent.name}` : `${opponent.name} challenged you`}
      </Text>
      <Row wrap gap="xs">
        <Pill
          tone="warning"
          label={matchId ? 'Result not confirmed' : `Play by ${deviceTime(deadline)}`}
        />
        {opponent.sample && <SampleTag />}
      </Row>
      {matchId ? (
        <Button label="View result" onPress={() => openPath(`/matches/${matchId}`)} />
      ) : (
        <>
          <Row>
            <Button
              grow
              label="Record result"
              onPress={() => openPath(`/record-match?opponentId=${opponent.id}&challengeId=${id}`)}
            />
            <Button
              grow
              kind="raised"
              label="Score live"
              onPress={() => markChallenge(challenge)}
            />
          </Row>
          <Row wrap spread>
            <Button
              kind="link"
              label="Arrange a time"
              onPress={() => openPath(`/players/${opponent.id}`)}
            />
            {made && (
              <Button
                kind="link"
                label="Withdraw"
                aria-label="Withdraw challenge"
                busy={withdraw.isPending}
                onPress={askToWithdraw}
              />
            )}
          </Row>
        </>
      )}
      <ErrorText error={withdraw.error} />
    </Card>
  );
}
