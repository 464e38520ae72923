import { nameKey } from '@squash/core/imports/cells/text';
import { cityKey } from '@squash/core/places/cityKey';
import type { TournamentFacts } from '@squash/core/tournaments/tournament';
import type { ListedTournament, StatedFacts } from './readCalendar';

export type KnownTournament = TournamentFacts & { id: string; externalId: string | null };

/** What tells one tournament from another, in the form in which it is compared. */
export interface Identity {
  id: string | null;
  name: string;
  city: string;
  start: string;
  end: string;
  details: string;
}

export const identityOf = (facts: StatedFacts, id: string | null): Identity => ({
  id,
  name: nameKey(facts.name) || facts.name,
  city: cityKey(facts.city ?? ''),
  start: facts.startDate,
  end: facts.endDate,
  details: `${facts.categories ?? ''}|${nameKey(facts.venue ?? '')}`,
});

export const occasionKey = ({ name, city, start, end }: Identity): string =>
  `${name}|${city}|${start}|${end}`;

export const wholeKey = (identity: Identity): string =>
  `${occasionKey(identity)}|${identity.details}`;

interface Rule {
  keyOf: (identity: Identity) => string | null;
  /** Such a match says that something moved, so it must be the only one possible. */
  needsCertainty?: true;
}

/** Surest first, each over the whole file, so that a loose match never takes an exact one's place. */
const RULES: Rule[] = [
  { keyOf: ({ id }) => id },
  { keyOf: wholeKey },
  { keyOf: occasionKey },
  {
    keyOf: ({ name, city, start }) => `${name}|${city}|${start.slice(0, 4)}`,
    needsCertainty: true,
  },
  { keyOf: ({ name, start, end }) => `${name}|${start}|${end}`, needsCertainty: true },
];

function groupBy<Item>(items: Map<Item, Identity>, keyOf: Rule['keyOf']): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const [item, identity] of items) {
    const key = keyOf(identity);
    if (key !== null)
      groups
        .set(key, groups.get(key) ?? [])
        .get(key)
        ?.push(item);
  }
  return groups;
}

export interface Matching {
  matches: Map<ListedTournament, KnownTournament>;
  /** The stored tournaments that no row matched. */
  unclaimed: KnownTournament[];
}

export function matchTournaments(
  listed: ListedTournament[],
  stored: KnownTournament[],
  unreadNames: Set<string>,
): Matching {
  const rows = new Map(listed.map((one) => [one, identityOf(one.facts, one.externalId)]));
  const free = new Map(stored.map((one) => [one, identityOf(one, one.externalId)]));
  const matches: Matching['matches'] = new Map();

  for (const { keyOf, needsCertainty } of RULES) {
    if (rows.size === 0 || free.size === 0) break;
    const storedByKey = groupBy(free, keyOf);
    for (const [key, sameRows] of groupBy(rows, keyOf)) {
      const candidates = storedByKey.get(key) ?? [];
      if (needsCertainty && (sameRows.length > 1 || candidates.length > 1)) continue;
      sameRows.forEach((row, index) => {
        const match = candidates[index];
        if (!match) return;
        const idsDiffer = row.externalId && match.externalId && row.externalId !== match.externalId;
        // The stored one may belong to a row of that name which could not be read.
        if (idsDiffer || (needsCertainty && unreadNames.has(nameKey(match.name)))) return;
        matches.set(row, match);
        rows.delete(row);
        free.delete(match);
      });
    }
  }
  return { matches, unclaimed: [...free.keys()] };
}

const NEARBY_MONTHS = [0, -1, 1, -2, 2, -3, 3];

/** The name without its edition: "19th Deccan Squash Open 2027" is "Deccan Open". */
const seriesOf = (name: string): string =>
  nameKey(name.replace(/\b(?:20\d\d(?:-\d\d)?|\d+(?:st|nd|rd|th)|squash|the)\b/gi, ''));

const COMMON_WORD =
  /^(?:.{0,2}|\d+(?:st|nd|rd|th)?|the|and|squash|open|juniors?|masters|cup|trophy|championships?|tournament)$/;

/** The words that a name keeps when it gains a sponsor or loses a typing slip. */
const ownWordsOf = (name: string): string[] =>
  name
    .split(' ')
    .map(nameKey)
    .filter((word) => !COMMON_WORD.test(word));

function lookAlikeKeys(facts: StatedFacts, monthShifts: number[]): string[] {
  const series = seriesOf(facts.name);
  const occasion = `${cityKey(facts.city ?? '')}|${facts.startDate}|${facts.endDate}`;
  const [year = 0, month = 0] = facts.startDate.split('-').map(Number);
  return [
    ...monthShifts.map((shift) => `${series}|month ${year * 12 + month + shift}`),
    `${series}|year ${year}`,
    ...ownWordsOf(facts.name).map((word) => `${word}|${occasion}`),
  ];
}

/** Finds a stored tournament with a new row's name that season, or part of it on the same days. */
export function lookAlikeFinder(
  unclaimed: KnownTournament[],
): (facts: StatedFacts) => KnownTournament | undefined {
  const byKey = new Map(
    unclaimed.flatMap((one) => lookAlikeKeys(one, [0]).map((key) => [key, one] as const)),
  );
  return (facts) =>
    byKey.size === 0
      ? undefined
      : lookAlikeKeys(facts, NEARBY_MONTHS)
          .map((key) => byKey.get(key))
          .find(Boolean);
}
