import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Video } from '@squash/core/videos/api';
import { users } from '../accounts/tables';
import { matches } from '../matches/tables';
import { idColumn, instantColumn } from '../platform/columns';

export const videos = pgTable(
  'videos',
  {
    id: idColumn(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    matchId: uuid().references(() => matches.id, { onDelete: 'set null' }),
    title: text().notNull(),
    status: text().$type<Video['status']>().notNull(),
    youtubeId: text(),
    local: boolean().notNull().default(false),
    keptPrivate: boolean().notNull().default(false),
    failure: text(),
    /** Only the latest attempt may write to the row. */
    attemptId: uuid().notNull(),
    /** YouTube's upload address, and the hash of the file that it was opened for. */
    sealedUploadUrl: text(),
    fileHash: text(),
    createdAt: instantColumn().notNull(),
    activeAt: instantColumn().notNull(),
  },
  (video) => [
    index().on(video.ownerId, video.createdAt),
    index().on(video.status, video.activeAt),
    index().on(video.matchId),
  ],
);
export type VideoRow = typeof videos.$inferSelect;

export const youtubeAccounts = pgTable('youtube_accounts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  sealedRefreshToken: text().notNull(),
});

/** A visit to Google's consent page that has not come back yet. */
export const youtubeConsents = pgTable('youtube_consents', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  stateHash: text().notNull(),
  codeVerifier: text().notNull(),
  redirectUri: text().notNull(),
  expiresAt: instantColumn().notNull(),
});
