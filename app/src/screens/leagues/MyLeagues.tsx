import { PHASE_LABELS } from '@squash/core/leagues/league';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Pill, SampleTag } from '../../components/Pill';
import { useUser } from '../../context/session';
import type { ScreenProps } from '../../navigation/params';
import { useMyLeagues } from '../../services/leagues';
import { formatText } from './leagueWording';

export default function MyLeagues({ navigation }: ScreenProps<'MyLeagues'>): ReactNode {
  const user = useUser();
  return (
    <PagedList
      query={useMyLeagues()}
      empty={{
        icon: 'shield-outline',
        title: 'No leagues yet',
        message: 'A league appears here when its organiser puts you in a team. Or run your own.',
      }}
      footer={
        <Button label="New league" icon="add" onPress={() => navigation.navigate('NewLeague')} />
      }
      renderItem={(league) => (
        <ListRow
          icon="shield-outline"
          title={league.name}
          detail={`${league.season} · ${formatText(league)}`}
          onPress={() => navigation.navigate('LeaguePage', { id: league.id })}
        >
          <Row wrap>
            <Pill
              label={PHASE_LABELS[league.phase]}
              tone={league.phase === 'finished' ? 'muted' : 'good'}
            />
            {league.organiserId === user.id && <Pill label="Organiser" />}
            {league.sample && <SampleTag />}
          </Row>
        </ListRow>
      )}
    />
  );
}
