import { sql } from 'drizzle-orm';
import { bigint, doublePrecision, index, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { matches } from '../matches/tables';
import { instantColumn } from '../platform/columns';

/** Every move of a rating, in the order of confirmation. */
export const ratingLedger = pgTable(
  'rating_ledger',
  {
    position: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    matchId: uuid()
      .notNull()
      .references(() => matches.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    change: doublePrecision().notNull(),
    at: instantColumn().notNull(),
    reversedAt: instantColumn(),
  },
  (entry) => [
    uniqueIndex('one_move_per_match')
      .on(entry.matchId, entry.userId)
      .where(sql`${entry.reversedAt} is null`),
    index('standing_moves')
      .on(entry.userId, entry.position)
      .where(sql`${entry.reversedAt} is null`),
  ],
);
