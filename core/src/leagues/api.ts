import { z } from 'zod';
import { playerSummary } from '../accounts/profile';
import { endpoint } from '../api/endpoint';
import { byId, done, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { socketEvent, type Room } from '../api/socket';
import {
  KNOCKOUTS,
  leagueSettings,
  leagueSummary,
  teamEntry,
  teamName,
  teamSummary,
} from './league';
import { standing } from './standings';
import { tieSide } from './tally';
import {
  lineUpCorrection,
  lineUpEntry,
  MAX_REFEREES,
  rubberEntry,
  tieDetail,
  tieSchedule,
  tieSummary,
} from './tie';

/** What comes next for one person in one league. */
export const nextStep = z.object({
  league: leagueSummary,
  tie: tieSummary.nullable(),
  advice: z.string(),
});
export type NextStep = z.output<typeof nextStep>;

const bracketSide = z.union([teamName, z.enum(['bye', 'undecided'])]);

export const knockoutPlace = z.object({
  round: z.number(),
  slot: z.number(),
  home: bracketSide,
  away: bracketSide,
  /** Null until both teams are known. */
  tie: tieSummary.nullable(),
});
export type KnockoutPlace = z.output<typeof knockoutPlace>;

export const leagueOverview = leagueSummary.extend({
  organiser: playerSummary,
  teams: z.array(teamSummary),
  myTeamId: uuid.nullable(),
  /** True once any tie has a result or is being marked. */
  playBegun: z.boolean(),
  progress: z.object({ played: z.number(), total: z.number() }),
  groups: z.array(z.object({ group: z.number(), standings: z.array(standing) })),
  knockouts: z.record(
    z.enum(KNOCKOUTS),
    z.object({ places: z.array(knockoutPlace), champion: teamName.nullable() }),
  ),
  next: nextStep.nullable(),
});
export type LeagueOverview = z.output<typeof leagueOverview>;

export const teamDetail = teamName.extend({
  league: leagueSummary,
  group: z.number(),
  captainId: uuid,
  /** In team order. */
  players: z.array(playerSummary),
});
export type TeamDetail = z.output<typeof teamDetail>;

export const tieQuery = pageQuery.extend({
  teamId: uuid.optional(),
  show: z.enum(['fixtures', 'results']).optional(),
});
export type TieQuery = z.output<typeof tieQuery>;

export const leagueRoom = (leagueId: string): Room => `league:${leagueId}`;

/** With `scoreOnly`, nothing but the live score of a rubber has moved. */
export const leagueChanged = socketEvent<{ leagueId: string; scoreOnly?: true }>('league:changed');

const access = 'user';
const onOne = { access, params: byId } as const;
const onTie = { ...onOne, reply: tieDetail } as const;
const onSide = { ...onTie, params: byId.extend({ side: tieSide }) } as const;

export const leaguesApi = {
  mine: endpoint({
    method: 'GET',
    path: '/leagues',
    summary: 'The leagues that you organise, play in or referee, newest first',
    access,
    query: pageQuery,
    reply: pageOf(leagueSummary),
  }),
  next: endpoint({
    method: 'GET',
    path: '/me/league-ties',
    summary: 'What comes next for you in each league under way',
    access,
    reply: pageOf(nextStep),
  }),
  create: endpoint({
    method: 'POST',
    path: '/leagues',
    summary: 'Create a league, with you as its organiser',
    access,
    body: leagueSettings,
    reply: leagueSummary,
  }),
  read: endpoint({
    method: 'GET',
    path: '/leagues/:id',
    summary: 'A league with its teams, standings, knockouts and progress',
    ...onOne,
    reply: leagueOverview,
  }),
  edit: endpoint({
    method: 'PUT',
    path: '/leagues/:id',
    summary: 'Rename a league, hand it over, or change its format before it has fixtures',
    ...onOne,
    body: leagueSettings.extend({ organiserId: uuid.optional() }),
    reply: leagueSummary,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/leagues/:id',
    summary: 'Delete a league in which nothing has been played',
    ...onOne,
    reply: done,
  }),
  makeFixtures: endpoint({
    method: 'POST',
    path: '/leagues/:id/fixtures',
    summary: 'Generate each group’s round robin',
    ...onOne,
    reply: done,
  }),
  withdrawFixtures: endpoint({
    method: 'DELETE',
    path: '/leagues/:id/fixtures',
    summary: 'Go back to setting up, while nothing has been played',
    ...onOne,
    reply: done,
  }),
  ties: endpoint({
    method: 'GET',
    path: '/leagues/:id/ties',
    summary: 'A league’s ties by date. Results come latest first',
    ...onOne,
    query: tieQuery,
    reply: pageOf(tieSummary),
  }),
};

export const teamsApi = {
  add: endpoint({
    method: 'POST',
    path: '/leagues/:id/teams',
    summary: 'Add a team to a league that is being set up',
    ...onOne,
    body: teamEntry,
    reply: teamName,
  }),
  read: endpoint({
    method: 'GET',
    path: '/teams/:id',
    summary: 'A team and its roster',
    ...onOne,
    reply: teamDetail,
  }),
  edit: endpoint({
    method: 'PUT',
    path: '/teams/:id',
    summary: 'Change a team’s name, captain or roster',
    ...onOne,
    body: teamEntry,
    reply: teamName,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/teams/:id',
    summary: 'Remove a team from a league that is being set up',
    ...onOne,
    reply: done,
  }),
  leave: endpoint({
    method: 'POST',
    path: '/teams/:id/leave',
    summary: 'Take yourself off a team’s roster',
    ...onOne,
    reply: done,
  }),
};

export const tiesApi = {
  read: endpoint({ method: 'GET', path: '/ties/:id', summary: 'A tie and its rubbers', ...onTie }),
  schedule: endpoint({
    method: 'PUT',
    path: '/ties/:id/schedule',
    summary: 'Set or clear a tie’s time and venue',
    ...onTie,
    body: tieSchedule,
  }),
  nameReferees: endpoint({
    method: 'PUT',
    path: '/ties/:id/referees',
    summary: 'Name the people who may mark this tie’s rubbers',
    ...onTie,
    body: z.object({
      refereeIds: z.array(uuid).max(MAX_REFEREES, `A tie has up to ${MAX_REFEREES} referees`),
    }),
  }),
  setLineUp: endpoint({
    method: 'PUT',
    path: '/ties/:id/line-ups/:side',
    summary: 'As captain, set your team’s line-up before the tie starts',
    ...onSide,
    body: lineUpEntry,
  }),
  correctLineUp: endpoint({
    method: 'POST',
    path: '/ties/:id/line-ups/:side/correction',
    summary: 'As organiser, correct who played once line-ups have closed',
    ...onSide,
    body: lineUpCorrection,
  }),
  concede: endpoint({
    method: 'POST',
    path: '/ties/:id/line-ups/:side/concession',
    summary: 'Give every rubber to the other team as a walkover',
    ...onSide,
  }),
  enterResult: endpoint({
    method: 'PUT',
    path: '/rubbers/:id/result',
    summary: 'Enter or correct one rubber’s result',
    ...onTie,
    body: rubberEntry,
  }),
  clearResult: endpoint({
    method: 'DELETE',
    path: '/rubbers/:id/result',
    summary: 'Remove one rubber’s result, which reopens a finalised tie',
    ...onTie,
  }),
  finalise: endpoint({
    method: 'POST',
    path: '/ties/:id/finalise',
    summary: 'Make a tie count in the league, and its rubbers in history and ratings',
    ...onTie,
  }),
  award: endpoint({
    method: 'POST',
    path: '/ties/:id/award',
    summary: 'As organiser, decide a knockout tie that is level on rubbers, games and points',
    ...onTie,
    body: z.object({ winner: tieSide }),
  }),
};
