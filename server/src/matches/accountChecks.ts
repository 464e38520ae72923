import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { and, eq, inArray, not } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { blockedBetween } from '../accounts/visibility';
import type { Context } from '../platform/context';

/** Whether all these accounts exist, with no block between them and the person who names them. */
export async function mayName(
  { db }: Context,
  callerId: string,
  userIds: string[],
): Promise<boolean> {
  const named = and(inArray(users.id, userIds), not(blockedBetween(users.id, callerId)));
  return (await db.$count(users, named)) === userIds.length;
}

/** The calendar day of a moment where a person lives, or in UTC when there is no person. */
export async function dayFor(
  { db }: Context,
  userId: string | null,
  moment: Date,
): Promise<string> {
  const [user] = userId
    ? await db.select({ zone: users.timeZone }).from(users).where(eq(users.id, userId))
    : [];
  return format(moment, 'yyyy-MM-dd', { in: tz(user?.zone ?? 'UTC') });
}
