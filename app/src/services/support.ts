import { chatMessageSent } from '@squash/core/chat/api';
import { supportApi, type InboxView } from '@squash/core/support/api';
import { useEffect } from 'react';
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiMutation,
  type ApiPages,
  type ApiQuery,
} from '../api/hooks';
import { refreshQueries } from '../api/queryClient';
import { usePollInterval, useSocketEvent } from '../api/socket';
import { useAlerts, useMarkAlertsRead } from './alerts';
import { useChat, type Chat } from './chat';

const { inbox, thread, close } = supportApi;

/** A thread's messages. While it is in view, the alerts that lead to `path` count as read. */
export function useSupportChat(threadId: string, path: string, inView: boolean): Chat {
  const { mutate: markRead } = useMarkAlertsRead();
  const unreadId = useAlerts().items.find(({ link, read }) => link === path && !read)?.id;
  useEffect(() => {
    if (inView && unreadId) markRead({ body: { ids: [unreadId] } });
  }, [inView, unreadId, markRead]);
  return useChat(supportApi, { kind: 'support', threadId });
}

function useInboxUpdates(): { refetchInterval: number | false } {
  useSocketEvent(chatMessageSent, ({ kind }) => {
    if (kind === 'support') void refreshQueries([inbox, thread]);
  });
  return { refetchInterval: usePollInterval() };
}

export const useSupportInbox = (view: InboxView): ApiPages<typeof inbox> =>
  useApiPages(inbox, { query: { view } }, useInboxUpdates());

export const useSupportThread = (id: string): ApiQuery<typeof thread> =>
  useApiQuery(thread, { params: { id } }, useInboxUpdates());

export const useCloseThread = (): ApiMutation<typeof close> =>
  useApiMutation(close, { refresh: [inbox, thread] });
