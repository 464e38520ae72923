import { and, eq } from 'drizzle-orm';
import type { Tournament } from '@squash/core/tournaments/tournament';
import type { Actor } from '../matches/permissions';
import { zoneFor } from '../places/cities';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { readTournament } from '../tournaments/lookup';
import { referees } from './tables';

export const zoneOf = ({ city, countryCode }: Tournament): string =>
  zoneFor(city, countryCode ?? '');

export const organises = (user: Actor, tournament: Tournament): boolean =>
  user.staff || tournament.organiserId === user.id;

/** The tournament, if this person is staff or its organiser. */
export async function organisedBy(
  context: Context,
  user: Actor,
  tournamentId: string,
): Promise<Tournament> {
  const tournament = await readTournament(context, tournamentId);
  if (!organises(user, tournament))
    throw new Refusal(403, 'Only the organiser or staff can do this');
  return tournament;
}

export async function mayMarkIn(
  { db }: Context,
  user: Actor,
  tournament: Tournament,
): Promise<boolean> {
  const named = and(eq(referees.tournamentId, tournament.id), eq(referees.userId, user.id));
  return organises(user, tournament) || (await db.$count(referees, named)) > 0;
}
