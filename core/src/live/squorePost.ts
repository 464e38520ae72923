import { z } from 'zod';
import { nameKey } from '../imports/cells/text';
import type { TypedResult } from '../matches/result';
import {
  opponentOf,
  playerKey,
  serviceBox,
  type PlayerKey,
  type PlayerNames,
  type ServiceBox,
} from '../scoring/format';
import type { GameScore } from '../scoring/game';
import type { MatchEnding } from '../scoring/position';

const GAMES_RULE = 'gamescores must be up to 5 games, such as 11-7,4-2';
const playerName = z.string('Both players need a name').max(200);

/** The parts of a Squore post that are read. The rest, such as the phone's network, is dropped here. */
export const squorePost = z.object({
  metadata: z.object({ sourceID: z.string().max(100).optional() }).optional(),
  players: z.object({ A: playerName, B: playerName }, 'Both players need a name'),
  gamescores: z
    .string(GAMES_RULE)
    .regex(/^(\d\d?-\d\d?(, ?\d\d?-\d\d?){0,4})?$/, GAMES_RULE)
    .default(''),
  server: playerKey.nullish(),
  serveSide: serviceBox.nullish(),
  isVictoryFor: playerKey.nullish(),
  winnerBecauseOf: playerKey.nullish(),
  lockState: z.string().max(100).nullish(),
});
export type SquorePost = z.output<typeof squorePost>;

/** A post in the draw's order of players. */
export interface SquoreReport {
  games: GameScore[];
  server: PlayerKey | null;
  side: ServiceBox | null;
  /** Null while play goes on. */
  result: TypedResult | null;
}

const ENDINGS = new Map<unknown, MatchEnding>([
  ['LockedEndOfMatch', 'played'],
  ['LockedEndOfMatchTimeBased', 'played'],
  ['LockedEndOfMatchRetired', 'retired'],
  ['LockedEndOfMatchConduct', 'conduct'],
]);

const personKey = (name: string): string =>
  name
    .split(/[\s,]+/)
    .map(nameKey)
    .sort()
    .join('');

const samePerson = (one: string, other: string): boolean => personKey(one) === personKey(other);

/** Names are all that tells the sides of a post apart, so namesakes are numbered. */
export const feedNames = ({ A, B }: PlayerNames): PlayerNames =>
  samePerson(A, B) ? { A: `${A} 1`, B: `${B} 2` } : { A, B };

/**
 * Null when the post names other players than the draw does. With `submitted`, the referee has sent
 * it as the result, so a match won on the score need not be locked.
 */
export function readSquorePost(
  post: SquorePost,
  drawn: PlayerNames,
  submitted: boolean,
): SquoreReport | null {
  const expected = feedNames(drawn);
  const startsWith = (first: PlayerKey): boolean =>
    samePerson(post.players.A, expected[first]) &&
    samePerson(post.players.B, expected[opponentOf(first)]);
  const reversed = startsWith('B');
  if (!reversed && !startsWith('A')) return null;

  const inDraw = (player: PlayerKey | null | undefined): PlayerKey | null =>
    player && reversed ? opponentOf(player) : (player ?? null);
  const games = [...post.gamescores.matchAll(/(\d+)-(\d+)/g)].map(([, first, second]) => ({
    a: Number(reversed ? second : first),
    b: Number(reversed ? first : second),
  }));
  const ending = ENDINGS.get(post.lockState) ?? (submitted && post.isVictoryFor ? 'played' : null);
  const winner = inDraw(post.winnerBecauseOf ?? post.isVictoryFor);
  return {
    games,
    server: inDraw(post.server),
    side: post.serveSide ?? null,
    result: ending && { games, ending, winner },
  };
}
