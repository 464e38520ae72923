import { useIsFocused } from '@react-navigation/native';
import { TEAM_NAME } from '@squash/core/support/api';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ChatThread } from '../../components/chat/ChatThread';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { showError } from '../../components/toast';
import { useHeader } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useCloseThread, useSupportChat, useSupportThread } from '../../services/support';

export default function SupportAnswer({ route }: ScreenProps<'SupportAnswer'>): ReactNode {
  const { id } = route.params;
  const thread = useSupportThread(id).data;
  const close = useCloseThread();
  useHeader({ title: thread?.player.name });
  return (
    <ChatThread
      chat={useSupportChat(id, `/staff/support/${id}`, useIsFocused())}
      isOwn={({ senderId }) => senderId !== id}
      empty={{ icon: 'help-buoy-outline', title: 'No messages' }}
      header={
        <Row wrap spread>
          <Text variant="small" tone="quiet">
            You reply as the {TEAM_NAME}
          </Text>
          {thread?.waiting && (
            <Button
              kind="outline"
              label="No reply needed"
              busy={close.isPending}
              onPress={() => close.mutate({ params: { id } }, { onError: showError })}
            />
          )}
        </Row>
      }
    />
  );
}
