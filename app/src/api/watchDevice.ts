import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells the query cache when the phone has a network and when the app is in front. */
export function watchDevice(): void {
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((network) => setOnline(network.isConnected !== false)),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
