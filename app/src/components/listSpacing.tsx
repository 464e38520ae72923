import type { ReactNode } from 'react';
import { StyleSheet, View, type FlatListProps } from 'react-native';
import { space } from '../theme/theme';
import { usePageMargins } from './pageFrame';

type ListSpacing = Pick<
  FlatListProps<unknown>,
  'ItemSeparatorComponent' | 'ListHeaderComponentStyle' | 'contentContainerStyle'
>;

const Separator = (): ReactNode => <View style={styles.separator} />;

/** A page's margins for a list. It has no `gap`: a list whose window ends in one draws every row it has. */
export const useListSpacing = (): ListSpacing => ({
  ItemSeparatorComponent: Separator,
  ListHeaderComponentStyle: styles.header,
  contentContainerStyle: [usePageMargins(), styles.rows],
});

const styles = StyleSheet.create({
  rows: { gap: 0 },
  header: { paddingBottom: space.md },
  separator: { height: space.md },
});
