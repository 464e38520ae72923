import { MAX_GROUPS, MAX_RUBBERS, type LeagueSettings } from '@squash/core/leagues/league';
import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { NumberField, TextField } from '../../components/fields/TextField';
import { MATCH_LENGTHS } from '../../components/matchLengths';

interface LeagueFieldsProps {
  control: Control<LeagueSettings, unknown, FieldValues>;
  formatFixed?: boolean;
}

export function LeagueFields({ control, formatFixed }: LeagueFieldsProps): ReactNode {
  return (
    <>
      <TextField control={control} name="name" label="League name" autoCapitalize="words" />
      <TextField control={control} name="season" label="Season" hint="Such as Monsoon 2027." />
      {!formatFixed && (
        <>
          <NumberField
            control={control}
            name="groupCount"
            label="Groups"
            hint={`Up to ${MAX_GROUPS}. The top 2 of each go to the Cup, the 3rd and 4th to the Plate.`}
          />
          <NumberField
            control={control}
            name="rubbersPerTie"
            label="Rubbers per tie"
            hint={`Up to ${MAX_RUBBERS}. For a club’s singles league, choose 1 and make each player a team.`}
          />
          <ChoiceField
            control={control}
            name="bestOf"
            label="Length of a rubber"
            options={MATCH_LENGTHS}
          />
        </>
      )}
    </>
  );
}
