import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetTitle } from '../../../components/Sheet';
import { colors, space } from '../../../theme/theme';

interface PinSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const Backdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

/** Slides over the map while it is rendered, and closes with a swipe down. */
export function PinSheet({ title, onClose, children }: PinSheetProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      {/* On Android a modal is outside the app's own root view, and needs one for its gestures. */}
      <GestureHandlerRootView>
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          topInset={top + space.xxl}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundStyle={styles.sheet}
          handleIndicatorStyle={styles.handle}
        >
          <BottomSheetScrollView
            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
          >
            <SheetTitle title={title} onClose={onClose} />
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: colors.page },
  handle: { backgroundColor: colors.outline },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
