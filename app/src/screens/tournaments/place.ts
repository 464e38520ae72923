import { countryName } from '@squash/core/places/countries';
import type { TournamentFacts } from '@squash/core/tournaments/tournament';

export const NOT_ANNOUNCED = 'To be announced';

/** "Pune · Riverside Academy". The country is named unless it is the one taken for granted. */
export function placeLine(
  { city, countryCode, venue }: TournamentFacts,
  assumedCountry: string | undefined,
): string {
  const abroad = countryCode && countryCode !== assumedCountry ? countryName(countryCode) : null;
  if (!city)
    return [abroad, venue, abroad || venue ? 'city to be announced' : 'City to be announced']
      .filter(Boolean)
      .join(' · ');
  return `${abroad ? `${city}, ${abroad}` : city} · ${venue ?? 'venue to be announced'}`;
}
