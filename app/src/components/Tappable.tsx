import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';
import { TOUCH_TARGET } from '../theme/theme';

/** What both this and its twin for browsers understand. */
type SharedProps = Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'testID' | 'onLayout' | (keyof ViewProps & `aria-${string}`)
>;

export interface TappableProps extends SharedProps {
  onPress: () => void;
  disabled?: boolean;
  /** In a browser, act as the finger lifts, as a phone always does, and leave the focus where it is. */
  instant?: boolean;
}

/** The base of every control: a role, a thumb-sized target, and pressed and disabled looks. */
export function Tappable({
  style,
  disabled,
  onPress,
  instant: _,
  ...rest
}: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
