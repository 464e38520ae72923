import { z } from 'zod';
import { playerSummary } from '../accounts/profile';
import { endpoint } from '../api/endpoint';
import { byId, done, instant, optionalText, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { socketEvent } from '../api/socket';
import { chatHistory, chatSend } from '../chat/api';

export const MAX_NOTE_LENGTH = 200;
export const MAX_PENDING_REQUESTS = 10;
export const REQUEST_LIFE_DAYS = 14;
export const RESEND_WAIT_DAYS = 30;

/** `ended` follows a block, and stays after the block is lifted. */
export const REQUEST_STATUSES = [
  'pending',
  'accepted',
  'declined',
  'expired',
  'withdrawn',
  'ended',
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const playRequest = z.object({
  id: uuid,
  fromId: uuid,
  toId: uuid,
  note: z.string(),
  status: z.enum(REQUEST_STATUSES),
  createdAt: instant,
  expiresAt: instant,
  /** When the sender of a declined request may ask again. */
  resendAt: instant.nullable(),
  /** The other of the two players. */
  player: playerSummary,
  /** Theirs, present only while the request is accepted. Null if they gave none. */
  phone: z.string().nullable().optional(),
  /** The chat has a message that the caller has not seen. */
  unread: z.boolean(),
});
export type PlayRequest = z.output<typeof playRequest>;

export const requestDraft = z.object({
  toId: uuid,
  note: optionalText('The note', MAX_NOTE_LENGTH).nullish(),
});
export type RequestDraft = z.output<typeof requestDraft>;

export const REQUEST_BOXES = ['received', 'sent', 'accepted'] as const;
export type RequestBox = (typeof REQUEST_BOXES)[number];

/** Tells both players that a request between them has changed. */
export const requestsChanged = socketEvent<null>('requests:changed');

const onRequest = { access: 'user', params: byId, reply: playRequest } as const;

export const requestsApi = {
  send: endpoint({
    method: 'POST',
    path: '/requests',
    summary: 'Ask a player to play',
    access: 'user',
    body: requestDraft,
    reply: playRequest,
  }),
  list: endpoint({
    method: 'GET',
    path: '/requests',
    summary: 'Your requests, latest activity first: to answer, sent, accepted, or all',
    access: 'user',
    query: pageQuery.extend({ box: z.enum(REQUEST_BOXES).optional() }),
    reply: pageOf(playRequest),
  }),
  waiting: endpoint({
    method: 'GET',
    path: '/requests/waiting',
    summary: 'How many requests wait for your answer, and how many chats are unread',
    access: 'user',
    reply: z.object({ toAnswer: z.number(), unreadChats: z.number() }),
  }),
  read: endpoint({ ...onRequest, method: 'GET', path: '/requests/:id', summary: 'One request' }),
  accept: endpoint({
    ...onRequest,
    method: 'POST',
    path: '/requests/:id/accept',
    summary: 'Accept a request, which shares both phone numbers and opens a chat',
  }),
  decline: endpoint({
    ...onRequest,
    method: 'POST',
    path: '/requests/:id/decline',
    summary: 'Decline a request',
  }),
  withdraw: endpoint({
    ...onRequest,
    method: 'POST',
    path: '/requests/:id/withdraw',
    summary: 'Take back a request that has no answer yet',
  }),
};

export const requestChatApi = {
  history: endpoint({
    ...chatHistory,
    path: '/requests/:id/messages',
    summary: 'The chat of an accepted request, newest first',
  }),
  send: endpoint({ ...chatSend, path: '/requests/:id/messages', summary: 'Send a chat message' }),
  markRead: endpoint({
    method: 'POST',
    path: '/requests/:id/read',
    summary: 'Mark a chat as read',
    access: 'user',
    params: byId,
    reply: done,
  }),
};
