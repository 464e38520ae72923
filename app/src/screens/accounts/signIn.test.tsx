import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountsApi } from '@squash/core/accounts/api';
import { alertsApi } from '@squash/core/alerts/api';
import { DONE } from '@squash/core/api/fields';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, noConnection, refusal } from '../../testing/fakeApi';
import { answerNextQuestion, aUser, renderApp } from '../../testing/render';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

function serveSignIn(user = aUser()) {
  fakeApi
    .on(accountsApi.signInOptions, { demo: false, sampleAccounts: [] })
    .on(accountsApi.requestCode, DONE)
    .on(accountsApi.me, user)
    .on(alertsApi.list, { items: [], nextCursor: null, unread: 0 })
    .on(accountsApi.verify, ({ body }) => {
      if (body.code !== '123456') throw refusal(400, 'That code is wrong or has expired.');
      return { token: 'secret', user };
    });
}

async function signInWith(code) {
  await type('E-mail address', ' Asha@Example.com ');
  await press('Send code');
  await type('6-digit code', code);
  await press('Sign in');
}

test('a screen that needs a session asks for one, then opens', async () => {
  serveSignIn();
  await renderApp('/alerts');
  await signInWith('123 456');

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
  expect(fakeApi.callsTo(accountsApi.verify)[0].body.email).toBe('asha@example.com');
  expect(fakeApi.callsTo(alertsApi.list)[0].token).toBe('secret');
});

test('a wrong code gets the server’s message and keeps what was typed', async () => {
  serveSignIn();
  await renderApp('/me');
  await signInWith('654321');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('654321');
  expect(screen.queryByText(/This is a demo/)).toBeNull();
});

test('an unreachable server offers a retry', async () => {
  serveSignIn();
  fakeApi.on(accountsApi.requestCode, () => Promise.reject(noConnection()));
  await renderApp('/me');
  await type('E-mail address', 'asha@example.com');
  await press('Send code');
  expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();

  fakeApi.on(accountsApi.requestCode, DONE);
  await press('Try again');
  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('signing out revokes the token and forgets personal replies, but no saved match', async () => {
  const user = aUser();
  serveSignIn(user);
  fakeApi.on(accountsApi.signOut, DONE);
  await AsyncStorage.setItem('a saved match', '11–9');
  await renderApp('/me', { user });
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toMatch(/personal/));

  answerNextQuestion('Sign out');
  await press('Sign out');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect(fakeApi.callsTo(accountsApi.signOut)[0].token).toBe(`token-${user.id}`);
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).not.toMatch(/session|personal|alerts/),
  );
  expect(await AsyncStorage.getItem('a saved match')).toBe('11–9');
});

test('a session that the server no longer knows leads back to sign-in', async () => {
  fakeApi.on(alertsApi.list, () => Promise.reject(refusal(401, 'Sign in again.')));
  await renderApp('/alerts', { user: aUser() });
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('staff tools stay shut to a player', async () => {
  await renderApp('/staff', { user: aUser() });
  expect(await screen.findByText('For staff only')).toBeOnTheScreen();
});
