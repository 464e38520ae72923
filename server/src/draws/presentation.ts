import { inArray } from 'drizzle-orm';
import { roundName } from '@squash/core/draws/bracket';
import type { DrawMatch } from '@squash/core/draws/drawMatch';
import type { Context } from '../platform/context';
import { tournamentRows } from '../tournaments/lookup';
import { entrantsOf } from './entrants';
import { courtStreams, type DrawMatchRow } from './tables';

/** The reply shape of any number of matches, from any tournaments, in a fixed number of queries. */
export async function presentMatches(
  context: Context,
  rows: readonly DrawMatchRow[],
): Promise<DrawMatch[]> {
  if (rows.length === 0) return [];
  const tournamentIds = [...new Set(rows.map((row) => row.tournamentId))];
  const tournaments = await tournamentRows(context, tournamentIds);
  const entrant = await entrantsOf(context, rows);
  const streams = await context.db
    .select()
    .from(courtStreams)
    .where(inArray(courtStreams.tournamentId, tournamentIds));
  const streamUrls = new Map(
    streams.map(({ tournamentId, court, url }) => [`${tournamentId} ${court}`, url]),
  );

  return rows.map((row) => ({
    ...row,
    tournamentName: tournaments.get(row.tournamentId)?.name ?? '',
    sample: tournaments.get(row.tournamentId)?.sample ?? false,
    round: roundName(row.round, row.rounds),
    roundNumber: row.round,
    playerAId: row.entryAId,
    playerBId: row.entryBId,
    playerA: entrant(row.entryAId),
    playerB: entrant(row.entryBId),
    scheduledAt: row.scheduledAt?.toISOString() ?? null,
    scoreAt: row.scoreAt?.toISOString() ?? null,
    liveUrl: row.matchId && row.status === 'live' ? `/matches/${row.matchId}` : null,
    streamUrl:
      (row.status !== 'done' && row.court && streamUrls.get(`${row.tournamentId} ${row.court}`)) ||
      null,
  }));
}
