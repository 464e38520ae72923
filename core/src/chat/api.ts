import { z } from 'zod';
import { byId, instant, requiredText, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { socketEvent } from '../api/socket';

export const MAX_MESSAGE_LENGTH = 2000;

export const chatMessage = z.object({
  id: uuid,
  /** Grows with each message of a thread. */
  position: z.number(),
  senderId: uuid,
  senderName: z.string(),
  text: z.string(),
  at: instant,
});
export type ChatMessage = z.output<typeof chatMessage>;

export const messageDraft = z.object({
  /** Made by the sender, so that sending the same draft again stores it once. */
  id: uuid.optional(),
  text: requiredText('A message', MAX_MESSAGE_LENGTH),
});
export type MessageDraft = z.output<typeof messageDraft>;

export interface ThreadRef {
  kind: 'request' | 'support';
  /** The `:id` of the thread's routes. */
  threadId: string;
}

/** Sent to the accounts on both sides of a thread. */
export const chatMessageSent = socketEvent<ChatMessage & ThreadRef>('chat:message');

/** Spread these into an endpoint with its own path and summary. History is newest first. */
export const chatHistory = {
  method: 'GET',
  access: 'user',
  params: byId,
  query: pageQuery,
  reply: pageOf(chatMessage),
} as const;
export const chatSend = {
  method: 'POST',
  access: 'user',
  params: byId,
  body: messageDraft,
  reply: chatMessage,
} as const;

export interface ChatEndpoints {
  history: typeof chatHistory & { path: string; summary: string };
  send: typeof chatSend & { path: string; summary: string };
}
