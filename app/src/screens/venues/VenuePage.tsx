import { type ReactNode } from 'react';
import { Column } from '../../components/layout';
import { optionsFrom } from '../../components/option';
import { Page } from '../../components/Page';
import { EmptyState, Pending, StaleNote } from '../../components/states';
import { TabStrip } from '../../components/TabStrip';
import { useShareButton } from '../../components/useShareButton';
import { useSession } from '../../context/session';
import { openTab } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useVenue } from '../../services/venues';
import { ClubFeed } from './ClubFeed';
import { ClubPeople } from './ClubPeople';
import { VenueSummary } from './VenueSummary';

const TABS = optionsFrom({ feed: 'Feed', members: 'Members', coaches: 'Coaches' });

export default function VenuePage({ route, navigation }: ScreenProps<'VenuePage'>): ReactNode {
  const { id } = route.params;
  const { user } = useSession();
  const query = useVenue(id);
  const { data: venue, error } = query;
  useShareButton(venue?.name, `/clubs/${id}`);

  if (error && !error.retryable) {
    return (
      <Page>
        <EmptyState
          icon="location-outline"
          title="This venue is not listed"
          message="The link may be incomplete."
          action={{ label: 'Find courts', onPress: () => openTab('Courts') }}
        />
      </Page>
    );
  }
  if (!venue) {
    return (
      <Page>
        <Pending query={query} />
      </Page>
    );
  }

  const summary = (
    <>
      <StaleNote query={query} />
      <VenueSummary venue={venue} />
    </>
  );
  if (!user) {
    return (
      <Page>
        {summary}
        <EmptyState
          icon="lock-closed-outline"
          title="Sign in to see who plays here"
          message="Members, coaches and the club feed are shown only to people with an account."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      </Page>
    );
  }

  const tab = TABS.find(({ value }) => value === route.params.tab)?.value ?? 'feed';
  const header = (
    <Column gap="md">
      {summary}
      <TabStrip
        options={TABS}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
    </Column>
  );
  return tab === 'feed' ? (
    <ClubFeed clubId={venue.id} header={header} />
  ) : (
    <ClubPeople clubId={venue.id} which={tab} header={header} />
  );
}
