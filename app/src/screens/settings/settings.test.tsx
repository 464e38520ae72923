import { DONE } from '@squash/core/api/fields';
import { deletionApi } from '@squash/core/deletion/api';
import { DEFAULT_FORMAT } from '@squash/core/scoring/format';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { credentials } from '../../api/credentials';
import { UNNAMED_PLAYERS } from '../../services/scoring/knownPlayers';
import { newMatch } from '../../services/scoring/marking';
import { matchStore } from '../../services/scoring/phone';
import { fakeApi, refusal } from '../../testing/fakeApi';
import { notificationCentre } from '../../testing/fakeNotifications';
import { answerNextQuestion, aUser, renderApp } from '../../testing/render';

const user = aUser();
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a refused permission points to the phone’s settings, and a given one clears the notice', async () => {
  notificationCentre.granted = false;
  await renderApp('/settings/notifications', { user });
  await press('Allow notifications');
  expect(await screen.findByText(/in the settings of your phone/)).toBeOnTheScreen();

  notificationCentre.granted = true;
  await press('Allow notifications');
  await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull());
});

test('deletion takes only that account’s matches off the phone, once the server agrees', async () => {
  const setUp = {
    players: UNNAMED_PLAYERS,
    format: DEFAULT_FORMAT,
    firstServer: 'A',
    label: null,
    fixture: null,
  };
  await renderApp('/settings/deletion', { user });
  await act(async () => {
    matchStore.add(newMatch('own', setUp, user.id, 1));
    matchStore.add(newMatch('another', setUp, 'another-account', 2));
  });
  const kept = () => matchStore.all().map(({ id }) => id);
  expect(await screen.findByText('1 match has not uploaded')).toBeOnTheScreen();

  fakeApi.on(deletionApi.request, () => Promise.reject(refusal(429, 'Try again in a minute')));
  answerNextQuestion('Delete account');
  await press('Request data deletion');
  expect(await screen.findByText('Try again in a minute')).toBeOnTheScreen();
  expect(credentials.get()).not.toBeNull();
  expect(kept()).toEqual(['another', 'own']);

  fakeApi.on(deletionApi.request, DONE);
  answerNextQuestion('Delete account');
  await press('Request data deletion');
  expect(await screen.findByText(/will be erased within 30 days/)).toBeOnTheScreen();
  expect(credentials.get()).toBeNull();
  expect(kept()).toEqual(['another']);
});
