import { z } from 'zod';
import { day, instant, uuid } from '../api/fields';
import { socketEvent, type Room } from '../api/socket';
import { category } from '../categories/categories';
import { gameScores } from '../matches/result';
import { matchFormat, playerKey, serviceBox } from '../scoring/format';
import { matchEnding } from '../scoring/position';

export const MAX_DRAW_SIZE = 256;

export const bestOf = matchFormat.shape.bestOf.unwrap();
export type BestOf = z.output<typeof bestOf>;

export const drawMatchStatus = z.enum(['scheduled', 'live', 'done']);
export type DrawMatchStatus = z.output<typeof drawMatchStatus>;

/** `absent` is a match that neither player came to. */
export const drawEnding = z.enum([...matchEnding.options, 'absent', 'bye']);
export type DrawEnding = z.output<typeof drawEnding>;

export const entryStatus = z.enum(['invited', 'entered', 'declined']);
export type EntryStatus = z.output<typeof entryStatus>;

/** One player's entry in one category. */
export const drawPlayer = z.object({
  id: uuid,
  name: z.string(),
  seed: z.number().nullable(),
  club: z.string().nullable(),
  /** The federation's record of the player. Null in a local tournament. */
  federationPlayerId: uuid.nullable(),
  /** A local player's account, or the one that holds a verified claim. */
  userId: uuid.nullable(),
  photoUrl: z.string().nullable(),
});
export type DrawPlayer = z.output<typeof drawPlayer>;

export const drawEntry = drawPlayer.extend({ category, status: entryStatus });
export type DrawEntry = z.output<typeof drawEntry>;

export const drawScore = z.object({
  /** Finished games, then the current one once it has a point. */
  games: gameScores,
  server: playerKey.nullable(),
  side: serviceBox.nullable(),
  /** When a live score last arrived, by the server's clock. */
  scoreAt: instant.nullable(),
  /** The match on the console, or in the players' history. */
  matchId: uuid.nullable(),
});
export type DrawScore = z.output<typeof drawScore>;

export const drawMatch = drawScore.extend({
  id: uuid,
  tournamentId: uuid,
  tournamentName: z.string(),
  sample: z.boolean(),
  category,
  /** Its name, such as "Quarter-final". */
  round: z.string(),
  roundNumber: z.number(),
  slot: z.number(),
  bestOf,
  playerAId: uuid.nullable(),
  playerBId: uuid.nullable(),
  /** Null for a bye, and while the player is still to be decided. */
  playerA: drawPlayer.nullable(),
  playerB: drawPlayer.nullable(),
  byeA: z.boolean(),
  byeB: z.boolean(),
  court: z.string().nullable(),
  /** The day and the time (`HH:mm`) on the clocks at the venue. */
  day: day.nullable(),
  time: z.string().nullable(),
  scheduledAt: instant.nullable(),
  status: drawMatchStatus,
  winner: playerKey.nullable(),
  ending: drawEnding.nullable(),
  /** The app's path to the rally-by-rally view, where there is one. */
  liveUrl: z.string().nullable(),
  streamUrl: z.string().nullable(),
});
export type DrawMatch = z.output<typeof drawMatch>;

export const tournamentRoom = (tournamentId: string): Room => `tournament:${tournamentId}`;

/** A live score moved. It shares its name with the console's event: tell them by `drawMatchId`. */
export type DrawScoreUpdate = DrawScore & { tournamentId: string; drawMatchId: string };
export const drawScoreUpdated = socketEvent<DrawScoreUpdate>('score:update');

/** A match began, ended or was rescheduled, or a draw changed: read the tournament's play again. */
export const drawChanged = socketEvent<{ tournamentId: string }>('match:status');
