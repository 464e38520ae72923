import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { countryCode, optionalText, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';

export const CLUB_TYPES = ['club', 'society', 'school', 'academy', 'public'] as const;
export const clubType = z.enum(CLUB_TYPES);
export type ClubType = z.output<typeof clubType>;

export const club = z.object({
  id: uuid,
  name: z.string(),
  type: clubType.nullable(),
  city: z.string().nullable(),
  countryCode: z.string(),
  lat: z.number(),
  lng: z.number(),
  courts: z.number().nullable(),
  address: z.string().nullable(),
  sample: z.boolean(),
});
export type Club = z.output<typeof club>;

export const clubSummary = club.pick({ id: true, name: true, city: true });
export type ClubSummary = z.output<typeof clubSummary>;

export const clubQuery = pageQuery.extend({
  city: optionalText('City', 100).optional(),
  type: clubType.optional(),
  country: countryCode.optional(),
  q: optionalText('Search', 100).optional(),
});
export type ClubQuery = z.output<typeof clubQuery>;

export const venuesApi = {
  list: endpoint({
    method: 'GET',
    path: '/clubs',
    summary: 'Venues by city, type, country or name',
    access: 'public',
    query: clubQuery,
    reply: pageOf(club).extend({ total: z.number() }),
  }),
};
