import { objectionTo } from '@squash/core/leagues/permissions';
import type { RubberDetail, TieDetail } from '@squash/core/leagues/tie';
import { pairRubber } from '@squash/core/leagues/tieSheet';
import { finalResult } from '@squash/core/matches/result';
import { draftOf, resultDraft } from '@squash/core/matches/resultDraft';
import { gamesText } from '@squash/core/scoring/resultText';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { ReminderCard } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { useZodForm } from '../../components/fields/form';
import { ResultField } from '../../components/fields/ResultField';
import { FormPage } from '../../components/FormPage';
import { Page } from '../../components/Page';
import { EmptyState } from '../../components/states';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useTie, useTieChange, useViewer } from '../../services/leagues';
import { keepResult, useUnsentResults, type UnsentResult } from '../../services/leaguesOutbox';
import { ActionButton } from './ActionButton';
import { nameIn, opponentsText } from './leagueWording';
import { useTieTime } from './useTieTime';

const rubberForm = z.object({ result: resultDraft });

interface ScoresProps {
  tie: TieDetail;
  rubber: RubberDetail;
  players: UnsentResult['players'];
  unsent: UnsentResult | undefined;
  onDone: () => void;
}

function Scores({ tie, rubber, players, unsent, onDone }: ScoresProps): ReactNode {
  const viewer = useViewer();
  const clear = useTieChange('clearResult');
  const held = rubber.result;
  const form = useZodForm(rubberForm, {
    result: draftOf(tie.league.bestOf, unsent?.result ?? held),
  });
  const names = { A: nameIn(tie, players.A), B: nameIn(tie, players.B) };

  async function save({ result }: z.output<typeof rubberForm>): Promise<void> {
    await keepResult({
      ownerId: viewer.id,
      tieId: tie.id,
      rubberId: rubber.id,
      players,
      names,
      result: finalResult.parse(result),
      replaces: held ? [held] : [],
    });
    onDone();
  }

  return (
    <FormPage form={form} submitLabel={held ? 'Replace result' : 'Save rubber'} onSubmit={save}>
      <Fact label={`Rubber ${rubber.order} of ${tie.rubbers.length}`} value={opponentsText(tie)} />
      {held && (
        <ReminderCard
          title="This rubber has a result"
          message={`${names[held.winner]} won: ${gamesText(held, 'A')}`}
        />
      )}
      <ResultField control={form.control} name="result" names={names} />
      {rubber.matchId && (
        <ActionButton
          kind="danger"
          label="Clear this rubber"
          question="Clear this rubber?"
          consequence={
            tie.finalised
              ? 'The tie reopens, and stops counting until it is finalised again.'
              : 'It goes back to having no result.'
          }
          answer="Clear"
          act={() => clear.mutateAsync({ params: { id: rubber.id } }).then(onDone)}
        />
      )}
    </FormPage>
  );
}

function RubberEntry({ tie, rubberId }: { tie: TieDetail; rubberId: string }): ReactNode {
  const navigation = useAppNavigation();
  const now = useTieTime(tie);
  const unsent = useUnsentResults().find((entry) => entry.rubberId === rubberId);
  const objection = objectionTo.enterResults(tie, useViewer());
  // Only checked on opening, so that a tie finalised meanwhile does not take the typed scores away.
  const [barred] = useState(objection);
  const rubber = tie.rubbers.find(({ id }) => id === rubberId);
  const pairing = rubber && pairRubber(tie, rubber, now);
  const backToTie = (): void => navigation.popTo('TiePage', { id: tie.id });

  if (!(barred && objection) && rubber && pairing?.playerAId && pairing.playerBId) {
    const players = { A: pairing.playerAId, B: pairing.playerBId };
    return (
      <Scores tie={tie} rubber={rubber} players={players} unsent={unsent} onDone={backToTie} />
    );
  }
  return (
    <Page>
      <EmptyState
        icon="lock-closed-outline"
        title="You cannot enter this result"
        message={objection?.message ?? 'The line-ups do not name two players for this rubber.'}
        action={{ label: 'Open the tie', onPress: backToTie }}
      />
    </Page>
  );
}

export default function RubberForm({ route: { params } }: ScreenProps<'RubberForm'>): ReactNode {
  return (
    <WhenLoaded surface="light" query={useTie(params.id)}>
      {(tie) => <RubberEntry tie={tie} rubberId={params.rubberId} />}
    </WhenLoaded>
  );
}
