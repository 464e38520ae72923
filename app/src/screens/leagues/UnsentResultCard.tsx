import { gamesText, resultHeadline } from '@squash/core/scoring/resultText';
import type { ReactNode } from 'react';
import { useOnline } from '../../api/online';
import { Button } from '../../components/Button';
import { ReminderCard } from '../../components/Card';
import { keepScoresWhole } from '../../components/keepScoresWhole';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/navigate';
import { discardResult, useIsSending, type UnsentResult } from '../../services/leaguesOutbox';
import { ActionButton } from './ActionButton';

function stateOf(
  { refusal }: UnsentResult,
  sending: boolean,
  online: boolean,
): [title: string, message?: string] {
  if (refusal) return ['Not accepted', refusal];
  if (sending) return ['Sending…'];
  return [
    'Saved on this phone',
    online
      ? 'The server has not answered. Trying again shortly.'
      : 'It is sent when you are back online.',
  ];
}

export function UnsentResultCard({ entry }: { entry: UnsentResult }): ReactNode {
  const navigation = useAppNavigation();
  const { result, names, tieId: id, rubberId } = entry;
  const sending = useIsSending(entry);
  const [title, message] = stateOf(entry, sending, useOnline());
  return (
    <ReminderCard title={title} message={message} aria-live="polite">
      <Text variant="label">
        {keepScoresWhole(`${resultHeadline(result, names)} (${gamesText(result)})`)}
      </Text>
      {!sending && (
        <Row>
          <Button
            grow
            kind="outline"
            label="Review"
            onPress={() => navigation.navigate('RubberForm', { id, rubberId })}
          />
          <ActionButton
            grow
            kind="danger"
            label="Discard"
            question="Discard this result?"
            consequence="It is removed from this phone and not sent."
            answer="Discard result"
            act={() => discardResult(entry)}
          />
        </Row>
      )}
    </ReminderCard>
  );
}
