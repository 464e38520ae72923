import type { Columns } from '../../imports/reader/columns';
import type { TableRow } from '../../imports/reader/table';

/** The headings with a colon, and `@id`, are OpenStreetMap's. */
const headings = {
  name: ['Name', 'Venue name', 'Club name', 'Site name', 'Facility name', 'Venue', 'Club'],
  type: ['Type', 'Venue type', 'Club type', 'Kind', 'Category'],
  city: ['City', 'Town', 'addr:city', 'Place'],
  country: ['Country', 'Country code', 'addr:country'],
  lat: ['Latitude', 'Lat', 'Y'],
  lng: ['Longitude', 'Lng', 'Lon', 'Long', 'X'],
  position: ['Coordinates', 'Position', 'Lat long', 'Lat lng', 'GPS'],
  courts: ['Courts', 'Squash courts', 'Number of courts', 'No. of courts', 'Court count'],
  address: ['Address', 'Street address', 'addr:full'],
  houseNumber: ['House number', 'addr:housenumber'],
  street: ['Street', 'addr:street'],
  postcode: ['Postcode', 'Postal code', 'PIN code', 'ZIP', 'addr:postcode'],
  source: ['Source', 'Data source'],
  licence: ['Licence', 'License'],
  osmId: ['OSM ID', '@id'],
  sport: ['Sport', 'Sports'],
};

export type VenueField = keyof typeof headings;
export type VenueRow = TableRow<VenueField>;

export const venueColumns: Columns<VenueField> = {
  headings,
  required: [['name'], ['lat', 'position'], ['lng', 'position']],
};
