import { matchEntry } from '@squash/core/matches/api';
import { ANSWER_DAYS } from '@squash/core/matches/match';
import { draftOf, resultDraft } from '@squash/core/matches/resultDraft';
import { DEFAULT_FORMAT } from '@squash/core/scoring/format';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { newId } from '../../api/newId';
import { Fact } from '../../components/Fact';
import { ClubField } from '../../components/fields/ClubField';
import { DateField } from '../../components/fields/DateField';
import { toDateValue } from '../../components/fields/dateValue';
import { useZodForm } from '../../components/fields/form';
import { PlayerField } from '../../components/fields/PlayerField';
import { ResultField } from '../../components/fields/ResultField';
import { FormPage } from '../../components/FormPage';
import { useUser } from '../../context/session';
import type { ScreenProps } from '../../navigation/params';
import { useHeadToHead, useRecordMatch } from '../../services/matches';

const entryForm = matchEntry
  .pick({ opponentId: true, date: true, venueId: true })
  .extend({ result: resultDraft });

export default function RecordMatch({ route, navigation }: ScreenProps<'RecordMatch'>): ReactNode {
  const { opponentId, challengeId } = route.params ?? {};
  const user = useUser();
  const record = useRecordMatch();
  const given = useHeadToHead(opponentId).data?.opponent;
  const [picked, setPicked] = useState<typeof given>();
  const opponentName = (picked ?? given)?.name ?? 'Opponent';
  const [id] = useState(newId);
  const form = useZodForm(entryForm, {
    opponentId: opponentId ?? '',
    date: toDateValue(new Date(), 'date'),
    venueId: null,
    result: draftOf(DEFAULT_FORMAT.bestOf),
  });
  const { control } = form;

  async function send({ result, ...facts }: z.output<typeof entryForm>): Promise<void> {
    const fixture = challengeId ? ({ kind: 'challenge', id: challengeId } as const) : null;
    const match = await record.mutateAsync({ body: { id, ...facts, ...result, fixture } });
    navigation.replace('MatchPage', { id: match.id });
  }

  return (
    <FormPage form={form} submitLabel="Send for confirmation" onSubmit={send}>
      {challengeId ? (
        <Fact label="Ladder challenge against" value={opponentName} />
      ) : (
        <PlayerField
          control={control}
          name="opponentId"
          label="Opponent"
          hint={`The match counts if they confirm it within ${ANSWER_DAYS} days.`}
          initial={given}
          exclude={[user.id]}
          onPick={setPicked}
        />
      )}
      <DateField control={control} name="date" label="Date" />
      <ClubField control={control} name="venueId" label="Venue (optional)" optional />
      <ResultField
        control={control}
        name="result"
        names={{ A: 'You', B: opponentName }}
        chooseLength={!challengeId}
      />
    </FormPage>
  );
}
