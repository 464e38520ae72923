import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { SKILL_LEVELS, STARTING_RATING } from '@squash/core/accounts/profile';
import type { AlertKind } from '@squash/core/alerts/api';
import type { Category } from '@squash/core/categories/categories';
import { idColumn, instantColumn } from '../platform/columns';

/** A name's words in lower case, for searches. Full stops and hyphens part words, as spaces do. */
export const wordsOfName = (name: SQLWrapper): SQL =>
  sql`array_to_tsvector(array_remove(string_to_array(translate(lower(${name}), '.-()', '    '), ' '), ''))`;

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    /** Null once the account is purged. */
    email: text().unique(),
    /** Empty until the profile is set up. */
    name: text().notNull().default(''),
    photoUrl: text(),
    city: text().notNull().default(''),
    /** The city in the form that searches compare. */
    cityKey: text().notNull().default(''),
    countryCode: text().notNull().default('IN'),
    timeZone: text().notNull().default('Asia/Kolkata'),
    phone: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    /** A copy of the first home club, so that one index holds where players are and where they play. */
    firstClubId: uuid(),
    level: text({ enum: SKILL_LEVELS }).notNull().default('intermediate'),
    federationId: text(),
    federationVerified: boolean().notNull().default(false),
    categories: text().array().$type<Category[]>().notNull().default([]),
    under18: boolean().notNull().default(false),
    hidden: boolean().notNull().default(false),
    mutedAlertKinds: text().array().$type<AlertKind[]>().notNull().default([]),
    isCoach: boolean().notNull().default(false),
    role: text({ enum: ['player', 'admin'] })
      .notNull()
      .default('player'),
    rating: doublePrecision().notNull().default(STARTING_RATING),
    /** Confirmed matches of the last 90 days, and the day of the next one to drop out of the count. */
    recentMatches: integer().notNull().default(0),
    oldestRecentMatch: date(),
    sample: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
    deletionRequestedAt: instantColumn(),
  },
  (user) => [
    index().on(user.countryCode, user.cityKey, user.rating, user.id),
    index().on(user.name, user.id),
    index('words_of_names').using('gin', wordsOfName(user.name)),
    index('coaches')
      .on(user.name, user.id)
      .where(sql`${user.isCoach}`),
    index('sample_accounts')
      .on(user.id)
      .where(sql`${user.sample}`),
    index().on(user.federationId),
    uniqueIndex('one_verified_account_per_federation_id')
      .on(user.federationId)
      .where(sql`${user.federationVerified}`),
    index().on(user.lat, user.lng, user.firstClubId),
    index().on(user.countryCode, user.cityKey, user.lat, user.firstClubId),
    index().on(user.firstClubId),
    index('most_active_with_no_club')
      .on(sql`(-${user.recentMatches})`, user.id)
      .where(sql`${user.firstClubId} is null`),
    index().on(user.oldestRecentMatch),
    check('minors_have_no_location', sql`not ${user.under18} or ${user.lat} is null`),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  /** Null once used. */
  codeHash: text(),
  expiresAt: instantColumn().notNull(),
  tries: integer().notNull(),
  /** The hour in which codes sent to this address are being counted. */
  windowStart: instantColumn().notNull(),
  sentInWindow: integer().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instantColumn().notNull(),
  },
  (session) => [index().on(session.userId), index().on(session.expiresAt)],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id),
    blockedId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instantColumn().notNull(),
  },
  (block) => [
    primaryKey({ columns: [block.blockerId, block.blockedId] }),
    index().on(block.blockedId),
    check('no_blocking_oneself', sql`${block.blockerId} <> ${block.blockedId}`),
  ],
);
