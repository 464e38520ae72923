import type { ClubSummary } from '@squash/core/venues/api';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useSession } from '../../context/session';
import { useClubChoices } from '../../services/venues';
import { OptionSheet } from '../OptionSheet';
import { useSettled } from '../useSettled';
import { Chooser, Field } from './Field';
import type { FieldProps } from './form';

interface ClubSheetProps {
  title: string;
  /** Its clubs are listed until something is typed. A search covers every city. */
  city: string | undefined;
  /** Listed first. */
  pinned: ClubSummary[];
  selected: string[];
  onPick: (club: ClubSummary) => void;
  onClose: () => void;
  multiple?: boolean;
  footer?: ReactNode;
}

export function ClubSheet({ city, pinned, onPick, ...sheet }: ClubSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const typed = useSettled(search.trim());
  const query = useClubChoices(typed, city);
  const found: (ClubSummary & { sample?: boolean })[] = query.data?.items ?? [];
  const clubs = new Map([...(typed ? [] : pinned), ...found].map((club) => [club.id, club]));
  return (
    <OptionSheet
      {...sheet}
      searchLabel="Search clubs"
      onSearch={setSearch}
      query={query}
      options={[...clubs.values()].map((club) => ({
        value: club.id,
        label: club.name,
        detail: [club.city, 'sample' in club && club.sample && 'Sample']
          .filter(Boolean)
          .join(' · '),
      }))}
      emptyText={typed ? 'No club has that name.' : 'No clubs are listed here. Search by name.'}
      onPick={(id) => onPick(clubs.get(id) as ClubSummary)}
    />
  );
}

interface ClubFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The club that the form starts with, unless it is a home club. */
  initial?: ClubSummary | null;
  /** Offers to clear the choice, to null. */
  optional?: boolean;
}

/** Holds one club's ID. The person's home clubs come first. */
export function ClubField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  initial,
  optional,
}: ClubFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { user } = useSession();
  const homeClubs = user?.homeClubs ?? [];
  const [picked, setPicked] = useState<ClubSummary>();
  const [open, setOpen] = useState(false);
  const chosen = [picked, initial, ...homeClubs].find((club) => club && club.id === field.value);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Chooser
        label={label}
        text={chosen?.name}
        placeholder="Choose a club"
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
        onClear={optional ? () => field.onChange(null) : undefined}
      />
      {open && (
        <ClubSheet
          title={label}
          city={user?.city}
          pinned={homeClubs}
          selected={chosen ? [chosen.id] : []}
          onPick={(club) => {
            setPicked(club);
            field.onChange(club.id);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
