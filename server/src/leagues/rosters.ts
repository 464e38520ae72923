import { eq, inArray } from 'drizzle-orm';
import type { TeamDetail } from '@squash/core/leagues/api';
import {
  groupName,
  MAX_TEAMS_PER_GROUP,
  type TeamEntry,
  type Viewer,
} from '@squash/core/leagues/league';
import { SIDES } from '@squash/core/leagues/tally';
import { lineUpProblem } from '@squash/core/leagues/tieSheet';
import { loadPlayers } from '../accounts/playerSummaries';
import { raiseAlerts } from '../alerts/alerts';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { only } from '../platform/sql';
import { leagueAlerts } from './leagueAlerts';
import { requireNameable } from './leagueSetUp';
import { leagueLink, opponentsText, tieLink, toLeagueSummary } from './presentation';
import { changeAsOrganiser, changeSeason, readLeague, teamOf, type Season } from './season';
import { teams, ties, type LeagueRow, type TeamRow } from './tables';

const findTeam = async ({ db }: Context, id: string): Promise<TeamRow> =>
  found((await db.select().from(teams).where(eq(teams.id, id)))[0], 'Team');

export async function readTeam(context: Context, id: string): Promise<TeamDetail> {
  const team = await findTeam(context, id);
  const player = await loadPlayers(context, team.playerIds);
  const league = toLeagueSummary(await readLeague(context, team.leagueId));
  return { ...team, league, players: team.playerIds.map(player) };
}

function requireSetUp({ fixturesAt }: LeagueRow): void {
  if (fixturesAt) throw new Refusal(409, 'Teams and groups are fixed while there are fixtures');
}

const newcomers = (entry: TeamEntry, before?: TeamRow): string[] =>
  entry.playerIds.filter((id) => !before?.playerIds.includes(id));

async function requireTeamFits(
  context: Context,
  user: Viewer,
  { season, entry, before }: { season: Season; entry: TeamEntry; before?: TeamRow },
): Promise<void> {
  const others = season.teams.filter((team) => team !== before);
  if (entry.group !== before?.group) requireSetUp(season.league);
  if (entry.group > season.league.groupCount)
    throw new Refusal(400, `This league has no ${groupName(entry.group)}`);
  if (others.filter((team) => team.group === entry.group).length >= MAX_TEAMS_PER_GROUP)
    throw new Refusal(409, `A group has up to ${MAX_TEAMS_PER_GROUP} teams`);
  if (others.some((team) => team.name.toLowerCase() === entry.name.toLowerCase()))
    throw new Refusal(409, `This league already has a team called ${entry.name}`);
  await requireNameable(context, user, newcomers(entry, before));
  for (const team of others) {
    const taken = team.playerIds.find((id) => entry.playerIds.includes(id));
    if (!taken) continue;
    const { name } = (await loadPlayers(context, [taken]))(taken);
    throw new Refusal(409, `${name} already plays for ${team.name}`);
  }
}

function welcome(
  context: Context,
  league: LeagueRow,
  { entry, before, by }: { entry: TeamEntry; before?: TeamRow; by?: string },
): Promise<void> {
  const captains = entry.captainId === before?.captainId ? [] : [entry.captainId];
  const news = { except: by, link: leagueLink(league) };
  return raiseAlerts(context, [
    ...leagueAlerts(league, { ...news, to: captains, text: `you captain ${entry.name}.` }),
    ...leagueAlerts(league, {
      ...news,
      to: newcomers(entry, before).filter((id) => !captains.includes(id)),
      text: `you play for ${entry.name}.`,
    }),
  ]);
}

/** Ties that have begun keep who played. In the others, a line-up that no longer holds is cleared. */
async function clearBrokenLineUps(context: Context, season: Season, team: TeamRow): Promise<void> {
  for (const side of SIDES) {
    const broken = season.ties.filter(
      (tie) =>
        !tie.begun &&
        tie[`${side}TeamId`] === team.id &&
        lineUpProblem(tie[`${side}LineUp`] ?? [], team.playerIds, season.league.rubbersPerTie),
    );
    await context.db
      .update(ties)
      .set({ [`${side}LineUp`]: null })
      .where(
        inArray(
          ties.id,
          broken.map(({ id }) => id),
        ),
      );
    await raiseAlerts(
      context,
      broken.flatMap((tie) =>
        leagueAlerts(season.league, {
          to: team.playerIds.filter((id) => id === team.captainId),
          text: `your roster changed, so set the line-up for ${opponentsText(season, tie)} again.`,
          link: tieLink(tie),
        }),
      ),
    );
  }
}

async function saveTeam(
  context: Context,
  season: Season,
  change: { entry: TeamEntry; before: TeamRow; by?: string },
): Promise<TeamRow> {
  const team = only(
    await context.db
      .update(teams)
      .set(change.entry)
      .where(eq(teams.id, change.before.id))
      .returning(),
  );
  await welcome(context, season.league, change);
  await clearBrokenLineUps(context, season, team);
  return team;
}

export function enterTeam(
  context: Context,
  user: Viewer,
  leagueId: string,
  entry: TeamEntry,
): Promise<TeamRow> {
  return changeAsOrganiser(context, user, leagueId, async (context, season) => {
    await requireTeamFits(context, user, { season, entry });
    await welcome(context, season.league, { entry, by: user.id });
    return only(
      await context.db
        .insert(teams)
        .values({ ...entry, leagueId })
        .returning(),
    );
  });
}

export async function reviseTeam(
  context: Context,
  user: Viewer,
  id: string,
  entry: TeamEntry,
): Promise<TeamRow> {
  const team = await findTeam(context, id);
  return changeAsOrganiser(context, user, team.leagueId, async (context, season) => {
    const before = teamOf(season, team.id);
    await requireTeamFits(context, user, { season, entry, before });
    return saveTeam(context, season, { entry, before, by: user.id });
  });
}

export async function withdrawTeam(context: Context, user: Viewer, id: string): Promise<void> {
  const { leagueId } = await findTeam(context, id);
  await changeAsOrganiser(context, user, leagueId, async (context, { league }) => {
    requireSetUp(league);
    await context.db.delete(teams).where(eq(teams.id, id));
  });
}

/** A captain who leaves is followed by the first in team order, or by the organiser if nobody is left. */
export async function leaveTeam(context: Context, userId: string, id: string): Promise<void> {
  const team = await findTeam(context, id);
  await changeSeason(context, team.leagueId, async (context, season) => {
    const { league } = season;
    const before = teamOf(season, team.id);
    if (!before.playerIds.includes(userId)) throw new Refusal(403, 'You are not in this team');
    const playerIds = before.playerIds.filter((other) => other !== userId);
    const captainId =
      before.captainId === userId ? (playerIds[0] ?? league.organiserId) : before.captainId;
    const entry = { name: before.name, group: before.group, playerIds, captainId };
    await saveTeam(context, season, { entry, before, by: userId });
    await raiseAlerts(
      context,
      leagueAlerts(league, {
        to: [league.organiserId, captainId],
        except: userId,
        text: `a player has left ${before.name}.`,
        link: `/teams/${before.id}`,
      }),
    );
  });
}
