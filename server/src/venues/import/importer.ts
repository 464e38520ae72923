import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { nameKey, quoted } from '@squash/core/imports/cells/text';
import {
  VENUE_FACT_LABELS,
  venueKind,
  venuePlace,
  type VenueFacts,
} from '@squash/core/venues/venue';
import type { Findings, RowSummary } from '../../imports/findings';
import type { Importer } from '../../imports/importers';
import { lockVenues, saveVenues, type VenueRecord } from '../records';
import { clubs, type ClubRow } from '../tables';
import { venueColumns, type VenueField } from './columns';
import { matchVenues } from './matching';
import { isOsmKey, venueReader, type ReadVenue } from './readRow';

const FACTS = Object.keys(VENUE_FACT_LABELS) as (keyof VenueFacts)[];

const summaryOf = (facts: VenueFacts): RowSummary => ({
  title: facts.name,
  detail: [venuePlace(facts), venueKind(facts)].filter(Boolean).join(' · '),
});

const namesakeKey = (facts: VenueFacts): string => `${nameKey(facts.name)} ${venuePlace(facts)}`;

function withoutRepeats(read: ReadVenue[], findings: Findings): ReadVenue[] {
  const first = new Map<string, ReadVenue>();
  for (const one of read) {
    const earlier = first.get(one.importKey);
    if (earlier) findings.problem(one.row, `This is the same venue as row ${earlier.row.number}`);
    else first.set(one.importKey, one);
  }
  return [...first.values()];
}

function planNew(one: ReadVenue, namesakes: Set<string>, findings: Findings): VenueRecord {
  const { row, facts, importKey, assumed } = one;
  for (const warning of Object.values(assumed)) if (warning) findings.warning(row, warning);
  if (!assumed.name && namesakes.has(namesakeKey(facts))) {
    const namesake = `Another ${quoted(facts.name)} is listed in ${venuePlace(facts)}`;
    findings.warning(row, `${namesake}. This one is added beside it`);
  }
  findings.created(row, summaryOf(facts));
  return { ...facts, id: randomUUID(), importKey };
}

/** A blank or assumed fact never replaces a stored one, which staff may have filled in. */
function planChange(one: ReadVenue, stored: ClubRow, findings: Findings): VenueRecord[] {
  const changed = FACTS.filter((fact) => {
    const value = one.facts[fact];
    const outranked = fact in one.assumed && stored[fact] !== null;
    return value !== null && value !== stored[fact] && !outranked;
  });
  const record: VenueRecord = {
    ...stored,
    ...Object.fromEntries(changed.map((fact) => [fact, one.facts[fact]])),
    importKey: isOsmKey(stored.importKey) ? stored.importKey : one.importKey,
  };
  findings.matched(
    one.row,
    summaryOf(record),
    changed.map((fact) => ({
      label: VENUE_FACT_LABELS[fact],
      from: `${stored[fact] ?? 'not known'}`,
      to: `${record[fact]}`,
    })),
  );
  return changed.length > 0 ? [record] : [];
}

export const venueImporter: Importer<VenueField> = {
  kind: 'venues',
  columns: venueColumns,
  async plan(context, { table, options, findings }) {
    const rows = table.rows.map(venueReader(options.country, findings));
    const read = withoutRepeats(
      rows.filter((one) => one !== null),
      findings,
    );
    if (options.commit) await lockVenues(context);
    const stored = await context.db.select().from(clubs).where(eq(clubs.sample, false));
    const matches = matchVenues(read, stored);
    const namesakes = new Set(stored.map(namesakeKey));
    const records = read.flatMap((one) => {
      const match = matches.get(one);
      return match ? planChange(one, match, findings) : planNew(one, namesakes, findings);
    });
    return () => saveVenues(context, records);
  },
};
