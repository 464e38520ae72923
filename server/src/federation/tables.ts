import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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
