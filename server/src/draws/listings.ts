import { and, count, eq, isNull, max, min, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Page, PageQuery } from '@squash/core/api/paging';
import { CATEGORIES, type Category } from '@squash/core/categories/categories';
import type { DrawMatchDetail, OrderOfPlayQuery, PlaySession } from '@squash/core/draws/api';
import { roundName } from '@squash/core/draws/bracket';
import { MAX_DRAW_SIZE, type DrawEntry, type DrawMatch } from '@squash/core/draws/drawMatch';
import { users } from '../accounts/tables';
import { federationPlayers } from '../federation/tables';
import type { Caller, Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { found } from '../platform/refusal';
import { contains, only } from '../platform/sql';
import { readTournament } from '../tournaments/lookup';
import { mayMarkIn, organises, zoneOf } from './access';
import { entrantName, selectEntrants } from './entrants';
import { fixtureOf } from './fixture';
import { presentMatches } from './presentation';
import { laterMatches } from './settle';
import { findDrawMatch, readSheet } from './sheet';
import { drawMatches, entries } from './tables';

type CategoryQuery = PageQuery & { category?: Category };

const { day, time, court, round, rounds, slot, category, status } = drawMatches;

export const matchesToPlay = (tournamentId: string): SQL | undefined =>
  and(
    eq(drawMatches.tournamentId, tournamentId),
    sql`${drawMatches.ending} is distinct from 'bye'`,
  );

export async function wholeDraw(
  context: Context,
  draw: { tournamentId: string; category: Category },
): Promise<{ items: DrawMatch[] }> {
  await readTournament(context, draw.tournamentId);
  return { items: await presentMatches(context, await readSheet(context, draw)) };
}

export async function playSchedule(context: Context, id: string): Promise<PlaySession[]> {
  await readTournament(context, id);
  const finished = count(sql`case when ${status} = 'done' then 1 end`);
  const sessions = await context.db
    .select({
      day,
      category,
      round,
      rounds,
      firstTime: min(time),
      lastTime: max(time),
      matches: count(),
      finished,
    })
    .from(drawMatches)
    .where(matchesToPlay(id))
    .groupBy(day, category, round, rounds)
    .orderBy(day, min(time), category, round);
  return sessions.map((session) => ({
    ...session,
    round: roundName(session.round, session.rounds),
  }));
}

async function pageOfMatches(
  context: Context,
  id: string,
  query: CategoryQuery,
  {
    where,
    direction,
    keys,
  }: { where: SQL | undefined; direction: 'asc' | 'desc'; keys: SQLWrapper[] },
): Promise<Page<DrawMatch>> {
  await readTournament(context, id);
  const paging = keyset(query, direction, [...keys, round, category, slot]);
  const rows = await context.db
    .select({ match: drawMatches, cursor: paging.cursor })
    .from(drawMatches)
    .where(
      and(matchesToPlay(id), query.category && eq(category, query.category), where, paging.after),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  const { items, nextCursor } = paging.page(rows, (row) => row.match);
  return { items: await presentMatches(context, items), nextCursor };
}

/** Numbered courts in number order, then named ones, then matches with no court. */
const courtOrder = sql`case when ${court} is null then '3'
  when ${court} ~ '^[0-9]+$' then '1' || lpad(${court}, 40, '0') else '2' || ${court} end`;

export function orderOfPlay(
  context: Context,
  id: string,
  query: OrderOfPlayQuery,
): Promise<Page<DrawMatch>> {
  const timeOrder = sql`coalesce(${time}, '99')`;
  return pageOfMatches(context, id, query, {
    where: query.day === 'none' ? isNull(day) : query.day ? eq(day, query.day) : undefined,
    direction: 'asc',
    keys: [
      sql`coalesce(${day}, 'infinity')`,
      ...(query.by === 'court' ? [courtOrder, timeOrder] : [timeOrder, courtOrder]),
    ],
  });
}

export const listResults = (
  context: Context,
  id: string,
  query: CategoryQuery,
): Promise<Page<DrawMatch>> =>
  pageOfMatches(context, id, query, {
    where: eq(status, 'done'),
    direction: 'desc',
    keys: [sql`coalesce(${day}, 'infinity')`, sql`coalesce(${time}, '')`],
  });

/** Invitations that are open or declined are shown to the organiser alone. */
export async function listEntries(
  context: Context,
  user: Caller,
  id: string,
  query: CategoryQuery & { q?: string },
): Promise<Page<DrawEntry>> {
  const tournament = await readTournament(context, id);
  const paging = keyset(query, 'asc', [
    sql`strpos(${sql.raw(`'${CATEGORIES.join()},'`)}, ${entries.category} || ',')`,
    sql`coalesce(${entries.seed}, ${sql.raw(`${MAX_DRAW_SIZE + 1}`)})`,
    entrantName,
    entries.id,
  ]);
  const named = (word: string): SQL =>
    sql`coalesce(${contains(federationPlayers.name, word)}, ${contains(users.name, word)})`;
  const where = and(
    eq(entries.tournamentId, id),
    query.category && eq(entries.category, query.category),
    organises(user, tournament) ? undefined : eq(entries.status, 'entered'),
    ...(query.q ? query.q.split(/\s+/).map(named) : []),
    paging.after,
  );
  return paging.page(await selectEntrants(context, where, paging), (entry) => entry);
}

export async function matchDetail(
  context: Context,
  user: Caller,
  id: string,
): Promise<DrawMatchDetail> {
  const row = found(await findDrawMatch(context, id), 'Match');
  const tournament = await readTournament(context, row.tournamentId);
  const organiser = organises(user, tournament);
  const offered = row.status !== 'done' && (await mayMarkIn(context, user, tournament));
  const fixture = offered ? await fixtureOf(context, row) : null;
  return {
    ...only(await presentMatches(context, [row])),
    timeZone: zoneOf(tournament),
    organises: organiser,
    laterMatches: organiser ? laterMatches(await readSheet(context, row), row) : 0,
    marking: fixture && {
      players: { A: fixture.playerA, B: fixture.playerB },
      format: { bestOf: fixture.bestOf, nextGameServer: 'winner' },
    },
  };
}
