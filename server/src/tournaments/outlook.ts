import { eq } from 'drizzle-orm';
import type { EndpointReply } from '@squash/core/api/endpoint';
import { isGoingAhead, pendingDeadlines, suggestTournament } from '@squash/core/tournaments/advice';
import type { tournamentsApi } from '@squash/core/tournaments/api';
import { withStatus } from '@squash/core/tournaments/status';
import { users } from '../accounts/tables';
import { hasPlayAhead } from '../draws/nextMatches';
import type { Context } from '../platform/context';
import { only } from '../platform/sql';
import { calendarOf } from './calendarCopy';
import { watchedIds } from './watchList';

/** Home's part of the calendar: watched deadlines, or something to enter when nothing is ahead. */
export async function outlookFor(
  context: Context,
  userId: string,
): Promise<EndpointReply<typeof tournamentsApi.outlook>> {
  const ids = await watchedIds(context, userId);
  const interests = only(
    await context.db
      .select({ city: users.city, countryCode: users.countryCode, categories: users.categories })
      .from(users)
      .where(eq(users.id, userId)),
  );
  const calendar = calendarOf(context);
  const now = context.clock.now().getTime();
  const watched = ids.flatMap((id) => calendar.get(id) ?? []);
  const comingUp =
    watched.some((listing) => isGoingAhead(listing, now)) || (await hasPlayAhead(context, userId));
  const suggestion = comingUp ? null : suggestTournament(calendar.listings, interests, now);
  return {
    now: new Date(now).toISOString(),
    deadlines: pendingDeadlines(watched, now).map(({ tournament }) => withStatus(tournament, now)),
    suggestion: suggestion && withStatus(suggestion.tournament, now),
  };
}
