import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme/theme';

/** A squash ball with two yellow dots. */
export function Logo({ size }: { size: number }): ReactNode {
  const dot = [styles.dot, { width: size / 7, height: size / 7 }];
  return (
    <View aria-hidden style={[styles.ball, { width: size, height: size, gap: size / 12 }]}>
      <View style={dot} />
      <View style={dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  ball: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.ball,
  },
  dot: { borderRadius: radius.round, backgroundColor: colors.barActive },
});
