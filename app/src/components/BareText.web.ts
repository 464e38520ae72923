import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import type { BareTextProps } from './BareText';

/** index.html gives these the look that text has on a phone. */
const MARK = { text: '' };

/** One element and no hooks. A screen holds hundreds, and the library's own text costs twice as much. */
export function BareText({
  style,
  selectable,
  numberOfLines = 0,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...rest
}: BareTextProps): ReactNode {
  return createElement('span', {
    ...rest,
    dataSet: MARK,
    style: [
      numberOfLines === 1 && styles.oneLine,
      numberOfLines > 1 && [styles.fewLines, { WebkitLineClamp: numberOfLines }],
      style,
      selectable && styles.selectable,
    ],
  });
}

const styles = StyleSheet.create({
  oneLine: { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' } as TextStyle,
  fewLines: { display: '-webkit-box', overflow: 'clip', WebkitBoxOrient: 'vertical' } as object,
  selectable: { userSelect: 'text' },
});
