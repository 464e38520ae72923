/** A cell that cannot be read. The message names the cause, for the person who typed it. */
export class Unreadable {
  constructor(readonly message: string) {}
}

/** A cell on one line, without the invisible characters that copying and exporting leave. */
export const tidyCell = (text: string): string =>
  text &&
  text
    .replace(/[\u200b\ufeff\u00ad\u200e\u200f]/g, '')
    // A lone space does not match, so most cells are not copied.
    .replace(/(?! [^\s\p{Cc}])[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');

/** For reading keywords: lower case, with one kind of dash and of apostrophe. */
export const plainText = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[‘’`]/g, "'");

/** For comparing names: case, accents, spaces and punctuation do not count. */
export const nameKey = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');

const NOT_KNOWN =
  /^(?:[-?.\s]*|(?:(?:venue|city|dates?) )?(?:t\.?b\.?[acd]|to be (?:announced|confirmed|decided))\.?|n\.?\/?a\.?|#n\/a|nil|none|null|unknown|awaited|not (?:yet )?(?:known|announced|decided))$/;

/** Blank, or a way of saying so: "TBA", "n/a", a dash. */
export const isUnknown = (text: string): boolean => NOT_KNOWN.test(plainText(text));

const QUOTED_LENGTH = 60;

export const quoted = (text: string): string =>
  `“${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”`;
