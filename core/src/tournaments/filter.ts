import { CATEGORIES, type Category } from '../categories/categories';
import { cityKey, foldText } from '../places/cityKey';
import type { CalendarFilter } from './api';
import { statusOn, type Timeline, timelineOf } from './status';
import type { StoredTournament } from './tournament';

/** A tournament with everything that filtering and sorting compare worked out beforehand. */
export interface Listing extends Timeline {
  tournament: StoredTournament;
  firstDay: number;
  lastDay: number;
  nameKey: string;
  cityKey: string | null;
  /** The name, venue and city, as a search compares them. */
  words: string;
  /** One bit per category, over two words because there are more than 32. */
  lowCategories: number;
  highCategories: number;
}

export interface Viewpoint {
  /** Milliseconds since 1970. */
  now: number;
  watched: ReadonlySet<string>;
}

export const NO_FILTER: CalendarFilter = {
  city: [],
  category: [],
  entriesOpen: false,
  watching: false,
  past: false,
};

const BITS_PER_WORD = 24;
const categoryPlaces = new Map(CATEGORIES.map((code, place) => [code, place]));

function categoryBits(codes: readonly Category[]): [low: number, high: number] {
  const words: [number, number] = [0, 0];
  for (const code of codes) {
    const place = categoryPlaces.get(code) ?? 0;
    words[place < BITS_PER_WORD ? 0 : 1] |= 1 << (place % BITS_PER_WORD);
  }
  return words;
}

/** 2027-01-09 as 20270109. */
export const dayKey = (day: string): number => Number(day.replaceAll('-', ''));

export function toListing(tournament: StoredTournament): Listing {
  const { disruption, drawOut, entriesOpen, entriesClose, starts, ends } = timelineOf(tournament);
  const [lowCategories, highCategories] = categoryBits(tournament.categories);
  const nameKey = foldText(tournament.name);
  const city = tournament.city === null ? null : cityKey(tournament.city);
  // Spelled out, not spread, so that every listing has one shape and a scan stays fast.
  return {
    tournament,
    disruption,
    drawOut,
    entriesOpen,
    entriesClose,
    starts,
    ends,
    firstDay: dayKey(tournament.startDate),
    lastDay: dayKey(tournament.endDate),
    nameKey,
    cityKey: city,
    words: `${nameKey} ${foldText(tournament.venue ?? '')} ${city ?? ''}`,
    lowCategories,
    highCategories,
  };
}

const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/** Start date, then name. The ID makes the order total, as paging needs. */
export const byCalendarOrder = (a: Listing, b: Listing): number =>
  a.firstDay - b.firstDay ||
  compareText(a.nameKey, b.nameKey) ||
  compareText(a.tournament.id, b.tournament.id);

/** Each word of the search must appear. A city's former name finds the city too. */
function searchTest(search: string): (words: string) => boolean {
  const wanted = foldText(search)
    .split(' ')
    .map((word) => [word, cityKey(word)] as const);
  return (words) =>
    wanted.every(([word, city]) => words.includes(word) || (city !== word && words.includes(city)));
}

/** Dates match by overlap. With no dates, only what has not finished matches. */
export function listingMatcher(
  filter: CalendarFilter,
  { now, watched }: Viewpoint,
): (listing: Listing) => boolean {
  const { country, source, entriesOpen, watching, past } = filter;
  const from = filter.from ? dayKey(filter.from) : 0;
  const to = dayKey(filter.to ?? '9999-12-31');
  const unfinishedOnly = !past && !filter.from && !filter.to;
  const cities = filter.city.length > 0 ? new Set<string | null>(filter.city.map(cityKey)) : null;
  const anyCategory = filter.category.length === 0;
  const [low, high] = categoryBits(filter.category);
  const matchesSearch = filter.q ? searchTest(filter.q) : null;

  return (listing) =>
    listing.lastDay >= from &&
    listing.firstDay <= to &&
    (anyCategory || ((listing.lowCategories & low) | (listing.highCategories & high)) !== 0) &&
    (!unfinishedOnly || listing.ends > now) &&
    (!past || listing.ends <= now) &&
    (!cities || cities.has(listing.cityKey)) &&
    (!country || listing.tournament.countryCode === country) &&
    (!source || listing.tournament.source === source) &&
    (!entriesOpen || statusOn(listing, now) === 'entries_open') &&
    (!watching || watched.has(listing.tournament.id)) &&
    (!matchesSearch || matchesSearch(listing.words));
}

/** `listings` are in calendar order. Past events come back latest first. */
export function filterListings(
  listings: readonly Listing[],
  filter: CalendarFilter,
  viewpoint: Viewpoint,
): Listing[] {
  const found = listings.filter(listingMatcher(filter, viewpoint));
  return filter.past ? found.reverse() : found;
}
