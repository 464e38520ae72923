import { z } from 'zod';
import { matchFormat, playerKey, type MatchFormat } from '../scoring/format';
import { matchEnding } from '../scoring/position';
import { checkResult, type FinalResult, type ResultCheck } from './result';

const MOST_GAMES = 5;
const POINTS = /^\d{1,2}$/;

const draftFields = z.object({
  bestOf: matchFormat.shape.bestOf.unwrap(),
  games: z.array(z.object({ a: z.string(), b: z.string() })),
  ending: matchEnding,
  winner: playerKey.nullable(),
});

/** A result while it is being typed: a row of text for each game, blank where none was played. */
export type ResultDraft = z.output<typeof draftFields>;

export function draftOf(bestOf: MatchFormat['bestOf'], result?: FinalResult | null): ResultDraft {
  const games = Array.from({ length: MOST_GAMES }, (_, index) => {
    const game = result?.games[index];
    return { a: `${game?.a ?? ''}`, b: `${game?.b ?? ''}` };
  });
  return { bestOf, games, ending: result?.ending ?? 'played', winner: result?.winner ?? null };
}

/** The rows that the form shows. Others keep their text, in case the choice is changed back. */
export const rowsInPlay = ({ games, bestOf, ending }: ResultDraft): ResultDraft['games'] =>
  games.slice(0, ending === 'walkover' ? 0 : bestOf);

export function checkDraft(draft: ResultDraft): ResultCheck {
  const { bestOf, ending, winner } = draft;
  const rows = rowsInPlay(draft).map(({ a, b }) => ({ a: a.trim(), b: b.trim() }));
  const filled = rows.slice(0, rows.findLastIndex(({ a, b }) => a !== '' || b !== '') + 1);
  const game = filled.findIndex(({ a, b }) => !POINTS.test(a) || !POINTS.test(b)) + 1;
  if (game > 0)
    return { problem: { game, message: `Game ${game}: give both players’ points as numbers` } };
  const games = filled.map(({ a, b }) => ({ a: Number(a), b: Number(b) }));
  return checkResult({ games, ending, winner: ending === 'played' ? null : winner }, bestOf);
}

/** For a form's schema: it turns a draft into a result that the routes accept. */
export const resultDraft = draftFields.transform((draft, context) => {
  const { result, problem } = checkDraft(draft);
  if (result) return { ...result, bestOf: draft.bestOf };
  context.addIssue(problem.message);
  return z.NEVER;
});
