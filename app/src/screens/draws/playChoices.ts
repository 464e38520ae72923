import type { Category } from '@squash/core/categories/categories';
import { createStore, useStore } from '../../api/store';

/** What the reader has chosen in a tournament. It holds from one tab to the next. */
export interface PlayChoices {
  category?: Category;
  /** A day, or `none` for the matches that have none yet. */
  day?: string;
  by?: 'time' | 'court';
}

const choices = createStore<Record<string, PlayChoices>>({});

export function usePlayChoices(
  tournamentId: string,
): [PlayChoices, (changes: PlayChoices) => void] {
  const all = useStore(choices);
  const own = all[tournamentId] ?? {};
  return [own, (changes) => choices.set({ ...all, [tournamentId]: { ...own, ...changes } })];
}
