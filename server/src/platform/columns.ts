import type { HasDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  timestamp,
  uuid,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

export const idColumn = (): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> =>
  uuid().primaryKey().defaultRandom();

/** Has no default: times come from the server's clock, which tests can move. */
export const instantColumn = (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true });
