import { describe, expect, it } from 'vitest';
import { markerCall } from './calls';
import { DEFAULT_FORMAT } from './format';
import { replayMatch } from './replay';
import { logOf, pointsTo, stateAfter, type Tap } from './sampleLogs';
import { scoreSheet } from './scoreSheet';
import { shareText } from './shareText';
import { shortNames } from './shortNames';
import { matchFigures, playDuration } from './statistics';
import { clockText, readTimer } from './timers';

const names = { A: 'Rao', B: 'Nair' };
const twoGamesUp = [...pointsTo(11, 7), ...pointsTo(11, 3)];

describe("the marker's call", () => {
  it.each<[Tap[], string]>([
    [[], 'Rao to serve, love-all'],
    [[{ server: 'B' }], 'Nair to serve, love-all'],
    [['pointA'], '1–love'],
    [['pointA', 'pointA', 'pointB'], 'Hand out, 1–2'],
    [[...pointsTo(10, 9), { side: 'L' }], 'Hand out, 10–9, game ball'],
    [[...pointsTo(10, 5), 'pointB'], 'Hand out, 6–10, game ball'],
    [pointsTo(10, 10), 'Hand out, 10-all, a player must win by two'],
    [pointsTo(11, 11), 'Hand out, 11-all'],
    [[...pointsTo(3, 3), 'let'], 'Yes let, 3-all'],
    [['strokeB'], 'Stroke to Nair, hand out, 1–love'],
    [['noLetB'], 'No let, 1–love'],
    [['conductStrokeA'], 'Conduct Rao, stroke to Nair, love–1'],
    [pointsTo(9, 11), '11–9, game to Nair, Nair leads 1 game to love'],
    [[...pointsTo(9, 11), ...pointsTo(11, 2)], '11–2, game to Rao, 1 game all'],
    [[...twoGamesUp, ...pointsTo(10, 2)], '10–2, match ball'],
    [[...twoGamesUp, ...pointsTo(2, 10)], '10–2, game ball'],
    [[...twoGamesUp, ...pointsTo(11, 2)], 'Match to Rao, 3 games to love'],
    [['pointA', 'retireA'], 'Rao retires, match to Nair'],
  ])('call %#', (taps, call) => {
    expect(markerCall(stateAfter(taps), names)).toBe(call);
  });
});

describe('the score sheet', () => {
  const written = (taps: Tap[]) =>
    scoreSheet(stateAfter(taps)).map(({ marks }) =>
      marks.map(({ player, text, note }) => [player, text, note].filter(Boolean).join(' ')),
    );

  it('writes the score and box of each new serve, with the decision', () => {
    expect(
      written(['pointA', 'strokeB', { side: 'L' }, 'let', 'pointA', 'undo', 'noLetA']),
    ).toEqual([['A 0R', 'A 1L', 'B 1L S', 'Let', 'B 2R NL']]);
  });

  it('closes a game without a box and opens the next with its server', () => {
    const [first, second] = written([...pointsTo(11, 0), { server: 'A' }]);
    expect(first?.at(-1)).toBe('A 11');
    expect(second).toEqual(['A 0R']);
  });
});

it('counts rallies, decisions and runs, leaving out what was undone', () => {
  const taps: Tap[] = ['pointA', 'let', 'strokeA', 'noLetB', 'pointB', 'strokeB', 'undo'];
  expect(matchFigures(stateAfter(taps))).toMatchObject({
    rallies: 5,
    lets: 1,
    durationMs: 80_000,
    players: {
      A: { points: 3, letsOnServe: 1, strokesWon: 1, appealsRefused: 0, longestRun: 3 },
      B: { points: 1, letsOnServe: 0, strokesWon: 0, appealsRefused: 1, longestRun: 1 },
    },
  });
});

it('leaves a suspension of play off the match clock', () => {
  const log = logOf(pointsTo(2, 2));
  const state = replayMatch({ format: DEFAULT_FORMAT, firstServer: 'A' }, [
    ...log.slice(0, 2),
    ...log.slice(2).map((event) => ({ ...event, at: event.at.replace('-09T', '-10T') })),
  ]);
  expect(playDuration(state)).toBe(40_000);
  expect(playDuration(state, Date.parse(state.steps.at(-1)!.event.at) + 5000)).toBe(45_000);
});

it.each([
  ['A. Rao', 'K. Meenakshi Nair', 'A. Rao', 'Meenakshi'],
  ['Arjun Deshpande', 'Arjun Kulkarni', 'Deshpande', 'Kulkarni'],
  ['Arjun K. Mehta', 'Arjun S. Mehta', 'Arjun K. Mehta', 'Arjun S. Mehta'],
])('calls %s and %s by short names that differ', (A, B, shortA, shortB) => {
  expect(shortNames({ A, B })).toEqual({ A: shortA, B: shortB });
});

it('shares a result with the winner first', () => {
  const state = stateAfter([...pointsTo(7, 11), ...pointsTo(9, 11)], { bestOf: 3 });
  expect(shareText(state, names, 'Club final')).toBe(
    'Club final\nNair beat Rao 2–0\n11–7, 11–9\n38 rallies in 12 min',
  );
});

it('runs the warm-up in two halves and a minute before play', () => {
  const after = (seconds: number) => {
    const { label, remainingMs } = readTimer({ kind: 'warmUp', startedAt: 0 }, seconds * 1000);
    return `${label} ${clockText(remainingMs)}`;
  };
  expect([1, 120, 250, 300].map(after)).toEqual([
    'Warm-up, first half 1:59',
    'Half-time: change sides 2:00',
    'Get ready to play 0:50',
    'Time 0:00',
  ]);
  expect(clockText(3_728_000)).toBe('1:02:08');
});
