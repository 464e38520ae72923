import { cityKey } from '@squash/core/places/cityKey';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useCities } from '../../services/places';
import type { Option } from '../option';
import { OptionSheet } from '../OptionSheet';
import { useSettled } from '../useSettled';
import { Chooser, Field } from './Field';
import type { FieldProps } from './form';

interface CitySheetProps {
  country: string | undefined;
  city: string | null | undefined;
  onPick: (city: string) => void;
  onClose: () => void;
}

/** Searches the city list, former names included. A town that it lacks is kept as typed. */
export function CitySheet({ country, city, onPick, onClose }: CitySheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const typed = search.trim();
  const cities = useCities(useSettled(typed), country);
  const names = [...new Set(cities.data?.items.map(({ name }) => name))];
  const options: Option[] = names.map((name) => ({ value: name, label: name }));
  if (typed && !names.some((name) => cityKey(name) === cityKey(typed))) {
    options.push({ value: typed, label: `Use “${typed}”`, detail: 'As typed' });
  }
  return (
    <OptionSheet
      title="City"
      searchLabel="Search cities"
      onSearch={setSearch}
      query={cities}
      options={options}
      selected={city ? [city] : []}
      emptyText="Type the name of the city or town."
      onPick={onPick}
      onClose={onClose}
    />
  );
}

/** Holds a city's name, or null once an optional one is cleared. */
export function CityField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  country,
  optional,
}: FieldProps<Values> & { country: string | undefined; optional?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Chooser
        label={label}
        text={field.value}
        placeholder="Choose a city"
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
        onClear={optional ? () => field.onChange(null) : undefined}
      />
      {open && (
        <CitySheet
          country={country}
          city={field.value}
          onPick={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
