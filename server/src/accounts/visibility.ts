import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { blocks, users } from './tables';

/** True where either of the two has blocked the other. */
export const blockedBetween = (one: SQLWrapper | string, other: SQLWrapper | string): SQL =>
  sql`(exists (select 1 from ${blocks} where ${blocks.blockerId} = ${one} and ${blocks.blockedId} = ${other})
    or exists (select 1 from ${blocks} where ${blocks.blockerId} = ${other} and ${blocks.blockedId} = ${one}))`;

/** The one rule for who appears in a list, a search or a page, as a condition on `users`. */
export const visibleTo = (viewerId: string): SQL =>
  sql`(${users.name} <> '' and ${users.deletionRequestedAt} is null and (${users.id} = ${viewerId}
    or (not ${users.hidden} and not ${blockedBetween(users.id, viewerId)})))`;

/** For lists that say where to find someone, such as nearby players and club members. */
export const meetableBy = (viewerId: string): SQL =>
  sql`(${visibleTo(viewerId)} and not ${users.under18})`;
