import { and, count, eq, sql } from 'drizzle-orm';
import { sortCategories } from '@squash/core/categories/categories';
import type { PlayOverview } from '@squash/core/draws/api';
import type { Tournament } from '@squash/core/tournaments/tournament';
import { users } from '../accounts/tables';
import { federationPlayers } from '../federation/tables';
import type { Caller, Context } from '../platform/context';
import { sharedRead } from '../platform/sharedReads';
import { readTournament } from '../tournaments/lookup';
import { localDay } from '../tournaments/moments';
import { organises, zoneOf } from './access';
import { enteredAs, selectEntrants } from './entrants';
import { matchesToPlay } from './listings';
import { drawMatches, entries } from './tables';

/** The part of the overview that is the same for every viewer. */
interface CommonOverview {
  tournament: Tournament;
  play: Omit<PlayOverview, 'own' | 'organises'>;
  /** The accounts that have an entry or an invitation. */
  accounts: Set<string | null>;
}

async function readCommonOverview(context: Context, id: string): Promise<CommonOverview> {
  const { db, clock } = context;
  const tournament = await readTournament(context, id);
  const ofTournament = eq(entries.tournamentId, id);
  const entered = await db
    .select({ category: entries.category, players: count() })
    .from(entries)
    .where(and(ofTournament, eq(entries.status, 'entered')))
    .groupBy(entries.category);
  const played = await db
    .selectDistinct({ category: drawMatches.category, day: drawMatches.day })
    .from(drawMatches)
    .where(matchesToPlay(id))
    .orderBy(drawMatches.day);
  const accounts = await db
    .selectDistinct({ id: sql<string | null>`coalesce(${entries.userId}, ${users.id})` })
    .from(entries)
    .leftJoin(federationPlayers, eq(federationPlayers.id, entries.playerId))
    .leftJoin(users, eq(users.federationId, federationPlayers.federationId))
    .where(ofTournament);
  const categories = [
    ...tournament.categories,
    ...[...entered, ...played].map((row) => row.category),
  ];
  const play = {
    today: localDay(clock.now(), zoneOf(tournament)),
    timeZone: zoneOf(tournament),
    categories: sortCategories(categories).map((category) => ({
      category,
      entries: entered.find((row) => row.category === category)?.players ?? 0,
      drawn: played.some((row) => row.category === category),
    })),
    days: [...new Set(played.flatMap((row) => row.day ?? []))],
    unscheduled: played.some((row) => row.day === null),
  };
  return { tournament, play, accounts: new Set(accounts.map((account) => account.id)) };
}

export async function playOverview(
  context: Context,
  user: Caller,
  id: string,
): Promise<PlayOverview> {
  const { tournament, play, accounts } = await sharedRead(
    context,
    { key: `overview ${id}`, readerId: user.id },
    () => readCommonOverview(context, id),
  );
  const own = accounts.has(user.id)
    ? await selectEntrants(context, and(eq(entries.tournamentId, id), enteredAs(user.id)))
    : [];
  return { ...play, own, organises: organises(user, tournament) };
}
