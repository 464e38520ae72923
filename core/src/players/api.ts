import { z } from 'zod';
import { playerSummary, skillLevel } from '../accounts/profile';
import { endpoint } from '../api/endpoint';
import { byId, done } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { clubSummary } from '../venues/api';
import { playRequest } from './requests';

const listedPlayer = playerSummary.extend({
  level: skillLevel,
  rating: z.number(),
  /** Confirmed matches of the last 90 days. */
  recentMatches: z.number(),
});

export const nearbyPlayer = listedPlayer.extend({
  /** The pending or accepted request between this player and the caller. */
  request: playRequest.pick({ id: true, fromId: true, status: true }).nullable(),
});
export type NearbyPlayer = z.output<typeof nearbyPlayer>;

/** The last group has no club. A group cut by the end of a page goes on at the top of the next. */
export const clubGroup = z.object({ club: clubSummary.nullable(), players: z.array(nearbyPlayer) });
export type ClubGroup = z.output<typeof clubGroup>;

export const playerProfile = listedPlayer.extend({
  city: z.string(),
  countryCode: z.string(),
  homeClubs: z.array(clubSummary),
  /** Given only once staff have verified the claim. */
  federationId: z.string().nullable(),
  /** Present only for the two sides of an accepted request. */
  phone: z.string().nullable().optional(),
  /** The pending or accepted request between this player and the caller. */
  request: playRequest.nullable(),
  /** Why the caller cannot send a request now, or null. */
  cannotAsk: z.string().nullable(),
});
export type PlayerProfile = z.output<typeof playerProfile>;

const degrees = (
  name: string,
  bound: number,
): z.ZodOptional<z.ZodType<number, number | string>> => {
  const message = `${name} must be a number from -${bound} to ${bound}`;
  const typed = z.union([z.number(), z.string().trim().min(1, message)], message);
  const range = z.number(message).min(-bound, message).max(bound, message);
  return typed.transform(Number).pipe(range).optional();
};

export const nearbyQuery = pageQuery
  .extend({ lat: degrees('lat', 90), lng: degrees('lng', 180) })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    message: 'Give both lat and lng, or neither',
  });
export type NearbyQuery = z.output<typeof nearbyQuery>;

export const playersApi = {
  nearby: endpoint({
    method: 'GET',
    path: '/players/nearby',
    summary: 'Players within 25 km of a point, which is stored as your location, or in your city',
    access: 'user',
    query: nearbyQuery,
    reply: pageOf(clubGroup),
  }),
  forgetLocation: endpoint({
    method: 'DELETE',
    path: '/me/location',
    summary: 'Remove your stored location',
    access: 'user',
    reply: done,
  }),
  read: endpoint({
    method: 'GET',
    path: '/players/:id',
    summary: 'A player’s page',
    access: 'user',
    params: byId,
    reply: playerProfile,
  }),
};
