import { categoryLabel } from '@squash/core/categories/categories';
import type { Importer } from '../../imports/importers';
import { tellViewers } from '../sheet';
import { EntryList } from './entryList';
import {
  attemptRow,
  CATEGORY_HEADINGS,
  given,
  importTarget,
  readPlayer,
  refuseRow,
  rowsByCategory,
} from './rows';

const LONGEST_CLUB = 100;

const headings = {
  category: CATEGORY_HEADINGS,
  name: ['Player', 'Player name', 'Name of player', 'Name of the player', 'Full name', 'Name'],
  firstName: ['First name', 'Given name'],
  lastName: ['Last name', 'Surname', 'Family name'],
  federationId: ['Federation ID', 'Player ID', 'Member ID', 'SRFI ID', 'Registration number', 'ID'],
  seed: ['Seed', 'Seeding', 'Seed no'],
  club: ['Club', 'Academy', 'School', 'State', 'Team'],
};

export const entriesImporter: Importer<keyof typeof headings> = {
  kind: 'entries',
  columns: { headings, required: [['name', 'firstName'], ['category']] },
  async plan(context, { table, options, findings }) {
    const tournament = await importTarget(context, options);
    const list = await EntryList.read(
      context,
      tournament.id,
      table.rows.map(({ cells }) => cells.federationId),
    );
    const firstRows = new Map<string, number>();
    const groups = rowsByCategory(table.rows, tournament, findings);

    for (const [category, rows] of groups) {
      for (const row of rows) {
        attemptRow(findings, row, () => {
          const { cells } = row;
          const name = cells.name || [cells.firstName, cells.lastName].filter(Boolean).join(' ');
          const player = readPlayer(name, cells.federationId, cells.seed);
          if (typeof player === 'string') refuseRow('Give the player’s name');
          const club = given(cells.club, String);
          if (club && club.length > LONGEST_CLUB)
            refuseRow(`A club can have up to ${LONGEST_CLUB} characters`);
          const entry = list.find(category, player);
          const earlier = firstRows.get(entry.id);
          if (earlier)
            refuseRow(
              `${player.name} is in row ${earlier} already. Namesakes need their federation IDs.`,
            );
          firstRows.set(entry.id, row.number);

          const changes = list.keep(entry, { ...player, club }, (message) =>
            findings.warning(row, message),
          );
          const summary = {
            title: player.name,
            detail: [
              categoryLabel(category),
              entry.federationId,
              entry.seed && `Seed ${entry.seed}`,
              entry.club,
            ]
              .filter(Boolean)
              .join(' · '),
          };
          if (entry.isNew) findings.created(row, summary);
          else findings.matched(row, summary, changes);
        });
      }
    }
    return async () => {
      await list.save(context);
      tellViewers(context, tournament.id);
    };
  },
};
