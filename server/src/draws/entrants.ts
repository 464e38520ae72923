import { and, eq, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { DrawEntry } from '@squash/core/draws/drawMatch';
import { FORMER_PLAYER } from '../accounts/playerSummaries';
import { users } from '../accounts/tables';
import { federationPlayers } from '../federation/tables';
import { perServer, type Context } from '../platform/context';
import { sharedLookup } from '../platform/sharedReads';
import { amongIds } from '../platform/sql';
import { drawMatches, entries, type DrawMatchRow } from './tables';

export interface Entrant extends DrawEntry {
  federationId: string | null;
  /** The account whose history and rating its results reach, even a hidden one. */
  accountId: string | null;
  rating: number | null;
  cursor: string;
}

export const entrantName = sql<string>`coalesce(${federationPlayers.name},
  nullif(${users.name}, ''), ${sql.raw(`'${FORMER_PLAYER}'`)})`;

const accountOfEntry = and(
  isNull(users.deletionRequestedAt),
  sql`${users.id} = coalesce(${entries.userId}, (select claimant.id from ${users} claimant
    where claimant.federation_id = ${federationPlayers.federationId} and claimant.federation_verified
    limit 1))`,
);

interface Listing {
  order: SQL[];
  limit: number;
  cursor: SQL<string>;
}

export async function selectEntrants(
  { db }: Context,
  where: SQL | undefined,
  listing?: Listing,
): Promise<Entrant[]> {
  const query = db
    .select({
      id: entries.id,
      category: entries.category,
      status: entries.status,
      seed: entries.seed,
      club: entries.club,
      name: entrantName,
      federationPlayerId: entries.playerId,
      federationId: federationPlayers.federationId,
      accountId: users.id,
      photoUrl: users.photoUrl,
      hidden: users.hidden,
      rating: users.rating,
      cursor: listing?.cursor ?? sql<string>`''`,
    })
    .from(entries)
    .leftJoin(federationPlayers, eq(federationPlayers.id, entries.playerId))
    .leftJoin(users, accountOfEntry)
    .where(where);
  const rows = await (listing ? query.orderBy(...listing.order).limit(listing.limit) : query);
  return rows.map(({ hidden, photoUrl, ...row }) => ({
    ...row,
    userId: hidden ? null : row.accountId,
    photoUrl: hidden ? null : photoUrl,
  }));
}

export type EntrantLookup = (entryId: string | null) => Entrant | null;

/** Loads the players of these matches together, and returns a look-up. */
export async function entrantsOf(
  context: Context,
  rows: readonly DrawMatchRow[],
): Promise<EntrantLookup> {
  const ids = new Set(
    rows.flatMap((row) => [row.entryAId, row.entryBId]).filter((id) => id !== null),
  );
  const found = ids.size > 0 ? await selectEntrants(context, amongIds(entries.id, [...ids])) : [];
  const entrants = new Map<string | null, Entrant>(found.map((entrant) => [entrant.id, entrant]));
  return (entryId) => entrants.get(entryId) ?? null;
}

/** A condition on `entries`: those of an account, or of the federation ID that it has typed. */
export const enteredAs = (userId: string): SQL =>
  sql`(${entries.userId} = ${userId} or ${entries.playerId} = (select claimed.id
    from ${federationPlayers} claimed join ${users} claimant on claimant.federation_id = claimed.federation_id
    where claimant.id = ${userId}))`;

const entrantLookup = perServer(({ db }) => {
  const query = db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        sql`${users.id} = any(${sql.placeholder('userIds')})`,
        or(
          isNotNull(users.federationId),
          sql`exists (select 1 from ${entries} where ${entries.userId} = ${users.id} offset 0)`,
        ),
      ),
    )
    .prepare('possible_entrants');
  return sharedLookup(
    async (userIds) => new Map((await query.execute({ userIds })).map(({ id }) => [id, true])),
  );
});

/** False for most viewers, and far cheaper to ask than their matches. Not for a transaction. */
export const mayHaveEntries = async (context: Context, userId: string): Promise<boolean> =>
  (await entrantLookup(context)(userId)) ?? false;

/** A condition on `entries`: it has a line in its category's draw. */
export const inADraw = sql`exists (select 1 from ${drawMatches}
  where ${drawMatches.entryAId} = ${entries.id} or ${drawMatches.entryBId} = ${entries.id})`;
