import { asc, eq, inArray } from 'drizzle-orm';
import type { Objection } from '@squash/core/leagues/permissions';
import type { TieSide } from '@squash/core/leagues/tally';
import type { RubberDetail, TieDetail } from '@squash/core/leagues/tie';
import type { TieSheet } from '@squash/core/leagues/tieSheet';
import { loadPlayers } from '../accounts/playerSummaries';
import { matches } from '../matches/tables';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { toLeagueSummary, toTieSummary } from './presentation';
import {
  lockLeague,
  readLeague,
  teamOf,
  tellViewers,
  tiesWhere,
  type LeagueTeams,
  type TieWithVenue,
} from './season';
import { rubbers, teams, ties } from './tables';

/** A tie with its league, its two teams and the sheet that the rules read. */
export interface OpenTie extends LeagueTeams {
  row: TieWithVenue;
  sheet: Omit<TieSheet, 'rubbers'> & { rubbers: RubberDetail[] };
  now: number;
}

export async function loadTie(context: Context, id: string): Promise<OpenTie> {
  const { db } = context;
  const row = found((await tiesWhere(context, eq(ties.id, id)))[0], 'Tie');
  const season = {
    league: await readLeague(context, row.leagueId),
    teams: await db
      .select()
      .from(teams)
      .where(inArray(teams.id, [row.homeTeamId, row.awayTeamId])),
  };
  const sideOf = (side: TieSide): TieSheet[TieSide] => ({
    ...teamOf(season, row[`${side}TeamId`]),
    lineUp: row[`${side}LineUp`],
  });
  const sheet = {
    league: toLeagueSummary(season.league),
    scheduledAt: row.scheduledAt?.toISOString() ?? null,
    finalised: row.finalisedAt !== null,
    refereeIds: row.refereeIds,
    home: sideOf('home'),
    away: sideOf('away'),
    rubbers: await db
      .select({
        id: rubbers.id,
        order: rubbers.order,
        result: rubbers.result,
        matchId: rubbers.matchId,
        match: { status: matches.status, games: matches.games },
      })
      .from(rubbers)
      .leftJoin(matches, eq(matches.id, rubbers.matchId))
      .where(eq(rubbers.tieId, id))
      .orderBy(asc(rubbers.order)),
  };
  return { ...season, row, sheet, now: context.clock.now().getTime() };
}

export async function readTie(context: Context, id: string): Promise<TieDetail> {
  const tie = await loadTie(context, id);
  const { sheet, row } = tie;
  const inTeams = [sheet.home, sheet.away].flatMap((team) => [
    ...team.playerIds,
    ...(team.lineUp ?? []),
  ]);
  const named = [...new Set([...inTeams, ...sheet.refereeIds])];
  return {
    ...toTieSummary(tie, row),
    ...sheet,
    awardedTo: row.awardedTo,
    players: named.map(await loadPlayers(context, named)),
    asOf: new Date(tie.now).toISOString(),
  };
}

export async function lockTie(context: Context, id: string): Promise<OpenTie> {
  const [tie] = await context.db
    .select({ leagueId: ties.leagueId })
    .from(ties)
    .where(eq(ties.id, id));
  await lockLeague(context, found(tie, 'Tie').leagueId);
  return loadTie(context, id);
}

/** Runs a change under the league's lock, and gives the tie as it then stands. */
export function changeTie(
  context: Context,
  id: string,
  change: (context: Context, tie: OpenTie) => Promise<void>,
): Promise<TieDetail> {
  return context.transaction(async (context) => {
    const tie = await lockTie(context, id);
    await change(context, tie);
    tellViewers(context, tie.league.id);
    return readTie(context, id);
  });
}

export async function saveTie(
  { db }: Context,
  { row }: OpenTie,
  changes: Partial<typeof ties.$inferInsert>,
): Promise<void> {
  await db.update(ties).set(changes).where(eq(ties.id, row.id));
}

export async function tieOfRubber({ db }: Context, rubberId: string): Promise<string | undefined> {
  const [rubber] = await db
    .select({ tieId: rubbers.tieId })
    .from(rubbers)
    .where(eq(rubbers.id, rubberId));
  return rubber?.tieId;
}

export const rubberOf = ({ sheet }: OpenTie, rubberId: string): RubberDetail =>
  found(
    sheet.rubbers.find(({ id }) => id === rubberId.toLowerCase()),
    'Rubber',
  );

export function refuseOn(objection: Objection): void {
  if (objection) throw new Refusal(objection.status, objection.message);
}
