import { and, desc, eq, sql } from 'drizzle-orm';
import { sortCategories } from '@squash/core/categories/categories';
import type { RankingQuery, RankingTable } from '@squash/core/federation/api';
import { RANK_HISTORY_MONTHS, type CategoryRecord } from '@squash/core/federation/records';
import { nameKey } from '@squash/core/imports/cells/text';
import { readUser } from '../accounts/profiles';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { inBatches } from '../platform/sql';
import {
  federationPlayers as players,
  federationRanks as ranks,
  federationTitles as titles,
  rankingLists,
  type RankRow,
  type TitleRow,
} from './tables';

export async function saveRanks({ db }: Context, rows: RankRow[]): Promise<void> {
  for (const batch of inBatches(rows)) {
    await db
      .insert(ranks)
      .values(batch)
      .onConflictDoUpdate({
        target: [ranks.playerId, ranks.category, ranks.month],
        set: { rank: sql`excluded.rank`, points: sql`excluded.points` },
      });
  }
  const lists = new Map(rows.map(({ category, month }) => [category + month, { category, month }]));
  for (const batch of inBatches([...lists.values()])) {
    await db.insert(rankingLists).values(batch).onConflictDoNothing();
  }
}

export async function saveTitles(
  { db }: Context,
  rows: Omit<TitleRow, 'tournamentKey'>[],
): Promise<void> {
  for (const batch of inBatches(rows)) {
    await db
      .insert(titles)
      .values(batch.map((title) => ({ ...title, tournamentKey: nameKey(title.tournamentName) })))
      .onConflictDoUpdate({
        target: [titles.year, titles.category, titles.tournamentKey],
        set: { playerId: sql`excluded.player_id` },
      });
  }
}

/** The category with the most recent rank comes first. */
export async function recordsOf({ db }: Context, playerId: string): Promise<CategoryRecord[]> {
  const ranked = await db
    .select()
    .from(ranks)
    .where(eq(ranks.playerId, playerId))
    .orderBy(desc(ranks.month), ranks.rank, ranks.category);
  const won = await db
    .select()
    .from(titles)
    .where(eq(titles.playerId, playerId))
    .orderBy(desc(titles.year), titles.tournamentKey);
  const categories = new Set([...ranked, ...won].map(({ category }) => category));
  return [...categories].map((category) => ({
    category,
    ranks: ranked.filter((rank) => rank.category === category).slice(0, RANK_HISTORY_MONTHS),
    titles: won.filter((title) => title.category === category),
  }));
}

export async function readRanking(
  context: Context,
  viewerId: string,
  query: RankingQuery,
): Promise<RankingTable> {
  const { db } = context;
  const lists = await db.select().from(rankingLists).orderBy(desc(rankingLists.month));
  const categories = sortCategories(lists.map(({ category }) => category));
  const own = (await readUser(context, viewerId)).categories;
  const category =
    query.category ?? categories.find((code) => own.includes(code)) ?? categories[0] ?? null;
  const months = lists.filter((list) => list.category === category).map(({ month }) => month);
  const month = query.month ?? months[0] ?? null;
  const choices = { category, month, categories, months };
  if (!category || !month) return { ...choices, items: [], nextCursor: null };

  const paging = keyset(query, 'asc', [ranks.rank, players.nameKey, players.id]);
  const rows = await db
    .select({ rank: ranks.rank, points: ranks.points, player: players, cursor: paging.cursor })
    .from(ranks)
    .innerJoin(players, eq(players.id, ranks.playerId))
    .where(and(eq(ranks.month, month), eq(ranks.category, category), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return { ...choices, ...paging.page(rows, (row) => row) };
}
