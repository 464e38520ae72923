import { z } from 'zod';
import { playerSummary } from '../accounts/profile';
import { endpoint } from '../api/endpoint';
import { countryCode, instant, optionalText } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';

export const CHART_MATCHES = 100;

export const rankedPlayer = z.object({
  /** Players with the same rating share a rank. */
  rank: z.number(),
  player: playerSummary,
  rating: z.number(),
  ratedMatches: z.number(),
});
export type RankedPlayer = z.output<typeof rankedPlayer>;

export const cityTableQuery = pageQuery.extend({
  city: optionalText('City', 100).optional(),
  country: countryCode.optional(),
});
export type CityTableQuery = z.output<typeof cityTableQuery>;

export const ratingHistory = z.object({
  rating: z.number(),
  /** The place in the player's city table, or null before their first rated match. */
  rank: z.number().nullable(),
  /** Oldest first: each rated match, with the rating that it led to. */
  points: z.array(z.object({ at: instant, rating: z.number(), change: z.number() })),
});
export type RatingHistory = z.output<typeof ratingHistory>;

export const rankingsApi = {
  cityTable: endpoint({
    method: 'GET',
    path: '/rankings/city',
    summary: 'The rated players of a city, your own unless you name one',
    access: 'user',
    query: cityTableQuery,
    reply: pageOf(rankedPlayer).extend({ city: z.string() }),
  }),
  ratingHistory: endpoint({
    method: 'GET',
    path: '/me/rating',
    summary: `Your rating over your last ${CHART_MATCHES} rated matches`,
    access: 'user',
    reply: ratingHistory,
  }),
};
