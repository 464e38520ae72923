import { inArray } from 'drizzle-orm';
import { alertsWatchers, describeChange } from '@squash/core/tournaments/changes';
import { statusAt } from '@squash/core/tournaments/status';
import type { FactChange } from '@squash/core/tournaments/tournament';
import { type NewAlert, raiseAlerts } from '../alerts/alerts';
import type { Context } from '../platform/context';
import { inBatches } from '../platform/sql';
import { tournamentLink } from './link';
import { toStored } from './lookup';
import { tournamentChanges, type TournamentRow, watches } from './tables';
import { milestoneOf, watchersOf } from './watchList';

export interface Edit {
  before: TournamentRow;
  after: TournamentRow;
  changes: FactChange[];
}

async function recordChanges({ db }: Context, edits: Edit[]): Promise<void> {
  // History reads backwards, so this shows each edit's changes in the order of the facts.
  const rows = edits.flatMap(({ after, changes }) =>
    changes
      .toReversed()
      .map((change) => ({ ...change, tournamentId: after.id, at: after.updatedAt })),
  );
  for (const batch of inBatches(rows)) await db.insert(tournamentChanges).values(batch);
}

async function resetWatches(
  { db }: Context,
  edits: Edit[],
  reset: Partial<typeof watches.$inferInsert>,
): Promise<void> {
  for (const ids of inBatches(edits.map(({ after }) => after.id))) {
    await db.update(watches).set(reset).where(inArray(watches.tournamentId, ids));
  }
}

/** Reminders start afresh when the deadline moves, or when the event is on again. */
const rearmsReminders = ({ before, after }: Edit): boolean =>
  before.entryClose !== after.entryClose ||
  (before.disruption !== null && after.disruption === null);

/** Entries or play were put back to a later day, so their coming is news again. */
const undoesMilestone = ({ after }: Edit, now: Date): boolean =>
  milestoneOf(statusAt(toStored(after), now.getTime())) === null && after.disruption === null;

function changeAlerts({ after, changes }: Edit, userIds: string[]): NewAlert[] {
  const news = changes.filter(alertsWatchers).map(describeChange);
  return userIds.map((userId) => ({
    userId,
    kind: 'tournament_changed',
    text: `${after.name}: ${news.join('. ')}.`,
    link: tournamentLink(after.id),
    key: `tournament_changed:${after.id}:${after.edits}`,
  }));
}

/** All that follows from changed facts: the history, re-armed reminders and the watchers' alerts. */
export async function followUpEdits(context: Context, edits: Edit[]): Promise<void> {
  const now = context.clock.now();
  await recordChanges(context, edits);
  await resetWatches(context, edits.filter(rearmsReminders), {
    armedAt: now,
    reminded7: false,
    reminded3: false,
  });
  await resetWatches(
    context,
    edits.filter((edit) => undoesMilestone(edit, now)),
    { knownMilestone: null },
  );

  // A correction to an event that is over is no news.
  const newsworthy = edits.filter(
    ({ before, after, changes }) =>
      changes.some(alertsWatchers) && (before.endsAt > now || after.endsAt > now),
  );
  const watchers = await watchersOf(
    context,
    newsworthy.map(({ after }) => after.id),
  );
  await raiseAlerts(
    context,
    newsworthy.flatMap((edit) => changeAlerts(edit, watchers.get(edit.after.id) ?? [])),
  );
}
