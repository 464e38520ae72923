import { z } from 'zod';
import {
  countryCode,
  day,
  instant,
  optionalText,
  requiredText,
  uuid,
  webLink,
} from '../api/fields';
import { CATEGORIES, category, sortCategories } from '../categories/categories';

export const tournamentStatus = z.enum([
  'upcoming',
  'entries_open',
  'draw_out',
  'live',
  'finished',
  'cancelled',
  'postponed',
]);
export type TournamentStatus = z.output<typeof tournamentStatus>;

export const tournamentSource = z.enum(['federation', 'local']);
export type TournamentSource = z.output<typeof tournamentSource>;

export const disruption = z.enum(['cancelled', 'postponed']);
export type Disruption = z.output<typeof disruption>;

/** What is announced about a tournament. Whatever is not known yet is null. */
export const tournamentFacts = z.object({
  name: z.string(),
  city: z.string().nullable(),
  countryCode: z.string().nullable(),
  venue: z.string().nullable(),
  categories: z.array(category),
  startDate: day,
  endDate: day,
  entryOpen: day.nullable(),
  entryClose: day.nullable(),
  /** A number of stars, "1" to "7", or a word such as "Gold". */
  level: z.string().nullable(),
  /** As people read it, such as "₹2,500". */
  fee: z.string().nullable(),
  entryUrl: z.string().nullable(),
  disruption: disruption.nullable(),
});
export type TournamentFacts = z.output<typeof tournamentFacts>;

/** The days as instants in the tournament's own zone, so that a phone needs no zone rules. */
export const tournamentMoments = z.object({
  /** The midnight that begins `entryOpen`. */
  entriesOpenAt: instant.nullable(),
  /** The midnight that ends `entryClose`. */
  entriesCloseAt: instant.nullable(),
  /** The midnight that begins `startDate`. */
  startsAt: instant,
  /** The midnight that ends `endDate`. */
  endsAt: instant,
});
export type TournamentMoments = z.output<typeof tournamentMoments>;

/** Public, so it names no person. */
export const tournament = z.object({
  id: uuid,
  ...tournamentFacts.shape,
  source: tournamentSource,
  organiserId: uuid.nullable(),
  /** As of the reply. A stored copy works it out again with `statusAt`. */
  status: tournamentStatus,
  drawOut: z.boolean(),
  ...tournamentMoments.shape,
  sample: z.boolean(),
  updatedAt: instant,
});
export type Tournament = z.output<typeof tournament>;

/** A tournament as it is stored: its status follows from the clock. */
export type StoredTournament = Omit<Tournament, 'status'>;

const isBlank = (value: unknown): boolean => typeof value === 'string' && value.trim() === '';

/** Left out, null and blank all mean "to be announced". */
const announced = (
  field: z.ZodType<string, string>,
): z.ZodType<string | null, string | null | undefined> =>
  z
    .string()
    .nullish()
    .transform((value) => (value === undefined || isBlank(value) ? null : value))
    .pipe(field.nullable());

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2199;

const seasonDay = z
  .string('Choose a date')
  .pipe(day)
  .refine(
    (value) => value >= `${FIRST_YEAR}` && value < `${LAST_YEAR + 1}`,
    `Give a year from ${FIRST_YEAR} to ${LAST_YEAR}`,
  );

/** The draft's fields, without the rules that compare them. */
export const draftFields = z.object({
  name: requiredText('Name', 200),
  city: announced(optionalText('City', 100)),
  countryCode: announced(countryCode),
  venue: announced(optionalText('Venue', 200)),
  categories: z.array(category).max(CATEGORIES.length).default([]).transform(sortCategories),
  startDate: seasonDay,
  endDate: seasonDay,
  entryOpen: announced(seasonDay),
  entryClose: announced(seasonDay),
  level: announced(
    optionalText('Level', 40).regex(
      /^([1-7]|.*\D.*)$/,
      'Give 1 to 7 stars, or a word such as Gold',
    ),
  ),
  fee: announced(optionalText('Entry fee', 100)),
  entryUrl: announced(z.string().trim().pipe(webLink)),
  disruption: disruption.nullable().default(null),
});

/** What staff type or import. It parses to `TournamentFacts`. */
export const tournamentDraft = draftFields
  .refine((draft) => draft.endDate >= draft.startDate, {
    path: ['endDate'],
    error: 'The tournament ends before it starts',
  })
  .refine(({ entryOpen, entryClose }) => !entryOpen || !entryClose || entryOpen <= entryClose, {
    path: ['entryClose'],
    error: 'Entries close before they open',
  });
export type TournamentDraft = z.input<typeof tournamentDraft>;

export const changedField = z.enum([
  'name',
  'dates',
  'city',
  'countryCode',
  'venue',
  'categories',
  'entryOpen',
  'entryClose',
  'level',
  'fee',
  'entryUrl',
  'disruption',
]);
export type ChangedField = z.output<typeof changedField>;

/** One fact, old and new, as people read them. Null is "to be announced". */
export const factChange = z.object({
  field: changedField,
  from: z.string().nullable(),
  to: z.string().nullable(),
});
export type FactChange = z.output<typeof factChange>;

export const recordedChange = factChange.extend({ at: instant });
export type RecordedChange = z.output<typeof recordedChange>;

export const tournamentWithHistory = tournament.extend({
  /** Newest first, at most 50. */
  changes: z.array(recordedChange),
});
export type TournamentWithHistory = z.output<typeof tournamentWithHistory>;
