import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instantColumn } from '../platform/columns';

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    requestedAt: instantColumn().notNull(),
    status: text({ enum: ['open', 'done'] })
      .notNull()
      .default('open'),
  },
  (request) => [index().on(request.status, request.requestedAt)],
);
