import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Scrim } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useMenu } from '../../navigation/menu';
import { openPath } from '../../navigation/navigate';
import { colors, column, HEADER_HEIGHT, radius, space } from '../../theme/theme';

export function PopOverMenu({ onClose }: { onClose: () => void }): ReactNode {
  const menu = useMenu();
  const { top, bottom } = useSafeAreaInsets();
  const open = (path: string): void => {
    onClose();
    openPath(path);
  };
  return (
    <Modal transparent statusBarTranslucent aria-label="Menu" onRequestClose={onClose}>
      <Scrim onPress={onClose} />
      <View style={[styles.frame, { marginTop: top + HEADER_HEIGHT, marginBottom: bottom }]}>
        <ScrollView role="menu" style={styles.menu} onAccessibilityEscape={onClose}>
          {menu.map(({ path, icon, label }) => (
            <Tappable key={path} role="menuitem" onPress={() => open(path)} style={styles.item}>
              <Icon name={icon} />
              <Text variant="strong" style={styles.label}>
                {label}
              </Text>
            </Tappable>
          ))}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...column,
    flex: 1,
    alignItems: 'flex-end',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  menu: {
    flexGrow: 0,
    width: 250,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flex: 1 },
});
