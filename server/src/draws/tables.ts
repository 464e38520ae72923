import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Category } from '@squash/core/categories/categories';
import type {
  BestOf,
  DrawEnding,
  DrawMatchStatus,
  EntryStatus,
} from '@squash/core/draws/drawMatch';
import type { PlayerKey, ServiceBox } from '@squash/core/scoring/format';
import type { GameScore } from '@squash/core/scoring/game';
import { users } from '../accounts/tables';
import { federationPlayers } from '../federation/tables';
import { matches } from '../matches/tables';
import { idColumn, instantColumn } from '../platform/columns';
import { tournaments } from '../tournaments/tables';

export const entries = pgTable(
  'draw_entries',
  {
    id: idColumn(),
    tournamentId: uuid()
      .notNull()
      .references(() => tournaments.id),
    category: text().$type<Category>().notNull(),
    playerId: uuid().references(() => federationPlayers.id),
    /** A local player. Both this and `playerId` are null once that account is purged. */
    userId: uuid().references(() => users.id),
    seed: integer(),
    club: text(),
    status: text().$type<EntryStatus>().notNull().default('entered'),
  },
  (entry) => [
    unique('one_entry_per_player').on(entry.tournamentId, entry.category, entry.playerId),
    unique('one_entry_per_account').on(entry.tournamentId, entry.category, entry.userId),
    index().on(entry.playerId),
    index().on(entry.userId),
    check(
      'entry_is_federation_or_local',
      sql`${entry.playerId} is null or ${entry.userId} is null`,
    ),
  ],
);
export type EntryRow = typeof entries.$inferSelect;

/** Every position of a draw has a row. Only `sheet.ts` and `liveScore.ts` write here. */
export const drawMatches = pgTable(
  'draw_matches',
  {
    id: idColumn(),
    tournamentId: uuid()
      .notNull()
      .references(() => tournaments.id),
    category: text().$type<Category>().notNull(),
    round: integer().notNull(),
    /** How many rounds the draw has. */
    rounds: integer().notNull(),
    slot: integer().notNull(),
    bestOf: integer().$type<BestOf>().notNull(),
    entryAId: uuid('entry_a_id').references(() => entries.id),
    entryBId: uuid('entry_b_id').references(() => entries.id),
    byeA: boolean().notNull(),
    byeB: boolean().notNull(),

    court: text(),
    /** The day and the time on the clocks at the venue. */
    day: date(),
    time: text(),

    status: text().$type<DrawMatchStatus>().notNull(),
    games: jsonb().$type<GameScore[]>().notNull(),
    winner: text().$type<PlayerKey>(),
    ending: text().$type<DrawEnding>(),
    server: text().$type<PlayerKey>(),
    side: text().$type<ServiceBox>(),
    scoreAt: instantColumn(),
    /** `day` and `time` as an instant. */
    scheduledAt: instantColumn(),
    /** The result has been passed to match history. */
    recorded: boolean().notNull(),
    matchId: uuid().references(() => matches.id, { onDelete: 'set null' }),
  },
  (match) => [
    unique('one_match_per_position').on(
      match.tournamentId,
      match.category,
      match.round,
      match.slot,
    ),
    index().on(match.entryAId),
    index().on(match.entryBId),
    index().on(match.matchId),
    check(
      'a_finished_match_has_an_ending',
      sql`(${match.status} = 'done') = (${match.ending} is not null)`,
    ),
  ],
);
export type DrawMatchRow = typeof drawMatches.$inferSelect;

export const referees = pgTable(
  'tournament_referees',
  {
    tournamentId: uuid()
      .notNull()
      .references(() => tournaments.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (referee) => [
    primaryKey({ columns: [referee.tournamentId, referee.userId] }),
    index().on(referee.userId),
  ],
);

export const courtStreams = pgTable(
  'court_streams',
  {
    tournamentId: uuid()
      .notNull()
      .references(() => tournaments.id),
    court: text().notNull(),
    url: text().notNull(),
  },
  (stream) => [primaryKey({ columns: [stream.tournamentId, stream.court] })],
);
