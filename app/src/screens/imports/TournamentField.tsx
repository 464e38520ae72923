import { daySpan } from '@squash/core/tournaments/days';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chooser, Field } from '../../components/fields/Field';
import type { FieldProps } from '../../components/fields/form';
import { OptionSheet } from '../../components/OptionSheet';
import { useSettled } from '../../components/useSettled';
import { useChosenTournament, useTournamentChoices } from '../../services/imports';
import type { ImportFormValues } from './importForm';

interface TournamentSheetProps {
  selected: string[];
  onPick: (id: string) => void;
  onClose: () => void;
}

export function TournamentSheet(sheet: TournamentSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const query = useTournamentChoices(useSettled(search.trim()));
  const options = (query.data?.items ?? []).map(
    ({ id, name, city, startDate, endDate, sample }) => ({
      value: id,
      label: name,
      detail: [city, daySpan(startDate, endDate), sample && 'Sample'].filter(Boolean).join(' · '),
    }),
  );
  return (
    <OptionSheet
      {...sheet}
      title="Tournament"
      searchLabel="Search tournaments"
      onSearch={setSearch}
      query={query}
      options={options}
      emptyText="No tournament found. Search by name, or import the calendar first."
    />
  );
}

export function TournamentField({
  control,
}: Pick<FieldProps<ImportFormValues>, 'control'>): ReactNode {
  const { field, fieldState } = useController({ control, name: 'tournamentId' });
  const [open, setOpen] = useState(false);
  const chosen = useChosenTournament(field.value);
  return (
    <Field label="Tournament" error={fieldState.error?.message ?? chosen.error?.message}>
      <Chooser
        label="Tournament"
        text={chosen.data?.name}
        placeholder={chosen.isLoading ? 'Loading…' : 'Choose a tournament'}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <TournamentSheet
          selected={[field.value]}
          onPick={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
