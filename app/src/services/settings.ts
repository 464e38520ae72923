import { accountsApi } from '@squash/core/accounts/api';
import type { OwnProfile } from '@squash/core/accounts/profile';
import { creditsApi } from '@squash/core/support/credits';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { callApi } from '../api/client';
import { queryKeyOf, useApiPages, type ApiPages } from '../api/hooks';
import { queryClient } from '../api/queryClient';
import { useStore } from '../api/store';
import { useUser } from '../context/session';
import { permissionAnswers } from './alertDelivery';
import { notifier } from './notifier/notifier';

type SettingName = 'hidden' | 'mutedAlertKinds';

/** A switch moves at once and moves back if its save fails. Quick changes are saved in order. */
export function useSetting<Name extends SettingName>(
  name: Name,
  onError: (error: Error) => void,
): [OwnProfile[Name], (value: OwnProfile[Name]) => void] {
  const user = useUser();
  const save = useMutation({
    scope: { id: 'settings' },
    mutationFn: (value: OwnProfile[Name]) =>
      callApi(accountsApi.editProfile, { body: { [name]: value } }),
    onSuccess: (saved) => queryClient.setQueryData(queryKeyOf(accountsApi.me, {}, saved.id), saved),
    onError,
  });
  return [save.isPending ? save.variables : user[name], save.mutate];
}

/** Asked again whenever the app returns to the front, perhaps from the system's settings. */
export const useNotificationsAllowed = (): boolean | undefined =>
  useQuery({
    queryKey: ['device', 'notifications', useStore(permissionAnswers)],
    queryFn: notifier.isRegistered,
    placeholderData: keepPreviousData,
  }).data;

export const useVenueSources = (): ApiPages<typeof creditsApi.venueSources> =>
  useApiPages(creditsApi.venueSources, { query: {} });
