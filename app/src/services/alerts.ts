import { alertsApi, alertsChanged } from '@squash/core/alerts/api';
import type { Endpoint } from '@squash/core/api/endpoint';
import {
  useApiMutation,
  useApiPages,
  type ApiMutation,
  type ApiPages,
  type QueryOptions,
} from '../api/hooks';
import { refreshQueries } from '../api/queryClient';
import { usePollInterval, useSocketEvent } from '../api/socket';

/** Options that keep a query current, where each change to it comes with an alert. */
export function useRefreshOnAlert(endpoint: Endpoint): QueryOptions {
  useSocketEvent(alertsChanged, () => void refreshQueries([endpoint]));
  return { refetchInterval: usePollInterval() };
}

/** Newest first. `firstPage.unread` counts the unread ones on every page. */
export const useAlerts = (options?: QueryOptions): ApiPages<typeof alertsApi.list> =>
  useApiPages(alertsApi.list, { query: {} }, { persist: true, ...options });

export const useMarkAlertsRead = (): ApiMutation<typeof alertsApi.markRead> =>
  useApiMutation(alertsApi.markRead, { refresh: [alertsApi.list] });
