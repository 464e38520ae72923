import { matchSlot } from '@squash/core/draws/organiserApi';
import type { ReactNode } from 'react';
import { DateField } from '../../components/fields/DateField';
import { useZodForm } from '../../components/fields/form';
import { blankAsNull, TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { useAppNavigation } from '../../navigation/navigate';
import { useReschedule } from '../../services/drawsOrganiser';
import { MatchFact, matchForm } from './matchForm';

export default matchForm(function MatchSlotForm({ match }): ReactNode {
  const { id, day, time, court, timeZone } = match;
  const navigation = useAppNavigation();
  const reschedule = useReschedule();
  const form = useZodForm(matchSlot, { day, time, court });
  const { control } = form;
  return (
    <FormPage
      form={form}
      submitLabel="Save"
      onSubmit={async (body) => {
        await reschedule.mutateAsync({ params: { id }, body });
        navigation.popTo('DrawMatchPage', { id });
      }}
    >
      <MatchFact match={match} />
      <DateField control={control} name="day" label="Day" />
      <TextField
        control={control}
        name="time"
        label="Time"
        hint={`On the 24-hour clock at the venue (${timeZone}), such as 1430`}
        inputMode="numeric"
        parse={blankAsNull}
      />
      <TextField
        control={control}
        name="court"
        label="Court"
        hint="A number or a name"
        parse={blankAsNull}
      />
    </FormPage>
  );
});
