import { randomUUID } from 'node:crypto';
import { eq, max } from 'drizzle-orm';
import { changesBetween } from '@squash/core/tournaments/changes';
import type { TournamentFacts } from '@squash/core/tournaments/tournament';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { inBatches, only, takeTurn } from '../platform/sql';
import { announceCalendarChange } from './calendarCopy';
import { type Edit, followUpEdits } from './edits';
import { tournamentRows } from './lookup';
import { momentsOf } from './moments';
import { type TournamentRow, tournaments } from './tables';
import { writeRows } from './writeRows';

export interface TournamentEntry {
  /** The tournament to update. Without it, a new one is made. */
  id?: string;
  facts: TournamentFacts;
  /** Left out, an update keeps the one that is stored. */
  externalId?: string | null;
}

/** What a new tournament is made with, apart from its facts. */
export type Origin = Pick<TournamentRow, 'source' | 'organiserId' | 'sample'> & {
  idFor?: (facts: TournamentFacts) => string;
};

const FEDERATION: Origin = { source: 'federation', organiserId: null, sample: false };

/** A transaction during which nothing else, on any server, writes to the calendar. */
export const changeCalendar = <Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> =>
  context.transaction(async (context) => {
    await takeTurn(context, 'calendar');
    return work(context);
  });

async function nextRevision({ db }: Context): Promise<number> {
  const { latest } = only(await db.select({ latest: max(tournaments.revision) }).from(tournaments));
  return (latest ?? 0) + 1;
}

/**
 * Creates and updates tournaments in one transaction, and gives their IDs in order. It records what
 * changed and tells the watchers. An entry that changes nothing is not written.
 */
export const saveTournaments = (
  context: Context,
  entries: TournamentEntry[],
  { idFor = () => randomUUID(), ...origin }: Origin = FEDERATION,
): Promise<string[]> =>
  changeCalendar(context, async (context) => {
    const revision = await nextRevision(context);
    const updatedAt = context.clock.now();
    const written = new Map<string, TournamentRow>();
    const edits: Edit[] = [];

    function create({ facts, externalId = null }: TournamentEntry): string {
      const id = idFor(facts);
      const fresh = { id, externalId, drawOut: false, edits: 0, revision, updatedAt };
      written.set(id, { ...facts, ...momentsOf(facts), ...origin, ...fresh });
      return id;
    }

    function update(
      before: TournamentRow,
      { facts, externalId = before.externalId }: TournamentEntry,
    ): string {
      const { id } = before;
      const changes = changesBetween(before, facts);
      if (changes.length > 0) {
        const stamp = { id, externalId, edits: before.edits + 1, revision, updatedAt };
        const after = { ...before, ...facts, ...momentsOf(facts), ...stamp };
        written.set(id, after);
        edits.push({ before, after, changes });
      } else if (externalId !== before.externalId) {
        written.set(id, { ...before, externalId });
      }
      return id;
    }

    const ids: string[] = [];
    let hasWritten = false;
    // A batch at a time, so that a large import never holds every row before and after.
    for (const batch of inBatches(entries)) {
      const stored = await tournamentRows(
        context,
        batch.flatMap(({ id }) => id ?? []),
      );
      for (const entry of batch) {
        ids.push(
          entry.id ? update(found(stored.get(entry.id), 'Tournament'), entry) : create(entry),
        );
      }
      await writeRows(context, [...written.values()]);
      await followUpEdits(context, edits.splice(0));
      hasWritten ||= written.size > 0;
      written.clear();
    }
    if (hasWritten) await announceCalendarChange(context);
    return ids;
  });

/** Says whether the draw is out. True if that is news, so that the caller alerts people once. */
export const markDrawOut = (context: Context, id: string, drawOut = true): Promise<boolean> =>
  changeCalendar(context, async (context) => {
    const [row] = await context.db.select().from(tournaments).where(eq(tournaments.id, id));
    if (found(row, 'Tournament').drawOut === drawOut) return false;
    await context.db
      .update(tournaments)
      .set({ drawOut, revision: await nextRevision(context), updatedAt: context.clock.now() })
      .where(eq(tournaments.id, id));
    await announceCalendarChange(context);
    return true;
  });
