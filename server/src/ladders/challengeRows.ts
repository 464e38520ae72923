import { and, eq, gt, inArray, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Challenge } from '@squash/core/ladders/api';
import { loadPlayers } from '../accounts/playerSummaries';
import { blockedBetween } from '../accounts/visibility';
import { matches } from '../matches/tables';
import type { Context } from '../platform/context';
import { clubs } from '../venues/tables';
import { takingPart } from './positions';
import { challenges, ladders, type ChallengeRow } from './tables';

export const involving = (userId: SQLWrapper | string): SQL =>
  sql`(${challenges.challengerId} = ${userId} or ${challenges.defenderId} = ${userId})`;

const itsResult = and(
  eq(matches.fixtureKind, 'challenge'),
  eq(matches.fixtureId, challenges.id),
  inArray(matches.status, ['pending', 'confirmed', 'disputed']),
);

const takesPart = (userId: SQLWrapper): SQL =>
  sql`exists (select 1 from (${takingPart(challenges.ladderId)}) as entry where entry.user_id = ${userId})`;

/** Open, within its deadline, and between two players who can still meet. */
export const isPlayable = ({ clock }: Context): SQL =>
  sql`(${and(
    eq(challenges.status, 'open'),
    gt(challenges.deadline, clock.now()),
    not(blockedBetween(challenges.challengerId, challenges.defenderId)),
    takesPart(challenges.challengerId),
    takesPart(challenges.defenderId),
  )})`;

/**
 * Whether a challenge holds its players right now, so that no reply waits for the expiry job.
 * A result that was recorded in time keeps it open for as long as the opponent can confirm it.
 */
export function isOpen(context: Context): SQL {
  const awaited = and(
    itsResult,
    eq(matches.status, 'pending'),
    gt(matches.confirmBy, context.clock.now()),
  );
  return sql`(${challenges.status} = 'open' and (${isPlayable(context)}
    or exists (select 1 from ${matches} where ${awaited})))`;
}

export async function findChallenge(
  { db }: Context,
  id: string,
): Promise<ChallengeRow | undefined> {
  return (await db.select().from(challenges).where(eq(challenges.id, id)))[0];
}

export async function changeChallenge(
  { db }: Context,
  id: string,
  changes: Partial<Pick<ChallengeRow, 'status' | 'awarded'>>,
): Promise<void> {
  await db.update(challenges).set(changes).where(eq(challenges.id, id));
}

/** The challenges that a condition selects, nearest deadline first. */
export async function readChallenges(
  context: Context,
  which: SQL | undefined,
): Promise<Challenge[]> {
  const rows = await context.db
    .select({
      row: challenges,
      club: { id: clubs.id, name: clubs.name, city: clubs.city },
      matchId: matches.id,
    })
    .from(challenges)
    .innerJoin(ladders, eq(ladders.id, challenges.ladderId))
    .innerJoin(clubs, eq(clubs.id, ladders.clubId))
    .leftJoin(matches, itsResult)
    .where(which)
    .orderBy(challenges.deadline);
  const player = await loadPlayers(
    context,
    rows.flatMap(({ row }) => [row.challengerId, row.defenderId]),
  );
  return rows.map(({ row, club, matchId }) => ({
    id: row.id,
    ladderId: row.ladderId,
    club,
    challenger: player(row.challengerId),
    defender: player(row.defenderId),
    status: row.status,
    deadline: row.deadline.toISOString(),
    matchId,
  }));
}
