import { z } from 'zod';

export const IMPORT_KINDS = [
  'calendar',
  'venues',
  'entries',
  'draws',
  'rankings',
  'titles',
] as const;
export const importKind = z.enum(IMPORT_KINDS, `Choose one of: ${IMPORT_KINDS.join(', ')}`);
export type ImportKind = z.output<typeof importKind>;

/** Of these, only `tournamentId` must be given. The rest fill in what a row leaves out. */
export type ImportOptionName = 'tournamentId' | 'country' | 'year' | 'month';

export interface ImportKindFacts {
  label: string;
  description: string;
  options: readonly ImportOptionName[];
}

export const IMPORT_KIND_FACTS: Record<ImportKind, ImportKindFacts> = {
  calendar: {
    label: 'Calendar',
    description: 'Federation tournaments, one to a row. Rows left out are never deleted.',
    options: ['country', 'year'],
  },
  venues: {
    label: 'Venues',
    description: 'Clubs and courts, from a spreadsheet or from OpenStreetMap GeoJSON.',
    options: ['country'],
  },
  entries: {
    label: 'Entries',
    description: 'The players entered in one tournament.',
    options: ['tournamentId'],
  },
  draws: {
    label: 'Draws',
    description: 'The matches of one tournament, with their times, courts and results.',
    options: ['tournamentId'],
  },
  rankings: {
    label: 'Rankings',
    description: 'Monthly federation rankings by category.',
    options: ['month'],
  },
  titles: {
    label: 'Titles',
    description: 'The winners of federation tournaments, by category and year.',
    options: ['year'],
  },
};
