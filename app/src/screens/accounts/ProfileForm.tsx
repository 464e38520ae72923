import { profileFields, type OwnProfile } from '@squash/core/accounts/profile';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { CategoriesField } from '../../components/fields/CategoriesField';
import { CityField } from '../../components/fields/CityField';
import { CountryField } from '../../components/fields/CountryField';
import { useZodForm } from '../../components/fields/form';
import { PhotoField } from '../../components/fields/PhotoField';
import { PickerField } from '../../components/fields/PickerField';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { LEVEL_OPTIONS } from '../../components/levels';
import { useEditProfile } from '../../services/accounts';
import { HomeClubs } from './HomeClubs';

const schema = profileFields.omit({ hidden: true, mutedAlertKinds: true });

interface ProfileFormProps {
  user: OwnProfile;
  submitLabel: string;
  onSaved: () => void;
  before?: ReactNode;
  after?: ReactNode;
}

/** Both the first set-up and every later edit. */
export function ProfileForm({
  user,
  submitLabel,
  onSaved,
  before,
  after,
}: ProfileFormProps): ReactNode {
  const form = useZodForm(schema, {
    ...user,
    phone: user.phone ?? '',
    federationId: user.federationId ?? '',
  });
  const { control } = form;
  const [country, city] = useWatch({ control, name: ['countryCode', 'city'] });
  const { field: clubIds } = useController({ control, name: 'homeClubIds' });
  const [uploading, setUploading] = useState(false);
  const edit = useEditProfile();

  return (
    <FormPage
      form={form}
      submitLabel={submitLabel}
      busy={uploading}
      onSubmit={(body) => edit.mutateAsync({ body }).then(onSaved)}
    >
      {before}
      <PhotoField control={control} name="photoUrl" label="Photo" portrait onBusy={setUploading} />
      <TextField
        control={control}
        name="name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <CountryField control={control} name="countryCode" label="Country" />
      <CityField control={control} name="city" label="City" country={country} />
      <HomeClubs initial={user.homeClubs} city={city} onChange={clubIds.onChange} />
      <PickerField control={control} name="level" label="Skill level" options={LEVEL_OPTIONS} />
      <CategoriesField
        control={control}
        name="categories"
        label="Categories"
        hint="Yours or your child's. The calendar and its suggestions start from these."
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        hint="Private. A player sees it only once a play request between you is accepted."
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        control={control}
        name="federationId"
        label="Federation player ID"
        hint="Optional. Brings your draws and your next match to Home."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SwitchField
        control={control}
        name="under18"
        label="Under 18"
        hint="No location is stored, you are not listed to other players, and chat is off."
      />
      {after}
    </FormPage>
  );
}
