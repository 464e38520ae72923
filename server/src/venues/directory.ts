import type { Page, PageQuery } from '@squash/core/api/paging';
import { cityKey, citySearch, foldText, otherCityNames } from '@squash/core/places/cityKey';
import { countryName } from '@squash/core/places/countries';
import type { VenueCity, VenueCountry, VenueFilter } from '@squash/core/venues/api';
import type { Club } from '@squash/core/venues/venue';
import { Refusal } from '../platform/refusal';

/** Words are indexed by their first letters, up to this many. */
const INDEXED_LETTERS = 4;

interface Entry {
  venue: Club;
  cityKey: string | null;
  /** The searchable words, each after a space. */
  words: string;
  /** The shelves that it stands on. */
  labels: string[];
}

type CountedCity = VenueCity & { key: string };

const alphabetically = new Intl.Collator('en', { numeric: true }).compare;
const wordsIn = (text: string): string[] => foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Working out an entry is most of a directory's cost, so the next directory reuses it. */
const knownEntries = new WeakMap<Club, Entry>();

function entryOf(venue: Club): Entry {
  const known = knownEntries.get(venue);
  if (known) return known;
  const { name, city, address, type, countryCode } = venue;
  const key = city && cityKey(city);
  const words = wordsIn([name, city, ...otherCityNames(city ?? ''), address].join(' '));
  const labels = new Set([`city ${key ?? ''}`, `type ${type}`, `in ${countryCode}`]);
  for (const word of words) {
    for (let size = 1; size <= INDEXED_LETTERS; size++) labels.add(`word ${word.slice(0, size)}`);
  }
  const entry = { venue, cityKey: key, words: ` ${words.join(' ')}`, labels: [...labels] };
  knownEntries.set(venue, entry);
  return entry;
}

function pageAfter<Item>(
  items: readonly Item[],
  { cursor, limit }: PageQuery,
  cursorOf: (item: Item) => string,
): Page<Item> {
  const start = cursor ? items.findIndex((item) => cursorOf(item) === cursor) + 1 : 0;
  if (cursor && start === 0) throw new Refusal(400, 'That cursor is not one from this list');
  const last = items.length > start + limit ? items[start + limit - 1] : undefined;
  return { items: items.slice(start, start + limit), nextCursor: last ? cursorOf(last) : null };
}

/** Every venue in name order, indexed so that a search reads little more than what it finds. */
export class VenueDirectory {
  readonly countries: VenueCountry[];
  private readonly cities: CountedCity[];
  private readonly entries: Entry[] = [];
  private readonly shelves = new Map<string, Entry[]>();

  constructor(venues: readonly Club[]) {
    const inOrder = venues.toSorted(
      (a, b) => alphabetically(a.name, b.name) || alphabetically(a.id, b.id),
    );
    for (const venue of inOrder) this.shelve(entryOf(venue));

    const countries = new Map<string, number>();
    const cities = new Map<string, CountedCity>();
    for (const { venue, cityKey: key } of this.entries) {
      const { city, countryCode } = venue;
      countries.set(countryCode, (countries.get(countryCode) ?? 0) + 1);
      if (!city || !key) continue;
      const counted = cities.get(countryCode + key) ?? { city, countryCode, key, venues: 0 };
      cities.set(countryCode + key, { ...counted, venues: counted.venues + 1 });
    }
    this.cities = [...cities.values()].sort(
      (a, b) => b.venues - a.venues || alphabetically(a.city, b.city),
    );
    this.countries = [...countries]
      .map(([countryCode, count]) => ({ countryCode, venues: count }))
      .sort(
        (a, b) =>
          b.venues - a.venues ||
          alphabetically(countryName(a.countryCode), countryName(b.countryCode)),
      );
  }

  /** A directory in which this venue is added or replaced. */
  with(venue: Club): VenueDirectory {
    return new VenueDirectory([...this.find({}).filter(({ id }) => id !== venue.id), venue]);
  }

  find(filter: VenueFilter): Club[] {
    return this.entriesFor(filter).map(({ venue }) => venue);
  }

  search(query: VenueFilter & PageQuery): Page<Club> & { total: number } {
    const found = this.entriesFor(query);
    const { items, nextCursor } = pageAfter(found, query, ({ venue }) => venue.id);
    return { items: items.map(({ venue }) => venue), nextCursor, total: found.length };
  }

  topCities({ country, q = '', ...paging }: VenueFilter & PageQuery): Page<VenueCity> {
    const fits = citySearch(q);
    const found = this.cities.filter(
      ({ countryCode, key }) => (!country || countryCode === country) && fits(key),
    );
    return pageAfter(found, paging, ({ countryCode, key }) => countryCode + key);
  }

  private shelve(entry: Entry): void {
    this.entries.push(entry);
    for (const label of entry.labels) {
      const shelf = this.shelves.get(label);
      if (shelf) shelf.push(entry);
      else this.shelves.set(label, [entry]);
    }
  }

  private entriesFor({ city, type, country, q = '' }: VenueFilter): Entry[] {
    const key = city && cityKey(city);
    const words = wordsIn(q);
    const labels = [
      ...(key ? [`city ${key}`] : []),
      ...(type ? [`type ${type}`] : []),
      ...(country ? [`in ${country}`] : []),
      ...words.map((word) => `word ${word.slice(0, INDEXED_LETTERS)}`),
    ];
    const shortest = labels
      .map((label) => this.shelves.get(label) ?? [])
      .reduce((best, shelf) => (shelf.length < best.length ? shelf : best), this.entries);
    if (labels.length <= 1 && words.every(({ length }) => length <= INDEXED_LETTERS)) {
      return shortest;
    }
    const starts = words.map((word) => ` ${word}`);
    return shortest.filter(
      (entry) =>
        (!key || entry.cityKey === key) &&
        (!type || entry.venue.type === type) &&
        (!country || entry.venue.countryCode === country) &&
        starts.every((start) => entry.words.includes(start)),
    );
  }
}
