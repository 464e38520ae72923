import { eq } from 'drizzle-orm';
import { matchRoom, matchStatusChanged } from '@squash/core/matches/api';
import {
  checkResult,
  isSameResult,
  type FinalResult,
  type TypedResult,
} from '@squash/core/matches/result';
import type { MatchFormat } from '@squash/core/scoring/format';
import type { Context } from '../platform/context';
import { broadcast } from '../platform/realtime';
import { found, Refusal } from '../platform/refusal';
import { only } from '../platform/sql';
import { applyRatings, reverseRatings } from '../rankings/ledger';
import { recountActivity } from './activity';
import { fixtureRefOf, openFixture, samePlayers, type OpenFixture } from './fixtures';
import { matches, type MatchRow, type NewMatch } from './tables';

/** A match that this transaction has locked, with its fixture. */
export interface LockedMatch {
  row: MatchRow;
  fixture: OpenFixture | null;
}

export async function findMatch({ db }: Context, id: string): Promise<MatchRow | undefined> {
  return (await db.select().from(matches).where(eq(matches.id, id)))[0];
}

export async function lockMatch(context: Context, id: string): Promise<LockedMatch> {
  const ref = fixtureRefOf(found(await findMatch(context, id), 'Match'));
  const fixture = ref && (await openFixture(context, ref));
  const [row] = await context.db
    .select()
    .from(matches)
    .where(eq(matches.id, id))
    .for('no key update');
  return { row: found(row, 'Match'), fixture };
}

/** The match that holds the result: this one, or the one that it repeats. */
export const standingMatch = (context: Context, locked: LockedMatch): Promise<LockedMatch> =>
  locked.row.repeatOf ? lockMatch(context, locked.row.repeatOf) : Promise.resolve(locked);

export const isBeingMarked = ({ status }: MatchRow): boolean =>
  status === 'live' || status === 'unfinished';

export const finalResultOf = ({
  games,
  winner,
  ending,
}: Pick<MatchRow, keyof FinalResult>): FinalResult | null =>
  winner && ending ? { games, winner, ending } : null;

/** The result that is on record, counted or not. */
const recordedResult = (row: MatchRow | undefined): FinalResult | null =>
  !row || isBeingMarked(row) || row.status === 'withdrawn' ? null : finalResultOf(row);

export function holdsResult(row: MatchRow, result: FinalResult): boolean {
  const held = finalResultOf(row);
  return held !== null && isSameResult(held, result);
}

export function possibleResult(typed: TypedResult, bestOf: MatchFormat['bestOf']): FinalResult {
  const { result, problem } = checkResult(typed, bestOf);
  if (problem) throw new Refusal(400, problem.message);
  return result;
}

/** Ratings, the fixture and viewers follow from the difference between two states, here alone. */
async function followChange(
  context: Context,
  before: MatchRow | undefined,
  { row, fixture }: LockedMatch,
): Promise<void> {
  const [was, is] = [recordedResult(before), recordedResult(row)];
  const replaced =
    before && was && is ? !isSameResult(was, is) || !samePlayers(before, row) : was !== is;
  const counted = before?.status === 'confirmed';
  const counts = row.status === 'confirmed';
  const matchId = row.id;

  if (was && counted && (replaced || !counts)) {
    await reverseRatings(context, matchId);
    await fixture?.rules.onReversed?.(context, fixture.id, { matchId, result: was });
  }
  if (replaced) await fixture?.rules.onResult?.(context, fixture.id, is && { matchId, result: is });
  if (is && counts && (replaced || !counted)) {
    await applyRatings(context, row, is);
    await fixture?.rules.onConfirmed?.(context, fixture.id, { matchId, result: is });
  }
  if (counted || counts) {
    const players = [before?.playerAId, before?.playerBId, row.playerAId, row.playerBId];
    await recountActivity(
      context,
      players.filter((id) => typeof id === 'string'),
    );
  }
  if (before && (replaced || before.status !== row.status)) {
    broadcast(context, matchRoom(matchId), matchStatusChanged, { matchId, status: row.status });
  }
}

export async function addMatch(
  context: Context,
  values: Omit<NewMatch, 'createdAt' | 'changedAt'>,
  fixture: OpenFixture | null,
): Promise<MatchRow> {
  const now = context.clock.now();
  const confirmedAt = values.status === 'confirmed' ? now : null;
  const stamped = { confirmedAt, createdAt: now, changedAt: now, ...values };
  const row = only(await context.db.insert(matches).values(stamped).returning());
  await followChange(context, undefined, { row, fixture });
  return row;
}

export async function changeMatch(
  context: Context,
  { row: before, fixture }: LockedMatch,
  changes: Partial<NewMatch>,
): Promise<MatchRow> {
  const now = context.clock.now();
  const stamped = {
    ...changes,
    changedAt: now,
    ...(changes.status === 'confirmed' && { confirmedAt: now }),
  };
  const row = only(
    await context.db.update(matches).set(stamped).where(eq(matches.id, before.id)).returning(),
  );
  await followChange(context, before, { row, fixture });
  return row;
}
