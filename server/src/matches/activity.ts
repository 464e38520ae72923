import { and, eq, gte, inArray, lt, ne, or, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { inBatches } from '../platform/sql';
import { lockLedger } from '../rankings/ledger';
import { matches } from './tables';

const ACTIVITY_DAYS = 90;

const firstDayCounted = ({ clock }: Context): string =>
  clock.daysFromNow(-ACTIVITY_DAYS).toISOString().slice(0, 10);

/** Stores how many confirmed matches each has had in 90 days, so that an index can sort by it. */
export async function recountActivity(context: Context, userIds: string[]): Promise<void> {
  const counted = and(
    or(eq(matches.playerAId, users.id), eq(matches.playerBId, users.id)),
    eq(matches.status, 'confirmed'),
    ne(matches.ending, 'walkover'),
    gte(matches.date, firstDayCounted(context)),
  );
  for (const batch of inBatches(userIds)) {
    await context.transaction(async (context) => {
      // Two confirmations at once would otherwise each count without the other.
      await lockLedger(context);
      await context.db
        .update(users)
        .set({
          recentMatches: sql`(select count(*) from ${matches} where ${counted})`,
          oldestRecentMatch: sql`(select min(${matches.date}) from ${matches} where ${counted})`,
        })
        .where(inArray(users.id, batch));
    });
  }
}

export async function ageActivity(context: Context): Promise<void> {
  const due = await context.db
    .select({ id: users.id })
    .from(users)
    .where(lt(users.oldestRecentMatch, firstDayCounted(context)));
  await recountActivity(
    context,
    due.map(({ id }) => id),
  );
}
