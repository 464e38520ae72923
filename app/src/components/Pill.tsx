import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { filled, inked } from '../theme/paint';
import { colors, radius, space } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  plain: [colors.text, colors.raised],
  accent: [colors.onAccent, colors.accent],
  live: [colors.text, colors.live],
  good: [colors.onGood, colors.good],
  warning: [colors.onReminder, colors.reminder],
  muted: [colors.onMuted, colors.muted],
} as const;

export type PillTone = keyof typeof TONES;

interface PillProps {
  label: string;
  tone?: PillTone;
  icon?: IconName;
  /** For scores, times and ranks. */
  mono?: boolean;
}

/** A status or a short fact. It cannot be tapped: `Chip` can. */
export const Pill = memo(function Pill({
  label,
  tone = 'plain',
  icon,
  mono,
}: PillProps): ReactNode {
  const [color, backgroundColor] = TONES[tone];
  const ground = [styles.pill, filled(backgroundColor)];
  const words = (
    <Text
      variant={mono ? 'mono' : 'label'}
      style={[styles.label, inked(color), icon ? styles.beside : ground]}
    >
      {label}
    </Text>
  );
  if (!icon) return words;
  return (
    <View style={[ground, styles.row]}>
      <Icon name={icon} size={12} color={color} />
      {words}
    </View>
  );
});

/** Marks a made-up demo record. */
export function SampleTag(): ReactNode {
  return <Pill label="Sample" />;
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  beside: { flexShrink: 1 },
  label: { fontSize: 12, lineHeight: 18 },
});
