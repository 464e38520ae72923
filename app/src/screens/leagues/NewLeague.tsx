import { leagueSettings, type LeagueSettings } from '@squash/core/leagues/league';
import type { ReactNode } from 'react';
import { useZodForm } from '../../components/fields/form';
import { FormPage } from '../../components/FormPage';
import type { ScreenProps } from '../../navigation/params';
import { useLeagueChange } from '../../services/leagues';
import { LeagueFields } from './LeagueFields';

export default function NewLeague({ navigation }: ScreenProps<'NewLeague'>): ReactNode {
  const create = useLeagueChange('create');
  const form = useZodForm(leagueSettings, {
    name: '',
    season: '',
    groupCount: 1,
    rubbersPerTie: 3,
    bestOf: 5,
  });
  async function save(body: LeagueSettings): Promise<void> {
    const { id } = await create.mutateAsync({ body });
    navigation.replace('LeaguePage', { id });
  }
  return (
    <FormPage form={form} submitLabel="Create league" onSubmit={save}>
      <LeagueFields control={form.control} />
    </FormPage>
  );
}
