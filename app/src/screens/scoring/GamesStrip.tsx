import { scoreText } from '@squash/core/scoring/game';
import { playDuration } from '@squash/core/scoring/statistics';
import { clockText } from '@squash/core/scoring/timers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { stateOf } from '../../services/scoring/phoneMatch';
import { colors, radius, space } from '../../theme/theme';
import { useTrailingMatch } from './shownMatch';
import { useNow } from './useNow';

function MatchClock(): ReactNode {
  const elapsed = playDuration(stateOf(useTrailingMatch()), useNow());
  return (
    <Text testID="match-clock" variant="mono" tone="quiet" maxFontSizeMultiplier={1.3}>
      {clockText(elapsed)}
    </Text>
  );
}

function FinishedGames({ label }: { label: string | null }): ReactNode {
  const { finishedGames } = stateOf(useTrailingMatch());
  if (finishedGames.length === 0) {
    return (
      <Text variant="small" tone="quiet" numberOfLines={1}>
        {label ?? 'First to 11, two clear'}
      </Text>
    );
  }
  return finishedGames.map((game, index) => (
    <Text key={index} variant="mono" maxFontSizeMultiplier={1.3} style={styles.game}>
      {scoreText(game)}
    </Text>
  ));
}

/** The finished games, or until there is one the match's label, and the match clock. */
export function GamesStrip({ label }: { label: string | null }): ReactNode {
  return (
    <View style={styles.strip}>
      <View testID="games" style={styles.games}>
        <FinishedGames label={label} />
      </View>
      <MatchClock />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 30 },
  games: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  game: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    fontSize: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
});
