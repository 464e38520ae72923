import type { OwnProfile } from '../accounts/profile';

export const CHALLENGE_REACH = 3;
export const CHALLENGE_DAYS = 14;
export const CHALLENGE_BEST_OF = 5;
export const CHALLENGE_STATUSES = ['open', 'played', 'expired', 'cancelled'] as const;

export interface Contender {
  /** 1 is the top. */
  position: number;
  /** Has an open challenge on this ladder, made or received. */
  engaged: boolean;
}

/** Why one player cannot challenge another, or null when they can. */
export function challengeBar(challenger: Contender | null, defender: Contender): string | null {
  if (!challenger) return 'Only a player on the ladder can challenge';
  const gap = challenger.position - defender.position;
  if (gap <= 0) return 'You can only challenge a player above you';
  if (gap > CHALLENGE_REACH)
    return `You can challenge up to ${CHALLENGE_REACH} positions above you`;
  if (challenger.engaged) return 'You have an open challenge on this ladder already';
  return defender.engaged ? 'This player has an open challenge already' : null;
}

/** Why a person cannot take part in a club's ladder, or null when they can. */
export function ladderBar(
  user: Pick<OwnProfile, 'complete' | 'under18' | 'hidden' | 'homeClubIds'>,
  clubId: string,
): string | null {
  if (user.under18) return 'A ladder shows where its players play, so it is for ages 18 and over';
  if (!user.complete) return 'Set up your profile to play on a ladder';
  if (user.hidden) return 'Your profile is hidden. Show it again to play on a ladder.';
  return user.homeClubIds.includes(clubId)
    ? null
    : 'Make this one of your home clubs to play on its ladder';
}

/** Where the two players of a challenge stand. A smaller rung is higher. */
export interface Rungs {
  challenger: number;
  defender: number;
}

const exchanged = ({ challenger, defender }: Rungs): Rungs => ({
  challenger: defender,
  defender: challenger,
});

/** The rungs after the challenger's win, or null when nobody moves. */
export const afterWin = (now: Rungs): Rungs | null =>
  now.challenger > now.defender ? exchanged(now) : null;

/**
 * The rungs after a win is taken back, or null when nobody moves. Once either player has moved
 * again, swapping back would hand the other a rung that they never held or won.
 */
export const afterReversal = (now: Rungs, awarded: Rungs): Rungs | null =>
  now.challenger === awarded.challenger && now.defender === awarded.defender
    ? exchanged(now)
    : null;

export const challengeLabel = (clubName: string): string => `${clubName} ladder`;
export const ladderPath = (clubId: string): string => `/clubs/${clubId}/ladder`;
