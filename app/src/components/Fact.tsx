import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A gold label over its value. */
export function Fact({ label, value }: { label: string; value: ReactNode }): ReactNode {
  const plain = typeof value === 'string' || typeof value === 'number';
  return (
    <View>
      <Text variant="label" tone="accent">
        {label}
      </Text>
      {plain ? <Text selectable>{value}</Text> : value}
    </View>
  );
}
