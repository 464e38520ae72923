import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { KnockoutLines } from '@squash/core/leagues/knockouts';
import type { LeagueSettings, TieStage } from '@squash/core/leagues/league';
import type { TieSide, TieTally } from '@squash/core/leagues/tally';
import type { FinalResult } from '@squash/core/matches/result';
import { users } from '../accounts/tables';
import { matches } from '../matches/tables';
import { idColumn, instantColumn } from '../platform/columns';
import { clubs } from '../venues/tables';

export const leagues = pgTable(
  'leagues',
  {
    id: idColumn(),
    name: text().notNull(),
    season: text().notNull(),
    organiserId: uuid()
      .notNull()
      .references(() => users.id),
    groupCount: integer().notNull(),
    rubbersPerTie: integer().notNull(),
    bestOf: integer().$type<LeagueSettings['bestOf']>().notNull(),
    /** The zone of the times in alerts, and of the day that a rubber was played. */
    timeZone: text().notNull(),
    /** Null until every group has finished. */
    knockoutLines: jsonb().$type<KnockoutLines>(),
    sample: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
    fixturesAt: instantColumn(),
    finished: boolean().notNull().default(false),
  },
  (league) => [index().on(league.organiserId)],
);
export type LeagueRow = typeof leagues.$inferSelect;

export const teams = pgTable(
  'league_teams',
  {
    id: idColumn(),
    leagueId: uuid()
      .notNull()
      .references(() => leagues.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    group: integer('group_number').notNull(),
    captainId: uuid()
      .notNull()
      .references(() => users.id),
    /** In team order. */
    playerIds: uuid().array().notNull(),
  },
  (team) => [
    uniqueIndex('one_team_per_name').on(team.leagueId, team.name),
    index('teams_of_player').using('gin', team.playerIds),
  ],
);
export type TeamRow = typeof teams.$inferSelect;

export const ties = pgTable(
  'league_ties',
  {
    id: idColumn(),
    leagueId: uuid()
      .notNull()
      .references(() => leagues.id, { onDelete: 'cascade' }),
    stage: text().$type<TieStage>().notNull(),
    round: integer().notNull(),
    /** The place in a knockout round. In the group stage, just a running number. */
    slot: integer().notNull(),
    homeTeamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    awayTeamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    scheduledAt: instantColumn(),
    venueId: uuid().references(() => clubs.id, { onDelete: 'set null' }),
    homeLineUp: uuid().array(),
    awayLineUp: uuid().array(),
    refereeIds: uuid().array().notNull().default([]),
    finalisedAt: instantColumn(),
    awardedTo: text().$type<TieSide>(),

    /** These three follow from the rubbers, and spare a league's page from reading them. */
    begun: boolean().notNull().default(false),
    tally: jsonb().$type<TieTally>().notNull(),
    winner: text().$type<TieSide>(),
  },
  (tie) => [
    unique().on(tie.leagueId, tie.stage, tie.round, tie.slot),
    index().on(tie.homeTeamId),
    index().on(tie.awayTeamId),
    index('ties_to_come')
      .on(tie.scheduledAt)
      .where(sql`not ${tie.begun}`),
    index('ties_of_referee').using('gin', tie.refereeIds),
    check('two_different_teams', sql`${tie.homeTeamId} <> ${tie.awayTeamId}`),
  ],
);
export type TieRow = typeof ties.$inferSelect;

export const rubbers = pgTable(
  'league_rubbers',
  {
    id: idColumn(),
    tieId: uuid()
      .notNull()
      .references(() => ties.id, { onDelete: 'cascade' }),
    order: integer('position').notNull(),
    result: jsonb().$type<FinalResult>(),
    matchId: uuid().references(() => matches.id, { onDelete: 'set null' }),
  },
  (rubber) => [unique().on(rubber.tieId, rubber.order), index().on(rubber.matchId)],
);
