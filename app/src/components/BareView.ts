import { View, type ViewProps } from 'react-native';

/** What both this and its twin for browsers understand. */
export type BareViewProps = Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'testID' | 'aria-label'
>;

export const BareView = View;
