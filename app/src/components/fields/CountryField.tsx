import { COUNTRIES } from '@squash/core/places/countries';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from './form';
import { SheetField } from './SheetField';

const OPTIONS = COUNTRIES.map(({ code, name }) => ({ value: code, label: name }));

/** Holds a two-letter country code. */
export function CountryField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return (
    <SheetField
      {...props}
      options={OPTIONS}
      placeholder="Choose a country"
      searchLabel="Search countries"
    />
  );
}
