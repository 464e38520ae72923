import {
  CLUB_TYPE_LABELS,
  VENUE_FACT_LABELS,
  venueFacts,
  type VenueFacts,
} from '@squash/core/venues/venue';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { CityField } from '../../components/fields/CityField';
import { CountryField } from '../../components/fields/CountryField';
import { useZodForm, type FieldProps } from '../../components/fields/form';
import { PickerField } from '../../components/fields/PickerField';
import { blankAsNull, NumberField, TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { optionsFrom } from '../../components/option';
import { NOT_KNOWN } from './VenueFacts';

const TYPES = optionsFrom(CLUB_TYPE_LABELS);
const BLANK = {
  name: '',
  type: null,
  city: null,
  courts: null,
  address: null,
  source: null,
  licence: null,
};

interface VenueFormProps {
  initial: Partial<VenueFacts>;
  submitLabel: string;
  onSubmit: (facts: VenueFacts) => Promise<void>;
}

export function VenueForm({ initial, ...page }: VenueFormProps): ReactNode {
  const form = useZodForm(venueFacts, { ...BLANK, ...initial });
  const { control } = form;
  const country = useWatch({ control, name: 'countryCode' });
  const field = (name: keyof VenueFacts): FieldProps<VenueFacts> => ({
    control,
    name,
    label: VENUE_FACT_LABELS[name],
  });
  // The numeric keypads of an iPhone have no minus sign.
  const signed = { inputMode: undefined, keyboardType: 'numbers-and-punctuation' } as const;
  return (
    <FormPage form={form} {...page}>
      <TextField {...field('name')} autoCapitalize="words" />
      <PickerField {...field('type')} options={TYPES} noneLabel={NOT_KNOWN} />
      <NumberField {...field('courts')} hint="Leave it empty if you do not know." />
      <CountryField {...field('countryCode')} />
      <CityField {...field('city')} country={country} />
      <TextField {...field('address')} parse={blankAsNull} />
      <NumberField {...field('lat')} {...signed} hint="Such as 18.5204. South is negative." />
      <NumberField {...field('lng')} {...signed} hint="Such as 73.8567. West is negative." />
      <TextField {...field('source')} parse={blankAsNull} hint="Shown on the venue page." />
      <TextField {...field('licence')} parse={blankAsNull} />
    </FormPage>
  );
}
