import { eq, inArray } from 'drizzle-orm';
import type { ClubSummary } from '@squash/core/venues/api';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { clubs, homeClubs } from './tables';

export function homeClubsOf({ db }: Context, userId: string): Promise<ClubSummary[]> {
  return db
    .select({ id: clubs.id, name: clubs.name, city: clubs.city })
    .from(homeClubs)
    .innerJoin(clubs, eq(clubs.id, homeClubs.clubId))
    .where(eq(homeClubs.userId, userId))
    .orderBy(homeClubs.position);
}

export async function setHomeClubs(
  { db }: Context,
  userId: string,
  clubIds: string[],
): Promise<void> {
  const chosen = [...new Set(clubIds)];
  if ((await db.$count(clubs, inArray(clubs.id, chosen))) < chosen.length) {
    throw new Refusal(400, 'One of those clubs is not listed');
  }
  await db
    .update(users)
    .set({ firstClubId: chosen[0] ?? null })
    .where(eq(users.id, userId));
  await db.delete(homeClubs).where(eq(homeClubs.userId, userId));
  if (chosen.length === 0) return;
  await db
    .insert(homeClubs)
    .values(chosen.map((clubId, position) => ({ userId, clubId, position })));
}
