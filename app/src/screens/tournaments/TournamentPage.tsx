import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/layout';
import { Page } from '../../components/Page';
import { SampleTag } from '../../components/Pill';
import { EmptyState, Pending, RetryLine } from '../../components/states';
import { TabStrip } from '../../components/TabStrip';
import { Text } from '../../components/Text';
import { useShareButton } from '../../components/useShareButton';
import { useSession } from '../../context/session';
import { mayOpen } from '../../navigation/access';
import { LazyView } from '../../navigation/LazyView';
import { openTab } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { reloadTournament, useTournament } from '../../services/tournaments';
import { ageText } from './SeasonNotice';
import { TOURNAMENT_TABS } from './tabs';
import { TournamentSummary } from './TournamentSummary';

export default function TournamentPage({
  route,
  navigation,
}: ScreenProps<'TournamentPage'>): ReactNode {
  const { id } = route.params;
  const { user } = useSession();
  const { tournament, changes, clashes, season, query, missing } = useTournament(id);
  useShareButton(tournament?.name, `/tournaments/${id}`);

  if (missing) {
    return (
      <Page>
        <EmptyState
          icon="help-circle-outline"
          title="This tournament is not listed"
          message="The link may be incomplete, or the tournament may have been removed."
          action={{ label: 'Browse tournaments', onPress: () => openTab('Tournaments') }}
        />
      </Page>
    );
  }
  if (!tournament) {
    return (
      <Page>
        <Pending query={query} />
      </Page>
    );
  }

  const [firstTab] = TOURNAMENT_TABS;
  const tab = TOURNAMENT_TABS.find(({ value }) => value === route.params.tab) ?? firstTab;
  const header = (
    <Column gap="md">
      {query.error && (
        <RetryLine
          problem={query.data ? 'Could not refresh' : `Saved ${ageText(season)}`}
          onRetry={reloadTournament}
        />
      )}
      {tab === firstTab ? (
        <TournamentSummary tournament={tournament} now={season.now} clashes={clashes} />
      ) : (
        <Row wrap spread>
          <Text variant="heading" role="heading" aria-level={2} style={styles.name}>
            {tournament.name}
          </Text>
          {tournament.sample && <SampleTag />}
        </Row>
      )}
      <TabStrip
        options={TOURNAMENT_TABS}
        value={tab.value}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
    </Column>
  );

  if (mayOpen(tab.access, user)) {
    return <LazyView key={tab.value} load={tab.load} props={{ tournament, changes, header }} />;
  }
  return (
    <Page>
      {header}
      <EmptyState
        icon="lock-closed-outline"
        title="Sign in to see the players"
        message="Names are shown only to people with an account."
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
