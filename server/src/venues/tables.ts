import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { CLUB_TYPES } from '@squash/core/venues/venue';
import { users } from '../accounts/tables';
import { idColumn, instantColumn } from '../platform/columns';

export const clubs = pgTable(
  'clubs',
  {
    id: idColumn(),
    name: text().notNull(),
    type: text({ enum: CLUB_TYPES }),
    city: text(),
    cityKey: text(),
    countryCode: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    courts: integer(),
    address: text(),
    source: text(),
    licence: text(),
    /** How the last import knew the venue, so that the next finds it even after an edit by hand. */
    importKey: text(),
    sample: boolean().notNull().default(false),
  },
  (club) => [index().on(club.cityKey), index().on(club.lat, club.lng)],
);

export type ClubRow = typeof clubs.$inferSelect;

export const homeClubs = pgTable(
  'home_clubs',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    position: integer().notNull(),
  },
  (home) => [
    primaryKey({ columns: [home.userId, home.position] }),
    unique().on(home.clubId, home.userId),
    check('up_to_three_home_clubs', sql`${home.position} between 0 and 2`),
  ],
);

export const posts = pgTable(
  'posts',
  {
    id: idColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    imageUrl: text(),
    createdAt: instantColumn().notNull(),
  },
  (post) => [index().on(post.clubId, post.createdAt, post.id), index().on(post.authorId)],
);
