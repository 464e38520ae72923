import { and, eq, not } from 'drizzle-orm';
import { removeAlertsAbout } from '../alerts/alerts';
import type { Context } from '../platform/context';
import { editTournament } from '../tournaments/byHand';
import { tournamentLink } from '../tournaments/link';
import { tournamentChanges, tournaments } from '../tournaments/tables';
import { inADraw } from './entrants';
import { lockDraws } from './sheet';
import { entries, referees } from './tables';

const BLANKED = {
  name: 'Local tournament',
  venue: null,
  level: null,
  fee: null,
  entryUrl: null,
  disruption: 'cancelled',
} as const;

/** The calendar never loses a row, so a tournament that nobody is left to run is blanked and cancelled. */
async function abandonTournaments(context: Context, organiserId: string): Promise<void> {
  const { db } = context;
  const undrawn = and(eq(tournaments.organiserId, organiserId), not(tournaments.drawOut));
  for (const row of await db.select().from(tournaments).where(undrawn)) {
    const { id, city, countryCode, categories, startDate, endDate, entryOpen, entryClose } = row;
    await lockDraws(context, id);
    await db.delete(entries).where(eq(entries.tournamentId, id));
    await db.delete(referees).where(eq(referees.tournamentId, id));
    await removeAlertsAbout(context, tournamentLink(id));
    await editTournament(context, id, {
      city,
      countryCode,
      categories,
      startDate,
      endDate,
      entryOpen,
      entryClose,
      ...BLANKED,
    });
    await db.delete(tournamentChanges).where(eq(tournamentChanges.tournamentId, id));
  }
}

/** A place in a draw stays, as "Former player", so that opponents keep their results. */
export const purgeDraws = (context: Context, userId: string): Promise<void> =>
  context.transaction(async (context) => {
    const { db } = context;
    await abandonTournaments(context, userId);
    await db.delete(referees).where(eq(referees.userId, userId));
    await db.delete(entries).where(and(eq(entries.userId, userId), not(inADraw)));
    await db.update(entries).set({ userId: null }).where(eq(entries.userId, userId));
  });
