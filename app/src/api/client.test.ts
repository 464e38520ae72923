import { accountsApi } from '@squash/core/accounts/api';
import { fakeApi, refusal } from '../testing/fakeApi';
import { callApi } from './client';
import { credentials } from './credentials';

const asha = { token: 'asha', userId: '1' };

test('a call carries the session, a named token overrides it, and a public call has none', async () => {
  credentials.set(asha);
  fakeApi.on(accountsApi.me, {}).on(accountsApi.signInOptions, {});
  await callApi(accountsApi.me, {});
  await callApi(accountsApi.me, {}, { token: 'meera' });
  await callApi(accountsApi.signInOptions, {});

  expect(fakeApi.callsTo(accountsApi.me).map(({ token }) => token)).toEqual(['asha', 'meera']);
  expect(fakeApi.callsTo(accountsApi.signInOptions)[0].token).toBeUndefined();
});

test('only a refusal of the current token ends the session', async () => {
  credentials.set(asha);
  fakeApi.on(accountsApi.me, () => Promise.reject(refusal(401, 'Sign in again.')));

  await expect(callApi(accountsApi.me, {}, { token: 'meera' })).rejects.toThrow('Sign in again.');
  expect(credentials.get()).toEqual(asha);
  await expect(callApi(accountsApi.me, {})).rejects.toThrow('Sign in again.');
  expect(credentials.get()).toBeNull();
});

test.each([
  [409, false],
  [429, true],
  [503, true],
  [null, true],
])('status %s is worth retrying: %s', async (status, retryable) => {
  fakeApi.on(accountsApi.signInOptions, () => Promise.reject(refusal(status, 'No')));
  await expect(callApi(accountsApi.signInOptions, {})).rejects.toMatchObject({ status, retryable });
});
