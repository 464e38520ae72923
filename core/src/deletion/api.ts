import { endpoint } from '../api/endpoint';
import { done } from '../api/fields';

export const PURGE_WITHIN_DAYS = 30;

export const deletionApi = {
  request: endpoint({
    method: 'POST',
    path: '/me/deletion',
    summary: `End your sessions and hide your profile now, and erase your data within ${PURGE_WITHIN_DAYS} days`,
    access: 'user',
    reply: done,
  }),
};
