import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { edged, filled, inked } from '../theme/paint';
import { usePalette } from '../theme/surface';
import { colors, radius, space } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  /** `primary` is gold: one to a screen. `link` is text alone. */
  kind?: 'primary' | 'raised' | 'outline' | 'danger' | 'link';
  icon?: IconName;
  busy?: boolean;
  /** Share a row equally with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const looks = {
    primary: [colors.onAccent, colors.accent, colors.accent],
    raised: [palette.text, palette.raised, palette.raised],
    outline: [palette.text, colors.clear, colors.outline],
    danger: [palette.danger, colors.clear, palette.danger],
    link: [palette.accent, colors.clear, colors.clear],
  } as const;
  const [color, backgroundColor, borderColor] = looks[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        filled(backgroundColor),
        edged(borderColor),
        grow && styles.grow,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text style={[styles.label, inked(color)]}>{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 46,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  grow: { flex: 1, alignSelf: 'stretch' },
  label: { flexShrink: 1, fontWeight: '700', textAlign: 'center' },
});
