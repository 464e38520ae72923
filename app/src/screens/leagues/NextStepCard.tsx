import type { NextStep } from '@squash/core/leagues/api';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout';
import { SampleTag } from '../../components/Pill';
import { Text } from '../../components/Text';
import { openPath } from '../../navigation/navigate';
import { useTie } from '../../services/leagues';
import { opponentsText, whenAndWhere } from './leagueWording';

/** Fetched now, to be on the phone when the signal is gone. */
function KeptTie({ id }: { id: string }): null {
  useTie(id);
  return null;
}

/** On Home it names its league. On the league's own page it does not need to. */
export function NextStepCard({ step, onHome }: { step: NextStep; onHome?: boolean }): ReactNode {
  const { league, tie, advice } = step;
  const path = tie ? `/ties/${tie.id}` : `/leagues/${league.id}`;
  return (
    <Card
      highlighted={tie !== null && !onHome}
      onPress={tie || onHome ? () => openPath(path) : undefined}
    >
      <Row wrap spread>
        <Text variant="label" tone="accent">
          {[onHome ? league.name : 'Next for you', tie?.title].filter(Boolean).join(' · ')}
        </Text>
        {onHome && league.sample && <SampleTag />}
      </Row>
      {tie && (
        <>
          <KeptTie id={tie.id} />
          <Text variant="strong">{opponentsText(tie)}</Text>
          <Text variant="small" tone="quiet">
            {whenAndWhere(tie)}
          </Text>
        </>
      )}
      <Text>{advice}</Text>
    </Card>
  );
}
