import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { accountsApi } from '@squash/core/accounts/api';
import type { OwnProfile } from '@squash/core/accounts/profile';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { queryClient } from '../api/queryClient';
import { ToastHost } from '../components/toast';
import { SESSION_KEY, SessionProvider } from '../context/session';
import { navigationRef, openPath } from '../navigation/navigate';
import { fakeApi } from './fakeApi';

export const aUser = (changes: Partial<OwnProfile> = {}): OwnProfile => ({
  id: '00000000-0000-4000-8000-000000000001',
  email: 'asha@example.com',
  complete: true,
  name: 'Asha Rao',
  photoUrl: null,
  city: 'Pune',
  countryCode: 'IN',
  timeZone: 'Asia/Kolkata',
  phone: null,
  homeClubIds: [],
  homeClubs: [],
  level: 'intermediate',
  federationId: null,
  federationVerified: false,
  categories: [],
  under18: false,
  hidden: false,
  mutedAlertKinds: [],
  isCoach: false,
  role: 'player',
  rating: 1500,
  sample: false,
  createdAt: '2027-01-01T00:00:00.000Z',
  ...changes,
});

async function mount(content, user?: OwnProfile) {
  if (user) {
    await AsyncStorage.setItem(SESSION_KEY, JSON.stringify({ token: `token-${user.id}`, user }));
    fakeApi.on(accountsApi.me, user);
  }
  const view = render(
    <QueryClientProvider client={queryClient}>
      <SessionProvider>{content}</SessionProvider>
      <ToastHost />
    </QueryClientProvider>,
  );
  await act(async () => undefined);
  return view;
}

/** The whole app, opened at an app path. Signed out unless a user is given. */
export function renderApp(path = '/', { user }: { user?: OwnProfile } = {}) {
  const { Navigator } = require('../navigation/Navigator');
  openPath(path);
  return mount(<Navigator />, user);
}

const Stack = createNativeStackNavigator();

/** One part, alone on a screen. */
export function renderPart(part, { user }: { user?: OwnProfile } = {}) {
  return mount(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Part">{() => part}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    user,
  );
}

/** Answers the next `confirm` by pressing the button with this label. */
export const answerNextQuestion = (label: string) =>
  jest
    .spyOn(Alert, 'alert')
    .mockImplementationOnce((_title, _message, buttons) =>
      setTimeout(buttons.find(({ text }) => text === label).onPress),
    );
