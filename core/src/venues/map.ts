import { z } from 'zod';
import { club } from './venue';

/** Zoom levels are those of web maps: at 0 the world is one tile wide, and each level doubles it. */
export const TILE_PIXELS = 256;
export const MAX_MAP_ZOOM = 17;

export interface Position {
  lat: number;
  lng: number;
}

export const bounds = z.object({
  west: z.number(),
  south: z.number(),
  east: z.number(),
  north: z.number(),
});
export type Bounds = z.output<typeof bounds>;

const viewPart = (
  label: string,
  least: number,
  most: number,
  whole: number,
): z.ZodDefault<z.ZodCoercedNumber> => {
  const rule = `${label} must be a number from ${least} to ${most}`;
  return z.coerce.number(rule).min(least, rule).max(most, rule).default(whole);
};

/** What a map shows, by default the whole world. Longitudes may run past the date line. */
export const mapView = z.object({
  west: viewPart('west', -3600, 3600, -180),
  south: viewPart('south', -180, 180, -90),
  east: viewPart('east', -3600, 3600, 180),
  north: viewPart('north', -180, 180, 90),
  zoom: viewPart('zoom', 0, 30, 1),
});
export type MapView = z.output<typeof mapView>;

export const pin = z.object({
  id: z.string(),
  lat: z.number(),
  lng: z.number(),
  count: z.number(),
  /** The city that all its venues are in, if they share one. */
  city: z.string().nullable(),
  /** The zoom at which a cluster comes apart. Null for one venue, or several at one spot. */
  splitsAt: z.number().nullable(),
  /** Empty for a cluster that comes apart. */
  venues: z.array(club),
});
export type Pin = z.output<typeof pin>;

export const townLabel = z.object({ name: z.string(), lat: z.number(), lng: z.number() });
export type TownLabel = z.output<typeof townLabel>;

export function pinLabel({ count, venues: [first], splitsAt, city }: Pin): string {
  if (count === 1 && first) return first.name;
  if (splitsAt === null) return `${count} venues here`;
  return `${count} venues${city ? ` in ${city}` : ''}, zoom in`;
}

export const boundsAround = (positions: readonly Position[]): Bounds | null =>
  positions.length === 0
    ? null
    : positions.reduce(
        (box, { lat, lng }) => ({
          west: Math.min(box.west, lng),
          south: Math.min(box.south, lat),
          east: Math.max(box.east, lng),
          north: Math.max(box.north, lat),
        }),
        { west: 180, south: 90, east: -180, north: -90 },
      );

export function isInView({ lat, lng }: Position, { west, south, east, north }: Bounds): boolean {
  const eastwards = (longitude: number): number => (((longitude - west) % 360) + 360) % 360;
  return lat >= south && lat <= north && (east - west >= 360 || eastwards(lng) <= eastwards(east));
}
