import { inArray } from 'drizzle-orm';
import { categoryLabel } from '@squash/core/categories/categories';
import { parseMonth, parsePoints, parseRank } from '@squash/core/federation/cells';
import { monthLabel } from '@squash/core/federation/records';
import { Unreadable } from '@squash/core/imports/cells/text';
import type { Importer } from '../imports/importers';
import { remembering } from '../imports/remembering';
import type { Context } from '../platform/context';
import { findOrCreatePlayers, identityOf } from './players';
import { PLAYER_HEADINGS, readRecordRows } from './recordRows';
import { saveRanks } from './records';
import { federationRanks, type RankRow } from './tables';

const headings = {
  rank: ['Rank', 'Ranking', 'Current rank', 'Position', 'Pos'],
  ...PLAYER_HEADINGS,
  month: ['Month', 'Ranking month', 'Ranking date', 'As of', 'As on', 'Date'],
  points: ['Points', 'Ranking points', 'Total points', 'Average points', 'Pts'],
};
type RankingField = keyof typeof headings;

interface Standing {
  month: string;
  rank: number;
  /** Undefined when the file has no such column, which keeps what is stored. */
  points: number | null | undefined;
}

const NO_MONTH = new Unreadable('The month is missing. Add it, or give the month as an option');

const rankKey = (
  player: string | null,
  { category, month }: Pick<RankRow, 'category' | 'month'>,
): string => `${player} ${category} ${month}`;

async function storedRanks({ db }: Context, months: string[]): Promise<Map<string, RankRow>> {
  const inMonths = inArray(federationRanks.month, [...new Set(months)]);
  const rows = await db.select().from(federationRanks).where(inMonths);
  return new Map(rows.map((row) => [rankKey(row.playerId, row), row]));
}

export const rankingsImporter: Importer<RankingField> = {
  kind: 'rankings',
  columns: { headings, required: [['rank'], ['name'], ['category']] },
  async plan(context, { table, options, findings }) {
    const readMonth = remembering(parseMonth);
    const records = await readRecordRows<RankingField, Standing>(context, table.rows, findings, {
      read: ({ month, rank = '', points }) => ({
        month: month ? readMonth(month) : (options.month ?? NO_MONTH),
        rank: parseRank(rank),
        points: points === undefined ? undefined : parsePoints(points),
      }),
      keyOf: (record) => rankKey(identityOf(record.player), record),
      repeated: (row) => `Row ${row} ranks this player in the same category and month`,
    });
    const stored = await storedRanks(
      context,
      records.map(({ month }) => month),
    );

    const news = records.flatMap(({ row, player, playerId, category, month, rank, points }) => {
      const before = stored.get(rankKey(playerId, { category, month }));
      const after = {
        category,
        month,
        rank,
        points: points === undefined ? (before?.points ?? null) : points,
      };
      const changes = [
        { label: 'Rank', from: `${before?.rank}`, to: `${rank}` },
        { label: 'Points', from: `${before?.points ?? 'none'}`, to: `${after.points ?? 'none'}` },
      ].filter(({ from, to }) => from !== to);
      const facts = [`No. ${rank}`, categoryLabel(category), monthLabel(month)];
      if (after.points !== null) facts.push(`${after.points} points`);
      const summary = { title: player.name, detail: facts.join(' · ') };
      if (before) findings.matched(row, summary, changes);
      else findings.created(row, summary);
      return changes.length > 0 ? [{ player, after }] : [];
    });

    return async () => {
      const idOf = await findOrCreatePlayers(
        context,
        news.map(({ player }) => player),
      );
      await saveRanks(
        context,
        news.map(({ player, after }) => ({ ...after, playerId: idOf(player) })),
      );
    };
  },
};
