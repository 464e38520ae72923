import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { NewAlert } from '../alerts/alerts';
import { teamOf, type LeagueTeams } from './season';
import type { LeagueRow, TieRow } from './tables';

export interface News {
  to: readonly string[];
  /** Whoever caused it needs no telling. */
  except?: string;
  text: string;
  link: string;
  key?: string;
}

/** The texts name teams and never people, so no purge has to find them. */
export const leagueAlerts = (league: LeagueRow, { to, except, text, ...rest }: News): NewAlert[] =>
  [...new Set(to)]
    .filter((userId) => userId !== except)
    .map((userId) => ({
      userId,
      kind: 'league',
      text: `${league.name}${league.sample ? ' (Sample)' : ''}: ${text}`,
      ...rest,
    }));

export const playersOfTie = (
  season: LeagueTeams,
  tie: Pick<TieRow, 'homeTeamId' | 'awayTeamId'>,
): string[] => [tie.homeTeamId, tie.awayTeamId].flatMap((id) => teamOf(season, id).playerIds);

export const everyPlayer = (season: LeagueTeams): string[] =>
  season.teams.flatMap(({ playerIds }) => playerIds);

export const timeInLeague = (league: LeagueRow, at: Date): string =>
  format(at, 'EEE d MMM, HH:mm', { in: tz(league.timeZone) });
