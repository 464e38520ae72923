import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { edged, filled } from '../theme/paint';
import { Surface, usePalette } from '../theme/surface';
import { colors, radius, space } from '../theme/theme';
import { BareView, type BareViewProps } from './BareView';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface CardProps extends BareViewProps {
  /** Makes the whole card one button, so put no other control inside it. */
  onPress?: () => void;
  /** A gold edge, for the one card that matters most. */
  highlighted?: boolean;
}

export function Card({ onPress, highlighted, style, ...rest }: CardProps): ReactNode {
  const { card, edge } = usePalette();
  const look = [styles.card, filled(card), edged(highlighted ? colors.accent : edge), style];
  return onPress ? (
    <Tappable onPress={onPress} style={look} {...rest} />
  ) : (
    <BareView style={look} {...rest} />
  );
}

interface TitledCardProps extends CardProps {
  title: ReactNode;
}

/** Opens a page: a gold overline, the name in large type, then whatever describes it. */
export function HeadlineCard({
  overline,
  title,
  children,
  ...rest
}: TitledCardProps & { overline?: string }): ReactNode {
  return (
    <Card style={styles.headline} {...rest}>
      {overline ? (
        <Text variant="label" tone="accent" style={styles.overline}>
          {overline}
        </Text>
      ) : null}
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

/** Cream, for what must not be missed. */
export function ReminderCard({
  title,
  message,
  children,
  ...rest
}: TitledCardProps & { message?: string }): ReactNode {
  return (
    <Surface value="cream">
      <Card highlighted style={styles.reminder} {...rest}>
        <Text variant="strong">{title}</Text>
        {message ? <Text>{message}</Text> : null}
        {children}
      </Card>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'relative',
    gap: space.sm,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  headline: { gap: 6, padding: space.lg, borderRadius: radius.hero },
  overline: { textTransform: 'uppercase' },
  reminder: { gap: 6, backgroundColor: colors.reminder },
});
