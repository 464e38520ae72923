import type { ReactNode } from 'react';
import { HeadlineCard } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/layout';
import { PagedList } from '../../components/PagedList';
import { SampleTag } from '../../components/Pill';
import { Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/params';
import { useHeadToHead, useMatchHistory } from '../../services/matches';
import { MatchCard } from './MatchCard';

const TOTALS = [
  ['matches', 'Matches'],
  ['games', 'Games'],
  ['points', 'Points'],
] as const;

export default function HeadToHead({ route, navigation }: ScreenProps<'HeadToHead'>): ReactNode {
  const { id } = route.params;
  const totals = useHeadToHead(id);
  const history = useMatchHistory(id);
  return (
    <PagedList
      query={{ ...history, refetch: () => Promise.all([history.refetch(), totals.refetch()]) }}
      renderItem={(match) => <MatchCard match={match} />}
      header={
        <Loaded query={totals} skeletonRows={1}>
          {(record) => (
            <HeadlineCard title={`You v ${record.opponent.name}`}>
              <Row wrap gap="xl">
                {TOTALS.map(([total, label]) => (
                  <Fact
                    key={total}
                    label={label}
                    value={
                      <Text variant="mono">{`${record[total].won}–${record[total].lost}`}</Text>
                    }
                  />
                ))}
              </Row>
              <Text variant="small" tone="quiet">
                Won and lost by you, in confirmed matches.
              </Text>
              {record.opponent.sample && <SampleTag />}
            </HeadlineCard>
          )}
        </Loaded>
      }
      empty={{
        icon: 'people-outline',
        title: 'No matches recorded',
        message: 'Your matches against this player will be listed here.',
        action: {
          label: 'Record match',
          onPress: () => navigation.navigate('RecordMatch', { opponentId: id }),
        },
      }}
    />
  );
}
