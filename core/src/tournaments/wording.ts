import { DAY_MS, shortDay } from './days';
import { statusAt } from './status';
import type { StoredTournament } from './tournament';

const CLOSING_SOON_DAYS = 7;

/** Whole days from today to the last day for entries, which is 0. Null if unknown or past. */
export function daysToDeadline(tournament: StoredTournament, now: number): number | null {
  const left = Date.parse(tournament.entriesCloseAt ?? '') - now;
  return left > 0 ? Math.ceil(left / DAY_MS) - 1 : null;
}

/** "Entries close today", "… tomorrow", "… in 3 days". */
export const deadlineCountdown = (days: number): string =>
  `Entries close ${['today', 'tomorrow'][days] ?? `in ${days} days`}`;

export type Urgency = 'live' | 'closing' | 'open' | 'quiet';

export interface StatusLine {
  text: string;
  urgency: Urgency;
}

function entriesLine(tournament: StoredTournament, now: number): StatusLine {
  const days = daysToDeadline(tournament, now);
  if (days === null || !tournament.entryClose) return { text: 'Entries open', urgency: 'open' };
  return days <= CLOSING_SOON_DAYS
    ? { text: deadlineCountdown(days), urgency: 'closing' }
    : { text: `Entries open until ${shortDay(tournament.entryClose)}`, urgency: 'open' };
}

function waitingText(
  { entryOpen, entriesOpenAt, entryClose }: StoredTournament,
  now: number,
): string {
  if (entryOpen && now < Date.parse(entriesOpenAt ?? ''))
    return `Entries open ${shortDay(entryOpen)}`;
  return entryClose ? 'Entries closed' : 'Deadline to be announced';
}

/** Where a tournament stands, in the few words of a card's pill. */
export function statusLine(tournament: StoredTournament, now: number): StatusLine {
  switch (statusAt(tournament, now)) {
    case 'entries_open':
      return entriesLine(tournament, now);
    case 'upcoming':
      return { text: waitingText(tournament, now), urgency: 'quiet' };
    case 'draw_out':
      return { text: 'Draw out', urgency: 'open' };
    case 'live':
      return { text: 'Live now', urgency: 'live' };
    case 'finished':
      return { text: 'Finished', urgency: 'quiet' };
    case 'cancelled':
      return { text: 'Cancelled', urgency: 'quiet' };
    case 'postponed':
      return { text: 'Postponed', urgency: 'quiet' };
  }
}

export interface Stage {
  title: string;
  note: string;
  reached: boolean;
}

/** The way from entries to results, with how far this tournament has come. */
export function progressStages(tournament: StoredTournament, now: number): Stage[] {
  const { entryOpen, entryClose, startDate, endDate, drawOut } = tournament;
  const status = statusAt(tournament, now);
  const closed = entryClose !== null && daysToDeadline(tournament, now) === null;
  const notOpenYet = now < Date.parse(tournament.entriesOpenAt ?? '');
  const reached = {
    cancelled: 0,
    postponed: 0,
    upcoming: closed ? 1 : 0,
    entries_open: 1,
    draw_out: 2,
    live: 3,
    finished: 4,
  }[status];

  const missingDraw = status === 'live' || status === 'finished' ? 'not listed' : 'not out';
  let entries = 'no date yet';
  if (entryClose) entries = `${closed ? 'closed' : 'close'} ${shortDay(entryClose)}`;
  if (entryOpen && notOpenYet) entries = `open ${shortDay(entryOpen)}`;

  return [
    { title: 'Entries', note: entries },
    { title: 'Draw', note: drawOut ? 'out' : missingDraw },
    { title: 'Play', note: shortDay(startDate) },
    { title: 'Results', note: shortDay(endDate) },
  ].map((stage, place) => ({ ...stage, reached: place < reached }));
}
