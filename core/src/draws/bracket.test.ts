import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  drawSize,
  entrantOf,
  nextPlace,
  playOut,
  positionKey,
  roundName,
  seededLines,
  seedOrder,
  type BracketResult,
  type Side,
} from './bracket';

const RUNS = { seed: 4, numRuns: 60 };
const seeds = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

function playAll(lines: Side<number>[], aWins: (a: number, b: number) => boolean) {
  const results: BracketResult<number>[] = [];
  for (;;) {
    const ready = playOut(lines, results).matches.flatMap(({ round, slot, through, ...match }) => {
      const [a, b] = [entrantOf(match.a), entrantOf(match.b)];
      if (!a || !b || through.kind !== 'undecided') return [];
      return [{ round, slot, a, b, winner: aWins(a, b) ? ('A' as const) : ('B' as const) }];
    });
    if (ready.length === 0) return results;
    results.push(...ready);
  }
}

describe('seeding', () => {
  it('puts the top two at opposite ends', () => {
    expect(seedOrder(8)).toEqual([1, 8, 5, 4, 3, 6, 7, 2]);
  });

  it('takes both byes of six players to the semi-finals', () => {
    const semis = playOut(seededLines(seeds(6)), []).matches.filter(({ round }) => round === 2);
    expect(semis.map(({ a, b }) => [entrantOf(a), entrantOf(b)])).toEqual([
      [1, null],
      [null, 2],
    ]);
  });

  it('places everyone once, and gives the byes to the best', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 256 }), (count) => {
        const lines = seededLines(seeds(count));
        expect(new Set(lines.flatMap((line) => entrantOf(line) ?? [])).size).toBe(count);
        const free = playOut(lines, [])
          .matches.filter(({ round }) => round === 1)
          .flatMap(({ through }) => entrantOf(through) ?? []);
        expect(free.sort((a, b) => a - b)).toEqual(seeds(drawSize(count) - count));
      }),
      RUNS,
    );
  });

  it('keeps the best apart until the last rounds', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 128 }), (count) => {
        const lines = seededLines(seeds(count));
        const results = playAll(lines, (a, b) => a < b);
        for (const { round, a, b } of results) {
          expect(a + b).toBe(lines.length / 2 ** (round - 1) + 1);
        }
        expect(results).toHaveLength(count - 1);
      }),
      RUNS,
    );
  });
});

describe('advancing', () => {
  it('names the rounds', () => {
    const names = seeds(5).map((round) => roundName(round, 5));
    expect(names).toEqual(['Round of 32', 'Round of 16', 'Quarter-final', 'Semi-final', 'Final']);
  });

  it('advances neither of two absent players, and gives their next opponent a free passage', () => {
    const { matches } = playOut(seededLines(seeds(4)), [
      { round: 1, slot: 1, a: 1, b: 4, winner: null },
      { round: 1, slot: 2, a: 3, b: 2, winner: 'B' },
    ]);
    expect(matches[2]).toMatchObject({ a: { kind: 'bye' }, through: { entrant: 2 } });
  });

  it('voids only results on the path of a corrected match, starting with the next', () => {
    fc.assert(
      fc.property(fc.integer({ min: 3, max: 64 }), fc.nat(), fc.nat(), (count, luck, pick) => {
        const lines = seededLines(seeds(count));
        const results = playAll(lines, (a, b) => (a * 7 + b * 3 + luck) % 2 === 0);
        const wrong = results[pick % results.length]!;
        const corrected = results.map((result) =>
          result === wrong
            ? { ...wrong, winner: wrong.winner === 'A' ? ('B' as const) : ('A' as const) }
            : result,
        );
        const path: string[] = [];
        for (let at = nextPlace(wrong); 2 ** at.round <= lines.length; at = nextPlace(at)) {
          path.push(positionKey(at));
        }
        expect(playOut(lines, corrected).voided.map(positionKey).sort()).toEqual(path.sort());
      }),
      RUNS,
    );
  });
});
