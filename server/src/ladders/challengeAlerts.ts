import type { Challenge } from '@squash/core/ladders/api';
import { challengeLabel, ladderPath } from '@squash/core/ladders/rules';
import { raiseAlerts } from '../alerts/alerts';
import type { Context } from '../platform/context';

/** Tells both players of a challenge, except the one who acted. */
export function tellPlayers(
  context: Context,
  { club, challenger, defender }: Challenge,
  news: string,
  actorId?: string,
): Promise<void> {
  const mentions = [challenger.id, defender.id];
  const text = `${challengeLabel(club.name)}: ${news}`;
  return raiseAlerts(
    context,
    mentions
      .filter((userId) => userId !== actorId)
      .map((userId) => ({ userId, kind: 'ladder', text, link: ladderPath(club.id), mentions })),
  );
}
