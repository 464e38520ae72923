import { gt } from 'drizzle-orm';
import { toListing } from '@squash/core/tournaments/filter';
import { type Context, perServer } from '../platform/context';
import { CalendarIndex } from './calendarIndex';
import { toStored } from './lookup';
import { tournaments } from './tables';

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
  const rows = await context.db
    .select()
    .from(tournaments)
    .where(gt(tournaments.revision, copy.revision));
  // A refresh that started later may have finished first.
  const news = rows.filter((row) => row.revision > copy.revision);
  if (news.length === 0) return;
  copy.index = copy.index.with(news.map((row) => toListing(toStored(row))));
  for (const { id, edits, revision } of news) {
    copy.edits.set(id, edits);
    copy.revision = Math.max(copy.revision, revision);
  }
}

export async function followCalendar(context: Context): Promise<void> {
  context.signals.subscribe(CALENDAR_CHANGED, () => refreshCalendar(context.root));
  await refreshCalendar(context);
}

export const announceCalendarChange = (context: Context): void =>
  context.afterCommit(() => context.signals.publish(CALENDAR_CHANGED));
