import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { Outcome } from '@squash/core/scoring/events';
import type { PlayerKey, ServiceBox } from '@squash/core/scoring/format';
import { matches } from '../matches/tables';
import { instantColumn } from '../platform/columns';

export const rallyEvents = pgTable(
  'rally_events',
  {
    matchId: uuid()
      .notNull()
      .references(() => matches.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    outcome: text().$type<Outcome>().notNull(),
    at: instantColumn().notNull(),
    server: text().$type<PlayerKey>(),
    side: text().$type<ServiceBox>(),
  },
  (event) => [primaryKey({ columns: [event.matchId, event.seq] })],
);
