import { isUnknown, nameKey, quoted, Unreadable } from '@squash/core/imports/cells/text';
import { countryName } from '@squash/core/places/countries';
import type { Position } from '@squash/core/venues/map';
import { venueFacts, type VenueFacts } from '@squash/core/venues/venue';
import type { Findings } from '../../imports/findings';
import { placeReader } from '../../imports/place';
import { remembering } from '../../imports/remembering';
import { findCity } from '../../places/cities';
import { kmBetween } from '../grid';
import { countryAt, townAt } from '../towns';
import { parseCourts, parseDegrees, parseType, splitPosition } from './cells';
import type { VenueField, VenueRow } from './columns';

const OSM_OBJECT = /^(?:node|way|relation)\/\d+$/;
const OSM_IN_SOURCE = /\b(?:OSM|OpenStreetMap) ((?:node|way|relation)\/\d+)/;
const OSM_LICENCE = 'ODbL 1.0, © OpenStreetMap contributors';
const UNNAMED = 'Squash courts';
const FAR_FROM_CITY_KM = 100;

export const isOsmKey = (key: string | null): boolean => OSM_OBJECT.test(key ?? '');

export interface ReadVenue {
  row: VenueRow;
  facts: VenueFacts;
  /** The OpenStreetMap object, else the name and position. */
  importKey: string;
  /** Facts that the row does not give, with a warning for each that deserves one. */
  assumed: Partial<Record<keyof VenueFacts, string | null>>;
}

function known({ cells }: VenueRow, field: VenueField): string | null {
  const cell = cells[field] ?? '';
  return isUnknown(cell) ? null : cell;
}

function readPosition(row: VenueRow): Position | Unreadable {
  const pair = splitPosition(known(row, 'position') ?? '');
  const latCell = known(row, 'lat') ?? pair[0];
  const lngCell = known(row, 'lng') ?? pair[1];
  if (!latCell || !lngCell) return new Unreadable('A venue needs a latitude and a longitude');
  const lat = parseDegrees(latCell, 'latitude');
  const lng = parseDegrees(lngCell, 'longitude');
  if (lat instanceof Unreadable) return lat;
  if (lng instanceof Unreadable) return lng;
  if (lat === 0 && lng === 0) return new Unreadable('0, 0 is in the ocean. Give the real position');
  return { lat, lng };
}

function readAddress(row: VenueRow): string | null {
  const street = [known(row, 'houseNumber'), known(row, 'street')].filter(Boolean).join(' ');
  return [known(row, 'address') ?? street, known(row, 'postcode')].filter(Boolean).join(', ');
}

function misplacement({ city, countryCode, lat, lng }: VenueFacts): string | null {
  const centre = findCity(city ?? '', countryCode);
  if (!centre || kmBetween(centre, { lat, lng }) <= FAR_FROM_CITY_KM) return null;
  const swapped = kmBetween(centre, { lat: lng, lng: lat }) <= FAR_FROM_CITY_KM;
  const advice = swapped ? 'Latitude and longitude seem to be swapped' : 'Check both';
  return `The position is more than ${FAR_FROM_CITY_KM} km from ${centre.name}. ${advice}`;
}

/** Reads the rows of one file. A row that gives no venue has been reported, and gives null. */
export function venueReader(
  usualCountry: string,
  findings: Findings,
): (row: VenueRow) => ReadVenue | null {
  const placesIn = remembering(placeReader);

  function optional<Value>(
    row: VenueRow,
    cell: string | null,
    parse: (cell: string) => Value | Unreadable,
  ): Value | null {
    const value = cell === null ? null : parse(cell);
    if (!(value instanceof Unreadable)) return value;
    findings.warning(row, `${value.message}, so it is left out`);
    return null;
  }

  function read(row: VenueRow, osmObject: string | null): ReadVenue | Unreadable {
    const position = readPosition(row);
    if (position instanceof Unreadable) return position;
    const likelyCountry = known(row, 'country') ? usualCountry : countryAt(position, usualCountry);
    const place = placesIn(likelyCountry)({ city: row.cells.city, country: row.cells.country });
    if (!place.countryCode) {
      return new Unreadable(`The country ${quoted(row.cells.country ?? '')} is not known`);
    }
    for (const warning of place.warnings) findings.warning(row, warning);

    const assumed: ReadVenue['assumed'] = {};
    const city = place.city ?? (known(row, 'city') ? null : townAt(position, place.countryCode));
    if (city && !place.city) assumed.city = `No city is given. By position it is in ${city}`;
    if (!place.countryStated) {
      assumed.countryCode =
        likelyCountry === usualCountry
          ? null
          : `No country is given. By position it is in ${countryName(likelyCountry)}`;
    }
    const name = known(row, 'name');
    if (!name && osmObject) assumed.name = `It has no name, so it is listed as “${UNNAMED}”`;

    // In OpenStreetMap, `type` is the kind of shape and `source` is how a mapper surveyed it.
    const type = osmObject && row.cells.type === 'multipolygon' ? null : known(row, 'type');
    const checked = venueFacts.safeParse({
      ...position,
      name: name ?? (osmObject ? UNNAMED : ''),
      type: optional(row, type, parseType),
      city,
      countryCode: place.countryCode,
      courts: optional(row, known(row, 'courts'), parseCourts),
      address: readAddress(row),
      source: osmObject ? `OpenStreetMap ${osmObject}` : known(row, 'source'),
      licence: osmObject ? OSM_LICENCE : known(row, 'licence'),
    });
    if (!checked.success) {
      return new Unreadable(checked.error.issues.map(({ message }) => message).join('. '));
    }
    const facts = checked.data;
    const misplaced = misplacement(facts);
    if (misplaced) findings.warning(row, misplaced);
    const importKey =
      OSM_IN_SOURCE.exec(facts.source ?? '')?.[1] ??
      `${nameKey(facts.name)}@${facts.lat},${facts.lng}`;
    return { row, facts, importKey, assumed };
  }

  return (row) => {
    const { osmId = null, sport } = row.cells;
    const osmObject = isOsmKey(osmId) ? osmId : null;
    if (sport && !/squash|multi/i.test(sport)) {
      findings.passOver(row, `The sport here is ${quoted(sport)}, not squash`);
    } else if (row.filled.length <= 1) {
      const message = `${quoted(row.filled[0] ?? '')} stands alone in its row, with no position`;
      findings.problem(row, message);
    } else {
      const venue = read(row, osmObject);
      if (!(venue instanceof Unreadable)) return venue;
      findings.problem(row, venue.message);
    }
    return null;
  };
}
