import { matchesApi } from '@squash/core/matches/api';
import type { ReactNode } from 'react';
import { useZodForm } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import type { ScreenProps } from '../../navigation/params';
import { useDisputeMatch, useMatch } from '../../services/matches';
import { ResultFact } from './DisputeCards';

export default function DisputeForm({ route, navigation }: ScreenProps<'DisputeForm'>): ReactNode {
  const { id } = route.params;
  const match = useMatch(id).data;
  const dispute = useDisputeMatch();
  const form = useZodForm(matchesApi.dispute.body, { reason: '' });
  return (
    <FormPage
      form={form}
      submitLabel="Send dispute"
      onSubmit={async (body) => {
        await dispute.mutateAsync({ params: { id }, body });
        navigation.popTo('MatchPage', { id });
      }}
    >
      {match && <ResultFact label="On record" match={match} />}
      <TextField
        control={form.control}
        name="reason"
        label="What is wrong?"
        hint="Give the right score if you know it. The match stops counting until staff or the organiser decide."
        multiline
      />
    </FormPage>
  );
}
