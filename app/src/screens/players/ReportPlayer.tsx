import { REPORT_REASONS, reportDraft } from '@squash/core/players/safety';
import type { ReactNode } from 'react';
import { Fact } from '../../components/Fact';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { useZodForm } from '../../components/fields/form';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { optionsFrom } from '../../components/option';
import { showToast } from '../../components/toast';
import type { ScreenProps } from '../../navigation/params';
import { usePlayerProfile, useReport } from '../../services/players';

const REASON_OPTIONS = optionsFrom(REPORT_REASONS);

export default function ReportPlayer({
  route,
  navigation,
}: ScreenProps<'ReportPlayer'>): ReactNode {
  const { id } = route.params;
  const player = usePlayerProfile(id).data;
  const report = useReport();
  const form = useZodForm(reportDraft, { details: '', block: false });
  const { control } = form;
  return (
    <FormPage
      form={form}
      submitLabel="Send report"
      onSubmit={async (body) => {
        await report.mutateAsync({ params: { id }, body });
        showToast('Report sent to staff');
        navigation.goBack();
      }}
    >
      {player && <Fact label="Player" value={player.name} />}
      <ChoiceField control={control} name="reason" label="Reason" options={REASON_OPTIONS} />
      <TextField
        control={control}
        name="details"
        label="What happened?"
        hint="Only staff read this. They cannot open your chats, so quote what matters."
        multiline
      />
      <SwitchField control={control} name="block" label="Block this player too" />
    </FormPage>
  );
}
