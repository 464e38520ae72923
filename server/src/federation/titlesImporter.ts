import { eq, inArray } from 'drizzle-orm';
import { categoryLabel } from '@squash/core/categories/categories';
import { parseYear } from '@squash/core/federation/cells';
import { nameKey, Unreadable } from '@squash/core/imports/cells/text';
import type { Importer } from '../imports/importers';
import type { Context } from '../platform/context';
import { findOrCreatePlayers, type NamedPlayer } from './players';
import { parseName, PLAYER_HEADINGS, readRecordRows } from './recordRows';
import { saveTitles } from './records';
import {
  federationPlayers,
  federationTitles,
  type FederationPlayerRow,
  type TitleRow,
} from './tables';

const MAX_TOURNAMENT_NAME_LENGTH = 200;

const headings = {
  year: ['Year'],
  tournament: ['Tournament', 'Tournament name', 'Championship', 'Competition', 'Title', 'Event'],
  ...PLAYER_HEADINGS,
  name: ['Winner', 'Winner name', 'Champion', ...PLAYER_HEADINGS.name],
};
type TitleField = keyof typeof headings;
type TitleFacts = Pick<TitleRow, 'year' | 'tournamentName'>;

const NO_YEAR = new Unreadable('The year is missing. Add it, or give the year as an option');

const titleKey = (title: TitleFacts & Pick<TitleRow, 'category'>): string =>
  `${title.year} ${title.category} ${nameKey(title.tournamentName)}`;

const winnerText = ({ name, federationId }: NamedPlayer): string =>
  federationId ? `${name} (${federationId})` : name;

async function storedWinners(
  { db }: Context,
  years: number[],
): Promise<Map<string, FederationPlayerRow>> {
  const rows = await db
    .select({ title: federationTitles, winner: federationPlayers })
    .from(federationTitles)
    .innerJoin(federationPlayers, eq(federationPlayers.id, federationTitles.playerId))
    .where(inArray(federationTitles.year, [...new Set(years)]));
  return new Map(rows.map(({ title, winner }) => [titleKey(title), winner]));
}

export const titlesImporter: Importer<TitleField> = {
  kind: 'titles',
  columns: { headings, required: [['tournament'], ['name'], ['category']] },
  async plan(context, { table, options, findings }) {
    const records = await readRecordRows<TitleField, TitleFacts>(context, table.rows, findings, {
      read: ({ year, tournament = '' }) => ({
        year: year ? parseYear(year) : (options.year ?? NO_YEAR),
        tournamentName: parseName('tournament’s name', tournament, MAX_TOURNAMENT_NAME_LENGTH),
      }),
      keyOf: titleKey,
      repeated: (row) =>
        `Row ${row} names the winner of this title. If these are two events, name them apart`,
    });
    const winners = await storedWinners(
      context,
      records.map(({ year }) => year),
    );

    const news = records.filter(({ row, key, player, playerId, ...title }) => {
      const before = winners.get(key);
      const detail = `${title.tournamentName} ${title.year} · ${categoryLabel(title.category)}`;
      const summary = { title: player.name, detail };
      const same = before?.id === playerId;
      if (!before) findings.created(row, summary);
      else {
        const change = { label: 'Winner', from: winnerText(before), to: winnerText(player) };
        findings.matched(row, summary, same ? [] : [change]);
      }
      return !same;
    });

    return async () => {
      const idOf = await findOrCreatePlayers(
        context,
        news.map(({ player }) => player),
      );
      const titles = news.map(({ player, year, category, tournamentName }) => ({
        playerId: idOf(player),
        year,
        category,
        tournamentName,
      }));
      await saveTitles(context, titles);
    };
  },
};
