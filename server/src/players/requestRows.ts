import { and, eq, gt, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { PlayRequest, RequestBox } from '@squash/core/players/requests';
import { summaryColumns, toPlayerSummary } from '../accounts/playerSummaries';
import { users } from '../accounts/tables';
import { blockedBetween } from '../accounts/visibility';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { found } from '../platform/refusal';
import { only, takeTurn } from '../platform/sql';
import { playRequests, type RequestRow } from './tables';

export const involving = (userId: string): SQL =>
  sql`(${playRequests.fromId} = ${userId} or ${playRequests.toId} = ${userId})`;

export const between = (userId: string, otherIds: string[]): SQL | undefined =>
  or(
    and(eq(playRequests.fromId, userId), inArray(playRequests.toId, otherIds)),
    and(eq(playRequests.toId, userId), inArray(playRequests.fromId, otherIds)),
  );

export const stillPending = ({ clock }: Context): SQL | undefined =>
  and(eq(playRequests.status, 'pending'), gt(playRequests.expiresAt, clock.now()));

const accepted = eq(playRequests.status, 'accepted');

export const standing = (context: Context): SQL | undefined => or(accepted, stillPending(context));

/** Joins `users` as the other player, and leaves out a request whose two sides may not be in touch. */
const otherPlayer = (viewerId: string): SQL | undefined =>
  and(
    involving(viewerId),
    sql`${users.id} = case when ${playRequests.fromId} = ${viewerId}
      then ${playRequests.toId} else ${playRequests.fromId} end`,
    isNull(users.deletionRequestedAt),
    eq(users.under18, false),
    sql`not ${blockedBetween(users.id, viewerId)}`,
    sql`not (select viewer.under18 from ${users} viewer where viewer.id = ${viewerId})`,
  );

/** Makes everything that these players do to their requests happen one thing at a time. */
export async function lockPlayers(context: Context, ids: string[]): Promise<void> {
  const inOrder = ids.map((id) => id.toLowerCase()).sort();
  for (const id of inOrder) await takeTurn(context, `requests:${id}`);
}

/** The only place where one player's phone number is read for another. */
export async function requestsWhere(
  { db, clock }: Context,
  viewerId: string,
  which: SQL | undefined,
  query: PageQuery = { limit: 1 },
): Promise<Page<PlayRequest>> {
  const paging = keyset(query, 'desc', [playRequests.changedAt, playRequests.id]);
  const rows = await db
    .select({
      request: playRequests,
      player: summaryColumns,
      phone: users.phone,
      cursor: paging.cursor,
    })
    .from(playRequests)
    .innerJoin(users, otherPlayer(viewerId))
    .where(and(which, paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, ({ request, player, phone }) => {
    const { status, expiresAt } = request;
    return {
      ...request,
      status: status === 'pending' && expiresAt <= clock.now() ? 'expired' : status,
      createdAt: request.createdAt.toISOString(),
      expiresAt: expiresAt.toISOString(),
      resendAt: request.resendAt?.toISOString() ?? null,
      player: toPlayerSummary(player),
      phone: status === 'accepted' ? phone : undefined,
      unread: status === 'accepted' && request.unreadBy === viewerId,
    };
  });
}

export async function countRequests(
  { db }: Context,
  viewerId: string,
  which: SQL | undefined,
): Promise<number> {
  const counted = await db
    .select({ count: sql<number>`count(*)::int` })
    .from(playRequests)
    .innerJoin(users, otherPlayer(viewerId))
    .where(which);
  return only(counted).count;
}

export async function readRequest(
  context: Context,
  viewerId: string,
  id: string,
): Promise<PlayRequest> {
  const { items } = await requestsWhere(context, viewerId, eq(playRequests.id, id));
  return found(items[0], 'Request');
}

/** The request as it stands once nothing else can change it. Call it inside a transaction. */
export async function lockRequest(
  context: Context,
  viewerId: string,
  id: string,
): Promise<PlayRequest> {
  const { fromId, toId } = await readRequest(context, viewerId, id);
  await lockPlayers(context, [fromId, toId]);
  return readRequest(context, viewerId, id);
}

function inBox(context: Context, viewerId: string, box: RequestBox): SQL | undefined {
  if (box === 'accepted') return accepted;
  if (box === 'received') return and(eq(playRequests.toId, viewerId), stillPending(context));
  const unaccepted = inArray(playRequests.status, ['pending', 'declined', 'expired']);
  return and(eq(playRequests.fromId, viewerId), unaccepted);
}

export const listRequests = (
  context: Context,
  viewerId: string,
  { box, ...query }: PageQuery & { box?: RequestBox },
): Promise<Page<PlayRequest>> =>
  requestsWhere(context, viewerId, box && inBox(context, viewerId, box), query);

export async function countWaiting(
  context: Context,
  viewerId: string,
): Promise<{ toAnswer: number; unreadChats: number }> {
  const unread = and(accepted, eq(playRequests.unreadBy, viewerId));
  return {
    toAnswer: await countRequests(context, viewerId, inBox(context, viewerId, 'received')),
    unreadChats: await countRequests(context, viewerId, unread),
  };
}

/** By the other player's ID. */
export async function standingRequestsWith(
  context: Context,
  viewerId: string,
  otherIds: string[],
): Promise<Map<string, RequestRow>> {
  const rows = await context.db
    .select()
    .from(playRequests)
    .where(and(between(viewerId, otherIds), standing(context)));
  return new Map(rows.map((row) => [row.fromId === viewerId ? row.toId : row.fromId, row]));
}
