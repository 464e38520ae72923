import { entrantOf } from '@squash/core/draws/bracket';
import type { NextStep } from '@squash/core/leagues/api';
import { KNOCKOUT_NAMES, KNOCKOUTS } from '@squash/core/leagues/league';
import { DAY_MS } from '../platform/clock';
import { championOf } from './knockoutTies';
import { tieTitle, toLeagueSummary, toTieSummary } from './presentation';
import { bracketOf, involves, isDecided, type Season, type TieWithVenue } from './season';
import type { TeamRow, TieRow } from './tables';

/** Today's and coming ties by time, then those that are overdue, then those with no date. */
function soonest(ties: TieWithVenue[], now: number): TieWithVenue | undefined {
  const time = (tie: TieRow): number => tie.scheduledAt?.getTime() ?? 0;
  const dated = ties.filter(time).sort((one, other) => time(one) - time(other));
  return dated.find((tie) => time(tie) > now - DAY_MS) ?? dated[0] ?? ties[0];
}

function adviceOnTie(
  season: Season,
  tie: TieRow,
  team: TeamRow,
  userId: string,
  now: number,
): string {
  if (tie.finalisedAt) return 'The tie is level, and waits for the organiser’s decision.';
  const started = tie.begun || (tie.scheduledAt !== null && tie.scheduledAt.getTime() <= now);
  const chosen = tie.homeTeamId === team.id ? tie.homeLineUp : tie.awayLineUp;
  if (team.captainId === userId) {
    if (started) return 'Enter the results, then finalise the tie.';
    if (!tie.scheduledAt) return 'Schedule this tie.';
    if (!chosen) return 'Set your line-up before the tie starts.';
  }
  const lineUp = chosen ?? (started ? team.playerIds.slice(0, season.league.rubbersPerTie) : null);
  if (!lineUp) return 'Your captain has yet to set the line-up.';
  const order = lineUp.indexOf(userId) + 1;
  return order ? `You play rubber ${order}.` : 'You are not in the line-up.';
}

function adviceBetweenTies(season: Season, team: TeamRow): string {
  if (!season.league.fixturesAt) return `You play for ${team.name}. The fixtures are not out yet.`;
  if (!season.league.knockoutLines)
    return 'Your group ties are done. The Cup and Plate are drawn when every group has finished.';
  for (const stage of KNOCKOUTS) {
    if (championOf(season, stage) === team) return `${team.name} won the ${KNOCKOUT_NAMES[stage]}.`;
    const waiting = bracketOf(season, stage).find(
      ({ a, b, through }) =>
        through.kind === 'undecided' && [a, b].map(entrantOf).includes(team.id),
    );
    if (waiting) {
      const title = tieTitle(season, { stage, round: waiting.round, homeTeamId: team.id });
      return `${team.name} are in the ${title}. The opponent is not decided yet.`;
    }
  }
  return `The season is over for ${team.name}.`;
}

/** Null for someone who has no part in the league, or nothing to do in it. */
export function nextStepFor(season: Season, userId: string, now: number): NextStep | null {
  const step = (advice: string, tie?: TieWithVenue): NextStep => ({
    league: toLeagueSummary(season.league),
    tie: tie ? toTieSummary(season, tie) : null,
    advice,
  });
  const open = season.ties.filter((tie) => !isDecided(tie));
  const level = season.league.organiserId === userId && open.find((tie) => tie.finalisedAt);
  if (level) return step('This tie is level. Decide who goes through.', level);

  const team = season.teams.find(({ playerIds }) => playerIds.includes(userId));
  const tie = soonest(
    open.filter((tie) => (team && involves(tie, team)) || tie.refereeIds.includes(userId)),
    now,
  );
  if (!tie) return team ? step(adviceBetweenTies(season, team)) : null;
  if (!team || !involves(tie, team)) return step('You referee this tie.', tie);
  return step(adviceOnTie(season, tie, team, userId, now), tie);
}
