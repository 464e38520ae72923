import { z } from 'zod';
import { playerSummary } from '../accounts/profile';
import { endpoint } from '../api/endpoint';
import { byId, done, instant, optionalText, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';

export const REPORT_REASONS = {
  harassment: 'Harassment or abuse',
  spam: 'Spam',
  impersonation: 'Fake profile',
  child_safety: 'A child’s safety',
  other: 'Something else',
} as const;
export type ReportReason = keyof typeof REPORT_REASONS;
const reportReason = z.enum(Object.keys(REPORT_REASONS) as ReportReason[], 'Choose a reason');

export const reportDraft = z.object({
  reason: reportReason,
  details: optionalText('The details', 1000).default(''),
  block: z.boolean().default(false),
});
export type ReportDraft = z.output<typeof reportDraft>;

export const playerReport = z.object({
  id: uuid,
  reporter: playerSummary,
  player: playerSummary,
  reason: reportReason,
  details: z.string(),
  createdAt: instant,
  handledAt: instant.nullable(),
});
export type PlayerReport = z.output<typeof playerReport>;

export const reportQuery = pageQuery.extend({
  status: z.enum(['open', 'handled']).default('open'),
});
export type ReportQuery = z.output<typeof reportQuery>;

const onPlayer = { access: 'user', params: byId, reply: done } as const;

export const safetyApi = {
  block: endpoint({
    ...onPlayer,
    method: 'PUT',
    path: '/players/:id/block',
    summary: 'Block a player, which ends your chat and hides both phone numbers',
  }),
  unblock: endpoint({
    ...onPlayer,
    method: 'DELETE',
    path: '/players/:id/block',
    summary: 'Lift a block',
  }),
  blocked: endpoint({
    method: 'GET',
    path: '/me/blocked',
    summary: 'The players whom you have blocked',
    access: 'user',
    query: pageQuery,
    reply: pageOf(playerSummary),
  }),
  report: endpoint({
    ...onPlayer,
    method: 'POST',
    path: '/players/:id/report',
    summary: 'Report a player to staff',
    body: reportDraft,
  }),
  reports: endpoint({
    method: 'GET',
    path: '/admin/reports',
    summary: 'Reports about players, newest first',
    access: 'staff',
    query: reportQuery,
    reply: pageOf(playerReport),
  }),
  setHandled: endpoint({
    method: 'PATCH',
    path: '/admin/reports/:id',
    summary: 'Mark a report as handled, or open it again',
    access: 'staff',
    params: byId,
    body: z.object({ handled: z.boolean() }),
    reply: done,
  }),
};
