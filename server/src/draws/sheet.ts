import { isDeepStrictEqual } from 'node:util';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Category } from '@squash/core/categories/categories';
import { drawChanged, tournamentRoom } from '@squash/core/draws/drawMatch';
import type { EnteredResult } from '@squash/core/draws/organiserApi';
import { playedResult } from '@squash/core/draws/wording';
import { enterFixtureResult, removeFixtureResult } from '../matches/fixtureResults';
import type { Actor } from '../matches/permissions';
import type { Context } from '../platform/context';
import { broadcast } from '../platform/realtime';
import { found } from '../platform/refusal';
import { inBatches, takeTurn } from '../platform/sql';
import { announceResults } from './announcements';
import { entrantsOf } from './entrants';
import { settle, withResult, type Sheet } from './settle';
import { drawMatches, type DrawMatchRow } from './tables';

/** Every change to a tournament's entries or draws takes this first, in its transaction. */
export const lockDraws = (context: Context, tournamentId: string): Promise<void> =>
  takeTurn(context, `draws:${tournamentId.toLowerCase()}`);

export async function findDrawMatch(
  { db }: Context,
  id: string,
): Promise<DrawMatchRow | undefined> {
  return (await db.select().from(drawMatches).where(eq(drawMatches.id, id)))[0];
}

/** One category's sheet, or every sheet of the tournament. `forChange` holds live scores back. */
export async function readSheet(
  { db }: Context,
  { tournamentId, category }: { tournamentId: string; category?: Category },
  forChange = false,
): Promise<Sheet> {
  const query = db
    .select()
    .from(drawMatches)
    .where(
      and(
        eq(drawMatches.tournamentId, tournamentId),
        category && eq(drawMatches.category, category),
      ),
    )
    .orderBy(drawMatches.round, drawMatches.slot);
  return forChange ? query.for('no key update') : query;
}

export const tellViewers = (context: Context, tournamentId: string): void =>
  broadcast(context, tournamentRoom(tournamentId), drawChanged, { tournamentId });

const AS_PROPOSED = Object.fromEntries(
  Object.entries(getTableColumns(drawMatches)).map(([key, { name }]) => [
    key,
    sql`excluded.${sql.identifier(toSnakeCase(name))}`,
  ]),
);

const outcomeOf = (row: DrawMatchRow | undefined): unknown =>
  row?.ending && row.ending !== 'bye'
    ? [row.entryAId, row.entryBId, row.games, row.winner, row.ending]
    : null;

/** Passes a match's result, or the lack of one, to history and ratings. */
export async function recordInHistory(
  context: Context,
  row: DrawMatchRow,
  by: Actor | null,
): Promise<void> {
  const fixture = { kind: 'draw', id: row.id } as const;
  const result = playedResult(row);
  if (!result) return removeFixtureResult(context, fixture);
  const thisMatch = eq(drawMatches.id, row.id);
  await context.db.update(drawMatches).set({ recorded: true }).where(thisMatch);
  const matchId = await enterFixtureResult(context, fixture, { result, by });
  await context.db.update(drawMatches).set({ matchId }).where(thisMatch);
}

/** Stores what differs between two settled states of a locked tournament, and all that follows. */
export async function saveSheet(
  context: Context,
  before: Sheet,
  after: Sheet,
  by: Actor | null,
): Promise<void> {
  const stored = new Map(before.map((row) => [row.id, row]));
  const changed = after.filter((row) => !isDeepStrictEqual(row, stored.get(row.id)));
  if (!changed[0]) return;
  for (const batch of inBatches(changed)) {
    await context.db
      .insert(drawMatches)
      .values(batch)
      .onConflictDoUpdate({ target: drawMatches.id, set: AS_PROPOSED });
  }
  tellViewers(context, changed[0].tournamentId);

  const decided = changed.filter(
    (row) => !isDeepStrictEqual(outcomeOf(row), outcomeOf(stored.get(row.id))),
  );
  const entrant = await entrantsOf(context, decided);
  const hasAccount = (row: DrawMatchRow): boolean =>
    [row.entryAId, row.entryBId].some((id) => entrant(id)?.accountId);
  for (const row of decided.filter((row) => row.recorded || hasAccount(row))) {
    await recordInHistory(context, row, by);
  }
  await announceResults(context, decided.filter(outcomeOf), {
    entrant,
    corrects: ({ id }) => outcomeOf(stored.get(id)) !== null,
    byId: by?.id,
  });
}

/** Changes one match under its tournament's lock, and corrects the rounds after it. */
export function changeDrawMatch(
  context: Context,
  id: string,
  change: (row: DrawMatchRow) => DrawMatchRow,
  by: Actor | null,
): Promise<void> {
  return context.transaction(async (context) => {
    const match = found(await findDrawMatch(context, id), 'Match');
    await lockDraws(context, match.tournamentId);
    const before = await readSheet(context, match, true);
    const after = settle(before.map((row) => (row.id === match.id ? change(row) : row)));
    await saveSheet(context, before, after, by);
  });
}

/**
 * Enters, corrects or (with null) removes a result from any source, in the draw's order of players.
 * The same result again changes nothing. The caller has checked who may.
 */
export const storeResult = (
  context: Context,
  id: string,
  result: EnteredResult | null,
  by: Actor | null,
): Promise<void> => changeDrawMatch(context, id, (row) => withResult(row, result), by);
