import type { ReactNode } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import type { BareViewProps } from './BareView';

/** index.html lays these out as a phone does. */
const MARK = { view: '' };

/** One element with no hooks and no paint layer of its own, so it anchors no absolute child. */
export const BareView = (props: BareViewProps): ReactNode =>
  createElement('div', { ...props, dataSet: MARK });
