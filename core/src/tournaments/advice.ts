import type { Category } from '../categories/categories';
import { type Listing, listingMatcher, NO_FILTER } from './filter';
import { statusOn } from './status';

export interface Interests {
  city: string;
  countryCode: string;
  categories: Category[];
}

/**
 * The soonest tournament with entries open in one of the player's categories: in their city, or
 * else their country. `listings` are in calendar order.
 */
export function suggestTournament(
  listings: readonly Listing[],
  { city, countryCode, categories }: Interests,
  now: number,
): Listing | null {
  const open = { ...NO_FILTER, entriesOpen: true, category: categories, country: countryCode };
  const soonest = (cities: string[]): Listing | undefined =>
    listings.find(listingMatcher({ ...open, city: cities }, { now, watched: new Set() }));
  return soonest([city]) ?? soonest([]) ?? null;
}

export const isGoingAhead = (listing: Listing, now: number): boolean =>
  listing.disruption === null && listing.ends > now;

/** Those that can still be entered by a known day, soonest deadline first. */
export const pendingDeadlines = (listings: readonly Listing[], now: number): Listing[] =>
  listings
    .filter((listing) => (listing.entriesClose ?? now) > now)
    .filter((listing) => ['entries_open', 'upcoming'].includes(statusOn(listing, now)))
    .sort((a, b) => Number(a.entriesClose) - Number(b.entriesClose));

/** The others that share a day with this one. What is called off or over clashes with nothing. */
export function clashesWith(listing: Listing, others: readonly Listing[], now: number): Listing[] {
  if (!isGoingAhead(listing, now)) return [];
  return others.filter(
    (other) =>
      other.tournament.id !== listing.tournament.id &&
      isGoingAhead(other, now) &&
      other.firstDay <= listing.lastDay &&
      listing.firstDay <= other.lastDay,
  );
}
