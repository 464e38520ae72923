import type { Tournament, TournamentFacts } from '@squash/core/tournaments/tournament';
import { cityName, isRegion } from '../places/cities';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { only } from '../platform/sql';
import { readTournament } from './lookup';
import { type Origin, saveTournaments } from './save';

/** Gives the city its one name. Its zone needs the country, which is never guessed. */
function placed(facts: TournamentFacts): TournamentFacts {
  const { city, countryCode } = facts;
  if (city === null) return facts;
  if (countryCode === null) throw new Refusal(400, `Choose the country that ${city} is in`);
  if (isRegion(city, countryCode)) {
    throw new Refusal(
      400,
      `${city} is a country, state or region. Give a city, or leave it blank.`,
    );
  }
  return { ...facts, city: cityName(city, countryCode) };
}

/** A federation tournament, unless another origin is given. */
export async function addTournament(
  context: Context,
  facts: TournamentFacts,
  origin?: Origin,
): Promise<Tournament> {
  const ids = await saveTournaments(context, [{ facts: placed(facts) }], origin);
  return readTournament(context, only(ids));
}

export const addLocalTournament = (
  context: Context,
  organiserId: string,
  facts: TournamentFacts,
): Promise<Tournament> =>
  addTournament(context, facts, { source: 'local', organiserId, sample: false });

/** Replaces the facts. The caller has checked who may. */
export async function editTournament(
  context: Context,
  id: string,
  facts: TournamentFacts,
): Promise<Tournament> {
  await saveTournaments(context, [{ id: id.toLowerCase(), facts: placed(facts) }]);
  return readTournament(context, id);
}
