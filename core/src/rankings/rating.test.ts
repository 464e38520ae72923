import { describe, expect, it } from 'vitest';
import { ratingChanges, ratingChangeText, ratingText } from './rating';

const newcomer = { rating: 1500, ratedMatches: 0 };
const aWins = (gamesLost: number) => ({
  games: [...Array(gamesLost).fill({ a: 5, b: 11 }), ...Array(3).fill({ a: 11, b: 5 })],
  winner: 'A' as const,
  ending: 'played' as const,
});

describe('ratingChanges', () => {
  it.each([
    [0, 19.2],
    [1, 17.6],
    [2, 16],
  ])('moves two newcomers after 3–%i by %f', (gamesLost, expected) => {
    const changes = ratingChanges({ A: newcomer, B: newcomer }, aWins(gamesLost));
    expect(changes.A).toBeCloseTo(expected);
    expect(changes.B).toBeCloseTo(-expected);
  });

  it('halves K for the player who has 20 matches, not the one with 19', () => {
    const players = {
      A: { rating: 1500, ratedMatches: 20 },
      B: { rating: 1500, ratedMatches: 19 },
    };
    expect(ratingChanges(players, aWins(2))).toEqual({ A: 8, B: -16 });
  });

  it('pays ten times more for an upset across 400 points than for the expected win', () => {
    const favourite = { rating: 1900, ratedMatches: 0 };
    expect(ratingChanges({ A: newcomer, B: favourite }, aWins(2)).A).toBeCloseTo(320 / 11);
    expect(ratingChanges({ A: favourite, B: newcomer }, aWins(2)).A).toBeCloseTo(32 / 11);
  });
});

it('rounds only for the screen', () => {
  expect(ratingText(1519.6)).toBe('1,520');
  expect([19.24, -16].map(ratingChangeText)).toEqual(['+19.2', '−16.0']);
});
