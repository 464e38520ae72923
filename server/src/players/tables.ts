import { sql } from 'drizzle-orm';
import {
  bigserial,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { SKILL_LEVELS } from '@squash/core/accounts/profile';
import { REQUEST_STATUSES } from '@squash/core/players/requests';
import type { ReportReason } from '@squash/core/players/safety';
import { users } from '../accounts/tables';
import { idColumn, instantColumn } from '../platform/columns';
import { clubs } from '../venues/tables';

export const playRequests = pgTable(
  'play_requests',
  {
    id: idColumn(),
    fromId: uuid()
      .notNull()
      .references(() => users.id),
    toId: uuid()
      .notNull()
      .references(() => users.id),
    note: text().notNull(),
    status: text({ enum: REQUEST_STATUSES }).notNull(),
    createdAt: instantColumn().notNull(),
    expiresAt: instantColumn().notNull(),
    /** Set by a decline. */
    resendAt: instantColumn(),
    /** The latest answer or message. */
    changedAt: instantColumn().notNull(),
    /** Which of the two has not seen the latest message. */
    unreadBy: uuid(),
  },
  (request) => [
    index().on(request.fromId, request.toId),
    index().on(request.toId, request.changedAt),
    index('pending_requests')
      .on(request.expiresAt)
      .where(sql`${request.status} = 'pending'`),
    uniqueIndex('one_standing_request_per_pair')
      .on(
        sql`least(${request.fromId}, ${request.toId})`,
        sql`greatest(${request.fromId}, ${request.toId})`,
      )
      .where(sql`${request.status} in ('pending', 'accepted')`),
    check('no_asking_oneself', sql`${request.fromId} <> ${request.toId}`),
  ],
);
export type RequestRow = typeof playRequests.$inferSelect;

export const requestMessages = pgTable(
  'request_messages',
  {
    id: idColumn(),
    position: bigserial({ mode: 'number' }).notNull(),
    requestId: uuid()
      .notNull()
      .references(() => playRequests.id, { onDelete: 'cascade' }),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    at: instantColumn().notNull(),
  },
  (message) => [index().on(message.requestId, message.position)],
);

export const playerReports = pgTable(
  'player_reports',
  {
    id: idColumn(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    playerId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text().$type<ReportReason>().notNull(),
    details: text().notNull(),
    createdAt: instantColumn().notNull(),
    handledAt: instantColumn(),
  },
  (report) => [index().on(report.createdAt, report.id)],
);

export const openGames = pgTable(
  'open_games',
  {
    id: idColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    startsAt: instantColumn().notNull(),
    level: text({ enum: SKILL_LEVELS }).notNull(),
    spots: integer().notNull(),
    cancelledAt: instantColumn(),
  },
  (game) => [
    index().on(game.clubId, game.startsAt),
    index().on(game.hostId, game.startsAt),
    index().on(game.startsAt),
  ],
);
export type GameRow = typeof openGames.$inferSelect;

export const openGamePlayers = pgTable(
  'open_game_players',
  {
    gameId: uuid()
      .notNull()
      .references(() => openGames.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    joinedAt: instantColumn().notNull(),
  },
  (spot) => [primaryKey({ columns: [spot.gameId, spot.userId] }), index().on(spot.userId)],
);
