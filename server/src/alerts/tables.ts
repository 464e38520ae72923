import { bigserial, boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { AlertKind } from '@squash/core/alerts/api';
import { users } from '../accounts/tables';
import { idColumn, instantColumn } from '../platform/columns';

export const alerts = pgTable(
  'alerts',
  {
    id: idColumn(),
    position: bigserial({ mode: 'number' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<AlertKind>().notNull(),
    text: text().notNull(),
    link: text(),
    key: text().notNull(),
    /** The people whom the text names, so that it goes when one of them is purged. */
    mentions: uuid().array().notNull().default([]),
    read: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  (alert) => [unique().on(alert.userId, alert.key), index().on(alert.userId, alert.position)],
);
