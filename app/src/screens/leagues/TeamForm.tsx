import type { PlayerSummary } from '@squash/core/accounts/profile';
import type { TeamDetail } from '@squash/core/leagues/api';
import {
  groupName,
  groupNumbers,
  teamEntry,
  type LeagueSummary,
  type TeamEntry,
} from '@squash/core/leagues/league';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { Field } from '../../components/fields/Field';
import { useZodForm } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { RosterEditor } from './RosterEditor';

interface TeamFormProps {
  league: LeagueSummary;
  start: Pick<TeamDetail, 'name' | 'group' | 'captainId' | 'players'>;
  onSave: (entry: TeamEntry) => Promise<void>;
}

const idsOf = (players: PlayerSummary[]): string[] => players.map(({ id }) => id);

export function TeamForm({ league, start, onSave }: TeamFormProps): ReactNode {
  const { name, group, captainId } = start;
  const form = useZodForm(teamEntry, { name, group, captainId, playerIds: idsOf(start.players) });
  const { control } = form;
  const roster = useController({ control, name: 'playerIds' });
  const [players, setPlayers] = useState(start.players);

  function changeRoster(changed: PlayerSummary[]): void {
    const ids = idsOf(changed);
    setPlayers(changed);
    roster.field.onChange(ids);
    if (!ids.includes(form.getValues('captainId')))
      form.setValue('captainId', ids[0] ?? '', { shouldValidate: ids.length > 0 });
  }

  return (
    <FormPage form={form} submitLabel="Save team" onSubmit={onSave}>
      <TextField control={control} name="name" label="Team name" autoCapitalize="words" />
      {league.phase === 'setup' && league.groupCount > 1 && (
        <ChoiceField
          control={control}
          name="group"
          label="Group"
          options={groupNumbers(league.groupCount).map((value) => ({
            value,
            label: groupName(value),
          }))}
        />
      )}
      <Field
        label="Players in team order"
        hint={`Strongest first: every line-up follows this order. A tie needs ${league.rubbersPerTie}.`}
        error={roster.fieldState.error?.message}
      >
        <RosterEditor players={players} onChange={changeRoster} />
      </Field>
      {players.length > 0 && (
        <ChoiceField
          control={control}
          name="captainId"
          label="Captain"
          options={players.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </FormPage>
  );
}
