import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { done, instant, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { socketEvent } from '../api/socket';

export const ALERT_TITLES = {
  entry_deadline: 'Entry deadline',
  entries_open: 'Entries open',
  tournament_changed: 'Tournament changed',
  tournament_started: 'Play starts',
  tournament_invite: 'Tournament invitation',
  draw_published: 'Draw published',
  result: 'Result',
  match_to_confirm: 'Match to confirm',
  match_confirmed: 'Match confirmed',
  match_disputed: 'Match disputed',
  play_request: 'Play request',
  chat_message: 'Message',
  open_game: 'Open game',
  league: 'League',
  ladder: 'Ladder',
  video: 'Video',
  support_reply: 'Support',
} as const;

export type AlertKind = keyof typeof ALERT_TITLES;
export const ALERT_KINDS = Object.keys(ALERT_TITLES) as AlertKind[];
export const alertKind = z.enum(ALERT_KINDS);

export const alert = z.object({
  id: uuid,
  kind: alertKind,
  text: z.string(),
  /** The app's path for what the alert is about, such as `/tournaments/<id>`. */
  link: z.string().nullable(),
  /** Names the occasion, so that a phone that scheduled it itself does not show it twice. */
  key: z.string(),
  createdAt: instant,
  read: z.boolean(),
});
export type Alert = z.output<typeof alert>;

/** Tells a signed-in socket that its alert list has grown. */
export const alertsChanged = socketEvent<null>('alerts:changed');

export const alertsApi = {
  list: endpoint({
    method: 'GET',
    path: '/alerts',
    summary: 'Your alerts, newest first',
    access: 'user',
    query: pageQuery,
    reply: pageOf(alert).extend({ unread: z.number() }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/alerts/read',
    summary: 'Mark the given alerts as read, or all of them',
    access: 'user',
    body: z.object({ ids: z.array(uuid).max(200).optional() }),
    reply: done,
  }),
};
