import { and, desc, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { InboxView, SupportThread } from '@squash/core/support/api';
import { summaryColumns, toPlayerSummary } from '../accounts/playerSummaries';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { keyset, type Keyset } from '../platform/keyset';
import { found } from '../platform/refusal';
import { supportMessages, supportThreads } from './tables';

const { userId, waitingSince, latestAt } = supportThreads;

async function threadPage(
  { db }: Context,
  which: SQL | undefined,
  paging: Keyset,
): Promise<Page<SupportThread>> {
  const latest = db
    .select({ text: supportMessages.text })
    .from(supportMessages)
    .where(eq(supportMessages.userId, userId))
    .orderBy(desc(supportMessages.position))
    .limit(1);
  const rows = await db
    .select({
      player: summaryColumns,
      thread: supportThreads,
      latestText: sql<string>`(${latest})`,
      cursor: paging.cursor,
    })
    .from(supportThreads)
    .innerJoin(users, eq(users.id, userId))
    .where(and(which, isNull(users.deletionRequestedAt), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, ({ player, thread, latestText }) => ({
    id: player.id,
    player: toPlayerSummary(player),
    waiting: thread.waitingSince !== null,
    latestText,
    latestAt: thread.latestAt.toISOString(),
  }));
}

export const listThreads = (
  context: Context,
  query: PageQuery & { view: InboxView },
): Promise<Page<SupportThread>> =>
  query.view === 'waiting'
    ? threadPage(context, isNotNull(waitingSince), keyset(query, 'asc', [waitingSince, userId]))
    : threadPage(context, undefined, keyset(query, 'desc', [latestAt, userId]));

export async function readThread(context: Context, threadId: string): Promise<SupportThread> {
  const first = keyset({ limit: 1 }, 'asc', [userId]);
  const { items } = await threadPage(context, eq(userId, threadId), first);
  return found(items[0], 'Conversation');
}

export async function closeThread(context: Context, threadId: string): Promise<void> {
  await readThread(context, threadId);
  await context.db.update(supportThreads).set({ waitingSince: null }).where(eq(userId, threadId));
}
