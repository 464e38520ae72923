import {
  entrantOf,
  playOut,
  positionKey,
  seededLines,
  type Side,
} from '@squash/core/draws/bracket';
import { fireEvent, screen, within } from '@testing-library/react-native';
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

const match = (first: string, second: string) =>
  screen
    .getAllByRole('button', { name: /^v / })
    .find(
      (box) => within(box).queryByLabelText(first) && within(box).queryByLabelText(`v ${second}`),
    );

test('shows a round beside the next, and opens a match', async () => {
  const onOpen = jest.fn();
  await renderDraw(6, onOpen);
  expect(match('P1', 'bye')).toBeTruthy();
  fireEvent.press(match('undecided', 'P2'));
  expect(onOpen).toHaveBeenCalledWith('2.2');

  fireEvent.press(screen.getByRole('radio', { name: 'Final' }));
  expect(screen.getAllByRole('button', { name: /^v / })).toHaveLength(1);
});

test('draws only the top of a big sheet at first', async () => {
  await renderDraw(128);
  expect(match('P1', 'P128')).toBeTruthy();
  expect(match('P127', 'P2')).toBeUndefined();
});
