import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { CHALLENGE_STATUSES, type Rungs } from '@squash/core/ladders/rules';
import { users } from '../accounts/tables';
import { idColumn, instantColumn } from '../platform/columns';
import { clubs } from '../venues/tables';

export const ladders = pgTable('ladders', {
  id: idColumn(),
  clubId: uuid()
    .notNull()
    .unique()
    .references(() => clubs.id),
});

export const ladderPlayers = pgTable(
  'ladder_players',
  {
    ladderId: uuid()
      .notNull()
      .references(() => ladders.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Orders the ladder, and may have gaps. Positions are counted from it when it is read. */
    rung: integer().notNull(),
  },
  (entry) => [
    primaryKey({ columns: [entry.ladderId, entry.userId] }),
    unique().on(entry.ladderId, entry.rung),
    index().on(entry.userId),
  ],
);

export const challenges = pgTable(
  'challenges',
  {
    id: idColumn(),
    ladderId: uuid()
      .notNull()
      .references(() => ladders.id),
    challengerId: uuid()
      .notNull()
      .references(() => users.id),
    defenderId: uuid()
      .notNull()
      .references(() => users.id),
    status: text({ enum: CHALLENGE_STATUSES }).notNull().default('open'),
    deadline: instantColumn().notNull(),
    /** The rungs that its swap gave the two players, for as long as that swap stands. */
    awarded: jsonb().$type<Rungs>(),
  },
  (challenge) => [
    index().on(challenge.challengerId),
    index().on(challenge.defenderId),
    uniqueIndex('one_open_challenge_made')
      .on(challenge.ladderId, challenge.challengerId)
      .where(sql`${challenge.status} = 'open'`),
    uniqueIndex('one_open_challenge_received')
      .on(challenge.ladderId, challenge.defenderId)
      .where(sql`${challenge.status} = 'open'`),
    check('no_challenging_oneself', sql`${challenge.challengerId} <> ${challenge.defenderId}`),
  ],
);
export type ChallengeRow = typeof challenges.$inferSelect;
