import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { drawKnockouts, knockoutTieCount, qualifiersFor } from './knockouts';
import { KNOCKOUTS } from './league';
import { roundRobin } from './roundRobin';
import { difference, groupStandings } from './standings';
import { decideTie, otherSide, tallyOf } from './tally';
import { eligiblePlayers, lineUpProblem } from './tieSheet';

const check = (property) => fc.assert(property, { seed: 2027, numRuns: 150 });
const teamsNamed = (...names) => names.map((name) => ({ id: name, name }));
const numbered = (count, prefix = 'T') =>
  Array.from({ length: count }, (_, index) => `${prefix}${index + 1}`);
const tally = ([a, b], games = [0, 0], points = [0, 0]) => ({
  rubbers: { a, b },
  games: { a: games[0], b: games[1] },
  points: { a: points[0], b: points[1] },
});
const tie = (homeTeamId, awayTeamId, rubbers, games?) => ({
  homeTeamId,
  awayTeamId,
  tally: tally(rubbers, games),
});
const order = (rows) => rows.map(({ team }) => team.name);
const pair = (max) => fc.tuple(fc.nat(max), fc.nat(max));

describe('a round robin', () => {
  it.each(Array.from({ length: 15 }, (_, index) => index + 2))(
    'of %i teams pairs each two once',
    (count) => {
      const teams = numbered(count);
      const pairings = roundRobin(teams);
      expect(pairings).toHaveLength((count * (count - 1)) / 2);
      expect(new Set(pairings.map(({ home, away }) => [home, away].sort().join())).size).toBe(
        pairings.length,
      );
      expect(pairings.at(-1).round).toBe(count % 2 ? count : count - 1);
      for (const team of teams) {
        const own = pairings.filter(({ home, away }) => team === home || team === away);
        expect(new Set(own.map(({ round }) => round)).size).toBe(count - 1);
        expect(
          Math.abs(2 * own.filter(({ home }) => home === team).length - own.length),
        ).toBeLessThanOrEqual(1);
      }
    },
  );
});

describe('standings', () => {
  it('give 1 for a rubber and 2 more for a tie, with no bonus for a draw', () => {
    const rows = groupStandings(teamsNamed('A', 'B', 'C'), [
      tie('A', 'B', [3, 1]),
      tie('B', 'C', [2, 2]),
    ]);
    expect(rows.map(({ team, points }) => `${team.name} ${points}`)).toEqual(['A 5', 'B 3', 'C 2']);
  });

  it('put games of 18–10 above 20–16 when points and rubbers are level', () => {
    const ties = [tie('First', 'X', [4, 3], [20, 16]), tie('Second', 'Y', [4, 3], [18, 10])];
    expect(
      order(groupStandings(teamsNamed('First', 'Second', 'X', 'Y'), ties)).slice(0, 2),
    ).toEqual(['Second', 'First']);
  });

  it('split teams level on everything by their own tie, then by name', () => {
    const ties = [tie('Z', 'A', [1, 0]), tie('A', 'X', [1, 0]), tie('Y', 'Z', [1, 0])];
    expect(order(groupStandings(teamsNamed('A', 'X', 'Y', 'Z'), ties))).toEqual([
      'Y',
      'Z',
      'A',
      'X',
    ]);
    expect(order(groupStandings(teamsNamed('Team 10', 'team 2'), []))).toEqual([
      'team 2',
      'Team 10',
    ]);
  });

  it('are in order, balance, and do not depend on the order of teams or ties', () =>
    check(
      fc.property(fc.array(fc.tuple(pair(2), pair(3)), { maxLength: 15 }), (scores) => {
        const teams = teamsNamed(...numbered(6));
        const pairings = roundRobin(numbered(6));
        const ties = scores.map((score, index) =>
          tie(pairings[index].home, pairings[index].away, ...score),
        );
        const rows = groupStandings(teams, ties);
        const keys = rows.map(
          (row) => row.points * 1e4 + difference(row.rubbers) * 100 + difference(row.games),
        );
        expect(keys).toEqual(keys.toSorted((one, other) => other - one));
        expect(rows.reduce((sum, row) => sum + difference(row.games), 0)).toBe(0);
        expect(groupStandings(teams.toReversed(), ties.toReversed())).toEqual(rows);
      }),
    ));
});

