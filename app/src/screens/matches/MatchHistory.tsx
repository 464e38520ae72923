import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { PlayerSheet } from '../../components/fields/PlayerField';
import { Row } from '../../components/layout';
import { PagedList } from '../../components/PagedList';
import { useUser } from '../../context/session';
import { openTab } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useMatchHistory } from '../../services/matches';
import { MatchCard } from './MatchCard';

export default function MatchHistory({ navigation }: ScreenProps<'MatchHistory'>): ReactNode {
  const user = useUser();
  const history = useMatchHistory();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <PagedList
        query={history}
        renderItem={(match) => <MatchCard match={match} />}
        header={
          <Row>
            <Button grow label="Record match" onPress={() => navigation.navigate('RecordMatch')} />
            <Button grow kind="raised" label="Head-to-head" onPress={() => setChoosing(true)} />
          </Row>
        }
        empty={{
          icon: 'time-outline',
          title: 'No matches recorded',
          message: 'Record a match that you played, or mark the next one point by point.',
          action: { label: 'Open the console', onPress: () => openTab('Score') },
        }}
      />
      {choosing && (
        <PlayerSheet
          title="Head-to-head with"
          exclude={[user.id]}
          onPick={({ id }) => navigation.navigate('HeadToHead', { id })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
