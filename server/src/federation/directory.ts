import { and, eq, getTableColumns, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { FederationProfile, SearchQuery } from '@squash/core/federation/api';
import type { FollowablePlayer } from '@squash/core/federation/records';
import { nameKey } from '@squash/core/imports/cells/text';
import { users } from '../accounts/tables';
import { visibleTo } from '../accounts/visibility';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { found } from '../platform/refusal';
import { contains } from '../platform/sql';
import { followedIds } from './follows';
import { recordsOf } from './records';
import { federationPlayers as players } from './tables';

const followedBy = (context: Context, userId: string): SQL<boolean> =>
  sql`${inArray(players.id, followedIds(context, userId))}`;

async function listPlayers(
  context: Context,
  viewerId: string,
  query: PageQuery,
  where: SQL | undefined,
): Promise<Page<FollowablePlayer>> {
  const paging = keyset(query, 'asc', [players.nameKey, players.id]);
  const following = followedBy(context, viewerId);
  const rows = await context.db
    .select({ ...getTableColumns(players), following, cursor: paging.cursor })
    .from(players)
    .where(and(where, paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, (row) => row);
}

export function searchFederationPlayers(
  context: Context,
  viewerId: string,
  query: SearchQuery,
): Promise<Page<FollowablePlayer>> {
  const words = query.q
    .split(/\s+/)
    .map((word) =>
      or(contains(players.nameKey, nameKey(word) || word), contains(players.federationId, word)),
    );
  return listPlayers(context, viewerId, query, and(...words));
}

export const listFollowedPlayers = (
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<FollowablePlayer>> =>
  listPlayers(context, userId, query, followedBy(context, userId));

/** An account is joined to its record only once verified, and only for those who may see it. */
async function findProfile(
  context: Context,
  viewerId: string,
  where: SQL,
): Promise<FederationProfile | null> {
  const verifiedAccount = and(
    eq(users.federationId, players.federationId),
    eq(users.federationVerified, true),
    visibleTo(viewerId),
  );
  const following = followedBy(context, viewerId);
  const [player] = await context.db
    .select({ ...getTableColumns(players), following, userId: users.id })
    .from(players)
    .leftJoin(users, verifiedAccount)
    .where(where);
  return player ? { ...player, records: await recordsOf(context, player.id) } : null;
}

export const readFederationPlayer = async (
  context: Context,
  viewerId: string,
  id: string,
): Promise<FederationProfile> =>
  found(await findProfile(context, viewerId, eq(players.id, id)), 'Player');

export const verifiedRecordOf = (
  context: Context,
  viewerId: string,
  userId: string,
): Promise<FederationProfile | null> => findProfile(context, viewerId, eq(users.id, userId));
