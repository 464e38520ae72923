import { and, eq, type SQL } from 'drizzle-orm';
import type { PlayerSummary } from '@squash/core/accounts/profile';
import { categoryLabel, type Category } from '@squash/core/categories/categories';
import type { EnteredResult, MatchSlot } from '@squash/core/draws/organiserApi';
import { daySpan } from '@squash/core/tournaments/days';
import type { Tournament } from '@squash/core/tournaments/tournament';
import { loadPlayers } from '../accounts/playerSummaries';
import { users } from '../accounts/tables';
import { visibleTo } from '../accounts/visibility';
import type { Actor } from '../matches/permissions';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { markDrawOut } from '../tournaments/save';
import { organisedBy, zoneOf } from './access';
import { inADraw } from './entrants';
import { hasBegun, withSlot } from './settle';
import {
  changeDrawMatch,
  findDrawMatch,
  lockDraws,
  readSheet,
  storeResult,
  tellViewers,
} from './sheet';
import { drawMatches, entries, referees, type DrawMatchRow, type EntryRow } from './tables';

const MAX_REFEREES = 100;

export interface DrawRef {
  tournamentId: string;
  category: Category;
}

/** Runs `work` under the tournament's lock, if this person organises it, and tells its viewers. */
export function asOrganiser(
  context: Context,
  user: Actor,
  tournamentId: string,
  work: (context: Context, tournament: Tournament) => Promise<unknown>,
): Promise<void> {
  return context.transaction(async (context) => {
    const tournament = await organisedBy(context, user, tournamentId);
    await lockDraws(context, tournament.id);
    await work(context, tournament);
    tellViewers(context, tournament.id);
  });
}

export const matchesOfDraw = ({ tournamentId, category }: DrawRef): SQL | undefined =>
  and(eq(drawMatches.tournamentId, tournamentId), eq(drawMatches.category, category));

export async function requireUndrawn({ db }: Context, draw: DrawRef): Promise<void> {
  if ((await db.$count(drawMatches, matchesOfDraw(draw))) > 0) {
    throw new Refusal(409, `The ${categoryLabel(draw.category)} draw has been made already`);
  }
}

export async function requireVisible(
  { db }: Context,
  user: Actor,
  memberId: string,
): Promise<void> {
  if ((await db.$count(users, and(eq(users.id, memberId), visibleTo(user.id)))) === 0) {
    throw new Refusal(404, 'Player not found');
  }
}

export async function readEntry({ db }: Context, id: string): Promise<EntryRow> {
  return found((await db.select().from(entries).where(eq(entries.id, id)))[0], 'Entry');
}

async function tournamentOfMatch(context: Context, user: Actor, id: string): Promise<Tournament> {
  return organisedBy(context, user, found(await findDrawMatch(context, id), 'Match').tournamentId);
}

export async function reschedule(
  context: Context,
  user: Actor,
  id: string,
  slot: MatchSlot,
): Promise<void> {
  const tournament = await tournamentOfMatch(context, user, id);
  const { startDate, endDate } = tournament;
  const isOutside = slot.day !== null && (slot.day < startDate || slot.day > endDate);
  const move = (row: DrawMatchRow): DrawMatchRow => {
    if (isOutside && slot.day !== row.day) {
      throw new Refusal(
        400,
        `Choose a day of the tournament, ${daySpan(startDate, endDate)}, or change its dates first`,
      );
    }
    return withSlot(row, slot, zoneOf(tournament));
  };
  await changeDrawMatch(context, id, move, user);
}

export async function enterResult(
  context: Context,
  user: Actor,
  id: string,
  result: EnteredResult | null,
): Promise<void> {
  await tournamentOfMatch(context, user, id);
  await storeResult(context, id, result, user);
}

export const removeDraw = (context: Context, user: Actor, draw: DrawRef): Promise<void> =>
  asOrganiser(context, user, draw.tournamentId, async (context, { id }) => {
    if ((await readSheet(context, draw, true)).some(hasBegun)) {
      throw new Refusal(409, 'Play has begun in this draw. Clear its results first.');
    }
    await context.db.delete(drawMatches).where(matchesOfDraw(draw));
    const remaining = await context.db.$count(drawMatches, eq(drawMatches.tournamentId, id));
    if (remaining === 0) await markDrawOut(context, id, false);
  });

export async function seedEntry(
  context: Context,
  user: Actor,
  id: string,
  seed: number | null,
): Promise<void> {
  const entry = await readEntry(context, id);
  await asOrganiser(context, user, entry.tournamentId, async (context) => {
    await requireUndrawn(context, entry);
    await context.db.update(entries).set({ seed }).where(eq(entries.id, id));
  });
}

export async function removeEntry(context: Context, user: Actor, id: string): Promise<void> {
  const { tournamentId } = await readEntry(context, id);
  await asOrganiser(context, user, tournamentId, async ({ db }) => {
    if (await db.$count(entries, and(eq(entries.id, id), inADraw))) {
      throw new Refusal(409, 'This player is in the draw. Give their opponent a walkover instead.');
    }
    await db.delete(entries).where(eq(entries.id, id));
  });
}

export async function listReferees(
  context: Context,
  user: Actor,
  tournamentId: string,
): Promise<PlayerSummary[]> {
  await organisedBy(context, user, tournamentId);
  const rows = await context.db
    .select()
    .from(referees)
    .where(eq(referees.tournamentId, tournamentId));
  const ids = rows.map(({ userId }) => userId);
  return ids
    .map(await loadPlayers(context, ids))
    .sort((one, other) => one.name.localeCompare(other.name));
}

type Referee = typeof referees.$inferSelect;

export const nameReferee = (context: Context, user: Actor, referee: Referee): Promise<void> =>
  asOrganiser(context, user, referee.tournamentId, async (context, { id }) => {
    await requireVisible(context, user, referee.userId);
    if ((await context.db.$count(referees, eq(referees.tournamentId, id))) >= MAX_REFEREES) {
      throw new Refusal(409, `A tournament can have up to ${MAX_REFEREES} referees`);
    }
    await context.db.insert(referees).values(referee).onConflictDoNothing();
  });

export const dropReferee = (
  context: Context,
  user: Actor,
  { tournamentId, userId }: Referee,
): Promise<void> =>
  asOrganiser(context, user, tournamentId, ({ db }) =>
    db
      .delete(referees)
      .where(and(eq(referees.tournamentId, tournamentId), eq(referees.userId, userId))),
  );
