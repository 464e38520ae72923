import { cityKey } from '@squash/core/places/cityKey';
import type { CalendarFilter } from '@squash/core/tournaments/api';
import { DAY_MS } from '@squash/core/tournaments/days';
import {
  byCalendarOrder,
  dayKey,
  type Listing,
  listingMatcher,
  type Viewpoint,
} from '@squash/core/tournaments/filter';

/** Listings in calendar order, with how late those up to each place end. */
interface Shelf {
  listings: Listing[];
  latestDay: number[];
  latestEnd: number[];
}

/** The stretch of a shelf outside which nothing can match a filter's dates. */
interface Stretch {
  listings: Listing[];
  start: number;
  end: number;
}

/** Stretches that between them hold every match, each once. */
interface Way {
  shelvedBy: 'city' | 'country' | 'category' | null;
  stretches: Stretch[];
}

const emptyShelf = (): Shelf => ({ listings: [], latestDay: [], latestEnd: [] });

function append(shelf: Shelf, listing: Listing): void {
  shelf.listings.push(listing);
  shelf.latestDay.push(Math.max(shelf.latestDay.at(-1) ?? 0, listing.lastDay));
  shelf.latestEnd.push(Math.max(shelf.latestEnd.at(-1) ?? -Infinity, listing.ends));
}

function shelve(shelves: Map<string, Shelf>, key: string | null, listing: Listing): void {
  if (key === null) return;
  const shelf = shelves.get(key) ?? emptyShelf();
  shelves.set(key, shelf);
  append(shelf, listing);
}

/** The first place where `passes` holds, in a list where it holds from there on. */
export function firstPlace<Item>(items: readonly Item[], passes: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(items[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

function stretchOf(shelf: Shelf, { from, to, past }: CalendarFilter, now: number): Stretch {
  const { listings } = shelf;
  const stretch = { listings, start: 0, end: listings.length };
  if (from) {
    const first = dayKey(from);
    stretch.start = firstPlace(shelf.latestDay, (day) => day >= first);
  } else if (!to && !past) {
    stretch.start = firstPlace(shelf.latestEnd, (ends) => ends > now);
  }
  if (to) {
    const last = dayKey(to);
    stretch.end = firstPlace(listings, (listing) => listing.firstDay > last);
  }
  return stretch;
}

const lengthOf = ({ stretches }: Way): number =>
  stretches.reduce((length, { start, end }) => length + Math.max(0, end - start), 0);

const DATES_AND_PAGING = new Set(['from', 'to', 'limit', 'cursor']);

/** Whether the filter asks for nothing but dates and what the shelves already settle. */
const onlyDatesBeyond = (filter: CalendarFilter, shelvedBy: Way['shelvedBy']): boolean =>
  Object.entries(filter).every(
    ([key, value]) =>
      key === shelvedBy ||
      DATES_AND_PAGING.has(key) ||
      !(Array.isArray(value) ? value.length : value),
  );

/** Whatever starts on this day or later cannot end too early for the filter, in any zone. */
function firstSureDay({ from, to }: CalendarFilter, now: number): number {
  if (from) return dayKey(from);
  return to ? 0 : dayKey(new Date(now + DAY_MS).toISOString().slice(0, 10));
}

/**
 * The calendar at one revision. It skips what cannot match and what cannot fail to; the filter that
 * the phone uses decides the rest.
 */
export class CalendarIndex {
  private readonly whole = emptyShelf();
  private readonly byCity = new Map<string, Shelf>();
  private readonly byCountry = new Map<string, Shelf>();
  private readonly byCategory = new Map<string, Shelf>();

  constructor(private readonly byId: ReadonlyMap<string, Listing> = new Map()) {
    for (const listing of [...byId.values()].sort(byCalendarOrder)) {
      const { countryCode, categories } = listing.tournament;
      append(this.whole, listing);
      shelve(this.byCity, listing.cityKey, listing);
      shelve(this.byCountry, countryCode, listing);
      for (const code of categories) shelve(this.byCategory, code, listing);
    }
  }

  /** Every listing, in calendar order. */
  get listings(): readonly Listing[] {
    return this.whole.listings;
  }

  get(id: string): Listing | undefined {
    return this.byId.get(id.toLowerCase());
  }

  /** A new index, with these listings added or replaced. */
  with(changed: Listing[]): CalendarIndex {
    // Starting from calendar order leaves the sort almost nothing to do.
    const all = this.whole.listings.concat(changed);
    return new CalendarIndex(new Map(all.map((listing) => [listing.tournament.id, listing])));
  }

  /** What the filter matches, in calendar order. Past events come latest first. */
  search(filter: CalendarFilter, viewpoint: Viewpoint): Listing[] {
    const matches = listingMatcher(filter, viewpoint);
    const { shelvedBy, stretches } = this.shortestWay(filter, viewpoint.now);
    const sureFrom = onlyDatesBeyond(filter, shelvedBy)
      ? firstSureDay(filter, viewpoint.now)
      : null;
    let found: Listing[] = [];
    for (const { listings, start, end } of stretches) {
      let place = start;
      for (; place < end; place += 1) {
        const listing = listings[place] as Listing;
        if (sureFrom !== null && listing.firstDay >= sureFrom) break;
        if (matches(listing)) found.push(listing);
      }
      if (place < end) found = found.concat(listings.slice(place, end));
    }
    if (stretches.length > 1) found.sort(byCalendarOrder);
    return filter.past ? found.reverse() : found;
  }

  private shortestWay(filter: CalendarFilter, now: number): Way {
    const through = (
      shelvedBy: Way['shelvedBy'],
      shelves: Map<string, Shelf>,
      keys: Iterable<string>,
    ): Way => ({
      shelvedBy,
      stretches: Array.from(keys, (key) =>
        stretchOf(shelves.get(key) ?? emptyShelf(), filter, now),
      ),
    });

    const { city, country, category } = filter;
    const ways: Way[] = [];
    if (city.length > 0) ways.push(through('city', this.byCity, new Set(city.map(cityKey))));
    if (country) ways.push(through('country', this.byCountry, [country]));
    // A tournament is on several category shelves, so joining two would count it twice.
    if (category.length === 1) ways.push(through('category', this.byCategory, category));
    if (ways.length === 0)
      return { shelvedBy: null, stretches: [stretchOf(this.whole, filter, now)] };
    return ways.reduce((best, way) => (lengthOf(way) < lengthOf(best) ? way : best));
  }
}
