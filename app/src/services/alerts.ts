import { alertsApi } from '@squash/core/alerts/api';
import { useApiMutation, useApiPages, type ApiMutation, type ApiPages } from '../api/hooks';

/** Newest first. `firstPage.unread` counts the unread ones on every page. */
export const useAlerts = (refetchInterval?: number | false): ApiPages<typeof alertsApi.list> =>
  useApiPages(alertsApi.list, { query: {} }, { persist: true, refetchInterval });

export const useMarkAlertsRead = (): ApiMutation<typeof alertsApi.markRead> =>
  useApiMutation(alertsApi.markRead, { refresh: [alertsApi.list] });
