import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { inked } from '../theme/paint';
import { usePalette } from '../theme/surface';
import { typography } from '../theme/theme';
import { BareText, type BareTextProps } from './BareText';

export interface TextProps extends BareTextProps {
  variant?: keyof typeof typography;
  tone?: 'text' | 'quiet' | 'accent' | 'danger';
}

const variants = StyleSheet.create(typography);

export const Text = memo(function Text(props: TextProps) {
  const { variant = 'body', tone = 'text', style, ...rest } = props;
  return <BareText style={[variants[variant], inked(usePalette()[tone]), style]} {...rest} />;
});
