import { pgTable, text } from 'drizzle-orm/pg-core';

/** Things that happen once in a database's life, such as seeding the demo. */
export const milestones = pgTable('milestones', { name: text().primaryKey() });
