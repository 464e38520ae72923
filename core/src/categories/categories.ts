import { z } from 'zod';

export const JUNIOR_AGES = [9, 11, 13, 15, 17, 19] as const;
export const MASTERS_AGES = [35, 40, 45, 50, 55, 60, 65, 70, 75, 80] as const;

export type Category =
  | `${'BU' | 'GU'}${(typeof JUNIOR_AGES)[number]}`
  | `${'MO' | 'WO'}${(typeof MASTERS_AGES)[number]}`
  | 'MU23'
  | 'WU23'
  | 'MEN'
  | 'WOMEN'
  | 'COACH';

export const CATEGORY_GROUPS: { title: string; categories: Category[] }[] = [
  {
    title: 'Juniors',
    categories: JUNIOR_AGES.flatMap((age) => [`BU${age}`, `GU${age}`] as const),
  },
  { title: 'Open', categories: ['MEN', 'WOMEN', 'MU23', 'WU23', 'COACH'] },
  {
    title: 'Masters',
    categories: MASTERS_AGES.flatMap((age) => [`MO${age}`, `WO${age}`] as const),
  },
];

/** Every category, in the order that people see them. */
export const CATEGORIES: Category[] = CATEGORY_GROUPS.flatMap((group) => group.categories);

export const category = z.enum(CATEGORIES, 'Use a category code such as GU15, MEN or MO45');

const PEOPLE: Record<string, string> = { B: 'Boys', G: 'Girls', M: 'Men', W: 'Women' };

/** "Girls U15", "Men 45+", "Women". */
export function categoryLabel(code: Category): string {
  if (code === 'COACH') return 'Coaches';
  const people = `${PEOPLE[code.charAt(0)]}`;
  if (code === 'MEN' || code === 'WOMEN') return people;
  return code.charAt(1) === 'U' ? `${people} ${code.slice(1)}` : `${people} ${code.slice(2)}+`;
}

export const sortCategories = (codes: readonly Category[]): Category[] =>
  CATEGORIES.filter((code) => codes.includes(code));
