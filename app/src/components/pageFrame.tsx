import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  StyleSheet,
  View,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../theme/surface';
import { colors, column, HEADER_HEIGHT, space } from '../theme/theme';

/** The margins of a page's content, clear of the home bar where no tab bar covers it. */
export function usePageMargins(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const underTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    ...column,
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.lg + (underTabBar ? 0 : bottom),
  };
}

export function usePullToRefresh(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  const pull = (): void => {
    setRefreshing(true);
    void Promise.resolve(refresh()).finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={pull} tintColor={colors.accent} />;
}

interface PageFrameProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** The ground of a page. It shrinks for the keyboard, and keeps its footer above it. */
export function PageFrame({ children, footer }: PageFrameProps): ReactNode {
  const { page, edge } = usePalette();
  const { top } = useSafeAreaInsets();
  const margins = usePageMargins();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={top + HEADER_HEIGHT}
      style={[styles.frame, { backgroundColor: page }]}
    >
      {children}
      {footer ? (
        <View style={[margins, styles.footer, { borderColor: edge }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  footer: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1 },
});
