import { categoryLabel } from '../categories/categories';
import { countryName } from '../places/countries';
import { ANY_TIME, type Choices, plainChoices, sameChoices } from './choices';

/** A looser filter to offer in place of an empty list. */
export interface WayOut {
  choices: Choices;
  /** "None in Pune; 3 elsewhere in India" */
  describe: (count: number) => string;
}

const either = (names: string[]): string =>
  names.length > 2 ? `${names[0]} or ${names.length - 1} others` : names.join(' or ');

/** Nearest first: one filter let go, then all of them. Offer the first that gives anything. */
export function waysOut(choices: Choices): WayOut[] {
  const { city, category, country, q, view, when } = choices;
  const inCountry = country ? ` in ${countryName(country)}` : '';
  const way = (change: Partial<Choices>, none: string, others: string): WayOut => ({
    choices: { ...choices, ...change },
    describe: (count) => `None ${none}; ${count} ${others}`,
  });
  const [notInView, outOfView] =
    view === 'watching'
      ? ['that you watch', 'that you could']
      : ['with entries open', 'with entries not open'];

  return [
    way({ city: [] }, `in ${either(city)}`, `elsewhere${inCountry}`),
    way(ANY_TIME, when === 'past' ? 'in the past' : 'on these dates', 'still to come'),
    way({ view: 'all' }, notInView, outOfView),
    way({ category: [] }, `for ${either(category.map(categoryLabel))}`, 'in other categories'),
    way({ city: [], ...ANY_TIME }, 'here on these dates', `elsewhere${inCountry} on other dates`),
    way({ city: [], country: undefined }, inCountry.trim(), 'in other countries'),
    way({ ...ANY_TIME, when: 'past' }, 'to come', 'in the past'),
    way({ q: '' }, `found for “${q.trim()}”`, 'without that search'),
    way(plainChoices(country), 'with these filters', `to come${inCountry}`),
    way(plainChoices(undefined), 'with these filters', 'to come in other countries'),
  ].filter((candidate, place, all) => {
    const earlier = [choices, ...all.slice(0, place).map((other) => other.choices)];
    return !earlier.some((seen) => sameChoices(seen, candidate.choices));
  });
}
