import type { ReactNode } from 'react';
import { Column } from '../../components/layout';
import { Text } from '../../components/Text';

interface UnderHeadingProps<Item> {
  items: readonly Item[];
  index: number;
  headingOf: (item: Item) => string;
  children: ReactNode;
}

/** A row of a sorted list, under its group's heading if it is the group's first. */
export function UnderHeading<Item>({
  items,
  index,
  headingOf,
  children,
}: UnderHeadingProps<Item>): ReactNode {
  const [heading, above] = [items[index], items[index - 1]].map((item) => item && headingOf(item));
  return (
    <Column>
      {heading !== above && (
        <Text variant="heading" role="heading" aria-level={3}>
          {heading}
        </Text>
      )}
      {children}
    </Column>
  );
}
