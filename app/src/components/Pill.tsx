import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
export function Pill({ label, tone = 'plain', icon, mono }: PillProps): ReactNode {
  const [color, backgroundColor] = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant={mono ? 'mono' : 'label'} style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

/** Marks a made-up demo record. */
export function SampleTag(): ReactNode {
  return <Pill label="Sample" />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontSize: 12, lineHeight: 18 },
});
