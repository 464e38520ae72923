import { and, sql } from 'drizzle-orm';
import { daySpan, dayWithWeekday } from '@squash/core/tournaments/days';
import { statusOn } from '@squash/core/tournaments/status';
import type { StoredTournament } from '@squash/core/tournaments/tournament';
import { type NewAlert, raiseAlerts } from '../alerts/alerts';
import type { Context } from '../platform/context';
import { amongIds } from '../platform/sql';
import { calendarOf } from './calendarCopy';
import { tournamentLink } from './link';
import { type Milestone, MILESTONES, watches } from './tables';

const NEWS: Record<Milestone, (tournament: StoredTournament) => Omit<NewAlert, 'userId'>> = {
  entries_open: ({ id, name, entryOpen, entryClose }) => ({
    kind: 'entries_open',
    text: `${name}: Entries are open${entryClose ? ` until ${dayWithWeekday(entryClose)}` : ''}.`,
    key: `entries_open:${id}:${entryOpen}`,
  }),
  live: ({ id, name, city, startDate, endDate }) => ({
    kind: 'tournament_started',
    text: `${name}: Play starts${city ? ` in ${city}` : ''}, ${daySpan(startDate, endDate)}.`,
    key: `tournament_started:${id}:${startDate}`,
  }),
};

/** Tells watchers that entries have opened or play has started, unless they knew. */
export async function announceMilestones(context: Context): Promise<void> {
  const calendar = calendarOf(context);
  const now = context.clock.now().getTime();
  for (const milestone of MILESTONES) {
    const reached = calendar.listings.filter((listing) => statusOn(listing, now) === milestone);
    const ids = reached.map(({ tournament }) => tournament.id);
    const unaware = await context.db
      .update(watches)
      .set({ knownMilestone: milestone })
      .where(
        and(
          amongIds(watches.tournamentId, ids),
          sql`${watches.knownMilestone} is distinct from ${milestone}`,
        ),
      )
      .returning({ userId: watches.userId, id: watches.tournamentId });
    const alerts = unaware.flatMap(({ userId, id }) => {
      const listing = calendar.get(id);
      return listing
        ? { ...NEWS[milestone](listing.tournament), userId, link: tournamentLink(id) }
        : [];
    });
    await raiseAlerts(context, alerts);
  }
}
