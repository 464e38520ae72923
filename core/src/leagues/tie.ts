import { z } from 'zod';
import { playerSummary } from '../accounts/profile';
import { instant, uuid } from '../api/fields';
import { matchStatus } from '../matches/match';
import { finalResult, gameScores, typedResult } from '../matches/result';
import { clubSummary } from '../venues/api';
import { MAX_ROSTER, teamName, tieStage } from './league';
import { tieSide, tieTally } from './tally';
import { sheetRubber, tieSheet } from './tieSheet';

export const MAX_REFEREES = 10;
export const MAX_REPLACED_RESULTS = 10;

export const tieSummary = z.object({
  id: uuid,
  stage: tieStage,
  /** Such as "Group A, round 2" or "Cup semi-final". */
  title: z.string(),
  home: teamName,
  away: teamName,
  scheduledAt: instant.nullable(),
  venue: clubSummary.nullable(),
  status: z.enum(['scheduled', 'lineup_set', 'in_play', 'complete']),
  tally: tieTally,
  /** Null until it is finalised, for a drawn tie, and while the organiser has to decide. */
  winner: tieSide.nullable(),
});
export type TieSummary = z.output<typeof tieSummary>;

export const rubberDetail = sheetRubber.extend({
  match: z.object({ status: matchStatus, games: gameScores }).nullable(),
});
export type RubberDetail = z.output<typeof rubberDetail>;

export const tieDetail = tieSummary.extend(tieSheet.shape).extend({
  rubbers: z.array(rubberDetail),
  awardedTo: tieSide.nullable(),
  /** Everyone whom the rosters, line-ups and referees name. */
  players: z.array(playerSummary),
  /** The server's time, for a phone whose clock is behind. */
  asOf: instant,
});
export type TieDetail = z.output<typeof tieDetail>;

export const tieSchedule = z.object({
  scheduledAt: instant
    .refine((text) => text >= '2000', 'Give the year in full, such as 2027')
    .nullable(),
  venueId: uuid.nullable().default(null),
});
export type TieSchedule = z.output<typeof tieSchedule>;

export const lineUpCorrection = z.object({ playerIds: z.array(uuid).max(MAX_ROSTER) });
export const lineUpEntry = z.object({
  playerIds: lineUpCorrection.shape.playerIds.min(1, 'Choose at least one player'),
});

export const rubberEntry = z.object({
  result: typedResult,
  /** Whom the result was typed for. It is refused if the line-ups have changed since. */
  players: z.object({ A: uuid, B: uuid }).optional(),
  /** The results that the sender knew of. It is refused if the rubber holds another by now. */
  replaces: z.array(finalResult).max(MAX_REPLACED_RESULTS).optional(),
});
export type RubberEntry = z.output<typeof rubberEntry>;
