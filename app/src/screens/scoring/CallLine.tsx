import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors } from '../../theme/theme';

interface CallLineProps {
  call: string;
  /** Changes with each event, so that two lets in a row are both announced. */
  turn: number;
  compact: boolean;
}

/** Always two lines high: a long call must not move the targets under the marker's thumb. */
export function CallLine({ call, turn, compact }: CallLineProps): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(call), [call, turn]);
  return (
    <View
      testID="call"
      aria-live={Platform.OS === 'web' ? 'polite' : undefined}
      style={[styles.line, compact && styles.shortLine]}
    >
      <Text
        key={turn}
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
        style={[styles.call, compact && styles.smallCall]}
      >
        “{call}”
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
