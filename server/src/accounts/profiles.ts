import { eq } from 'drizzle-orm';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import type { OwnProfile, ProfileChanges } from '@squash/core/accounts/profile';
import { sortCategories } from '@squash/core/categories/categories';
import { cityKey } from '@squash/core/places/cityKey';
import { discardPhoto, requireOwnPhoto } from '../media/photos';
import { cityName, zoneFor } from '../places/cities';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { only } from '../platform/sql';
import { homeClubsOf, setHomeClubs } from '../venues/homeClubs';
import { isStaff } from './sessions';
import { users, type UserRow } from './tables';

export async function readUser({ db }: Context, userId: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return found(user, 'Player');
}

export async function readOwnProfile(context: Context, userId: string): Promise<OwnProfile> {
  const { lat, lng, ...user } = await readUser(context, userId);
  const homeClubs = await homeClubsOf(context, userId);
  return {
    ...user,
    email: user.email ?? '',
    complete: user.name !== '' && user.city !== '',
    homeClubs,
    homeClubIds: homeClubs.map(({ id }) => id),
    role: isStaff(context, user) ? 'admin' : 'player',
    createdAt: user.createdAt.toISOString(),
  };
}

/** The stored form of a person's city, with the zone that their reminders follow. */
export function placeColumns(
  typedCity: string,
  countryCode: string,
): Pick<UserRow, 'city' | 'cityKey' | 'countryCode' | 'timeZone'> {
  const city = cityName(typedCity, countryCode);
  return {
    city,
    cityKey: cityKey(city),
    countryCode,
    timeZone: zoneFor(city || null, countryCode),
  };
}

function internationalPhone(typed: string | null, countryCode: string): string | null {
  if (!typed) return null;
  const phone = parsePhoneNumberFromString(typed, countryCode as CountryCode);
  if (!phone?.isPossible())
    throw new Refusal(400, 'That phone number has too few or too many digits');
  return phone.number;
}

function columnsAfter(
  before: UserRow,
  changes: Omit<ProfileChanges, 'homeClubIds'>,
): Partial<UserRow> {
  const place = placeColumns(
    changes.city ?? before.city,
    changes.countryCode ?? before.countryCode,
  );
  const columns: Partial<UserRow> = { ...changes, ...place };
  if (changes.phone !== undefined)
    columns.phone = internationalPhone(changes.phone, place.countryCode);
  if (changes.categories) columns.categories = sortCategories(changes.categories);
  if (changes.federationId !== undefined) {
    columns.federationId = changes.federationId || null;
    // Staff verified the old claim, not the new one.
    if (columns.federationId !== before.federationId) columns.federationVerified = false;
  }
  const moved = before.city !== '' && place.cityKey !== before.cityKey;
  return changes.under18 || moved ? { ...columns, lat: null, lng: null } : columns;
}

export function editProfile(
  context: Context,
  userId: string,
  changes: ProfileChanges,
): Promise<OwnProfile> {
  const { homeClubIds, ...own } = changes;
  return context.transaction(async (context) => {
    const isUser = eq(users.id, userId);
    const before = only(await context.db.select().from(users).where(isUser).for('no key update'));
    if (own.photoUrl) await requireOwnPhoto(context, userId, own.photoUrl);
    await context.db.update(users).set(columnsAfter(before, own)).where(isUser);
    if (homeClubIds) await setHomeClubs(context, userId, homeClubIds);
    if (before.photoUrl && own.photoUrl !== undefined && own.photoUrl !== before.photoUrl) {
      await discardPhoto(context, before.photoUrl);
    }
    return readOwnProfile(context, userId);
  });
}
