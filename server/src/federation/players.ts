import { and, inArray, isNull, or } from 'drizzle-orm';
import { nameKey } from '@squash/core/imports/cells/text';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { inBatches } from '../platform/sql';
import { federationPlayers, follows, type FederationPlayerRow } from './tables';

export interface NamedPlayer {
  name: string;
  /** In capitals. */
  federationId: string | null;
  sample?: boolean;
}

/** A name is never taken for the holder of an ID: namesakes would get each other's results. */
export const identityOf = ({ name, federationId }: NamedPlayer): string =>
  federationId ? `id:${federationId}` : `name:${nameKey(name)}`;

const distinct = (named: readonly NamedPlayer[]): NamedPlayer[] => [
  ...new Map(named.map((player) => [identityOf(player), player])).values(),
];

/** The records that these players have, by `identityOf`. */
export async function findPlayers(
  { db }: Context,
  named: readonly NamedPlayer[],
): Promise<Map<string, FederationPlayerRow>> {
  const records = new Map<string, FederationPlayerRow>();
  for (const batch of inBatches(distinct(named))) {
    const ids = batch.flatMap(({ federationId }) => federationId ?? []);
    const names = batch.map(({ name }) => nameKey(name));
    const byId = inArray(federationPlayers.federationId, ids);
    const byName = and(
      isNull(federationPlayers.federationId),
      inArray(federationPlayers.nameKey, names),
    );
    for (const row of await db.select().from(federationPlayers).where(or(byId, byName))) {
      records.set(identityOf(row), row);
    }
  }
  return records;
}

/** Makes a record for each player who has none, and returns a look-up of the records' IDs. */
export async function findOrCreatePlayers(
  context: Context,
  named: readonly NamedPlayer[],
): Promise<(player: NamedPlayer) => string> {
  for (const batch of inBatches(distinct(named))) {
    const rows = batch.map(({ name, federationId, sample }) => ({
      name,
      federationId,
      sample,
      nameKey: nameKey(name),
    }));
    await context.db.insert(federationPlayers).values(rows).onConflictDoNothing();
  }
  const records = await findPlayers(context, named);
  return (player) => found(records.get(identityOf(player)), 'Player').id;
}

/** The accounts that follow each of these federation players. */
export async function followersOf(
  { db }: Context,
  playerIds: string[],
): Promise<Map<string, string[]>> {
  const followers = new Map<string, string[]>(playerIds.map((id) => [id, []]));
  for (const batch of inBatches(playerIds)) {
    const rows = await db.select().from(follows).where(inArray(follows.playerId, batch));
    for (const { playerId, userId } of rows) followers.get(playerId)?.push(userId);
  }
  return followers;
}
