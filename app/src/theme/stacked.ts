import { Platform, StyleSheet } from 'react-native';

/**
 * For a column with no `gap` and no child that grows or aligns itself, and for the texts in it.
 * When one child changes, a browser lays out a block in about half the time of a flex column.
 */
export const { stacked } = StyleSheet.create({
  stacked: Platform.select<object>({ web: { display: 'block' }, default: {} }),
});
