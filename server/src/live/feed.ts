import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { endpointUrl } from '@squash/core/api/endpoint';
import type { DrawMatch } from '@squash/core/draws/drawMatch';
import { namesOf } from '@squash/core/draws/wording';
import { liveApi, type FeedMatch, type SquoreFeed } from '@squash/core/live/api';
import { feedNames } from '@squash/core/live/squorePost';
import { DEFAULT_FORMAT, gamesToWin } from '@squash/core/scoring/format';
import { POINTS_TO_WIN } from '@squash/core/scoring/game';
import { dayWithWeekday } from '@squash/core/tournaments/days';
import { presentMatches } from '../draws/presentation';
import { drawMatches } from '../draws/tables';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { readTournament } from '../tournaments/lookup';
import { squoreFeeds } from './tables';

export function squoreAddresses(
  origin: string,
  secret: string,
): Record<'feed' | 'score' | 'result', string> {
  const input = { params: { secret } };
  return {
    feed: origin + endpointUrl(liveApi.feed, input),
    score: origin + endpointUrl(liveApi.postScore, input),
    result: origin + endpointUrl(liveApi.postResult, input),
  };
}

export async function tournamentOfSecret({ db }: Context, secret: string): Promise<string> {
  const [feed] = await db.select().from(squoreFeeds).where(eq(squoreFeeds.secret, secret));
  if (!feed) throw new Refusal(404, 'This feed address is not in use. Ask staff for the new one.');
  return feed.tournamentId;
}

function toFeedMatch(match: DrawMatch): FeedMatch {
  const names = feedNames(namesOf(match));
  return {
    id: match.id,
    date: match.day ?? undefined,
    time: match.time ?? undefined,
    court: match.court ?? undefined,
    division: match.category,
    round: match.round,
    numberOfGamesToWinMatch: gamesToWin(match),
    A: { name: names.A },
    B: { name: names.B },
  };
}

/** The unfinished matches whose players are both known, day by day. */
export async function readFeed(
  context: Context,
  secret: string,
  origin: string,
): Promise<SquoreFeed> {
  const { id, name } = await readTournament(context, await tournamentOfSecret(context, secret));
  const rows = await context.db
    .select()
    .from(drawMatches)
    .where(
      and(
        eq(drawMatches.tournamentId, id),
        ne(drawMatches.status, 'done'),
        isNotNull(drawMatches.entryAId),
        isNotNull(drawMatches.entryBId),
      ),
    )
    .orderBy(drawMatches.day, drawMatches.time, drawMatches.court, drawMatches.id);
  const days: Record<string, FeedMatch[]> = {};
  for (const match of await presentMatches(context, rows)) {
    (days[match.day ? dayWithWeekday(match.day) : 'Not scheduled'] ??= []).push(toFeedMatch(match));
  }
  const addresses = squoreAddresses(origin, secret);
  return {
    config: {
      name,
      numberOfPointsToWinGame: POINTS_TO_WIN,
      numberOfGamesToWinMatch: gamesToWin(rows[0] ?? DEFAULT_FORMAT),
      LiveScoreUrl: addresses.score,
      PostResult: addresses.result,
      shareAction: 'PostResult',
      postDataPreference: 'JsonDetailsOnly',
    },
    ...days,
  };
}
