import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { byId, day, instant, optionalText, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { category } from '../categories/categories';
import { matchFormat } from '../scoring/format';
import { drawEntry, drawMatch } from './drawMatch';

export const onDraw = byId.extend({ category });
const inCategory = pageQuery.extend({ category: category.optional() });

export const playOverview = z.object({
  /** The day at the venue. */
  today: day,
  timeZone: z.string(),
  categories: z.array(z.object({ category, entries: z.number(), drawn: z.boolean() })),
  days: z.array(day),
  /** Some matches have no day yet. */
  unscheduled: z.boolean(),
  /** The caller's own entries and invitations. */
  own: z.array(drawEntry),
  organises: z.boolean(),
});
export type PlayOverview = z.output<typeof playOverview>;

/** The matches of one round of one category on one day. */
export const playSession = z.object({
  day: day.nullable(),
  category,
  round: z.string(),
  firstTime: z.string().nullable(),
  lastTime: z.string().nullable(),
  matches: z.number(),
  finished: z.number(),
});
export type PlaySession = z.output<typeof playSession>;

export const orderOfPlayQuery = inCategory.extend({
  /** `none` lists the matches that have no day yet. */
  day: z.union([day, z.literal('none')], 'Give a day as YYYY-MM-DD, or none').optional(),
  by: z.enum(['time', 'court']).default('time'),
});
export type OrderOfPlayQuery = z.output<typeof orderOfPlayQuery>;

export const resultsQuery = inCategory;
export const entriesQuery = inCategory.extend({ q: optionalText('Search', 80).optional() });

const consolePlayer = z.object({ userId: uuid.nullable(), name: z.string() });

export const drawMatchDetail = drawMatch.extend({
  timeZone: z.string(),
  organises: z.boolean(),
  /** Matches further on that have begun or ended, which a change of winner would clear. */
  laterMatches: z.number(),
  /** What the console needs. Null unless the caller may mark the match and it is still to finish. */
  marking: z
    .object({ players: z.object({ A: consolePlayer, B: consolePlayer }), format: matchFormat })
    .nullable(),
});
export type DrawMatchDetail = z.output<typeof drawMatchDetail>;

export const nextMatch = drawMatch.extend({
  playingAs: z.enum(['A', 'B']),
  /** When the tournament ends, after which a saved copy is stale. */
  endsAt: instant,
});
export type NextMatch = z.output<typeof nextMatch>;

const access = 'user';

export const drawsApi = {
  overview: endpoint({
    method: 'GET',
    path: '/tournaments/:id/play',
    summary: 'A tournament’s categories and days of play, and the caller’s part in it',
    access,
    params: byId,
    reply: playOverview,
  }),
  draw: endpoint({
    method: 'GET',
    path: '/tournaments/:id/draws/:category',
    summary: 'Every match of one category’s draw, byes included',
    access,
    params: onDraw,
    reply: z.object({ items: z.array(drawMatch) }),
  }),
  schedule: endpoint({
    method: 'GET',
    path: '/tournaments/:id/schedule',
    summary: 'Which rounds are played on which day',
    access,
    params: byId,
    reply: z.object({ items: z.array(playSession) }),
  }),
  orderOfPlay: endpoint({
    method: 'GET',
    path: '/tournaments/:id/matches',
    summary: 'The order of play, by time or court by court',
    access,
    params: byId,
    query: orderOfPlayQuery,
    reply: pageOf(drawMatch),
  }),
  results: endpoint({
    method: 'GET',
    path: '/tournaments/:id/results',
    summary: 'Finished matches, latest first',
    access,
    params: byId,
    query: resultsQuery,
    reply: pageOf(drawMatch),
  }),
  entries: endpoint({
    method: 'GET',
    path: '/tournaments/:id/entries',
    summary: 'The players entered, seeds first',
    access,
    params: byId,
    query: entriesQuery,
    reply: pageOf(drawEntry),
  }),
  match: endpoint({
    method: 'GET',
    path: '/draw-matches/:id',
    summary: 'One match of a draw',
    access,
    params: byId,
    reply: drawMatchDetail,
  }),
  nextMatches: endpoint({
    method: 'GET',
    path: '/me/next-matches',
    summary: 'The caller’s next match in each draw, soonest first',
    access,
    reply: z.object({ items: z.array(nextMatch) }),
  }),
};
