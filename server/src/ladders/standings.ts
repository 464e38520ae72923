import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { Ladder, LadderPlace } from '@squash/core/ladders/api';
import { challengeBar, CHALLENGE_REACH } from '@squash/core/ladders/rules';
import type { RankedPlayer } from '@squash/core/rankings/api';
import { summaryColumns, toPlayerSummary } from '../accounts/playerSummaries';
import { users } from '../accounts/tables';
import { meetableBy } from '../accounts/visibility';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { ratingTable } from '../rankings/ratingTables';
import { readVenue } from '../venues/records';
import { homeClubs } from '../venues/tables';
import { involving, isOpen, readChallenges } from './challengeRows';
import { entriesOf, ladderIdOf, takingPart } from './positions';
import { challenges, ladderPlayers } from './tables';

type Place = Omit<LadderPlace, 'canChallenge'>;

const position = sql<number>`placed.position`;
const placedOn = (ladderId: string): SQL =>
  sql`(select user_id, (row_number() over (order by rung))::int as position
    from (${takingPart(ladderId)}) as entry) as placed`;
const openOn = (context: Context, ladderId: string): SQL | undefined =>
  and(eq(challenges.ladderId, ladderId), isOpen(context));

/** A ladder as one reader sees it. */
interface View {
  ladderId: string;
  viewerId: string;
}

async function readPlaces(
  context: Context,
  { ladderId, viewerId }: View,
  query: PageQuery,
  among?: SQL,
): Promise<Page<Place>> {
  const paging = keyset(query, 'asc', [position]);
  const open = and(involving(sql`placed.user_id`), openOn(context, ladderId));
  const rows = await context.db
    .select({
      ...summaryColumns,
      position,
      shown: meetableBy(viewerId).mapWith(Boolean),
      engaged: sql<boolean>`exists (select 1 from ${challenges} where ${open})`,
      cursor: paging.cursor,
    })
    .from(users)
    .innerJoin(placedOn(ladderId), sql`placed.user_id = ${users.id}`)
    .where(and(among, paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, (row) => ({
    position: row.position,
    player: row.shown ? toPlayerSummary(row) : null,
    engaged: row.engaged,
  }));
}

export async function placeOf(context: Context, view: View, userId: string): Promise<Place | null> {
  return (await readPlaces(context, view, { limit: 1 }, eq(users.id, userId))).items[0] ?? null;
}

async function placesInReach(context: Context, view: View, own: Place): Promise<Place[]> {
  const near = sql`${position} >= ${own.position - CHALLENGE_REACH}`;
  return (await readPlaces(context, view, { limit: CHALLENGE_REACH }, near)).items;
}

const NO_LADDER = {
  items: [],
  nextCursor: null,
  total: 0,
  joined: false,
  own: null,
  targets: [],
  challenge: null,
};

export async function readLadder(
  context: Context,
  viewerId: string,
  clubId: string,
  query: PageQuery,
): Promise<Ladder> {
  const { db } = context;
  const club = await readVenue(context, clubId);
  const ladderId = await ladderIdOf(context, clubId);
  if (!ladderId) return { ...NO_LADDER, club };

  const view = { ladderId, viewerId };
  const own = await placeOf(context, view, viewerId);
  const marked = (place: Place): LadderPlace => ({
    ...place,
    canChallenge: place.player !== null && challengeBar(own, place) === null,
  });
  const { items, nextCursor } = await readPlaces(context, view, query);
  const inReach = own ? await placesInReach(context, view, own) : [];
  const [challenge = null] = await readChallenges(
    context,
    and(involving(viewerId), openOn(context, ladderId)),
  );
  return {
    club,
    items: items.map(marked),
    nextCursor,
    total: await db.$count(placedOn(ladderId)),
    joined: (await db.$count(ladderPlayers, entriesOf(ladderId, viewerId))) > 0,
    own: own && marked(own),
    targets: inReach.map(marked).filter((place) => place.canChallenge),
    challenge,
  };
}

export async function clubTable(
  context: Context,
  viewerId: string,
  clubId: string,
  query: PageQuery,
): Promise<Page<RankedPlayer>> {
  await readVenue(context, clubId);
  const members = context.db
    .select({ id: homeClubs.userId })
    .from(homeClubs)
    .where(eq(homeClubs.clubId, clubId));
  return ratingTable(context, and(inArray(users.id, members), meetableBy(viewerId)), query);
}
