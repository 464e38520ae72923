import { randomUUID } from 'node:crypto';
import { and, arrayContains, eq, inArray, like, or } from 'drizzle-orm';
import { alertsChanged, type Alert, type AlertKind } from '@squash/core/alerts/api';
import type { Page, PageQuery } from '@squash/core/api/paging';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { broadcast, userRoom } from '../platform/realtime';
import { inBatches } from '../platform/sql';
import { alerts } from './tables';

/** Socket.IO sends room names between servers in messages of limited size. */
const ROOMS_PER_BROADCAST = 100;

export interface NewAlert {
  userId: string;
  kind: AlertKind;
  text: string;
  link?: string;
  /** Names the occasion. A person gets one alert per key, however often it is raised. */
  key?: string;
  /** The IDs of the people whom the text names. */
  mentions?: string[];
}

export async function raiseAlerts(context: Context, raised: NewAlert[]): Promise<void> {
  const createdAt = context.clock.now();
  const told = new Set<string>();
  for (const batch of inBatches(raised)) {
    const stored = await context.db
      .insert(alerts)
      .values(batch.map((alert) => ({ ...alert, key: alert.key ?? randomUUID(), createdAt })))
      .onConflictDoNothing()
      .returning({ userId: alerts.userId });
    for (const { userId } of stored) told.add(userId);
  }
  for (const userIds of inBatches([...told], ROOMS_PER_BROADCAST)) {
    broadcast(context, userIds.map(userRoom), alertsChanged, null);
  }
}

export async function listAlerts(
  { db }: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<Alert> & { unread: number }> {
  const paging = keyset(query, 'desc', [alerts.position]);
  const own = eq(alerts.userId, userId);
  const rows = await db
    .select({ alert: alerts, cursor: paging.cursor })
    .from(alerts)
    .where(and(own, paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return {
    ...paging.page(rows, ({ alert }) => ({ ...alert, createdAt: alert.createdAt.toISOString() })),
    unread: await db.$count(alerts, and(own, eq(alerts.read, false))),
  };
}

export async function markAlertsRead(
  { db }: Context,
  userId: string,
  ids?: string[],
): Promise<void> {
  await db
    .update(alerts)
    .set({ read: true })
    .where(and(eq(alerts.userId, userId), eq(alerts.read, false), ids && inArray(alerts.id, ids)));
}

export async function purgeAlerts({ db }: Context, userId: string): Promise<void> {
  await db
    .delete(alerts)
    .where(or(eq(alerts.userId, userId), arrayContains(alerts.mentions, [userId])));
}

/** Removes the alerts that lead to a page, or to any of its tabs. */
export async function removeAlertsAbout({ db }: Context, link: string): Promise<void> {
  await db.delete(alerts).where(like(alerts.link, `${link}%`));
}
