import { readDateCell } from './dateParts';
import { parseDay, type DateOrder } from './dates';
import type { Unreadable } from './text';

const STATED_DEADLINE =
  /(?:^|[.;|,(] ?)(?:(?:entry|entries|registrations?) (?:deadline|clos(?:es?|ing)(?: date)?)|deadline(?: for entr(?:y|ies))?|closing date|last date(?: (?:of|for) (?:entry|entries|registration))?|(?:enter|register|entries) by)(?: is| on| extended (?:to|till|until))?[-–—: ]+/i;
const MOST_WORDS_IN_A_DATE = 6;
/** A deadline with no year lies before the start, or by a slip only just after it. */
const LATEST_MONTHS_AFTER_START = 2;

export function parseDeadline(
  text: string,
  startDate: string,
  order: DateOrder = {},
): string | Unreadable {
  const [startYear = 0, startMonth = 0] = startDate.split('-').map(Number);
  const yearOf = (month: number): number =>
    startYear - Math.ceil((month - startMonth - LATEST_MONTHS_AFTER_START) / 12);
  return parseDay(text, { order, yearOf });
}

/** The date in a note such as "Entry deadline: 9 Mar 2027. Ask the club.". */
export function findStatedDeadline(note: string): string | undefined {
  const stated = STATED_DEADLINE.exec(note);
  if (!stated) return undefined;
  const words = note.slice(stated.index + stated[0].length).split(' ', MOST_WORDS_IN_A_DATE);
  for (let count = words.length; count > 0; count -= 1) {
    const text = words
      .slice(0, count)
      .join(' ')
      .replace(/[.,;)|]+$/, '');
    if (readDateCell(text)?.first.month) return text;
  }
  return undefined;
}
