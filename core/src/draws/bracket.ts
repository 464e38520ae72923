import type { PlayerKey } from '../scoring/format';

/** Rounds count from 1, the first. Slots count from 1, the top of the sheet. */
export interface Position {
  round: number;
  slot: number;
}

/** A place in a match. A bye is also what is left when nobody comes through. */
export type Side<Entrant> =
  { kind: 'entrant'; entrant: Entrant } | { kind: 'bye' } | { kind: 'undecided' };

export const BYE = { kind: 'bye' } as const;
export const UNDECIDED = { kind: 'undecided' } as const;

/** A result, with the two between whom it was played. Entrants are compared with `===`. */
export interface BracketResult<Entrant> extends Position {
  a: Entrant;
  b: Entrant;
  /** Null when both were absent. */
  winner: PlayerKey | null;
}

export interface BracketMatch<Entrant> extends Position {
  a: Side<Entrant>;
  b: Side<Entrant>;
  /** Who goes on, by a result or a bye. From the final, that is the champion. */
  through: Side<Entrant>;
}

export interface Bracket<Entrant, Result> {
  /** Round by round, from the top down. */
  matches: BracketMatch<Entrant>[];
  /** Results that no longer stand, because a correction changed who plays that match. */
  voided: Result[];
}

export const roundCount = (entrants: number): number =>
  Math.max(1, Math.ceil(Math.log2(Math.max(1, entrants))));

export const drawSize = (entrants: number): number => 2 ** roundCount(entrants);

export const matchesInRound = (round: number, rounds: number): number => 2 ** (rounds - round);

export const positionKey = ({ round, slot }: Position): string => `${round}.${slot}`;

export const entrantOf = <Entrant>(side: Side<Entrant>): Entrant | null =>
  side.kind === 'entrant' ? side.entrant : null;

export const sideFor = <Entrant>(entrant: Entrant): Side<Entrant> => ({ kind: 'entrant', entrant });

/** The seed on each line, from the top: 1 8 5 4 3 6 7 2 in a draw of 8. */
export function seedOrder(size: number): number[] {
  if (size <= 2) return [1, 2];
  return seedOrder(size / 2).flatMap((seed, line) =>
    line % 2 === 0 ? [seed, size + 1 - seed] : [size + 1 - seed, seed],
  );
}

/** The first round's lines for entrants given best first. The best get the byes. */
export const seededLines = <Entrant>(ranked: readonly Entrant[]): Side<Entrant>[] =>
  seedOrder(drawSize(ranked.length)).map((seed) => {
    const entrant = ranked[seed - 1];
    return entrant === undefined ? BYE : sideFor(entrant);
  });

const LAST_ROUNDS = ['Final', 'Semi-final', 'Quarter-final'];

export const roundName = (round: number, rounds: number): string =>
  LAST_ROUNDS[rounds - round] ?? `Round of ${2 * matchesInRound(round, rounds)}`;

/** Where the winner of a match plays next. */
export const nextPlace = ({ round, slot }: Position): Position & { side: PlayerKey } => ({
  round: round + 1,
  slot: Math.ceil(slot / 2),
  side: slot % 2 === 1 ? 'A' : 'B',
});

function whoGoesThrough<Entrant>(
  a: Side<Entrant>,
  b: Side<Entrant>,
  result: BracketResult<Entrant> | undefined,
): Side<Entrant> {
  if (a.kind === 'bye') return b;
  if (b.kind === 'bye') return a;
  if (!result) return UNDECIDED;
  if (result.winner === null) return BYE;
  return result.winner === 'A' ? a : b;
}

/**
 * Works out every match from the first round's lines (a power of two) and the results so far.
 * Nothing is carried from one call to the next, so a corrected result corrects all that follows.
 */
export function playOut<Entrant, Result extends BracketResult<Entrant>>(
  lines: readonly Side<Entrant>[],
  results: readonly Result[],
): Bracket<Entrant, Result> {
  const unclaimed = new Map(results.map((result) => [positionKey(result), result]));
  const matches: BracketMatch<Entrant>[] = [];
  let sides = lines;
  for (let round = 1; sides.length > 1; round += 1) {
    const played = Array.from({ length: sides.length / 2 }, (_, index) => {
      const [a = BYE, b = BYE] = sides.slice(2 * index, 2 * index + 2);
      const position = { round, slot: index + 1 };
      const result = unclaimed.get(positionKey(position));
      const stands = result && result.a === entrantOf(a) && result.b === entrantOf(b);
      if (stands) unclaimed.delete(positionKey(position));
      return { ...position, a, b, through: whoGoesThrough(a, b, stands ? result : undefined) };
    });
    matches.push(...played);
    sides = played.map((match) => match.through);
  }
  return { matches, voided: [...unclaimed.values()] };
}
