import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient';
import { watchDevice } from './api/watchDevice';
import { ConfirmHost } from './components/confirm';
import { ToastHost } from './components/toast';
import { SessionProvider } from './context/session';
import { GestureRoot } from './GestureRoot';
import { keepForOffline } from './keepForOffline';
import { loadSharedCodeWithScreens } from './loadSharedCode';
import { Navigator } from './navigation/Navigator';
import { fonts } from './theme/theme';

loadSharedCodeWithScreens();
watchDevice();
keepForOffline();

export function App(): ReactNode {
  useFonts({ [fonts.mono]: IBMPlexMono_600SemiBold });
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <SessionProvider>
            <Navigator />
          </SessionProvider>
          <ConfirmHost />
          <ToastHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
