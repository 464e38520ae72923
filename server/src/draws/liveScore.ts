import { and, eq, isNotNull } from 'drizzle-orm';
import {
  drawScoreUpdated,
  tournamentRoom,
  type DrawMatchStatus,
  type DrawScore,
} from '@squash/core/draws/drawMatch';
import type { Context } from '../platform/context';
import { broadcast } from '../platform/realtime';
import { tellViewers } from './sheet';
import { drawMatches } from './tables';

export type ArrivingScore = Pick<DrawScore, 'games' | 'server' | 'side'> & { matchId?: string };

/**
 * Replaces a match's live score, from any source, and sends it to the viewers. False, with nothing
 * stored, when the match is finished or its players are not decided.
 */
export async function storeLiveScore(
  context: Context,
  id: string,
  arriving: ArrivingScore,
): Promise<boolean> {
  const { games, server, side, matchId = null } = arriving;
  const score = { games, server, side, matchId };
  const scoreAt = context.clock.now();
  const storeIf = async (status: DrawMatchStatus): Promise<string | undefined> => {
    const [row] = await context.db
      .update(drawMatches)
      .set({ ...score, scoreAt, status: 'live' })
      .where(
        and(
          eq(drawMatches.id, id),
          eq(drawMatches.status, status),
          isNotNull(drawMatches.entryAId),
          isNotNull(drawMatches.entryBId),
        ),
      )
      .returning({ tournamentId: drawMatches.tournamentId });
    return row?.tournamentId;
  };

  const continuing = await storeIf('live');
  const tournamentId = continuing ?? (await storeIf('scheduled'));
  if (!tournamentId) return false;
  broadcast(context, tournamentRoom(tournamentId), drawScoreUpdated, {
    ...score,
    scoreAt: scoreAt.toISOString(),
    tournamentId,
    drawMatchId: id.toLowerCase(),
  });
  if (!continuing) tellViewers(context, tournamentId);
  return true;
}
