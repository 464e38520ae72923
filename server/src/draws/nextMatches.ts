import { and, eq, gt, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { NextMatch } from '@squash/core/draws/api';
import type { Context } from '../platform/context';
import { tournaments } from '../tournaments/tables';
import { enteredAs } from './entrants';
import { presentMatches } from './presentation';
import { drawMatches, entries } from './tables';

const MOST_SHOWN = 5;

const standingEntry = ({ clock }: Context, userId: string): SQL | undefined =>
  and(
    enteredAs(userId),
    eq(entries.status, 'entered'),
    isNull(tournaments.disruption),
    gt(tournaments.endsAt, clock.now()),
  );

/** A player is in one unfinished match of a draw at most. A bye is finished, so it is nobody's. */
export async function nextMatchesOf(context: Context, userId: string): Promise<NextMatch[]> {
  const rows = await context.db
    .select({ match: drawMatches, entryId: entries.id, endsAt: tournaments.endsAt })
    .from(entries)
    .innerJoin(tournaments, eq(tournaments.id, entries.tournamentId))
    .innerJoin(
      drawMatches,
      or(eq(drawMatches.entryAId, entries.id), eq(drawMatches.entryBId, entries.id)),
    )
    .where(and(standingEntry(context, userId), ne(drawMatches.status, 'done')))
    .orderBy(
      sql`${drawMatches.status} <> 'live'`,
      sql`coalesce(${drawMatches.day}, ${tournaments.endDate})`,
      drawMatches.scheduledAt,
      drawMatches.id,
    )
    .limit(MOST_SHOWN);
  const matches = await presentMatches(
    context,
    rows.map(({ match }) => match),
  );
  return rows.flatMap(({ entryId, endsAt }, index) => {
    const match = matches[index];
    return match
      ? {
          ...match,
          playingAs: match.playerAId === entryId ? 'A' : 'B',
          endsAt: endsAt.toISOString(),
        }
      : [];
  });
}

/** The person has a match to play, or an entry that waits for its draw. */
export async function hasPlayAhead(context: Context, userId: string): Promise<boolean> {
  const out = sql`exists (select 1 from ${drawMatches} where ${drawMatches.tournamentId} = ${entries.tournamentId}
    and ${drawMatches.category} = ${entries.category})`;
  const waiting = await context.db
    .select({ id: entries.id })
    .from(entries)
    .innerJoin(tournaments, eq(tournaments.id, entries.tournamentId))
    .where(and(standingEntry(context, userId), sql`not ${out}`))
    .limit(1);
  return waiting.length > 0 || (await nextMatchesOf(context, userId)).length > 0;
}
