import { SIDES } from '@squash/core/leagues/tally';
import type { TieSummary } from '@squash/core/leagues/tie';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { Pill, type PillTone } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/navigate';
import { hasScore, whenAndWhere } from './leagueWording';

const STATUSES: Record<TieSummary['status'], [label: string, tone: PillTone]> = {
  scheduled: ['To be played', 'plain'],
  lineup_set: ['Line-ups set', 'plain'],
  in_play: ['In play', 'live'],
  complete: ['Finalised', 'good'],
};

/** The two teams with their rubbers, then the time, venue and status. */
export function TieLines({ tie }: { tie: TieSummary }): ReactNode {
  const [label, tone] = STATUSES[tie.status];
  const facts = whenAndWhere(tie);
  return (
    <>
      <Column gap="xs">
        {SIDES.map((side) => (
          <Row key={side}>
            <Column grow>
              <Text variant="heading">{tie[side].name}</Text>
            </Column>
            {hasScore(tie) && (
              <Text variant="mono" tone={tie.winner === side ? 'accent' : 'text'}>
                {tie.winner === side && 'Won '}
                {tie.tally.rubbers[side === 'home' ? 'a' : 'b']}
              </Text>
            )}
          </Row>
        ))}
      </Column>
      <Row wrap spread>
        <Text variant="small" tone="quiet">
          {facts}
        </Text>
        <Pill label={label} tone={tone} />
      </Row>
    </>
  );
}

export function TieCard({
  tie,
  highlighted,
}: {
  tie: TieSummary;
  highlighted?: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card highlighted={highlighted} onPress={() => navigation.navigate('TiePage', { id: tie.id })}>
      <Text variant="label" tone="accent">
        {tie.title}
      </Text>
      <TieLines tie={tie} />
    </Card>
  );
}
