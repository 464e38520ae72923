import { PLAYER_KEYS, type PlayerKey, type PlayerNames } from '@squash/core/scoring/format';
import type { MatchState } from '@squash/core/scoring/replay';
import { matchFigures, type PlayerFigures } from '@squash/core/scoring/statistics';
import { clockText } from '@squash/core/scoring/timers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/layout';
import { Text, type TextProps } from '../../components/Text';

const FIGURES: [keyof PlayerFigures, string][] = [
  ['ralliesWon', 'Rallies won'],
  ['longestRun', 'Longest run'],
  ['strokesWon', 'Strokes won'],
  ['letsOnServe', 'Lets on serve'],
  ['appealsRefused', 'No lets'],
];

interface FigureRowProps {
  label: string;
  valueOf: (player: PlayerKey) => string | number;
  look: TextProps;
}

function FigureRow({ label, valueOf, look }: FigureRowProps): ReactNode {
  return (
    <Row role="row">
      <View role="rowheader" style={styles.label}>
        <Text tone="quiet">{label}</Text>
      </View>
      {PLAYER_KEYS.map((player) => (
        <View key={player} role="cell" style={styles.cell}>
          <Text numberOfLines={2} style={styles.value} {...look}>
            {valueOf(player)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

export function MatchStatistics({
  state,
  names,
}: {
  state: MatchState;
  names: PlayerNames;
}): ReactNode {
  const { rallies, lets, durationMs, players } = matchFigures(state);
  return (
    <Card>
      <Row wrap gap="xl">
        <Fact label="Duration" value={clockText(durationMs)} />
        <Fact label="Rallies" value={rallies} />
        <Fact label="Lets" value={lets} />
      </Row>
      <View role="table" aria-label="Figures for each player" style={styles.table}>
        <FigureRow
          label="Player"
          valueOf={(player) => names[player]}
          look={{ variant: 'label', tone: 'accent' }}
        />
        {FIGURES.map(([figure, label]) => (
          <FigureRow
            key={figure}
            label={label}
            valueOf={(player) => players[player][figure]}
            look={{ variant: 'mono' }}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 6 },
  label: { flex: 1.3 },
  cell: { flex: 1 },
  value: { textAlign: 'right' },
});
