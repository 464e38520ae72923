import { and, eq, gt, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@squash/core/api/paging';
import { categoryLabel } from '@squash/core/categories/categories';
import { drawSize, seededLines } from '@squash/core/draws/bracket';
import { MAX_DRAW_SIZE, type BestOf } from '@squash/core/draws/drawMatch';
import type { LocalTournament } from '@squash/core/draws/localApi';
import { daySpan } from '@squash/core/tournaments/days';
import { withStatus } from '@squash/core/tournaments/status';
import type { Tournament, TournamentFacts } from '@squash/core/tournaments/tournament';
import { loadPlayers } from '../accounts/playerSummaries';
import { raiseAlerts } from '../alerts/alerts';
import type { Actor } from '../matches/permissions';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { Refusal } from '../platform/refusal';
import { takeTurn } from '../platform/sql';
import { addLocalTournament, editTournament } from '../tournaments/byHand';
import { tournamentLink } from '../tournaments/link';
import { readTournament, toStored } from '../tournaments/lookup';
import { tournaments } from '../tournaments/tables';
import { organisedBy } from './access';
import { publishDraw } from './announcements';
import { selectEntrants } from './entrants';
import { asOrganiser, readEntry, requireUndrawn, requireVisible, type DrawRef } from './organising';
import { newSheet } from './settle';
import { lockDraws, saveSheet, tellViewers } from './sheet';
import { entries } from './tables';

const MAX_PER_ORGANISER = 20;

function requireLocal({ source }: Tournament): void {
  if (source !== 'local')
    throw new Refusal(
      409,
      'A federation tournament comes from the federation’s files. Import them instead.',
    );
}

function requireOn({ status }: Tournament): void {
  if (status === 'cancelled' || status === 'finished')
    throw new Refusal(409, `This tournament is ${status}`);
}

const entriesOfDraw = ({ tournamentId, category }: DrawRef): SQL | undefined =>
  and(eq(entries.tournamentId, tournamentId), eq(entries.category, category));

export const createLocalTournament = (
  context: Context,
  user: Actor,
  facts: TournamentFacts,
): Promise<Tournament> =>
  context.transaction(async (context) => {
    await takeTurn(context, `organiser:${user.id}`);
    const ahead = and(
      eq(tournaments.organiserId, user.id),
      gt(tournaments.endsAt, context.clock.now()),
    );
    if ((await context.db.$count(tournaments, ahead)) >= MAX_PER_ORGANISER) {
      throw new Refusal(409, `You can list up to ${MAX_PER_ORGANISER} tournaments at a time`);
    }
    const tournament = await addLocalTournament(context, user.id, facts);
    if (tournament.status === 'finished') throw new Refusal(400, 'The last day has passed already');
    return tournament;
  });

export async function editLocalTournament(
  context: Context,
  user: Actor,
  id: string,
  facts: TournamentFacts,
): Promise<Tournament> {
  requireLocal(await organisedBy(context, user, id));
  return editTournament(context, id, facts);
}

export async function ownLocalTournaments(
  { db, clock }: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<LocalTournament>> {
  const paging = keyset(query, 'desc', [tournaments.startDate, tournaments.id]);
  const having = (status: SQL): SQL =>
    inArray(
      tournaments.id,
      db
        .select({ id: entries.tournamentId })
        .from(entries)
        .where(and(eq(entries.userId, userId), status)),
    );
  const rows = await db
    .select({
      row: tournaments,
      invited: sql<boolean>`${having(eq(entries.status, 'invited'))}`,
      cursor: paging.cursor,
    })
    .from(tournaments)
    .where(
      and(
        or(eq(tournaments.organiserId, userId), having(ne(entries.status, 'declined'))),
        paging.after,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, ({ row, invited }) => ({
    ...withStatus(toStored(row), clock.now().getTime()),
    part: row.organiserId === userId ? 'organiser' : invited ? 'invited' : 'entered',
  }));
}

export const invite = (
  context: Context,
  user: Actor,
  draw: DrawRef,
  userId: string,
): Promise<void> =>
  asOrganiser(context, user, draw.tournamentId, async (context, tournament) => {
    const { id, name, startDate, endDate } = tournament;
    const label = categoryLabel(draw.category);
    requireLocal(tournament);
    requireOn(tournament);
    if (!tournament.categories.includes(draw.category))
      throw new Refusal(400, `This tournament has no ${label} category`);
    await requireUndrawn(context, draw);
    await requireVisible(context, user, userId);
    if ((await context.db.$count(entries, entriesOfDraw(draw))) >= MAX_DRAW_SIZE) {
      throw new Refusal(409, `A draw holds up to ${MAX_DRAW_SIZE} players`);
    }
    const status = userId === user.id ? 'entered' : 'invited';
    await context.db
      .insert(entries)
      .values({ ...draw, userId, status })
      .onConflictDoNothing();
    if (status === 'entered') return;
    const organiser = (await loadPlayers(context, [user.id]))(user.id);
    await raiseAlerts(context, [
      {
        userId,
        kind: 'tournament_invite',
        text: `${organiser.name} invites you to play in ${name} (${label}), ${daySpan(startDate, endDate)}.`,
        link: `${tournamentLink(id)}?tab=players`,
        key: `tournament_invite:${id}:${draw.category}`,
        mentions: [user.id],
      },
    ]);
  });

export const answerInvitation = (
  context: Context,
  userId: string,
  id: string,
  accept: boolean,
): Promise<void> =>
  context.transaction(async (context) => {
    const entry = await readEntry(context, id);
    if (entry.userId !== userId) throw new Refusal(403, 'This invitation is for someone else');
    await lockDraws(context, entry.tournamentId);
    if (accept) requireOn(await readTournament(context, entry.tournamentId));
    await requireUndrawn(context, entry);
    await context.db
      .update(entries)
      .set({ status: accept ? 'entered' : 'declined' })
      .where(eq(entries.id, id));
    tellViewers(context, entry.tournamentId);
  });

/** The organiser's seeds come first, then everyone else by rating. A quarter of the draw is seeded. */
export const makeDraw = (
  context: Context,
  user: Actor,
  draw: DrawRef,
  bestOf: BestOf,
): Promise<void> =>
  asOrganiser(context, user, draw.tournamentId, async (context, tournament) => {
    requireLocal(tournament);
    requireOn(tournament);
    await requireUndrawn(context, draw);
    const entered = await selectEntrants(
      context,
      and(entriesOfDraw(draw), eq(entries.status, 'entered')),
    );
    const ranked = entered
      .filter(({ accountId }) => accountId)
      .sort(
        (one, other) =>
          (one.seed ?? Infinity) - (other.seed ?? Infinity) ||
          (other.rating ?? 0) - (one.rating ?? 0) ||
          one.id.localeCompare(other.id),
      );
    if (ranked.length < 2)
      throw new Refusal(409, 'A draw needs at least 2 players who have accepted');

    const seedCount = Math.max(
      2,
      drawSize(ranked.length) / 4,
      ranked.filter(({ seed }) => seed).length,
    );
    const seeded = sql.join(
      ranked.slice(0, seedCount).map(({ id }) => sql`${id}`),
      sql`, `,
    );
    await context.db
      .update(entries)
      .set({ seed: sql`array_position(array[${seeded}]::uuid[], ${entries.id})` })
      .where(entriesOfDraw(draw));
    // An invitation that is still open can no longer be taken up.
    await context.db.delete(entries).where(and(entriesOfDraw(draw), eq(entries.status, 'invited')));
    const lines = seededLines(ranked.map(({ id }) => id));
    await saveSheet(
      context,
      [],
      newSheet({ ...draw, tournamentId: tournament.id, bestOf }, lines),
      user,
    );
    await publishDraw(context, tournament);
  });
