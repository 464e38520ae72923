import { markerCall } from '@squash/core/scoring/calls';
import { rallyWinner } from '@squash/core/scoring/events';
import type { PlayerNames } from '@squash/core/scoring/format';
import { shortNames } from '@squash/core/scoring/shortNames';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { stateOf } from '../../services/scoring/phoneMatch';
import { colors } from '../../theme/theme';
import { useShownMatch } from './shownMatch';

/** Always two lines high: a long call must not move the targets under the marker's thumb. */
export function CallLine({ names, compact }: { names: PlayerNames; compact: boolean }): ReactNode {
  const match = useShownMatch();
  const call = markerCall(stateOf(match), shortNames(names));
  const turn = match.events.length;
  useEffect(() => AccessibilityInfo.announceForAccessibility(call), [call, turn]);
  // A browser announces only what changes, and two lets in a row have the same words.
  const last = match.events.at(-1);
  const mayRepeat = last !== undefined && !rallyWinner(last.outcome);
  return (
    <View
      testID="call"
      aria-live={Platform.OS === 'web' ? 'polite' : undefined}
      style={[styles.line, compact && styles.shortLine]}
    >
      <Text
        key={mayRepeat ? turn : 'rally'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
        style={[styles.call, compact && styles.smallCall]}
      >
        {`“${call}”`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 54, justifyContent: 'center' },
  shortLine: { height: 42 },
  call: {
    color: colors.barActive,
    fontSize: 20,
    lineHeight: 24,
    fontWeight: '700',
    textAlign: 'center',
  },
  smallCall: { fontSize: 16, lineHeight: 19 },
});
