import { DEFAULT_FORMAT } from '@squash/core/scoring/format';
import { pointsTo } from '@squash/core/scoring/sampleLogs';
import { DOUBLE_TAP_MS, finalised, newMatch, withMark, withPlayers } from './marking';
import { MatchStore } from './matchStore';
import { memoryStorage } from './memoryStorage';
import { stateOf, type PhoneMatch } from './phoneMatch';
import { decodeMatch, encodeMatch } from './storedMatch';
import version1 from './storedMatch.v1.json';
import { nextStep } from './uploadSteps';

const KEY = 'scoring.match.m';
const players = { A: { name: 'Rao', userId: null }, B: { name: 'Nair', userId: null } };
const fresh = () =>
  newMatch(
    'm',
    { players, format: DEFAULT_FORMAT, firstServer: 'A', label: null, fixture: null },
    null,
    0,
  );
const pointA = (match: PhoneMatch) => withMark(match, { outcome: 'pointA' }, 0);

async function opened(items: Map<string, string>, storage = memoryStorage(items)) {
  const store = new MatchStore(storage);
  await store.load();
  return store;
}

describe('marking', () => {
  const gameBall = pointsTo(10, 5).reduce(
    (match, outcome) => withMark(match, { outcome }, 0),
    fresh(),
  );

  it('ignores a second tap on game point, but not an undo or the next rally', () => {
    const won = pointA(gameBall);
    expect(withMark(won, { outcome: 'pointA' }, 300)).toBe(won);
    expect(stateOf(won).games).toEqual([{ a: 11, b: 5 }]);
    expect(won.timer?.kind).toBe('interval');
    expect(withMark(won, { outcome: 'undo' }, 300).timer).toBeNull();
    const next = withMark(won, { outcome: 'pointA' }, DOUBLE_TAP_MS);
    expect(stateOf(next).score).toEqual({ a: 1, b: 0 });
    expect(next.timer).toBeNull();
  });

  it('logs no choice of the box that is already chosen', () => {
    expect(withMark(fresh(), { outcome: 'serve', side: 'R' }, 0).events).toEqual([]);
  });

  it('finalises only a decided match, and then takes no change', () => {
    expect(finalised(gameBall, 0)).toBe(gameBall);
    const final = finalised(withMark(gameBall, { outcome: 'retireA' }, 0), 0);
    expect(withMark(final, { outcome: 'undo' }, 0)).toBe(final);
    expect(withPlayers(final, players)).toBe(final);
  });
});

describe('the stored format', () => {
  it('opens a version 1 match on its score, with its unsent events', () => {
    const match = decodeMatch(JSON.stringify(version1))!;
    expect(stateOf(match)).toMatchObject({ score: { a: 2, b: 0 }, server: 'A', side: 'R' });
    expect(nextStep(match)).toBe('events');
    expect(JSON.parse(encodeMatch(match))).toEqual(version1);
  });

  it('counts what it cannot read, and leaves it in place', async () => {
    const items = new Map([
      ['scoring.match.cut', '{"version":1,"id":'],
      ['scoring.match.later', JSON.stringify({ ...version1, version: 2 })],
      [`scoring.match.${version1.id}`, JSON.stringify(version1)],
      ['session.v1', '{}'],
    ]);
    const before = new Map(items);
    const store = await opened(items);
    await store.changedElsewhere('scoring.match.later');
    expect([store.all().length, store.unreadableCount()]).toEqual([1, 2]);
    expect(items).toEqual(before);
  });
});

describe('the store', () => {
  it('writes each event unsynced, and reopens on the same score', async () => {
    const items = new Map<string, string>();
    const store = await opened(items);
    store.add(fresh());
    store.edit('m', pointA);
    await store.settled();
    expect(JSON.parse(items.get(KEY)!).events).toMatchObject([{ seq: 1, synced: false }]);
    expect((await opened(items)).get('m')).toEqual(store.get('m'));
  });

  it('reports a failed write, keeps the point, and saves it on a retry', async () => {
    const items = new Map<string, string>();
    const storage = memoryStorage(items);
    const store = await opened(items, storage);
    store.add(fresh());
    await store.settled();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Full'));
    store.edit('m', pointA);
    await store.settled();
    expect(store.isUnsaved('m')).toBe(true);
    await store.save('m');
    expect(store.isUnsaved('m')).toBe(false);
    expect((await opened(items)).get('m')?.events).toHaveLength(1);
  });

  it('writes the whole match again if storage is cleared during play', async () => {
    const items = new Map([[KEY, encodeMatch(pointA(fresh()))]]);
    const store = await opened(items);
    items.clear();
    store.edit('m', pointA);
    await store.settled();
    expect(decodeMatch(items.get(KEY)!)?.events).toHaveLength(2);
  });

  describe('in two tabs', () => {
    async function twoTabs() {
      const items = new Map([[KEY, encodeMatch(fresh())]]);
      return { items, marker: await opened(items), other: await opened(items) };
    }

    it('keeps a point from one and a receipt from the other', async () => {
      const { items, marker, other } = await twoTabs();
      marker.edit('m', pointA);
      await marker.settled();
      other.editReceipt('m', { revision: 1 });
      await other.settled();
      const stored = decodeMatch(items.get(KEY)!);
      expect(stored).toMatchObject({ events: [{ seq: 1 }], receipt: { revision: 1 } });
    });

    it('writes a point again after the other tab overwrote it', async () => {
      const { items, marker, other } = await twoTabs();
      marker.edit('m', pointA);
      other.editReceipt('m', { revision: 1 });
      await Promise.all([marker.settled(), other.settled()]);
      await marker.changedElsewhere(KEY);
      await other.changedElsewhere(KEY);
      expect(decodeMatch(items.get(KEY)!)?.events).toHaveLength(1);
      expect(other.get('m')).toEqual(marker.get('m'));
    });

    it('does not bring back a match that the other tab deleted', async () => {
      const { items, marker, other } = await twoTabs();
      await marker.remove('m');
      other.editReceipt('m', { revision: 1 });
      await other.settled();
      expect([items.size, other.all().length]).toEqual([0, 0]);
    });
  });
});
