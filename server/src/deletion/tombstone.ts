import { eq, getTableColumns, or, sql } from 'drizzle-orm';
import { FORMER_PLAYER } from '../accounts/playerSummaries';
import { readUser } from '../accounts/profiles';
import { endAllSessions } from '../accounts/sessions';
import { blocks, signInCodes, users } from '../accounts/tables';
import type { Context } from '../platform/context';

/** Every column is emptied unless it is named below, so one added later is emptied too. */
const emptyColumns = Object.fromEntries(
  Object.keys(getTableColumns(users)).map((column) => [column, sql`default`]),
);

/** Keeps the row that opponents' results point to, with nothing of the person in it. */
export function leaveTombstone(context: Context, userId: string): Promise<void> {
  return context.transaction(async (context) => {
    const { db } = context;
    const { email } = await readUser(context, userId);
    if (email) await db.delete(signInCodes).where(eq(signInCodes.email, email));
    await db.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
    await endAllSessions(context, userId);
    await db
      .update(users)
      .set({
        ...emptyColumns,
        id: userId,
        name: FORMER_PLAYER,
        hidden: true,
        createdAt: users.deletionRequestedAt,
        deletionRequestedAt: users.deletionRequestedAt,
      })
      .where(eq(users.id, userId));
  });
}
