import type { MatchStorage } from './matchStore';

/** Storage in a map, for tests on either side. */
export const memoryStorage = (items = new Map<string, string>()): MatchStorage => ({
  getAllKeys: async () => [...items.keys()],
  getItem: async (key) => items.get(key) ?? null,
  setItem: async (key, text) => void items.set(key, text),
  removeItem: async (key) => void items.delete(key),
});
