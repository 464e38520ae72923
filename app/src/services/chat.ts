import {
  chatMessageSent,
  type ChatEndpoints,
  type ChatMessage,
  type ThreadRef,
} from '@squash/core/chat/api';
import { useMemo, useRef, useState } from 'react';
import { useApiMutation, useApiPages, type ApiPages } from '../api/hooks';
import { newId } from '../api/newId';
import { usePollInterval, useSocketEvent } from '../api/socket';

export interface Chat {
  history: ApiPages<ChatEndpoints['history']>;
  /** Newest first. */
  messages: ChatMessage[];
  /** Rejects if the message may not have arrived. Sending the same text again stores it once. */
  send: (text: string) => Promise<void>;
}

/** One thread, kept up to date by the socket, or by polling while that is down. */
export function useChat(endpoints: ChatEndpoints, { kind, threadId }: ThreadRef): Chat {
  const params = { id: threadId };
  const history = useApiPages(
    endpoints.history,
    { params, query: { limit: 40 } },
    { refetchInterval: usePollInterval() },
  );

  // Kept beside the loaded pages, so that a slow reply cannot overwrite a newer message.
  const [arrived, setArrived] = useState<(ChatMessage & { threadId: string })[]>([]);
  const add = (message: ChatMessage): void =>
    setArrived((earlier) => [...earlier, { ...message, threadId }]);
  useSocketEvent(chatMessageSent, (message) => {
    if (message.kind === kind && message.threadId === threadId) add(message);
  });

  const { items } = history;
  const messages = useMemo(() => {
    const all = [...arrived.filter((message) => message.threadId === threadId), ...items];
    const once = new Map(all.map((message) => [message.id, message]));
    return [...once.values()].sort((a, b) => b.position - a.position);
  }, [arrived, items, threadId]);

  const post = useApiMutation(endpoints.send, { refresh: [], onSuccess: add });
  const unconfirmed = useRef<{ id: string; text: string }>(undefined);
  async function send(text: string): Promise<void> {
    if (unconfirmed.current?.text !== text) unconfirmed.current = { id: newId(), text };
    await post.mutateAsync({ params, body: unconfirmed.current });
    unconfirmed.current = undefined;
  }

  return { history, messages, send };
}
