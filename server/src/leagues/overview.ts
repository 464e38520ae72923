import type { Side } from '@squash/core/draws/bracket';
import type { KnockoutPlace, LeagueOverview } from '@squash/core/leagues/api';
import { knockoutTieCount } from '@squash/core/leagues/knockouts';
import type { Knockout } from '@squash/core/leagues/league';
import { loadPlayers } from '../accounts/playerSummaries';
import type { Context } from '../platform/context';
import { championOf } from './knockoutTies';
import { nextStepFor } from './nextStep';
import { toLeagueSummary, toTieSummary } from './presentation';
import { bracketOf, groupTables, isDecided, loadSeason, teamOf, type Season } from './season';

function knockoutOf(season: Season, stage: Knockout): LeagueOverview['knockouts'][Knockout] {
  const named = (side: Side<string>): KnockoutPlace['home'] =>
    side.kind === 'entrant' ? teamOf(season, side.entrant) : side.kind;
  const ties = season.ties.filter((tie) => tie.stage === stage);
  const places = bracketOf(season, stage).map(({ round, slot, a, b }) => {
    const tie = ties.find((held) => held.round === round && held.slot === slot);
    return {
      round,
      slot,
      home: named(a),
      away: named(b),
      tie: tie ? toTieSummary(season, tie) : null,
    };
  });
  return { places, champion: championOf(season, stage) };
}

export async function readOverview(
  context: Context,
  userId: string,
  id: string,
): Promise<LeagueOverview> {
  const season = await loadSeason(context, id);
  const { league, teams, ties } = season;
  const player = await loadPlayers(context, [
    league.organiserId,
    ...teams.map(({ captainId }) => captainId),
  ]);
  const tables = groupTables(season);
  const groupTies = ties.filter((tie) => tie.stage === 'group').length;
  return {
    ...toLeagueSummary(league),
    organiser: player(league.organiserId),
    teams: teams.map((team) => ({
      ...team,
      captain: player(team.captainId),
      playerCount: team.playerIds.length,
    })),
    myTeamId: teams.find(({ playerIds }) => playerIds.includes(userId))?.id ?? null,
    playBegun: ties.some((tie) => tie.begun),
    progress: {
      played: ties.filter(isDecided).length,
      total:
        groupTies &&
        groupTies + knockoutTieCount('cup', tables) + knockoutTieCount('plate', tables),
    },
    groups: tables.map((standings, index) => ({ group: index + 1, standings })),
    knockouts: { cup: knockoutOf(season, 'cup'), plate: knockoutOf(season, 'plate') },
    next: nextStepFor(season, userId, context.clock.now().getTime()),
  };
}
