import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/surface';
import { colors, radius, space } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: string;
  filled?: boolean;
  count?: number;
}

export function IconButton({
  icon,
  label,
  color,
  filled,
  count = 0,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const { card } = usePalette();
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, filled && { backgroundColor: card }, style]}
      {...rest}
    >
      <Icon name={icon} size={22} color={color} />
      {count > 0 && (
        <View style={styles.badge}>
          <Text allowFontScaling={false} style={styles.count}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  badge: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.live,
  },
  count: {
    color: colors.text,
    fontSize: 11,
    lineHeight: 20,
    fontWeight: '700',
    textAlign: 'center',
  },
});
