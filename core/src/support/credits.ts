import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { pageOf, pageQuery } from '../api/paging';

export const venueSource = z.object({
  source: z.string(),
  licence: z.string().nullable(),
  venues: z.number(),
});
export type VenueSource = z.output<typeof venueSource>;

export const creditsApi = {
  venueSources: endpoint({
    method: 'GET',
    path: '/credits/venues',
    summary: 'Where the venue records came from, and under which licence',
    access: 'public',
    query: pageQuery,
    reply: pageOf(venueSource),
  }),
};
