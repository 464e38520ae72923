import { roundCount, roundName } from '@squash/core/draws/bracket';
import {
  groupName,
  KNOCKOUT_NAMES,
  type LeaguePhase,
  type LeagueSummary,
} from '@squash/core/leagues/league';
import type { TieSummary } from '@squash/core/leagues/tie';
import { teamOf, type LeagueTeams, type TieWithVenue } from './season';
import type { LeagueRow, TieRow } from './tables';

export const leagueLink = ({ id }: { id: string }): string => `/leagues/${id}`;
export const tieLink = ({ id }: { id: string }): string => `/ties/${id}`;

function phaseOf(league: LeagueRow): LeaguePhase {
  if (league.finished) return 'finished';
  if (league.knockoutLines) return 'knockouts';
  return league.fixturesAt ? 'groups' : 'setup';
}

export const toLeagueSummary = (league: LeagueRow): LeagueSummary => ({
  ...league,
  phase: phaseOf(league),
});

type TiePlace = Pick<TieRow, 'stage' | 'round' | 'homeTeamId'>;

export function tieTitle(season: LeagueTeams, { stage, round, homeTeamId }: TiePlace): string {
  if (stage === 'group') return `${groupName(teamOf(season, homeTeamId).group)}, round ${round}`;
  const rounds = roundCount(season.league.knockoutLines?.[stage].length ?? 0);
  return `${KNOCKOUT_NAMES[stage]} ${roundName(round, rounds).toLowerCase()}`;
}

export const opponentsText = (
  season: LeagueTeams,
  tie: Pick<TieRow, 'homeTeamId' | 'awayTeamId'>,
): string => `${teamOf(season, tie.homeTeamId).name} v ${teamOf(season, tie.awayTeamId).name}`;

function statusOf(tie: TieRow): TieSummary['status'] {
  if (tie.finalisedAt) return 'complete';
  if (tie.begun) return 'in_play';
  return tie.homeLineUp && tie.awayLineUp ? 'lineup_set' : 'scheduled';
}

export const toTieSummary = (season: LeagueTeams, tie: TieWithVenue): TieSummary => ({
  ...tie,
  title: tieTitle(season, tie),
  home: teamOf(season, tie.homeTeamId),
  away: teamOf(season, tie.awayTeamId),
  scheduledAt: tie.scheduledAt?.toISOString() ?? null,
  status: statusOf(tie),
});
