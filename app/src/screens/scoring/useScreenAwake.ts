import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

const TAG = 'marker-console';

// A browser may refuse the lock, and drops it whenever the page is hidden.
function holdScreen(): () => void {
  const hold = (): void => void activateKeepAwakeAsync(TAG).catch(() => undefined);
  hold();
  const returns = AppState.addEventListener('change', (status) => status === 'active' && hold());
  return () => {
    returns.remove();
    deactivateKeepAwake(TAG).catch(() => undefined);
  };
}

export const useScreenAwake = (): void => useFocusEffect(holdScreen);
