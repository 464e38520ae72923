import type { InboxView, SupportThread } from '@squash/core/support/api';
import { useState, type ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { deviceTime } from '../../components/deviceTime';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { SampleTag } from '../../components/Pill';
import { TabStrip } from '../../components/TabStrip';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/navigate';
import { useSupportInbox } from '../../services/support';

const VIEWS = [
  { value: 'waiting', label: 'Waiting' },
  { value: 'all', label: 'All' },
] as const;

function ThreadRow({ thread }: { thread: SupportThread }): ReactNode {
  const { id, player, waiting, latestText, latestAt } = thread;
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<Avatar name={player.name} photoUrl={player.photoUrl} />}
      title={player.name}
      highlighted={waiting}
      onPress={() => navigation.navigate('SupportAnswer', { id })}
    >
      <Text numberOfLines={2}>{latestText}</Text>
      <Text variant="small" tone={waiting ? 'accent' : 'quiet'}>
        {waiting ? 'Waiting · ' : ''}
        {deviceTime(latestAt)}
      </Text>
      {player.sample && <SampleTag />}
    </ListRow>
  );
}

export default function SupportInbox(): ReactNode {
  const [view, setView] = useState<InboxView>('waiting');
  return (
    <PagedList
      query={useSupportInbox(view)}
      header={<TabStrip options={VIEWS} value={view} onChange={setView} />}
      renderItem={(thread) => <ThreadRow thread={thread} />}
      empty={{
        icon: 'checkmark-done-outline',
        title: view === 'waiting' ? 'Nobody is waiting' : 'Nobody has written yet',
        message: 'You get an alert when a player writes to the team.',
      }}
    />
  );
}
