import type { PlayerNames } from '@squash/core/scoring/format';
import { scoreText } from '@squash/core/scoring/game';
import type { MatchState } from '@squash/core/scoring/replay';
import { scoreSheet, type SheetMark } from '@squash/core/scoring/scoreSheet';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { SheetLine, useMarksAcross } from './SheetLine';

const LEGEND =
  'Each mark is the new server’s score and box. S stroke, NL no let; CW, CS, CG and CM conduct warning, stroke, game and match.';

const inLines = (marks: SheetMark[], across: number): SheetMark[][] =>
  Array.from({ length: Math.ceil(marks.length / across) }, (_, line) =>
    marks.slice(line * across, (line + 1) * across),
  );

/** The whole sheet of a match, a card to a game. */
export function ScoreSheet({ state, names }: { state: MatchState; names: PlayerNames }): ReactNode {
  const [across, onLayout] = useMarksAcross();
  return (
    <Column>
      {scoreSheet(state).map(({ score, marks }, index) => (
        <Card key={index}>
          <Row spread>
            <Text variant="strong">Game {index + 1}</Text>
            <Text variant="mono">{scoreText(score)}</Text>
          </Row>
          <Column gap="md" onLayout={onLayout}>
            {inLines(marks, across).map((line, number) => (
              <SheetLine key={number} marks={line} names={names} />
            ))}
          </Column>
        </Card>
      ))}
      <Text variant="small" tone="quiet">
        {LEGEND}
      </Text>
    </Column>
  );
}
