import { bigserial, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { idColumn, instantColumn } from '../platform/columns';

export const supportThreads = pgTable(
  'support_threads',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    /** When the oldest unanswered message arrived. */
    waitingSince: instantColumn(),
    latestAt: instantColumn().notNull(),
  },
  (thread) => [
    index().on(thread.waitingSince, thread.userId),
    index().on(thread.latestAt, thread.userId),
  ],
);

export const supportMessages = pgTable(
  'support_messages',
  {
    id: idColumn(),
    position: bigserial({ mode: 'number' }),
    userId: uuid()
      .notNull()
      .references(() => supportThreads.userId, { onDelete: 'cascade' }),
    /** Anyone but the thread's own person is staff. */
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    at: instantColumn().notNull(),
  },
  (message) => [index().on(message.userId, message.position), index().on(message.senderId)],
);
export type SupportMessageRow = typeof supportMessages.$inferSelect;
