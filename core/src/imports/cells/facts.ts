import { webLink } from '../../api/fields';
import { Unreadable, plainText, quoted } from './text';

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven'];
const STAR_COUNT = new RegExp(
  `^(?:[a-z]+ )??(\\d+|${NUMBER_WORDS.join('|')})[- ]*(?:stars?|[*★⭐]\ufe0f?)(?: (?:event|tournament))?$`,
);

/** The count in "2 star", "4-Star", "Four Star", "3*" or "★★★". */
export function readStars(cell: string): number | undefined {
  const text = plainText(cell);
  if (/^(?:[*★⭐]\ufe0f? ?)+$/.test(text)) return text.match(/[*★⭐]/g)?.length;
  const count = STAR_COUNT.exec(text)?.[1];
  if (count === undefined) return undefined;
  return /\d/.test(count) ? Number(count) : NUMBER_WORDS.indexOf(count) + 1;
}

/** "1" to "7" for stars, or the word as typed. */
export function parseLevel(cell: string): string | Unreadable {
  const stars = /^\d+(?:\.0+)?$/.test(cell) ? Number(cell) : readStars(cell);
  if (stars !== undefined) {
    return stars >= 1 && stars <= NUMBER_WORDS.length
      ? String(stars)
      : new Unreadable(`${quoted(cell)} is not 1 to 7 stars`);
  }
  const isMetal = /^(?:diamond|platinum|gold|silver|bronze|copper)$/i.test(cell);
  return isMetal ? cell.charAt(0).toUpperCase() + cell.slice(1).toLowerCase() : cell;
}

const ONE_AMOUNT =
  /^(?<before>(?:₹|rs\.?|inr) ?)?(?<amount>\d+|\d{1,3}(?:(?:,\d\d)*|(?:,\d{3})*),\d{3})(?:\.0{1,2})?(?<after> ?(?:\/-|rs\.?|inr|rupees))?$/;
const rupees = new Intl.NumberFormat('en-IN');

/** One amount in rupees is written one way. Anything else stays as typed. */
export function parseFee(cell: string, countryCode: string | null | undefined): string {
  const text = plainText(cell);
  if (/^(?:free|no fee|0+(?:\.0+)?)$/.test(text)) return 'Free';
  const { before, amount, after } = ONE_AMOUNT.exec(text)?.groups ?? {};
  const inRupees = countryCode === 'IN' || `${before}${after}`.match(/₹|inr/);
  return amount && inRupees ? `₹${rupees.format(Number(amount.replaceAll(',', '')))}` : cell;
}

export function parseLink(cell: string): string | Unreadable {
  const isBareAddress = /^(?:[a-z\d-]+\.)+(?!pdf|docx?|xlsx?)[a-z]{2,}(?:[/?#]\S*)?$/i.test(cell);
  const link = isBareAddress ? `https://${cell}` : cell;
  return /^https?:\/\/\S+$/i.test(link) && webLink.safeParse(link).success
    ? link
    : new Unreadable(`${quoted(cell)} is not a web address that starts with http:// or https://`);
}

export function parseYesNo(cell: string): boolean | Unreadable {
  const text = plainText(cell).replace(/\.$/, '');
  if (/^(?:y|yes|true|1|✓|✔)$/.test(text)) return true;
  if (/^(?:n|no|false|0)$/.test(text)) return false;
  return new Unreadable(`${quoted(cell)} is neither yes nor no`);
}
