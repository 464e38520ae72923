import { eq, or } from 'drizzle-orm';
import { blocks } from '../accounts/tables';
import type { Context } from '../platform/context';
import { involving } from './requestRows';
import { openGamePlayers, openGames, playerReports, playRequests } from './tables';

/** A request takes its whole chat with it. */
export async function purgePlayer({ db }: Context, userId: string): Promise<void> {
  await db.delete(playRequests).where(involving(userId));
  await db.delete(openGamePlayers).where(eq(openGamePlayers.userId, userId));
  await db.delete(openGames).where(eq(openGames.hostId, userId));
  await db
    .delete(playerReports)
    .where(or(eq(playerReports.reporterId, userId), eq(playerReports.playerId, userId)));
  await db.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
}
