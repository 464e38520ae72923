import { and, inArray, isNull, or } from 'drizzle-orm';
import { nameKey } from '@squash/core/imports/cells/text';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { inBatches } from '../platform/sql';
import { federationPlayers, follows } from './tables';

export interface NamedPlayer {
  name: string;
  /** In capitals. */
  federationId: string | null;
  sample?: boolean;
}

/** A name is never taken for the holder of an ID: namesakes would get each other's results. */
export const identityOf = ({ name, federationId }: NamedPlayer): string =>
  federationId ? `id:${federationId}` : `name:${nameKey(name)}`;

/** Makes a record for each player who has none, and returns a look-up of the records' IDs. */
export async function findOrCreatePlayers(
  { db }: Context,
  named: readonly NamedPlayer[],
): Promise<(player: NamedPlayer) => string> {
  const distinct = new Map(named.map((player) => [identityOf(player), player]));
  const ids = new Map<string, string>();
  for (const batch of inBatches([...distinct.values()])) {
    const rows = batch.map(({ name, federationId, sample }) => ({
      name,
      federationId,
      sample,
      nameKey: nameKey(name),
    }));
    await db.insert(federationPlayers).values(rows).onConflictDoNothing();
    const byId = inArray(
      federationPlayers.federationId,
      rows.flatMap((row) => row.federationId ?? []),
    );
    const byName = and(
      isNull(federationPlayers.federationId),
      inArray(
        federationPlayers.nameKey,
        rows.map((row) => row.nameKey),
      ),
    );
    for (const row of await db.select().from(federationPlayers).where(or(byId, byName))) {
      ids.set(identityOf(row), row.id);
    }
  }
  return (player) => found(ids.get(identityOf(player)), 'Player');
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
