import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { replayMatch } from '../scoring/replay';
import { checkResult, isSameResult, swapPlayers } from './result';

const games = (text: string) =>
  [...text.matchAll(/(\d+)-(\d+)/g)].map(([, a, b]) => ({ a: Number(a), b: Number(b) }));

describe('checkResult', () => {
  it('accepts 11–0 and 17–15, and finds the winner', () => {
    expect(checkResult({ games: games('11-0 15-17 9-11 10-12') }, 5).result?.winner).toBe('B');
  });

  it.each([
    ['11-5 11-10 11-3', 2, /Game 2: 11–10 .* two clear points/],
    ['12-5 11-1 11-3', 1, /Game 1: 12–5 .* ended at 11–5/],
    ['11-5 11-1 15-11', 3, /ended at 13–11/],
    ['11-5 11-1 9-7', 3, /played to 11/],
    ['11-5 11-1 11-7 3-11', 4, /already over after game 3/],
    ['11-5 11-1', null, /Nobody has won 3 games/],
    ['', null, /Nobody has won/],
  ])('refuses "%s"', (text, game, reason) => {
    const { problem } = checkResult({ games: games(text) }, 5);
    expect(problem).toEqual({ game, message: expect.stringMatching(reason) });
  });

  it('lets the leader retire in the middle of a game', () => {
    const typed = { games: games('11-7 5-3'), ending: 'retired', winner: 'B' } as const;
    expect(checkResult(typed, 5).result).toEqual(typed);
    const betweenGames = checkResult({ ...typed, games: games('11-7 0-0') }, 5);
    expect(betweenGames.result?.games).toEqual(games('11-7'));
  });

  it.each([
    ['5-3 11-7', 'retired', 'B', /Game 1/],
    ['11-7 13-3', 'retired', 'B', /Game 2/],
    ['11-7', 'retired', null, /who won/],
    ['11-7 11-7', 'retired', 'B', /played out/],
    ['11-0', 'walkover', 'A', /no game scores/],
    ['11-7 11-7', 'played', 'B', /other player/],
  ] as const)('refuses "%s" %s for %s in a best of 3', (text, ending, winner, reason) => {
    expect(checkResult({ games: games(text), ending, winner }, 3).problem?.message).toMatch(reason);
  });

  it('accepts every result that the console can reach, from either side', () => {
    const rallies = fc.array(fc.constantFrom('pointA', 'pointB'), { maxLength: 130, size: 'max' });
    const property = fc.property(rallies, fc.constantFrom(3, 5), (outcomes, bestOf) => {
      const log = [...outcomes, 'retireA' as const].map((outcome, seq) => ({
        seq,
        outcome,
        at: '',
      }));
      const state = replayMatch(
        { format: { bestOf, nextGameServer: 'loser' }, firstServer: 'A' },
        log,
      );
      const result = { games: state.games, winner: state.winner!, ending: state.ending! };
      expect(checkResult(result, bestOf).result).toEqual(result);
      expect(checkResult(swapPlayers(result), bestOf).result).toEqual(swapPlayers(result));
      expect(isSameResult(result, swapPlayers(swapPlayers(result)))).toBe(true);
      expect(isSameResult(result, swapPlayers(result))).toBe(false);
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});
