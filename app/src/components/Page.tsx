import type { ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { Surface } from '../theme/surface';
import { PageFrame, usePageMargins, usePullToRefresh } from './pageFrame';

interface PageProps {
  children: ReactNode;
  surface?: 'dark' | 'light';
  onRefresh?: () => unknown;
  /** Stays in view under the content. */
  footer?: ReactNode;
}

/** A scrolling screen with even gaps between its children. For a long list, use `PagedList`. */
export function Page({ children, surface = 'dark', onRefresh, footer }: PageProps): ReactNode {
  const margins = usePageMargins();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <Surface value={surface}>
      <PageFrame footer={footer}>
        <ScrollView
          contentContainerStyle={margins}
          // A page with no control on it must still scroll by keyboard.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      </PageFrame>
    </Surface>
  );
}
