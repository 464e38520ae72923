import { playerNamesOf, type Match } from '@squash/core/matches/match';
import type { Settlement } from '@squash/core/matches/api';
import { draftOf, resultDraft } from '@squash/core/matches/resultDraft';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { useZodForm } from '../../components/fields/form';
import { ResultField } from '../../components/fields/ResultField';
import { FormPage } from '../../components/FormPage';
import { optionsFrom } from '../../components/option';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useMatch, useSettleDispute } from '../../services/matches';
import { DisputeCards, ResultFact } from './DisputeCards';

const DECISIONS = optionsFrom<Settlement['decision']>({
  uphold: 'It stands',
  correct: 'Correct it',
  void: 'Strike it out',
});

const decisionForm = z.discriminatedUnion(
  'decision',
  [
    z.object({ decision: z.enum(['uphold', 'void']) }),
    z.object({ decision: z.literal('correct'), result: resultDraft }),
  ],
  'Choose a decision',
);

function Decision({ match }: { match: Match }): ReactNode {
  const { id, games, winner, ending } = match;
  const navigation = useAppNavigation();
  const settle = useSettleDispute();
  const otherVersion = match.disputes.findLast(({ otherResult }) => otherResult)?.otherResult;
  const form = useZodForm(decisionForm, {
    result: draftOf(
      match.format.bestOf,
      otherVersion ?? (winner && ending && { games, winner, ending }),
    ),
  });
  const { control } = form;
  const correcting = useWatch({ control, name: 'decision' }) === 'correct';
  return (
    <FormPage
      form={form}
      submitLabel="Save decision"
      onSubmit={async (body) => {
        await settle.mutateAsync({ params: { id }, body });
        navigation.popTo('MatchPage', { id });
      }}
    >
      <ResultFact label="On record" match={match} />
      <DisputeCards match={match} />
      <ChoiceField
        control={control}
        name="decision"
        label="Decision"
        hint="Both players are told, and cannot dispute it again."
        options={DECISIONS}
      />
      {correcting && <ResultField control={control} name="result" names={playerNamesOf(match)} />}
    </FormPage>
  );
}

export default function SettlementForm({ route }: ScreenProps<'SettlementForm'>): ReactNode {
  const query = useMatch(route.params.id);
  return (
    <WhenLoaded surface="light" query={query}>
      {(match) => <Decision match={match} />}
    </WhenLoaded>
  );
}
