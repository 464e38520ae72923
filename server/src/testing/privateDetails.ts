import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';

export const HOME = { lat: 18.537717, lng: 73.871131 };
const SECRETS = [/7700900\d{3}/, /@private\.example/, /18\.5377/, /73\.8711/];
const PRIVATE_FIELDS = /^(phone|e?mail|lat|lng|latitude|longitude|location|distance|km)/i;

/** Known private values anywhere in the text, and private fields on anything that is a player. */
export type LeakFinder = (text: string) => string[];

/** Gives the demo's players an e-mail address and a location that are easy to spot. */
export async function markPrivateDetails({ db }: Context): Promise<LeakFinder> {
  await db.update(users).set({ email: sql`${users.id} || '@private.example'` });
  await db.update(users).set(HOME).where(eq(users.under18, false));
  const playerIds = new Set<unknown>((await db.select().from(users)).map(({ id }) => id));

  return (text) => {
    const leaks = SECRETS.flatMap((secret) => secret.exec(text) ?? []);
    if (!/^[[{]/.test(text)) return leaks;
    JSON.parse(text, (_, value: { id?: unknown } | null) => {
      if (value && playerIds.has(value.id))
        leaks.push(...Object.keys(value).filter((key) => PRIVATE_FIELDS.test(key)));
      return value;
    });
    return leaks;
  };
}
