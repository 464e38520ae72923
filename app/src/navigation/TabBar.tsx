import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { colors, column, space, TOUCH_TARGET } from '../theme/theme';
import type { TabName } from './params';

const ICONS = {
  Home: 'home',
  Tournaments: 'trophy',
  Score: 'tennisball',
  Play: 'people',
  Courts: 'location',
  Me: 'person',
} as const;

/** Each tab is as wide as its label needs: six equal ones would cut "Tournaments" short. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.row}>
        {state.routes.map(({ key, name, params }, index) => {
          const selected = index === state.index;
          const icon = ICONS[name as TabName];
          const color = selected ? colors.barActive : colors.quiet;
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!selected) navigation.navigate(name, params);
          };
          return (
            <Tappable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={selected}
              onPress={open}
              style={styles.tab}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={23} color={color} />
              <Text maxFontSizeMultiplier={1.2} style={[styles.label, { color }]}>
                {name}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.bar },
  row: { ...column, flexDirection: 'row', paddingHorizontal: space.xs },
  tab: { flexGrow: 1, minWidth: TOUCH_TARGET, alignItems: 'center', paddingVertical: space.sm },
  label: { fontSize: 11, lineHeight: 16, fontWeight: '600' },
});
