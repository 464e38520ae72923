import { useIsFocused } from '@react-navigation/native';
import type { PlayRequest } from '@squash/core/players/requests';
import { useMemo, type ReactNode } from 'react';
import { ChatThread } from '../../components/chat/ChatThread';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { Page } from '../../components/Page';
import { SampleTag } from '../../components/Pill';
import { EmptyState, Loaded } from '../../components/states';
import { openPath, useHeader } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useRequest, useRequestChat } from '../../services/players';
import { PhoneButton } from './RequestActions';
import { RequestCard } from './RequestCard';

function OpenChat({ request }: { request: PlayRequest }): ReactNode {
  const { id, name, sample } = request.player;
  const chat = useRequestChat(request.id, useIsFocused());
  const right = useMemo(
    () => (
      <IconButton
        icon="person-circle-outline"
        label="Profile, block or report"
        onPress={() => openPath(`/players/${id}`)}
      />
    ),
    [id],
  );
  useHeader({ title: name, right });
  return (
    <ChatThread
      chat={chat}
      header={
        <Row>
          <Column grow>
            <PhoneButton request={request} />
          </Column>
          {sample && (
            <Column>
              <SampleTag />
            </Column>
          )}
        </Row>
      }
      empty={{
        icon: 'chatbubble-outline',
        title: 'Say hello and fix a time',
        message: request.note && `The request said: “${request.note}”`,
      }}
    />
  );
}

export default function RequestChat({ route }: ScreenProps<'RequestChat'>): ReactNode {
  const request = useRequest(route.params.id);
  const ended = request.error?.status === 404;
  if (!ended && request.data?.status === 'accepted') return <OpenChat request={request.data} />;
  return (
    <Page>
      {ended ? (
        <EmptyState
          icon="chatbubble-outline"
          title="This chat has ended"
          action={{ label: 'See your requests', onPress: () => openPath('/requests') }}
        />
      ) : (
        <Loaded query={request}>{(request) => <RequestCard request={request} />}</Loaded>
      )}
    </Page>
  );
}
