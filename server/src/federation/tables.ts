import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Category } from '@squash/core/categories/categories';
import { users } from '../accounts/tables';
import { idColumn } from '../platform/columns';

/** Someone whom the federation's files name. An account claims one by its `federationId`. */
export const federationPlayers = pgTable(
  'federation_players',
  {
    id: idColumn(),
    /** In capitals. Null when the files give none. */
    federationId: text().unique(),
    name: text().notNull(),
    /** The name in the form that files are compared by. */
    nameKey: text().notNull(),
    sample: boolean().notNull().default(false),
  },
  (player) => [
    index().on(player.nameKey, player.id),
    uniqueIndex('one_player_per_name_without_id')
      .on(player.nameKey)
      .where(sql`${player.federationId} is null`),
  ],
);
export type FederationPlayerRow = typeof federationPlayers.$inferSelect;

export const follows = pgTable(
  'follows',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    playerId: uuid()
      .notNull()
      .references(() => federationPlayers.id),
  },
  (follow) => [
    primaryKey({ columns: [follow.userId, follow.playerId] }),
    index().on(follow.playerId),
  ],
);

export const federationRanks = pgTable(
  'federation_ranks',
  {
    playerId: uuid()
      .notNull()
      .references(() => federationPlayers.id),
    category: text().$type<Category>().notNull(),
    /** `YYYY-MM` */
    month: text().notNull(),
    rank: integer().notNull(),
    points: doublePrecision(),
  },
  (rank) => [
    primaryKey({ columns: [rank.playerId, rank.category, rank.month] }),
    index().on(rank.month, rank.category, rank.rank),
  ],
);
export type RankRow = typeof federationRanks.$inferSelect;

/** The months that each category has ranks for, so that listing them reads no ranks. */
export const rankingLists = pgTable(
  'federation_ranking_lists',
  { category: text().$type<Category>().notNull(), month: text().notNull() },
  (list) => [primaryKey({ columns: [list.category, list.month] })],
);

export const federationTitles = pgTable(
  'federation_titles',
  {
    year: integer().notNull(),
    category: text().$type<Category>().notNull(),
    /** The tournament's name in the form that files are compared by. */
    tournamentKey: text().notNull(),
    tournamentName: text().notNull(),
    playerId: uuid()
      .notNull()
      .references(() => federationPlayers.id),
  },
  (title) => [
    primaryKey({ columns: [title.year, title.category, title.tournamentKey] }),
    index().on(title.playerId),
  ],
);
export type TitleRow = typeof federationTitles.$inferSelect;
