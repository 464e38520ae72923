import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Sheet } from '../../../components/Sheet';

/** The phone's draggable sheet would add 238 kB in a browser. */
export function PinSheet({ children, ...sheet }: ComponentProps<typeof Sheet>): ReactNode {
  return (
    <Sheet {...sheet}>
      <ScrollView>{children}</ScrollView>
    </Sheet>
  );
}
