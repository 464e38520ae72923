import { and, inArray, isNull } from 'drizzle-orm';
import type { PlayerSummary } from '@squash/core/accounts/profile';
import type { Match, MatchPlayer } from '@squash/core/matches/match';
import { loadPlayers } from '../accounts/playerSummaries';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { only } from '../platform/sql';
import { loadRatingMoves } from '../rankings/ledger';
import { clubs } from '../venues/tables';
import { fixtureRefOf } from './fixtures';
import { findMatch } from './lifecycle';
import { allowedActions, oversees, plays, type Actor } from './permissions';
import { disputes, type MatchRow } from './tables';

function asPlayer(account: PlayerSummary | null, guest: string | null): MatchPlayer {
  if (!account) return { userId: null, name: guest ?? '', photoUrl: null, sample: false };
  return {
    userId: account.id,
    name: account.name,
    photoUrl: account.photoUrl,
    sample: account.sample,
  };
}

/** Shapes rows for one viewer, in at most four queries however many there are. */
export async function presentMatches(
  context: Context,
  viewer: Actor,
  rows: MatchRow[],
): Promise<Match[]> {
  const { db } = context;
  const now = context.clock.now();
  const idsOf = (wanted: (row: MatchRow) => boolean): string[] =>
    rows.filter(wanted).map(({ id }) => id);

  const disputedIds = idsOf(
    (row) =>
      row.status === 'disputed' &&
      (plays(row, viewer) || oversees(row, viewer) || row.enteredBy === viewer.id),
  );
  const stillOpen = and(inArray(disputes.matchId, disputedIds), isNull(disputes.closedAt));
  const open =
    disputedIds.length > 0
      ? await db.select().from(disputes).where(stillOpen).orderBy(disputes.raisedAt)
      : [];
  const venueIds = rows.flatMap(({ venueId }) => venueId ?? []);
  const venues =
    venueIds.length > 0 ? await db.select().from(clubs).where(inArray(clubs.id, venueIds)) : [];
  const moveOf = await loadRatingMoves(
    context,
    idsOf((row) => row.status === 'confirmed'),
  );
  const player = await loadPlayers(context, [
    ...rows.flatMap((row) => [row.playerAId, row.playerBId, row.enteredBy]),
    ...open.map(({ raisedBy }) => raisedBy),
  ]);
  const account = (id: string | null): PlayerSummary | null => (id ? player(id) : null);

  return rows.map((row) => {
    const ref = fixtureRefOf(row);
    const confirmBy = row.status === 'pending' ? row.confirmBy : null;
    const [a, b] = [moveOf(row.id, row.playerAId), moveOf(row.id, row.playerBId)];
    return {
      ...row,
      playerA: asPlayer(account(row.playerAId), row.guestA),
      playerB: asPlayer(account(row.playerBId), row.guestB),
      venue: venues.find(({ id }) => id === row.venueId) ?? null,
      fixture: ref && { ...ref, label: row.fixtureLabel ?? '', link: row.fixtureLink ?? '' },
      enteredByName: account(row.enteredBy)?.name ?? null,
      confirmBy: confirmBy?.toISOString() ?? null,
      lapsed: confirmBy !== null && now > confirmBy,
      ratingChange: (a ?? b) === undefined ? null : { a: a ?? 0, b: b ?? 0 },
      disputes: open
        .filter(({ matchId }) => matchId === row.id)
        .map((dispute) => ({
          ...dispute,
          raisedBy: player(dispute.raisedBy).name,
          raisedAt: dispute.raisedAt.toISOString(),
        })),
      can: allowedActions(row, viewer, now),
    };
  });
}

/** A console match that repeats a fixture's result shows that result's fate, with its own log. */
export async function presentMatch(context: Context, viewer: Actor, row: MatchRow): Promise<Match> {
  if (!row.repeatOf) return only(await presentMatches(context, viewer, [row]));
  const standing = await readMatch(context, viewer, row.repeatOf);
  const { id, format, firstServer, server, side, eventCount } = row;
  return { ...standing, id, format, firstServer, server, side, eventCount };
}

export async function readMatch(context: Context, viewer: Actor, id: string): Promise<Match> {
  return presentMatch(context, viewer, found(await findMatch(context, id), 'Match'));
}
