import type { LeagueOverview } from '@squash/core/leagues/api';
import { groupName, organises, setUpProblem } from '@squash/core/leagues/league';
import { counted } from '@squash/core/wording/counted';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/navigate';
import { useLeagueChange, useViewer } from '../../services/leagues';
import { ActionButton } from './ActionButton';
import type { LeagueTabProps } from './leagueTab';

function SetUpActions({ league }: { league: LeagueOverview }): ReactNode {
  const navigation = useAppNavigation();
  const makeFixtures = useLeagueChange('makeFixtures');
  const problem = setUpProblem(league, league.teams);
  const params = { id: league.id };
  return (
    <>
      {problem && <Text variant="small" tone="quiet">{`Before fixtures: ${problem}.`}</Text>}
      <Row>
        <Button
          grow
          kind={problem ? 'primary' : 'outline'}
          label="Add team"
          onPress={() => navigation.navigate('NewTeam', params)}
        />
        <ActionButton
          grow
          kind={problem ? 'outline' : 'primary'}
          disabled={problem !== null}
          label="Generate fixtures"
          question="Generate the fixtures?"
          consequence="Each team plays the others in its group once, and every player is told. Rosters can still change."
          answer="Generate"
          act={() => makeFixtures.mutateAsync({ params })}
        />
      </Row>
    </>
  );
}

export function TeamsTab({ league, query, header }: LeagueTabProps): ReactNode {
  const navigation = useAppNavigation();
  const settingUp = organises(league, useViewer()) && league.phase === 'setup';
  return (
    <PagedList
      query={{ ...query, items: league.teams }}
      header={header}
      footer={settingUp ? <SetUpActions league={league} /> : undefined}
      empty={{
        icon: 'people-outline',
        title: 'No teams yet',
        message: settingUp
          ? 'Add each team with its players and captain, then generate the fixtures.'
          : 'The organiser is still setting up.',
      }}
      renderItem={({ id, name, group, captain, playerCount }) => (
        <ListRow
          icon="people-outline"
          title={name}
          detail={`${groupName(group)} · ${counted(playerCount, 'player')} · Captain ${captain.name}`}
          highlighted={id === league.myTeamId}
          onPress={() => navigation.navigate('TeamPage', { id })}
        />
      )}
    />
  );
}
