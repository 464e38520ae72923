import type { LeagueOverview } from '@squash/core/leagues/api';
import { qualifiersFor } from '@squash/core/leagues/knockouts';
import { groupName, KNOCKOUT_NAMES, KNOCKOUTS } from '@squash/core/leagues/league';
import {
  difference,
  RUBBER_POINTS,
  TIE_BONUS,
  type Standing,
} from '@squash/core/leagues/standings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { PagedList } from '../../components/PagedList';
import { Spoken } from '../../components/Spoken';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/navigate';
import { colors, space } from '../../theme/theme';
import type { LeagueTabProps } from './leagueTab';

const signed = (value: number): string => (value > 0 ? `+${value}` : `${value}`.replace('-', '−'));

const COLUMNS: { heading: string; spoken: string; value: (row: Standing) => string | number }[] = [
  { heading: 'P', spoken: 'played', value: (row) => row.played },
  { heading: 'R±', spoken: 'rubbers difference', value: (row) => signed(difference(row.rubbers)) },
  { heading: 'G±', spoken: 'games difference', value: (row) => signed(difference(row.games)) },
  { heading: 'Pts', spoken: 'points', value: (row) => row.points },
];

/** Where a team was drawn, or before the draw, where its place would take it. */
function destinationOf(league: LeagueOverview, table: Standing[], row: Standing): string | null {
  const drawn = league.phase !== 'groups';
  const knockout = KNOCKOUTS.find((knockout) =>
    drawn
      ? league.knockouts[knockout].places.some(({ home, away }) =>
          [home, away].some((side) => typeof side === 'object' && side.id === row.team.id),
        )
      : row.played > 0 && qualifiersFor(knockout, table).includes(row),
  );
  return knockout ? `${KNOCKOUT_NAMES[knockout]}${drawn ? '' : ' place'}` : null;
}

function GroupTable({
  league,
  group,
  standings,
}: LeagueOverview['groups'][number] & { league: LeagueOverview }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card style={styles.table}>
      <Row gap="xs" style={styles.headings}>
        <Text variant="strong" role="heading" aria-level={3} style={styles.grow}>
          {groupName(group)}
        </Text>
        {COLUMNS.map(({ heading }) => (
          <Text key={heading} aria-hidden variant="label" tone="accent" style={styles.cell}>
            {heading}
          </Text>
        ))}
      </Row>
      {standings.map((row, index) => {
        const { id, name } = row.team;
        const note = [
          destinationOf(league, standings, row),
          id === league.myTeamId && 'Your team',
        ].filter(Boolean);
        return (
          <Tappable
            key={id}
            onPress={() => navigation.navigate('TeamPage', { id })}
            style={styles.row}
          >
            <Text variant="mono" tone="accent" style={styles.place}>
              {index + 1}
            </Text>
            <Column grow style={styles.team}>
              <Text variant="label">{name}</Text>
              {note.length > 0 && (
                <Text variant="small" tone="quiet">
                  {note.join(' · ')}
                </Text>
              )}
            </Column>
            {COLUMNS.map(({ heading, spoken, value }) => (
              <Spoken key={heading} as={`${spoken} ${value(row)}`}>
                <Text
                  variant="mono"
                  tone={heading === 'Pts' ? 'text' : 'quiet'}
                  style={styles.cell}
                >
                  {value(row)}
                </Text>
              </Spoken>
            ))}
          </Tappable>
        );
      })}
    </Card>
  );
}

export function StandingsTab({ league, query, header }: LeagueTabProps): ReactNode {
  return (
    <PagedList
      query={{ ...query, items: league.groups }}
      keyOf={({ group }) => `${group}`}
      empty={{ icon: 'podium-outline', title: 'No groups yet' }}
      header={header}
      renderItem={(table) => (
        <Column>
          <GroupTable league={league} {...table} />
          {table.group === league.groupCount && (
            <Text variant="small" tone="quiet">
              {`A rubber earns ${RUBBER_POINTS} point, and winning the tie ${TIE_BONUS} more. Level teams are split by rubbers difference (R±), games difference (G±), then their own tie.`}
            </Text>
          )}
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingBottom: space.xs },
  headings: { paddingBottom: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.cardEdge,
  },
  grow: { flex: 1 },
  team: { gap: 0 },
  place: { minWidth: 16 },
  cell: { minWidth: 30, fontSize: 13, textAlign: 'right' },
});
