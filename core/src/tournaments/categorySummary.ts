import { type Category, categoryLabel, sortCategories } from '../categories/categories';

const AGE_GROUPS = [
  { male: 'BU', female: 'GU', both: 'Boys and girls', ages: (age: string) => `U${age}` },
  { male: 'MU', female: 'WU', both: 'Men and women', ages: (age: string) => `U${age}` },
  { male: 'MO', female: 'WO', both: 'Men and women', ages: (age: string) => `${age}+` },
];

const peopleOf = (code: Category): string => `${categoryLabel(code).split(' ')[0]}`;

/** Every category in few words: "Boys and girls U11, U13 · Girls U15 · Men". */
export function summariseCategories(codes: readonly Category[]): string {
  const held = new Set<string>(codes);
  const lines = new Map<string, { people: string; ages: Set<string> }>();
  for (const code of sortCategories(codes)) {
    const age = code.replace(/\D/g, '');
    const group = AGE_GROUPS.find(({ male, female }) => [male + age, female + age].includes(code));
    const shared = group && held.has(group.male + age) && held.has(group.female + age);
    const people = shared ? group.both : peopleOf(code);
    const key = `${people}:${group?.male}`;
    const line = lines.get(key) ?? { people, ages: new Set<string>() };
    if (group) line.ages.add(group.ages(age));
    lines.set(key, line);
  }
  return [...lines.values()]
    .map(({ people, ages }) => `${people} ${[...ages].join(', ')}`.trim())
    .join(' · ');
}

/** For a card: one category, by preference one that the reader cares about, and how many more. */
export function leadCategory(
  codes: readonly Category[],
  preferred: readonly Category[],
): { label: string; others: number } | null {
  const lead = codes.find((code) => preferred.includes(code)) ?? codes[0];
  return lead ? { label: categoryLabel(lead), others: codes.length - 1 } : null;
}
