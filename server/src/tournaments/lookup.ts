import { desc, eq, gt, inArray, sql } from 'drizzle-orm';
import { withStatus } from '@squash/core/tournaments/status';
import type {
  StoredTournament,
  Tournament,
  TournamentWithHistory,
} from '@squash/core/tournaments/tournament';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { inBatches } from '../platform/sql';
import { tournamentChanges, type TournamentRow, tournaments } from './tables';

const CHANGES_SHOWN = 50;
const ROWS_PER_READ = 1000;

/** Names each field, because the list sends this as it is, with no schema to strip it. */
export const toStored = (row: TournamentRow): StoredTournament => ({
  id: row.id,
  name: row.name,
  city: row.city,
  countryCode: row.countryCode,
  venue: row.venue,
  categories: row.categories,
  startDate: row.startDate,
  endDate: row.endDate,
  entryOpen: row.entryOpen,
  entryClose: row.entryClose,
  level: row.level,
  fee: row.fee,
  entryUrl: row.entryUrl,
  disruption: row.disruption,
  source: row.source,
  organiserId: row.organiserId,
  drawOut: row.drawOut,
  entriesOpenAt: row.entriesOpenAt?.toISOString() ?? null,
  entriesCloseAt: row.entriesCloseAt?.toISOString() ?? null,
  startsAt: row.startsAt.toISOString(),
  endsAt: row.endsAt.toISOString(),
  sample: row.sample,
  updatedAt: row.updatedAt.toISOString(),
});

export async function tournamentRows(
  { db }: Context,
  ids: string[],
): Promise<Map<string, TournamentRow>> {
  const rows = new Map<string, TournamentRow>();
  for (const batch of inBatches(ids)) {
    for (const row of await db.select().from(tournaments).where(inArray(tournaments.id, batch))) {
      rows.set(row.id, row);
    }
  }
  return rows;
}

/** From the database, so a transaction sees its own writes. An unknown ID is a 404. */
export async function readTournament({ db, clock }: Context, id: string): Promise<Tournament> {
  const [row] = await db.select().from(tournaments).where(eq(tournaments.id, id));
  return withStatus(toStored(found(row, 'Tournament')), clock.now().getTime());
}

export async function readTournamentWithHistory(
  context: Context,
  id: string,
): Promise<TournamentWithHistory> {
  const tournament = await readTournament(context, id);
  const changes = await context.db
    .select()
    .from(tournamentChanges)
    .where(eq(tournamentChanges.tournamentId, id))
    .orderBy(desc(tournamentChanges.position))
    .limit(CHANGES_SHOWN);
  return {
    ...tournament,
    changes: changes.map(({ field, from, to, at }) => ({ field, from, to, at: at.toISOString() })),
  };
}

/** In order of writing, a little at a time to spare memory. A row written meanwhile comes again. */
export async function* rowsWrittenAfter(
  { db }: Context,
  revision: number,
): AsyncGenerator<TournamentRow> {
  let rows: TournamentRow[] = [];
  do {
    const last = rows.at(-1);
    const unread =
      last && sql`(${tournaments.revision}, ${tournaments.id}) > (${last.revision}, ${last.id})`;
    rows = await db
      .select()
      .from(tournaments)
      .where(unread ?? gt(tournaments.revision, revision))
      .orderBy(tournaments.revision, tournaments.id)
      .limit(ROWS_PER_READ);
    yield* rows;
  } while (rows.length === ROWS_PER_READ);
}

type FederationTournament = StoredTournament & { externalId: string | null };

/** Everything that an imported row might be. */
export async function federationTournaments(context: Context): Promise<FederationTournament[]> {
  const known = new Map<string, FederationTournament>();
  for await (const row of rowsWrittenAfter(context, 0)) {
    if (row.source === 'federation')
      known.set(row.id, Object.assign(toStored(row), { externalId: row.externalId }));
  }
  return [...known.values()];
}
