import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_FORMAT, matchFormat, type MatchFormat } from '@squash/core/scoring/format';
import { createStore } from '../../api/store';

const FORMAT_KEY = 'scoring.format.v1';

/** The format last chosen on this phone. Losing it costs a tap, so storage faults are ignored. */
export const usualFormat = createStore(DEFAULT_FORMAT);

export function chooseFormat(format: MatchFormat): void {
  usualFormat.set(format);
  AsyncStorage.setItem(FORMAT_KEY, JSON.stringify(format)).catch(() => undefined);
}

AsyncStorage.getItem(FORMAT_KEY)
  .then((text) => text && usualFormat.set(matchFormat.parse(JSON.parse(text))))
  .catch(() => undefined);
