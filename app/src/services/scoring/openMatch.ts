import AsyncStorage from '@react-native-async-storage/async-storage';
import { matchStore } from './phone';

// Only a shortcut back to the console. The match is listed anyway, so storage faults are ignored.
const OPEN_MATCH_KEY = 'scoring.open.v1';

/** Notes that the console shows this match. Returns a function for when it no longer does. */
export function noteOpenMatch(id: string): () => void {
  AsyncStorage.setItem(OPEN_MATCH_KEY, id).catch(() => undefined);
  return () => void AsyncStorage.removeItem(OPEN_MATCH_KEY).catch(() => undefined);
}

/** The match that was on the console when the app was last killed, if it still needs marking. */
export async function interruptedMatch(): Promise<string | null> {
  const id = await AsyncStorage.getItem(OPEN_MATCH_KEY).catch(() => null);
  await matchStore.settled();
  return id && matchStore.get(id)?.finalisedAt === null ? id : null;
}
