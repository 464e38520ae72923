import { Text, type TextProps } from 'react-native';

/** What both this and its twin for browsers understand. */
export type BareTextProps = Pick<
  TextProps,
  | 'children'
  | 'style'
  | 'role'
  | 'testID'
  | 'selectable'
  | 'numberOfLines'
  | 'allowFontScaling'
  | 'maxFontSizeMultiplier'
  | 'aria-label'
  | 'aria-hidden'
>;

export const BareText = Text;
