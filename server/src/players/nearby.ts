import { and, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { ClubGroup, NearbyQuery } from '@squash/core/players/api';
import { loadPlayers } from '../accounts/playerSummaries';
import { readUser } from '../accounts/profiles';
import { users } from '../accounts/tables';
import { meetableBy } from '../accounts/visibility';
import type { Context } from '../platform/context';
import { keyset, readCursor, type Keyset } from '../platform/keyset';
import { rowsOf } from '../platform/sql';
import { homeClubsOf } from '../venues/homeClubs';
import { clubs } from '../venues/tables';
import { kilometresFrom } from './distance';
import { neighbourhoodOf, rememberLocation, type Neighbourhood } from './neighbourhood';
import { standingRequestsWith } from './requestRows';

/** Groups go by place: the viewer's clubs, local clubs by metres, other clubs by metres, no club. */
export const FAR_CLUBS = 100_000_000;
export const NO_CLUB = 2 * FAR_CLUBS;
const ACTIVE_PLAYERS_TRIED = 1000;
const NIL_ID = sql`'00000000-0000-0000-0000-000000000000'::uuid`;

interface Search {
  query: PageQuery;
  /** Conditions on `users`. */
  listed: SQL | undefined;
  indexed: Neighbourhood['indexed'];
  /** A condition on `clubs`. */
  local: SQL;
  /** A club's place in the order, within its own kind. */
  place: SQL;
}

interface NearbyRow {
  cursor: string;
  id: string;
  level: (typeof users.$inferSelect)['level'];
  rating: number;
  played: number;
  club: ClubGroup['club'];
}

/** The queries below give their rows these names. */
const inOrder = (query: PageQuery): Keyset =>
  keyset(query, 'asc', [sql`place`, sql`club_id`, sql`-played`, sql`id`]);

const onePage = ({ after, order, limit }: Keyset): SQL =>
  sql`where ${after ?? sql`true`} order by ${sql.join(order, sql`, `)} limit ${limit}`;

/** Whether a club can have players past the cursor: 1 sorts after any `-played`. */
const reaches = (query: PageQuery, place: SQL, clubId: SQL): SQL | undefined =>
  keyset(query, 'asc', [place, clubId, sql`1`, NIL_ID]).after;

const playerColumns = sql`${users.id}, ${users.level}, ${users.rating}, ${users.recentMatches} as played`;
const clubJson = sql`json_build_object('id', ${clubs.id}, 'name', ${clubs.name}, 'city', ${clubs.city})`;

/**
 * Walks these clubs in order and stops when the page is full, so that a page in a city of 20,000
 * players costs little more than one in a town. `offset 0` keeps the planner to that walk.
 */
function atClubs(context: Context, search: Search, which: SQL, place: SQL): Promise<NearbyRow[]> {
  const { query, listed } = search;
  const paging = inOrder(query);
  return rowsOf<NearbyRow>(
    context,
    sql`select member.*, ${paging.cursor} as cursor,
        (select ${clubJson} from ${clubs} where ${clubs.id} = club_id) as club
      from (
        select ${clubs.id} as club_id, ${place} as place from ${clubs}
        where ${and(which, reaches(query, place, sql`${clubs.id}`))} order by 2, 1 offset 0
      ) club
      cross join lateral (
        select ${playerColumns}
        from (select * from ${users} where ${users.firstClubId} = club_id offset 0) as ${users}
        where ${listed} offset 0
      ) member
      ${onePage(paging)}`,
  );
}

const atLocalClubs = (context: Context, search: Search): Promise<NearbyRow[]> =>
  atClubs(context, search, search.local, search.place);

/** Players who are here but whose club is elsewhere. Those clubs are found from the indexes alone. */
function atFarClubs(context: Context, search: Search): Promise<NearbyRow[]> {
  const { query, indexed, local, place } = search;
  const stillAhead = reaches(query, sql`${NO_CLUB - 1}::int`, NIL_ID);
  const elsewhere = sql`${users.firstClubId} not in (select id from local_clubs)`;
  const ofVisitors = indexed.map(
    (here) =>
      sql`select ${users.firstClubId} from ${users} where ${and(stillAhead, here, elsewhere)}`,
  );
  const far = sql`${clubs.id} = any (array(
    with local_clubs as (select ${clubs.id} from ${clubs} where ${local})
    ${sql.join(ofVisitors, sql` union all `)}))`;
  return atClubs(context, search, far, sql`(${FAR_CLUBS} + ${place})`);
}

/**
 * In a large city, the world's next most active players with no club hold a full page of locals.
 * Where they do not, the area is small enough to read whole. The planner cannot tell the two apart.
 */
async function withNoClub(context: Context, { query, listed }: Search): Promise<NearbyRow[]> {
  const paging = inOrder(query);
  const [place, , played, id] = query.cursor ? readCursor(query.cursor, 4) : [];
  const byActivity = sql`-${users.recentMatches}, ${users.id}`;
  const beyond = Number(place) === NO_CLUB ? sql`(${byActivity}) > (${played}, ${id})` : sql`true`;
  const clubless = isNull(users.firstClubId);
  const among = (players: SQL): Promise<NearbyRow[]> =>
    rowsOf<NearbyRow>(
      context,
      sql`select *, null as club, ${paging.cursor} as cursor
        from (
          select ${playerColumns}, ${NIL_ID} as club_id, ${NO_CLUB}::int as place
          from ${players} as ${users} where ${and(listed, clubless)} offset 0
        ) player
        ${onePage(paging)}`,
    );

  const mostActive = await among(
    sql`(select * from ${users} where ${and(clubless, beyond)}
      order by ${byActivity} limit ${ACTIVE_PLAYERS_TRIED})`,
  );
  return mostActive.length === paging.limit ? mostActive : among(sql`${users}`);
}

async function groupByClub(
  context: Context,
  viewerId: string,
  rows: NearbyRow[],
): Promise<ClubGroup[]> {
  const ids = rows.map(({ id }) => id);
  const summaryOf = await loadPlayers(context, ids);
  const requests = await standingRequestsWith(context, viewerId, ids);
  const groups = new Map<string | undefined, ClubGroup>();
  for (const { id, level, rating, played, club } of rows) {
    const group = groups.get(club?.id) ?? { club, players: [] };
    const request = requests.get(id) ?? null;
    group.players.push({ ...summaryOf(id), level, rating, recentMatches: played, request });
    groups.set(club?.id, group);
  }
  return [...groups.values()];
}

/** Each player appears once, under the first of their home clubs, the most active first. */
export async function nearbyPlayers(
  context: Context,
  viewerId: string,
  { lat, lng, ...query }: NearbyQuery,
): Promise<Page<ClubGroup>> {
  const viewer = await readUser(context, viewerId);
  if (viewer.under18) return { items: [], nextCursor: null };
  const here = lat !== undefined && lng !== undefined ? { lat, lng } : null;
  if (here) await rememberLocation(context, viewer, here);

  const around = neighbourhoodOf(viewer, here);
  const ownClubIds = (await homeClubsOf(context, viewerId)).map(({ id }) => id);
  const own = inArray(clubs.id, ownClubIds);
  const metres = around.centre
    ? sql`(1000 * ${kilometresFrom(around.centre, clubs)})::int`
    : sql`0`;
  const search: Search = {
    query,
    listed: and(around.players, ne(users.id, viewerId), meetableBy(viewerId)),
    indexed: around.indexed,
    local: sql`(${own} or ${around.clubs})`,
    place: sql`(case when ${own} then -1 else ${metres} end)`,
  };

  const rows: NearbyRow[] = [];
  for (const next of [atLocalClubs, atFarClubs, withNoClub]) {
    if (rows.length <= query.limit) rows.push(...(await next(context, search)));
  }
  const { items, nextCursor } = inOrder(query).page(rows, (row) => row);
  return { items: await groupByClub(context, viewerId, items), nextCursor };
}
