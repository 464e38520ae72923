import { and, eq, inArray, lt } from 'drizzle-orm';
import type { Area } from '../platform/area';
import { DAY_MS, MINUTE_MS } from '../platform/clock';
import type { Context } from '../platform/context';
import { inBatches } from '../platform/sql';
import { rewriteDatabaseFiles } from './databaseFiles';
import { deletionRequests } from './tables';
import { leaveTombstone } from './tombstone';

/** 21:30 UTC, which is 03:00 in India. */
const NIGHTLY_AT_MS = (21 * 60 + 30) * MINUTE_MS;

/**
 * Requests made before this are due. A day's wait lets uploads that were under way finish, and
 * taking a night's requests together rewrites the database files once.
 */
export function dueBefore(now: Date): Date {
  const lastNight = Math.floor((now.getTime() - NIGHTLY_AT_MS) / DAY_MS) * DAY_MS + NIGHTLY_AT_MS;
  return new Date(lastNight - DAY_MS);
}

/** Whether all of it went. A failing area spares nothing in the others, and is tried again. */
async function purgePerson(context: Context, areas: Area[], userId: string): Promise<boolean> {
  let complete = true;
  const noteFailure = (error: unknown): void => {
    complete = false;
    context.log.error({ err: error, userId }, 'purge failed');
  };
  // Last area first: its rows point to those of earlier areas, and its purge may raise alerts.
  for (const area of [...areas].reverse()) {
    await area.purgeUser?.(context, userId).catch(noteFailure);
  }
  if (complete) await leaveTombstone(context, userId).catch(noteFailure);
  return complete;
}

export async function purgeDueAccounts(context: Context, areas: Area[]): Promise<void> {
  const { db, clock } = context;
  const { userId, status, requestedAt } = deletionRequests;
  const due = await db
    .select({ id: userId })
    .from(deletionRequests)
    .where(and(eq(status, 'open'), lt(requestedAt, dueBefore(clock.now()))))
    .orderBy(requestedAt);

  const purged: string[] = [];
  for (const { id } of due) if (await purgePerson(context, areas, id)) purged.push(id);
  if (purged.length > 0) await rewriteDatabaseFiles(context);
  for (const ids of inBatches(purged)) {
    await db.update(deletionRequests).set({ status: 'done' }).where(inArray(userId, ids));
  }
  if (purged.length < due.length) {
    throw new Error(`${due.length - purged.length} of ${due.length} purges failed`);
  }
}
