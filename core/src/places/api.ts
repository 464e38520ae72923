import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { countryCode, optionalText } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';

export const city = z.object({
  name: z.string(),
  countryCode: z.string(),
  zone: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type City = z.output<typeof city>;

export const cityQuery = pageQuery.pick({ limit: true }).extend({
  q: optionalText('Search', 100).default(''),
  country: countryCode.optional(),
});
export type CityQuery = z.output<typeof cityQuery>;

export const placesApi = {
  cities: endpoint({
    method: 'GET',
    path: '/cities',
    summary: 'The largest cities whose name, or former name, starts with the search text',
    access: 'public',
    query: cityQuery,
    reply: pageOf(city),
  }),
};
