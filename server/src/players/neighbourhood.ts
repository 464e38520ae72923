import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import { NEARBY_KM, roundedLocation, type Coordinates } from '@squash/core/players/location';
import { users, type UserRow } from '../accounts/tables';
import { findCity } from '../places/cities';
import type { Context } from '../platform/context';
import { clubs } from '../venues/tables';
import { inBoxAround, within } from './distance';

/** Farther than this from the centre of their own city, a player is away from home. */
const HOME_CITY_KM = 60;

export interface Neighbourhood {
  /** Where distances to clubs are measured from, if that is known. */
  centre: Coordinates | null;
  /** A condition on `users`. */
  players: SQL | undefined;
  /** Conditions that each read one index alone, and together cover at least these players. */
  indexed: (SQL | undefined)[];
  /** A condition on `clubs`, for those at which most of these players will be. */
  clubs: SQL;
}

export function neighbourhoodOf(viewer: UserRow, here: Coordinates | null): Neighbourhood {
  const city = findCity(viewer.city, viewer.countryCode);
  const sameCity = and(
    eq(users.countryCode, viewer.countryCode),
    eq(users.cityKey, viewer.cityKey),
  );
  if (!here) {
    const inCity = eq(clubs.cityKey, viewer.cityKey);
    return { centre: city, players: sameCity, indexed: [sameCity], clubs: inCity };
  }

  const cityCentre = city && { lat: sql`${city.lat}::float8`, lng: sql`${city.lng}::float8` };
  const atHome = cityCentre ? within(here, HOME_CITY_KM, cityCentre) : undefined;
  const unplaced = and(isNull(users.lat), sameCity, atHome);
  return {
    centre: here,
    players: or(within(here, NEARBY_KM, users), unplaced),
    indexed: [inBoxAround(here, NEARBY_KM, users), unplaced],
    clubs: inBoxAround(here, NEARBY_KM, clubs),
  };
}

export async function rememberLocation(
  { db }: Context,
  user: UserRow,
  here: Coordinates,
): Promise<void> {
  const rounded = roundedLocation(here);
  if (rounded.lat === user.lat && rounded.lng === user.lng) return;
  await db
    .update(users)
    .set(rounded)
    .where(and(eq(users.id, user.id), eq(users.under18, false), isNull(users.deletionRequestedAt)));
}

export async function forgetLocation({ db }: Context, userId: string): Promise<void> {
  await db.update(users).set({ lat: null, lng: null }).where(eq(users.id, userId));
}
