import { asc, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { BYE, playOut, sideFor, type BracketMatch } from '@squash/core/draws/bracket';
import { leagueChanged, leagueRoom } from '@squash/core/leagues/api';
import { groupNumbers, organises, type Knockout, type Viewer } from '@squash/core/leagues/league';
import { groupStandings, type Standing } from '@squash/core/leagues/standings';
import type { ClubSummary } from '@squash/core/venues/api';
import type { Context } from '../platform/context';
import { broadcast } from '../platform/realtime';
import { found, Refusal } from '../platform/refusal';
import { takeTurn } from '../platform/sql';
import { clubs } from '../venues/tables';
import { leagues, teams, ties, type LeagueRow, type TeamRow, type TieRow } from './tables';

export type TieWithVenue = TieRow & { venue: ClubSummary | null };

export interface LeagueTeams {
  league: LeagueRow;
  teams: TeamRow[];
}

export interface Season extends LeagueTeams {
  ties: TieWithVenue[];
}

export const venueColumns = { id: clubs.id, name: clubs.name, city: clubs.city };

export const tiesWhere = ({ db }: Context, condition: SQL | undefined): Promise<TieWithVenue[]> =>
  db
    .select({ ...getTableColumns(ties), venue: venueColumns })
    .from(ties)
    .leftJoin(clubs, eq(clubs.id, ties.venueId))
    .where(condition)
    .orderBy(asc(ties.round), asc(ties.slot));

export const teamsIn = ({ db }: Context, leagueIds: string[]): Promise<TeamRow[]> =>
  db
    .select()
    .from(teams)
    .where(inArray(teams.leagueId, leagueIds))
    .orderBy(asc(teams.group), asc(teams.name));

export const readLeague = async ({ db }: Context, id: string): Promise<LeagueRow> =>
  found((await db.select().from(leagues).where(eq(leagues.id, id)))[0], 'League');

/** Two queries, however many leagues and teams there are. */
export async function loadSeasons(context: Context, rows: LeagueRow[]): Promise<Season[]> {
  const ids = rows.map(({ id }) => id);
  const allTeams = await teamsIn(context, ids);
  const allTies = await tiesWhere(context, inArray(ties.leagueId, ids));
  return rows.map((league) => ({
    league,
    teams: allTeams.filter(({ leagueId }) => leagueId === league.id),
    ties: allTies.filter(({ leagueId }) => leagueId === league.id),
  }));
}

export const loadSeason = async (context: Context, id: string): Promise<Season> =>
  found((await loadSeasons(context, [await readLeague(context, id)]))[0], 'League');

/** Changes to one league take turns. Call it before reading what the change depends on. */
export const lockLeague = (context: Context, id: string): Promise<void> =>
  takeTurn(context, `league:${id.toLowerCase()}`);

export function tellViewers(context: Context, leagueId: string): void {
  broadcast(context, leagueRoom(leagueId), leagueChanged, { leagueId });
}

export function changeSeason<Result>(
  context: Context,
  id: string,
  change: (context: Context, season: Season) => Promise<Result>,
): Promise<Result> {
  return context.transaction(async (context) => {
    await lockLeague(context, id);
    const season = await loadSeason(context, id);
    tellViewers(context, season.league.id);
    return change(context, season);
  });
}

export function changeAsOrganiser<Result>(
  context: Context,
  user: Viewer,
  id: string,
  change: (context: Context, season: Season) => Promise<Result>,
): Promise<Result> {
  return changeSeason(context, id, (context, season) => {
    if (!organises(season.league, user))
      throw new Refusal(403, 'Only the organiser can change this league');
    return change(context, season);
  });
}

export const teamOf = (season: LeagueTeams, id: string): TeamRow =>
  found(
    season.teams.find((team) => team.id === id),
    'Team',
  );

export const involves = (tie: TieRow, team: TeamRow): boolean =>
  tie.homeTeamId === team.id || tie.awayTeamId === team.id;

export const isDecided = (tie: TieRow): boolean =>
  tie.stage === 'group' ? tie.finalisedAt !== null : tie.winner !== null;

export function groupTables(season: Season): Standing[][] {
  const played = season.ties.filter((tie) => tie.stage === 'group' && isDecided(tie));
  return groupNumbers(season.league.groupCount).map((group) => {
    const members = season.teams.filter((team) => team.group === group);
    const ids = new Set(members.map(({ id }) => id));
    return groupStandings(
      members,
      played.filter((tie) => ids.has(tie.homeTeamId)),
    );
  });
}

/** A knockout as its results have it. Empty until it is drawn. */
export function bracketOf(season: Season, knockout: Knockout): BracketMatch<string>[] {
  const lines = (season.league.knockoutLines?.[knockout] ?? []).map((id) =>
    id ? sideFor(id) : BYE,
  );
  const results = season.ties
    .filter((tie) => tie.stage === knockout && isDecided(tie))
    .map(({ round, slot, homeTeamId: a, awayTeamId: b, winner }) => ({
      round,
      slot,
      a,
      b,
      winner: winner === 'home' ? ('A' as const) : ('B' as const),
    }));
  return playOut(lines, results).matches;
}
