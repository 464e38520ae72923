import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { usePalette } from '../theme/surface';
import { typography } from '../theme/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: 'text' | 'quiet' | 'accent' | 'danger';
}

export function Text({ variant = 'body', tone = 'text', style, ...rest }: TextProps): ReactNode {
  const color = usePalette()[tone];
  return <NativeText style={[typography[variant], { color }, style]} {...rest} />;
}
