import { sortCategories, type Category } from '../../categories/categories';
import {
  BOTH_GENDERS,
  UNDER_23,
  isJuniorAge,
  readTokens,
  type AgesToken,
  type CategoryToken,
  type Gender,
  type PeopleToken,
} from './categoryTokens';
import { plainText } from './text';

export interface CategoriesRead {
  categories: Category[];
  /** The parts of the cell that were not understood. */
  unknown: string[];
}

const MAX_LENGTH = 1000;
const BOYS_AND_GIRLS =
  /\b(?:boy'?s?|girl'?s?|b|g)'? ?(?:&|and|\/|\+) ?(?:boy'?s?|girl'?s?|b|g)\b'?/g;
const MEN_AND_WOMEN =
  /\b(?:men'?s?|women'?s?|m|w) ?(?:&|and|\/|\+) ?(?:women'?s?|men'?s?|ladies|m|w|f)\b/g;
const SEPARATOR = /( ?(?:[,;/|&•·]|\band\b|(?<!\d ?)\+) ?)/;

function codeOf(gender: Gender, age: number): Category {
  const letters = isJuniorAge(age) ? ['BU', 'GU'] : age === UNDER_23 ? ['MU', 'WU'] : ['MO', 'WO'];
  return `${letters[BOTH_GENDERS.indexOf(gender)]}${age}` as Category;
}

const suits = ({ junior }: PeopleToken, { ages, genders }: AgesToken): boolean =>
  !genders && ages.every((age) => age === UNDER_23 || isJuniorAge(age) === junior);

/** Pairs ages with the people named before them ("Boys U13, U15") or after ("U13, U15 (Boys)"). */
class CategoryList {
  private readonly named: Category[] = [];
  private readonly groups: AgesToken[] = [];
  private withoutGender: AgesToken[] = [];
  private leading: PeopleToken | undefined;

  endList(): void {
    this.withoutGender = [];
    this.leading = undefined;
  }

  /** False if the phrase names boys or girls with no age. */
  addPhrase(tokens: CategoryToken[]): boolean {
    const agesComeFirst = tokens[0]?.type === 'ages' && tokens.at(-1)?.type === 'people';
    let understood = true;
    tokens.forEach((token, index) => {
      if (token.type === 'coach') this.named.push('COACH');
      else if (token.type === 'ages') this.addAges(token);
      else if (!this.addPeople(token, tokens[index - 1], tokens[index + 1], agesComeFirst)) {
        understood = false;
      }
    });
    return understood;
  }

  categories(): Category[] {
    const aged = this.groups.flatMap(({ ages, genders = BOTH_GENDERS }) =>
      ages.flatMap((age) => genders.map((gender) => codeOf(gender, age))),
    );
    return sortCategories([...this.named, ...aged]);
  }

  private addAges(token: AgesToken): void {
    const group = { ...token };
    if (token.genders) {
      this.endList();
    } else if (this.leading && suits(this.leading, token)) {
      group.genders = this.leading.genders;
    } else {
      if (token.bare) group.genders = this.groups.at(-1)?.genders;
      if (!group.genders) this.withoutGender.push(group);
    }
    this.groups.push(group);
  }

  private addPeople(
    token: PeopleToken,
    before: CategoryToken | undefined,
    after: CategoryToken | undefined,
    agesComeFirst: boolean,
  ): boolean {
    const leads = after?.type === 'ages' && suits(token, after);
    const follows = before?.type === 'ages' && suits(token, before) && (agesComeFirst || !leads);
    if (follows) {
      const waiting = this.withoutGender.filter((group) => suits(token, group));
      for (const group of [...waiting, ...this.groups.slice(-1)]) group.genders = token.genders;
    }
    this.endList();
    if (follows) return true;
    if (leads) this.leading = token;
    else if (token.junior) return false;
    else this.named.push(...token.genders.map((gender) => (gender === 'male' ? 'MEN' : 'WOMEN')));
    return true;
  }
}

/** "Women's U19" is the girls' event, whereas "Women, U19" is two events. */
function asJuniors(tokens: CategoryToken[]): CategoryToken[] {
  const isJunior = tokens.some(
    (token) => token.type === 'ages' && !token.genders && token.ages.every(isJuniorAge),
  );
  if (tokens.length !== 2 || !isJunior) return tokens;
  return tokens.map((token) => (token.type === 'people' ? { ...token, junior: true } : token));
}

export function parseCategories(cell: string): CategoriesRead {
  if (cell.length > MAX_LENGTH) return { categories: [], unknown: [cell] };
  const pieces = plainText(cell)
    .replace(/ ?(?:and|&) (?:above|over)\b(?![- ]*\d)/g, '+')
    .replace(/\b(\d\d?) ?(?:and|&) under\b(?![- ]*\d)/g, 'u$1')
    .replace(/\bu\/(?=\d)/g, 'u')
    .replace(BOYS_AND_GIRLS, 'boysgirls')
    .replace(MEN_AND_WOMEN, 'menwomen')
    .split(SEPARATOR);
  const list = new CategoryList();
  const unknown: string[] = [];
  let lastWasUnknown = false;

  for (let index = 0; index < pieces.length; index += 2) {
    const phrase = pieces[index] ?? '';
    const separator = pieces[index - 1] ?? '';
    if (/[;|•·]/.test(separator)) list.endList();
    if (!/[\p{L}\d]/u.test(phrase)) continue;
    const tokens = readTokens(phrase);
    const understood = !!tokens?.length && list.addPhrase(asJuniors(tokens));
    if (!understood) {
      const start = lastWasUnknown && !separator.includes(',') ? unknown.pop() + separator : '';
      unknown.push(start + phrase);
    }
    lastWasUnknown = !understood;
  }

  return { categories: list.categories(), unknown: unknown.map((part) => asTyped(part, cell)) };
}

function asTyped(part: string, cell: string): string {
  const at = cell.toLowerCase().indexOf(part);
  return at >= 0
    ? cell.slice(at, at + part.length)
    : part.replace('boysgirls', 'boys & girls').replace('menwomen', 'men & women');
}
