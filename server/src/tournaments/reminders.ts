import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { pendingDeadlines } from '@squash/core/tournaments/advice';
import type { PlannedReminder } from '@squash/core/tournaments/api';
import { users } from '../accounts/tables';
import { type NewAlert, raiseAlerts } from '../alerts/alerts';
import type { Context } from '../platform/context';
import { inBatches } from '../platform/sql';
import { calendarOf } from './calendarCopy';
import { tournamentLink } from './link';
import { REMINDER_DAYS, remindersOwed, reminderText, type WatchedDeadline } from './reminderTimes';
import { watches } from './tables';

/** iOS keeps 64 scheduled notifications for an app. */
const MAX_PLANNED = 60;
/** The first reminder, plus the deadline's own day and the widest gap between two zones. */
const HORIZON_DAYS = REMINDER_DAYS[0] + 2;

type Watch = WatchedDeadline & { id: string; userId: string; muted: boolean };

/** The chosen watches that may still owe a reminder: their tournament can be entered by a known day. */
async function watchedDeadlines(context: Context, chosen: SQL): Promise<Watch[]> {
  const rows = await context.db
    .select({ watch: watches, timeZone: users.timeZone, mutedKinds: users.mutedAlertKinds })
    .from(watches)
    .innerJoin(users, eq(users.id, watches.userId))
    .where(and(chosen, eq(watches.reminded3, false), isNull(users.deletionRequestedAt)));
  const calendar = calendarOf(context);
  const now = context.clock.now().getTime();
  return rows.flatMap(({ watch, timeZone, mutedKinds }) => {
    const listing = calendar.get(watch.tournamentId);
    const [pending] = pendingDeadlines(listing ? [listing] : [], now);
    if (!pending?.tournament.entryClose) return [];
    const { name, entryClose } = pending.tournament;
    return { ...watch, name, entryClose, timeZone, muted: mutedKinds.includes('entry_deadline') };
  });
}

async function remind(context: Context, tournamentIds: string[]): Promise<void> {
  const now = context.clock.now();
  const due = (
    await watchedDeadlines(context, inArray(watches.tournamentId, tournamentIds))
  ).flatMap((watch) => {
    // If both were missed, the later one says all that the earlier would.
    const reminder = remindersOwed(watch).findLast(({ at }) => at <= now);
    return reminder ? { watch, reminder } : [];
  });

  await raiseAlerts(
    context,
    due.map(({ watch, reminder }): NewAlert => ({
      userId: watch.userId,
      kind: 'entry_deadline',
      text: reminderText(watch, now),
      link: tournamentLink(watch.tournamentId),
      key: reminder.key,
    })),
  );
  for (const days of REMINDER_DAYS) {
    const sent = due.filter(({ reminder }) => reminder.daysBefore === days);
    for (const ids of inBatches(sent.map(({ watch }) => watch.id))) {
      await context.db
        .update(watches)
        .set({ reminded7: true, reminded3: days === 3 })
        .where(inArray(watches.id, ids));
    }
  }
}

export async function sendDueReminders(context: Context): Promise<void> {
  const horizon = context.clock.daysFromNow(HORIZON_DAYS).getTime();
  const closingSoon = calendarOf(context).listings.filter(
    ({ entriesClose }) => entriesClose !== null && entriesClose < horizon,
  );
  const pending = pendingDeadlines(closingSoon, context.clock.now().getTime());
  for (const ids of inBatches(pending.map(({ tournament }) => tournament.id))) {
    await remind(context, ids);
  }
}

/** What the server will send, with the same keys, so that a phone can show it with the app closed. */
export async function plannedReminders(
  context: Context,
  userId: string,
): Promise<PlannedReminder[]> {
  const now = context.clock.now();
  return (await watchedDeadlines(context, eq(watches.userId, userId)))
    .filter(({ muted }) => !muted)
    .flatMap((watch) => remindersOwed(watch).map((reminder) => ({ ...reminder, watch })))
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_PLANNED)
    .map(({ key, at, watch }) => ({
      key,
      at: at.toISOString(),
      text: reminderText(watch, at),
      link: tournamentLink(watch.tournamentId),
    }));
}
