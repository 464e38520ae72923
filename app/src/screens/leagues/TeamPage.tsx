import type { TeamDetail } from '@squash/core/leagues/api';
import { groupName, organises } from '@squash/core/leagues/league';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { HeadlineCard } from '../../components/Card';
import { Section } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { SampleTag } from '../../components/Pill';
import { Text } from '../../components/Text';
import { WhenLoaded } from '../../components/WhenLoaded';
import { openPath, useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useLeagueTies, useTeam, useTeamChange, useViewer } from '../../services/leagues';
import { ActionButton } from './ActionButton';
import { TieCard } from './TieCard';

function TeamActions({ team }: { team: TeamDetail }): ReactNode {
  const navigation = useAppNavigation();
  const viewer = useViewer();
  const [remove, leave] = [useTeamChange('remove'), useTeamChange('leave')];
  const params = { id: team.id };
  const organiser = organises(team.league, viewer);
  return (
    <>
      {organiser && (
        <Button
          label="Edit team"
          icon="create-outline"
          onPress={() => navigation.navigate('ReviseTeam', params)}
        />
      )}
      {organiser && team.league.phase === 'setup' && (
        <ActionButton
          kind="danger"
          label="Remove team"
          question={`Remove ${team.name}?`}
          consequence="Its players can then join other teams."
          answer="Remove"
          act={async () => {
            await remove.mutateAsync({ params });
            navigation.popTo('LeaguePage', { id: team.league.id }, { merge: true });
          }}
        />
      )}
      {team.league.phase !== 'finished' && team.players.some(({ id }) => id === viewer.id) && (
        <ActionButton
          kind="danger"
          label="Leave team"
          question={`Leave ${team.name}?`}
          consequence="Your results stay. Only the organiser can put you back."
          answer="Leave"
          act={() => leave.mutateAsync({ params })}
        />
      )}
    </>
  );
}

function RosterAndTies({ team }: { team: TeamDetail }): ReactNode {
  const { league } = team;
  return (
    <PagedList
      query={useLeagueTies(league.id, { teamId: team.id })}
      renderItem={(tie) => <TieCard tie={tie} />}
      empty={{
        icon: 'calendar-outline',
        title: 'No ties yet',
        message: 'They appear when the organiser generates the fixtures.',
      }}
      header={
        <>
          <HeadlineCard overline={`${league.name} · ${groupName(team.group)}`} title={team.name}>
            {league.sample && <SampleTag />}
          </HeadlineCard>
          <Section title="Team order">
            {team.players.map(({ id, name, photoUrl }, place) => (
              <ListRow
                key={id}
                title={name}
                detail={`Number ${place + 1}${id === team.captainId ? ' · Captain' : ''}`}
                leading={<Avatar name={name} photoUrl={photoUrl} />}
                onPress={() => openPath(`/players/${id}`)}
              />
            ))}
          </Section>
          <TeamActions team={team} />
          <Text variant="heading" role="heading" aria-level={2}>
            Ties
          </Text>
        </>
      }
    />
  );
}

export default function TeamPage({ route }: ScreenProps<'TeamPage'>): ReactNode {
  return (
    <WhenLoaded query={useTeam(route.params.id)}>
      {(team) => <RosterAndTies team={team} />}
    </WhenLoaded>
  );
}
