import { z } from 'zod';
import { playerSummary } from '../accounts/profile';
import { endpoint } from '../api/endpoint';
import { byId, done, instant, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { rankedPlayer } from '../rankings/api';
import { clubSummary } from '../venues/api';
import { CHALLENGE_DAYS, CHALLENGE_REACH, CHALLENGE_STATUSES } from './rules';

export const challenge = z.object({
  id: uuid,
  ladderId: uuid,
  club: clubSummary,
  challenger: playerSummary,
  defender: playerSummary,
  status: z.enum(CHALLENGE_STATUSES),
  deadline: instant,
  /** The match that holds its result, once one is recorded. */
  matchId: uuid.nullable(),
});
export type Challenge = z.output<typeof challenge>;

export const ladderPlace = z.object({
  position: z.number(),
  /** Null where there is a block between the reader and the player. */
  player: playerSummary.nullable(),
  engaged: z.boolean(),
  canChallenge: z.boolean(),
});
export type LadderPlace = z.output<typeof ladderPlace>;

export const ladder = pageOf(ladderPlace).extend({
  club: clubSummary,
  total: z.number(),
  joined: z.boolean(),
  /** Null for a reader who has not joined, or who is sitting out. */
  own: ladderPlace.nullable(),
  /** Whom the reader can challenge now, whichever page they are on. */
  targets: z.array(ladderPlace),
  challenge: challenge.nullable(),
});
export type Ladder = z.output<typeof ladder>;

export const laddersApi = {
  clubTable: endpoint({
    method: 'GET',
    path: '/clubs/:id/rankings',
    summary: 'The members of a club, best rating first',
    access: 'user',
    params: byId,
    query: pageQuery,
    reply: pageOf(rankedPlayer),
  }),
  read: endpoint({
    method: 'GET',
    path: '/clubs/:id/ladder',
    summary: 'The ladder of a club from the top, with whom you can challenge',
    access: 'user',
    params: byId,
    query: pageQuery,
    reply: ladder,
  }),
  join: endpoint({
    method: 'PUT',
    path: '/clubs/:id/ladder/me',
    summary: 'Join the ladder of a home club at the bottom, starting it if there is none',
    access: 'user',
    params: byId,
    reply: done,
  }),
  leave: endpoint({
    method: 'DELETE',
    path: '/clubs/:id/ladder/me',
    summary: 'Give up your position, and call off your open challenge',
    access: 'user',
    params: byId,
    reply: done,
  }),
  challenge: endpoint({
    method: 'POST',
    path: '/clubs/:id/ladder/challenges',
    summary: `Challenge a player up to ${CHALLENGE_REACH} positions above, to play within ${CHALLENGE_DAYS} days`,
    access: 'user',
    params: byId,
    body: z.object({ defenderId: uuid }),
    reply: challenge,
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/challenges/:id',
    summary: 'Withdraw a challenge that you made and that has no result',
    access: 'user',
    params: byId,
    reply: done,
  }),
  openChallenges: endpoint({
    method: 'GET',
    path: '/me/challenges',
    summary: 'Your open challenges, at most one for each ladder, nearest deadline first',
    access: 'user',
    reply: pageOf(challenge),
  }),
};
