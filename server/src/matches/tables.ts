import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import type { FixtureKind, MatchSource, MatchStatus } from '@squash/core/matches/match';
import type { FinalResult } from '@squash/core/matches/result';
import type { RallyEvent } from '@squash/core/scoring/events';
import type { MatchFormat, PlayerKey, ServiceBox } from '@squash/core/scoring/format';
import type { GameScore } from '@squash/core/scoring/game';
import type { MatchEnding } from '@squash/core/scoring/position';
import { users } from '../accounts/tables';
import { idColumn, instantColumn } from '../platform/columns';
import { clubs } from '../venues/tables';

export const matches = pgTable(
  'matches',
  {
    id: idColumn(),
    source: text().$type<MatchSource>().notNull(),
    status: text().$type<MatchStatus>().notNull(),
    date: date().notNull(),
    playerAId: uuid('player_a_id').references(() => users.id),
    playerBId: uuid('player_b_id').references(() => users.id),
    /** The name of a player who has no account. */
    guestA: text(),
    guestB: text(),
    venueId: uuid().references(() => clubs.id, { onDelete: 'set null' }),
    format: jsonb().$type<MatchFormat>().notNull(),
    games: jsonb().$type<GameScore[]>().notNull().default([]),
    winner: text().$type<PlayerKey>(),
    ending: text().$type<MatchEnding>(),

    /** Marked on the console, not typed. */
    marked: boolean().notNull().default(false),
    firstServer: text().$type<PlayerKey>().notNull().default('A'),
    revision: integer().notNull().default(0),
    server: text().$type<PlayerKey>(),
    side: text().$type<ServiceBox>(),
    eventCount: integer().notNull().default(0),

    fixtureKind: text().$type<FixtureKind>(),
    fixtureId: uuid(),
    fixtureLabel: text(),
    fixtureLink: text(),
    organiserId: uuid().references(() => users.id),
    /** A console match whose fixture had a result already keeps its log, and points at that result. */
    repeatOf: uuid().references((): AnyPgColumn => matches.id),

    /** Null for a result from an import or a feed. */
    enteredBy: uuid().references(() => users.id),
    /** Set only on a result that a player recorded for the opponent to confirm. */
    confirmBy: instantColumn(),
    confirmedAt: instantColumn(),
    settledAt: instantColumn(),
    createdAt: instantColumn().notNull(),
    changedAt: instantColumn().notNull(),
  },
  (match) => [
    index('matches_of_player_a').on(match.playerAId, match.date),
    index('matches_of_player_b').on(match.playerBId, match.date),
    index('matches_entered_by').on(match.enteredBy, match.createdAt),
    index('matches_open')
      .on(match.status, match.changedAt)
      .where(sql`${match.status} in ('live', 'disputed')`),
    uniqueIndex('one_result_per_fixture')
      .on(match.fixtureKind, match.fixtureId)
      .where(sql`${match.status} in ('pending', 'confirmed', 'disputed')`),
    check('two_different_players', sql`${match.playerAId} <> ${match.playerBId}`),
    check(
      'player_a_is_account_or_guest',
      sql`(${match.playerAId} is null) <> (${match.guestA} is null)`,
    ),
    check(
      'player_b_is_account_or_guest',
      sql`(${match.playerBId} is null) <> (${match.guestB} is null)`,
    ),
    check(
      'a_result_has_a_winner',
      sql`${match.status} in ('live', 'unfinished') or ${match.winner} is not null`,
    ),
  ],
);
export type MatchRow = typeof matches.$inferSelect;
export type NewMatch = typeof matches.$inferInsert;

export const disputes = pgTable(
  'match_disputes',
  {
    id: idColumn(),
    matchId: uuid()
      .notNull()
      .references(() => matches.id, { onDelete: 'cascade' }),
    raisedBy: uuid()
      .notNull()
      .references(() => users.id),
    /** Names the objection, so that a repeated request raises it once. */
    key: text().notNull(),
    reason: text().notNull(),
    otherResult: jsonb().$type<FinalResult>(),
    otherEvents: jsonb().$type<RallyEvent[]>(),
    raisedAt: instantColumn().notNull(),
    closedAt: instantColumn(),
  },
  (dispute) => [unique().on(dispute.matchId, dispute.key), index().on(dispute.raisedBy)],
);
