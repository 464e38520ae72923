import AsyncStorage from '@react-native-async-storage/async-storage';
import { ALERT_TITLES, type Alert, type AlertKind } from '@squash/core/alerts/api';
import { createStore } from '../api/store';
import { notifier } from './notifier/notifier';
import type { Notice } from './notifier/types';

const LOG_KEY = 'alerts.delivered.v1';
const KEYS_REMEMBERED = 500;
/** More than this at once is a backlog, which is better read in the list. */
const MOST_SHOWN_AT_ONCE = 3;

/** An alert that the server will raise at a known time, under the same key. */
export interface Reminder {
  key: string;
  at: string;
  text: string;
  link: string | null;
  /** An entry deadline unless it says otherwise. */
  kind?: AlertKind;
}

interface DeliveryLog {
  /** When the newest alert seen was raised. Null until the first list arrives. */
  seenUpTo: number | null;
  /** Keys that have been shown on this device, oldest first. */
  shown: string[];
  /** Keys that the device is set to show, with their times. */
  scheduled: Record<string, string>;
}

export const plannedReminders = createStore<Reminder[] | null>(null);
export const permissionAnswers = createStore(0);

/** Replaces the reminders that the phone shows by itself, even with the app closed. */
export const planReminders = (reminders: Reminder[]): void => plannedReminders.set(reminders);

/** Asks to show notifications, at a moment when the reason is plain. Resolves to the answer. */
export async function allowNotifications(): Promise<boolean> {
  const allowed = await notifier.register();
  permissionAnswers.set(permissionAnswers.get() + 1);
  return allowed;
}

let queue: Promise<unknown> = Promise.resolve();

/** Runs one change to the log at a time, so that two cannot both find a key unshown. */
function inTurn(work: () => Promise<void>): Promise<void> {
  const result = queue.then(work);
  queue = result.catch(() => undefined);
  return result;
}

function changeLog(change: (log: DeliveryLog) => Promise<void>): Promise<void> {
  return inTurn(async () => {
    const stored = await AsyncStorage.getItem(LOG_KEY);
    const log: DeliveryLog = stored
      ? JSON.parse(stored)
      : { seenUpTo: null, shown: [], scheduled: {} };
    const fired = Object.entries(log.scheduled).filter(([, at]) => Date.parse(at) <= Date.now());
    log.shown = [...new Set([...log.shown, ...fired.map(([key]) => key)])].slice(-KEYS_REMEMBERED);
    await change(log);
    await AsyncStorage.setItem(LOG_KEY, JSON.stringify(log));
  });
}

export function scheduleReminders(reminders: Reminder[], muted: AlertKind[]): Promise<void> {
  return changeLog(async (log) => {
    const ahead = reminders.flatMap(({ kind = 'entry_deadline', ...reminder }) =>
      muted.includes(kind) ||
      log.shown.includes(reminder.key) ||
      Date.parse(reminder.at) <= Date.now()
        ? []
        : { ...reminder, title: ALERT_TITLES[kind] },
    );
    const scheduled = await notifier.schedule(ahead);
    log.scheduled = Object.fromEntries(scheduled.map(({ key, at }) => [key, at]));
  });
}

/**
 * Shows the alerts that are new to this device, once each. `inApp` takes those that the system
 * will not show. The first list after signing in is history, and shows nothing.
 */
export function deliverAlerts(
  newestFirst: Alert[],
  muted: AlertKind[],
  inApp: (notice: Notice) => void,
): Promise<void> {
  return changeLog(async (log) => {
    const since = log.seenUpTo ?? Infinity;
    const unseen = newestFirst.filter(({ key }) => !log.shown.includes(key));
    const due = unseen.filter(
      ({ key, kind, read, createdAt }) =>
        !read && !muted.includes(kind) && !(key in log.scheduled) && Date.parse(createdAt) >= since,
    );
    for (const { key, kind, text, link } of due.slice(0, MOST_SHOWN_AT_ONCE).reverse()) {
      const notice = { key, title: ALERT_TITLES[kind], text, link };
      if (!(await notifier.show(notice).catch(() => false))) inApp(notice);
    }
    log.shown.push(...unseen.map(({ key }) => key).filter((key) => !(key in log.scheduled)));
    log.seenUpTo = newestFirst[0] ? Date.parse(newestFirst[0].createdAt) : 0;
  });
}

/** After signing out, nothing of that account may appear on the device. */
export function forgetDeliveries(): Promise<void> {
  plannedReminders.set(null);
  return inTurn(async () => {
    await AsyncStorage.removeItem(LOG_KEY);
    await notifier.clear();
  });
}
