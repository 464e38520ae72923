import {
  entrantOf,
  playOut,
  positionKey,
  seededLines,
  type Side,
} from '@squash/core/draws/bracket';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderPart } from '../testing/render';
import { Bracket } from './Bracket';
import type { BracketCell } from './BracketBox';

const line = (side: Side<string>) => ({ name: entrantOf(side) ?? side.kind });

function renderDraw(players: number, onOpen = jest.fn()) {
  const names = Array.from({ length: players }, (_, rank) => `P${rank + 1}`);
  const cells = playOut(seededLines(names), []).matches.map((match): BracketCell => ({
    ...match,
    id: positionKey(match),
    lines: [line(match.a), line(match.b)],
  }));
  const query = { data: cells, error: null, refetch: jest.fn() };
  return renderPart(
    <Bracket
      query={query}
      cells={cells}
      onOpen={onOpen}
      empty={{ icon: 'add', title: 'No draw' }}
    />,
  );
}

test('shows a round beside the next, and opens a match', async () => {
  const onOpen = jest.fn();
  await renderDraw(6, onOpen);
  expect(screen.getByRole('button', { name: 'P1 v bye' })).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'undecided v P2' }));
  expect(onOpen).toHaveBeenCalledWith('2.2');

  fireEvent.press(screen.getByRole('radio', { name: 'Final' }));
  expect(screen.getAllByRole('button', { name: / v / })).toHaveLength(1);
});

test('draws only the top of a big sheet at first', async () => {
  await renderDraw(128);
  expect(screen.getByRole('button', { name: 'P1 v P128' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'P127 v P2' })).toBeNull();
});
