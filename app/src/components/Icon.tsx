import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { usePalette } from '../theme/surface';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const { accent } = usePalette();
  return <Ionicons name={name} size={size} color={color ?? accent} aria-hidden />;
});