describe('a tie', () => {
  it('credits a walkover or a retirement with full games, and only the points played', () => {
    const retired = {
      games: [
        { a: 11, b: 4 },
        { a: 2, b: 3 },
      ],
      winner: 'B',
      ending: 'retired',
    } as const;
    expect(tallyOf([retired, { games: [], winner: 'A', ending: 'walkover' }, null], 5)).toEqual(
      tally([1, 1], [4, 3], [13, 7]),
    );
  });

  it('goes to games, then points, then the organiser, but only in a knockout', () => {
    expect(decideTie('group', tally([2, 2], [9, 6]), 'home')).toBeNull();
    expect(decideTie('cup', tally([2, 2], [6, 9], [150, 120]), null)).toEqual({
      by: 'games',
      winner: 'away',
    });
    expect(decideTie('plate', tally([2, 2], [6, 6], [99, 98]), 'away')).toEqual({
      by: 'points',
      winner: 'home',
    });
    expect(decideTie('cup', tally([2, 2]), null)).toBeNull();
    expect(decideTie('cup', tally([2, 2]), 'away')).toEqual({ by: 'organiser', winner: 'away' });
  });

  it('has the same winner whichever team is at home', () =>
    check(
      fc.property(pair(2), pair(2), pair(2), (...counts) => {
        const decision = decideTie('cup', tally(...counts), null);
        const mirrored = decideTie(
          'cup',
          tally(...counts.map((count) => count.toReversed())),
          null,
        );
        expect(mirrored).toEqual(decision && { ...decision, winner: otherSide(decision.winner) });
      }),
    ));
});

describe('a line-up', () => {
  const roster = numbered(6);

  it('holds only when it is a part of the roster in rising order', () =>
    check(
      fc.property(fc.array(fc.nat(6), { maxLength: 4 }), (places) => {
        const rising = places.every(
          (place, index) => place < 6 && place > (places[index - 1] ?? -1),
        );
        const lineUp = places.map((place) => roster[place] ?? 'stranger');
        expect(lineUpProblem(lineUp, roster, 3) === null).toBe(rising && places.length <= 3);
      }),
    ));

  it('still holds in a correction after any of its players leave the team', () =>
    check(
      fc.property(fc.subarray(roster), fc.subarray(roster), (lineUp, playerIds) => {
        expect(lineUpProblem(lineUp, eligiblePlayers({ playerIds, lineUp }), 6)).toBeNull();
      }),
    ));
});

describe('the knockouts', () => {
  const tablesOf = (sizes) =>
    sizes.map((size, group) =>
      groupStandings(teamsNamed(...numbered(size, `${String.fromCharCode(65 + group)}`)), []),
    );

  it('cross three groups, with byes for two of the winners', () => {
    expect(drawKnockouts(tablesOf([4, 3, 2]))).toEqual({
      cup: ['A1', null, 'B2', 'C1', 'B1', null, 'C2', 'A2'],
      plate: ['A3', null, 'B3', 'A4'],
    });
  });

  it('hold each qualifier once, keep a group apart until the final, and pair no two byes', () =>
    check(
      fc.property(
        fc.array(fc.integer({ min: 2, max: 5 }), { minLength: 1, maxLength: 16 }),
        (sizes) => {
          const tables = tablesOf(sizes);
          for (const knockout of KNOCKOUTS) {
            const lines = drawKnockouts(tables)[knockout];
            const qualified = tables.flatMap((table) => order(qualifiersFor(knockout, table)));
            const entrants = lines.filter(Boolean);
            expect(entrants.toSorted()).toEqual(qualified.length > 1 ? qualified.toSorted() : []);
            expect(knockoutTieCount(knockout, tables)).toBe(Math.max(0, entrants.length - 1));
            for (const half of [lines.slice(0, lines.length / 2), lines.slice(lines.length / 2)]) {
              const groups = half.filter(Boolean).map((id) => id[0]);
              expect(new Set(groups).size).toBe(groups.length);
            }
            expect(lines.some((id, line) => !id && !lines[line ^ 1])).toBe(false);
          }
        },
      ),
    ));
});
