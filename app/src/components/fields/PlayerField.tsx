import type { PlayerSummary } from '@squash/core/accounts/profile';
import { foldText } from '@squash/core/places/cityKey';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { usePlayerSearch, useRecentOpponents } from '../../services/matches';
import { OptionSheet } from '../OptionSheet';
import { useSettled } from '../useSettled';
import { Chooser, Field } from './Field';
import type { FieldProps } from './form';

interface PlayerSheetProps {
  title: string;
  selected?: readonly string[];
  /** IDs to leave out, such as the person's own. */
  exclude?: readonly string[];
  onPick: (player: PlayerSummary) => void;
  onClose: () => void;
  multiple?: boolean;
}

/** Recent opponents first, then every member, by name. */
export function PlayerSheet({
  selected = [],
  exclude = [],
  onPick,
  ...sheet
}: PlayerSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const query = usePlayerSearch(useSettled(search.trim()), true);
  const recent = (useRecentOpponents().data?.items ?? [])
    .filter(({ name }) => foldText(name).includes(foldText(search)))
    .map((player) => ({ ...player, city: '', group: 'Recent' }));
  const others = (query.data?.items ?? [])
    .filter(({ id }) => !recent.some((player) => player.id === id))
    .map((player) => ({ ...player, group: 'Members' }));
  const players = [...recent, ...others].filter(({ id }) => !exclude.includes(id));
  return (
    <OptionSheet
      {...sheet}
      searchLabel="Search players"
      onSearch={setSearch}
      query={query}
      selected={selected}
      options={players.map(({ id, name, city, sample, group }) => ({
        value: id,
        label: name,
        detail: [city, sample && 'Sample'].filter(Boolean).join(' · ') || undefined,
        group,
      }))}
      emptyText="No member has that name."
      onPick={(id) => onPick(players.find((player) => player.id === id) as PlayerSummary)}
    />
  );
}

interface PlayerFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The player that the form starts with. */
  initial?: Pick<PlayerSummary, 'id' | 'name'> | null;
  exclude?: readonly string[];
  onPick?: (player: PlayerSummary) => void;
}

/** Holds one player's ID. */
export function PlayerField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  initial,
  exclude,
  onPick,
}: PlayerFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [picked, setPicked] = useState<PlayerSummary>();
  const [open, setOpen] = useState(false);
  const chosen = [picked, initial].find((player) => player && player.id === field.value);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Chooser
        label={label}
        text={chosen?.name}
        placeholder="Choose a player"
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PlayerSheet
          title={label}
          selected={chosen ? [chosen.id] : []}
          exclude={exclude}
          onPick={(player) => {
            setPicked(player);
            field.onChange(player.id);
            onPick?.(player);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
