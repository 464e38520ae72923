import { and, eq } from 'drizzle-orm';
import { leagueChanged, leagueRoom } from '@squash/core/leagues/api';
import { mayMarkRubbers } from '@squash/core/leagues/permissions';
import { pairRubber } from '@squash/core/leagues/tieSheet';
import type { FixtureRef } from '@squash/core/matches/match';
import { loadPlayers } from '../accounts/playerSummaries';
import type { FixtureRules } from '../matches/fixtures';
import type { Context } from '../platform/context';
import { broadcast } from '../platform/realtime';
import { only } from '../platform/sql';
import { localDay } from '../tournaments/moments';
import { loadTie, lockTie, rubberOf, tieOfRubber } from './openTie';
import { opponentsText, tieLink } from './presentation';
import { settleTie } from './settleTie';
import { rubbers, ties } from './tables';

export const rubberRef = (id: string): FixtureRef => ({ kind: 'rubber', id });

export async function noteOnRubber(
  context: Context,
  id: string,
  changes: Partial<Pick<typeof rubbers.$inferInsert, 'matchId' | 'result'>>,
): Promise<void> {
  const saved = await context.db.update(rubbers).set(changes).where(eq(rubbers.id, id)).returning();
  await settleTie(context, only(saved).tieId);
}

/** A rubber is one match, whether it is typed, marked on the console or settled after a dispute. */
export const rubberRules: FixtureRules = {
  async load(context, id) {
    const tieId = await tieOfRubber(context, id);
    if (!tieId) return null;
    const tie = await lockTie(context, tieId);
    const { league, row, sheet, now } = tie;
    const rubber = rubberOf(tie, id);
    const { state, playerAId, playerBId } = pairRubber(sheet, rubber, now);
    if (state !== 'paired' || !playerAId || !playerBId) return null;
    const player = await loadPlayers(context, [playerAId, playerBId]);
    const started = row.scheduledAt && row.scheduledAt.getTime() <= now ? row.scheduledAt : null;
    return {
      playerA: { userId: playerAId, name: player(playerAId).name },
      playerB: { userId: playerBId, name: player(playerBId).name },
      bestOf: league.bestOf,
      label: `${league.name} · ${opponentsText(tie, row)}`,
      link: tieLink(row),
      source: 'rubber',
      venueId: row.venueId,
      date: started && localDay(started, league.timeZone),
      organiserId: league.organiserId,
      countsAtOnce: sheet.finalised,
    };
  },
  async mayMark(context, user, id) {
    const tieId = await tieOfRubber(context, id);
    return tieId !== undefined && mayMarkRubbers((await loadTie(context, tieId)).sheet, user);
  },
  async onProgress(context, id, { matchId }) {
    const [known] = await context.db
      .select({ leagueId: ties.leagueId })
      .from(rubbers)
      .innerJoin(ties, eq(ties.id, rubbers.tieId))
      .where(and(eq(rubbers.id, id), eq(rubbers.matchId, matchId)));
    if (known)
      broadcast(context, leagueRoom(known.leagueId), leagueChanged, { ...known, scoreOnly: true });
    else await noteOnRubber(context, id, { matchId });
  },
  onResult: (context, id, outcome) =>
    noteOnRubber(context, id, outcome ?? { matchId: null, result: null }),
};
