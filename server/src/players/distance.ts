import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Coordinates } from '@squash/core/players/location';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

interface Placed {
  lat: SQLWrapper;
  lng: SQLWrapper;
}

/** The great-circle distance, by the haversine formula. Half the globe for a place with no position. */
export const kilometresFrom = (origin: Coordinates, { lat, lng }: Placed): SQL<number> =>
  sql`(${2 * EARTH_RADIUS_KM}::float8 * asin(least(1, sqrt(
    sind((${lat} - ${origin.lat}) / 2) ^ 2
    + cosd(${origin.lat}) * cosd(${lat}) * sind((${lng} - ${origin.lng}) / 2) ^ 2))))`;

export function inBoxAround(origin: Coordinates, km: number, { lat, lng }: Placed): SQL {
  const reach = km / EARTH_RADIUS_KM;
  const [south, north] = [origin.lat - reach / RADIANS, origin.lat + reach / RADIANS];
  const latitudes = sql`${lat} between ${south} and ${north}`;
  // A circle that holds a pole spans every longitude.
  if (south <= -90 || north >= 90) return latitudes;

  const span = Math.asin(Math.sin(reach) / Math.cos(origin.lat * RADIANS)) / RADIANS;
  const [west, east] = [origin.lng - span, origin.lng + span];
  if (west <= -180) return sql`(${latitudes} and (${lng} >= ${west + 360} or ${lng} <= ${east}))`;
  if (east >= 180) return sql`(${latitudes} and (${lng} >= ${west} or ${lng} <= ${east - 360}))`;
  return sql`(${latitudes} and ${lng} between ${west} and ${east})`;
}

/** The box lets an index narrow the rows before the true distance decides. */
export const within = (origin: Coordinates, km: number, place: Placed): SQL =>
  sql`(${inBoxAround(origin, km, place)} and ${kilometresFrom(origin, place)} <= ${km})`;
