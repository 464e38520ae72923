import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Position } from '@squash/core/draws/bracket';
import { space } from '../theme/theme';
import { Card } from './Card';
import { keepScoresWhole } from './keepScoresWhole';
import { Row } from './layout';
import { Pill } from './Pill';
import { Spoken } from './Spoken';
import { Text } from './Text';

export interface BracketLine {
  /** An entrant's name, or words such as "Bye" with `vacant` set. */
  name: string;
  vacant?: boolean;
  seed?: number | null;
  /** Games or rubbers won. */
  score?: number | null;
  won?: boolean;
}

export interface BracketCell extends Position {
  id: string;
  lines: [BracketLine, BracketLine];
  /** When it is played, or how it ended. */
  note?: string | null;
  live?: boolean;
  /** A pill of the caller's own, in place of `live`. */
  badge?: ReactNode;
  /** Draws the eye to the viewer's own match. */
  highlighted?: boolean;
}

const spoken = ({ name, seed, score, won }: BracketLine): string =>
  [name, seed && `seed ${seed}`, score, won && 'winner']
    .filter((part) => part || part === 0)
    .join(', ');

/** A name with its seed and score. `large` is for a card that has the screen's width. */
export function EntrantLine({
  name,
  vacant,
  seed,
  score,
  won,
  large,
}: BracketLine & { large?: boolean }): ReactNode {
  const [bold, plain] = large ? (['strong', 'body'] as const) : (['label', 'small'] as const);
  return (
    <Row gap="xs" spread>
      <Text variant={won ? bold : plain} tone={vacant ? 'quiet' : 'text'} style={styles.name}>
        {name}
        {seed ? <Text variant="small" tone="quiet">{` [${seed}]`}</Text> : null}
      </Text>
      <Text variant="mono" tone={won ? 'accent' : 'quiet'}>
        {score ?? (won ? '✓' : '')}
      </Text>
    </Row>
  );
}

interface BracketBoxProps {
  cell: BracketCell;
  onOpen?: (id: string) => void;
}

/** One match on a draw sheet. */
export const BracketBox = memo(function BracketBox({ cell, onOpen }: BracketBoxProps): ReactNode {
  const { id, lines, note, live, badge, highlighted } = cell;
  return (
    <Card highlighted={highlighted} onPress={onOpen && (() => onOpen(id))} style={styles.box}>
      <Spoken as={spoken(lines[0])}>
        <EntrantLine {...lines[0]} />
      </Spoken>
      <Spoken as={`v ${spoken(lines[1])}`}>
        <EntrantLine {...lines[1]} />
      </Spoken>
      {live ? <Pill label="Live" tone="live" /> : badge}
      {note ? (
        <Text variant="small" tone="accent">
          {keepScoresWhole(note)}
        </Text>
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  box: { gap: space.xs, padding: 10, borderRadius: space.md },
  name: { flexShrink: 1 },
});
