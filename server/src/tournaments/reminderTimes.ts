import { DAY_MS, dayWithWeekday, shiftDay } from '@squash/core/tournaments/days';
import { deadlineCountdown } from '@squash/core/tournaments/wording';
import { localDay, localInstant } from './moments';

export const REMINDER_DAYS = [7, 3] as const;
export type ReminderDays = (typeof REMINDER_DAYS)[number];

const REMINDER_HOUR = 9;

/** One person's watch on a tournament whose deadline is known. */
export interface WatchedDeadline {
  tournamentId: string;
  name: string;
  entryClose: string;
  timeZone: string;
  armedAt: Date;
  reminded7: boolean;
  reminded3: boolean;
}

export interface Reminder {
  daysBefore: ReminderDays;
  at: Date;
  key: string;
}

/** The reminders not yet sent, earliest first. One whose time passed before arming is no backlog. */
export const remindersOwed = (watch: WatchedDeadline): Reminder[] =>
  REMINDER_DAYS.filter((daysBefore) => !watch[`reminded${daysBefore}`])
    .map((daysBefore) => ({
      daysBefore,
      at: localInstant(shiftDay(watch.entryClose, -daysBefore), REMINDER_HOUR, watch.timeZone),
      key: `entry_deadline:${watch.tournamentId}:${watch.entryClose}:${daysBefore}`,
    }))
    .filter(({ at }) => at >= watch.armedAt);

/** Counts from the day of sending, so that a reminder delayed by downtime is still true. */
export function reminderText(
  { name, entryClose, timeZone }: WatchedDeadline,
  sentAt: Date,
): string {
  const days = (Date.parse(entryClose) - Date.parse(localDay(sentAt, timeZone))) / DAY_MS;
  return `${name}: ${deadlineCountdown(Math.max(0, days))}, on ${dayWithWeekday(entryClose)}.`;
}
