import { useMemo, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { optionsFrom } from '../../components/option';
import { Page } from '../../components/Page';
import { EmptyState } from '../../components/states';
import { TabStrip } from '../../components/TabStrip';
import { useUser } from '../../context/session';
import { openPath, openTab, useHeader } from '../../navigation/navigate';
import type { TabProps } from '../../navigation/params';
import { useWaitingCounts } from '../../services/players';
import { NearbyPlayers } from './NearbyPlayers';
import { OpenGameList } from './OpenGameList';

const VIEWS = optionsFrom({ players: 'Players', games: 'Open games' });

function InboxButton(): ReactNode {
  const { toAnswer = 0, unreadChats = 0 } = useWaitingCounts().data ?? {};
  const count = toAnswer + unreadChats;
  return (
    <IconButton
      icon="chatbubbles-outline"
      label={count > 0 ? `Requests and chats, ${count} waiting` : 'Requests and chats'}
      count={count}
      onPress={() => openPath('/requests')}
    />
  );
}

export default function PlayTab({ route, navigation }: TabProps<'Play'>): ReactNode {
  const { under18 } = useUser();
  useHeader({ right: useMemo(() => (under18 ? null : <InboxButton />), [under18]) });
  if (under18) {
    return (
      <Page>
        <EmptyState
          icon="shield-checkmark-outline"
          title="Finding partners is for adults"
          message="Your profile says under 18, so you are not listed, your location is not kept, and other players cannot contact you."
          action={{ label: 'Browse tournaments', onPress: () => openTab('Tournaments') }}
        />
      </Page>
    );
  }

  const view = route.params?.view === 'games' ? 'games' : 'players';
  const strip = (
    <TabStrip options={VIEWS} value={view} onChange={(view) => navigation.setParams({ view })} />
  );
  return view === 'games' ? <OpenGameList header={strip} /> : <NearbyPlayers header={strip} />;
}
