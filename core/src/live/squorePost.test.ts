import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scoresDelayed } from './freshness';
import { feedNames, readSquorePost, squorePost } from './squorePost';

const drawn = { A: 'Asha Rao', B: 'Meera Nair' };
const read = (post: object, submitted = false, names = drawn) =>
  readSquorePost(squorePost.parse({ players: drawn, ...post }), names, submitted);

test('a post reads the same whichever way round it names the players', () => {
  const points = fc.nat(20);
  const games = fc.array(fc.tuple(points, points), { maxLength: 5 });
  const lockState = fc.constantFrom('Unlocked', 'LockedEndOfMatchRetired');
  fc.assert(
    fc.property(games, lockState, (games, lockState) => {
      const straight = games.map(([a, b]) => `${a}-${b}`).join();
      const turned = games.map(([a, b]) => `${b}-${a}`).join();
      const players = { A: drawn.B, B: drawn.A };
      expect(
        read({ players, gamescores: turned, server: 'B', winnerBecauseOf: 'A', lockState }),
      ).toEqual(read({ gamescores: straight, server: 'A', winnerBecauseOf: 'B', lockState }));
    }),
    { seed: 4 },
  );
});

test('case, accents and the order of a name’s words do not matter, but another player does', () => {
  const players = { A: 'NAIR, Méera', B: 'asha  rao' };
  expect(read({ players, gamescores: '4-2' })?.games).toEqual([{ a: 2, b: 4 }]);
  expect(read({ players: { A: 'Asha Rao', B: 'Tara Gokhale' } })).toBeNull();
});

test('namesakes are numbered, so that a reversed post can be told', () => {
  const namesakes = { A: 'Dev Apte', B: 'Dev Apte' };
  const { A, B } = feedNames(namesakes);
  const report = read({ players: { A: B, B: A }, gamescores: '4-2' }, false, namesakes);
  expect(report?.games).toEqual([{ a: 2, b: 4 }]);
});

test.each([
  ['LockedEndOfMatch', 'played'],
  ['LockedEndOfMatchTimeBased', 'played'],
  ['LockedEndOfMatchRetired', 'retired'],
  ['LockedEndOfMatchConduct', 'conduct'],
  ['LockedIdleTime', undefined],
  ['LockedManual', undefined],
  ['Unlocked', undefined],
])('%s ends the match as %s', (lockState, ending) => {
  expect(read({ lockState })?.result?.ending).toBe(ending);
});

test('a match won on the score but not locked is a result only when submitted', () => {
  const post = { gamescores: '11-1,11-2,11-3', isVictoryFor: 'A', lockState: 'Unlocked' };
  expect(read(post)?.result).toBeNull();
  expect(read(post, true)?.result).toMatchObject({ winner: 'A', ending: 'played' });
});

test('of the metadata, only the match ID gets past the schema', () => {
  const metadata = { sourceID: 'm-17', wifi: { ssid: 'Clubhouse' } };
  expect(squorePost.parse({ players: drawn, metadata }).metadata).toEqual({ sourceID: 'm-17' });
});

test('scores are delayed after more than 5 minutes, and only while the match is live', () => {
  const scoreAt = '2027-02-06T10:00:00Z';
  const at = (time: string) => Date.parse(`2027-02-06T${time}Z`);
  expect(scoresDelayed({ status: 'live', scoreAt }, at('10:05:00'))).toBe(false);
  expect(scoresDelayed({ status: 'live', scoreAt }, at('10:05:01'))).toBe(true);
  expect(scoresDelayed({ status: 'done', scoreAt }, at('11:00:00'))).toBe(false);
});
