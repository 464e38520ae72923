import { counted } from '@squash/core/wording/counted';
import type { ReactNode } from 'react';
import { Section } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { MissingNote } from '../../components/states';
import { openPath } from '../../navigation/navigate';
import { useWaitingCounts } from '../../services/players';

export default function WaitingRequests(): ReactNode {
  const query = useWaitingCounts();
  const { toAnswer = 0, unreadChats = 0 } = query.data ?? {};
  if (toAnswer + unreadChats === 0) return <MissingNote what="play requests" query={query} />;
  return (
    <Section title="Play requests">
      {toAnswer > 0 && (
        <ListRow
          icon="people-outline"
          title={`${counted(toAnswer, 'request')} to answer`}
          onPress={() => openPath('/requests')}
        />
      )}
      {unreadChats > 0 && (
        <ListRow
          icon="chatbubbles-outline"
          title={counted(unreadChats, 'unread chat')}
          onPress={() => openPath('/requests?box=accepted')}
        />
      )}
    </Section>
  );
}
