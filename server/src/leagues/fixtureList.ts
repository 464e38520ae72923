import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { groupNumbers, setUpProblem, type Viewer } from '@squash/core/leagues/league';
import { roundRobin } from '@squash/core/leagues/roundRobin';
import { NO_TALLY } from '@squash/core/leagues/tally';
import { raiseAlerts } from '../alerts/alerts';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { inBatches } from '../platform/sql';
import { everyPlayer, leagueAlerts } from './leagueAlerts';
import { leagueLink } from './presentation';
import { changeAsOrganiser, type Season } from './season';
import { leagues, rubbers, ties, type LeagueRow, type TieRow } from './tables';

export type NewTie = Pick<TieRow, 'id' | 'stage' | 'round' | 'slot' | 'homeTeamId' | 'awayTeamId'>;

export async function addTies({ db }: Context, league: LeagueRow, added: NewTie[]): Promise<void> {
  for (const batch of inBatches(added)) {
    await db
      .insert(ties)
      .values(batch.map((tie) => ({ ...tie, leagueId: league.id, tally: NO_TALLY })));
    await db.insert(rubbers).values(
      batch.flatMap((tie) =>
        Array.from({ length: league.rubbersPerTie }, (_, index) => ({
          tieId: tie.id,
          order: index + 1,
        })),
      ),
    );
  }
}

export function makeFixtures(context: Context, user: Viewer, id: string): Promise<void> {
  return changeAsOrganiser(context, user, id, async (context, season) => {
    const { league, teams } = season;
    if (league.fixturesAt) return;
    const problem = setUpProblem(
      league,
      teams.map((team) => ({ ...team, playerCount: team.playerIds.length })),
    );
    if (problem) throw new Refusal(409, problem);

    const pairings = groupNumbers(league.groupCount).flatMap((group) =>
      roundRobin(teams.filter((team) => team.group === group)),
    );
    await addTies(
      context,
      league,
      pairings.map(({ round, home, away }, index) => ({
        id: randomUUID(),
        stage: 'group',
        round,
        slot: index + 1,
        homeTeamId: home.id,
        awayTeamId: away.id,
      })),
    );
    await context.db
      .update(leagues)
      .set({ fixturesAt: context.clock.now() })
      .where(eq(leagues.id, id));
    await raiseAlerts(
      context,
      leagueAlerts(league, {
        to: everyPlayer(season),
        except: user.id,
        text: 'the fixtures are out. Captains can now schedule their ties.',
        link: leagueLink(league),
      }),
    );
  });
}

export function requireUnplayed(season: Season): void {
  if (season.ties.some((tie) => tie.begun))
    throw new Refusal(409, 'Play has begun in this league. Clear its results first.');
}

export function withdrawFixtures(context: Context, user: Viewer, id: string): Promise<void> {
  return changeAsOrganiser(context, user, id, async (context, season) => {
    if (!season.league.fixturesAt) return;
    requireUnplayed(season);
    await context.db.delete(ties).where(eq(ties.leagueId, id));
    await context.db
      .update(leagues)
      .set({ fixturesAt: null, knockoutLines: null })
      .where(eq(leagues.id, id));
    await raiseAlerts(
      context,
      leagueAlerts(season.league, {
        to: everyPlayer(season),
        except: user.id,
        text: 'the organiser withdrew the fixtures. New ones will follow.',
        link: leagueLink(season.league),
      }),
    );
  });
}
