import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Inside a button: words that a screen reader says in place of figures and marks. */
export function Spoken({ as, children }: { as: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={as}>
      {children}
    </View>
  );
}
