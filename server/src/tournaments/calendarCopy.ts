import { toListing } from '@squash/core/tournaments/filter';
import type { StoredTournament } from '@squash/core/tournaments/tournament';
import { type Context, perServer } from '../platform/context';
import { CalendarIndex } from './calendarIndex';
import { rowsWrittenAfter, toStored } from './lookup';

const CALENDAR_CHANGED = 'calendar';

const copyOf = perServer(() => ({
  revision: 0,
  index: new CalendarIndex(),
  edits: new Map<string, number>(),
}));

/** This server's copy of every tournament, as of the last commit that it heard of. */
export const calendarOf = (context: Context): CalendarIndex => copyOf(context).index;

export const editCount = (context: Context, id: string): number =>
  copyOf(context).edits.get(id) ?? 0;

/** Reads the rows written since the copy was made. Not for a transaction that has written any. */
export async function refreshCalendar(context: Context): Promise<void> {
  const copy = copyOf(context);
  const read = new Map<string, { tournament: StoredTournament; edits: number; revision: number }>();
  for await (const row of rowsWrittenAfter(context, copy.revision)) {
    read.set(row.id, { tournament: toStored(row), edits: row.edits, revision: row.revision });
  }
  // A refresh that started later may have finished first.
  const news = [...read.values()].filter(({ revision }) => revision > copy.revision);
  if (news.length === 0) return;
  // Listings made in date order lie close together in memory, which halves the time of a scan.
  news.sort((a, b) => a.tournament.startDate.localeCompare(b.tournament.startDate));
  copy.index = copy.index.with(news.map(({ tournament }) => toListing(tournament)));
  for (const { tournament, edits, revision } of news) {
    copy.edits.set(tournament.id, edits);
    copy.revision = Math.max(copy.revision, revision);
  }
}

export async function followCalendar(context: Context): Promise<void> {
  context.signals.subscribe(CALENDAR_CHANGED, () => refreshCalendar(context.root));
  await refreshCalendar(context);
}

export const announceCalendarChange = (context: Context): Promise<void> =>
  context.signals.announce(context, CALENDAR_CHANGED);
