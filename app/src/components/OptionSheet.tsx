import { foldText } from '@squash/core/places/cityKey';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import type { Option } from './option';
import { OptionList, SelectedOptions } from './OptionList';
import { Sheet } from './Sheet';
import { ErrorState, type Loadable } from './states';
import { SearchBox } from './TextBox';
import { useSteadyHandler } from './useSteadyHandler';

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
  const pick = useSteadyHandler((value: string | number) => {
    onPick(value as Value);
    if (!multiple) onClose();
  });
  const type = useSteadyHandler((text: string) => {
    setSearch(text);
    onSearch?.(text);
  });
  const awaited = query !== undefined && query.data === undefined;

  return (
    <Sheet title={title} onClose={onClose} tall={searchLabel !== undefined}>
      {header}
      {searchLabel ? <SearchBox label={searchLabel} value={search} onChangeText={type} /> : null}
      {query?.error && <ErrorState error={query.error} onRetry={query.refetch} />}
      <SelectedOptions value={selected}>
        <OptionList
          options={shown}
          multiple={multiple}
          onPick={pick}
          loading={awaited && !query.error}
          emptyText={awaited ? null : emptyText}
        />
      </SelectedOptions>
      {footer}
      {multiple && <Button label={doneLabel} onPress={onClose} />}
    </Sheet>
  );
}
