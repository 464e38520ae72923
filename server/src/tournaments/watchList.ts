import { and, eq, inArray, ne } from 'drizzle-orm';
import { MAX_WATCHED } from '@squash/core/tournaments/api';
import type { TournamentStatus } from '@squash/core/tournaments/tournament';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { inBatches, takeTurn } from '../platform/sql';
import { readTournament } from './lookup';
import { type Milestone, MILESTONES, watches } from './tables';

export const milestoneOf = (status: TournamentStatus): Milestone | null =>
  MILESTONES.find((milestone) => milestone === status) ?? null;

/** Watching again changes nothing, so reminders stay as they were. */
export const watchTournament = (
  context: Context,
  userId: string,
  tournamentId: string,
): Promise<void> =>
  context.transaction(async (context) => {
    const { db, clock } = context;
    await takeTurn(context, `watches:${userId}`);
    const { status } = await readTournament(context, tournamentId);
    const others = and(eq(watches.userId, userId), ne(watches.tournamentId, tournamentId));
    if ((await db.$count(watches, others)) >= MAX_WATCHED) {
      throw new Refusal(409, `You can watch up to ${MAX_WATCHED} tournaments. Remove one first.`);
    }
    await db
      .insert(watches)
      .values({ userId, tournamentId, armedAt: clock.now(), knownMilestone: milestoneOf(status) })
      .onConflictDoNothing();
  });

export async function unwatchTournament(
  { db }: Context,
  userId: string,
  tournamentId: string,
): Promise<void> {
  await db
    .delete(watches)
    .where(and(eq(watches.userId, userId), eq(watches.tournamentId, tournamentId)));
}

export async function watchedIds({ db }: Context, userId: string): Promise<string[]> {
  const rows = await db
    .select({ id: watches.tournamentId })
    .from(watches)
    .where(eq(watches.userId, userId));
  return rows.map(({ id }) => id);
}

/** The IDs of the people who watch each tournament. One with no watchers is left out. */
export async function watchersOf(
  { db }: Context,
  tournamentIds: string[],
): Promise<Map<string, string[]>> {
  const watchers = new Map<string, string[]>();
  for (const batch of inBatches(tournamentIds)) {
    const rows = await db
      .select({ userId: watches.userId, tournamentId: watches.tournamentId })
      .from(watches)
      .where(inArray(watches.tournamentId, batch));
    for (const { userId, tournamentId } of rows) {
      const userIds = watchers.get(tournamentId) ?? [];
      watchers.set(tournamentId, userIds);
      userIds.push(userId);
    }
  }
  return watchers;
}

export async function purgeWatches({ db }: Context, userId: string): Promise<void> {
  await db.delete(watches).where(eq(watches.userId, userId));
}
