import { scoreText } from '@squash/core/scoring/game';
import type { MatchState } from '@squash/core/scoring/replay';
import { playDuration } from '@squash/core/scoring/statistics';
import { clockText } from '@squash/core/scoring/timers';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../theme/theme';
import { useNow } from './useNow';

function MatchClock({ state }: { state: MatchState }): ReactNode {
  const elapsed = playDuration(state, useNow());
  return (
    <Text testID="match-clock" variant="mono" tone="quiet" maxFontSizeMultiplier={1.3}>
      {clockText(elapsed)}
    </Text>
  );
}

/** The finished games, or until there is one the match's label, and the match clock. */
export const GamesStrip = memo(function GamesStrip(props: {
  state: MatchState;
  label: string | null;
}) {
  const { state, label } = props;
  return (
    <View style={styles.strip}>
      <View testID="games" style={styles.games}>
        {state.finishedGames.map((game, index) => (
          <Text key={index} variant="mono" maxFontSizeMultiplier={1.3} style={styles.game}>
            {scoreText(game)}
          </Text>
        ))}
        {state.finishedGames.length === 0 && (
          <Text variant="small" tone="quiet" numberOfLines={1}>
            {label ?? 'First to 11, two clear'}
          </Text>
        )}
      </View>
      <MatchClock state={state} />
    </View>
  );
});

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
