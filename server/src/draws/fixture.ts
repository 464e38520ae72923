import { and, eq, inArray, or } from 'drizzle-orm';
import { roundName } from '@squash/core/draws/bracket';
import { playedResult, stageText } from '@squash/core/draws/wording';
import { isSameResult } from '@squash/core/matches/result';
import { federationPlayers } from '../federation/tables';
import type { Fixture, FixtureRules } from '../matches/fixtures';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { tournamentLink } from '../tournaments/link';
import { readTournament } from '../tournaments/lookup';
import { mayMarkIn } from './access';
import { entrantsOf } from './entrants';
import { storeLiveScore } from './liveScore';
import { withResult } from './settle';
import { changeDrawMatch, findDrawMatch, lockDraws, recordInHistory, storeResult } from './sheet';
import { drawMatches, entries, type DrawMatchRow } from './tables';

/** Only a local player or a verified claim brings an account. Anyone else plays as a guest. */
export async function fixtureOf(context: Context, row: DrawMatchRow): Promise<Fixture | null> {
  const entrant = await entrantsOf(context, [row]);
  const [a, b] = [entrant(row.entryAId), entrant(row.entryBId)];
  if (!a || !b) return null;
  const { id, name, source, organiserId } = await readTournament(context, row.tournamentId);
  return {
    playerA: { userId: a.accountId, name: a.name },
    playerB: { userId: b.accountId, name: b.name },
    bestOf: row.bestOf,
    nextGameServer: 'winner',
    label: `${name} · ${stageText({ category: row.category, round: roundName(row.round, row.rounds) })}`,
    link: `${tournamentLink(id)}?tab=draws`,
    ...(source === 'federation' && { source }),
    date: row.day,
    organiserId,
    countsAtOnce: true,
  };
}

export const drawFixtures: FixtureRules = {
  async load(context, id) {
    const unlocked = await findDrawMatch(context, id);
    if (!unlocked) return null;
    await lockDraws(context, unlocked.tournamentId);
    const row = await findDrawMatch(context, id);
    if (!row) return null;
    // History skips results between guests, but a console that arrives late must find one to dispute.
    if (!row.recorded && playedResult(row)) await recordInHistory(context, row, null);
    return fixtureOf(context, row);
  },

  async mayMark(context, user, id) {
    const { tournamentId } = found(await findDrawMatch(context, id), 'Match');
    return mayMarkIn(context, user, await readTournament(context, tournamentId));
  },

  async onProgress(context, id, score) {
    await storeLiveScore(context, id, score);
  },

  async onResult(context, id, outcome) {
    const row = await findDrawMatch(context, id);
    if (!row) return;
    const held = playedResult(row);
    if (!outcome) return held ? storeResult(context, id, null, null) : undefined;
    if (held && isSameResult(held, outcome.result)) return;
    await changeDrawMatch(
      context,
      id,
      (match) => ({ ...withResult(match, outcome.result), recorded: true }),
      null,
    );
  },
};

/** Call this when a claim to a federation ID is verified or lost: its results follow the claim. */
export function reattachResults(context: Context, federationId: string): Promise<void> {
  return context.transaction(async (context) => {
    const own = context.db
      .select({ id: entries.id })
      .from(entries)
      .innerJoin(federationPlayers, eq(federationPlayers.id, entries.playerId))
      .where(eq(federationPlayers.federationId, federationId));
    const played = and(
      eq(drawMatches.status, 'done'),
      or(inArray(drawMatches.entryAId, own), inArray(drawMatches.entryBId, own)),
    );
    const tournaments = await context.db
      .selectDistinct({ id: drawMatches.tournamentId })
      .from(drawMatches)
      .where(played)
      .orderBy(drawMatches.tournamentId);
    for (const { id } of tournaments) await lockDraws(context, id);
    const rows = await context.db
      .select()
      .from(drawMatches)
      .where(played)
      .orderBy(drawMatches.day, drawMatches.round);
    for (const row of rows.filter(playedResult)) await recordInHistory(context, row, null);
  });
}
