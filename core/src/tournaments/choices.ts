import { z } from 'zod';
import { type Category, categoryLabel, sortCategories } from '../categories/categories';
import { currentCityName } from '../places/cityKey';
import { countryName } from '../places/countries';
import { type CalendarFilter, calendarFilter, MAX_SEARCH_LENGTH } from './api';
import { DATE_PRESETS, PRESET_LABELS, presetRange } from './datePresets';
import { daySpan, fullDay } from './days';

const when = z.enum(['any', ...DATE_PRESETS, 'past', 'range']);
const view = z.enum(['all', 'entriesOpen', 'watching']);
export type When = z.output<typeof when>;
export type CalendarView = z.output<typeof view>;

/** The filters as a person sets them. "This weekend" stays this weekend as the days go by. */
export interface Choices {
  country?: string;
  city: string[];
  category: Category[];
  when: When;
  /** Only with `when: 'range'`. */
  from?: string;
  to?: string;
  q: string;
  view: CalendarView;
}

export const ANY_TIME = { when: 'any', from: undefined, to: undefined } as const;

/** What Reset gives: everything to come in one country. */
export const plainChoices = (country: string | undefined): Choices => ({
  country,
  city: [],
  category: [],
  ...ANY_TIME,
  q: '',
  view: 'all',
});

export function filterFor(choices: Choices, today: string): CalendarFilter {
  const { country, city, category, when, from, to, q, view } = choices;
  const preset = DATE_PRESETS.find((name) => name === when);
  return {
    country,
    city,
    category,
    ...(preset ? presetRange(preset, today) : { from, to }),
    q: q.trim() || undefined,
    past: when === 'past',
    entriesOpen: view === 'entriesOpen',
    watching: view === 'watching',
  };
}

/** A feed outlives "this weekend" and has no session, so it keeps neither. */
export function feedQuery(choices: Choices): z.input<typeof calendarFilter> {
  const { country, city, category, from, to, q, when, view } = choices;
  const past = when === 'past' || undefined;
  const entriesOpen = view === 'entriesOpen' || undefined;
  return { country, city, category, from, to, q: q.trim(), past, entriesOpen };
}

export const ADDRESS_KEYS = [
  'country',
  'city',
  'category',
  'when',
  'from',
  'to',
  'q',
  'view',
] as const;

/** The choices as the query of a link. This is also the form in which a phone remembers them. */
export type Address = Partial<Record<(typeof ADDRESS_KEYS)[number], string>>;

const EVERY_COUNTRY = 'all';
// A city as staff typed it may hold a comma.
const CITY_SEPARATOR = '~';

export const toAddress = (choices: Choices): Address => ({
  country: choices.country ?? EVERY_COUNTRY,
  city: choices.city.join(CITY_SEPARATOR) || undefined,
  category: choices.category.join(',') || undefined,
  when: choices.when === 'any' || choices.when === 'range' ? undefined : choices.when,
  from: choices.from,
  to: choices.to,
  q: choices.q || undefined,
  view: choices.view === 'all' ? undefined : choices.view,
});

const partsOf = (value: unknown, separator: string): string[] =>
  [value ?? []].flat().flatMap((part) => String(part).split(separator));

/** People edit links, so a part that makes no sense is dropped and the rest still holds. */
export function fromAddress(address: Partial<Record<keyof Address, unknown>>): Choices {
  const read = (query: object): CalendarFilter | undefined => calendarFilter.safeParse(query).data;
  const { from, to } = read({ from: address.from, to: address.to }) ?? {};
  const codes = partsOf(address.category, ',').flatMap(
    (code) => read({ category: code })?.category ?? [],
  );
  return {
    country: read({ country: address.country })?.country,
    city: read({ city: partsOf(address.city, CITY_SEPARATOR) })?.city.map(currentCityName) ?? [],
    category: sortCategories(codes),
    when: from || to ? 'range' : when.exclude(['range']).catch('any').parse(address.when),
    from,
    to,
    // Not trimmed: the search box shows this while someone types.
    q: z.string().max(MAX_SEARCH_LENGTH).catch('').parse(address.q),
    view: view.catch('all').parse(address.view),
  };
}

export const sameChoices = (a: Choices, b: Choices): boolean =>
  JSON.stringify(toAddress(a)) === JSON.stringify(toAddress(b));

const firstAndRest = ([first, ...rest]: string[]): string | undefined =>
  rest.length > 0 ? `${first} +${rest.length}` : first;

export const placeLabel = ({ city, country }: Choices): string =>
  firstAndRest(city) ?? (country ? `All ${countryName(country)}` : 'Anywhere');

export const categoriesLabel = ({ category }: Choices): string =>
  firstAndRest(category.map(categoryLabel)) ?? 'All ages';

export function datesLabel({ when, from, to }: Choices): string {
  if (from && to) return daySpan(from, to);
  if (from) return `From ${fullDay(from)}`;
  if (to) return `Until ${fullDay(to)}`;
  if (when === 'past') return 'Past events';
  return when === 'any' || when === 'range' ? 'Any date' : PRESET_LABELS[when];
}
