import { plainText, quoted, Unreadable } from '@squash/core/imports/cells/text';
import { CLUB_TYPES, MAX_COURTS, type ClubType } from '@squash/core/venues/venue';

const TYPE_WORDS: Record<ClubType, RegExp> = {
  academy: /\bacadem(?:y|ies)\b/,
  school: /\b(?:schools?|college|university)\b/,
  society: /\b(?:societ(?:y|ies)|residential|apartments?)\b/,
  public: /\b(?:public|municipal|government)\b/,
  club: /\b(?:clubs?|gymkhana)\b/,
};

export function parseType(cell: string): ClubType | Unreadable {
  const named = CLUB_TYPES.filter((type) => TYPE_WORDS[type].test(plainText(cell)));
  if (named[0] && named.length === 1) return named[0];
  return new Unreadable(`The type ${quoted(cell)} is not one of ${CLUB_TYPES.join(', ')}`);
}

export function parseCourts(cell: string): number | Unreadable {
  const count = Number(/^(\d+)(?:[.,]0+)?(?: ?(?:squash )?courts?)?$/.exec(plainText(cell))?.[1]);
  if (count >= 1 && count <= MAX_COURTS) return count;
  return new Unreadable(`${quoted(cell)} is not a number of courts from 1 to ${MAX_COURTS}`);
}

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const DEGREES = new RegExp(
  `^'?([+-]?)(${NUMBER}) ?(?:[°o] ?(?:(${NUMBER}) ?['′] ?(?:(${NUMBER}) ?(?:["”]|['′]{2}))?)?)? ?([nsew]?)$`,
);

/** "18.52", "18,52", "18.52° N" or "18°31′12″N", to seven decimals. */
export function parseDegrees(cell: string, axis: 'latitude' | 'longitude'): number | Unreadable {
  const [, sign, whole, minutes = '0', seconds = '0', side = ''] =
    DEGREES.exec(plainText(cell)) ?? [];
  const [sides, most] = axis === 'latitude' ? ['ns', 90] : ['ew', 180];
  const read = (text = 'NaN'): number => Number(text.replace(',', '.'));
  const size = read(whole) + read(minutes) / 60 + read(seconds) / 3600;
  if (!(size <= most) || !sides.includes(side)) {
    return new Unreadable(
      `${quoted(cell)} is not a ${axis}. Give degrees from -${most} to ${most}`,
    );
  }
  const rounded = Number(size.toFixed(7));
  return rounded > 0 && (sign === '-' || side === 's' || side === 'w') ? -rounded : rounded;
}

/** The two halves of "18.52, 73.85", as maps copy a position. */
export function splitPosition(cell: string): string[] {
  const halves = [/ ?; ?/, /, /, /,/, / /].map((separator) => cell.split(separator));
  return halves.find(({ length }) => length === 2) ?? [cell, cell];
}
