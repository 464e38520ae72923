import { and, eq, isNull } from 'drizzle-orm';
import type { Settlement } from '@squash/core/matches/api';
import type { Context } from '../platform/context';
import { acceptedStatus } from './fixtures';
import {
  changeMatch,
  lockMatch,
  possibleResult,
  standingMatch,
  type LockedMatch,
} from './lifecycle';
import { alertAbout, otherPlayers } from './matchAlerts';
import { plays, requireAllowed, type Actor } from './permissions';
import { disputes, type MatchRow } from './tables';

const MAX_DISPUTES_PER_MATCH = 10;

type NewDispute = Omit<typeof disputes.$inferInsert, 'matchId' | 'raisedAt'>;

/** Keeps the objection and takes the result out of the ratings. Raising it again changes nothing. */
export async function raiseDispute(
  context: Context,
  locked: LockedMatch,
  dispute: NewDispute,
): Promise<MatchRow> {
  const { row } = locked;
  const earlier = await context.db.$count(disputes, eq(disputes.matchId, row.id));
  if (earlier >= MAX_DISPUTES_PER_MATCH) return row;
  const added = await context.db
    .insert(disputes)
    .values({ ...dispute, matchId: row.id, raisedAt: context.clock.now() })
    .onConflictDoNothing()
    .returning({ id: disputes.id });
  if (added.length === 0 || row.status === 'disputed' || row.status === 'withdrawn') return row;

  const disputed = await changeMatch(context, locked, { status: 'disputed' });
  await alertAbout(context, disputed, {
    kind: 'match_disputed',
    actorId: dispute.raisedBy,
    to: [row.playerAId, row.playerBId, row.enteredBy, row.organiserId].filter(
      (id) => id !== dispute.raisedBy,
    ),
    text: (name, result) =>
      `${name} disputes this result: ${result}. It does not count until that is settled.`,
  });
  return disputed;
}

export async function closeDisputes({ db, clock }: Context, matchId: string): Promise<void> {
  const open = and(eq(disputes.matchId, matchId), isNull(disputes.closedAt));
  await db.update(disputes).set({ closedAt: clock.now() }).where(open);
}

export function disputeMatch(
  context: Context,
  user: Actor,
  id: string,
  reason = '',
): Promise<MatchRow> {
  return context.transaction(async (context) => {
    const locked = await standingMatch(context, await lockMatch(context, id));
    const { row } = locked;
    const joinsDispute = row.status === 'disputed' && plays(row, user);
    if (!joinsDispute) requireAllowed('dispute', row, user, context.clock.now());
    const key = `${user.id} ${row.confirmedAt?.toISOString() ?? 'unconfirmed'}`;
    return raiseDispute(context, locked, { raisedBy: user.id, key, reason });
  });
}

const VERDICTS: Record<Settlement['decision'], string> = {
  uphold: 'The result stands',
  correct: 'The result is now',
  void: 'This result no longer stands',
};

export function settleDispute(
  context: Context,
  user: Actor,
  id: string,
  settlement: Settlement,
): Promise<MatchRow> {
  return context.transaction(async (context) => {
    const locked = await standingMatch(context, await lockMatch(context, id));
    const now = context.clock.now();
    requireAllowed('settle', locked.row, user, now);
    const { decision } = settlement;
    const row = await changeMatch(context, locked, {
      ...(decision === 'correct' && possibleResult(settlement.result, locked.row.format.bestOf)),
      status: decision === 'void' ? 'withdrawn' : acceptedStatus(locked.fixture),
      settledAt: now,
    });
    await closeDisputes(context, row.id);
    await alertAbout(context, row, {
      kind: decision === 'void' ? 'match_disputed' : 'match_confirmed',
      actorId: user.id,
      to: otherPlayers(row, user.id),
      text: (name, result) => `${name} settled the dispute. ${VERDICTS[decision]}: ${result}.`,
    });
    return row;
  });
}
