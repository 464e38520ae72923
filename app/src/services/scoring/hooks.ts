import { useSyncExternalStore } from 'react';
import { credentials } from '../../api/credentials';
import { useOnline } from '../../api/online';
import { useStore } from '../../api/store';
import type { MatchStore } from './matchStore';
import { matchStore, uploadQueue } from './phone';
import type { PhoneMatch } from './phoneMatch';
import type { Circumstances } from './uploadState';

const ignoreChanges = () => (): void => undefined;

/** A screen under the console stops watching, or each rally would draw its list again. */
export const usePhoneMatches = (watching = true): readonly PhoneMatch[] =>
  useSyncExternalStore(watching ? matchStore.subscribe : ignoreChanges, matchStore.all);

export const usePhoneMatch = (id: string): PhoneMatch | undefined =>
  useSyncExternalStore(matchStore.subscribe, () => matchStore.get(id));

export const useLoadStatus = (): ReturnType<MatchStore['loadStatus']> =>
  useSyncExternalStore(matchStore.subscribe, matchStore.loadStatus);

export const useUnreadableCount = (): number =>
  useSyncExternalStore(matchStore.subscribe, matchStore.unreadableCount);

export function useCircumstances(id: string): Circumstances {
  return {
    userId: useStore(credentials)?.userId ?? null,
    online: useOnline(),
    activity: useSyncExternalStore(uploadQueue.subscribe, () => uploadQueue.activityOf(id)),
    unsaved: useSyncExternalStore(matchStore.subscribe, () => matchStore.isUnsaved(id)),
  };
}
