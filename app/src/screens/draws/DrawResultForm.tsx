import { namesOf, playedResult } from '@squash/core/draws/wording';
import { draftOf, resultDraft } from '@squash/core/matches/resultDraft';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { confirm } from '../../components/confirm';
import { useZodForm } from '../../components/fields/form';
import { ResultField } from '../../components/fields/ResultField';
import { FormPage } from '../../components/FormPage';
import { useAppNavigation } from '../../navigation/navigate';
import { useEnterResult } from '../../services/drawsOrganiser';
import { laterMatchesText } from './MatchCorrections';
import { MatchFact, matchForm } from './matchForm';

const resultForm = z.object({ result: resultDraft });

export default matchForm(function DrawResultForm({ match }): ReactNode {
  const params = { id: match.id };
  const navigation = useAppNavigation();
  const enter = useEnterResult();
  const form = useZodForm(resultForm, { result: draftOf(match.bestOf, playedResult(match)) });

  async function save({ result }: z.output<typeof resultForm>): Promise<void> {
    const question = {
      title: 'Change the winner?',
      message: laterMatchesText(match),
      confirmLabel: 'Change the winner',
      destructive: true,
    };
    if (match.laterMatches > 0 && result.winner !== match.winner && !(await confirm(question))) {
      throw new Error('Nothing was saved.');
    }
    await enter.mutateAsync({ params, body: result });
    navigation.popTo('DrawMatchPage', params);
  }

  return (
    <FormPage form={form} submitLabel="Save result" onSubmit={save}>
      <MatchFact match={match} />
      <ResultField control={form.control} name="result" names={namesOf(match)} />
    </FormPage>
  );
});
