import { z } from 'zod';
import { playerSummary } from '../accounts/profile';
import { endpoint } from '../api/endpoint';
import { byId, day, done, optionalText, uuid } from '../api/fields';
import { typedResult } from '../matches/result';
import { onDraw } from './api';
import { bestOf, MAX_DRAW_SIZE } from './drawMatch';
import { courtName } from './wording';

export const courtField = optionalText('Court', 40).transform(courtName);

const TIME_RULE = 'Give the time on the 24-hour clock, such as 09:30';
export const matchSlot = z
  .object({
    day: day.nullable(),
    time: z
      .string()
      .trim()
      .regex(/^([01]?\d|2[0-3])[:.]?[0-5]\d$/, TIME_RULE)
      .transform((time) => time.replace(/\D/, '').padStart(4, '0').replace(/^../, '$&:'))
      .nullable(),
    court: courtField.transform((court) => court || null).nullable(),
  })
  .refine((slot) => slot.day || !slot.time, { path: ['day'], error: 'A time needs a day' });
export type MatchSlot = z.output<typeof matchSlot>;

export const enteredResult = typedResult.extend({
  ending: z.enum([...typedResult.shape.ending.unwrap().options, 'absent']).default('played'),
});
export type EnteredResult = z.input<typeof enteredResult>;

const SEED_RULE = `A seed is a whole number from 1 to ${MAX_DRAW_SIZE}`;
export const seeding = z.object({
  seed: z.int(SEED_RULE).min(1, SEED_RULE).max(MAX_DRAW_SIZE, SEED_RULE).nullable(),
});

const onReferee = byId.extend({ userId: uuid });
const access = 'user';

/** For staff, and for the organiser of a local tournament. */
export const organiserApi = {
  reschedule: endpoint({
    method: 'PUT',
    path: '/draw-matches/:id/schedule',
    summary: 'Set a match’s day, time at the venue and court',
    access,
    params: byId,
    body: matchSlot,
    reply: done,
  }),
  enterResult: endpoint({
    method: 'PUT',
    path: '/draw-matches/:id/result',
    summary: 'Enter or correct a result. Later rounds follow.',
    access,
    params: byId,
    body: enteredResult,
    reply: done,
  }),
  clearResult: endpoint({
    method: 'DELETE',
    path: '/draw-matches/:id/result',
    summary: 'Remove a result or a live score, and what followed from it',
    access,
    params: byId,
    reply: done,
  }),
  makeDraw: endpoint({
    method: 'POST',
    path: '/tournaments/:id/draws/:category',
    summary: 'Make and publish a local tournament’s seeded knockout draw',
    access,
    params: onDraw,
    body: z.object({ bestOf: bestOf.default(5) }),
    reply: done,
  }),
  removeDraw: endpoint({
    method: 'DELETE',
    path: '/tournaments/:id/draws/:category',
    summary: 'Take down a draw in which no match has begun',
    access,
    params: onDraw,
    reply: done,
  }),
  seed: endpoint({
    method: 'PUT',
    path: '/entries/:id/seed',
    summary: 'Seed a player before the draw',
    access,
    params: byId,
    body: seeding,
    reply: done,
  }),
  removeEntry: endpoint({
    method: 'DELETE',
    path: '/entries/:id',
    summary: 'Remove an entry that is not in a draw',
    access,
    params: byId,
    reply: done,
  }),
  referees: endpoint({
    method: 'GET',
    path: '/tournaments/:id/referees',
    summary: 'The people named to mark a tournament’s matches',
    access,
    params: byId,
    reply: z.object({ items: z.array(playerSummary) }),
  }),
  nameReferee: endpoint({
    method: 'PUT',
    path: '/tournaments/:id/referees/:userId',
    summary: 'Let a member mark a tournament’s matches',
    access,
    params: onReferee,
    reply: done,
  }),
  dropReferee: endpoint({
    method: 'DELETE',
    path: '/tournaments/:id/referees/:userId',
    summary: 'Stop a member from marking a tournament’s matches',
    access,
    params: onReferee,
    reply: done,
  }),
};
