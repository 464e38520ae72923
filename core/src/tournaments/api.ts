import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { byId, countryCode, day, done, instant, optionalText, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { CATEGORIES, category } from '../categories/categories';
import { tournament, tournamentDraft, tournamentSource, tournamentWithHistory } from './tournament';

/** The most that a phone keeps for use with no network. */
export const MAX_SEASON_SIZE = 2500;
export const MAX_WATCHED = 1000;
export const MAX_FILTER_CITIES = 50;
export const MAX_SEARCH_LENGTH = 100;

/** A query key that may be given any number of times. Blank values are passed over. */
const repeated = z
  .union([z.string(), z.array(z.string())])
  .optional()
  .transform((values) => [values ?? []].flat().filter((value) => value.trim() !== ''));

const unlessBlank = (
  field: z.ZodType<string, string>,
): z.ZodOptional<z.ZodType<string | undefined, string>> =>
  z
    .string()
    .transform((value): string | undefined => value || undefined)
    .pipe(field.optional())
    .optional();

const flag = z.union([z.boolean(), z.stringbool()], 'Give true or false').default(false);

/** An age group with no gender, such as U15 or O45, means both. */
function withBothGenders(typed: string): string[] {
  const code = typed.trim().toUpperCase();
  const both = /^[UO]\d/.test(code) ? CATEGORIES.filter((known) => known.slice(1) === code) : [];
  return both.length > 0 ? both : [code];
}

const filterFields = z.object({
  city: repeated.pipe(
    z
      .array(optionalText('City', 100))
      .max(MAX_FILTER_CITIES, `Choose up to ${MAX_FILTER_CITIES} cities`),
  ),
  category: repeated
    .transform((codes) => [...new Set(codes.flatMap(withBothGenders))])
    .pipe(z.array(category)),
  from: unlessBlank(day),
  to: unlessBlank(day),
  country: unlessBlank(countryCode),
  q: optionalText('Search', MAX_SEARCH_LENGTH).optional(),
  source: tournamentSource.optional(),
  entriesOpen: flag,
  /** Needs a session. */
  watching: flag,
  /** Only what has finished, latest first. */
  past: flag,
});

const runsForwards = ({ from, to }: { from?: string; to?: string }): boolean =>
  !from || !to || from <= to;
const BACKWARDS = { path: ['to'], error: 'The last day is before the first' };

export const calendarFilter = filterFields.refine(runsForwards, BACKWARDS);
export type CalendarFilter = z.output<typeof calendarFilter>;

/** How many tournaments each option would give, with the other filters as they are. */
export const optionCounts = z.object({
  cities: z.array(z.object({ city: z.string(), count: z.number() })),
  countries: z.array(z.object({ countryCode: z.string(), count: z.number() })),
  /** With neither a city nor a country chosen. */
  anywhere: z.number(),
  categories: z.partialRecord(category, z.number()),
  dates: z.object({
    any: z.number(),
    weekend: z.number(),
    month: z.number(),
    quarter: z.number(),
    past: z.number(),
  }),
  views: z.object({ all: z.number(), entriesOpen: z.number(), watching: z.number() }),
});
export type OptionCounts = z.output<typeof optionCounts>;

export const season = z.object({
  now: instant,
  /** False when more than `MAX_SEASON_SIZE` are to come, and only the soonest are here. */
  complete: z.boolean(),
  items: z.array(tournament),
});
export type Season = z.output<typeof season>;

export const plannedReminder = z.object({
  /** The key that the alert will have when the server raises it. */
  key: z.string(),
  at: instant,
  text: z.string(),
  link: z.string(),
});
export type PlannedReminder = z.output<typeof plannedReminder>;

export const tournamentsApi = {
  list: endpoint({
    method: 'GET',
    path: '/tournaments',
    summary: 'Tournaments by city, category and date. With no dates, those that have not finished',
    access: 'optional',
    query: filterFields.extend(pageQuery.shape).refine(runsForwards, BACKWARDS),
    reply: pageOf(tournament).extend({ total: z.number() }),
  }),
  counts: endpoint({
    method: 'GET',
    path: '/tournaments/counts',
    summary: 'How many tournaments each filter option would give. Date presets start from `today`',
    access: 'optional',
    query: filterFields.extend({ today: day.optional() }).refine(runsForwards, BACKWARDS),
    reply: optionCounts,
  }),
  season: endpoint({
    method: 'GET',
    path: '/tournaments/season',
    summary: 'Every tournament that has not finished, in order, to keep for use with no network',
    access: 'public',
    reply: season,
  }),
  feed: endpoint({
    method: 'GET',
    path: '/tournaments.ics',
    summary: 'The same filters as an iCalendar feed',
    access: 'optional',
    query: calendarFilter,
    reply: z.string(),
  }),
  detail: endpoint({
    method: 'GET',
    path: '/tournaments/:id',
    summary: 'One tournament, with what has changed about it',
    access: 'public',
    params: byId,
    reply: tournamentWithHistory,
  }),
  calendarFile: endpoint({
    method: 'GET',
    path: '/tournaments/:id/calendar.ics',
    summary: 'One tournament as an iCalendar file',
    access: 'public',
    params: byId,
    reply: z.string(),
  }),
  watch: endpoint({
    method: 'PUT',
    path: '/tournaments/:id/watch',
    summary: 'Put a tournament on your watch list',
    access: 'user',
    params: byId,
    reply: done,
  }),
  unwatch: endpoint({
    method: 'DELETE',
    path: '/tournaments/:id/watch',
    summary: 'Take a tournament off your watch list',
    access: 'user',
    params: byId,
    reply: done,
  }),
  watched: endpoint({
    method: 'GET',
    path: '/me/watches',
    summary: 'The IDs on your watch list. `GET /tournaments?watching=true` lists the tournaments',
    access: 'user',
    reply: z.object({ ids: z.array(uuid) }),
  }),
  outlook: endpoint({
    method: 'GET',
    path: '/me/tournaments',
    summary: 'Watched tournaments that are to come, and a suggestion if there are none',
    access: 'user',
    reply: z.object({
      now: instant,
      /** Watched, with a deadline still ahead, neither cancelled nor postponed. Soonest first. */
      deadlines: z.array(tournament),
      suggestion: tournament.nullable(),
    }),
  }),
  reminders: endpoint({
    method: 'GET',
    path: '/me/reminders',
    summary: 'The next 60 reminders at most, soonest first, for a phone to schedule itself',
    access: 'user',
    reply: z.object({ items: z.array(plannedReminder) }),
  }),
  add: endpoint({
    method: 'POST',
    path: '/admin/tournaments',
    summary: 'Add a federation tournament',
    access: 'staff',
    body: tournamentDraft,
    reply: tournament,
  }),
  edit: endpoint({
    method: 'PUT',
    path: '/admin/tournaments/:id',
    summary: 'Replace the facts of a tournament. `disruption` cancels, postpones or restores it',
    access: 'staff',
    params: byId,
    body: tournamentDraft,
    reply: tournament,
  }),
};
