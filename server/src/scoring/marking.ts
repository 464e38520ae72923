import { createHash } from 'node:crypto';
import { and, eq, lt } from 'drizzle-orm';
import { matchRoom, matchStatusChanged, scoreUpdated } from '@squash/core/matches/api';
import type { FinalResult } from '@squash/core/matches/result';
import type { RallyEvent } from '@squash/core/scoring/events';
import { replayMatch } from '@squash/core/scoring/replay';
import { dayFor } from '../matches/accountChecks';
import { raiseDispute } from '../matches/disputes';
import { announceResult } from '../matches/fixtureResults';
import { acceptedStatus, fixtureColumns, matchOfFixture, samePlayers } from '../matches/fixtures';
import {
  changeMatch,
  finalResultOf,
  holdsResult,
  isBeingMarked,
  standingMatch,
  type LockedMatch,
} from '../matches/lifecycle';
import { matches, type MatchRow } from '../matches/tables';
import { MINUTE_MS } from '../platform/clock';
import type { Caller, Context } from '../platform/context';
import { broadcast } from '../platform/realtime';
import { Refusal } from '../platform/refusal';
import { appendToLog, meaningOf, mergeBatch, readLog } from './eventLog';
import { lockOwnMatch, scoreOfLog, unacceptable } from './ownMatch';
import { requireMarkable } from './setUp';

const ABANDONED_AFTER_MS = 180 * MINUTE_MS;
const CONFLICT = 'conflict';

/** The 409 is thrown after the commit, since throwing it inside would undo the dispute. */
async function commitOrConflict(
  context: Context,
  work: (context: Context) => Promise<MatchRow | typeof CONFLICT>,
): Promise<MatchRow> {
  const outcome = await context.transaction(work);
  if (outcome !== CONFLICT) return outcome;
  throw new Refusal(
    409,
    'This match was finalised with a different score. Both versions are kept as a dispute.',
  );
}

async function keepOtherLog(
  context: Context,
  user: Caller,
  locked: LockedMatch,
  log: RallyEvent[],
): Promise<void> {
  await raiseDispute(context, await standingMatch(context, locked), {
    raisedBy: user.id,
    key: createHash('sha256').update(log.map(meaningOf).join()).digest('hex'),
    reason: 'Different rallies arrived after the match was finalised.',
    otherResult: finalResultOf(replayMatch(locked.row, log)),
    otherEvents: log,
  });
}

async function extendLog(
  context: Context,
  locked: LockedMatch,
  log: RallyEvent[],
): Promise<MatchRow> {
  const { row, fixture } = locked;
  const score = scoreOfLog(row, log);
  const events = log.slice(row.eventCount);
  await appendToLog(context, row.id, events);
  // A match that was marked offline belongs to the day of its first rally, not of its upload.
  const begun = new Date(Math.min(Date.parse(log[0]?.at ?? ''), row.createdAt.getTime()));
  const date = row.eventCount === 0 ? await dayFor(context, row.enteredBy, begun) : row.date;
  const extended = await changeMatch(context, locked, { ...score, date, status: 'live' });

  const progress = { ...score, matchId: row.id };
  broadcast(context, matchRoom(row.id), scoreUpdated, { ...progress, events });
  if (
    fixture &&
    samePlayers(row, fixtureColumns(fixture)) &&
    !(await matchOfFixture(context, fixture))
  ) {
    await fixture.rules.onProgress?.(context, fixture.id, progress);
  }
  return extended;
}

export function addEvents(
  context: Context,
  user: Caller,
  id: string,
  sent: RallyEvent[],
): Promise<MatchRow> {
  return commitOrConflict(context, async (context) => {
    const locked = await lockOwnMatch(context, user, id);
    const batch = sent.toSorted((one, other) => one.seq - other.seq);
    const stored = await readLog(context, id);
    const { log, problem } = mergeBatch(stored, batch);
    if (!problem && log.length === stored.length) return locked.row;
    if (!isBeingMarked(locked.row)) {
      const shared = stored.slice(0, (batch[0]?.seq ?? 1) - 1);
      await keepOtherLog(context, user, locked, [...shared, ...batch]);
      return CONFLICT;
    }
    if (problem) throw unacceptable(problem);
    return extendLog(context, locked, log);
  });
}

/** The fixture's result came first. This match keeps its log and agrees with that result, or disputes it. */
async function finaliseAsRepeat(
  context: Context,
  user: Caller,
  { marked, standing, result }: { marked: LockedMatch; standing: MatchRow; result: FinalResult },
): Promise<MatchRow | typeof CONFLICT> {
  const { fixture } = marked;
  const first = { row: standing, fixture };
  const repeat = await changeMatch(context, marked, { status: 'withdrawn', repeatOf: standing.id });
  if (!holdsResult(standing, result)) {
    const reason = 'The console marked a different result from the one that was entered.';
    await raiseDispute(context, first, {
      raisedBy: user.id,
      key: repeat.id,
      reason,
      otherResult: result,
    });
    return CONFLICT;
  }
  if (standing.status === 'pending' && fixture?.countsAtOnce) {
    await announceResult(
      context,
      await changeMatch(context, first, { status: 'confirmed' }),
      user.id,
    );
  }
  return repeat;
}

export function finaliseMatch(context: Context, user: Caller, id: string): Promise<MatchRow> {
  return commitOrConflict(context, async (context) => {
    const locked = await lockOwnMatch(context, user, id);
    const { row } = locked;
    const result = finalResultOf(row);
    if (!result) throw unacceptable('The match is not over, so it cannot be finalised');
    if (!isBeingMarked(row)) {
      const { row: standing } = await standingMatch(context, locked);
      return row.repeatOf && standing.status === 'disputed' && !holdsResult(standing, result)
        ? CONFLICT
        : row;
    }
    if (row.fixtureId) {
      const fixture = await requireMarkable(context, user, locked.fixture);
      if (!samePlayers(row, fixtureColumns(fixture))) {
        throw unacceptable('The players of this fixture changed while it was being marked');
      }
      const standing = await matchOfFixture(context, fixture);
      if (standing) return finaliseAsRepeat(context, user, { marked: locked, standing, result });
    }
    const finalised = await changeMatch(context, locked, {
      status: acceptedStatus(locked.fixture),
    });
    await announceResult(context, finalised, user.id);
    return finalised;
  });
}

export function leaveUnfinished(context: Context, user: Caller, id: string): Promise<MatchRow> {
  return context.transaction(async (context) => {
    const locked = await lockOwnMatch(context, user, id);
    return locked.row.status === 'live'
      ? changeMatch(context, locked, { status: 'unfinished' })
      : locked.row;
  });
}

/** A match whose marker has gone silent stops reading "Live". Its next event takes it up again. */
export async function closeAbandonedMatches(context: Context): Promise<void> {
  const status = 'unfinished';
  const silentSince = new Date(context.clock.now().getTime() - ABANDONED_AFTER_MS);
  const closed = await context.db
    .update(matches)
    .set({ status })
    .where(and(eq(matches.status, 'live'), lt(matches.changedAt, silentSince)))
    .returning({ matchId: matches.id });
  for (const { matchId } of closed)
    broadcast(context, matchRoom(matchId), matchStatusChanged, { matchId, status });
}
