import { isUnknown, quoted } from '@squash/core/imports/cells/text';
import { cityKey } from '@squash/core/places/cityKey';
import { countryName } from '@squash/core/places/countries';
import {
  findCity,
  findCountry,
  findCountryByName,
  findWellKnownCity,
  isRegion,
} from '../places/cities';
import { remembering } from './remembering';

export interface PlaceCells {
  city?: string;
  venue?: string;
  country?: string;
}

/** Null is "to be announced". Undefined is a fact that the file does not speak of. */
export interface Place {
  city?: string | null;
  venue?: string | null;
  countryCode: string | null;
  countryStated: boolean;
  warnings: string[];
}

interface Address {
  city: string | null;
  venue: string | null;
  warning?: string;
}

const VENUE_WORDS =
  /\b(?:academy|arena|association|campus|cent(?:er|re)|club|college|complex|courts?|federation|gym(?:khana)?|hall|hotel|institute|marg|resort|road|school|society|sports?|squash|stadium|street|university)\b/i;
const ABBREVIATION = /^[A-Z.]{2,5}$/;
const POSTCODE = /[- ]+\d{3} ?\d{2,3}$/;
const COUNTRIES_WITH_STATE_CODES = ['US', 'CA', 'AU'];
const LONGEST_PLACE = 300;

const partsOf = (cell: string): string[] =>
  cell
    .slice(0, LONGEST_PLACE)
    .replace(/\(([^()]*)\)/g, (whole, inner: string) => (isUnknown(inner) ? '' : whole))
    .split(/,| [-–—] (?!\d)/)
    .map((part) => part.trim())
    .filter((part) => !isUnknown(part) && !/^\d{3} ?\d{2,3}$/.test(part));

/** The country that an address ends with: "…, Malaysia", "India (West)", "Houston, TX". */
function countryIn(parts: string[], usualCountry: string): string | null {
  const [last = '', town = ''] = parts.toReversed();
  if (findCity(last, usualCountry)) return null;
  const byState = [usualCountry, ...COUNTRIES_WITH_STATE_CODES].find(
    (code) => findCity(town, code) && isRegion(last, code) && !findCountryByName(last),
  );
  return (
    findCountryByName(`${town} ${last}`) ??
    findCountryByName(last.replace(/ ?\(.*\)$/, '')) ??
    byState ??
    (town && findCity(town, findCountry(last) ?? '') ? findCountry(last) : null)
  );
}

/** A known city inside a longer part: "Lakeside Courts (Pune)", "Mumbai & Thane". */
function cityWithin(part: string, countryCode: string): Omit<Address, 'venue'> | undefined {
  const named = part
    .split(/ ?[&/()] ?| and | or /)
    .map((name) => findCity(name, countryCode)?.name);
  const cities = [...new Set(named.filter((name) => name !== undefined))];
  if (cities.length > 1 && /\/| or /.test(part)) {
    return { city: null, warning: `${quoted(part)} gives a choice of cities, so none is set` };
  }
  const words = part.split(' ');
  const ending = [2, 1]
    .filter((count) => words.length > count && words.at(-count - 1)?.toLowerCase() !== 'of')
    .map((count) => findWellKnownCity(words.slice(-count).join(' ')))
    .find((city) => city?.countryCode === countryCode);
  const city = cities[0] ?? ending?.name;
  return city ? { city, warning: `${quoted(part)} is listed under ${city}` } : undefined;
}

/** "Lucknow U.P." and "Chennai (TN)" are a city and its state with the comma left out. */
function splitOffRegion(part: string, countryCode: string): string[] {
  const words = part.split(' ');
  const split = [1, 2]
    .filter((count) => words.length > count)
    .map((count) => [words.slice(0, -count).join(' '), words.slice(-count).join(' ')] as const)
    .find(([town, region]) => findCity(town, countryCode) && isRegion(region, countryCode));
  return split && !isRegion(part, countryCode) ? [...split] : [part];
}

