import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { messageOf } from '../api/ApiError';
import { createStore, useStore } from '../api/store';
import { colors, radius, space } from '../theme/theme';
import { keepScoresWhole } from './keepScoresWhole';
import { Text } from './Text';

const SHOWN_FOR_MS = 4500;
const ABOVE_TAB_BAR = 72;

const current = createStore<{ text: string } | null>(null);

export const showToast = (text: string): void => current.set({ text });

/** For a failed one-tap action: `onError: showError`. */
export const showError = (error: unknown): void => showToast(messageOf(error));

export function ToastHost(): ReactNode {
  const toast = useStore(current);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => current.set(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View role="status" style={[styles.frame, { bottom: bottom + ABOVE_TAB_BAR }]}>
      {toast && <Text style={styles.toast}>{keepScoresWhole(toast.text)}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    overflow: 'hidden',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
