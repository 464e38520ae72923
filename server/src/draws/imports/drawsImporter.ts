import { findDateOrder } from '@squash/core/imports/cells/dates';
import type { Importer } from '../../imports/importers';
import { publishDraw } from '../announcements';
import { readSheet, saveSheet, tellViewers } from '../sheet';
import { DrawPlan } from './drawPlan';
import { EntryList } from './entryList';
import { matchHeadings, type MatchField } from './matchRows';
import { importTarget, rowsByCategory } from './rows';

export const drawsImporter: Importer<MatchField> = {
  kind: 'draws',
  columns: {
    headings: matchHeadings,
    required: [['category'], ['round'], ['playerA'], ['playerB']],
  },
  async plan(context, { table: { rows }, options, findings }) {
    const tournament = await importTarget(context, options);
    const list = await EntryList.read(
      context,
      tournament.id,
      rows.flatMap(({ cells }) => [cells.idA, cells.idB]),
    );
    const before = await readSheet(context, { tournamentId: tournament.id }, options.commit);
    const setting = {
      tournament,
      findings,
      order: findDateOrder(rows.map(({ cells }) => cells.day ?? '')),
    };
    const after = [...rowsByCategory(rows, tournament, findings)].flatMap(([category, rows]) => {
      const stored = before.filter((match) => match.category === category);
      return new DrawPlan(category, stored, list, setting).apply(rows);
    });
    return async () => {
      await list.save(context);
      await saveSheet(context, before, after, null);
      const drawn = new Set(before.flatMap(({ entryAId, entryBId }) => [entryAId, entryBId]));
      const hasNewPlayer = after.some(({ entryAId, entryBId }) =>
        [entryAId, entryBId].some((id) => id && !drawn.has(id)),
      );
      if (hasNewPlayer) await publishDraw(context, tournament);
      tellViewers(context, tournament.id);
    };
  },
};
