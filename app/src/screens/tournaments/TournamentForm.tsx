import { localDraft } from '@squash/core/draws/localApi';
import {
  type TournamentDraft,
  tournamentDraft,
  type TournamentFacts,
} from '@squash/core/tournaments/tournament';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Chips } from '../../components/Chips';
import { CategoriesField } from '../../components/fields/CategoriesField';
import { CityField } from '../../components/fields/CityField';
import { CountryField } from '../../components/fields/CountryField';
import { DateField } from '../../components/fields/DateField';
import { Field } from '../../components/fields/Field';
import { useZodForm } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { optionsFrom } from '../../components/option';
import { Text } from '../../components/Text';

const STANDINGS = optionsFrom({
  on: 'Going ahead',
  postponed: 'Postponed',
  cancelled: 'Cancelled',
});
const EDITED = { shouldDirty: true };

interface TournamentFormProps {
  initial: Partial<TournamentDraft>;
  /** It is listed already, so it can be called off and may have watchers. */
  listed?: boolean;
  /** A member's own tournament, which needs a category and has no level. */
  local?: boolean;
  onSubmit: (facts: TournamentFacts) => Promise<unknown>;
}

export function TournamentForm({
  initial,
  listed,
  local,
  onSubmit,
}: TournamentFormProps): ReactNode {
  const form = useZodForm(local ? localDraft : tournamentDraft, initial);
  const { control, setValue } = form;
  const [country, disruption, startDate, entryClose] = useWatch({
    control,
    name: ['countryCode', 'disruption', 'startDate', 'entryClose'],
  });
  const closesLate = entryClose && startDate && entryClose > startDate;
  return (
    <FormPage
      form={form}
      submitLabel={listed ? 'Save changes' : 'Add tournament'}
      onSubmit={onSubmit}
    >
      {listed && (
        <Field label="Status" hint="Watchers are told of a new status, dates, city or deadline.">
          <Chips
            wrap
            label="Status"
            options={STANDINGS}
            value={disruption ?? 'on'}
            onChange={(value) => setValue('disruption', value === 'on' ? null : value, EDITED)}
          />
        </Field>
      )}
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <DateField control={control} name="startDate" label="First day" />
      <DateField control={control} name="endDate" label="Last day" />
      <Text tone="quiet">
        {local
          ? 'It is listed in the public calendar, marked Local. Only a category is needed below.'
          : 'Leave the rest empty until it is announced.'}
      </Text>
      <CountryField control={control} name="countryCode" label="Country" />
      <CityField
        optional
        control={control}
        name="city"
        label="City"
        country={country ?? undefined}
      />
      <TextField control={control} name="venue" label="Venue" autoCapitalize="words" />
      <CategoriesField control={control} name="categories" label="Categories" />
      <DateField control={control} name="entryOpen" label="Entries open" />
      <DateField
        control={control}
        name="entryClose"
        label="Entry deadline"
        hint={
          closesLate
            ? 'This is after the first day. Is that right?'
            : 'Entries close at the end of this day.'
        }
      />
      {!local && (
        <TextField
          control={control}
          name="level"
          label="Level"
          hint="1 to 7 stars, or a word such as Gold"
        />
      )}
      <TextField
        control={control}
        name="fee"
        label="Entry fee"
        hint="With its currency, such as ₹2,500"
      />
      <TextField
        control={control}
        name="entryUrl"
        label="Entry link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormPage>
  );
}
