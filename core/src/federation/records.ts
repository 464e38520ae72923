import { z } from 'zod';
import { uuid } from '../api/fields';
import { category } from '../categories/categories';
import { monthHeading } from '../tournaments/days';

export const RANK_HISTORY_MONTHS = 12;

export const rankingMonth = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Give the month as YYYY-MM, such as 2027-01');

/** "January 2027" */
export const monthLabel = (month: string): string => monthHeading(`${month}-01`);

export const pointsLabel = (points: number): string =>
  `${points.toLocaleString('en', { maximumFractionDigits: 2 })} points`;

/** A record of the federation's, with or without an account. */
export const federationPlayer = z.object({
  id: uuid,
  /** Null when the federation's files give none. */
  federationId: z.string().nullable(),
  name: z.string(),
  sample: z.boolean(),
});
export type FederationPlayer = z.output<typeof federationPlayer>;

export const followablePlayer = federationPlayer.extend({ following: z.boolean() });
export type FollowablePlayer = z.output<typeof followablePlayer>;

const standing = z.object({ rank: z.number(), points: z.number().nullable() });

export const rankedFederationPlayer = standing.extend({ player: federationPlayer });

/** What a player has achieved in one category. Both lists are newest first. */
export const categoryRecord = z.object({
  category,
  ranks: z.array(standing.extend({ month: rankingMonth })),
  titles: z.array(z.object({ tournamentName: z.string(), year: z.number() })),
});
export type CategoryRecord = z.output<typeof categoryRecord>;
