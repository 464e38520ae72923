import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { usePalette } from '../theme/surface';
import { typography } from '../theme/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: 'text' | 'quiet' | 'accent' | 'danger';
}

export function Text({ variant = 'body', tone = 'text', style, ...rest }: TextProps): ReactNode {
  const color = usePalette()[tone];
  return <NativeText style={[styles.text, typography[variant], { color }, style]} {...rest} />;
}

// Makes a browser size text as a phone does: it gives way only when told to, and long words break.
const styles = StyleSheet.create({
  text: Platform.select({ web: { flexShrink: 0, minWidth: 0, maxWidth: '100%' }, default: {} }),
});
