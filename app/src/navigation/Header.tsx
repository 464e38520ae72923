import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { colors, column, HEADER_HEIGHT, space } from '../theme/theme';

interface HeaderProps {
  title: string | undefined;
  right: ReactNode;
  /** Left out on a tab, which shows the logo instead. */
  onBack?: () => void;
}

export function Header({ title, right, onBack }: HeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={styles.row}>
        {onBack ? (
          <IconButton icon="chevron-back" label="Back" color={colors.text} onPress={onBack} />
        ) : (
          <View style={styles.logo}>
            <Logo size={28} />
          </View>
        )}
        <Text
          variant="heading"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.bar },
  row: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: space.sm,
  },
  logo: { paddingHorizontal: space.sm },
  title: { flex: 1, marginLeft: space.xs },
});
