import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Category } from '@squash/core/categories/categories';
import type {
  ChangedField,
  Disruption,
  TournamentSource,
} from '@squash/core/tournaments/tournament';
import { users } from '../accounts/tables';
import { idColumn, instantColumn } from '../platform/columns';

/** Written only through `save.ts`, and never deleted from: each server's copy relies on both. */
export const tournaments = pgTable(
  'tournaments',
  {
    id: idColumn(),
    /** The ID in the federation's own file. */
    externalId: text(),
    source: text().$type<TournamentSource>().notNull(),
    organiserId: uuid().references(() => users.id),
    name: text().notNull(),
    city: text(),
    countryCode: text(),
    venue: text(),
    categories: text().array().$type<Category[]>().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    entryOpen: date(),
    entryClose: date(),
    level: text(),
    fee: text(),
    entryUrl: text(),
    disruption: text().$type<Disruption>(),
    drawOut: boolean().notNull(),
    entriesOpenAt: instantColumn(),
    entriesCloseAt: instantColumn(),
    startsAt: instantColumn().notNull(),
    endsAt: instantColumn().notNull(),
    sample: boolean().notNull(),
    /** How often the facts have changed. */
    edits: integer().notNull(),
    /** The write that last touched the row. Writes take turns, so it rises in commit order. */
    revision: integer().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (tournament) => [
    index().on(tournament.revision, tournament.id),
    check('tournament_runs_forwards', sql`${tournament.startDate} <= ${tournament.endDate}`),
  ],
);
export type TournamentRow = typeof tournaments.$inferSelect;

export const tournamentChanges = pgTable(
  'tournament_changes',
  {
    position: bigserial({ mode: 'number' }).primaryKey(),
    tournamentId: uuid()
      .notNull()
      .references(() => tournaments.id),
    field: text().$type<ChangedField>().notNull(),
    from: text('old_value'),
    to: text('new_value'),
    at: instantColumn().notNull(),
  },
  (change) => [index().on(change.tournamentId, change.position)],
);

/** The statuses that watchers are told of when a tournament reaches them. */
export const MILESTONES = ['entries_open', 'live'] as const;
export type Milestone = (typeof MILESTONES)[number];

export const watches = pgTable(
  'watches',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tournamentId: uuid()
      .notNull()
      .references(() => tournaments.id),
    /** When watching began or the deadline last moved. Reminders due before it are not sent. */
    armedAt: instantColumn().notNull(),
    reminded7: boolean().notNull().default(false),
    reminded3: boolean().notNull().default(false),
    /** The milestone that the watcher already knows of. */
    knownMilestone: text({ enum: MILESTONES }),
  },
  (watch) => [unique().on(watch.userId, watch.tournamentId), index().on(watch.tournamentId)],
);
