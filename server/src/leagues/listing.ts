import {
  and,
  arrayContains,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { NextStep, TieQuery } from '@squash/core/leagues/api';
import type { LeagueSummary } from '@squash/core/leagues/league';
import type { TieSummary } from '@squash/core/leagues/tie';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { clubs } from '../venues/tables';
import { nextStepFor } from './nextStep';
import { toLeagueSummary, toTieSummary } from './presentation';
import { loadSeasons, readLeague, teamsIn, venueColumns } from './season';
import { leagues, teams, ties } from './tables';

const LEAGUES_ON_HOME = 10;

const hasPartIn = ({ db }: Context, userId: string): SQL =>
  inArray(
    leagues.id,
    unionAll(
      db.select({ id: leagues.id }).from(leagues).where(eq(leagues.organiserId, userId)),
      db
        .select({ id: teams.leagueId })
        .from(teams)
        .where(arrayContains(teams.playerIds, [userId])),
      db
        .select({ id: ties.leagueId })
        .from(ties)
        .where(arrayContains(ties.refereeIds, [userId])),
    ),
  );

export async function leaguesOf(
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<LeagueSummary>> {
  const paging = keyset(query, 'desc', [leagues.createdAt, leagues.id]);
  const rows = await context.db
    .select({ league: leagues, cursor: paging.cursor })
    .from(leagues)
    .where(and(hasPartIn(context, userId), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, ({ league }) => toLeagueSummary(league));
}

export async function nextStepsOf(context: Context, userId: string): Promise<Page<NextStep>> {
  const underWay = await context.db
    .select()
    .from(leagues)
    .where(and(hasPartIn(context, userId), eq(leagues.finished, false)))
    .orderBy(desc(leagues.createdAt))
    .limit(LEAGUES_ON_HOME);
  const now = context.clock.now().getTime();
  const seasons = await loadSeasons(context, underWay);
  return {
    items: seasons.flatMap((season) => nextStepFor(season, userId, now) ?? []),
    nextCursor: null,
  };
}

export async function listTies(
  context: Context,
  leagueId: string,
  query: TieQuery,
): Promise<Page<TieSummary>> {
  const { teamId, show } = query;
  const season = {
    league: await readLeague(context, leagueId),
    teams: await teamsIn(context, [leagueId]),
  };
  const time = sql`coalesce(${ties.scheduledAt}, ${ties.finalisedAt}, 'infinity')`;
  const paging = keyset(query, show === 'results' ? 'desc' : 'asc', [
    time,
    ties.round,
    ties.slot,
    ties.id,
  ]);
  const rows = await context.db
    .select({ ...getTableColumns(ties), venue: venueColumns, cursor: paging.cursor })
    .from(ties)
    .leftJoin(clubs, eq(clubs.id, ties.venueId))
    .where(
      and(
        eq(ties.leagueId, leagueId),
        teamId ? or(eq(ties.homeTeamId, teamId), eq(ties.awayTeamId, teamId)) : undefined,
        show && (show === 'results' ? isNotNull : isNull)(ties.finalisedAt),
        paging.after,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, (tie) => toTieSummary(season, tie));
}
