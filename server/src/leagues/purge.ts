import { and, arrayContains, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { handOver } from './leagueSetUp';
import { leaveTeam } from './rosters';
import { changeSeason } from './season';
import { leagues, teams, ties } from './tables';

/** Played ties keep their line-ups, where the person reads "Former player", so no table changes. */
export function purgeLeagues(context: Context, userId: string): Promise<void> {
  return context.transaction(async (context) => {
    const { db } = context;
    const organised = eq(leagues.organiserId, userId);
    await db.delete(leagues).where(and(organised, isNull(leagues.fixturesAt)));
    for (const { id } of await db.select({ id: leagues.id }).from(leagues).where(organised)) {
      await changeSeason(context, id, async (context, { league, teams }) => {
        const heir = teams.find(({ captainId }) => captainId !== userId);
        if (heir) await handOver(context, league, heir.captainId);
      });
    }
    const playsIn = arrayContains(teams.playerIds, [userId]);
    for (const { id } of await db.select({ id: teams.id }).from(teams).where(playsIn)) {
      await leaveTeam(context, userId, id);
    }
    await db
      .update(ties)
      .set({ refereeIds: sql`array_remove(${ties.refereeIds}, ${userId})` })
      .where(arrayContains(ties.refereeIds, [userId]));
  });
}
