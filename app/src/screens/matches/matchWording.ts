import { ANSWER_DAYS, type Match } from '@squash/core/matches/match';
import type { PlayerKey } from '@squash/core/scoring/format';
import { fullDay } from '@squash/core/tournaments/days';
import { deviceTime } from '../../components/deviceTime';

/** Which of the two a person is, or null for an onlooker. */
export function sideOf(match: Match, userId: string): PlayerKey | null {
  if (match.playerAId === userId) return 'A';
  return match.playerBId === userId ? 'B' : null;
}

export const occasionOf = ({ date, fixture, venue }: Match): string =>
  [fullDay(date), fixture?.label ?? venue?.name].filter(Boolean).join(' · ');

function pendingNote(match: Match): string {
  if (!match.confirmBy) return 'It counts once the result is made final in its competition.';
  const by = deviceTime(match.confirmBy);
  if (match.can.confirm) return `Confirm or dispute it by ${by}.`;
  if (match.lapsed) return `It was not confirmed within ${ANSWER_DAYS} days, so it does not count.`;
  const opponent = match.enteredBy === match.playerAId ? match.playerB : match.playerA;
  return `It counts if ${opponent.name} confirms it by ${by}.`;
}

/** Why a match does not count, or null when there is nothing to explain. */
export function statusNote(match: Match): string | null {
  switch (match.status) {
    case 'pending':
      return pendingNote(match);
    case 'disputed':
      return 'It does not count until staff or the organiser settle the dispute.';
    case 'unfinished':
      return 'It was not finalised, so it does not count.';
    case 'withdrawn':
      return 'It was withdrawn, and does not count.';
    default:
      return null;
  }
}
