import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { edged, filled, inked } from '../theme/paint';
import { usePalette } from '../theme/surface';
import { colors, radius, space } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import type { Option } from './option';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { useChosenInView } from './useChosenInView';

interface ChipProps extends Omit<TappableProps, 'children'> {
  label: string;
  selected: boolean;
  icon?: IconName;
}

export function Chip({ label, selected, icon, ...rest }: ChipProps): ReactNode {
  const { card, text } = usePalette();
  const color = selected ? colors.onAccent : text;
  const checkable = rest.role !== 'button';
  return (
    <Tappable
      role="checkbox"
      aria-checked={checkable ? selected : undefined}
      aria-label={label}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.chip, selected ? styles.on : [filled(card), edged(colors.outline)]]}>
        <Text variant="label" style={[styles.label, inked(color)]}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} color={color} />}
      </View>
    </Tappable>
  );
}

interface ChipsProps<Value extends string | number> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Flow onto more lines instead of scrolling sideways. */
  wrap?: boolean;
}

/** One choice among a few. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChipsProps<Value>): ReactNode {
  const [strip, reveal] = useChosenInView();
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wrap && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
          selected={option.value === value}
          onLayout={option.value === value && !wrap ? reveal : undefined}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  on: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
