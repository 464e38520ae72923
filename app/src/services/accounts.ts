import { accountsApi } from '@squash/core/accounts/api';
import { callApi } from '../api/client';
import {
  queryKeyOf,
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
} from '../api/hooks';
import { queryClient } from '../api/queryClient';
import { startSession } from '../context/session';

export const useSignInOptions = (): ApiQuery<typeof accountsApi.signInOptions> =>
  useApiQuery(accountsApi.signInOptions, {});

export async function requestCode(email: string): Promise<void> {
  await callApi(accountsApi.requestCode, { body: { email } });
}

export async function signIn(email: string, code: string): Promise<void> {
  startSession(await callApi(accountsApi.verify, { body: { email, code } }));
}

/** Saves profile fields or settings. The session's user changes with it. */
export const useEditProfile = (): ApiMutation<typeof accountsApi.editProfile> =>
  useApiMutation(accountsApi.editProfile, {
    onSuccess: (user) => queryClient.setQueryData(queryKeyOf(accountsApi.me, {}, user.id), user),
  });
