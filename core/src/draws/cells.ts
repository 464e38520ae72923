import type { Category } from '../categories/categories';
import { parseCategories } from '../imports/cells/categories';
import { isUnknown, nameKey, plainText, quoted, Unreadable } from '../imports/cells/text';
import type { GameScore } from '../scoring/game';
import { MAX_DRAW_SIZE, type BestOf, type DrawEnding } from './drawMatch';

const LONGEST_NAME = 80;

export function parseCategory(text: string): Category | Unreadable {
  const { categories, unknown } = parseCategories(text);
  const [first, second] = categories;
  if (first && !second && unknown.length === 0) return first;
  return new Unreadable(
    `${quoted(text)} is not one category. Use a name such as Girls U15 or GU15.`,
  );
}

/** Counted from the first round, or back from the final: both start at 1. */
export type RoundRef = { fromStart: number } | { fromFinal: number };

const LAST_ROUNDS = [
  /^(f|finals?)$/,
  /^(sf|semis?|semifinals?)$/,
  /^(qf|quarters?|quarterfinals?)$/,
  /^pre(qf|quarters?|quarterfinals?)$/,
];
const ORDINALS = ['first', 'second', 'third', 'fourth'];

export function parseRound(text: string): RoundRef | Unreadable {
  const key = nameKey(text);
  const fromFinal = LAST_ROUNDS.findIndex((pattern) => pattern.test(key)) + 1;
  if (fromFinal > 0) return { fromFinal };
  const [, players] =
    /^(?:(?:roundof|last)(?=\d)|(?:r|round)(?=\d\d))(2|4|8|16|32|64|128|256)$/.exec(key) ?? [];
  if (players) return { fromFinal: Math.log2(Number(players)) };
  const [, digit] = /^(?:r|rd|round)?([1-8])(?:(?:st|nd|rd|th)(?:round)?)?$/.exec(key) ?? [];
  const fromStart = Number(digit ?? ORDINALS.indexOf(key.replace(/round$/, '')) + 1);
  if (fromStart > 0) return { fromStart };
  return new Unreadable(
    `${quoted(text)} is not a round of the main draw. Use Round 1, R16, QF, SF or Final.`,
  );
}

/** A whole number. A shared seeding such as "3/4" is its first number. */
export function parsePlace(text: string, what: string): number | Unreadable {
  const place = Number(
    /^[[(#]?(\d{1,3})(?:[.,]0+| ?[/-] ?\d{1,3})?[\]).]?$/.exec(plainText(text))?.[1],
  );
  return place >= 1 && place <= MAX_DRAW_SIZE
    ? place
    : new Unreadable(`${what} ${quoted(text)} is not a whole number from 1 to ${MAX_DRAW_SIZE}`);
}

export function parseBestOf(text: string): BestOf | Unreadable {
  const games = /^(?:best of |bo ?)?([35])(?:[.,]0+)?$/.exec(plainText(text))?.[1];
  if (!games) return new Unreadable(`${quoted(text)}: a match is best of 3 or 5 games`);
  return games === '3' ? 3 : 5;
}

const EARLIEST_HOUR = 6;

/** `HH:mm`, from "14:30", "2.30 pm" or "1430 hrs". */
export function parseTime(text: string): string | Unreadable {
  const [, hours, minutes, half] =
    /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::\d\d)?)? ?(?:([ap])\.?m\.?|hrs?\.?)?$/.exec(plainText(text)) ??
    [];
  const typed = Number(hours);
  if (!(minutes || half) || typed > (half ? 12 : 23)) {
    return new Unreadable(`${quoted(text)} is not a time. Write it as 14:30 or 2:30 pm.`);
  }
  if (!half && typed < EARLIEST_HOUR) return new Unreadable(`${quoted(text)} needs am or pm`);
  const hour = half ? (typed % 12) + (half === 'p' ? 12 : 0) : typed;
  return `${String(hour).padStart(2, '0')}:${minutes ?? '00'}`;
}

export interface PlayerCell {
  name: string;
  seed?: number;
}

const SEED_MARK = /[[(](\d{1,3})(?:[/-]\d{1,3})?[\])]/;
const PLACEHOLDER = /^(winners?( of\b.*| (match|qf|sf|r|m|#)? ?\d+)?|qualifier ?\d*|q\d+)$/;

/** A name, with the seed that draw sheets print beside it. */
export function parsePlayer(text: string): PlayerCell | 'bye' | 'undecided' | Unreadable {
  if (nameKey(text) === 'bye') return 'bye';
  if (isUnknown(text) || PLACEHOLDER.test(plainText(text))) return 'undecided';
  const name = text.replace(SEED_MARK, '').trim();
  if (name.length > LONGEST_NAME)
    return new Unreadable(`A name can have up to ${LONGEST_NAME} characters`);
  if (!/\p{L}/u.test(name)) return new Unreadable(`${quoted(text)} is not a name`);
  return { name, seed: Number(SEED_MARK.exec(text)?.[1]) || undefined };
}

export interface ScoreCell {
  games: GameScore[];
  ending: Exclude<DrawEnding, 'bye'>;
}

const ENDINGS: [ScoreCell['ending'], RegExp][] = [
  ['absent', /\b(both absent|double (walk ?over|w\/?o)|neither played)\b/],
  ['walkover', /\b(walk[ -]?over|w[/.]?o)\b/],
  ['retired', /(?<![a-z])(retired|retd|rtd|ret)\b/],
  ['conduct', /\bconduct( match)?\b/],
];
const GAME = /(?<!\d)(\d{1,2}) ?[-/:] ?(\d{1,2})(?!\d)/g;
/** "3-1" in front of the games in brackets, and "(42m)" after them. */
const EXTRAS = /^[0-3] ?[-/] ?[0-3] ?(?=[(:] ?\d+ ?[-/])|\(\d+ ?m(ins?)?\)/g;

/** "11-7, 9-11, 5-3 ret", "w/o" or "both absent". */
export function parseScore(text: string): ScoreCell | Unreadable {
  const plain = plainText(text).replace(EXTRAS, '');
  const [ending, words] = ENDINGS.find(([, pattern]) => pattern.test(plain)) ?? ['played', ''];
  const games = [...plain.matchAll(GAME)].map(([, a, b]) => ({ a: Number(a), b: Number(b) }));
  const rest = plain.replace(words, '').replace(GAME, '');
  const gamesWonAlone = ending === 'played' && games.every(({ a, b }) => Math.max(a, b) <= 3);
  if (/[^\s,;.:()|]/.test(rest) || gamesWonAlone) {
    return new Unreadable(
      `${quoted(text)} is not a score. Give each game, as in 11-7, 9-11, 11-5, 11-8, with “ret” for a retirement, or write “w/o” or “both absent”.`,
    );
  }
  return { games, ending };
}
