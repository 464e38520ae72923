import { chatMessageSent } from '@squash/core/chat/api';
import { playersApi } from '@squash/core/players/api';
import type { Coordinates } from '@squash/core/players/location';
import { openGamesApi } from '@squash/core/players/openGames';
import {
  requestChatApi,
  requestsApi,
  requestsChanged,
  type RequestBox,
} from '@squash/core/players/requests';
import { safetyApi, type ReportQuery } from '@squash/core/players/safety';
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
import { useRefreshOnAlert } from './alerts';
import { useChat, type Chat } from './chat';

type Requests = typeof requestsApi;
type Games = typeof openGamesApi;
type Safety = typeof safetyApi;

const INBOX = [requestsApi.list, requestsApi.waiting];
const SHOWING_REQUESTS = [...INBOX, requestsApi.read, playersApi.read, playersApi.nearby];

/** Keeps every screen that shows a request current while the other player acts. */
export function useRequestUpdates(): void {
  useSocketEvent(requestsChanged, () => void refreshQueries(SHOWING_REQUESTS));
  useSocketEvent(chatMessageSent, ({ kind }) => kind === 'request' && void refreshQueries(INBOX));
}

export const useNearbyPlayers = (here?: Coordinates): ApiPages<typeof playersApi.nearby> =>
  useApiPages(playersApi.nearby, { query: { ...here } }, { keepPrevious: true });

export const usePlayerProfile = (id: string): ApiQuery<typeof playersApi.read> =>
  useApiQuery(playersApi.read, { params: { id } });

export const useRequests = (box: RequestBox): ApiPages<Requests['list']> =>
  useApiPages(requestsApi.list, { query: { box } }, { refetchInterval: usePollInterval() });

export const useWaitingCounts = (): ApiQuery<Requests['waiting']> =>
  useApiQuery(requestsApi.waiting, {}, { refetchInterval: usePollInterval() });

export const useRequest = (id: string): ApiQuery<Requests['read']> =>
  useApiQuery(requestsApi.read, { params: { id } }, { refetchInterval: usePollInterval() });

export const useSendRequest = (): ApiMutation<Requests['send']> =>
  useApiMutation(requestsApi.send, { refresh: SHOWING_REQUESTS });

export const useAnswerRequest = (
  answer: 'accept' | 'decline' | 'withdraw',
): ApiMutation<Requests[typeof answer]> =>
  useApiMutation(requestsApi[answer], { refresh: SHOWING_REQUESTS });

/** While `inView`, whatever arrives counts as read. */
export function useRequestChat(id: string, inView: boolean): Chat {
  const chat = useChat(requestChatApi, { kind: 'request', threadId: id });
  const { mutate: markRead } = useApiMutation(requestChatApi.markRead, { refresh: INBOX });
  const latestId = chat.messages[0]?.id;
  useEffect(() => {
    if (inView && latestId) markRead({ params: { id } });
  }, [id, inView, latestId, markRead]);
  return chat;
}

export const useOpenGames = (): ApiPages<Games['list']> =>
  useApiPages(openGamesApi.list, { query: {} }, useRefreshOnAlert(openGamesApi.list));

export const usePostOpenGame = (): ApiMutation<Games['post']> =>
  useApiMutation(openGamesApi.post, { refresh: [openGamesApi.list] });

/** A refusal usually means that the game has changed, so the list is read again then too. */
export const useGameAction = (
  action: 'join' | 'leave' | 'cancel',
): ApiMutation<Games[typeof action]> =>
  useApiMutation(openGamesApi[action], {
    refresh: [openGamesApi.list],
    onError: () => void refreshQueries([openGamesApi.list]),
  });

export const useBlockedPlayers = (): ApiPages<Safety['blocked']> =>
  useApiPages(safetyApi.blocked, { query: {} });

export const useBlock = (): ApiMutation<Safety['block']> => useApiMutation(safetyApi.block);
export const useUnblock = (): ApiMutation<Safety['unblock']> => useApiMutation(safetyApi.unblock);
export const useReport = (): ApiMutation<Safety['report']> => useApiMutation(safetyApi.report);

export const useReports = (status: ReportQuery['status']): ApiPages<Safety['reports']> =>
  useApiPages(safetyApi.reports, { query: { status } });

export const useSetReportHandled = (): ApiMutation<Safety['setHandled']> =>
  useApiMutation(safetyApi.setHandled, { refresh: [safetyApi.reports] });
