import { REQUEST_BOXES } from '@squash/core/players/requests';
import type { ReactNode } from 'react';
import { PagedList } from '../../components/PagedList';
import { TabStrip } from '../../components/TabStrip';
import { openTab } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useRequests, useWaitingCounts } from '../../services/players';
import { RequestCard } from './RequestCard';

const EMPTY = {
  received: { title: 'No requests to answer', message: 'When someone asks you, it shows here.' },
  sent: { title: 'No requests waiting', message: 'Accepted requests move to Chats.' },
  accepted: { title: 'No chats yet', message: 'A chat opens when a request is accepted.' },
};

export default function RequestInbox({
  route,
  navigation,
}: ScreenProps<'RequestInbox'>): ReactNode {
  const box = REQUEST_BOXES.find((box) => box === route.params?.box) ?? 'received';
  const waiting = useWaitingCounts().data;
  return (
    <PagedList
      query={useRequests(box)}
      header={
        <TabStrip
          options={[
            { value: 'received', label: 'Received', count: waiting?.toAnswer || undefined },
            { value: 'sent', label: 'Sent' },
            { value: 'accepted', label: 'Chats', count: waiting?.unreadChats || undefined },
          ]}
          value={box}
          onChange={(box) => navigation.setParams({ box })}
        />
      }
      renderItem={(request) => <RequestCard request={request} />}
      empty={{
        ...EMPTY[box],
        icon: 'chatbubbles-outline',
        action: { label: 'Find players', onPress: () => openTab('Play', { view: 'players' }) },
      }}
    />
  );
}
