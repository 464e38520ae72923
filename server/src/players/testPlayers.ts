import { cityKey } from '@squash/core/places/cityKey';
import type { PlayRequest } from '@squash/core/players/requests';
import { requestsApi } from '@squash/core/players/requests';
import type { Context } from '../platform/context';
import { only } from '../platform/sql';
import type { TestUser } from '../testing/apiClient';
import { clubs } from '../venues/tables';

export async function addClub(
  { db }: Context,
  name: string,
  { city = 'Pune', lat = 18.52, lng = 73.86 } = {},
): Promise<string> {
  const club = { name, city, cityKey: cityKey(city), countryCode: 'IN', lat, lng };
  return only(await db.insert(clubs).values(club).returning()).id;
}

export const ask = (from: TestUser, to: TestUser): Promise<PlayRequest> =>
  from.call(requestsApi.send, { body: { toId: to.id } });

/** Gives the ID of the accepted request. */
export async function makePartners(from: TestUser, to: TestUser): Promise<string> {
  const { id } = await ask(from, to);
  await to.call(requestsApi.accept, { params: { id } });
  return id;
}
