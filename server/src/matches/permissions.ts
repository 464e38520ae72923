import { ANSWER_DAYS, type Match } from '@squash/core/matches/match';
import { DAY_MS } from '../platform/clock';
import type { Caller } from '../platform/context';
import { Refusal } from '../platform/refusal';
import type { MatchRow } from './tables';

export type Actor = Pick<Caller, 'id' | 'staff'>;
type Objection = [status: number, message: string] | null;
type Action = keyof Match['can'];

const TOO_LATE: Objection = [409, `The ${ANSWER_DAYS} days to answer this result have passed`];

export const plays = (row: MatchRow, { id }: Actor): boolean =>
  id === row.playerAId || id === row.playerBId;

export const oversees = (row: MatchRow, user: Actor): boolean =>
  user.staff || user.id === row.organiserId;

const OBJECTIONS: Record<Action, (row: MatchRow, user: Actor, now: Date) => Objection> = {
  confirm(row, user, now) {
    if (!plays(row, user) || user.id === row.enteredBy)
      return [403, 'Only the opponent can confirm a result'];
    if (row.status !== 'pending' || !row.confirmBy)
      return [409, 'This match does not wait for your confirmation'];
    return now > row.confirmBy ? TOO_LATE : null;
  },
  dispute(row, user, now) {
    if (!plays(row, user)) return [403, 'Only the two players can dispute a result'];
    if (row.settledAt) return [409, 'A dispute about this result has been settled already'];
    if (row.status === 'confirmed' && row.confirmedAt) {
      return now.getTime() > row.confirmedAt.getTime() + ANSWER_DAYS * DAY_MS ? TOO_LATE : null;
    }
    if (row.status !== 'pending' || !row.confirmBy)
      return [409, 'This match has no result to dispute'];
    if (user.id === row.enteredBy) return [403, 'You recorded this result. Withdraw it instead.'];
    return now > row.confirmBy ? TOO_LATE : null;
  },
  withdraw(row, user) {
    if (user.id !== row.enteredBy)
      return [403, 'Only the player who recorded a result can withdraw it'];
    const open = row.confirmBy && !row.confirmedAt && row.status !== 'withdrawn';
    return open ? null : [409, 'Only a result that still needs confirming can be withdrawn'];
  },
  settle(row, user) {
    if (!oversees(row, user)) return [403, 'Only staff or the organiser can settle a dispute'];
    return row.status === 'disputed' ? null : [409, 'This match is not disputed'];
  },
};

export function requireAllowed(action: Action, row: MatchRow, user: Actor, now: Date): void {
  const objection = OBJECTIONS[action](row, user, now);
  if (objection) throw new Refusal(...objection);
}

export const allowedActions = (row: MatchRow, user: Actor, now: Date): Match['can'] => ({
  confirm: !OBJECTIONS.confirm(row, user, now),
  dispute: !OBJECTIONS.dispute(row, user, now),
  withdraw: !OBJECTIONS.withdraw(row, user, now),
  settle: !OBJECTIONS.settle(row, user, now),
});
