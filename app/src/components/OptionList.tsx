import { createContext, memo, use, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { edged } from '../theme/paint';
import { stacked } from '../theme/stacked';
import { usePalette } from '../theme/surface';
import { space } from '../theme/theme';
import { BareView } from './BareView';
import { Icon } from './Icon';
import type { Option } from './option';
import { Loading } from './states';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Reaches the rows past the list, so that a pick draws one row and not all of them. */
export const SelectedOptions = createContext<readonly (string | number)[]>([]);

interface OptionRowProps extends Option<string | number> {
  chosen: boolean;
  multiple: boolean;
  onPick: (value: string | number) => void;
}

const OptionRow = memo(function OptionRow({
  chosen,
  multiple,
  onPick,
  ...option
}: OptionRowProps): ReactNode {
  const { edge } = usePalette();
  const [on, off] = multiple
    ? (['checkbox', 'square-outline'] as const)
    : (['radio-button-on', 'radio-button-off'] as const);
  return (
    <Tappable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      aria-label={[option.label, option.detail, option.count]
        .filter((part) => part !== undefined)
        .join(', ')}
      onPress={() => onPick(option.value)}
      style={[styles.option, edged(edge)]}
    >
      <Icon name={chosen ? on : off} size={22} />
      <BareView style={styles.words}>
        <Text variant={chosen ? 'strong' : 'body'}>{option.label}</Text>
        {option.detail ? (
          <Text variant="small" tone="quiet">
            {option.detail}
          </Text>
        ) : null}
      </BareView>
      {option.count !== undefined && (
        <Text variant="mono" tone="quiet">
          {option.count}
        </Text>
      )}
    </Tappable>
  );
});

function ListedOption(props: Omit<OptionRowProps, 'chosen'>): ReactNode {
  return <OptionRow {...props} chosen={use(SelectedOptions).includes(props.value)} />;
}

interface OptionListProps extends Pick<OptionRowProps, 'multiple' | 'onPick'> {
  options: readonly Option<string | number>[];
  loading: boolean;
  /** Null to say nothing while there are no options. */
  emptyText: string | null;
}

export const OptionList = memo(function OptionList(props: OptionListProps) {
  const { options, loading, emptyText, ...picking } = props;
  const empty = emptyText && (
    <Text tone="quiet" style={[stacked, styles.empty]}>
      {emptyText}
    </Text>
  );
  return (
    <FlatList
      data={options}
      initialNumToRender={16}
      windowSize={4}
      contentContainerStyle={stacked}
      keyExtractor={({ value, group }) => `${group}/${value}`}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={loading ? <Loading /> : <>{empty}</>}
      renderItem={({ item, index }) => (
        <>
          {item.group && item.group !== options[index - 1]?.group ? (
            <Text variant="label" tone="accent" role="heading" style={styles.group}>
              {item.group}
            </Text>
          ) : null}
          <ListedOption {...item} {...picking} />
        </>
      )}
    />
  );
});

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingVertical: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
  group: { paddingTop: space.md, paddingBottom: space.xs },
  empty: { paddingVertical: space.xl, textAlign: 'center' },
});
