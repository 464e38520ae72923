import { JUNIOR_AGES, MASTERS_AGES } from '../../categories/categories';

export type Gender = 'male' | 'female';
export const BOTH_GENDERS: Gender[] = ['male', 'female'];

export interface PeopleToken {
  type: 'people';
  genders: Gender[];
  junior: boolean;
}

export interface AgesToken {
  type: 'ages';
  ages: number[];
  /** Set by a code such as GU15, which needs no word beside it. */
  genders?: Gender[];
  /** A number alone, which continues the list before it: "BU11/13/15". */
  bare?: boolean;
}

export type CategoryToken = PeopleToken | AgesToken | { type: 'coach' };

export const UNDER_23 = 23;
const AGES: number[] = [...JUNIOR_AGES, UNDER_23, ...MASTERS_AGES];
export const isJuniorAge = (age: number): boolean => age < UNDER_23;

const people = (junior: boolean, genders: Gender[]) => (): PeopleToken => ({
  type: 'people',
  genders,
  junior,
});

const AGE = (name: string): string =>
  `(?:(?<${name}Who>[bgmw])?(?<${name}Side>under|over|above|u|o)?[-. ]{0,3})(?<${name}>\\d{1,2})(?!\\d)(?<${name}Plus> ?(?:\\+|plus\\b))?`;

function readAges(groups: Record<string, string | undefined>): AgesToken | undefined {
  const from = Number(groups.from);
  const to = Number(groups.to ?? from);
  const over = Boolean(groups.fromPlus) || /^[oa]/.test(groups.fromSide ?? '');
  const under = groups.fromSide?.startsWith('u');
  const isMasters = from > UNDER_23;
  if (!AGES.includes(from) || !AGES.includes(to) || isMasters !== to > UNDER_23) return undefined;
  if (isMasters ? under : over) return undefined;
  const who = groups.fromWho ?? groups.after;
  return {
    type: 'ages',
    ages: AGES.filter((age) => age >= Math.min(from, to) && age <= Math.max(from, to)),
    genders: who === undefined ? undefined : ['bm'.includes(who) ? 'male' : 'female'],
    bare: !who && !groups.fromSide,
  };
}

type Reader = (groups: Record<string, string | undefined>) => CategoryToken | undefined;

/** A pattern with no reader is passed over: it says nothing about who may enter. */
const VOCABULARY: [RegExp, Reader?][] = (
  [
    ['[-:.()\\[\\] ]+|\\d+ (?:categories|events|draws)\\b'],
    ['all juniors?\\b', () => ({ type: 'ages', ages: [...JUNIOR_AGES] })],
    ['all (?:masters|veterans)\\b', () => ({ type: 'ages', ages: [...MASTERS_AGES] })],
    [`${AGE('from')}(?: ?(?:-|to) ?${AGE('to')})?(?:(?<after>[bg])\\b|s\\b)?`, readAges],
    ['boysgirls\\b', people(true, BOTH_GENDERS)],
    ['menwomen\\b', people(false, BOTH_GENDERS)],
    ["(?:boy'?s?'?|b)(?![a-z])", people(true, ['male'])],
    ["(?:girl'?s?'?|g)(?![a-z])", people(true, ['female'])],
    ["(?:men'?s?|gents|male|m)(?![a-z])(?: open\\b)?", people(false, ['male'])],
    ["(?:women'?s?|ladies'?|female|w)(?![a-z])(?: open\\b)?", people(false, ['female'])],
    ['(?:pro(?:fessional)?[- ]?)?coach(?:es)?\\b', () => ({ type: 'coach' })],
    ['(?:open|seniors?)(?= \\(?(?:men|women|ladies))'],
    ['(?:open|seniors?)\\b', people(false, BOTH_GENDERS)],
    [
      '(?:juniors?|masters?|veterans?|singles|professional|individual|teams?|format|only|age|groups?|categor(?:y|ies)|events?|years?|yrs?)\\b',
    ],
  ] satisfies [string, Reader?][]
).map(([pattern, read]) => [new RegExp(pattern, 'y'), read]);

/** The meaning of one phrase, or nothing if any word of it is not understood. */
export function readTokens(phrase: string): CategoryToken[] | undefined {
  const tokens: CategoryToken[] = [];
  for (let at = 0; at < phrase.length;) {
    const entry = VOCABULARY.find(([pattern]) => {
      pattern.lastIndex = at;
      return pattern.test(phrase);
    });
    if (!entry) return undefined;
    const [pattern, read] = entry;
    pattern.lastIndex = at;
    const groups = pattern.exec(phrase)?.groups ?? {};
    at = pattern.lastIndex;
    if (!read) continue;
    const token = read(groups);
    if (!token) return undefined;
    tokens.push(token);
  }
  return tokens;
}
