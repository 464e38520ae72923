import { and, eq, isNull } from 'drizzle-orm';
import { resultSentence, stageText } from '@squash/core/draws/wording';
import type { Tournament } from '@squash/core/tournaments/tournament';
import { users } from '../accounts/tables';
import { raiseAlerts, type NewAlert } from '../alerts/alerts';
import { followersOf } from '../federation/players';
import { federationPlayers } from '../federation/tables';
import type { Context } from '../platform/context';
import { tournamentLink } from '../tournaments/link';
import { markDrawOut } from '../tournaments/save';
import { watchersOf } from '../tournaments/watchList';
import { inADraw, type EntrantLookup } from './entrants';
import { presentMatches } from './presentation';
import { entries, type DrawMatchRow } from './tables';

/** Past this many results at once, a watcher gets one alert for them all. */
const RESULTS_TOLD_SINGLY = 3;

const watcherIds = async (context: Context, tournamentId: string): Promise<string[]> =>
  (await watchersOf(context, [tournamentId])).get(tournamentId) ?? [];

/** Tells watchers and drawn players, once each: a later category reaches only those not yet told. */
export async function publishDraw(context: Context, { id, name }: Tournament): Promise<void> {
  await markDrawOut(context, id);
  const players = await context.db
    .select({ localId: entries.userId, claimantId: users.id })
    .from(entries)
    .leftJoin(federationPlayers, eq(federationPlayers.id, entries.playerId))
    .leftJoin(
      users,
      and(
        eq(users.federationId, federationPlayers.federationId),
        isNull(users.deletionRequestedAt),
      ),
    )
    .where(and(eq(entries.tournamentId, id), inADraw));
  const playerIds = players.flatMap(({ localId, claimantId }) => localId ?? claimantId ?? []);
  await raiseAlerts(
    context,
    [...new Set([...playerIds, ...(await watcherIds(context, id))])].map((userId) => ({
      userId,
      kind: 'draw_published',
      text: `${name}: The draw is published.`,
      link: `${tournamentLink(id)}?tab=draws`,
      key: `draw_published:${id}`,
    })),
  );
}

interface ResultNews {
  entrant: EntrantLookup;
  corrects: (match: { id: string }) => boolean;
  /** Who entered them, and needs no telling. */
  byId: string | undefined;
}

/** Tells watchers and followers of one tournament's new results. */
export async function announceResults(
  context: Context,
  rows: DrawMatchRow[],
  { entrant, corrects, byId }: ResultNews,
): Promise<void> {
  const matches = await presentMatches(context, rows);
  if (!matches[0]) return;
  const { tournamentId, tournamentName } = matches[0];
  const watchers = await watcherIds(context, tournamentId);
  const followers = await followersOf(
    context,
    matches
      .flatMap(({ playerA, playerB }) => [playerA, playerB])
      .flatMap((player) => player?.federationPlayerId ?? []),
  );
  const singly = matches.length <= RESULTS_TOLD_SINGLY;

  const alerts = matches.flatMap((match): NewAlert[] => {
    const players = [entrant(match.playerAId), entrant(match.playerBId)];
    const accounts = players.flatMap((player) => player?.accountId ?? []);
    const following = players.flatMap(
      (player) => followers.get(player?.federationPlayerId ?? '') ?? [],
    );
    const text = `${tournamentName}, ${stageText(match)}${corrects(match) ? ', corrected' : ''}: ${resultSentence(match)}.`;
    // The players themselves hear of it from match history.
    return [...new Set([...following, ...(singly ? watchers : [])])]
      .filter((userId) => !accounts.includes(userId))
      .map((userId) => ({
        userId,
        kind: 'result',
        text,
        link: `/draw-matches/${match.id}`,
        mentions: accounts,
      }));
  });
  const summaries = (singly ? [] : watchers).map((userId): NewAlert => ({
    userId,
    kind: 'result',
    text: `${tournamentName}: ${matches.length} new results.`,
    link: `${tournamentLink(tournamentId)}?tab=results`,
  }));
  await raiseAlerts(
    context,
    [...alerts, ...summaries].filter(({ userId }) => userId !== byId),
  );
}
