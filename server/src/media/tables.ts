import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instantColumn } from '../platform/columns';

export const media = pgTable(
  'media',
  {
    url: text().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instantColumn().notNull(),
  },
  (file) => [index().on(file.ownerId)],
);
