import type { Disruption } from '../../tournaments/tournament';
import { plainText } from './text';

const CANCELLED = 'cancell?ed|called off';
const POSTPONED = 'postponed|deferred|on hold';
const PROVISIONAL =
  'est|estimated|tentative(?:ly)?|provisional|unconfirmed|proposed|(?:dates? )?tbc|to be confirmed';

const PLAIN_STATEMENT = new RegExp(
  `^(?:(?:this |the )?(?:event|tournament) )?(?:is |has been |stands )?(?:(?<cancelled>${CANCELLED})|${POSTPONED})(?:$| (?:due|owing|because|till|until|to|indefinitely|by|on)\\b)`,
);
const MENTION = new RegExp(`(?<!\\bnot )\\b(?:${CANCELLED}|${POSTPONED})\\b(?! from\\b)`);
const MARK = `${CANCELLED}|${POSTPONED}|${PROVISIONAL}`;
const ATTACHED_MARK = new RegExp(
  `[([] ?(?:${MARK})\\.? ?[)\\]]|[-–—:,*] ?(?:${MARK})[.*]*$|^(?:${MARK}) ?[-–—:]| (?:${CANCELLED}|postponed|tentative|tbc)$`,
  'gi',
);
const SAYS_PROVISIONAL = new RegExp(`^\\W*(?:dates? )?(?:${PROVISIONAL}|not confirmed)\\W*$`);

/**
 * What a remark says of the whole tournament. "U11 cancelled" and "2025 edition was postponed"
 * are `unclear`, so that a person decides.
 */
export function readDisruption(remark: string): Disruption | 'unclear' | undefined {
  const text = plainText(remark);
  if (!MENTION.test(text)) return undefined;
  const statements = text
    .split(/[.;|,()[\]/!-]|(?<=status):/)
    .map((clause) =>
      PLAIN_STATEMENT.exec(clause.replace(/^[^\p{L}\d]+|(?<![\s*])[\s*]+$|:.*/gu, '')),
    )
    .filter((statement) => statement !== null);
  if (statements.length === 0) return 'unclear';
  return statements.some((statement) => statement.groups?.cancelled) ? 'cancelled' : 'postponed';
}

export const isProvisional = (remark: string): boolean => SAYS_PROVISIONAL.test(plainText(remark));

/** Separates a name or a date from marks such as "(est.)" and "- CANCELLED". */
export function splitMarks(cell: string): { text: string; marks: string[] } {
  const marks = [...(cell.match(ATTACHED_MARK) ?? [])];
  return { text: cell.replace(ATTACHED_MARK, '').replace(/ +/g, ' ').trim(), marks };
}
