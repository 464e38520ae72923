import type { CalendarFilter, OptionCounts } from './api';
import { type DatePreset, presetRange } from './datePresets';
import { type Listing, listingMatcher, type Viewpoint } from './filter';

export const ANY_DATE = { from: undefined, to: undefined, past: false } as const;

/** How many listings a filter gives once `change` is made to it. */
export type Counter = (change: Partial<CalendarFilter>) => number;

export const counterFor =
  (listings: readonly Listing[], filter: CalendarFilter, viewpoint: Viewpoint): Counter =>
  (change) => {
    const matches = listingMatcher({ ...filter, ...change }, viewpoint);
    return listings.reduce((count, listing) => count + Number(matches(listing)), 0);
  };

/** Listings by a name that is shown, most first. Those with no name are left out. */
function tally(
  listings: Listing[],
  keyOf: (listing: Listing) => string | null,
  nameOf: (listing: Listing) => string | null,
): { name: string; count: number }[] {
  const found = new Map<string | null, { name: string; count: number }>();
  for (const listing of listings) {
    const name = nameOf(listing);
    if (name === null) continue;
    const entry = found.get(keyOf(listing)) ?? { name, count: 0 };
    entry.count += 1;
    found.set(keyOf(listing), entry);
  }
  return [...found.values()].sort((a, b) => b.count - a.count || (a.name < b.name ? -1 : 1));
}

export const countViews = (count: Counter): OptionCounts['views'] => ({
  all: count({ entriesOpen: false, watching: false }),
  entriesOpen: count({ entriesOpen: true, watching: false }),
  watching: count({ entriesOpen: false, watching: true }),
});

/** Each option is counted as if it alone were chosen in its own group. */
export function countOptions(
  listings: readonly Listing[],
  filter: CalendarFilter,
  viewpoint: Viewpoint,
  today: string,
): OptionCounts {
  const count = counterFor(listings, filter, viewpoint);
  const matching = (change: Partial<CalendarFilter>): Listing[] =>
    listings.filter(listingMatcher({ ...filter, ...change }, viewpoint));
  const countPreset = (preset: DatePreset): number =>
    count({ ...ANY_DATE, ...presetRange(preset, today) });
  const countryOf = (listing: Listing): string | null => listing.tournament.countryCode;

  const categories: OptionCounts['categories'] = {};
  for (const { tournament } of matching({ category: [] })) {
    for (const code of tournament.categories) categories[code] = (categories[code] ?? 0) + 1;
  }

  return {
    cities: tally(
      matching({ city: [] }),
      (listing) => listing.cityKey,
      (listing) => listing.tournament.city,
    ).map(({ name, count }) => ({ city: name, count })),
    // Choosing a country lets go of the cities.
    countries: tally(matching({ city: [], country: undefined }), countryOf, countryOf).map(
      ({ name, count }) => ({ countryCode: name, count }),
    ),
    anywhere: count({ city: [], country: undefined }),
    categories,
    dates: {
      any: count(ANY_DATE),
      weekend: countPreset('weekend'),
      month: countPreset('month'),
      quarter: countPreset('quarter'),
      past: count({ ...ANY_DATE, past: true }),
    },
    views: countViews(count),
  };
}
