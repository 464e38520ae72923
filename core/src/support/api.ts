import { z } from 'zod';
import { playerSummary } from '../accounts/profile';
import { endpoint } from '../api/endpoint';
import { byId, done, instant, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { chatHistory, chatSend } from '../chat/api';

/** Staff answer under this name, never their own. */
export const TEAM_NAME = 'Squash Social team';

/** Each person has one thread with the team, and its ID is theirs. */
export const supportThread = z.object({
  id: uuid,
  player: playerSummary,
  /** The player has written since staff last answered or closed the thread. */
  waiting: z.boolean(),
  latestText: z.string(),
  latestAt: instant,
});
export type SupportThread = z.output<typeof supportThread>;

export const inboxView = z.enum(['waiting', 'all']);
export type InboxView = z.output<typeof inboxView>;

export const supportApi = {
  history: endpoint({
    ...chatHistory,
    path: '/support/:id/messages',
    summary: "A person's support chat, newest first. For that person and staff",
  }),
  send: endpoint({
    ...chatSend,
    path: '/support/:id/messages',
    summary: "Write to the team under your own ID or, as staff, answer under the player's",
  }),
  inbox: endpoint({
    method: 'GET',
    path: '/admin/support',
    summary: 'Support threads: those waiting, longest wait first, or all, latest first',
    access: 'staff',
    query: pageQuery.extend({ view: inboxView.default('waiting') }),
    reply: pageOf(supportThread),
  }),
  thread: endpoint({
    method: 'GET',
    path: '/admin/support/:id',
    summary: 'One support thread',
    access: 'staff',
    params: byId,
    reply: supportThread,
  }),
  close: endpoint({
    method: 'POST',
    path: '/admin/support/:id/close',
    summary: 'Take a thread that needs no answer off the waiting list',
    access: 'staff',
    params: byId,
    reply: done,
  }),
};
