import { tieSchedule, type TieDetail, type TieSchedule } from '@squash/core/leagues/tie';
import type { ReactNode } from 'react';
import { Fact } from '../../components/Fact';
import { ClubField } from '../../components/fields/ClubField';
import { DateField } from '../../components/fields/DateField';
import { useZodForm } from '../../components/fields/form';
import { FormPage } from '../../components/FormPage';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useTie, useTieChange } from '../../services/leagues';
import { opponentsText } from './leagueWording';

function TimeAndVenue({ tie }: { tie: TieDetail }): ReactNode {
  const navigation = useAppNavigation();
  const schedule = useTieChange('schedule');
  const form = useZodForm(tieSchedule, {
    scheduledAt: tie.scheduledAt,
    venueId: tie.venue?.id ?? null,
  });
  async function save(body: TieSchedule): Promise<void> {
    const params = { id: tie.id };
    await schedule.mutateAsync({ params, body });
    navigation.popTo('TiePage', params);
  }
  return (
    <FormPage form={form} submitLabel="Save schedule" onSubmit={save}>
      <Fact label={tie.title} value={opponentsText(tie)} />
      <DateField
        control={form.control}
        name="scheduledAt"
        mode="datetime"
        label="Date and time"
        hint="Line-ups close at this time. Both teams are told."
      />
      <ClubField control={form.control} name="venueId" label="Venue" initial={tie.venue} optional />
    </FormPage>
  );
}

export default function ScheduleForm({ route }: ScreenProps<'ScheduleForm'>): ReactNode {
  return (
    <WhenLoaded surface="light" query={useTie(route.params.id)}>
      {(tie) => <TimeAndVenue tie={tie} />}
    </WhenLoaded>
  );
}
