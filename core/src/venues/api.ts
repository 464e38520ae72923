import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { byId, countryCode, optionalText } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { bounds, mapView, pin, townLabel } from './map';
import { club, clubType, creditedClub, venueFacts } from './venue';

export const clubSummary = club.pick({ id: true, name: true, city: true });
export type ClubSummary = z.output<typeof clubSummary>;

export const venueFilter = z.object({
  city: optionalText('City', 100).optional(),
  type: clubType.optional(),
  country: countryCode.optional(),
  /** The starts of words in the name, city or address. */
  q: optionalText('Search', 100).optional(),
});
export type VenueFilter = z.output<typeof venueFilter>;

export const venueCity = z.object({
  city: z.string(),
  countryCode: z.string(),
  venues: z.number(),
});
export type VenueCity = z.output<typeof venueCity>;

export const venueCountry = venueCity.omit({ city: true });
export type VenueCountry = z.output<typeof venueCountry>;

export const venuesApi = {
  list: endpoint({
    method: 'GET',
    path: '/clubs',
    summary: 'Venues by city, type, country or name',
    access: 'public',
    query: pageQuery.extend(venueFilter.shape),
    reply: pageOf(club).extend({ total: z.number() }),
  }),
  map: endpoint({
    method: 'GET',
    path: '/clubs/map',
    summary: 'The same venues as pins and clusters, for one view of a map',
    access: 'public',
    query: venueFilter.extend(mapView.shape),
    reply: z.object({
      pins: z.array(pin),
      towns: z.array(townLabel),
      /** Around everything that the filter finds, in view or not. */
      bounds: bounds.nullable(),
    }),
  }),
  countries: endpoint({
    method: 'GET',
    path: '/clubs/countries',
    summary: 'Every country with venues, the one with most first',
    access: 'public',
    reply: pageOf(venueCountry),
  }),
  cities: endpoint({
    method: 'GET',
    path: '/clubs/cities',
    summary: 'Cities with venues, the one with most first',
    access: 'public',
    query: pageQuery.extend(venueFilter.pick({ country: true, q: true }).shape),
    reply: pageOf(venueCity),
  }),
  read: endpoint({
    method: 'GET',
    path: '/clubs/:id',
    summary: 'A venue, with its source and licence',
    access: 'public',
    params: byId,
    reply: creditedClub,
  }),
  add: endpoint({
    method: 'POST',
    path: '/admin/clubs',
    summary: 'Add a venue',
    access: 'staff',
    body: venueFacts,
    reply: creditedClub,
  }),
  edit: endpoint({
    method: 'PUT',
    path: '/admin/clubs/:id',
    summary: 'Replace the facts of a venue',
    access: 'staff',
    params: byId,
    body: venueFacts,
    reply: creditedClub,
  }),
};
