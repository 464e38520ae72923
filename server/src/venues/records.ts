import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { cityKey } from '@squash/core/places/cityKey';
import { VENUE_FACT_LABELS, type VenueFacts } from '@squash/core/venues/venue';
import { cityName, findCountry } from '../places/cities';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { inBatches, takeTurn } from '../platform/sql';
import { announceVenueChange } from './directoryCopy';
import { clubs, type ClubRow } from './tables';

export type VenueRecord = VenueFacts & Pick<ClubRow, 'id' | 'importKey'> & { sample?: boolean };

const REPLACED = Object.fromEntries(
  [...Object.keys(VENUE_FACT_LABELS), 'cityKey', 'importKey'].map((field) => [
    field,
    sql.raw(`excluded.${field.replace(/[A-Z]/g, '_$&').toLowerCase()}`),
  ]),
);

/** Holds off every other writer of venues until the transaction ends. */
export const lockVenues = (context: Context): Promise<void> => takeTurn(context, 'venues');

/** The one way that venues are written: new IDs are added and known ones replaced. */
export async function saveVenues(context: Context, records: VenueRecord[]): Promise<void> {
  for (const batch of inBatches(records)) {
    await context.db
      .insert(clubs)
      .values(batch.map((venue) => ({ ...venue, cityKey: venue.city && cityKey(venue.city) })))
      .onConflictDoUpdate({ target: clubs.id, set: REPLACED });
  }
  if (records[0]) await announceVenueChange(context, records[1] ? undefined : records[0].id);
}

export async function readVenue({ db }: Context, id: string): Promise<ClubRow> {
  const [venue] = await db.select().from(clubs).where(eq(clubs.id, id));
  return found(venue, 'Venue');
}

function withListedCity(facts: VenueFacts): VenueFacts {
  const { city, countryCode } = facts;
  if (findCountry(countryCode) !== countryCode) {
    throw new Refusal(400, `${countryCode} is not a country code`);
  }
  return { ...facts, city: city && cityName(city, countryCode) };
}

export function addVenue(context: Context, facts: VenueFacts): Promise<ClubRow> {
  return context.transaction(async (context) => {
    await lockVenues(context);
    const { name, lat, lng } = facts;
    const twin = sql`lower(${clubs.name}) = lower(${name}) and ${clubs.lat} = ${lat} and ${clubs.lng} = ${lng}`;
    if ((await context.db.$count(clubs, twin)) > 0) {
      throw new Refusal(409, `${name} is already listed at this position`);
    }
    const id = randomUUID();
    await saveVenues(context, [{ ...withListedCity(facts), id, importKey: null }]);
    return readVenue(context, id);
  });
}

export function editVenue(context: Context, id: string, facts: VenueFacts): Promise<ClubRow> {
  return context.transaction(async (context) => {
    await lockVenues(context);
    await saveVenues(context, [{ ...(await readVenue(context, id)), ...withListedCity(facts) }]);
    return readVenue(context, id);
  });
}
