import { randomBytes } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { CourtStream, LiveSetUp } from '@squash/core/live/api';
import { tellViewers } from '../draws/sheet';
import { courtStreams, drawMatches } from '../draws/tables';
import type { Context } from '../platform/context';
import { readTournament } from '../tournaments/lookup';
import { squoreAddresses } from './feed';
import { squoreFeeds } from './tables';

const SECRET_BYTES = 16;

export async function readLiveSetUp(
  context: Context,
  tournamentId: string,
  origin: string,
): Promise<LiveSetUp> {
  const { db } = context;
  const { id } = await readTournament(context, tournamentId);
  const [feed] = await db.select().from(squoreFeeds).where(eq(squoreFeeds.tournamentId, id));
  const streams = await db.select().from(courtStreams).where(eq(courtStreams.tournamentId, id));
  const scheduled = await db
    .selectDistinct({ court: drawMatches.court })
    .from(drawMatches)
    .where(eq(drawMatches.tournamentId, id));
  const urls = new Map(streams.map(({ court, url }) => [court, url]));
  const courts = new Set([...scheduled.flatMap(({ court }) => court ?? []), ...urls.keys()]);
  return {
    feedUrl: feed ? squoreAddresses(origin, feed.secret).feed : null,
    courts: [...courts]
      .sort((one, other) => one.localeCompare(other, 'en', { numeric: true }))
      .map((court) => ({ court, streamUrl: urls.get(court) ?? null })),
  };
}

export async function rotateSecret(context: Context, tournamentId: string): Promise<void> {
  await readTournament(context, tournamentId);
  const secret = randomBytes(SECRET_BYTES).toString('hex');
  await context.db
    .insert(squoreFeeds)
    .values({ tournamentId, secret })
    .onConflictDoUpdate({ target: squoreFeeds.tournamentId, set: { secret } });
}

export async function setCourtStream(
  context: Context,
  tournamentId: string,
  { court, streamUrl: url }: CourtStream,
): Promise<void> {
  const { id } = await readTournament(context, tournamentId);
  if (url) {
    await context.db
      .insert(courtStreams)
      .values({ tournamentId, court, url })
      .onConflictDoUpdate({
        target: [courtStreams.tournamentId, courtStreams.court],
        set: { url },
      });
  } else {
    await context.db
      .delete(courtStreams)
      .where(and(eq(courtStreams.tournamentId, id), eq(courtStreams.court, court)));
  }
  tellViewers(context, id);
}
