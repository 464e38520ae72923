import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { byId, done, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { category } from '../categories/categories';
import { tournament, tournamentDraft } from '../tournaments/tournament';

export const localDraft = tournamentDraft.refine(({ categories }) => categories.length > 0, {
  path: ['categories'],
  error: 'Choose at least one category',
});

export const localTournament = tournament.extend({
  part: z.enum(['organiser', 'invited', 'entered']),
});
export type LocalTournament = z.output<typeof localTournament>;

const access = 'user';

export const localApi = {
  own: endpoint({
    method: 'GET',
    path: '/local-tournaments',
    summary: 'The local tournaments that the caller runs, plays in or is invited to, latest first',
    access,
    query: pageQuery,
    reply: pageOf(localTournament),
  }),
  create: endpoint({
    method: 'POST',
    path: '/local-tournaments',
    summary: 'List a local tournament, with the caller as its organiser',
    access,
    body: localDraft,
    reply: tournament,
  }),
  edit: endpoint({
    method: 'PUT',
    path: '/local-tournaments/:id',
    summary: 'Change, postpone or cancel a local tournament',
    access,
    params: byId,
    body: localDraft,
    reply: tournament,
  }),
  invite: endpoint({
    method: 'POST',
    path: '/tournaments/:id/invitations',
    summary:
      'Invite a member to a local tournament. An organiser who names themself is entered at once.',
    access,
    params: byId,
    body: z.object({ userId: uuid, category }),
    reply: done,
  }),
  answer: endpoint({
    method: 'PUT',
    path: '/entries/:id/answer',
    summary: 'Accept or decline an invitation, until the draw is made',
    access,
    params: byId,
    body: z.object({ accept: z.boolean('Say whether you accept') }),
    reply: done,
  }),
};
