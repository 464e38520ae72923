import { useRef, type RefObject } from 'react';
import { Dimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { column, space } from '../theme/theme';

/** For a strip that scrolls sideways: its ref, and an `onLayout` that brings its chosen item into view. */
export function useChosenInView(): [
  RefObject<ScrollView | null>,
  (event: LayoutChangeEvent) => void,
] {
  const strip = useRef<ScrollView>(null);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const room = Math.min(Dimensions.get('window').width, column.maxWidth) - 2 * space.lg;
    const hidden = layout.x + layout.width - room;
    if (hidden > 0)
      strip.current?.scrollTo({ x: Math.min(hidden + space.xl, layout.x), animated: false });
  };
  return [strip, reveal];
}
