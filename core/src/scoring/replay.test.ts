import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { OUTCOMES, rallyEvent, type Outcome } from './events';
import { gamesToWin, type MatchFormat } from './format';
import { countGamesWon, isFinalScore, scoreOf } from './game';
import { whyNotAllowed } from './replay';
import { gamesText } from './resultText';
import { pointsTo, stateAfter, type Tap } from './sampleLogs';
import { scoreSheet } from './scoreSheet';
import { matchFigures } from './statistics';

const straightGames = [...pointsTo(11, 0), ...pointsTo(11, 0), ...pointsTo(11, 0)];

describe('serving', () => {
  it('alternates the box while the server wins, and hands out to the right box', () => {
    expect(stateAfter(['pointA'])).toMatchObject({ server: 'A', side: 'L' });
    expect(stateAfter(['pointA', 'pointA'])).toMatchObject({ server: 'A', side: 'R' });
    expect(stateAfter(['pointA', 'pointB'])).toMatchObject({ server: 'B', side: 'R' });
    expect(stateAfter(['pointB', { side: 'L' }, 'pointB'])).toMatchObject({ side: 'R' });
  });

  it('gives the next game to the loser, or to the winner under the World Squash rule', () => {
    expect(stateAfter(pointsTo(10, 9))).toMatchObject({ server: 'A', side: 'R' });
    expect(stateAfter(pointsTo(11, 9))).toMatchObject({ games: [{ a: 11, b: 9 }], server: 'B' });
    expect(stateAfter(pointsTo(11, 9), { nextGameServer: 'winner' }).server).toBe('A');
  });

  it('replays a let from the same box', () => {
    const state = stateAfter([...pointsTo(3, 3), { side: 'L' }, 'let']);
    expect(state).toMatchObject({ score: { a: 3, b: 3 }, server: 'B', side: 'L' });
  });

  it('needs a server or a side on a serve event', () => {
    const event = { seq: 1, outcome: 'serve', at: '2027-01-09T10:00:00Z' };
    expect(rallyEvent.safeParse(event).success).toBe(false);
    expect(rallyEvent.safeParse({ ...event, side: 'L' }).success).toBe(true);
  });
});

describe('decisions', () => {
  it('gives a stroke to the named player and a refused appeal to the opponent', () => {
    expect(stateAfter(['strokeB'])).toMatchObject({ score: { a: 0, b: 1 }, server: 'B' });
    expect(stateAfter(['noLetB'])).toMatchObject({ score: { a: 1, b: 0 }, side: 'L' });
  });

  it('leaves server and box alone on a conduct stroke', () => {
    const state = stateAfter(['pointA', 'conductStrokeA']);
    expect(state).toMatchObject({ score: { a: 1, b: 1 }, server: 'A', side: 'L' });
  });

  it('lets the offender keep the points of a conduct game', () => {
    expect(stateAfter([...pointsTo(7, 2), 'conductGameA']).games).toEqual([{ a: 7, b: 11 }]);
    expect(stateAfter([...pointsTo(10, 2), 'conductGameA']).games).toEqual([{ a: 10, b: 12 }]);
  });

  it('makes a leader who retires the loser, points kept', () => {
    const state = stateAfter([...pointsTo(11, 7), ...pointsTo(5, 3), 'retireA']);
    expect(state.winner).toBe('B');
    expect(gamesText(state)).toBe('11–7, 5–3 retired');
  });

  it('allows a walkover only before the first point', () => {
    expect(stateAfter(['walkoverB'])).toMatchObject({ winner: 'A', games: [] });
    expect(stateAfter(['pointA', 'walkoverB']).refused?.message).toMatch(/retirement/);
  });
});

describe('the end of a game and of the match', () => {
  it.each([
    [11, 0, true],
    [17, 15, true],
    [11, 10, false],
    [12, 5, false],
  ])('%i–%i as a final score: %s', (a, b, accepted) => {
    expect(isFinalScore({ a, b })).toBe(accepted);
  });

  it('refuses a point after match point', () => {
    const state = stateAfter([...straightGames, 'pointB']);
    expect(state).toMatchObject({ winner: 'A', refused: { seq: 34 } });
    expect(state.games).toHaveLength(3);
  });

  it('gives one result after undoing and winning again', () => {
    const again = stateAfter([...straightGames, 'undo', 'pointA']);
    expect(again).toMatchObject({ winner: 'A', games: stateAfter(straightGames).games });
  });

  it('restores score, server and box together on an undo at 11–10', () => {
    const state = stateAfter([...pointsTo(10, 10), { side: 'L' }, 'pointA', 'undo']);
    expect(state).toMatchObject({ score: { a: 10, b: 10 }, server: 'B', side: 'L' });
  });

  it('has nothing to undo at the start', () => {
    expect(whyNotAllowed(stateAfter(['let', 'undo']), 'undo')).toBe('There is nothing to undo');
  });
});

describe('any log', () => {
  const endsMatch = /^(retire|walkover|conductMatch)/;
  const anyTap = fc.oneof(
    { weight: 60, arbitrary: fc.constantFrom<Outcome>('pointA', 'pointB') },
    { weight: 20, arbitrary: fc.constantFrom(...OUTCOMES.filter((o) => !endsMatch.test(o))) },
    { weight: 4, arbitrary: fc.constantFrom<Tap>({ side: 'L' }, { server: 'B' }, 'undo') },
  );
  const anyFormat: fc.Arbitrary<MatchFormat> = fc.record({
    bestOf: fc.constantFrom(3, 5),
    nextGameServer: fc.constantFrom('loser', 'winner'),
  });
  const forAnyLog = (check: (taps: Tap[], format: MatchFormat) => void) =>
    fc.assert(
      fc.property(fc.array(anyTap, { maxLength: 160, size: 'max' }), anyFormat, (taps, format) => {
        const refused = stateAfter(['let', ...taps], format).refused;
        check(['let' as const, ...taps].slice(0, refused ? refused.seq - 1 : undefined), format);
      }),
      { seed: 11, numRuns: 300 },
    );

  it('ends games on possible scores, and the match exactly when enough are won', () => {
    forAnyLog((taps, format) => {
      const { finishedGames, games, gamesWon, winner, refused } = stateAfter(taps, format);
      expect(refused).toBeNull();
      expect(finishedGames.every(isFinalScore)).toBe(true);
      expect(countGamesWon(games)).toEqual(gamesWon);
      const most = Math.max(gamesWon.a, gamesWon.b);
      if (winner) expect(scoreOf(gamesWon, winner)).toBe(gamesToWin(format));
      else expect(most).toBeLessThan(gamesToWin(format));
    });
  });

  it('is unchanged by any event followed by an undo', () => {
    forAnyLog((taps, format) => {
      const state = stateAfter(taps, format);
      const allowed = OUTCOMES.filter((o) => o !== 'undo' && !whyNotAllowed(state, o));
      const outcome = allowed[taps.length % allowed.length];
      expect(stateAfter(outcome ? [...taps, outcome, 'undo'] : taps, format)).toEqual(state);
    });
  });

  it('has a sheet and figures that add up to its score', () => {
    forAnyLog((taps, format) => {
      const state = stateAfter(taps, format);
      const sheet = scoreSheet(state);
      expect(sheet.map(({ score }) => score).filter(({ a, b }) => a + b > 0)).toEqual(state.games);
      const { rallies, lets, players } = matchFigures(state);
      expect(players.A.ralliesWon + players.B.ralliesWon + lets).toBe(rallies);
      expect(sheet.flatMap(({ marks }) => marks).filter((m) => !m.player)).toHaveLength(lets);
    });
  });
});
