import { expect, it } from 'vitest';
import { checkDraft, draftOf, resultDraft } from './resultDraft';

const typed = (...rows: [string, string][]) => ({
  ...draftOf(3),
  games: rows.map(([a, b]) => ({ a, b })),
});

it('reads padded numbers and passes over blank rows at the end', () => {
  expect(resultDraft.parse(typed([' 11', '05'], ['12', '10 '], ['', '']))).toMatchObject({
    games: [
      { a: 11, b: 5 },
      { a: 12, b: 10 },
    ],
    winner: 'A',
  });
});

it.each([
  ['', ''],
  ['11', ''],
  ['11', '-1'],
  ['1e1', '3'],
])('names a game typed as "%s" and "%s"', (a, b) => {
  expect(checkDraft(typed(['11', '5'], [a, b], ['11', '5'])).problem?.game).toBe(2);
});

it('ignores what the form no longer shows', () => {
  const draft = { ...typed(['11', '5'], ['11', '5'], ['', ''], ['3', '3']), winner: 'B' as const };
  expect(checkDraft(draft).result?.winner).toBe('A');
  expect(checkDraft({ ...draft, ending: 'walkover' }).result).toEqual({
    games: [],
    winner: 'B',
    ending: 'walkover',
  });
});
