import type { LeagueOverview } from '@squash/core/leagues/api';
import { leagueSettings, type LeagueSettings } from '@squash/core/leagues/league';
import { useState, type ReactNode } from 'react';
import { Chooser, Field } from '../../components/fields/Field';
import { useZodForm } from '../../components/fields/form';
import { PlayerSheet } from '../../components/fields/PlayerField';
import { FormPage } from '../../components/FormPage';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useLeague, useLeagueChange } from '../../services/leagues';
import { ActionButton } from './ActionButton';
import { LeagueFields } from './LeagueFields';

function SettingsForm({ league }: { league: LeagueOverview }): ReactNode {
  const navigation = useAppNavigation();
  const edit = useLeagueChange('edit');
  const withdraw = useLeagueChange('withdrawFixtures');
  const remove = useLeagueChange('remove');
  const form = useZodForm(leagueSettings, leagueSettings.parse(league));
  const [organiser, setOrganiser] = useState(league.organiser);
  const [choosing, setChoosing] = useState(false);
  const params = { id: league.id };
  const hasFixtures = league.phase !== 'setup';

  async function save(settings: LeagueSettings): Promise<void> {
    await edit.mutateAsync({ params, body: { ...settings, organiserId: organiser.id } });
    navigation.popTo('LeaguePage', params, { merge: true });
  }

  return (
    <FormPage form={form} submitLabel="Save league" onSubmit={save}>
      <LeagueFields control={form.control} formatFixed={hasFixtures} />
      <Field label="Organiser" hint="If you hand the league over, only they can change it.">
        <Chooser
          label="Organiser"
          text={organiser.name}
          placeholder="Choose a player"
          onPress={() => setChoosing(true)}
        />
      </Field>
      {choosing && (
        <PlayerSheet
          title="Organiser"
          selected={[organiser.id]}
          onPick={setOrganiser}
          onClose={() => setChoosing(false)}
        />
      )}
      {hasFixtures && !league.playBegun && (
        <ActionButton
          kind="outline"
          label="Withdraw fixtures"
          question="Withdraw the fixtures?"
          consequence="You can then change teams, groups and format. Dates and line-ups are lost."
          answer="Withdraw"
          act={() => withdraw.mutateAsync({ params })}
        />
      )}
      {!league.playBegun && (
        <ActionButton
          kind="danger"
          label="Delete league"
          question={`Delete ${league.name}?`}
          consequence="Its teams and fixtures go with it, and its players are told."
          answer="Delete"
          act={() => remove.mutateAsync({ params }).then(() => navigation.popTo('MyLeagues'))}
        />
      )}
    </FormPage>
  );
}

export default function ReviseLeague({ route }: ScreenProps<'ReviseLeague'>): ReactNode {
  return (
    <WhenLoaded surface="light" query={useLeague(route.params.id)}>
      {(league) => <SettingsForm league={league} />}
    </WhenLoaded>
  );
}
