import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/surface';
import { colors, space } from '../theme/theme';
import type { Option } from './option';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useChosenInView } from './useChosenInView';

interface TabStripProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The parts of one page, under a gold line. It scrolls sideways when they do not fit. */
export function TabStrip<Value extends string>({
  options,
  value,
  onChange,
}: TabStripProps<Value>): ReactNode {
  const { edge, accent } = usePalette();
  const [strip, reveal] = useChosenInView();
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, { borderColor: edge }]}
      contentContainerStyle={styles.fill}
    >
      <View role="tablist" style={[styles.fill, styles.row]}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="tab"
              aria-selected={selected}
              onLayout={selected ? reveal : undefined}
              onPress={() => onChange(option.value)}
              style={[styles.tab, { borderColor: selected ? accent : colors.clear }]}
            >
              <Text variant="label" tone={selected ? 'accent' : 'quiet'}>
                {option.count === undefined ? option.label : `${option.label} ${option.count}`}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs + 2,
    borderBottomWidth: 2,
  },
});
