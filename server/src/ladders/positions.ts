import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Rungs } from '@squash/core/ladders/rules';
import { users } from '../accounts/tables';
import { meetableBy } from '../accounts/visibility';
import type { Context } from '../platform/context';
import { takeTurn } from '../platform/sql';
import { homeClubs } from '../venues/tables';
import { ladderPlayers, ladders, type ChallengeRow } from './tables';

/** Has no blocks, so what this reader sees is the same ladder for everyone. */
const ANY_READER = '00000000-0000-0000-0000-000000000000';

/** Every change to a ladder or its challenges takes this lock first. */
export const lockLadder = (context: Context, ladderId: string): Promise<void> =>
  takeTurn(context, `ladder:${ladderId}`);

export async function ladderIdOf({ db }: Context, clubId: string): Promise<string | undefined> {
  return (await db.select().from(ladders).where(eq(ladders.clubId, clubId)))[0]?.id;
}

/**
 * The `user_id` and `rung` of those who take part. Someone who is not listed as a member of the
 * club sits out: they keep their rung but hold no position, so they stand in nobody's way.
 */
export const takingPart = (ladderId: SQLWrapper | string): SQL =>
  sql`select ${ladderPlayers.userId}, ${ladderPlayers.rung}
    from ${ladderPlayers}
    join ${users} on ${users.id} = ${ladderPlayers.userId}
    join ${ladders} on ${ladders.id} = ${ladderPlayers.ladderId}
    join ${homeClubs} on ${homeClubs.clubId} = ${ladders.clubId} and ${homeClubs.userId} = ${users.id}
    where ${ladderPlayers.ladderId} = ${ladderId} and ${meetableBy(ANY_READER)}`;

export const entriesOf = (ladderId: string, ...userIds: string[]): SQL | undefined =>
  and(eq(ladderPlayers.ladderId, ladderId), inArray(ladderPlayers.userId, userIds));

/** Applies a rule to the rungs of a challenge's players. Null when one has left or nobody moves. */
export async function movePlayers(
  { db }: Context,
  { ladderId, challengerId, defenderId }: ChallengeRow,
  rule: (now: Rungs) => Rungs | null,
): Promise<Rungs | null> {
  const both = entriesOf(ladderId, challengerId, defenderId);
  const entries = await db.select().from(ladderPlayers).where(both);
  const [challenger, defender] = [challengerId, defenderId].map(
    (id) => entries.find(({ userId }) => userId === id)?.rung,
  );
  const moved = challenger && defender ? rule({ challenger, defender }) : null;
  if (!moved) return null;
  // An update would trip the unique rung halfway through the exchange.
  await db.delete(ladderPlayers).where(both);
  await db.insert(ladderPlayers).values([
    { ladderId, userId: challengerId, rung: moved.challenger },
    { ladderId, userId: defenderId, rung: moved.defender },
  ]);
  return moved;
}
