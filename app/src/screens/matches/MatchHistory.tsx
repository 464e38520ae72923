import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { PlayerSheet } from '../../components/fields/PlayerField';
import { Row } from '../../components/layout';
import { PagedList } from '../../components/PagedList';
import { useUser } from '../../context/session';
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
        footer={
          <Row>
            <Button grow kind="raised" label="Head-to-head" onPress={() => setChoosing(true)} />
            <Button grow label="Record match" onPress={() => navigation.navigate('RecordMatch')} />
          </Row>
        }
        empty={{
          icon: 'time-outline',
          title: 'No matches recorded',
          message: 'Record a match that you played, or mark the next one on the Score tab.',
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
