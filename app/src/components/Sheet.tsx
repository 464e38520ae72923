import { memo, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../theme/surface';
import { colors, column, radius, space } from '../theme/theme';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

/** Dims the screen behind an overlay. A tap on it closes the overlay. */
export const Scrim = memo(function Scrim({ onPress }: { onPress: () => void }) {
  return <Pressable aria-hidden tabIndex={-1} onPress={() => onPress()} style={styles.scrim} />;
});

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Keep one height, so that the sheet does not jump while a search narrows its list. */
  tall?: boolean;
  children: ReactNode;
}

export const SheetTitle = memo(function SheetTitle({
  title,
  onClose,
}: Pick<SheetProps, 'title' | 'onClose'>) {
  return (
    <Row spread>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </Row>
  );
});

/** A panel over the foot of the screen, open while it is rendered. Long content needs a scroller. */
export function Sheet({ title, onClose, tall, children }: SheetProps): ReactNode {
  const { page } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: top + space.xxl }]}
      >
        <Scrim onPress={onClose} />
        <View
          style={[
            styles.sheet,
            tall && styles.tall,
            { backgroundColor: page, paddingBottom: bottom + space.lg },
          ]}
        >
          <SheetTitle title={title} onClose={onClose} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    ...column,
    flexShrink: 1,
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
  },
  tall: { height: 640 },
  title: { flex: 1 },
});
