import { daySpan } from '@squash/core/tournaments/days';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Pill, SampleTag } from '../../components/Pill';
import type { ScreenProps } from '../../navigation/params';
import { useOwnLocalTournaments } from '../../services/drawsOrganiser';

const PARTS = { organiser: 'You organise', invited: 'Invitation to answer', entered: 'You play' };

export default function LocalTournaments({
  navigation,
}: ScreenProps<'LocalTournaments'>): ReactNode {
  return (
    <PagedList
      query={useOwnLocalTournaments()}
      renderItem={({ id, name, city, startDate, endDate, disruption, part, drawOut, sample }) => (
        <ListRow
          title={name}
          detail={[daySpan(startDate, endDate), city, disruption].filter(Boolean).join(' · ')}
          highlighted={part === 'invited'}
          onPress={() =>
            navigation.navigate('TournamentPage', {
              id,
              tab: drawOut && part !== 'invited' ? 'draws' : 'players',
            })
          }
        >
          <Row wrap gap="xs">
            <Pill label={PARTS[part]} tone={part === 'invited' ? 'warning' : 'plain'} />
            {sample && <SampleTag />}
          </Row>
        </ListRow>
      )}
      empty={{
        icon: 'git-network-outline',
        title: 'No local tournaments yet',
        message:
          'Run a knockout for your friends or your club. Invitations to others’ appear here too.',
      }}
      footer={
        <Button
          icon="add"
          label="New local tournament"
          onPress={() => navigation.navigate('NewLocalTournament')}
        />
      }
    />
  );
}
