import { eq } from 'drizzle-orm';
import type { RallyEvent } from '@squash/core/scoring/events';
import type { Context } from '../platform/context';
import { rallyEvents } from './tables';

export async function readLog({ db }: Context, matchId: string): Promise<RallyEvent[]> {
  const rows = await db
    .select()
    .from(rallyEvents)
    .where(eq(rallyEvents.matchId, matchId))
    .orderBy(rallyEvents.seq);
  return rows.map(({ seq, outcome, at, server, side }) => ({
    seq,
    outcome,
    at: at.toISOString(),
    ...(server && { server }),
    ...(side && { side }),
  }));
}

export async function appendToLog(
  { db }: Context,
  matchId: string,
  events: RallyEvent[],
): Promise<void> {
  await db
    .insert(rallyEvents)
    .values(events.map((event) => ({ ...event, matchId, at: new Date(event.at) })));
}

/** All of an event that a replay reads. */
export const meaningOf = ({ seq, outcome, server, side }: RallyEvent): string =>
  outcome === 'serve' ? `${seq} serve ${server} ${side}` : `${seq} ${outcome}`;

/** Lays a batch, in order of seq, over a log. It stops at the first event that does not fit. */
export function mergeBatch(
  stored: RallyEvent[],
  batch: RallyEvent[],
): { log: RallyEvent[]; problem?: string } {
  const log = [...stored];
  for (const event of batch) {
    const known = log[event.seq - 1];
    if (known && meaningOf(known) !== meaningOf(event)) {
      return { log, problem: `Event ${event.seq} differs from the one that was sent before` };
    }
    if (event.seq > log.length + 1) {
      return { log, problem: `Event ${log.length + 1} is missing. Send the events in order.` };
    }
    if (!known) log.push(event);
  }
  return { log };
}
