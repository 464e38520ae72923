import type { KeyboardEvent, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import { TOUCH_TARGET } from '../theme/theme';
import { listenForTaps } from './browserTaps';
import type { TappableProps } from './Tappable';

/** index.html gives these their base and pressed looks. */
const MARK = { view: '', tappable: '' };
const INSTANT_MARK = { ...MARK, instant: '' };

listenForTaps();

/** A button element answers to keys by itself. */
function clickOnKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.target !== event.currentTarget || !['Enter', ' '].includes(event.key)) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** Holds no state: `Pressable` would be drawn again for each hover, focus and press before the click. */
export function Tappable({
  role = 'button',
  style,
  disabled,
  onPress,
  instant,
  ...rest
}: TappableProps): ReactNode {
  const props: object = {
    role,
    'aria-disabled': disabled,
    tabIndex: disabled ? -1 : 0,
    style: [styles.target, style, disabled && styles.disabled],
    dataSet: instant ? INSTANT_MARK : MARK,
    onClick: disabled ? undefined : () => onPress(),
    onKeyDown: role === 'button' ? undefined : clickOnKey,
    ...rest,
  };
  // Only the library's view, which costs more to draw, can measure itself.
  return 'onLayout' in rest ? <View {...props} /> : createElement('div', props);
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    cursor: 'pointer',
    touchAction: 'manipulation',
    userSelect: 'none',
  } as ViewStyle,
  disabled: { opacity: 0.5, cursor: 'auto' },
});
