import { and, eq, inArray } from 'drizzle-orm';
import {
  groupName,
  type LeagueSettings,
  type LeagueSummary,
  type Viewer,
} from '@squash/core/leagues/league';
import { users } from '../accounts/tables';
import { raiseAlerts } from '../alerts/alerts';
import { mayName } from '../matches/accountChecks';
import { matches } from '../matches/tables';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { only } from '../platform/sql';
import { requireUnplayed } from './fixtureList';
import { everyPlayer, leagueAlerts } from './leagueAlerts';
import { leagueLink, toLeagueSummary } from './presentation';
import { changeAsOrganiser, type Season } from './season';
import { leagues, rubbers, ties, type LeagueRow } from './tables';

const MAX_UNFINISHED_LEAGUES = 50;

export async function requireNameable(
  context: Context,
  user: Viewer,
  userIds: string[],
): Promise<void> {
  if (!(await mayName(context, user.id, userIds)))
    throw new Refusal(400, 'One of those players was not found. Choose them again.');
}

export async function foundLeague(
  { db, clock }: Context,
  organiserId: string,
  settings: LeagueSettings,
): Promise<LeagueSummary> {
  const unfinished = and(eq(leagues.organiserId, organiserId), eq(leagues.finished, false));
  if ((await db.$count(leagues, unfinished)) >= MAX_UNFINISHED_LEAGUES)
    throw new Refusal(409, `You can organise up to ${MAX_UNFINISHED_LEAGUES} leagues at a time`);
  const { timeZone } = only(
    await db.select({ timeZone: users.timeZone }).from(users).where(eq(users.id, organiserId)),
  );
  const values = { ...settings, organiserId, timeZone, createdAt: clock.now() };
  return toLeagueSummary(only(await db.insert(leagues).values(values).returning()));
}

function requireFormatFits({ league, teams }: Season, settings: LeagueSettings): void {
  const format = ['groupCount', 'rubbersPerTie', 'bestOf'] as const;
  if (league.fixturesAt && format.some((key) => settings[key] !== league[key]))
    throw new Refusal(409, 'The format cannot change while there are fixtures');
  const stranded = teams.find((team) => team.group > settings.groupCount);
  if (stranded)
    throw new Refusal(409, `Move ${stranded.name} out of ${groupName(stranded.group)} first`);
}

/** The new organiser also takes over the settling of its rubbers' disputes. */
export async function handOver(
  context: Context,
  league: LeagueRow,
  organiserId: string,
): Promise<void> {
  const { db } = context;
  const played = db
    .select({ id: rubbers.matchId })
    .from(rubbers)
    .innerJoin(ties, eq(ties.id, rubbers.tieId))
    .where(eq(ties.leagueId, league.id));
  await db.update(leagues).set({ organiserId }).where(eq(leagues.id, league.id));
  await db.update(matches).set({ organiserId }).where(inArray(matches.id, played));
  await raiseAlerts(
    context,
    leagueAlerts(league, {
      to: [organiserId],
      text: 'you are now the organiser.',
      link: leagueLink(league),
    }),
  );
}

export function reviseLeague(
  context: Context,
  user: Viewer,
  id: string,
  { organiserId, ...settings }: LeagueSettings & { organiserId?: string },
): Promise<LeagueSummary> {
  return changeAsOrganiser(context, user, id, async (context, season) => {
    requireFormatFits(season, settings);
    if (organiserId && organiserId !== season.league.organiserId) {
      await requireNameable(context, user, [organiserId]);
      await handOver(context, season.league, organiserId);
    }
    const saved = await context.db
      .update(leagues)
      .set(settings)
      .where(eq(leagues.id, id))
      .returning();
    return toLeagueSummary(only(saved));
  });
}

export function abandonLeague(context: Context, user: Viewer, id: string): Promise<void> {
  return changeAsOrganiser(context, user, id, async (context, season) => {
    requireUnplayed(season);
    await context.db.delete(leagues).where(eq(leagues.id, id));
    await raiseAlerts(
      context,
      leagueAlerts(season.league, {
        to: everyPlayer(season),
        except: user.id,
        text: 'the organiser cancelled this league.',
        link: '/leagues',
      }),
    );
  });
}
