import { and, eq, isNotNull, isNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { playedBy } from './history';
import { changeMatch, lockMatch } from './lifecycle';
import { disputes, matches } from './tables';

/** Opponents keep their results. What concerned nobody else goes, with the guests' names in it. */
export async function purgeMatches(context: Context, userId: string): Promise<void> {
  const { db } = context;
  const ownOrEmpty = (column: SQLWrapper): SQL => sql`coalesce(${column} = ${userId}, true)`;
  await db
    .delete(matches)
    .where(
      and(
        or(playedBy(userId), eq(matches.enteredBy, userId)),
        ...[matches.playerAId, matches.playerBId, matches.enteredBy].map(ownOrEmpty),
        isNull(matches.fixtureId),
      ),
    );
  await db.update(disputes).set({ reason: '' }).where(eq(disputes.raisedBy, userId));

  const unanswered = and(
    eq(matches.enteredBy, userId),
    eq(matches.status, 'pending'),
    isNotNull(matches.confirmBy),
  );
  await context.transaction(async (context) => {
    for (const { id } of await context.db
      .select({ id: matches.id })
      .from(matches)
      .where(unanswered)) {
      await changeMatch(context, await lockMatch(context, id), { status: 'withdrawn' });
    }
  });
}
