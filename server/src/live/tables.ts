import { boolean, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { FinalResult } from '@squash/core/matches/result';
import { drawMatches } from '../draws/tables';
import { instantColumn } from '../platform/columns';
import { tournaments } from '../tournaments/tables';

export const squoreFeeds = pgTable('squore_feeds', {
  tournamentId: uuid()
    .primaryKey()
    .references(() => tournaments.id),
  /** Not hashed, because staff must be able to read the address again. */
  secret: text().notNull().unique(),
});

/** The results that came from Squore, which alone it may change. */
export const squoreResults = pgTable('squore_results', {
  drawMatchId: uuid()
    .primaryKey()
    .references(() => drawMatches.id, { onDelete: 'cascade' }),
  result: jsonb().$type<FinalResult>().notNull(),
  /** The referee sent it as the result, so a late live score cannot reopen the match. */
  submitted: boolean().notNull(),
  at: instantColumn().notNull(),
});
export type SquoreResultRow = typeof squoreResults.$inferSelect;
