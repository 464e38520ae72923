import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { afterReversal, afterWin, challengeBar, type Rungs } from './rules';

const SEEDED = { seed: 11, numRuns: 200 };
const free = (position: number) => ({ position, engaged: false });
const position = fc.integer({ min: 1, max: 12 });

describe('challengeBar', () => {
  it('lets position 5 challenge position 2 but not position 1', () => {
    expect(challengeBar(free(5), free(2))).toBeNull();
    expect(challengeBar(free(5), free(1))).toBe('You can challenge up to 3 positions above you');
  });

  it('opens exactly the three positions above, or fewer near the top', () => {
    const ladder = Array.from({ length: 12 }, (_, index) => index + 1);
    fc.assert(
      fc.property(position, (own) => {
        const open = ladder.filter((other) => !challengeBar(free(own), free(other)));
        expect(open).toEqual(ladder.slice(0, own - 1).slice(-3));
      }),
      SEEDED,
    );
  });

  it('refuses an outsider, and anyone with an open challenge', () => {
    fc.assert(
      fc.property(position, position, (one, other) => {
        expect(challengeBar(null, free(other))).not.toBeNull();
        expect(challengeBar({ position: one, engaged: true }, free(other))).not.toBeNull();
        expect(challengeBar(free(one), { position: other, engaged: true })).not.toBeNull();
      }),
      SEEDED,
    );
  });
});

describe('moving', () => {
  const pair = fc
    .tuple(position, position)
    .filter(([one, other]) => one !== other)
    .map(([challenger, defender]): Rungs => ({ challenger, defender }));

  it('leaves a winner on the higher of the two rungs, and a repeat changes nothing', () => {
    fc.assert(
      fc.property(pair, (before) => {
        const after = afterWin(before) ?? before;
        const rungs = Object.values(before);
        expect(after).toEqual({ challenger: Math.min(...rungs), defender: Math.max(...rungs) });
        expect(afterWin(after)).toBeNull();
      }),
      SEEDED,
    );
  });

  it('takes a swap back exactly, or not at all once a player has moved on', () => {
    fc.assert(
      fc.property(pair, pair, (before, later) => {
        const awarded = afterWin(before);
        if (!awarded) return;
        expect(afterReversal(awarded, awarded)).toEqual(before);
        expect([null, before]).toContainEqual(afterReversal(later, awarded));
      }),
      SEEDED,
    );
  });

  it('keeps every player on a rung of their own through any wins and reversals', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(pair, fc.boolean()), { minLength: 20 }), (steps) => {
        const start = Array.from({ length: 13 }, (_, player) => player);
        const rungOf = [...start];
        const move = (players: Rungs, rule: (now: Rungs) => Rungs | null) => {
          const { challenger, defender } = players;
          const moved = rule({
            challenger: rungOf[challenger] ?? 0,
            defender: rungOf[defender] ?? 0,
          });
          if (moved) [rungOf[challenger], rungOf[defender]] = [moved.challenger, moved.defender];
          return moved;
        };
        const swaps: [Rungs, Rungs][] = [];
        for (const [players, dispute] of steps) {
          const awarded = move(players, afterWin);
          if (awarded) swaps.push([players, awarded]);
          const oldest = dispute ? swaps.shift() : undefined;
          if (oldest) move(oldest[0], (now) => afterReversal(now, oldest[1]));
        }
        expect(rungOf.toSorted((one, other) => one - other)).toEqual(start);
      }),
      SEEDED,
    );
  });
});
