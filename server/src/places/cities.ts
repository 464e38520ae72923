import { readFileSync } from 'node:fs';
import type { City, CityQuery } from '@squash/core/places/api';
import { cityKey, citySearch } from '@squash/core/places/cityKey';
import { inPackage } from '../platform/paths';
import { isRegion, isStateSomewhere } from './regions';

export type { City };
export { findCountry, findCountryByName } from './countries';
export { isRegion };

const WELL_KNOWN_THOUSANDS = 200;
/** How many times larger than its namesakes a city must be to need no country. */
const CLEAR_LEAD = 3;

export interface Town {
  city: City;
  key: string;
  thousands: number;
}

/** Every list in it has the largest town first. */
interface Gazetteer {
  towns: Town[];
  byKey: Map<string, Town[]>;
  mainZones: Map<string, string>;
}

function readGazetteer(): Gazetteer {
  const read: Gazetteer = { towns: [], byKey: new Map(), mainZones: new Map() };
  const text = readFileSync(inPackage('server/data/cities.tsv'), 'utf8');
  for (const line of text.split('\n')) {
    const [name = '', countryCode = '', zone = '', lat, lng, thousands] = line.split('\t');
    const town: Town = {
      city: { name, countryCode, zone, lat: Number(lat), lng: Number(lng) },
      key: cityKey(name),
      thousands: Number(thousands),
    };
    read.towns.push(town);
    read.byKey.set(town.key, [...(read.byKey.get(town.key) ?? []), town]);
    if (!read.mainZones.has(countryCode)) read.mainZones.set(countryCode, zone);
  }
  return read;
}

let loaded: Gazetteer | undefined;
const gazetteer = (): Gazetteer => (loaded ??= readGazetteer());

export const townsLargestFirst = (): readonly Town[] => gazetteer().towns;

const townsNamed = (name: string): Town[] => gazetteer().byKey.get(cityKey(name)) ?? [];

/** The city of that name, or former name, in a country. A country, state or region gives null. */
export function findCity(name: string, countryCode: string): City | null {
  const town = townsNamed(name).find(({ city }) => city.countryCode === countryCode);
  return town && !isRegion(name, countryCode) ? town.city : null;
}

/** The one large city that a name means anywhere: "Doha", but not "Valencia" or "Victoria". */
export function findWellKnownCity(name: string): City | null {
  const [largest, next] = townsNamed(name);
  if (!largest || largest.thousands < WELL_KNOWN_THOUSANDS || isStateSomewhere(name)) return null;
  if (next && next.thousands * CLEAR_LEAD > largest.thousands) return null;
  return findCity(name, largest.city.countryCode);
}

/** The city's one name, or the text as typed when the list lacks it. */
export const cityName = (typed: string, countryCode: string): string =>
  findCity(typed, countryCode)?.name ?? typed.trim();

/** The city's time zone, else that of the country's largest city. */
export const zoneFor = (city: string | null, countryCode: string): string =>
  findCity(city ?? '', countryCode)?.zone ?? gazetteer().mainZones.get(countryCode) ?? 'UTC';

/** The exact name first, so that a small town is never crowded out, then the largest. */
export function searchCities({ q, country, limit }: CityQuery): City[] {
  const fits = citySearch(q);
  const found = new Set<City>();
  for (const { city, key } of townsNamed(q).concat(gazetteer().towns)) {
    if (found.size === limit) break;
    if ((!country || city.countryCode === country) && fits(key)) found.add(city);
  }
  return [...found];
}
