import { foldText } from '@squash/core/places/cityKey';
import { memo, useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/surface';
import { space } from '../theme/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import type { Option } from './option';
import { Sheet } from './Sheet';
import { ErrorState, Loading, type Loadable } from './states';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { SearchBox } from './TextBox';

interface OptionRowProps extends Option<string | number> {
  chosen: boolean;
  multiple: boolean;
  onPick: (value: string | number) => void;
}

/** Memoised, so that a pick redraws one row and not the whole list. */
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
      style={[styles.option, { borderColor: edge }]}
    >
      <Icon name={chosen ? on : off} size={22} />
      <View style={styles.words}>
        <Text variant={chosen ? 'strong' : 'body'}>{option.label}</Text>
        {option.detail ? (
          <Text variant="small" tone="quiet">
            {option.detail}
          </Text>
        ) : null}
      </View>
      {option.count !== undefined && (
        <Text variant="mono" tone="quiet">
          {option.count}
        </Text>
      )}
    </Tappable>
  );
});

interface OptionSheetProps<Value extends string | number> {
  title: string;
  options: readonly Option<Value>[];
  selected: readonly Value[];
  /** A single choice then closes the sheet. With `multiple`, toggle the value: see `toggled`. */
  onPick: (value: Value) => void;
  onClose: () => void;
  multiple?: boolean;
  /** Adds a search box with this label. It filters by label unless `onSearch` is given. */
  searchLabel?: string;
  /** Hears the search text, for a caller that narrows `options` itself. */
  onSearch?: (text: string) => void;
  /** Where the options come from, if they must be loaded. */
  query?: Loadable<unknown>;
  emptyText?: string;
  doneLabel?: string;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A list to choose from, open while it is rendered. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  selected,
  onPick,
  onClose,
  multiple = false,
  searchLabel,
  onSearch,
  query,
  emptyText = 'Nothing matches. Try fewer letters.',
  doneLabel = 'Done',
  header,
  footer,
}: OptionSheetProps<Value>): ReactNode {
  const [search, setSearch] = useState('');
  const wanted = onSearch ? '' : foldText(search);
  const shown = wanted ? options.filter(({ label }) => foldText(label).includes(wanted)) : options;
  const latestPick = useRef<(value: Value) => void>(onPick);
  useLayoutEffect(() => {
    latestPick.current = (value) => {
      onPick(value);
      if (!multiple) onClose();
    };
  });
  const pick = useCallback((value: string | number) => latestPick.current(value as Value), []);
  const empty =
    query && query.data === undefined ? (
      !query.error && <Loading />
    ) : (
      <Text tone="quiet" style={styles.empty}>
        {emptyText}
      </Text>
    );

  return (
    <Sheet title={title} onClose={onClose} tall={searchLabel !== undefined}>
      {header}
      {searchLabel ? (
        <SearchBox
          label={searchLabel}
          value={search}
          onChangeText={(text) => {
            setSearch(text);
            onSearch?.(text);
          }}
        />
      ) : null}
      {query?.error && <ErrorState error={query.error} onRetry={query.refetch} />}
      <FlatList
        data={shown}
        extraData={selected}
        initialNumToRender={16}
        windowSize={4}
        keyExtractor={({ value, group }) => `${group}/${value}`}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<>{empty}</>}
        renderItem={({ item, index }) => (
          <>
            {item.group && item.group !== shown[index - 1]?.group ? (
              <Text variant="label" tone="accent" role="heading" style={styles.group}>
                {item.group}
              </Text>
            ) : null}
            <OptionRow
              {...item}
              chosen={selected.includes(item.value)}
              multiple={multiple}
              onPick={pick}
            />
          </>
        )}
      />
      {footer}
      {multiple && <Button label={doneLabel} onPress={onClose} />}
    </Sheet>
  );
}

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
