import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import type { PlayerSummary } from '@squash/core/accounts/profile';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { PlayerReport, ReportDraft, ReportQuery } from '@squash/core/players/safety';
import { loadPlayers, summaryColumns, toPlayerSummary } from '../accounts/playerSummaries';
import { readUser } from '../accounts/profiles';
import { blocks, users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { found, Refusal } from '../platform/refusal';
import { partInOpenGames } from './openGames';
import { between, lockPlayers } from './requestRows';
import { announceChange } from './requests';
import { playerReports, playRequests } from './tables';

/** Hiding or blocking first is no escape from a block or a report, so visibility plays no part. */
async function requireOther(context: Context, userId: string, otherId: string): Promise<void> {
  const other = await readUser(context, otherId);
  if (other.id === userId) throw new Refusal(400, 'Choose a player other than yourself');
}

export function blockPlayer(context: Context, blockerId: string, blockedId: string): Promise<void> {
  return context.transaction(async (context) => {
    const { db, clock } = context;
    await requireOther(context, blockerId, blockedId);
    await lockPlayers(context, [blockerId, blockedId]);
    await db
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: clock.now() })
      .onConflictDoNothing();
    await db
      .update(playRequests)
      .set({ status: 'ended' })
      .where(
        and(between(blockerId, [blockedId]), inArray(playRequests.status, ['pending', 'accepted'])),
      );
    await partInOpenGames(context, blockerId, blockedId);
    announceChange(context, [blockerId, blockedId]);
  });
}

export async function unblockPlayer(
  { db }: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export async function blockedPlayers(
  { db }: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<PlayerSummary>> {
  const paging = keyset(query, 'desc', [blocks.createdAt, blocks.blockedId]);
  const rows = await db
    .select({ ...summaryColumns, cursor: paging.cursor })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, userId), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, toPlayerSummary);
}

export function reportPlayer(
  context: Context,
  reporterId: string,
  playerId: string,
  { block, ...report }: ReportDraft,
): Promise<void> {
  return context.transaction(async (context) => {
    await requireOther(context, reporterId, playerId);
    await context.db
      .insert(playerReports)
      .values({ ...report, reporterId, playerId, createdAt: context.clock.now() });
    if (block) await blockPlayer(context, reporterId, playerId);
  });
}

export async function listReports(
  context: Context,
  query: ReportQuery,
): Promise<Page<PlayerReport>> {
  const paging = keyset(query, 'desc', [playerReports.createdAt, playerReports.id]);
  const inStatus = query.status === 'open' ? isNull : isNotNull;
  const rows = await context.db
    .select({ report: playerReports, cursor: paging.cursor })
    .from(playerReports)
    .where(and(inStatus(playerReports.handledAt), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  const playerOf = await loadPlayers(
    context,
    rows.flatMap(({ report }) => [report.reporterId, report.playerId]),
  );
  return paging.page(rows, ({ report }) => ({
    ...report,
    reporter: playerOf(report.reporterId),
    player: playerOf(report.playerId),
    createdAt: report.createdAt.toISOString(),
    handledAt: report.handledAt?.toISOString() ?? null,
  }));
}

export async function setReportHandled(
  { db, clock }: Context,
  id: string,
  handled: boolean,
): Promise<void> {
  const [report] = await db
    .update(playerReports)
    .set({ handledAt: handled ? clock.now() : null })
    .where(eq(playerReports.id, id))
    .returning({ id: playerReports.id });
  found(report, 'Report');
}