function unlistedTown(town: string, countryCode: string): string {
  const elsewhere = findWellKnownCity(town)?.countryCode;
  const hint = elsewhere ? `. If it is the one in ${countryName(elsewhere)}, give the country` : '';
  const country = countryCode ? ` for ${countryName(countryCode)}` : '';
  return `${quoted(town)} is not in the city list${country}, and is kept as typed${hint}`;
}

function readAddress(cell: string, countryCode: string, isCityColumn: boolean): Address {
  const all = partsOf(cell).flatMap((part) => splitOffRegion(part, countryCode));
  const isArea = (part: string): boolean =>
    isRegion(part.replace(POSTCODE, ''), countryCode) ||
    (!findCity(part, countryCode) && findCountry(part) === countryCode) ||
    /^D\.C\.?$/.test(part);
  const parts = all.slice(0, all.findLastIndex((part) => !isArea(part)) + 1);
  const venueOf = (rest: string[]): string | null => rest.join(', ') || null;

  const cities = parts.map((part) => findCity(part.replace(POSTCODE, ''), countryCode));
  const at = cities.findLastIndex(Boolean);
  if (at >= 0) return { city: cities[at]?.name ?? null, venue: venueOf(parts.toSpliced(at, 1)) };

  const last = parts.at(-1);
  if (last === undefined) return { city: null, venue: null };
  const within = cityWithin(last, countryCode);
  if (within) return { ...within, venue: venueOf(parts) };

  const endsAnAddress = all.length > 1 && !ABBREVIATION.test(last);
  const isTown =
    !VENUE_WORDS.test(last) && (isCityColumn || endsAnAddress || findWellKnownCity(last));
  if (!isTown) return { city: null, venue: venueOf(parts) };
  const city = last.replace(POSTCODE, '');
  return { city, venue: venueOf(parts.slice(0, -1)), warning: unlistedTown(city, countryCode) };
}

function readCountry(cells: PlaceCells, usualCountry: string): Omit<Place, 'city' | 'venue'> {
  const { country = '', city = '', venue = '' } = cells;
  const inAddress = (): string | null =>
    countryIn(partsOf(city), usualCountry) ??
    (findCity(city, usualCountry) ? null : countryIn(partsOf(venue), usualCountry));
  const stated = findCountry(country) ?? inAddress();
  if (stated) return { countryCode: stated, countryStated: true, warnings: [] };
  if (isUnknown(country)) return { countryCode: usualCountry, countryStated: false, warnings: [] };
  const warning = `The country ${quoted(country)} is not known, so none is set`;
  return { countryCode: null, countryStated: false, warnings: [warning] };
}

/** Sorts a row's place cells into venue, city and country. A region never becomes a city. */
export function readPlace(cells: PlaceCells, usualCountry: string): Place {
  const place: Place = readCountry(cells, usualCountry);
  const countryCode = place.countryCode ?? '';
  const inCity = readAddress(cells.city ?? '', countryCode, true);
  const inVenue = readAddress(cells.venue ?? '', countryCode, false);
  const { city, warning } = inCity.city || inCity.warning ? inCity : inVenue;

  // With a city of its own column, the rest of the venue cell is the venue's address.
  const sharesCity = !inVenue.city || cityKey(inVenue.city) === cityKey(city ?? '');
  const venue = (sharesCity ? inVenue.venue : cells.venue) ?? inCity.venue;
  if (venue !== null || cells.venue !== undefined) place.venue = venue;

  const speaksOfCity = cells.city !== undefined || (cells.venue !== undefined && !venue);
  if (city !== null || speaksOfCity || warning) place.city = city;

  const typed = [cells.city, cells.venue].find((cell) => cell && !isUnknown(cell));
  if (warning) place.warnings.push(warning);
  else if (!city && typed) place.warnings.push(`${quoted(typed)} names no city, so none is set`);
  return place;
}

/** `readPlace` for the rows of one file. */
export const placeReader = (usualCountry: string): ((cells: PlaceCells) => Readonly<Place>) =>
  remembering(
    (cells: PlaceCells) => readPlace(cells, usualCountry),
    ({ city, venue, country }) => JSON.stringify([city, venue, country]),
  );
