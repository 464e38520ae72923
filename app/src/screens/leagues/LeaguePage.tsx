import type { LeagueOverview } from '@squash/core/leagues/api';
import { KNOCKOUT_NAMES, organises } from '@squash/core/leagues/league';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { sharePath } from '../../components/links';
import { optionsFrom } from '../../components/option';
import { TabStrip } from '../../components/TabStrip';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useHeader } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useLeague, useLeagueUpdates, useViewer } from '../../services/leagues';
import { KnockoutTab } from './KnockoutTab';
import { LeagueHeadline } from './LeagueHeadline';
import { NextStepCard } from './NextStepCard';
import { StandingsTab } from './StandingsTab';
import { TeamsTab } from './TeamsTab';
import { TiesTab } from './TiesTab';

const TABS = optionsFrom({
  standings: 'Standings',
  ties: 'Ties',
  ...KNOCKOUT_NAMES,
  teams: 'Teams',
});

export default function LeaguePage({ route, navigation }: ScreenProps<'LeaguePage'>): ReactNode {
  const { id } = route.params;
  const query = useLeague(id);
  const viewer = useViewer();
  const { data } = query;
  useLeagueUpdates(data?.id);
  useHeader({
    right: data && (
      <Row gap="xs">
        {organises(data, viewer) && (
          <IconButton
            icon="create-outline"
            label="Edit league"
            onPress={() => navigation.navigate('ReviseLeague', { id })}
          />
        )}
        <IconButton
          icon="share-social-outline"
          label="Share league"
          onPress={() => sharePath(data.name, `/leagues/${id}`)}
        />
      </Row>
    ),
  });

  function drawTab(league: LeagueOverview): ReactNode {
    const settingUp = league.phase === 'setup';
    const chosen = TABS.find(({ value }) => value === route.params.tab)?.value ?? 'standings';
    const tab = settingUp ? 'teams' : chosen;
    const header = (
      <>
        <LeagueHeadline league={league} />
        {league.next && <NextStepCard step={league.next} />}
        {!settingUp && (
          <TabStrip options={TABS} value={tab} onChange={(tab) => navigation.setParams({ tab })} />
        )}
      </>
    );
    const props = { league, query, header };
    if (tab === 'standings') return <StandingsTab {...props} />;
    if (tab === 'ties') return <TiesTab {...props} />;
    if (tab === 'teams') return <TeamsTab {...props} />;
    return <KnockoutTab key={tab} knockout={tab} {...props} />;
  }

  return <WhenLoaded query={query}>{drawTab}</WhenLoaded>;
}
