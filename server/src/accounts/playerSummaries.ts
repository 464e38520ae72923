import { and, inArray, sql, type SQL } from 'drizzle-orm';
import type { PlayerSummary } from '@squash/core/accounts/profile';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { users, wordsOfName, type UserRow } from './tables';
import { visibleTo } from './visibility';

export const FORMER_PLAYER = 'Former player';

/** Select these, then pass the row through `toPlayerSummary`. */
export const summaryColumns = {
  id: users.id,
  name: users.name,
  photoUrl: users.photoUrl,
  isCoach: users.isCoach,
  sample: users.sample,
  deletionRequestedAt: users.deletionRequestedAt,
};

const formerPlayer = (id: string): PlayerSummary => ({
  id,
  name: FORMER_PLAYER,
  photoUrl: null,
  isCoach: false,
  sample: false,
});

export function toPlayerSummary(user: Pick<UserRow, keyof typeof summaryColumns>): PlayerSummary {
  const { id, name, photoUrl, isCoach, sample } = user;
  if (user.deletionRequestedAt) return formerPlayer(id);
  return { id, name: name || 'New player', photoUrl, isCoach, sample };
}

/** Loads, in one query, the players that results and line-ups refer to, and returns a look-up. */
export async function loadPlayers(
  { db }: Context,
  ids: (string | null | undefined)[],
): Promise<(id: string) => PlayerSummary> {
  const wanted = [...new Set(ids)].filter((id) => typeof id === 'string');
  const rows = await db.select(summaryColumns).from(users).where(inArray(users.id, wanted));
  const players = new Map(rows.map((row) => [row.id, toPlayerSummary(row)]));
  return (id) => players.get(id) ?? formerPlayer(id);
}

/** Each word that was typed begins a word of the name. */
function namedLike(search: string): SQL | undefined {
  const words = search.match(/[^\s.()-]+/g);
  const starts = words?.map((word) => `'${word.replace(/['\\]/g, '$&$&')}':*`).join(' & ');
  return starts ? sql`${wordsOfName(users.name)} @@ lower(${starts})::tsquery` : undefined;
}

export async function searchPlayers(
  { db }: Context,
  viewerId: string,
  query: PageQuery & { q: string },
): Promise<Page<PlayerSummary & { city: string }>> {
  const paging = keyset(query, 'asc', [users.name, users.id]);
  const rows = await db
    .select({ ...summaryColumns, city: users.city, cursor: paging.cursor })
    .from(users)
    .where(and(namedLike(query.q), visibleTo(viewerId), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, (row) => ({ ...toPlayerSummary(row), city: row.city }));
}
