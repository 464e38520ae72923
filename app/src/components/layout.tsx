import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme/theme';
import { Text } from './Text';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Take the room that its neighbours leave. */
  grow?: boolean;
}

export function Column({ gap = 'sm', grow, style, ...rest }: StackProps): ReactNode {
  return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Push the first and last child to the edges. */
  spread?: boolean;
}

export function Row({ wrap, spread, style, ...rest }: RowProps): ReactNode {
  return (
    <Column style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...rest} />
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column>
      <Row spread>
        <Text variant="heading" role="heading" aria-level={2} style={styles.shrink}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});
