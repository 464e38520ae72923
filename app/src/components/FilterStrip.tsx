import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { filled, inked } from '../theme/paint';
import { colors, radius, space } from '../theme/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface FilterButton {
  /** What it filters by, such as "City". A screen reader says "City: Pune". */
  name: string;
  label: string;
  active: boolean;
  onPress: () => void;
}

interface FilterStripProps {
  filters: FilterButton[];
  onReset: () => void;
}

const FilterOpener = memo(function FilterOpener({ name, label, active, onPress }: FilterButton) {
  const color = active ? colors.onAccent : colors.text;
  return (
    <Tappable
      aria-label={`${name}: ${label}`}
      onPress={onPress}
      style={[styles.filter, filled(active ? colors.accent : colors.raised)]}
    >
      <Text variant="label" numberOfLines={2} style={[styles.label, inked(color)]}>
        {label}
      </Text>
      <Icon name="chevron-down" size={12} color={color} />
    </Tappable>
  );
});

export function FilterStrip({ filters, onReset }: FilterStripProps): ReactNode {
  return (
    <Card style={styles.strip}>
      {filters.map((filter) => (
        <FilterOpener key={filter.name} {...filter} />
      ))}
      <Tappable aria-label="Reset filters" onPress={onReset} style={styles.reset}>
        <Text variant="label" tone="accent">
          Reset
        </Text>
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 6, padding: 6 },
  filter: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  reset: { alignItems: 'center', justifyContent: 'center' },
});
