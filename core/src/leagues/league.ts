import { z } from 'zod';
import { playerSummary } from '../accounts/profile';
import { idField, requiredText, uuid } from '../api/fields';
import { matchFormat } from '../scoring/format';

export const MAX_GROUPS = 16;
export const MAX_TEAMS_PER_GROUP = 16;
export const MAX_ROSTER = 30;
export const MAX_RUBBERS = 7;

export const hasRepeats = (ids: readonly string[]): boolean => new Set(ids).size < ids.length;

function wholeNumber(what: string, max: number): z.ZodInt {
  const rule = `${what} is a whole number from 1 to ${max}`;
  return z.int(rule).min(1, rule).max(max, rule);
}

export const leagueSettings = z.object({
  name: requiredText('Name', 80),
  season: requiredText('Season', 40),
  groupCount: wholeNumber('The number of groups', MAX_GROUPS),
  rubbersPerTie: wholeNumber('The number of rubbers', MAX_RUBBERS),
  bestOf: matchFormat.shape.bestOf.unwrap(),
});
export type LeagueSettings = z.output<typeof leagueSettings>;

export const teamEntry = z
  .object({
    name: requiredText('Team name', 60),
    group: wholeNumber('The group', MAX_GROUPS),
    /** In team order, strongest first. */
    playerIds: z
      .array(uuid)
      .min(1, 'Add at least one player')
      .max(MAX_ROSTER, `A team has up to ${MAX_ROSTER} players`)
      .refine((ids) => !hasRepeats(ids), 'A player can be in the team only once'),
    captainId: idField('Choose the captain'),
  })
  .refine(({ playerIds, captainId }) => playerIds.includes(captainId), {
    path: ['captainId'],
    error: 'Choose the captain from the team’s players',
  });
export type TeamEntry = z.output<typeof teamEntry>;

export const KNOCKOUTS = ['cup', 'plate'] as const;
export type Knockout = (typeof KNOCKOUTS)[number];
export const KNOCKOUT_NAMES: Record<Knockout, string> = { cup: 'Cup', plate: 'Plate' };

export const tieStage = z.enum(['group', ...KNOCKOUTS]);
export type TieStage = z.output<typeof tieStage>;

export const PHASE_LABELS = {
  setup: 'Setting up',
  groups: 'Group stage',
  knockouts: 'Knockouts',
  finished: 'Finished',
} as const;
export type LeaguePhase = keyof typeof PHASE_LABELS;

export const leagueSummary = leagueSettings.extend({
  id: uuid,
  organiserId: uuid,
  phase: z.enum(Object.keys(PHASE_LABELS) as LeaguePhase[]),
  sample: z.boolean(),
});
export type LeagueSummary = z.output<typeof leagueSummary>;

export const teamName = z.object({ id: uuid, name: z.string() });
export type TeamName = z.output<typeof teamName>;

export const teamSummary = teamName.extend({
  group: z.number(),
  captain: playerSummary,
  playerCount: z.number(),
});
export type TeamSummary = z.output<typeof teamSummary>;

/** Groups are numbered from 1 and shown as letters. */
export const groupName = (group: number): string => `Group ${String.fromCharCode(64 + group)}`;

export const groupNumbers = (count: number): number[] =>
  Array.from({ length: count }, (_, index) => index + 1);

export interface Viewer {
  id: string;
  staff: boolean;
}

export const organises = (league: { organiserId: string }, viewer: Viewer): boolean =>
  viewer.staff || viewer.id === league.organiserId;

/** Why the fixtures cannot be made yet, or null when they can. */
export function setUpProblem(
  league: Pick<LeagueSettings, 'groupCount' | 'rubbersPerTie'>,
  teams: readonly Pick<TeamSummary, 'name' | 'group' | 'playerCount'>[],
): string | null {
  const thinGroup = groupNumbers(league.groupCount).find(
    (group) => teams.filter((team) => team.group === group).length < 2,
  );
  if (thinGroup) return `${groupName(thinGroup)} needs at least 2 teams`;
  const short = teams.find((team) => team.playerCount < league.rubbersPerTie);
  return short ? `${short.name} needs ${league.rubbersPerTie} players, one for each rubber` : null;
}
