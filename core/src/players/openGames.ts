import { z } from 'zod';
import { playerSummary, skillLevel } from '../accounts/profile';
import { endpoint } from '../api/endpoint';
import { idField, byId, done, instant, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { clubSummary } from '../venues/api';

export const MAX_SPOTS = 7;
export const MAX_DAYS_AHEAD = 90;
export const MAX_HOSTED_GAMES = 20;

export const openGame = z.object({
  id: uuid,
  clubId: uuid,
  club: clubSummary,
  hostId: uuid,
  host: playerSummary,
  startsAt: instant,
  /** The start on the club's own clocks, such as "Sat 9 Jan, 18:30". */
  localStart: z.string(),
  level: skillLevel,
  /** Places for others, besides the host's. */
  spots: z.number(),
  spotsLeft: z.number(),
  status: z.enum(['open', 'filled', 'cancelled']),
  joined: z.boolean(),
  /** Who has joined. Empty unless the caller hosts or has joined. */
  players: z.array(playerSummary),
});
export type OpenGame = z.output<typeof openGame>;

const SPOTS_RULE = `Offer from 1 to ${MAX_SPOTS} spots`;

export const openGameDraft = z.object({
  clubId: idField('Choose one of your home clubs'),
  startsAt: instant,
  level: skillLevel,
  spots: z.int(SPOTS_RULE).min(1, SPOTS_RULE).max(MAX_SPOTS, SPOTS_RULE).default(1),
});
export type OpenGameDraft = z.output<typeof openGameDraft>;

const onGame = { method: 'POST', access: 'user', params: byId, reply: openGame } as const;

export const openGamesApi = {
  list: endpoint({
    method: 'GET',
    path: '/open-games',
    summary: 'Coming games at your home clubs and those that you are in, soonest first',
    access: 'user',
    query: pageQuery,
    reply: pageOf(openGame),
  }),
  post: endpoint({
    method: 'POST',
    path: '/open-games',
    summary: 'Post an open game at one of your home clubs',
    access: 'user',
    body: openGameDraft,
    reply: openGame,
  }),
  join: endpoint({ ...onGame, path: '/open-games/:id/join', summary: 'Take a spot' }),
  leave: endpoint({
    ...onGame,
    reply: done,
    path: '/open-games/:id/leave',
    summary: 'Give up your spot',
  }),
  cancel: endpoint({ ...onGame, path: '/open-games/:id/cancel', summary: 'Cancel your game' }),
};
