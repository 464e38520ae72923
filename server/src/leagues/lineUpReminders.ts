import { and, between, eq, isNull, not, or } from 'drizzle-orm';
import { raiseAlerts } from '../alerts/alerts';
import type { Context } from '../platform/context';
import { leagueAlerts, timeInLeague } from './leagueAlerts';
import { tieLink } from './presentation';
import { leagues, teams, ties } from './tables';

/** Tells a captain once, in the last day before a tie, that the line-up is missing. */
export async function remindCaptains(context: Context): Promise<void> {
  const { db, clock } = context;
  const withoutLineUp = or(
    and(eq(teams.id, ties.homeTeamId), isNull(ties.homeLineUp)),
    and(eq(teams.id, ties.awayTeamId), isNull(ties.awayLineUp)),
  );
  const due = await db
    .select({ league: leagues, team: teams, id: ties.id, at: ties.scheduledAt })
    .from(ties)
    .innerJoin(teams, withoutLineUp)
    .innerJoin(leagues, eq(leagues.id, ties.leagueId))
    .where(and(not(ties.begun), between(ties.scheduledAt, clock.now(), clock.daysFromNow(1))));
  await raiseAlerts(
    context,
    due.flatMap(({ league, team, id, at }) =>
      at === null
        ? []
        : leagueAlerts(league, {
            to: [team.captainId],
            text: `set the line-up for ${team.name} by ${timeInLeague(league, at)}, or the top of your roster plays.`,
            link: tieLink({ id }),
            key: `tie-line-up:${id}:${at.toISOString()}`,
          }),
    ),
  );
}
