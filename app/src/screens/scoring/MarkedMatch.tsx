import type { ReactNode } from 'react';
import { Page } from '../../components/Page';
import { EmptyState, Loading } from '../../components/states';
import { openTab } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useLoadStatus, usePhoneMatch } from '../../services/scoring/hooks';
import { MarkerConsole } from './MarkerConsole';
import { MatchSummary } from './MatchSummary';

/** One of this phone's matches: the console until it is finalised, and its summary after. */
export default function MarkedMatch({ route }: ScreenProps<'MarkedMatch'>): ReactNode {
  const match = usePhoneMatch(route.params.id);
  const loading = useLoadStatus() === 'loading';
  if (match?.finalisedAt) return <MatchSummary match={match} />;
  if (match) return <MarkerConsole key={match.id} match={match} />;
  return (
    <Page>
      {loading ? (
        <Loading />
      ) : (
        <EmptyState
          icon="phone-portrait-outline"
          title="This match is not on this phone"
          message="A match is marked on the phone that started it."
          action={{ label: 'Go to Score', onPress: () => openTab('Score') }}
        />
      )}
    </Page>
  );
}
