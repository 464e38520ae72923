import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { PlayerSummary } from '@squash/core/accounts/profile';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { Coach, Member } from '@squash/core/venues/clubLife';
import { summaryColumns, toPlayerSummary } from '../accounts/playerSummaries';
import { users } from '../accounts/tables';
import { meetableBy } from '../accounts/visibility';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { found } from '../platform/refusal';
import { readVenue } from './records';
import { homeClubs } from './tables';

export const isCoach = eq(users.isCoach, true);
const isStaying = isNull(users.deletionRequestedAt);

export async function listMembers(
  context: Context,
  viewerId: string,
  clubId: string,
  query: PageQuery,
  among?: SQL,
): Promise<Page<Member>> {
  await readVenue(context, clubId);
  const paging = keyset(query, 'asc', [users.name, users.id]);
  const rows = await context.db
    .select({ ...summaryColumns, level: users.level, cursor: paging.cursor })
    .from(homeClubs)
    .innerJoin(users, eq(users.id, homeClubs.userId))
    .where(and(eq(homeClubs.clubId, clubId), meetableBy(viewerId), among, paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, (row) => ({ ...toPlayerSummary(row), level: row.level }));
}

export async function listVerifiedCoaches({ db }: Context, query: PageQuery): Promise<Page<Coach>> {
  const paging = keyset(query, 'asc', [users.name, users.id]);
  const rows = await db
    .select({ ...summaryColumns, city: users.city, cursor: paging.cursor })
    .from(users)
    .where(and(isCoach, isStaying, paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, (row) => ({ ...toPlayerSummary(row), city: row.city }));
}

export async function setCoachBadge(
  { db }: Context,
  userId: string,
  verified: boolean,
): Promise<PlayerSummary> {
  const [player] = await db
    .update(users)
    .set({ isCoach: verified })
    .where(and(eq(users.id, userId), isStaying))
    .returning(summaryColumns);
  return toPlayerSummary(found(player, 'Player'));
}
