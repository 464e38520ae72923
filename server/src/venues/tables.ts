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
import { CLUB_TYPES } from '@squash/core/venues/api';
import { users } from '../accounts/tables';
import { idColumn } from '../platform/columns';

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
    sample: boolean().notNull().default(false),
  },
  (club) => [index().on(club.cityKey, club.name, club.id), index().on(club.name, club.id)],
);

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
