import { nameKey } from '@squash/core/imports/cells/text';
import { inSquares, kmBetween } from '../grid';
import type { ClubRow } from '../tables';
import { isOsmKey, type ReadVenue } from './readRow';

const SAME_SITE_KM = 1;
const SQUARE_DEGREES = 0.05;

/** Pairs rows with stored venues: by import key, else by name within a kilometre, nearest first. */
export function matchVenues(read: ReadVenue[], stored: ClubRow[]): Map<ReadVenue, ClubRow> {
  const matches = new Map<ReadVenue, ClubRow>();
  const byKey = new Map(stored.map((venue) => [venue.importKey, venue]));
  for (const one of read) {
    const venue = byKey.get(one.importKey);
    if (venue) matches.set(one, venue);
  }

  const taken = new Set(matches.values());
  const free = stored
    .filter((venue) => !taken.has(venue))
    .map((venue) => ({ venue, name: nameKey(venue.name) }));
  const around = inSquares(free, ({ venue }) => venue, SQUARE_DEGREES);
  const pairs = read
    .filter((one) => !matches.has(one))
    .flatMap((one) => {
      const name = nameKey(one.facts.name);
      return around(one.facts)
        .filter((other) => other.name === name)
        .filter(({ venue }) => !(isOsmKey(venue.importKey) && isOsmKey(one.importKey)))
        .map(({ venue }) => ({ one, venue, km: kmBetween(venue, one.facts) }))
        .filter(({ km }) => km <= SAME_SITE_KM);
    });
  for (const { one, venue } of pairs.sort((a, b) => a.km - b.km)) {
    if (matches.has(one) || taken.has(venue)) continue;
    matches.set(one, venue);
    taken.add(venue);
  }
  return matches;
}
