import type { PlayRequest } from '@squash/core/players/requests';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { dial } from '../../components/links';
import { Text } from '../../components/Text';
import { showError, showToast } from '../../components/toast';
import { useAppNavigation } from '../../navigation/navigate';
import { useAnswerRequest } from '../../services/players';

interface RequestProps {
  request: PlayRequest;
}

export function PhoneButton({ request: { phone, player } }: RequestProps): ReactNode {
  if (!phone) return <Text tone="quiet">{player.name} has not given a phone number.</Text>;
  return (
    <Button
      kind="outline"
      icon="call-outline"
      label={phone}
      aria-label={`Call ${phone}`}
      onPress={() => dial(phone)}
    />
  );
}

function AnswerButtons({ request: { id } }: RequestProps): ReactNode {
  const navigation = useAppNavigation();
  const accept = useAnswerRequest('accept');
  const decline = useAnswerRequest('decline');
  const input = { params: { id } };
  const openChat = (): void => navigation.navigate('RequestChat', { id });
  return (
    <>
      <Text variant="small" tone="quiet">
        Accepting shares your phone numbers with each other and opens a chat.
      </Text>
      <Row>
        <Button
          grow
          kind="outline"
          label="Decline"
          busy={decline.isPending}
          disabled={accept.isPending}
          onPress={() =>
            decline.mutateAsync(input).then(() => showToast('Request declined'), showError)
          }
        />
        <Button
          grow
          label="Accept"
          busy={accept.isPending}
          disabled={decline.isPending}
          onPress={() => accept.mutateAsync(input).then(openChat, showError)}
        />
      </Row>
    </>
  );
}

function WithdrawButton({ request: { id } }: RequestProps): ReactNode {
  const { mutateAsync, isPending } = useAnswerRequest('withdraw');
  return (
    <Button
      kind="outline"
      label="Withdraw request"
      busy={isPending}
      onPress={() => mutateAsync({ params: { id } }).catch(showError)}
    />
  );
}

/** The note of a request, and whatever its reader can do next. */
export function RequestActions({ request }: RequestProps): ReactNode {
  const navigation = useAppNavigation();
  const { id, status, note, fromId, player, unread } = request;
  if (status === 'accepted') {
    return (
      <>
        <PhoneButton request={request} />
        <Button
          kind={unread ? 'primary' : 'raised'}
          icon="chatbubble-outline"
          label={unread ? 'Read new message' : 'Open chat'}
          onPress={() => navigation.navigate('RequestChat', { id })}
        />
      </>
    );
  }
  const Buttons = fromId === player.id ? AnswerButtons : WithdrawButton;
  return (
    <>
      {note ? <Text selectable>“{note}”</Text> : null}
      {status === 'pending' && <Buttons request={request} />}
    </>
  );
}
